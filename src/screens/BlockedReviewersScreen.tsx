import { Button, EmptyState, List, Loadable, Row, Rule, Screen, Text, TopBar } from '../components/common';
import { Monogram } from '../components/community/Monogram';
import { useBlocking } from '../components/community/useBlocking';
import { useTranslation } from '../i18n';
import { useReviewerQuery } from '../store/community';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectList } from '../store/journal/lists';

export default function BlockedReviewersScreen() {
  const { t } = useTranslation();
  const loading = useFeedLoading('lists');
  const authorIds = useAppSelector((state) => selectList(state, 'blockedAuthors'));
  return (
    <Screen header={<TopBar title={t('community.block.title')} />}>
      <Loadable {...loading}>
        {authorIds.length === 0 ? (
          <EmptyState
            pose="greeting"
            title={t('community.block.empty')}
            hint={t('community.block.emptyHint')}
          />
        ) : (
          <List
            data={authorIds}
            keyExtractor={(authorId) => authorId}
            renderItem={({ item }) => <BlockedReviewer authorId={item} />}
            ItemSeparatorComponent={Rule}
          />
        )}
      </Loadable>
    </Screen>
  );
}

/** The list holds only opaque ids, so a name that is changed or deleted is not left behind in it. */
function BlockedReviewer({ authorId }: { authorId: string }) {
  const { t } = useTranslation();
  const { currentData: reviewer } = useReviewerQuery(authorId);
  const name = reviewer?.name ?? t(reviewer ? 'community.block.deleted' : 'community.block.unnamed');
  const { toggleBlock } = useBlocking(authorId, name);
  return (
    <Row gap="md" padding="lg">
      <Monogram name={reviewer?.name} />
      <Text variant="lead" color={reviewer?.name ? 'heading' : 'dim'} fill>
        {name}
      </Text>
      <Button
        kind="secondary"
        size="small"
        label={t('community.block.unblock')}
        aria-label={t('community.block.unblockName', { name })}
        onPress={toggleBlock}
      />
    </Row>
  );
}
