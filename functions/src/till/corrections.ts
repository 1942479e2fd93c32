import { isDeepStrictEqual } from 'node:util';
import { refuse } from '../../../domain/refusal';
import { reinstated, voided, withTenders } from '../../../domain/till/corrections';
import type { Adjustment, TillStamp } from '../../../domain/till/records';
import { mayCorrect } from '../../../domain/till/stamps';
import { mergedTenders } from '../../../domain/till/tenders';
import { confirmedRole } from '../core/access';
import { atomic } from '../core/handler';
import type { Transaction } from '../database';
import { readOrder } from '../orders/store';
import { readBill, signedStamp, storeBookings, storeSettlement, type Signing } from './books';

async function stampCorrecting(
  mistake: TillStamp,
  reason: string,
  { tx, ...signing }: Signing & { tx: Transaction },
): Promise<Adjustment> {
  const [stamp, role] = await Promise.all([signedStamp(tx, signing), confirmedRole(tx, signing.caller)]);
  if (!mayCorrect(mistake, role, stamp)) refuse('admin_corrects');
  return { ...stamp, reason };
}

export const correctPayment = atomic(
  'correctPayment',
  async ({ paymentId, revision, tenders, reason }, context) => {
    const bill = await readBill(context.tx, paymentId);
    const { payment } = bill;
    if (isDeepStrictEqual(mergedTenders(payment.tenders), mergedTenders(tenders))) return null;
    if (payment.revision !== revision) refuse('payment_corrected');
    const stamp = await stampCorrecting(payment, reason, context);
    return storeSettlement(context.tx, withTenders(bill, tenders, stamp), context.now);
  },
);

export const voidPayment = atomic('voidPayment', async ({ paymentId, reason }, context) => {
  const bill = await readBill(context.tx, paymentId);
  if (bill.payment.voided) return null;
  const stamp = await stampCorrecting(bill.payment, reason, context);
  return storeSettlement(context.tx, voided(bill, stamp), context.now);
});

export const reinstateOrder = atomic(
  'reinstateOrder',
  async ({ orderId, reinstatements = 0, reason }, context) => {
    const order = await readOrder(context.tx, orderId);
    if (!order.writeOff) return null;
    if (order.reinstatements !== reinstatements) refuse('bill_changed');
    const stamp = await stampCorrecting(order.writeOff, reason, context);
    return storeBookings(context.tx, [reinstated(order, stamp)], context.now);
  },
);
