import { DEFAULT_SETTINGS } from '../../domain/bar/records';
import type { Order } from '../../domain/orders/records';
import { grandTotalOf } from '../../domain/orders/tab';
import type { Payment } from '../../domain/till/records';
import { paid } from '../../domain/till/settlement';
import { FRIDAY_EVENING, served } from './orders';

export const STAMP = { at: FRIDAY_EVENING, businessDay: '2027-01-08', by: 1, reason: 'Spilt' };

/** Serves the orders and pays for them together, in cash unless the terms say otherwise. */
export function paidBill(due: Order[], terms: Partial<Pick<Payment, 'id' | 'tenders' | 'issuer'>> = {}) {
  const tenders = [{ method: 'cash' as const, amountJpy: grandTotalOf(due) }];
  const { payment, bookings } = paid(
    due.map(served),
    { id: 'payment', tenders, issuer: DEFAULT_SETTINGS, ...terms },
    STAMP,
  );
  return {
    payment,
    orders: bookings.map(({ order }) => order),
    entries: bookings
      .flatMap(({ entries }) => entries)
      .map((entry, serial) => ({ ...entry, id: `entry-${serial}`, serial })),
  };
}
