import type { TFunction } from 'i18next';
import { TEMPERATURE_TERMS, type Temperature } from '../../domain/catalogue/vocabulary';
import { localised, type Locale } from '../../domain/language';
import type { Pricing } from '../../domain/menu/records';
import { sumOf } from '../../domain/numbers';
import type { Order, OrderLine, Totals } from '../../domain/orders/records';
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
const contentsOf = ({ pours }: OrderLine, locale: Locale): string =>
  pours.length > 1 ? joinSakeNames(pours.map((pour) => localised(pour.nameSnapshot, 'name', locale))) : '';

export const describeLine = (line: OrderLine, t: TFunction, locale: Locale) => ({
  id: line.id,
  name: localised(line.nameSnapshot, 'name', locale),
  serving: joinFacts(
    `${portionSize(line.pours.length, line.servingMl, t)}\u00a0×\u00a0${line.qty}`.trim(),
    line.temperature && temperatureName(line.temperature, locale),
    contentsOf(line, locale),
    line.compedQty > 0 && t('till.line.comped', { qty: line.compedQty }),
  ),
  amount: formatYen(chargeFor(line)),
});

export const listLines = ({ lines }: Order, locale: Locale): string =>
  joinFacts(
    ...lines.map((line) => `${localised(line.nameSnapshot, 'name', locale)}\u00a0×\u00a0${line.qty}`),
  );

type Priced = Totals & Pricing & Partial<Pick<Order, 'lines' | 'discountJpy'>>;

/** Beneath prices before tax it is shown before tax too, so that the column adds up. */
function describeDiscount({ lines = [], discountJpy = 0, ...totals }: Priced, t: TFunction): Fact[] {
  if (discountJpy === 0) return [];
  if (totals.pricesIncludeTax) return [{ label: t('till.discount.title'), value: formatYen(-discountJpy) }];
  const label = t('till.discount.withTax', { amount: formatYen(discountJpy) });
  return [{ label, value: formatYen(totals.subtotalJpy - sumOf(lines, chargeFor)) }];
}

/** What adds up to the total comes `before` it. Tax that the prices included comes `after`. */
export function describeTotals(totals: Priced, t: TFunction) {
  const fact = (name: 'subtotal' | 'tax' | 'total' | 'taxWithin', amountJpy: number): Fact => ({
    label: t(`orders.totals.${name}`, { rate: totals.taxRatePercent }),
    value: formatYen(amountJpy),
  });
  const added = [fact('subtotal', totals.subtotalJpy), fact('tax', totals.taxJpy)];
  return {
    before: [...describeDiscount(totals, t), ...(totals.pricesIncludeTax ? [] : added)],
    total: fact('total', totals.totalJpy),
    after: totals.pricesIncludeTax ? [fact('taxWithin', totals.taxJpy)] : [],
  };
}
