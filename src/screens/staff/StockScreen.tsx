import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Sake } from '../../../domain/catalogue/records';
import type { Offer } from '../../../domain/menu/records';
import { SHELF_FILTERS, shelfOf, type ShelfFilter } from '../../../domain/menu/shelf';
import { search } from '../../../domain/search/search';
import {
  Button,
  CountLine,
  EmptyState,
  Loadable,
  PillFilter,
  Screen,
  SearchField,
  Text,
  TopBar,
} from '../../components/common';
import { NoMatch } from '../../components/console/NoMatch';
import { selectAllOffers, selectBreweries, selectSakes } from '../../store/bar';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import { space } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { joinFacts } from '../../utils/format';
import { useSteadyCallback } from '../../utils/useSteadyCallback';
import { RecountSheet } from '../parts/console/RecountSheet';
import { StockRow } from '../parts/console/StockRow';

export default function StockScreen({ navigation }: ScreenProps<'Stock'>) {
  const { t } = useTranslation();
  const loading = useFeedLoading('catalogue', 'menu', 'cellar');
  const byId = useAppSelector(selectSakes);
  const sakes = useMemo(() => Object.values(byId).filter((sake) => !sake.archived), [byId]);
  return (
    <Screen header={<TopBar title={t('staff.routes.Stock')} />}>
      <Loadable {...loading}>
        {sakes.length > 0 ? (
          <Shelf sakes={sakes} />
        ) : (
          <EmptyState title={t('staff.stock.empty')} hint={t('staff.stock.emptyHint')}>
            <Button label={t('staff.setUp.firstSake')} onPress={() => navigation.navigate('SakeEditor')} />
          </EmptyState>
        )}
      </Loadable>
    </Screen>
  );
}

interface ShelfView {
  text: string;
  filter: ShelfFilter;
  /** The stock when staff began to change it. Rows keep their places by it, so that none slides from under a thumb. */
  pinned?: Readonly<Record<string, Offer>>;
}

const EVERYTHING: ShelfView = { text: '', filter: 'all' };

function Shelf({ sakes }: { sakes: Sake[] }) {
  const { t } = useTranslation();
  const offers = useAppSelector(selectAllOffers);
  const breweries = useAppSelector(selectBreweries);
  const [view, setView] = useState(EVERYTHING);
  const [counting, setCounting] = useState<Sake>();
  const { text, filter, pinned = offers } = useDeferredValue(view);
  const shelf = useMemo(() => shelfOf(sakes, pinned, filter), [sakes, pinned, filter]);
  const { matches } = useMemo(() => search(text, shelf, breweries), [text, shelf, breweries]);
  const countedOffer = counting && offers[counting.id];
  const pin = useSteadyCallback(() => setView({ pinned: offers, ...view }));
  const renderRow = useCallback(
    ({ item }: { item: Sake }) => <StockRow sake={item} onTouch={pin} onCount={setCounting} />,
    [pin],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={t('staff.stock.search')}
          value={view.text}
          onChangeText={(typed) => setView({ text: typed, filter: view.filter })}
        />
      </View>
      <PillFilter
        options={SHELF_FILTERS.map((value) => ({ value, label: t(`staff.stock.filters.${value}`) }))}
        value={view.filter}
        onChange={(chosen) => setView({ text: view.text, filter: chosen })}
      />
      <CountLine
        text={joinFacts(t('common.sakes', { count: matches.length }), !text && t('staff.stock.order'))}
      >
        <Text variant="small">{t('staff.stock.filters.onMenu')}</Text>
      </CountLine>
      <FlashList
        key={`${filter}/${text}`}
        data={matches}
        keyExtractor={(sake) => sake.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={renderRow}
        ListEmptyComponent={<NoMatch searching={text !== ''} onReset={() => setView(EVERYTHING)} />}
      />
      {counting && countedOffer && (
        <RecountSheet sake={counting} offer={countedOffer} onClose={() => setCounting(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
});
