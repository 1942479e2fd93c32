import type { Pricing } from '../menu/records';
import { sumOf } from '../numbers';
import type { OrderLine, Totals } from './records';

const TAX_RATE_PERCENT = 10;

/** Rounds half down in whole numbers, so no floating-point error can move a yen. */
const taxIn = (amountJpy: number, percentOfNet: number): number =>
  Math.floor((amountJpy * TAX_RATE_PERCENT + percentOfNet / 2 - 1) / percentOfNet);

/** The price that guests are shown: Japanese law wants it to include tax. */
export const shownPrice = (priceJpy: number, { pricesIncludeTax }: Pricing): number =>
  pricesIncludeTax ? priceJpy : priceJpy + taxIn(priceJpy, 100);

/** The highest price that shows as no more than this. A few figures (¥600) have no whole-yen price before tax. */
export const storedPrice = (shownJpy: number, { pricesIncludeTax }: Pricing): number =>
  pricesIncludeTax ? shownJpy : Math.floor((shownJpy * 100 + 50) / (100 + TAX_RATE_PERCENT));

type PricedLine = Pick<OrderLine, 'unitPriceJpy' | 'qty'> & { compedQty?: number };

export const chargeFor = ({ unitPriceJpy, qty, compedQty = 0 }: PricedLine): number =>
  unitPriceJpy * (qty - compedQty);

/**
 * Tax is rounded once per order, as a qualified invoice requires. The tax within a total is always the tax that was
 * added to its subtotal, so one rule serves both ways of pricing, and a discount too.
 */
export function totalsOf(lines: readonly PricedLine[], terms: Pricing & { discountJpy?: number }): Totals {
  const totalJpy = Math.max(0, shownPrice(sumOf(lines, chargeFor), terms) - (terms.discountJpy ?? 0));
  const taxJpy = taxIn(totalJpy, 100 + TAX_RATE_PERCENT);
  return { subtotalJpy: totalJpy - taxJpy, taxRatePercent: TAX_RATE_PERCENT, taxJpy, totalJpy };
}
