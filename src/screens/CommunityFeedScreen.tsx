import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  IconButton,
  Loadable,
  Pill,
  Row,
  Screen,
  Text,
  TextTabs,
  TopBar,
} from '../components/common';
import { GuestReview } from '../components/community/GuestReview';
import { HouseRulesSheet } from '../components/community/HouseRulesSheet';
import { PagedReviews } from '../components/community/PagedReviews';
import { usePublicReviews } from '../components/community/useReviewPages';
import { useTranslation } from '../i18n';
import { selectFollowed, useFollowedReviewersQuery } from '../store/community';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { space } from '../theme';
import type { ScreenProps } from '../types/routes';

const TABS = ['everyone', 'following'] as const;

export default function CommunityFeedScreen({ navigation }: ScreenProps<'CommunityFeed'>) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('everyone');
  const [rulesOpen, setRulesOpen] = useState(false);
  const authorIds = useAppSelector(selectFollowed);
  const lists = useFeedLoading('lists');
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
      <TextTabs
        tabs={TABS.map((value) => ({ value, label: t(`community.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'everyone' ? (
        <Everyone />
      ) : (
        <Loadable {...lists}>
          {authorIds.length > 0 ? (
            <Following authorIds={authorIds} />
          ) : (
            <EmptyState
              pose="greeting"
              title={t('community.follow.nobody')}
              hint={t('community.follow.nobodyHint')}
            >
              <Button label={t('community.follow.find')} onPress={() => setTab('everyone')} />
            </EmptyState>
          )}
        </Loadable>
      )}
      {rulesOpen && (
        <HouseRulesSheet
          footer={<Button kind="secondary" label={t('community.block.title')} onPress={openBlocked} />}
          onClose={() => setRulesOpen(false)}
        />
      )}
    </Screen>
  );
}

function Everyone() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedReviews
      {...usePublicReviews({ authorId: null })}
      header={<Text variant="small">{t('community.lead')}</Text>}
      renderReview={(review) => <GuestReview review={review} on="feed" />}
      empty={
        <EmptyState pose="toasting" title={t('community.empty')} hint={t('community.emptyHint')}>
          <Button label={t('community.chooseGlass')} onPress={() => navigation.navigate('History')} />
        </EmptyState>
      }
    />
  );
}

function Following({ authorIds }: { authorIds: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const people = useFollowedReviewersQuery(authorIds).currentData?.map(({ authorId, name }) => (
    <Pill
      key={authorId}
      label={name ?? t('community.reviewer.title')}
      onPress={() => navigation.navigate('Reviewer', { authorId })}
    />
  ));
  return (
    <PagedReviews
      {...usePublicReviews({ authorIds })}
      header={
        <Row wrap style={styles.people}>
          {people}
        </Row>
      }
      renderReview={(review) => <GuestReview review={review} on="feed" />}
      empty={<EmptyState title={t('community.reviewer.empty')} hint={t('community.reviewer.emptyHint')} />}
    />
  );
}

const styles = StyleSheet.create({
  people: { columnGap: space.sm },
});
