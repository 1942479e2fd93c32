import { ORDERS_PER_PAGE } from '../../../domain/orders/operations';
import { newestOrdersOfGuest } from '../../../domain/orders/queries';
import { procedure } from '../core/handler';

export const earlierOrders = procedure('earlierOrders', ({ createdAt, number }, { db, caller: { userId } }) =>
  db.list(newestOrdersOfGuest({ userId }, { after: [createdAt, number], limit: ORDERS_PER_PAGE })),
);

export const ownOrder = procedure('ownOrder', async ({ orderId }, { db, caller }) => {
  const order = await db.get('orders', orderId);
  return order?.userId === caller.userId ? order : null;
});
