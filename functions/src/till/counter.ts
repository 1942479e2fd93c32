import { holderIdOf } from '../../../domain/orders/tab';
import { refuse } from '../../../domain/refusal';
import { checkPayable, paid, refunded, writtenOff } from '../../../domain/till/settlement';
import type { Instant } from '../../../domain/time';
import { ended } from '../../../domain/visits/lifecycle';
import { readSettings } from '../bar/settings';
import { atomic, procedure } from '../core/handler';
import type { Transaction } from '../database';
import { splitOffCover } from '../orders/covers';
import { checkOwner, flagForCounter, readOrder, readOrders } from '../orders/store';
import { readTab } from '../visits/tabs';
import { readBill, refuseAsDone, signedStamp, storeBookings, storeSettlement } from './books';
import { clearOfCharges } from './charges';

export const payAtCounter = atomic('payAtCounter', async ({ orderIds }, { tx, caller, now }) => {
  const orders = await readOrders(tx, orderIds);
  orders.forEach((order) => checkOwner(order, caller.userId));
  const unpaid = orders.filter((order) => !order.receipt);
  unpaid.forEach(checkPayable);
  flagForCounter(tx, unpaid, now);
  return null;
});

/** Whoever still has something open keeps their seat. */
async function freeSeats(tx: Transaction, holderIds: readonly string[], now: Instant): Promise<void> {
  const free = async (holderId: string) => {
    const visit = await tx.get('visits', holderId);
    if (visit?.status !== 'active' || (await readTab(tx, visit)).length > 0) return;
    tx.set('visits', holderId, ended(visit, now));
  };
  await Promise.all([...new Set(holderIds)].map(free));
}

/** `paymentId` tells a repeat from a colleague taking the same money again. */
export const recordPayment = procedure(
  'recordPayment',
  ({ paymentId, orderIds, tenders, leaving, companionIds = [] }, context) =>
    clearOfCharges(context, orderIds, async (tx) => {
      const [recorded, orders, issuer, stamp] = await Promise.all([
        tx.getIfRepeated('payments', paymentId),
        readOrders(tx, orderIds),
        readSettings(tx),
        signedStamp(tx, context),
      ]);
      if (recorded) return recorded.voided ? refuse('payment_voided') : recorded;
      const settlement = paid(orders, { id: paymentId, tenders, issuer }, { ...stamp, reason: '' });
      await storeSettlement(tx, settlement, context.now);
      if (leaving) await freeSeats(tx, [...orders.map(holderIdOf), ...companionIds], context.now);
      return settlement.payment;
    }),
);

export const writeOff = procedure('writeOff', ({ orderId, reinstatements = 0, reason, keepCover }, context) =>
  clearOfCharges(context, [orderId], async (tx) => {
    const [order, stamp] = await Promise.all([readOrder(tx, orderId), signedStamp(tx, context)]);
    if (order.reinstatements !== reinstatements) refuse('bill_changed');
    if (order.writeOff)
      return order.writeOff.by === stamp.by ? null : refuseAsDone(tx, 'already_written_off', order.writeOff);
    const { now } = context;
    const adjustment = { ...stamp, reason };
    const lost = keepCover ? await splitOffCover(order, adjustment, { tx, services: context, now }) : order;
    return storeBookings(tx, [writtenOff(lost, adjustment)], now);
  }),
);

/**
 * Staff hand back what was paid at the counter, so `refundId` tells a repeat from a second refund. What the gateway
 * took, it returns before the refund is recorded.
 */
export const refund = procedure('refund', async ({ refundId: id, orderId, reason }, context) => {
  const { paymentStatus, paymentRef, receipt, totalJpy } = await context.db.atomically((tx) =>
    readOrder(tx, orderId),
  );
  if (!receipt) refuse('order_not_paid');
  if (paymentStatus === 'paid' && receipt.methods.includes('gateway') && paymentRef !== null) {
    const gateway = context.paymentGateway ?? refuse('refund_unavailable');
    await gateway.refund({ idempotencyKey: `${orderId}-refund`, reference: paymentRef, amountJpy: totalJpy });
  }
  return context.db.atomically(async (tx) => {
    const [bill, stamp] = await Promise.all([readBill(tx, receipt.paymentId), signedStamp(tx, context)]);
    const order = bill.orders.find((each) => each.id === orderId);
    if (!order || bill.payment.voided) refuse('payment_voided');
    if (order.refund)
      return order.refund.id === id ? null : refuseAsDone(tx, 'already_refunded', order.refund);
    return storeBookings(tx, [refunded(order, bill, { ...stamp, id, reason })], context.now);
  });
});
