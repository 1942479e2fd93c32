import { randomUUID } from 'node:crypto';
import { coverDue, coversIn, isCoverAlone } from '../../../domain/orders/lines';
import { ordersOfVisit } from '../../../domain/orders/queries';
import type { Order } from '../../../domain/orders/records';
import { holderIdOf } from '../../../domain/orders/tab';
import { totalsOf } from '../../../domain/orders/totals';
import { refuse } from '../../../domain/refusal';
import { hasOrdered, withHeads } from '../../../domain/visits/covers';
import { isActive, type Visit } from '../../../domain/visits/records';
import { atomic } from '../core/handler';
import { readMenu } from '../menu/offers';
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

/**
 * A cancelled order's cover waits for the party's next order, unless they have another already: there may be no next.
 * To cancel a cover on its own is to waive it.
 */
export async function passCoverOn(cancelled: Order, context: Context): Promise<void> {
  const { tx, now } = context;
  if (coversIn(cancelled.lines) === 0) return;
  if (isCoverAlone(cancelled)) return waiveCovers(tx, cancelled, cancelled.lines);
  await reopenCovers(tx, cancelled, cancelled.lines);
  const visit = await tx.get('visits', holderIdOf(cancelled));
  if (!visit) return;
  const others = await tx.list(ordersOfVisit({ visitId: visit.id }));
  if (others.some(({ open, receipt }) => open || (receipt && isActive(visit, now))))
    await placeCover(visit, context);
}
