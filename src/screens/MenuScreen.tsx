import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { STYLES, type Style } from '../../domain/catalogue/vocabulary';
import { putFirst } from '../../domain/lists';
import {
  Button,
  CountLine,
  EmptyState,
  IconButton,
  List,
  Loadable,
  PillFilter,
  Screen,
  SortButton,
  Stack,
  TabTitle,
} from '../components/common';
import { MenuRow } from '../components/menu/MenuRow';
import { MenuSections } from '../components/menu/wares/MenuSections';
import { AddToCartSheet } from '../components/orders/cart/AddToCartSheet';
import { CartButton } from '../components/orders/cart/CartButton';
import { OrderingNote } from '../components/orders/OrderingNote';
import { FinderLink } from '../components/taste/FinderLink';
import { CheckInButton } from '../components/visits/CheckInButton';
import { useTranslation } from '../i18n';
import { useAppSelector, useMenuLoading } from '../store/hooks';
import { selectSoldOutIds } from '../store/menu/offers';
import { MENU_SORTS, selectMenuSakeIds, type MenuSort } from '../store/menu/sorting';
import { selectCartSize } from '../store/orders/cart';
import { useOrderingHours } from '../store/orders/lastOrders';
import { selectLink } from '../store/sync/records';
import { selectTaste } from '../store/taste';
import { useActiveVisit } from '../store/visits/ownVisit';
import type { TabProps } from '../types/routes';
import { joinFacts } from '../utils/format';

export default function MenuScreen({ navigation }: TabProps<'Menu'>) {
  const { t } = useTranslation();
  const visit = useActiveVisit();
  const { stop, lastOrdersAt } = useOrderingHours();
  const hasCart = useAppSelector(selectCartSize) > 0;
  const loading = useMenuLoading();
  const [addingId, setAddingId] = useState<string | null>(null);

  const scanButton = (
    <IconButton
      icon="scan-outline"
      label={t('catalogue.scan.title')}
      onPress={() => navigation.navigate('Scan')}
    />
  );
  const footer = (stop !== null || lastOrdersAt !== null || hasCart || !visit) && (
    <>
      <OrderingNote />
      <CartButton kind={visit ? 'primary' : 'secondary'} />
      {!visit && <CheckInButton />}
    </>
  );
  return (
    <Screen
      scroll={loading.status !== 'ready'}
      header={<TabTitle title={t('menu.list.title')} right={scanButton} />}
      footer={footer}
    >
      <Loadable {...loading}>
        <MenuSections onAdd={setAddingId}>
          <MenuList onAdd={setAddingId} onBrowse={() => navigation.navigate('Search')} />
        </MenuSections>
      </Loadable>
      {addingId !== null && <AddToCartSheet id={addingId} onClose={() => setAddingId(null)} />}
    </Screen>
  );
}

function MenuList({ onAdd, onBrowse }: { onAdd: (sakeId: string) => void; onBrowse: () => void }) {
  const { t } = useTranslation();
  const [style, setStyle] = useState<Style | null>(null);
  const [sort, setSort] = useState<MenuSort>('name');
  const needsTaste = useAppSelector((state) => sort === 'taste' && !selectTaste(state));
  const sakeIds = useSortedMenu(style, sort);

  if (sakeIds.length === 0 && style === null) {
    return (
      <EmptyState title={t('menu.list.empty')} hint={t('menu.list.emptyHint')}>
        <Button kind="secondary" label={t('menu.list.browse')} onPress={onBrowse} />
      </EmptyState>
    );
  }
  const styles = [null, ...STYLES].map((value) => ({
    value,
    label: t(value ? `common.styles.${value}` : 'common.all'),
  }));
  const sorts = MENU_SORTS.map((value) => ({ value, label: t(`menu.list.sorts.${value}`) }));
  return (
    <>
      <PillFilter options={styles} value={style} onChange={setStyle} />
      <CountLine text={joinFacts(t('common.sakes', { count: sakeIds.length }), t('common.taxIncluded'))}>
        <SortButton options={sorts} value={sort} onChange={setSort} />
      </CountLine>
      {needsTaste && (
        <Stack padding="lg">
          <FinderLink />
        </Stack>
      )}
      <List
        // A new filter or order starts again from the top.
        key={`${style}/${sort}/${needsTaste}`}
        data={sakeIds}
        keyExtractor={(sakeId) => sakeId}
        renderItem={({ item }) => <MenuRow sakeId={item} onAdd={onAdd} />}
        ListEmptyComponent={
          <EmptyState title={t('menu.list.noneOfStyle')}>
            <Button kind="secondary" label={t('menu.list.showAll')} onPress={() => setStyle(null)} />
          </EmptyState>
        }
      />
    </>
  );
}

/**
 * The Menu's sakes, sold-out ones last. They sink when the list is opened, rearranged or first brought up to date,
 * and never on a sale, which would move rows under someone's thumb.
 */
function useSortedMenu(style: Style | null, sort: MenuSort): string[] {
  const sakeIds = useAppSelector((state) => selectMenuSakeIds(state, style, sort), shallowEqual);
  const soldOut = useAppSelector(selectSoldOutIds, shallowEqual);
  const focused = useIsFocused();
  const stale = useAppSelector((state) => focused && selectLink(state, 'menu') === 'waiting');
  const occasion = [style, sort, stale, focused].join();

  const [seen, setSeen] = useState({ occasion, soldOut });
  if (seen.occasion !== occasion) setSeen({ occasion, soldOut });

  return useMemo(() => {
    const sunk = new Set(seen.soldOut);
    return putFirst(sakeIds, (id) => !sunk.has(id));
  }, [sakeIds, seen.soldOut]);
}
