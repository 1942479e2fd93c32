import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { localised } from '../../../../domain/language';
import { byId, without } from '../../../../domain/lists';
import type { OrderLine } from '../../../../domain/orders/records';
import { useLocale } from '../../../i18n';
import { Row, Stack, Text, Toggle } from '../../common';

/** What these lines draw on: sakes, however they are poured, and items. */
const suppliesOf = (lines: readonly OrderLine[]) =>
  lines.flatMap(({ kind, menuItemId, nameSnapshot, pours }) =>
    kind === 'item'
      ? { id: menuItemId, ...nameSnapshot }
      : pours.map((pour) => ({ id: pour.sakeId, ...pour.nameSnapshot })),
  );

/** When the reason is that the bar has run out, asks of what, so that it does not go back on sale. */
export function useRanOut(lines: readonly OrderLine[]) {
  const { t } = useTranslation();
  const locale = useLocale();
  const supplies = Object.values(byId(suppliesOf(lines)));
  const [ids, setIds] = useState(supplies.length === 1 ? supplies.map(({ id }) => id) : []);
  const applies = (reason: string) => supplies.length > 0 && reason === t('orders.reasons.ranOut');
  const options = supplies.map((supply) => ({ value: supply.id, label: localised(supply, 'name', locale) }));
  return {
    soldOutIds: (reason: string) => (applies(reason) ? ids : []),
    renderQuestion: (reason: string) =>
      applies(reason) && (
        <Stack>
          <Text variant="label">{t('orders.cancelOrder.soldOut')}</Text>
          {options.map(({ value, label }) => (
            <Row key={value} gap="md">
              <Text variant="lead" fill>
                {label}
              </Text>
              <Toggle
                label={label}
                value={ids.includes(value)}
                onChange={(on) => setIds(on ? [...ids, value] : without(ids, value))}
              />
            </Row>
          ))}
        </Stack>
      ),
  };
}
