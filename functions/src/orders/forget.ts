import { ordersOfGuest } from '../../../domain/orders/queries';
import type { Order } from '../../../domain/orders/records';
import { cancelled } from '../../../domain/orders/transitions';
import { tillEntriesOfStaff } from '../../../domain/till/queries';
import type { TillEntry, TillStamp } from '../../../domain/till/records';
import type { Instant } from '../../../domain/time';
import type { Services } from '../core/services';
import type { Transaction } from '../database';
import { readOrders, restock } from './store';

const PAGE = { limit: 100 };

async function anonymise(tx: Transaction, page: Order[], now: Instant): Promise<void> {
  for (const order of await readOrders(
    tx,
    page.map(({ id }) => id),
  )) {
    const kept = order.status === 'in_preparation' ? cancelled(order, null, now) : order;
    if (kept !== order) await restock(tx, order.lines);
    // The note goes too: it is in the guest's own words.
    tx.set('orders', order.id, { ...kept, userId: null, guestName: null, note: '' });
  }
}

async function unsign(tx: Transaction, entries: TillEntry[], userId: string): Promise<void> {
  const unsigned = <Stamp extends TillStamp | null>(stamp: Stamp): Stamp =>
    stamp?.by === userId ? { ...stamp, by: null } : stamp;
  entries.forEach((entry) => tx.set('tillEntries', entry.id, unsigned(entry)));
  for (const order of await readOrders(
    tx,
    entries.map(({ orderId }) => orderId),
  )) {
    tx.set('orders', order.id, {
      ...order,
      receipt: unsigned(order.receipt),
      writeOff: unsigned(order.writeOff),
      refund: unsigned(order.refund),
    });
  }
}

/** Orders are kept for the accounts, with no trace of who ordered them or, for staff, who took the money. */
export async function forgetInOrders(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  userId: string,
): Promise<void> {
  for (;;) {
    const [orders, entries] = await Promise.all([
      db.list(ordersOfGuest({ userId }, PAGE)),
      db.list(tillEntriesOfStaff({ by: userId }, PAGE)),
    ]);
    if (orders.length + entries.length === 0) return;
    await db.atomically(async (tx) => {
      await anonymise(tx, orders, clock());
      await unsign(tx, entries, userId);
    });
  }
}
