import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { REPORT_REASONS, type ModeratedReview } from '../../../domain/community/records';
import { selectSake } from '../../store/catalogue';
import { ruleOnReview } from '../../store/community';
import { useAction, useAppSelector } from '../../store/hooks';
import { Button, RefusalNote, Row, Stack, Tag } from '../common';
import { ReviewPanel } from './ReviewPanel';

export function StaffReview({ review }: { review: ModeratedReview }) {
  const navigation = useNavigation();
  return (
    <ReviewPanel
      review={review}
      sake={useAppSelector((state) => selectSake(state, review.sakeId))}
      onOpenSake={() => navigation.navigate('SakeDetail', { sakeId: review.sakeId })}
      onOpenAuthor={(authorId) => navigation.navigate('Reviewer', { authorId })}
    >
      <Ruling key={review.id} review={review} />
    </ReviewPanel>
  );
}

function Ruling({ review: { id: reviewId, hidden, reports } }: { review: ModeratedReview }) {
  const { t } = useTranslation();
  const { run, busy, refusal } = useAction(ruleOnReview);
  const complaints = REPORT_REASONS.filter((reason) => reports[reason] > 0).map((reason) =>
    t('community.moderation.reportedFor', {
      reason: t(`community.report.reasons.${reason}`),
      count: reports[reason],
    }),
  );
  const reported = complaints.length > 0;
  return (
    <Stack gap="md">
      {reported && (
        <Row wrap gap="xs">
          {complaints.map((complaint) => (
            <Tag key={complaint} color="warning" label={complaint} />
          ))}
        </Row>
      )}
      <RefusalNote refusal={refusal} />
      <Row wrap gap="sm" justify={hidden ? 'space-between' : 'flex-end'}>
        {hidden && <Tag color="slate" label={t('community.moderation.isHidden')} />}
        {reported && (
          <Button
            kind="secondary"
            size="small"
            label={t('community.moderation.keep')}
            disabled={busy}
            onPress={() => run({ reviewId, hidden: false })}
          />
        )}
        <Button
          kind={reported ? 'danger' : 'secondary'}
          size="small"
          icon={hidden ? 'eye-outline' : 'eye-off-outline'}
          label={t(hidden ? 'community.moderation.unhide' : 'community.moderation.hide')}
          disabled={busy}
          onPress={() => run({ reviewId, hidden: !hidden })}
        />
      </Row>
    </Stack>
  );
}
