import { refuse } from '../../../domain/refusal';
import type { Bill } from '../../../domain/till/settlement';
import { confirmedRole, type Caller } from '../core/access';
import { atomic, procedure } from '../core/handler';
import type { Reader } from '../database';
import { readBill } from './books';

/** A guest never sees another guest's orders, or whom their receipt is made out to. */
async function readBillAs(reader: Reader, caller: Caller, paymentId: string): Promise<Bill> {
  const [bill, role] = await Promise.all([readBill(reader, paymentId), confirmedRole(reader, caller)]);
  const own = bill.orders.filter((order) => order.userId === caller.userId);
  if (role === 'guest' && own.length < bill.orders.length)
    refuse(own.length === 0 ? 'not_found' : 'payment_shared');
  return bill;
}

export const paymentReceipt = procedure('paymentReceipt', ({ paymentId }, { db, caller }) =>
  readBillAs(db, caller, paymentId),
);

export const addressReceipt = atomic('addressReceipt', async ({ paymentId, addressee }, { tx, caller }) => {
  const { payment } = await readBillAs(tx, caller, paymentId);
  if (payment.voided) refuse('payment_voided');
  tx.set('payments', paymentId, { ...payment, addressee });
  return null;
});
