import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { putFirst } from '../../../../domain/lists';
import { wareOn, type MenuChoice } from '../../../../domain/menu/portions';
import { sakeIdsOf } from '../../../../domain/orders/lines';
import { search } from '../../../../domain/search/search';
import { hapticTap } from '../../../device/haptics';
import { useTranslation } from '../../../i18n';
import { selectBreweries, selectSakes } from '../../../store/catalogue';
import { useAppSelector } from '../../../store/hooks';
import { selectMenu } from '../../../store/menu/offers';
import { selectMenuSakeIds } from '../../../store/menu/sorting';
import { lineAdded, type CartLine } from '../../../store/orders/cart';
import { cartLineFor, cartTotals } from '../../../store/orders/checkout';
import { formatYen } from '../../../utils/format';
import { Button, EmptyState, List, SearchField, Stack } from '../../common';
import { MenuSections } from '../../menu/wares/MenuSections';
import { NoMatch } from '../../search/NoMatch';
import { roomFor } from '../cart/choosing';
import { ServingSheet } from '../cart/ServingSheet';
import { GlassRow } from './GlassRow';
import type { Slip } from './useSlip';

/** Everything that the bar sells. One tap adds whatever needs no further choice. */
export function SpokenMenu({ slip }: { slip: Slip }) {
  const { t } = useTranslation();
  const menu = useAppSelector(selectMenu);
  const [choosingId, setChoosingId] = useState<string>();

  function add(line: CartLine) {
    hapticTap();
    slip.edit(lineAdded(line));
    setChoosingId(undefined);
  }

  function addOrAsk(id: string, choice: MenuChoice) {
    const line = cartLineFor(menu, { ...choice, qty: 1, temperature: null });
    if (line && roomFor(slip.lines, line).fits) add(line);
    else setChoosingId(id);
  }

  function addWare(id: string) {
    const ware = wareOn(menu, id);
    addOrAsk(id, { menuItemId: id, sakeIds: ware?.kind === 'flight' ? ware.sakeIds : [] });
  }

  return (
    <Stack fill>
      <MenuSections onAdd={addWare}>
        <Sakes
          slip={slip}
          onAdd={(sakeId, menuItemId) => addOrAsk(sakeId, { menuItemId, sakeIds: [sakeId] })}
          onOpen={setChoosingId}
        />
      </MenuSections>
      {choosingId !== undefined && (
        <ServingSheet
          id={choosingId}
          lines={slip.lines}
          onClose={() => setChoosingId(undefined)}
          renderButtons={(line, disabled) => (
            <Button
              label={t('orders.spoken.add')}
              detail={formatYen(cartTotals([line], menu).totalJpy)}
              disabled={disabled || slip.busy}
              onPress={() => add(line)}
            />
          )}
        />
      )}
    </Stack>
  );
}

interface SakesProps {
  slip: Slip;
  onAdd: (sakeId: string, menuItemId: string) => void;
  onOpen: (sakeId: string) => void;
}

/** What the party has had tonight comes first. */
function Sakes({ slip, ...handlers }: SakesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sakeIds = useAppSelector((state) => selectMenuSakeIds(state, null, 'name'));
  const sakes = useAppSelector(selectSakes);
  const breweries = useAppSelector(selectBreweries);
  const [had] = useState(() => sakeIdsOf(slip.party?.orders.flatMap((order) => order.lines) ?? []));
  const [text, setText] = useState('');

  if (sakeIds.length === 0) {
    return (
      <EmptyState title={t('orders.spoken.emptyMenu')} hint={t('orders.spoken.emptyMenuHint')}>
        <Button label={t('bar.routes.Stock')} onPress={() => navigation.navigate('Stock')} />
      </EmptyState>
    );
  }
  const onMenu = putFirst(sakeIds, (sakeId) => had.includes(sakeId)).flatMap((sakeId) => sakes[sakeId] ?? []);
  return (
    <>
      <Stack padding="lg" style={{ paddingBottom: 0 }}>
        <SearchField placeholder={t('orders.spoken.search')} value={text} onChangeText={setText} />
      </Stack>
      <List
        query={text}
        data={search(text, onMenu, breweries).matches}
        keyExtractor={(sake) => sake.id}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => <GlassRow sake={item} lines={slip.lines} {...handlers} />}
        ListEmptyComponent={<NoMatch searching onReset={() => setText('')} />}
      />
    </>
  );
}
