import { isMember } from '../../../domain/account/records';
import { businessDayOf } from '../../../domain/bar/businessDay';
import { CURRENT } from '../../../domain/collections';
import { ordersOfDay } from '../../../domain/orders/queries';
import type { Order } from '../../../domain/orders/records';
import { refuse } from '../../../domain/refusal';
import type { Booking } from '../../../domain/till/entries';
import { tillEntriesOfDay } from '../../../domain/till/queries';
import { EMPTY_TILL, type DaySummary, type Till, type TillStamp } from '../../../domain/till/records';
import { atFullPrice } from '../../../domain/till/reductions';
import { dayReportOf, withLateSales, type DayReport } from '../../../domain/till/report';
import type { Bill, Settlement } from '../../../domain/till/settlement';
import { signatureOf, staffNumberOf, tillDayOf, withSigner } from '../../../domain/till/stamps';
import type { Instant, PlainDate } from '../../../domain/time';
import { readSettings } from '../bar/settings';
import type { Caller } from '../core/access';
import type { Reader, Transaction } from '../database';
import { readOrders } from '../orders/store';
import { closeTabAfter } from '../visits/tabs';

export interface Signing {
  caller: Caller;
  now: Instant;
}

export const readTill = async (reader: Reader): Promise<Till> =>
  (await reader.get('till', CURRENT)) ?? EMPTY_TILL;

export async function readBill(reader: Reader, paymentId: string): Promise<Bill> {
  const payment = (await reader.get('payments', paymentId)) ?? refuse('not_found');
  return { payment, orders: await readOrders(reader, payment.orderIds) };
}

export async function unsignedStamp(reader: Reader, at: Instant): Promise<TillStamp> {
  const [till, settings] = await Promise.all([readTill(reader), readSettings(reader)]);
  return { at, businessDay: tillDayOf(till, settings, at), by: null };
}

/** Looks at the account inside the commit, so that the till cannot name someone who has just been forgotten. */
export async function signedStamp(tx: Transaction, { caller, now }: Signing): Promise<TillStamp> {
  const [stamp, before, user] = await Promise.all([
    unsignedStamp(tx, now),
    readTill(tx),
    tx.get('users', caller.userId),
  ]);
  if (!isMember(user)) refuse('no_profile');
  const till = withSigner(before, user, now);
  if (till !== before) tx.set('till', CURRENT, till);
  return { ...stamp, by: staffNumberOf(till, user.id) };
}

/** Tells a colleague who got there first. */
export async function refuseAsDone(
  reader: Reader,
  code: 'already_refunded' | 'already_written_off' | 'already_closed',
  stamp: TillStamp,
): Promise<never> {
  return refuse(code, { name: signatureOf(await readTill(reader), stamp) || '–' });
}

/** Reads the day's orders only if some were placed after it was closed. */
export async function readReport(reader: Reader, summary: DaySummary): Promise<DayReport> {
  const { report, lastNumber } = summary;
  const { businessDay } = report;
  if (lastNumber === null) return report;
  const placed = (await reader.get('orderCounters', businessDay))?.lastNumber ?? 0;
  return placed > lastNumber
    ? withLateSales(summary, await reader.list(ordersOfDay({ businessDay })))
    : report;
}

/**
 * No job runs at the cut-off. A day that is over is frozen before any of its orders changes, or when it is first looked
 * at, which comes to the same figures.
 */
export async function freezeDay(tx: Transaction, businessDay: PlainDate, now: Instant): Promise<DaySummary> {
  const frozen = await tx.get('daySummaries', businessDay);
  if (frozen?.lastNumber === null) return frozen;
  const isOver = businessDay < businessDayOf(now, await readSettings(tx));
  if (frozen) {
    if (!isOver) return frozen;
    const final = { ...frozen, report: await readReport(tx, frozen), lastNumber: null };
    tx.set('daySummaries', businessDay, final);
    return final;
  }
  const [till, entries, orders] = await Promise.all([
    readTill(tx),
    tx.list(tillEntriesOfDay({ businessDay })),
    tx.list(ordersOfDay({ businessDay })),
  ]);
  const lastNumber = isOver ? null : Math.max(0, ...orders.map(({ number }) => number));
  const summary = {
    report: dayReportOf(businessDay, entries, orders),
    frozenAt: now,
    lastNumber,
    counts: [],
  };
  tx.set('daySummaries', businessDay, summary);
  if (businessDay > (till.frozenThrough ?? ''))
    tx.set('till', CURRENT, { ...till, frozenThrough: businessDay });
  return summary;
}

/** The only way that an order's money changes. */
async function book(tx: Transaction, bookings: readonly Booking[], now: Instant): Promise<void> {
  const { businessDay: today } = await unsignedStamp(tx, now);
  for (const businessDay of new Set(bookings.map(({ order }) => order.businessDay))) {
    if (businessDay < today) await freezeDay(tx, businessDay, now);
  }
  bookings.forEach(({ order }) => tx.set('orders', order.id, order));

  const entries = bookings.flatMap((booking) => booking.entries);
  if (entries.length === 0) return;
  const till = await readTill(tx);
  entries.forEach((entry, index) => {
    const serial = till.lastSerial + 1 + index;
    const id = `${entry.orderId}-${serial}`;
    tx.set('tillEntries', id, { ...entry, id, serial });
  });
  tx.set('till', CURRENT, { ...till, lastSerial: till.lastSerial + entries.length });
}

export async function storeBookings(
  tx: Transaction,
  bookings: readonly Booking[],
  now: Instant,
): Promise<null> {
  await book(tx, bookings, now);
  const closed = bookings.filter(({ order }) => !order.open);
  await Promise.all(closed.map(({ order }) => closeTabAfter(tx, order, now)));
  return null;
}

export function storeSettlement(tx: Transaction, { payment, bookings }: Settlement, now: Instant) {
  tx.set('payments', payment.id, payment);
  return storeBookings(tx, bookings, now);
}

export async function storeCancelled(tx: Transaction, order: Order, now: Instant): Promise<void> {
  const stamp = { ...(await unsignedStamp(tx, now)), reason: order.cancelReason ?? '' };
  await book(tx, [atFullPrice(order, stamp)], now);
}
