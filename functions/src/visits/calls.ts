import { openOrdersOfGuest } from '../../../domain/orders/queries';
import type { Order } from '../../../domain/orders/records';
import { isPayable } from '../../../domain/orders/tab';
import { refuse } from '../../../domain/refusal';
import { openCallsOf, withCall, withCallAnswered, withoutCall } from '../../../domain/visits/calls';
import { isActive, type CallReason } from '../../../domain/visits/records';
import { atomic } from '../core/handler';
import type { Transaction } from '../database';
import { announceAlert } from '../notices/announce';
import { flagForCounter } from '../orders/store';
import { changeVisit } from './changeVisit';

/** The orders that a call asks to pay. */
const billedBy = async (tx: Transaction, userId: string, reason: CallReason): Promise<Order[]> =>
  reason === 'bill' ? (await tx.list(openOrdersOfGuest({ userId, open: true }))).filter(isPayable) : [];

/** Asking for the bill also flags what is due on the board, which still works once the visit has ended. */
export const callStaff = atomic(
  'callStaff',
  async ({ reason }, { tx, services, caller: { userId }, now }) => {
    const [visit, due] = await Promise.all([tx.get('visits', userId), billedBy(tx, userId, reason)]);
    flagForCounter(tx, due, now);
    if (!visit || !isActive(visit, now)) return due.length > 0 ? null : refuse('no_visit');
    const calling = withCall(visit, reason, now);
    const call = openCallsOf([calling], now).find((open) => open.reason === reason);
    if (call) announceAlert(tx, services, { kind: 'call', call });
    return changeVisit(tx, userId, () => calling);
  },
);

export const answerCall = atomic('answerCall', ({ holderId, reason }, { tx, now }) =>
  changeVisit(tx, holderId, (visit) => withCallAnswered(visit, reason, now)),
);

/** A guest who no longer wants the bill is not paying at the counter either. */
export const withdrawCall = atomic('withdrawCall', async ({ reason }, { tx, caller: { userId } }) => {
  for (const order of await billedBy(tx, userId, reason)) {
    if (order.counterRequestedAt !== null) tx.set('orders', order.id, { ...order, counterRequestedAt: null });
  }
  return changeVisit(tx, userId, (visit) => withoutCall(visit, reason));
});
