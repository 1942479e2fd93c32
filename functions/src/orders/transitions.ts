import type { Order } from '../../../domain/orders/records';
import { advanced, servedAtOnce } from '../../../domain/orders/transitions';
import type { Instant } from '../../../domain/time';
import { atomic } from '../core/handler';
import type { Services } from '../core/services';
import type { Transaction } from '../database';
import { recordServed } from '../journal/progress';
import { announceOrder } from '../notices/announce';
import { readOrder } from './store';

export interface Context {
  tx: Transaction;
  services: Services;
  now: Instant;
}

/** Stores an order's advance with all that follows from it, unless it had got that far already. */
export async function storeAdvance(
  before: Order,
  order: Order,
  { tx, services, now }: Context,
): Promise<null> {
  announceOrder(tx, services, order);
  if (order === before) return null;
  tx.set('orders', order.id, order);
  if (order.status === 'served') await recordServed(tx, order, now);
  return null;
}

export const advanceOrder = atomic('advanceOrder', async ({ orderId, to }, context) => {
  const order = await readOrder(context.tx, orderId);
  return storeAdvance(order, advanced(order, to, context.now), context);
});

export const serveAtOnce = atomic('serveAtOnce', async ({ orderId }, context) => {
  const order = await readOrder(context.tx, orderId);
  return storeAdvance(order, servedAtOnce(order, context.now), context);
});
