import { useTransition, type ReactElement } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import type { ReviewFace } from '../../../domain/community/records';
import { useOnline } from '../../context/online';
import { useTranslation } from '../../i18n';
import { colors, space } from '../../theme';
import type { Loading } from '../../types/loading';
import { Button, Callout, List, Loadable, Stack } from '../common';

interface NextPage {
  busy: boolean;
  failed: boolean;
  load: () => void;
}

export interface ReviewPages<Item> {
  loading: Loading;
  reviews: readonly Item[];
  /** Null after the last page. */
  next: NextPage | null;
}

export function MoreReviews({ busy, failed, load }: NextPage) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      {failed && <Callout tone="danger" text={t('community.moreFailed')} />}
      <Button
        kind="secondary"
        label={t('community.more')}
        busy={busy}
        disabled={!useOnline()}
        onPress={load}
      />
    </Stack>
  );
}

interface Props<Item> extends ReviewPages<Item> {
  header?: ReactElement;
  empty: ReactElement;
  renderReview: (review: Item) => ReactElement;
}

/** A screenful of reviews that fetches its next page near the end, and starts again when pulled. */
export function PagedReviews<Item extends ReviewFace>({
  loading,
  reviews,
  next,
  header,
  empty,
  renderReview,
}: Props<Item>) {
  const [refreshing, startRefresh] = useTransition();
  return (
    <Loadable {...loading}>
      <List
        data={reviews}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <Stack style={styles.item}>{renderReview(item)}</Stack>}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={header && styles.header}
        ListEmptyComponent={next ? null : empty}
        ListFooterComponent={next && <MoreReviews {...next} />}
        onEndReached={next && !next.busy && !next.failed ? next.load : undefined}
        refreshControl={
          <RefreshControl
            tintColor={colors.accentText}
            refreshing={refreshing}
            onRefresh={() => startRefresh(loading.retry)}
          />
        }
        contentContainerStyle={styles.list}
      />
    </Loadable>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
  header: { paddingBottom: space.lg },
  item: { paddingBottom: space.md },
});
