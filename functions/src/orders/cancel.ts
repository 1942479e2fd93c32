import { isCoverAlone } from '../../../domain/orders/lines';
import { cancelled } from '../../../domain/orders/transitions';
import { refuse } from '../../../domain/refusal';
import { checkRecord, confirmedRole } from '../core/access';
import { atomic } from '../core/handler';
import { announceOrder } from '../notices/announce';
import { storeCancelled } from '../till/books';
import { closeTabAfter } from '../visits/tabs';
import { passCoverOn } from './covers';
import { checkOwner, readOrder, restock } from './store';

export const cancelOrder = atomic(
  'cancelOrder',
  async ({ orderId, reason, soldOutIds = [] }, { tx, services, caller, now }) => {
    const [before, role] = await Promise.all([readOrder(tx, orderId), confirmedRole(tx, caller)]);
    if (role === 'guest') checkOwner(before, caller.userId);
    if (role === 'guest' && (soldOutIds.length > 0 || isCoverAlone(before))) refuse('forbidden');
    if (before.userId !== caller.userId && !reason) refuse('reason_required');
    const order = cancelled(before, (role !== 'guest' && reason) || null, now);
    announceOrder(tx, services, order);
    if (order === before) return null;
    await storeCancelled(tx, order, now);
    await restock(tx, order.lines, soldOutIds);
    await passCoverOn(order, { tx, services, now });
    await closeTabAfter(tx, order, now);
    return null;
  },
);

export const markSoldOut = atomic('markSoldOut', async ({ soldOutIds }, { tx }) => {
  await restock(tx, [], soldOutIds);
  return null;
});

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
