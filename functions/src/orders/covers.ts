import { randomUUID } from 'node:crypto';
import { businessDayOf } from '../../../domain/bar/businessDay';
import { coverDue, coversIn, coverToKeep, isCoverAlone } from '../../../domain/orders/lines';
import { ordersOfVisit } from '../../../domain/orders/queries';
import type { Order } from '../../../domain/orders/records';
import { holderIdOf } from '../../../domain/orders/tab';
import { totalsOf } from '../../../domain/orders/totals';
import { refuse } from '../../../domain/refusal';
import type { Adjustment } from '../../../domain/till/records';
import { withLineCut } from '../../../domain/till/reductions';
import { hasOrdered, withHeads } from '../../../domain/visits/covers';
import { isActive, type Visit } from '../../../domain/visits/records';
import { readSettings } from '../bar/settings';
import { atomic } from '../core/handler';
import { readMenu } from '../menu/offers';
import { storeBookings } from '../till/books';
import { reopenCovers, waiveCovers } from '../visits/covers';
import { readRunningVisit, readTab } from '../visits/tabs';
import { placeSpoken } from './place';
import type { Context } from './transitions';

/** Gives whatever cover is due an order of its own. */
async function placeCover(visit: Visit, context: Context, { served = false } = {}): Promise<void> {
  const menu = await readMenu(context.tx);
  const due = coverDue(menu, visit.covers);
  if (due.length === 0) return;
  const expectedTotalJpy = totalsOf(due, menu).totalJpy;
  const request = { orderId: randomUUID(), lines: [], note: '', expectedTotalJpy, served };
  await placeSpoken(request, context, () => Promise.resolve(visit));
}

export const setHeadCount = atomic('setHeadCount', async ({ holderId, heads }, context) => {
  const { tx, now } = context;
  const before = await readRunningVisit(tx, holderId, now);
  if (heads < before.covers.charged) refuse('cover_charged', { charged: before.covers.charged });
  const visit = withHeads(before, heads);
  tx.set('visits', holderId, visit);
  if (hasOrdered(visit, await readTab(tx, visit))) await placeCover(visit, context);
  return null;
});

export const chargeCovers = atomic('chargeCovers', async ({ holderIds }, context) => {
  for (const holderId of holderIds)
    await placeCover(await readRunningVisit(context.tx, holderId, context.now), context, { served: true });
  return null;
});

async function hasStandingOrder(visit: Visit, { tx, now }: Context): Promise<boolean> {
  const orders = await tx.list(ordersOfVisit({ visitId: visit.id }));
  return orders
    .filter((order) => !isCoverAlone(order))
    .some(({ open, receipt }) => open || (receipt && isActive(visit, now)));
}

/**
 * A cancelled order's cover waits for the party's next order, unless they have another already: there may be no next.
 * To cancel a cover on its own is to waive it.
 */
export async function passCoverOn(cancelled: Order, context: Context): Promise<void> {
  const { tx } = context;
  if (coversIn(cancelled.lines) === 0) return;
  if (isCoverAlone(cancelled)) return waiveCovers(tx, cancelled, cancelled.lines);
  await reopenCovers(tx, cancelled, cancelled.lines);
  const visit = await tx.get('visits', holderIdOf(cancelled));
  if (visit && (await hasStandingOrder(visit, context))) await placeCover(visit, context);
}

/** A deleted account has no next order. Its guest owes no cover if they had nothing, but the rest of their party do. */
export async function leaveCovers(userId: string, cancelled: Order[], context: Context): Promise<void> {
  if (coversIn(cancelled.flatMap(({ lines }) => lines)) === 0) return;
  for (const order of cancelled) await reopenCovers(context.tx, order, order.lines);
  const visit = await context.tx.get('visits', userId);
  if (!visit) return;
  const excused = (await hasStandingOrder(visit, context)) ? 0 : 1;
  await placeCover(withHeads(visit, visit.covers.heads - excused), context);
}

/** Returns the order without its cover, which gets an order of its own, so undoing a write-off cannot double it. */
export async function splitOffCover(order: Order, stamp: Adjustment, context: Context): Promise<Order> {
  const { tx, now } = context;
  const line = coverToKeep(order, businessDayOf(now, await readSettings(tx)));
  if (!line) return order;
  const { returned, ...booking } = withLineCut(order, { lineId: line.id, qty: line.compedQty }, stamp);
  await storeBookings(tx, [booking], now);
  await reopenCovers(tx, order, returned);
  const visit = await readRunningVisit(tx, holderIdOf(order), now);
  await placeCover(visit, context, { served: order.status === 'served' });
  return booking.order;
}
