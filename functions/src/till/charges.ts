import { randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import type { ChargeResult } from '../../../domain/orders/gateway';
import type { Order } from '../../../domain/orders/records';
import { refuse } from '../../../domain/refusal';
import type { PayResult } from '../../../domain/till/operations';
import { checkPayable, paid } from '../../../domain/till/settlement';
import { readSettings } from '../bar/settings';
import { procedure } from '../core/handler';
import type { Services } from '../core/services';
import type { Transaction } from '../database';
import { checkOwner, readOrder } from '../orders/store';
import { stampOf, storeSettlements } from './settlements';

// A charge has three steps: claim the order under a key, ask the gateway, record the answer. While the claim stands
// nothing else settles the order, and whoever meets it asks the gateway again under the same key. So a crash or a
// race at any step ends in one payment.

type Till = Pick<Services, 'db' | 'clock' | 'paymentGateway'>;

interface Claim {
  order: Order;
  idempotencyKey: string;
}

async function askGateway({ paymentGateway }: Till, { order, idempotencyKey }: Claim): Promise<ChargeResult> {
  // A claim left behind by a gateway that has been taken out must not hold its order for ever.
  if (!paymentGateway) return { approved: false };
  const { id: orderId, userId, totalJpy: amountJpy } = order;
  try {
    return await paymentGateway.charge({ idempotencyKey, orderId, userId, amountJpy });
  } catch (error) {
    logger.error(error);
    return refuse('payment_pending');
  }
}

async function finishCharge(till: Till, claim: Claim): Promise<PayResult> {
  const answer = await askGateway(till, claim);
  await till.db.atomically(async (tx) => {
    const { id } = claim.order;
    const [order, pending, issuer] = await Promise.all([
      readOrder(tx, id),
      tx.get('pendingCharges', id),
      readSettings(tx),
    ]);
    if (pending?.idempotencyKey !== claim.idempotencyKey) return;
    tx.delete('pendingCharges', id);
    if (answer.approved) {
      const payment = { method: 'gateway', paymentRef: answer.reference, issuer } as const;
      await storeSettlements(tx, [paid(order, payment, stampOf(issuer, null, till.clock()))]);
    } else {
      tx.set('orders', id, { ...order, paymentStatus: 'failed' });
    }
  });
  return answer.approved ? { status: 'paid' } : { status: 'failed', reason: 'declined' };
}

export const paymentOptions = procedure('paymentOptions', (_, { paymentGateway }) =>
  Promise.resolve({ inApp: paymentGateway !== undefined }),
);

export const pay = procedure('pay', async ({ orderId }, till) => {
  const next = await till.db.atomically(async (tx): Promise<PayResult | Claim> => {
    const [order, pending] = await Promise.all([readOrder(tx, orderId), tx.get('pendingCharges', orderId)]);
    checkOwner(order, till.caller.userId);
    if (order.receipt) return { status: 'paid' };
    checkPayable(order);
    // Nothing was refused, so the order stays unpaid.
    if (!till.paymentGateway) return { status: 'failed', reason: 'no_gateway' };
    const idempotencyKey = pending?.idempotencyKey ?? randomUUID();
    if (!pending) tx.set('pendingCharges', orderId, { idempotencyKey });
    return { order, idempotencyKey };
  });
  return 'status' in next ? next : finishCharge(till, next);
});

/** Runs `settle` atomically with no charge under way on these orders, having first finished any that was. */
export async function clearOfCharges(
  till: Till,
  orderIds: readonly string[],
  settle: (tx: Transaction) => Promise<void>,
): Promise<null> {
  const attempt = () =>
    till.db.atomically(async (tx) => {
      const claimsOn = async (id: string): Promise<Claim[]> => {
        const [order, pending] = await Promise.all([readOrder(tx, id), tx.get('pendingCharges', id)]);
        return pending ? [{ order, ...pending }] : [];
      };
      const claims = (await Promise.all(orderIds.map(claimsOn))).flat();
      if (claims.length === 0) await settle(tx);
      return claims;
    });

  const claims = await attempt();
  if (claims.length === 0) return null;
  await Promise.all(claims.map((claim) => finishCharge(till, claim)));
  return (await attempt()).length === 0 ? null : refuse('payment_pending');
}
