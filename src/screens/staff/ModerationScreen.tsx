import { useState } from 'react';
import { MODERATION_VIEWS, type ModerationView } from '../../../domain/community/operations';
import { REPORT_REASONS, type ModeratedReview } from '../../../domain/community/records';
import { NO_REPORTS } from '../../../domain/community/reviews';
import {
  Button,
  EmptyState,
  IconButton,
  RefusalNote,
  Row,
  Screen,
  Stack,
  Tag,
  Text,
  TextTabs,
  TopBar,
} from '../../components/common';
import { PagedReviews } from '../../components/community/PagedReviews';
import { PostedReview } from '../../components/community/PostedReview';
import { useReviewPages } from '../../components/community/useReviewPages';
import { useTranslation } from '../../i18n';
import { ruleOnReview, useModerationInfiniteQuery } from '../../store/community';
import { useAction } from '../../store/hooks';
import type { ScreenProps } from '../../types/routes';

export default function ModerationScreen({ navigation }: ScreenProps<'Moderation'>) {
  const { t } = useTranslation();
  const [view, setView] = useState<ModerationView>('all');
  const filter = (
    <IconButton
      icon="funnel-outline"
      size={20}
      label={t('community.words.title')}
      onPress={() => navigation.navigate('WordFilter')}
    />
  );
  return (
    <Screen header={<TopBar title={t('community.moderation.title')} right={filter} />}>
      <TextTabs
        tabs={MODERATION_VIEWS.map((value) => ({ value, label: t(`community.moderation.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <ReviewsToRule key={view} view={view} />
    </Screen>
  );
}

/** A review that has been ruled on keeps its place, so that a slip of the thumb is undone with another tap. */
function ReviewsToRule({ view }: { view: ModerationView }) {
  const { t } = useTranslation();
  const pages = useReviewPages(useModerationInfiniteQuery(view));
  const [held, setHeld] = useState<Record<string, { review: ModeratedReview; place: number }>>({});
  const reviews = pages.reviews.filter(({ id }) => !(id in held));
  for (const { review, place } of Object.values(held).sort((a, b) => a.place - b.place))
    reviews.splice(place, 0, review);
  const hold = (review: ModeratedReview) =>
    setHeld((all) => ({
      ...all,
      [review.id]: { review, place: reviews.findIndex(({ id }) => id === review.id) },
    }));
  return (
    <PagedReviews
      {...pages}
      reviews={reviews}
      header={<Text variant="small">{t('community.moderation.lead')}</Text>}
      renderReview={(review) => (
        <PostedReview review={review} on="feed">
          <Ruling key={review.id} review={review} onRuled={hold} />
        </PostedReview>
      )}
      empty={<EmptyState title={t(`community.moderation.empty.${view}`)} />}
    />
  );
}

function Ruling({
  review,
  onRuled,
}: {
  review: ModeratedReview;
  onRuled: (review: ModeratedReview) => void;
}) {
  const { hidden, reports, doubtfulWord: word, withdrawn } = review;
  const { t } = useTranslation();
  const { run, busy, refusal } = useAction(ruleOnReview);
  const complaints = REPORT_REASONS.filter((reason) => reports[reason] > 0).map((reason) =>
    t('community.moderation.reportedFor', {
      reason: t(`community.report.reasons.${reason}`),
      count: reports[reason],
    }),
  );
  if (word) complaints.push(t('community.moderation.doubtful', { word }));
  const reported = complaints.length > 0;

  async function rule(hide: boolean) {
    // Held first, since the list may hear of the ruling before this does.
    onRuled(review);
    if ((await run({ reviewId: review.id, hidden: hide })).ok)
      onRuled({ ...review, hidden: hide, reports: NO_REPORTS, doubtfulWord: null });
  }

  if (withdrawn && !reported) return <Text variant="small">{t('community.moderation.closed')}</Text>;
  return (
    <Stack gap="md">
      {reported && (
        <Row wrap gap="xs">
          {complaints.map((complaint) => (
            <Tag key={complaint} color="warning" label={complaint} />
          ))}
        </Row>
      )}
      {withdrawn && <Text variant="small">{t('community.moderation.withdrawn')}</Text>}
      <RefusalNote refusal={refusal} />
      <Row wrap gap="sm" justify={hidden ? 'space-between' : 'flex-end'}>
        {hidden && <Tag color="slate" label={t('community.moderation.isHidden')} />}
        {reported && (
          <Button
            kind="secondary"
            size="small"
            label={t('community.moderation.keep')}
            disabled={busy}
            onPress={() => rule(false)}
          />
        )}
        <Button
          kind={reported ? 'danger' : 'secondary'}
          size="small"
          icon={hidden ? 'eye-outline' : 'eye-off-outline'}
          label={t(hidden ? 'community.moderation.unhide' : 'community.moderation.hide')}
          disabled={busy}
          onPress={() => rule(!hidden)}
        />
      </Row>
    </Stack>
  );
}
