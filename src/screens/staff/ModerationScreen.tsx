import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MODERATION_VIEWS, type ModerationView } from '../../../domain/community/operations';
import { REPORT_REASONS, type ModeratedReview } from '../../../domain/community/records';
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
import { ReviewCard } from '../../components/community/ReviewCard';
import { useReviewPages } from '../../components/community/useReviewPages';
import { ruleOnReview, useModerationInfiniteQuery } from '../../store/community';
import { useAction } from '../../store/hooks';
import type { ScreenProps } from '../../types/routes';

export default function ModerationScreen({ navigation }: ScreenProps<'Moderation'>) {
  const { t } = useTranslation();
  const [view, setView] = useState<ModerationView>('all');
  const pages = useReviewPages(useModerationInfiniteQuery(view));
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
      <PagedReviews
        key={view}
        {...pages}
        header={<Text variant="small">{t('community.moderation.lead')}</Text>}
        renderReview={(review) => (
          <ReviewCard review={review} on="feed">
            <Ruling key={review.id} review={review} />
          </ReviewCard>
        )}
        empty={<EmptyState title={t(`community.moderation.empty.${view}`)} />}
      />
    </Screen>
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
