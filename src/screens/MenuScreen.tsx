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
import { selectGlassCount } from '../store/cart';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { MENU_SORTS, selectOrderingPaused, type MenuSort } from '../store/menu';
import { selectTaste } from '../store/taste';
import { useActiveVisit } from '../store/visit';
import type { TabProps } from '../types/routes';
import { joinFacts } from '../utils/format';
import { AddToCartSheet } from './parts/ordering/AddToCartSheet';
import { CartButton } from './parts/ordering/CartButton';
import { CheckInButton } from './parts/ordering/CheckInButton';
import { MenuRow } from './parts/ordering/MenuRow';
import { useMenuOrder } from './parts/ordering/useMenuOrder';
import { FinderLink } from './parts/taste/FinderLink';

export default function MenuScreen({ navigation }: TabProps<'Menu'>) {
  const { t } = useTranslation();
  const visit = useActiveVisit();
  const paused = useAppSelector(selectOrderingPaused);
  const hasCart = useAppSelector(selectGlassCount) > 0;
  const [addingId, setAddingId] = useState<string | null>(null);

  const scanButton = (
    <IconButton icon="scan-outline" label={t('home.scan')} onPress={() => navigation.navigate('Scan')} />
  );
  const footer = (paused || hasCart || !visit) && (
    <>
      {paused && <Callout tone="warning" text={t('ordering.paused')} />}
      <CartButton kind={visit ? 'primary' : 'secondary'} />
      {!visit && <CheckInButton />}
    </>
  );
  return (
    <Screen header={<TabTitle title={t('ordering.menu.title')} right={scanButton} />} footer={footer}>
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
      <EmptyState title={t('ordering.menu.empty')} hint={t('ordering.menu.emptyHint')}>
        <Button kind="secondary" label={t('ordering.menu.browse')} onPress={onBrowse} />
      </EmptyState>
    );
  }
  const styles = [null, ...STYLES].map((value) => ({
    value,
    label: t(value ? `common.styles.${value}` : 'common.all'),
  }));
  const sorts = MENU_SORTS.map((value) => ({ value, label: t(`ordering.menu.sorts.${value}`) }));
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
          <EmptyState title={t('ordering.menu.noneOfStyle')}>
            <Button kind="secondary" label={t('ordering.menu.showAll')} onPress={() => setStyle(null)} />
          </EmptyState>
        }
      />
    </>
  );
}
