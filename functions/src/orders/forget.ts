import { openOrdersOfGuest, ordersOfGuest } from '../../../domain/orders/queries';
import { cancelled } from '../../../domain/orders/transitions';
import type { Instant } from '../../../domain/time';
import type { Services } from '../core/services';
import type { Transaction } from '../database';
import { storeCancelled } from '../till/books';
import { forgetAddressees } from '../till/forget';
import { readOrders, restock } from './store';

const PAGE = { limit: 100 };

/** Cancels what is not poured. With no account, a tab goes by its visit, so what is left moves to the latest. */
async function gatherTab(tx: Transaction, userId: string, now: Instant): Promise<void> {
  const open = await tx.list(openOrdersOfGuest({ userId, open: true }));
  const [latest] = open.sort((a, b) => b.createdAt - a.createdAt);
  for (const order of open) {
    if (order.status === 'in_preparation') {
      await storeCancelled(tx, cancelled(order, null, now), now);
      await restock(tx, order.lines);
    } else if (latest && order.visitId !== latest.visitId) {
      tx.set('orders', order.id, { ...order, visitId: latest.visitId, seat: latest.seat });
    }
  }
}

async function anonymise(tx: Transaction, orderIds: string[]): Promise<void> {
  const orders = await readOrders(tx, orderIds);
  // The note goes too: it is in the guest's own words.
  orders.forEach((order) =>
    tx.set('orders', order.id, { ...order, userId: null, guestName: null, note: '' }),
  );
  await forgetAddressees(tx, orders);
}

/** Orders are kept for the accounts, with no trace of who ordered them. */
export async function forgetInOrders(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  userId: string,
): Promise<void> {
  await db.atomically((tx) => gatherTab(tx, userId, clock()));
  for (;;) {
    const orderIds = (await db.list(ordersOfGuest({ userId }, PAGE))).map(({ id }) => id);
    if (orderIds.length === 0) return;
    await db.atomically((tx) => anonymise(tx, orderIds));
  }
}
