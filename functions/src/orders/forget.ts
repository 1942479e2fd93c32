import { guestMayCancel } from '../../../domain/orders/lines';
import { openOrdersOfGuest, ordersOfGuest } from '../../../domain/orders/queries';
import { cancelled } from '../../../domain/orders/transitions';
import type { Services } from '../core/services';
import type { Transaction } from '../database';
import { storeCancelled } from '../till/books';
import { forgetAddressees } from '../till/forget';
import { leaveCovers } from './covers';
import { readOrders, restock } from './store';
import type { Context } from './transitions';

const PAGE = { limit: 100 };

/** Cancels what is not poured. With no account, a tab goes by its visit, so what is left moves to the latest. */
async function gatherTab(userId: string, context: Context): Promise<void> {
  const { tx, now } = context;
  const tab = openOrdersOfGuest({ userId, open: true });
  const unpoured = (await tx.list(tab)).filter(guestMayCancel);
  for (const order of unpoured) {
    await storeCancelled(tx, cancelled(order, null, now), now);
    await restock(tx, order.lines);
  }
  await leaveCovers(userId, unpoured, context);

  const left = await tx.list(tab);
  const [latest] = [...unpoured, ...left].sort((a, b) => b.createdAt - a.createdAt);
  for (const order of left) {
    if (latest && order.visitId !== latest.visitId)
      tx.set('orders', order.id, { ...order, visitId: latest.visitId, seat: latest.seat });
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
export async function forgetInOrders(services: Services, userId: string): Promise<void> {
  const { db, clock } = services;
  await db.atomically((tx) => gatherTab(userId, { tx, services, now: clock() }));
  for (;;) {
    const orderIds = (await db.list(ordersOfGuest({ userId }, PAGE))).map(({ id }) => id);
    if (orderIds.length === 0) return;
    await db.atomically((tx) => anonymise(tx, orderIds));
  }
}
