import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STYLES, type Style } from '../../domain/catalogue/vocabulary';
import {
  Button,
  Callout,
  CountLine,
  EmptyState,
  IconButton,
  Loadable,
  PillFilter,
  Screen,
  SortButton,
  Stack,
  TabTitle,
} from '../components/common';
import { MenuRow } from '../components/menu/MenuRow';
import { useMenuOrder } from '../components/menu/useMenuOrder';
import { AddToCartSheet } from '../components/orders/cart/AddToCartSheet';
import { CartButton } from '../components/orders/cart/CartButton';
import { FinderLink } from '../components/taste/FinderLink';
import { CheckInButton } from '../components/visits/CheckInButton';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectOrderingPaused } from '../store/menu/offers';
import { MENU_SORTS, type MenuSort } from '../store/menu/sorting';
import { selectGlassCount } from '../store/orders/cart';
import { selectTaste } from '../store/taste';
import { useActiveVisit } from '../store/visits/ownVisit';
import type { TabProps } from '../types/routes';
import { joinFacts } from '../utils/format';

export default function MenuScreen({ navigation }: TabProps<'Menu'>) {
  const { t } = useTranslation();
  const visit = useActiveVisit();
  const paused = useAppSelector(selectOrderingPaused);
  const hasCart = useAppSelector(selectGlassCount) > 0;
  const [addingId, setAddingId] = useState<string | null>(null);

  const scanButton = (
    <IconButton
      icon="scan-outline"
      label={t('catalogue.scan.title')}
      onPress={() => navigation.navigate('Scan')}
    />
  );
  const footer = (paused || hasCart || !visit) && (
    <>
      {paused && <Callout tone="warning" text={t('menu.paused')} />}
      <CartButton kind={visit ? 'primary' : 'secondary'} />
      {!visit && <CheckInButton />}
    </>
  );
  return (
    <Screen header={<TabTitle title={t('menu.list.title')} right={scanButton} />} footer={footer}>
      <Loadable {...useFeedLoading('menu', 'catalogue')}>
        <MenuList onAdd={setAddingId} onBrowse={() => navigation.navigate('Search')} />
      </Loadable>
      {addingId !== null && <AddToCartSheet sakeId={addingId} onClose={() => setAddingId(null)} />}
    </Screen>
  );
}

function MenuList({ onAdd, onBrowse }: { onAdd: (sakeId: string) => void; onBrowse: () => void }) {
  const { t } = useTranslation();
  const [style, setStyle] = useState<Style | null>(null);
  const [sort, setSort] = useState<MenuSort>('name');
  const needsTaste = useAppSelector((state) => sort === 'taste' && !selectTaste(state));
  const sakeIds = useMenuOrder(style, sort);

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
      <FlashList
        // A new filter or order starts again from the top.
        key={`${style}/${sort}/${needsTaste}`}
        data={sakeIds}
        // The list would otherwise scroll after a row that sinks.
        maintainVisibleContentPosition={{ disabled: true }}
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
