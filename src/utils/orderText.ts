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

/** What a traditional name means in plain words, such as "Chilled 10°C". */
export function plainTemperature(temperature: Temperature, t: TFunction): string {
  const { celsius } = TEMPERATURE_TERMS[temperature];
  return `${t(`orders.temperatures.${temperature}.plain`)} ${t('orders.serving.celsius', { celsius })}`;
}

export const describeLine = (line: OrderLine, t: TFunction, locale: Locale) => ({
  id: line.id,
  name: localised(line.nameSnapshot, 'name', locale),
  serving: joinFacts(
    `${t('common.ml', { ml: line.servingMl })}\u00a0×\u00a0${line.qty}`,
    line.temperature && temperatureName(line.temperature, locale),
  ),
  amount: formatYen(line.unitPriceJpy * line.qty),
});

export const describeTotals = (totals: Totals, t: TFunction): Record<'subtotal' | 'tax' | 'total', Fact> => ({
  subtotal: { label: t('orders.totals.subtotal'), value: formatYen(totals.subtotalJpy) },
  tax: { label: t('orders.totals.tax', { rate: totals.taxRatePercent }), value: formatYen(totals.taxJpy) },
  total: { label: t('orders.totals.total'), value: formatYen(totals.totalJpy) },
});
