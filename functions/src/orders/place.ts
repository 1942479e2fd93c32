import { businessDayOf } from '../../../domain/bar/businessDay';
import { CURRENT } from '../../../domain/collections';
import type { Placement } from '../../../domain/orders/operations';
import { decideOrder, type BarState, type OrderRequest } from '../../../domain/orders/placement';
import type { Order } from '../../../domain/orders/records';
import { refuse } from '../../../domain/refusal';
import { addDays, japanDate, type Instant } from '../../../domain/time';
import { isActive, type Visit } from '../../../domain/visits/records';
import { readSettings } from '../bar/settings';
import { atomic } from '../core/handler';
import type { Transaction } from '../database';
import { readMenu } from '../menu/offers';
import { walkInVisit } from '../visits/tabs';

async function nextNumber(tx: Transaction, now: Instant): Promise<Pick<Order, 'businessDay' | 'number'>> {
  // The business day is today or yesterday. Reading both counters saves waiting for the cut-off first.
  const today = japanDate(now);
  const [settings, todays, yesterdays] = await Promise.all([
    readSettings(tx),
    tx.get('orderCounters', today),
    tx.get('orderCounters', addDays(today, -1)),
  ]);
  const businessDay = businessDayOf(now, settings);
  const counter = businessDay === today ? todays : yesterdays;
  return { businessDay, number: (counter?.lastNumber ?? 0) + 1 };
}

/** All that placing an order needs, in one round of reads. `first` is the order that already has this id. */
async function readBar(tx: Transaction, { orderId, lines }: OrderRequest, now: Instant) {
  const [first, menu, { seats }, numbering, found] = await Promise.all([
    tx.get('orders', orderId),
    readMenu(tx),
    readSettings(tx),
    nextNumber(tx, now),
    Promise.all([...new Set(lines.flatMap((line) => line.sakeIds))].map((sakeId) => tx.get('sakes', sakeId))),
  ]);
  const sakes = found.filter((sake) => sake !== undefined);
  return { first, bar: { ...numbering, createdAt: now, menu, seats, sakes } };
}

const repeatOf = (order: Order, isOwn: boolean): Placement =>
  isOwn ? { order, repeated: true } : refuse('forbidden');

function place(tx: Transaction, request: OrderRequest, before: Visit, bar: BarState): Placement {
  const { order, menu, visit } = decideOrder(request, before, bar);
  tx.set('orders', order.id, order);
  tx.set('orderCounters', order.businessDay, { lastNumber: order.number });
  if (menu !== bar.menu) tx.set('menu', CURRENT, menu);
  if (visit !== before) tx.set('visits', visit.holderId, visit);
  return { order, repeated: false };
}

export const placeOrder = atomic('placeOrder', async (request, { tx, caller: { userId }, now }) => {
  const [{ first, bar }, visit] = await Promise.all([readBar(tx, request, now), tx.get('visits', userId)]);
  if (first) return repeatOf(first, first.userId === userId);
  if (!visit || !isActive(visit, now)) refuse('no_visit');
  if (bar.menu.orderingPaused) refuse('ordering_paused');
  return place(tx, request, visit, bar);
});

/** A pause holds back the guests' phones, not the staff. */
export const placeWalkInOrder = atomic('placeWalkInOrder', async ({ seat, ...request }, { tx, now }) => {
  const { first, bar } = await readBar(tx, request, now);
  if (first) return repeatOf(first, first.walkIn);
  return place(tx, request, await walkInVisit(tx, seat, now), bar);
});
