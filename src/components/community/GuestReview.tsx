import { memo, useState } from 'react';
import type { PublicReview } from '../../../domain/community/records';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { hapticTap } from '../../device/haptics';
import { useTranslation } from '../../i18n';
import { refusalText } from '../../i18n/messages';
import { selectProfile } from '../../store/account/profile';
import { toggleKanpai } from '../../store/community';
import { useAction, useAppSelector } from '../../store/hooks';
import { IconButton, Row } from '../common';
import { KanpaiButton, KanpaiTally } from './KanpaiButton';
import { ReportSheet } from './ReportSheet';
import { PostedReview, type ReviewPlace } from './PostedReview';

export const GuestReview = memo(function GuestReview({
  review,
  on,
}: {
  review: PublicReview;
  on: ReviewPlace;
}) {
  const { author } = review;
  const own = useAppSelector((state) => author !== null && author.id === selectProfile(state)?.authorId);
  return (
    <PostedReview review={review} on={on}>
      {own ? <KanpaiTally count={review.kanpaiCount} /> : <Reactions review={review} />}
    </PostedReview>
  );
});

function Reactions({ review }: { review: PublicReview }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const online = useOnline();
  const kanpai = useAction(toggleKanpai);
  // Holds the review itself, because the list may hand this row another one while the sheet is open.
  const [reporting, setReporting] = useState<PublicReview>();

  async function raise() {
    if (kanpai.busy) return;
    hapticTap();
    const outcome = await kanpai.run(review);
    if (!outcome.ok) toast(refusalText(t, outcome.refusal));
  }

  return (
    <Row justify="space-between">
      <KanpaiButton count={review.kanpaiCount} raised={review.raised} disabled={!online} onPress={raise} />
      <IconButton
        icon="flag-outline"
        size={18}
        color="dim"
        label={t('community.report.title')}
        onPress={() => setReporting(review)}
      />
      {reporting && <ReportSheet review={reporting} onClose={() => setReporting(undefined)} />}
    </Row>
  );
}
