import type { Order } from '../../../domain/orders/records';
import { advanced, cancelled, servedAtOnce } from '../../../domain/orders/transitions';
import { refuse } from '../../../domain/refusal';
import type { Instant } from '../../../domain/time';
import { checkRecord, confirmedRole } from '../core/access';
import { atomic } from '../core/handler';
import type { Services } from '../core/services';
import type { Transaction } from '../database';
import { recordServed } from '../journal/progress';
import { announceOrder } from '../notices/announce';
import { storeCancelled } from '../till/books';
import { reopenCovers } from '../visits/covers';
import { closeTabAfter } from '../visits/tabs';
import { checkOwner, readOrder, restock } from './store';

interface Context {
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

export const cancelOrder = atomic(
  'cancelOrder',
  async ({ orderId, reason, soldOutIds = [] }, { tx, services, caller, now }) => {
    const [before, role] = await Promise.all([readOrder(tx, orderId), confirmedRole(tx, caller)]);
    if (role === 'guest') checkOwner(before, caller.userId);
    if (role === 'guest' && soldOutIds.length > 0) refuse('forbidden');
    if (before.userId !== caller.userId && !reason) refuse('reason_required');
    const order = cancelled(before, (role !== 'guest' && reason) || null, now);
    announceOrder(tx, services, order);
    if (order === before) return null;
    await storeCancelled(tx, order, now);
    await reopenCovers(tx, order, order.lines);
    await Promise.all([restock(tx, order.lines, soldOutIds), closeTabAfter(tx, order, now)]);
    return null;
  },
);

export const dismissCancellation = atomic(
  'dismissCancellation',
  async ({ orderId, side }, { tx, caller }) => {
    if (side === 'staff') await checkRecord(tx, caller, 'staff');
    const order = await readOrder(tx, orderId);
    if (side === 'guest') checkOwner(order, caller.userId);
    if (order.cancellationUnseenBy === side)
      tx.set('orders', orderId, { ...order, cancellationUnseenBy: null });
    return null;
  },
);
