import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconButton, Screen, Text, TopBar } from '../components/common';
import { GuestReview } from '../components/community/GuestReview';
import { HouseRulesSheet } from '../components/community/HouseRulesSheet';
import { PagedReviews } from '../components/community/PagedReviews';
import { usePublicReviews } from '../components/community/useReviewPages';
import type { ScreenProps } from '../types/routes';

export default function CommunityFeedScreen({ navigation }: ScreenProps<'CommunityFeed'>) {
  const { t } = useTranslation();
  const pages = usePublicReviews({ authorId: null });
  const [rulesOpen, setRulesOpen] = useState(false);
  const openBlocked = () => {
    setRulesOpen(false);
    navigation.navigate('BlockedReviewers');
  };
  const info = (
    <IconButton
      icon="information-circle-outline"
      label={t('community.rules.title')}
      onPress={() => setRulesOpen(true)}
    />
  );
  return (
    <Screen header={<TopBar title={t('community.title')} right={info} />}>
      <PagedReviews
        {...pages}
        header={<Text variant="small">{t('community.lead')}</Text>}
        renderReview={(review) => <GuestReview review={review} on="feed" />}
        empty={
          <EmptyState pose="toasting" title={t('community.empty')} hint={t('community.emptyHint')}>
            <Button label={t('community.chooseGlass')} onPress={() => navigation.navigate('History')} />
          </EmptyState>
        }
      />
      {rulesOpen && (
        <HouseRulesSheet
          footer={<Button kind="secondary" label={t('community.block.title')} onPress={openBlocked} />}
          onClose={() => setRulesOpen(false)}
        />
      )}
    </Screen>
  );
}
