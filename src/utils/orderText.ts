import type { TFunction } from 'i18next';
import { TEMPERATURE_TERMS, type Temperature } from '../../domain/catalogue/vocabulary';
import { localised, type Locale } from '../../domain/language';
import type { Pricing } from '../../domain/menu/records';
import type { OrderLine, Totals } from '../../domain/orders/records';
import { chargeFor } from '../../domain/orders/totals';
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

export const joinSakeNames = (names: readonly string[]): string => names.join(' / ');

/** "90 ml" for a glass, "3 pours of 45 ml" for a flight, and nothing for food. */
export function portionSize(pours: number, ml: number | null, t: TFunction): string {
  if (ml === null) return '';
  return pours > 1 ? t('orders.flightSize', { pours, ml }) : t('common.ml', { ml });
}

/** A flight's sakes in pouring order. Nothing for a line whose name says it all. */
export const contentsOf = ({ pours }: OrderLine, locale: Locale): string =>
  pours.length > 1 ? joinSakeNames(pours.map((pour) => localised(pour.nameSnapshot, 'name', locale))) : '';

export const describeLine = (line: OrderLine, t: TFunction, locale: Locale) => ({
  id: line.id,
  name: localised(line.nameSnapshot, 'name', locale),
  serving: joinFacts(
    `${portionSize(line.pours.length, line.servingMl, t)}\u00a0×\u00a0${line.qty}`.trim(),
    line.temperature && temperatureName(line.temperature, locale),
    contentsOf(line, locale),
  ),
  amount: formatYen(chargeFor(line)),
});

/** What adds up to the total comes `before` it. Tax that the prices included comes `after`. */
export function describeTotals(totals: Totals & Pricing, t: TFunction) {
  const fact = (name: 'subtotal' | 'tax' | 'total' | 'taxWithin', amountJpy: number): Fact => ({
    label: t(`orders.totals.${name}`, { rate: totals.taxRatePercent }),
    value: formatYen(amountJpy),
  });
  const added = [fact('subtotal', totals.subtotalJpy), fact('tax', totals.taxJpy)];
  return {
    before: totals.pricesIncludeTax ? [] : added,
    total: fact('total', totals.totalJpy),
    after: totals.pricesIncludeTax ? [fact('taxWithin', totals.taxJpy)] : [],
  };
}
