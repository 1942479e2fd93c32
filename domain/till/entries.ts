import type { Order, Totals } from '../orders/records';
import type { Adjustment, EntryKind, PaymentMethod, TillEntry } from './records';

/** An entry before the till has numbered it. */
export type NewEntry = Omit<TillEntry, 'id' | 'serial'>;

/** A change to an order's money, with the lines that it adds to the till's books. */
export interface Booking {
  order: Order;
  entries: NewEntry[];
}

/** The number that its receipt has, or will have. */
export function referenceOf({ businessDay, number, voidedReceipts: { length: voided } }: Order): string {
  const reference = `${businessDay.replace(/-/g, '')}-${String(number).padStart(3, '0')}`;
  return voided === 0 ? reference : `${reference}-${voided + 1}`;
}

export const minus = (from: Omit<Totals, 'taxRatePercent'>, less: Totals): Totals => ({
  subtotalJpy: from.subtotalJpy - less.subtotalJpy,
  taxRatePercent: less.taxRatePercent,
  taxJpy: from.taxJpy - less.taxJpy,
  totalJpy: from.totalJpy - less.totalJpy,
});

/** Subtracts from zero, because negating ¥0 of tax would store −0. */
export const negated = (totals: Totals): Totals => minus({ subtotalJpy: 0, taxJpy: 0, totalJpy: 0 }, totals);

export const entryFor = (
  order: Order,
  kind: EntryKind,
  {
    subtotalJpy,
    taxRatePercent,
    taxJpy,
    totalJpy,
    method = null,
  }: Totals & { method?: PaymentMethod | null },
  { at, businessDay, by, reason }: Adjustment,
): NewEntry => ({
  at,
  businessDay,
  by,
  reason,
  kind,
  reversal: false,
  corrects: null,
  orderId: order.id,
  reference: referenceOf(order),
  paymentNumber: order.receipt?.paymentNumber ?? null,
  method,
  subtotalJpy,
  taxRatePercent,
  taxJpy,
  totalJpy,
});

export const reversed = (entry: NewEntry): NewEntry => ({ ...entry, ...negated(entry), reversal: true });

/** Only these add up to the takings. */
export const movesMoney = ({ kind }: Pick<TillEntry, 'kind'>): boolean =>
  kind === 'payment' || kind === 'refund';

export const inBookedOrder = (entries: readonly TillEntry[]): TillEntry[] =>
  [...entries].sort((a, b) => a.serial - b.serial || a.at - b.at || a.reference.localeCompare(b.reference));
