import { openOrdersOfGuest } from '../../../domain/orders/queries';
import { isPayable } from '../../../domain/orders/tab';
import { refuse } from '../../../domain/refusal';
import { withCall, withCallAnswered, withoutCall } from '../../../domain/visits/calls';
import { isActive } from '../../../domain/visits/records';
import { checkRecord } from '../core/access';
import { atomic } from '../core/handler';
import { flagForCounter } from '../orders/store';
import { changeVisit } from './changeVisit';

/** Asking for the bill also flags what is due on the board, which still works once the visit has ended. */
export const callStaff = atomic('callStaff', async ({ reason }, { tx, caller: { userId }, now }) => {
  const [visit, orders] = await Promise.all([
    tx.get('visits', userId),
    reason === 'bill' ? tx.list(openOrdersOfGuest({ userId, open: true })) : [],
  ]);
  const due = orders.filter(isPayable);
  flagForCounter(tx, due, now);
  if (visit && isActive(visit, now)) return changeVisit(tx, userId, () => withCall(visit, reason, now));
  return due.length > 0 ? null : refuse('no_visit');
});

export const answerCall = atomic('answerCall', ({ holderId, reason }, { tx, now }) =>
  changeVisit(tx, holderId, (visit) => withCallAnswered(visit, reason, now)),
);

export const clearCall = atomic('clearCall', async ({ holderId, reason }, { tx, caller }) => {
  if (holderId !== caller.userId) await checkRecord(tx, caller, 'staff');
  return changeVisit(tx, holderId, (visit) => withoutCall(visit, reason));
});
