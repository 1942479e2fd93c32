import { sumOf } from '../numbers';
import type { OrderLine, Totals } from './records';

const TAX_RATE_PERCENT = 10;

/** Rounds half down in whole numbers, so no floating-point error can move a yen. */
const taxOn = (amountJpy: number): number => Math.floor((amountJpy * TAX_RATE_PERCENT + 49) / 100);

/** Tax is rounded once per order, as a qualified invoice requires. */
export function totalsOf(lines: readonly Pick<OrderLine, 'unitPriceJpy' | 'qty'>[]): Totals {
  const subtotalJpy = sumOf(lines, (line) => line.unitPriceJpy * line.qty);
  const taxJpy = taxOn(subtotalJpy);
  return { subtotalJpy, taxRatePercent: TAX_RATE_PERCENT, taxJpy, totalJpy: subtotalJpy + taxJpy };
}

/** The price that guests are shown: Japanese law wants it to include tax. */
export const withTax = (priceJpy: number): number => priceJpy + taxOn(priceJpy);

/** Rounds down, because some round figures (¥600) have no whole-yen price and a guest must never pay more. */
export const withoutTax = (displayedJpy: number): number =>
  Math.floor((displayedJpy * 100) / (100 + TAX_RATE_PERCENT));
