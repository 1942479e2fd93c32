import { advanced, cancelled } from '../../../domain/orders/transitions';
import { refuse } from '../../../domain/refusal';
import { confirmedRole } from '../core/access';
import { atomic } from '../core/handler';
import { recordServed } from '../journal/progress';
import { announceOrder } from '../notices/announce';
import { closeTabAfter } from '../visits/tabs';
import { checkOwner, readOrder, restock } from './store';

export const advanceOrder = atomic('advanceOrder', async ({ orderId, to }, { tx, services, now }) => {
  const before = await readOrder(tx, orderId);
  const order = advanced(before, to, now);
  if (order === before) return null;
  tx.set('orders', orderId, order);
  announceOrder(tx, services, order);
  if (to === 'served') await recordServed(tx, order, now);
  return null;
});

export const cancelOrder = atomic(
  'cancelOrder',
  async ({ orderId, reason }, { tx, services, caller, now }) => {
    const [before, role] = await Promise.all([readOrder(tx, orderId), confirmedRole(tx, caller)]);
    if (role === 'guest') checkOwner(before, caller.userId);
    if (before.userId !== caller.userId && !reason) refuse('reason_required');
    // Only the bar's reasons are kept, so an order without one was cancelled by its guest.
    const order = cancelled(before, (role !== 'guest' && reason) || null, now);
    if (order === before) return null;
    tx.set('orders', orderId, order);
    announceOrder(tx, services, order);
    await Promise.all([restock(tx, order.lines), closeTabAfter(tx, order, now)]);
    return null;
  },
);
