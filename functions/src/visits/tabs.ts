import { randomUUID } from 'node:crypto';
import { coverOn } from '../../../domain/menu/wares';
import { openOrdersOfGuest, openOrdersOfVisit } from '../../../domain/orders/queries';
import type { Order } from '../../../domain/orders/records';
import { holderIdOf } from '../../../domain/orders/tab';
import { refuse } from '../../../domain/refusal';
import type { Instant } from '../../../domain/time';
import { withoutCall } from '../../../domain/visits/calls';
import { ended, startVisit } from '../../../domain/visits/lifecycle';
import { isActive, type Visit } from '../../../domain/visits/records';
import { readSettings } from '../bar/settings';
import type { Transaction } from '../database';
import { readMenu } from '../menu/offers';

export async function startWalkIn(
  tx: Transaction,
  { seat, heads = 1 }: { seat: string | null; heads?: number },
  now: Instant,
): Promise<Visit> {
  const [settings, menu] = await Promise.all([readSettings(tx), readMenu(tx)]);
  if (seat === null && settings.seats.length > 0) refuse('seat_required');
  if (seat !== null && !settings.seats.includes(seat)) refuse('unknown_seat');
  const arrival = { id: randomUUID(), userId: null, guestName: null, seat, firstVisit: false };
  const covers = { heads: coverOn(menu) ? heads : 0, charged: 0 };
  const visit = { ...startVisit(arrival, settings, now), covers };
  tx.set('visits', visit.holderId, visit);
  return visit;
}

/** A guest's tab includes whatever their earlier visits left open. */
export const readTab = (tx: Transaction, { id: visitId, userId }: Visit): Promise<Order[]> =>
  tx.list(userId ? openOrdersOfGuest({ userId, open: true }) : openOrdersOfVisit({ visitId, open: true }));

/** The visit of a party that is seated, or that has stayed past closing with its tab open. */
export async function readRunningVisit(tx: Transaction, holderId: string, now: Instant): Promise<Visit> {
  const visit = (await tx.get('visits', holderId)) ?? refuse('tab_closed');
  return isActive(visit, now) || (await readTab(tx, visit)).length > 0 ? visit : refuse('tab_closed');
}

/** If this was its tab's last open order, a walk-in's seat is free and a guest's call for the bill is done. */
export async function closeTabAfter(tx: Transaction, order: Order, now: Instant): Promise<void> {
  const visit = await tx.get('visits', holderIdOf(order));
  if (!visit) return;
  const closed = order.walkIn ? ended(visit, now) : withoutCall(visit, 'bill');
  if (closed === visit) return;
  const stillOpen = await readTab(tx, visit);
  if (stillOpen.length === 0) tx.set('visits', visit.holderId, closed);
}
