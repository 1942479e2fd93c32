import { refuse } from '../../../domain/refusal';
import { checkPayable, paid, refunded, writtenOff } from '../../../domain/till/settlement';
import type { Instant } from '../../../domain/time';
import { readSettings } from '../bar/settings';
import { confirmedRole, type Caller } from '../core/access';
import { atomic, procedure } from '../core/handler';
import type { Transaction } from '../database';
import { checkOwner, flagForCounter, readOrder, readOrders } from '../orders/store';
import { clearOfCharges } from './charges';
import { stampOf, storeSettlements } from './settlements';

/** Looks at the account again inside the commit, so that no stamp can name someone who has just been forgotten. */
async function signedStamp(tx: Transaction, { caller, now }: { caller: Caller; now: Instant }) {
  const [settings] = await Promise.all([readSettings(tx), confirmedRole(tx, caller)]);
  return stampOf(settings, caller.userId, now);
}

export const payAtCounter = atomic('payAtCounter', async ({ orderIds }, { tx, caller, now }) => {
  const orders = await readOrders(tx, orderIds);
  orders.forEach((order) => checkOwner(order, caller.userId));
  const unpaid = orders.filter((order) => !order.receipt);
  unpaid.forEach(checkPayable);
  flagForCounter(tx, unpaid, now);
  return null;
});

/** Settles all of the orders or none. `paymentId` tells a repeat from a colleague taking the same money again. */
export const recordPayment = procedure('recordPayment', ({ paymentId, orderIds, method }, context) =>
  clearOfCharges(context, orderIds, async (tx) => {
    const [orders, issuer, stamp] = await Promise.all([
      readOrders(tx, orderIds),
      readSettings(tx),
      signedStamp(tx, context),
    ]);
    const payments = orders
      .filter((order) => order.paymentRef !== paymentId || order.receipt?.method !== method)
      .map((order) => paid(order, { method, paymentRef: paymentId, issuer }, stamp));
    await storeSettlements(tx, payments);
  }),
);

export const writeOff = procedure('writeOff', ({ orderId, reason }, context) =>
  clearOfCharges(context, [orderId], async (tx) => {
    const [order, stamp] = await Promise.all([readOrder(tx, orderId), signedStamp(tx, context)]);
    if (!order.writeOff) await storeSettlements(tx, [writtenOff(order, { ...stamp, reason })]);
  }),
);

/** Staff hand back what was paid at the counter. What the gateway took, it returns before the refund is recorded. */
export const refund = procedure('refund', async ({ orderId, reason }, context) => {
  const { paymentStatus, paymentRef, receipt, totalJpy } = await readOrder(context.db, orderId);
  if (!receipt) refuse('order_not_paid');
  if (paymentStatus === 'paid' && receipt.method === 'gateway' && paymentRef !== null) {
    const gateway = context.paymentGateway ?? refuse('refund_unavailable');
    await gateway.refund({ idempotencyKey: `${orderId}-refund`, reference: paymentRef, amountJpy: totalJpy });
  }
  await context.db.atomically(async (tx) => {
    const [order, stamp] = await Promise.all([readOrder(tx, orderId), signedStamp(tx, context)]);
    if (!order.refund) await storeSettlements(tx, [refunded(order, { ...stamp, reason })]);
  });
  return null;
});
