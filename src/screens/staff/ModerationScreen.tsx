import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MODERATION_VIEWS, type ModerationView } from '../../../domain/community/operations';
import { EmptyState, IconButton, Screen, Text, TextTabs, TopBar } from '../../components/common';
import { PagedReviews } from '../../components/community/PagedReviews';
import { StaffReview } from '../../components/community/StaffReview';
import { useReviewPages } from '../../components/community/useReviewPages';
import { useModerationInfiniteQuery } from '../../store/community';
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
        renderReview={(review) => <StaffReview review={review} />}
        empty={<EmptyState title={t(`community.moderation.empty.${view}`)} />}
      />
    </Screen>
  );
}
