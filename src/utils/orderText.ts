import type { TFunction } from 'i18next';
import { TEMPERATURE_TERMS, type Temperature } from '../../domain/catalogue/vocabulary';
import { localised, type Locale } from '../../domain/language';
import type { OrderLine, Totals } from '../../domain/orders/records';
import { formatYen, joinFacts } from './format';

export interface Fact {
  label: string;
  value: string;
}

export const temperatureName = (temperature: Temperature, locale: Locale): string =>
  localised(TEMPERATURE_TERMS[temperature], 'name', locale);

export const describeLine = (line: OrderLine, t: TFunction, locale: Locale) => ({
  id: line.id,
  name: localised(line.nameSnapshot, 'name', locale),
  serving: joinFacts(
    `${t('common.ml', { ml: line.servingMl })} × ${line.qty}`,
    line.temperature && temperatureName(line.temperature, locale),
  ),
  amount: formatYen(line.unitPriceJpy * line.qty),
});

export const describeTotals = (totals: Totals, t: TFunction): Record<'subtotal' | 'tax' | 'total', Fact> => ({
  subtotal: { label: t('ordering.totals.subtotal'), value: formatYen(totals.subtotalJpy) },
  tax: { label: t('ordering.totals.tax', { rate: totals.taxRatePercent }), value: formatYen(totals.taxJpy) },
  total: { label: t('ordering.totals.total'), value: formatYen(totals.totalJpy) },
});
