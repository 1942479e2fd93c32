import type { TFunction } from 'i18next';
import { useState } from 'react';
import { localised } from '../../../../domain/language';
import { byId, without } from '../../../../domain/lists';
import { returnStock, withNoneOf } from '../../../../domain/menu/draws';
import { offerOn } from '../../../../domain/menu/offers';
import { wareOn, type Goods } from '../../../../domain/menu/portions';
import { countsOf, unitOf } from '../../../../domain/menu/recount';
import type { OrderLine } from '../../../../domain/orders/records';
import { useTranslation } from '../../../i18n';
import { useAppSelector, useListening } from '../../../store/hooks';
import { selectAllOffers, selectMenu } from '../../../store/menu/offers';
import { formatNumber, joinFacts } from '../../../utils/format';
import { Row, Stack, Text, Toggle } from '../../common';

/** What these lines draw on: sakes, however they are poured, and items. */
const suppliesOf = (lines: readonly OrderLine[]) =>
  Object.values(
    byId(
      lines.flatMap(({ kind, menuItemId, nameSnapshot, pours }) =>
        kind === 'item'
          ? { id: menuItemId, ...nameSnapshot }
          : pours.map((pour) => ({ id: pour.sakeId, ...pour.nameSnapshot })),
      ),
    ),
  );

/** Each figure that is kept for a sake or an item. */
function figuresOf(goods: Goods, id: string, t: TFunction): { size?: string; left: string }[] {
  const [offer, ware] = [offerOn(goods, id), wareOn(goods, id)];
  if (ware?.kind === 'item') return ware.stock === null ? [] : [{ left: String(ware.stock) }];
  return (offer ? countsOf(offer, unitOf(offer)) : []).map(({ size, left }) =>
    size
      ? { size: t('common.ml', { ml: size.servingMl }), left: String(left) }
      : { left: t('common.ml', { ml: formatNumber(left) }) },
  );
}

interface Props {
  lines: readonly OrderLine[];
  /** They are back in stock already. */
  returned?: boolean;
  soldOutIds: string[];
  onChange: (soldOutIds: string[]) => void;
}

export function ReturningStock({ lines, returned = false, soldOutIds, onChange }: Props) {
  const { t, locale } = useTranslation();
  useListening('menu');
  const now = { offers: useAppSelector(selectAllOffers), wares: useAppSelector(selectMenu).wares };
  const after = withNoneOf(returned ? now : returnStock(now, lines), soldOutIds);

  function changesTo(id: string): string[] {
    const next = figuresOf(after, id, t);
    return figuresOf(now, id, t).flatMap(({ size, left: from }, index) => {
      const to = next[index]?.left;
      if (from !== to) return joinFacts(size, t('orders.cancelOrder.returns', { from, to }));
      return returned ? joinFacts(size, t('orders.returned.left', { left: from })) : [];
    });
  }

  return (
    <Stack gap="xs">
      {suppliesOf(lines).map(({ id, ...names }) => (
        <Row key={id} gap="sm">
          <Stack fill>
            <Text color="heading">{localised(names, 'name', locale)}</Text>
            {changesTo(id).map((change) => (
              <Text key={change} variant="small">
                {change}
              </Text>
            ))}
          </Stack>
          <Text variant="small" aria-hidden>
            {t('common.soldOut')}
          </Text>
          <Toggle
            label={t('orders.cancelOrder.soldOut', { name: localised(names, 'name', locale) })}
            value={soldOutIds.includes(id)}
            onChange={(on) => onChange(on ? [...soldOutIds, id] : without(soldOutIds, id))}
          />
        </Row>
      ))}
    </Stack>
  );
}

/** Shows what these lines would return to stock, and asks what has run out, so that it does not go back on sale. */
export function useRanOut(lines: readonly OrderLine[]) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<string[] | null>(null);
  const ids = suppliesOf(lines).map(({ id }) => id);
  const soldOutIds = (reason: string) =>
    chosen ?? (ids.length === 1 && reason === t('orders.reasons.ranOut') ? ids : []);
  return {
    soldOutIds,
    renderQuestion: (reason: string) =>
      ids.length > 0 && <ReturningStock lines={lines} soldOutIds={soldOutIds(reason)} onChange={setChosen} />,
  };
}
