import { refuse } from '../../../domain/refusal';
import type { Instant } from '../../../domain/time';
import { ended } from '../../../domain/visits/lifecycle';
import { isActive } from '../../../domain/visits/records';
import { readSettings } from '../bar/settings';
import type { Caller } from '../core/access';
import { atomic } from '../core/handler';
import type { Transaction } from '../database';
import { changeVisit } from './changeVisit';
import { readTab } from './tabs';

interface Context {
  tx: Transaction;
  caller: Caller;
  now: Instant;
}

/** Open orders follow the guest, so that drinks and the bill reach the new seat. */
async function move({ holderId, seat }: { holderId: string; seat: string }, { tx, caller, now }: Context) {
  const [visit, { seats }] = await Promise.all([tx.get('visits', holderId), readSettings(tx)]);
  if (!visit || !isActive(visit, now)) refuse(holderId === caller.userId ? 'no_visit' : 'visit_ended');
  if (!seats.includes(seat)) refuse('unknown_seat');
  if (visit.seat === seat) return null;
  tx.set('visits', holderId, { ...visit, seat });
  const orders = await readTab(tx, visit);
  orders.forEach((order) => tx.set('orders', order.id, { ...order, seat }));
  return null;
}

/** Names the visit, so that a late repeat cannot end the guest's next one. */
const end = ({ holderId, visitId }: { holderId: string; visitId: string }, { tx, now }: Context) =>
  changeVisit(tx, holderId, (visit) => (visit.id === visitId ? ended(visit, now) : visit));

export const moveGuest = atomic('moveGuest', move);
export const endVisit = atomic('endVisit', end);

export const chooseSeat = atomic('chooseSeat', ({ seat }, context) =>
  move({ holderId: context.caller.userId, seat }, context),
);
export const checkOut = atomic('checkOut', ({ visitId }, context) =>
  end({ holderId: context.caller.userId, visitId }, context),
);
