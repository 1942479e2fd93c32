import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Sake } from '../../../domain/catalogue/records';
import type { Offer } from '../../../domain/menu/records';
import { STOCK_FILTERS, stockListOf, type StockFilter } from '../../../domain/menu/stockList';
import {
  Button,
  CountLine,
  EmptyState,
  List,
  Loadable,
  PillFilter,
  Screen,
  SearchField,
  Stack,
  Text,
  TextTabs,
  TopBar,
} from '../../components/common';
import { WareStock } from '../../components/menu/editor/WareStock';
import { RecountSheet } from '../../components/menu/RecountSheet';
import { StockRow } from '../../components/menu/StockRow';
import { NoMatch } from '../../components/search/NoMatch';
import { useSearch } from '../../components/search/useSearch';
import { useTranslation } from '../../i18n';
import { selectBreweries, selectUnarchivedSakes } from '../../store/catalogue';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import { selectAllOffers } from '../../store/menu/offers';
import { space } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { joinFacts } from '../../utils/format';
import { useSteadyCallback } from '../../utils/useSteadyCallback';

export default function StockScreen({ navigation }: ScreenProps<'Stock'>) {
  const { t } = useTranslation();
  const loading = useFeedLoading('catalogue', 'menu', 'cellar');
  const sakes = useAppSelector(selectUnarchivedSakes);
  const [tab, setTab] = useState<'sakes' | 'wares'>('sakes');
  const tabs = [
    { value: 'sakes', label: t('menu.wares.sake') },
    { value: 'wares', label: t('menu.editor.tab') },
  ] as const;
  return (
    <Screen header={<TopBar title={t('bar.routes.Stock')} />}>
      <TextTabs tabs={tabs} value={tab} onChange={setTab} />
      <Loadable {...loading}>
        {tab === 'wares' && <WareStock />}
        {tab === 'sakes' && sakes.length > 0 && <StockList sakes={sakes} />}
        {tab === 'sakes' && sakes.length === 0 && (
          <EmptyState title={t('menu.stock.empty')} hint={t('menu.stock.emptyHint')}>
            <Button label={t('bar.setUp.firstSake')} onPress={() => navigation.navigate('SakeEditor')} />
          </EmptyState>
        )}
      </Loadable>
    </Screen>
  );
}

interface StockView {
  text: string;
  filter: StockFilter;
  /** The stock when staff began to change it. Rows keep their places by it, so that none slides from under a thumb. */
  pinned?: Readonly<Record<string, Offer>>;
}

const EVERYTHING: StockView = { text: '', filter: 'all' };

function StockList({ sakes }: { sakes: Sake[] }) {
  const { t } = useTranslation();
  const offers = useAppSelector(selectAllOffers);
  const breweries = useAppSelector(selectBreweries);
  const [view, setView] = useState(EVERYTHING);
  const [counting, setCounting] = useState<Sake>();
  const { text, filter, pinned = offers } = useDeferredValue(view);
  const listed = useMemo(() => stockListOf(sakes, pinned, filter), [sakes, pinned, filter]);
  const { matches } = useSearch(text, listed, breweries);
  const countedOffer = counting && offers[counting.id];
  const pin = useSteadyCallback(() => setView({ pinned: offers, ...view }));
  const renderRow = useCallback(
    ({ item }: { item: Sake }) => <StockRow sake={item} onTouch={pin} onCount={setCounting} />,
    [pin],
  );

  return (
    <>
      <Stack style={styles.search}>
        <SearchField
          placeholder={t('menu.stock.search')}
          value={view.text}
          onChangeText={(typed) => setView({ text: typed, filter: view.filter })}
        />
      </Stack>
      <PillFilter
        options={STOCK_FILTERS.map((value) => ({ value, label: t(`menu.stock.filters.${value}`) }))}
        value={view.filter}
        onChange={(chosen) => setView({ text: view.text, filter: chosen })}
      />
      <CountLine
        text={joinFacts(t('common.sakes', { count: matches.length }), !text && t('menu.stock.order'))}
      >
        <Text variant="small">{t('menu.stock.filters.onMenu')}</Text>
      </CountLine>
      <List
        key={filter}
        query={text}
        data={matches}
        keyExtractor={(sake) => sake.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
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
