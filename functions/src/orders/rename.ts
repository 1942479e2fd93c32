import { openOrdersOfGuest } from '../../../domain/orders/queries';
import type { Services } from '../core/services';

/** Renames the orders on the board. Settled ones are records, and keep the name under which they were served. */
export const renameInOrders = (
  { db }: Pick<Services, 'db'>,
  userId: string,
  guestName: string,
): Promise<void> =>
  db.atomically(async (tx) => {
    const orders = await tx.list(openOrdersOfGuest({ userId, open: true }));
    orders.forEach((order) => tx.set('orders', order.id, { ...order, guestName }));
  });
