import { sumOf } from '../numbers';
import type { Totals } from '../orders/records';
import { PAYMENT_METHODS, type PaymentMethod, type Tender } from './records';

export const amountOf = (tenders: readonly { amountJpy: number }[]): number =>
  sumOf(tenders, (tender) => tender.amountJpy);

/** No two shares differ by more than a yen, and the larger ones come first. */
const splitEvenly = (totalJpy: number, ways: number): number[] =>
  Array.from({ length: ways }, (_, index) => Math.floor(totalJpy / ways) + Number(index < totalJpy % ways));

/** Keeps the amounts that are set, and splits the rest of the bill evenly among those that are null. */
export function sharesOf(totalJpy: number, setJpy: readonly (number | null)[]): number[] {
  const restJpy = Math.max(0, totalJpy - sumOf(setJpy, (amountJpy) => amountJpy ?? 0));
  const even = splitEvenly(restJpy, setJpy.filter((amountJpy) => amountJpy === null).length);
  return setJpy.map((amountJpy) => amountJpy ?? even.shift() ?? 0);
}

/** One tender for each method used. */
export const mergedTenders = (tenders: readonly Tender[]): Tender[] =>
  PAYMENT_METHODS.map((method) => ({
    method,
    amountJpy: amountOf(tenders.filter((tender) => tender.method === method)),
  })).filter(({ amountJpy }) => amountJpy > 0);

/** What one method paid of one order. An order with nothing to pay has one part, with no method. */
interface Part extends Totals {
  method: PaymentMethod | null;
}

/**
 * Lays the methods end to end along the bill, and returns what lies beside one order. Its parts add up to its own
 * total and tax, so no tax is rounded a second time.
 */
export function partsOf(order: Totals, bill: readonly Totals[], tenders: readonly Tender[]): Part[] {
  const { taxRatePercent, taxJpy, totalJpy } = order;
  if (totalJpy === 0) return [{ method: null, subtotalJpy: 0, taxRatePercent, taxJpy, totalJpy }];
  const startJpy = sumOf(bill.slice(0, bill.indexOf(order)), (earlier) => earlier.totalJpy);
  const merged = mergedTenders(tenders);
  const paidBy = (methods: number) =>
    Math.min(totalJpy, Math.max(0, amountOf(merged.slice(0, methods)) - startJpy));
  const taxIn = (paidJpy: number) => Math.round((taxJpy * paidJpy) / totalJpy);
  return merged
    .map(({ method }, index) => {
      const [from, to] = [paidBy(index), paidBy(index + 1)];
      const tax = taxIn(to) - taxIn(from);
      return { method, subtotalJpy: to - from - tax, taxRatePercent, taxJpy: tax, totalJpy: to - from };
    })
    .filter((part) => part.totalJpy > 0);
}
