import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import * as logger from 'firebase-functions/logger';
import type { ChargeResult } from '../../../domain/orders/gateway';
import type { Order } from '../../../domain/orders/records';
import { refuse } from '../../../domain/refusal';
import { entryFor } from '../../../domain/till/entries';
import type { PayResult } from '../../../domain/till/operations';
import type { Adjustment } from '../../../domain/till/records';
import { checkPayable, paid } from '../../../domain/till/settlement';
import { mergedTenders } from '../../../domain/till/tenders';
import { SECOND } from '../../../domain/time';
import { readSettings } from '../bar/settings';
import { lookup, procedure } from '../core/handler';
import type { Services } from '../core/services';
import type { Reader, Transaction } from '../database';
import { checkOwner, readOrder } from '../orders/store';
import { signedStamp, storeBookings, storeSettlement, unsignedStamp } from './books';

// A charge has three steps: claim the order under a key, ask the gateway, record the answer. While the claim stands
// nothing else changes the order's money, and whoever meets it asks the gateway again under the same key. So a crash
// or a race at any step ends in one payment. If no answer ever comes, an admin gives it.

/** Short enough that the phone is still waiting, and hears why. */
const GATEWAY_PATIENCE_MS = 8 * SECOND;

type Charging = Pick<Services, 'db' | 'clock' | 'paymentGateway'>;

interface Claim {
  order: Order;
  idempotencyKey: string;
}

async function readClaim(reader: Reader, orderId: string): Promise<Claim | undefined> {
  const [order, pending] = await Promise.all([
    readOrder(reader, orderId),
    reader.get('pendingCharges', orderId),
  ]);
  return pending && { order, ...pending };
}

const refuseAsPending = ({ order }: Claim): never =>
  refuse('payment_pending', { orderId: order.id, number: order.number });

/** Resolves to nothing while the outcome is unknown. */
async function askGateway({ paymentGateway }: Charging, claim: Claim): Promise<ChargeResult | undefined> {
  const { id: orderId, userId, totalJpy: amountJpy } = claim.order;
  try {
    return await Promise.race([
      paymentGateway?.charge({ idempotencyKey: claim.idempotencyKey, orderId, userId, amountJpy }),
      pause(GATEWAY_PATIENCE_MS, undefined, { ref: false }),
    ]);
  } catch (error) {
    logger.error(error);
    return undefined;
  }
}

/** The claim's key is the payment's id. */
async function storeCharge(tx: Transaction, claim: Claim, paymentRef: string | undefined, stamp: Adjustment) {
  const { order, idempotencyKey: id } = claim;
  const tenders = mergedTenders([{ method: 'gateway', amountJpy: order.totalJpy }]);
  const terms = { id, tenders, paymentRef, issuer: await readSettings(tx) };
  await storeSettlement(tx, paid([order], terms, stamp), stamp.at);
}

async function finishCharge(services: Charging, claim: Claim): Promise<PayResult | undefined> {
  const answer = await askGateway(services, claim);
  if (!answer) return undefined;
  const { idempotencyKey } = claim;
  const recorded = await services.db.atomically(async (tx) => {
    const [standing, stamp] = await Promise.all([
      readClaim(tx, claim.order.id),
      unsignedStamp(tx, services.clock()),
    ]);
    if (standing?.idempotencyKey !== idempotencyKey) return Boolean(await tx.get('payments', idempotencyKey));
    const { order } = standing;
    tx.delete('pendingCharges', order.id);
    if (answer.approved) await storeCharge(tx, standing, answer.reference, { ...stamp, reason: '' });
    else tx.set('orders', order.id, { ...order, paymentStatus: 'failed' });
    return answer.approved;
  });
  if (answer.approved && !recorded) {
    // An admin had given this charge up by the time that it went through.
    const { reference } = answer;
    const amountJpy = claim.order.totalJpy;
    await services.paymentGateway?.refund({
      idempotencyKey: `${idempotencyKey}-refund`,
      reference,
      amountJpy,
    });
  }
  return recorded ? { status: 'paid' } : { status: 'failed', reason: 'declined' };
}

export const paymentOptions = lookup(
  'paymentOptions',
  (_, { paymentGateway }) => Promise.resolve({ inApp: paymentGateway !== undefined }),
  { lenient: true },
);

export const pay = procedure('pay', async ({ orderId }, context) => {
  const next = await context.db.atomically(async (tx): Promise<PayResult | Claim> => {
    const [order, standing] = await Promise.all([readOrder(tx, orderId), readClaim(tx, orderId)]);
    checkOwner(order, context.caller.userId);
    if (order.receipt) return { status: 'paid' };
    checkPayable(order);
    if (standing) return standing;
    // Nothing was refused, so the order stays unpaid.
    if (!context.paymentGateway) return { status: 'failed', reason: 'no_gateway' };
    const claim = { order, idempotencyKey: randomUUID() };
    if (order.totalJpy === 0) {
      await storeCharge(tx, claim, undefined, { ...(await unsignedStamp(tx, context.now)), reason: '' });
      return { status: 'paid' };
    }
    tx.set('pendingCharges', orderId, { idempotencyKey: claim.idempotencyKey });
    return claim;
  });
  return 'status' in next ? next : ((await finishCharge(context, next)) ?? refuseAsPending(next));
});

/** Runs `change` atomically with no charge under way on these orders, having first finished any that was. */
export async function clearOfCharges<Result>(
  services: Charging,
  orderIds: readonly string[],
  change: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const claimsOn = async (tx: Transaction) =>
    (await Promise.all(orderIds.map((id) => readClaim(tx, id)))).filter((claim) => claim !== undefined);

  const first = await services.db.atomically(async (tx) => {
    const claims = await claimsOn(tx);
    return claims.length > 0 ? { claims } : { result: await change(tx) };
  });
  if (!first.claims) return first.result;
  await Promise.all(first.claims.map((claim) => finishCharge(services, claim)));
  return services.db.atomically(async (tx) => {
    (await claimsOn(tx)).forEach(refuseAsPending);
    return change(tx);
  });
}

/** The gateway is asked once more, and its answer outranks the admin's. */
export const resolveCharge = procedure('resolveCharge', async ({ orderId, reference, reason }, context) => {
  const unanswered = await readClaim(context.db, orderId);
  if (unanswered) await finishCharge(context, unanswered);
  return context.db.atomically(async (tx) => {
    const claim = await readClaim(tx, orderId);
    if (claim) {
      if (claim.idempotencyKey !== unanswered?.idempotencyKey) refuseAsPending(claim);
      const { order } = claim;
      const stamp = { ...(await signedStamp(tx, context)), reason };
      const dropped = { order, entries: [entryFor(order, 'charge_dropped', order, stamp)] };
      tx.delete('pendingCharges', orderId);
      await (reference ? storeCharge(tx, claim, reference, stamp) : storeBookings(tx, [dropped], stamp.at));
    }
    return { paid: (await readOrder(tx, orderId)).receipt !== null };
  });
});
