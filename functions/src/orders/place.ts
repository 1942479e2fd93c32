import { businessDayOf } from '../../../domain/bar/businessDay';
import { CURRENT } from '../../../domain/collections';
import { asServed } from '../../../domain/menu/servings';
import { orderingStop } from '../../../domain/orders/lastOrders';
import type { Placement } from '../../../domain/orders/operations';
import { decideOrder, type BarState, type OrderRequest } from '../../../domain/orders/placement';
import type { Order, OrderCounter } from '../../../domain/orders/records';
import { servedAtOnce } from '../../../domain/orders/transitions';
import { refuse } from '../../../domain/refusal';
import { addDays, japanDate, type Instant } from '../../../domain/time';
import { isActive, type Visit } from '../../../domain/visits/records';
import { readSettings } from '../bar/settings';
import { atomic } from '../core/handler';
import type { Transaction } from '../database';
import { readMenu } from '../menu/offers';
import { announceAlert } from '../notices/announce';
import { readRunningVisit, startWalkIn } from '../visits/tabs';
import { storeAdvance, type Context } from './transitions';
import { limitUnserved } from './unserved';

async function readCounter(tx: Transaction, now: Instant) {
  // The business day is today or yesterday. Reading both counters saves waiting for the cut-off first.
  const today = japanDate(now);
  const [settings, todays, yesterdays] = await Promise.all([
    readSettings(tx),
    tx.get('orderCounters', today),
    tx.get('orderCounters', addDays(today, -1)),
  ]);
  const businessDay = businessDayOf(now, settings);
  return {
    settings,
    businessDay,
    counter: (businessDay === today ? todays : yesterdays) ?? { lastNumber: 0 },
  };
}

/** All that placing an order needs, in one round of reads. `first` is the order that already has this id. */
async function readBar(tx: Transaction, { orderId, lines }: OrderRequest, now: Instant) {
  const [first, menu, { settings, businessDay, counter }, found] = await Promise.all([
    tx.getIfRepeated('orders', orderId),
    readMenu(tx),
    readCounter(tx, now),
    Promise.all([...new Set(lines.flatMap((line) => line.sakeIds))].map((sakeId) => tx.get('sakes', sakeId))),
  ]);
  const sakes = found.flatMap((sake) => (sake ? asServed(sake, settings) : []));
  const stamp = { businessDay, number: counter.lastNumber + 1, createdAt: now };
  return { first, settings, counter, bar: { ...stamp, menu, seats: settings.seats, sakes } };
}

const repeatOf = (order: Order, isOwn: boolean): Placement =>
  isOwn ? { order, repeated: true } : refuse('forbidden');

function place(
  tx: Transaction,
  request: OrderRequest,
  before: Visit,
  { bar, counter }: { bar: BarState; counter: OrderCounter },
): Placement {
  const { order, menu, visit } = decideOrder(request, before, bar);
  tx.set('orders', order.id, order);
  tx.set('orderCounters', order.businessDay, { ...counter, lastNumber: order.number });
  if (menu !== bar.menu) tx.set('menu', CURRENT, menu);
  if (visit !== before) tx.set('visits', visit.holderId, visit);
  return { order, repeated: false };
}

export const placeOrder = atomic('placeOrder', async (request, { tx, services, caller: { userId }, now }) => {
  const [{ first, settings, counter, bar }, visit] = await Promise.all([
    readBar(tx, request, now),
    tx.get('visits', userId),
  ]);
  const announced = (placement: Placement) => {
    if (placement.order.status === 'in_preparation')
      announceAlert(tx, services, { kind: 'order', order: placement.order });
    return placement;
  };
  if (first) return announced(repeatOf(first, first.userId === userId));
  if (!visit || !isActive(visit, now)) refuse('no_visit');
  const stop = orderingStop(bar.menu, settings, now);
  if (stop) refuse(stop);
  const tallied = await limitUnserved(tx, counter, userId, request.lines);
  return announced(place(tx, request, visit, { bar, counter: tallied }));
});

/** A pause and last orders hold back the guests' phones, not the staff. */
export async function placeSpoken(
  { served, ...request }: OrderRequest & { served?: boolean },
  context: Context,
  readVisit: () => Promise<Visit>,
): Promise<Placement> {
  const { tx, now } = context;
  const { first, ...state } = await readBar(tx, request, now);
  const placement = first
    ? repeatOf(first, first.spoken)
    : place(tx, { ...request, spoken: true }, await readVisit(), state);
  const order = served ? servedAtOnce(placement.order, now) : placement.order;
  await storeAdvance(placement.order, order, context);
  return { ...placement, order };
}

export const placeWalkInOrder = atomic('placeWalkInOrder', ({ seat, heads, ...request }, context) =>
  placeSpoken(request, context, () => startWalkIn(context.tx, { seat, heads }, context.now)),
);

export const placeTabOrder = atomic('placeTabOrder', ({ holderId, ...request }, context) =>
  placeSpoken(request, context, () => readRunningVisit(context.tx, holderId, context.now)),
);
