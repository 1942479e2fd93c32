import { businessDayOf } from '../../../domain/bar/businessDay';
import type { Placement } from '../../../domain/orders/operations';
import { decideOrder, sakeIdsOf, type OrderRequest } from '../../../domain/orders/placement';
import type { Order } from '../../../domain/orders/records';
import { refuse } from '../../../domain/refusal';
import { addDays, japanDate, type Instant } from '../../../domain/time';
import { isActive, type Visit } from '../../../domain/visits/records';
import { readSettings } from '../bar/settings';
import { atomic } from '../core/handler';
import type { Transaction } from '../database';
import { readMenu, writeOffers } from '../menu/offers';
import { walkInVisit } from '../visits/tabs';

/** All that differs between a guest's order and a walk-in's. */
interface Party {
  owns: (order: Order) => boolean;
  /** Asked only for a new order: a repeat is answered even if the visit has ended since. */
  admit: () => Promise<Visit>;
}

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

async function place(tx: Transaction, request: OrderRequest, now: Instant, party: Party): Promise<Placement> {
  const [first, menu, { seats }, numbering, found] = await Promise.all([
    tx.get('orders', request.orderId),
    readMenu(tx),
    readSettings(tx),
    nextNumber(tx, now),
    Promise.all(sakeIdsOf(request.lines).map((sakeId) => tx.get('sakes', sakeId))),
  ]);
  if (first) return party.owns(first) ? { order: first, repeated: true } : refuse('forbidden');

  const visit = await party.admit();
  if (visit.seat === null && seats.length > 0) refuse('seat_required');
  const sakes = found.filter((sake) => sake !== undefined);
  const { order, offers } = decideOrder(request, { ...numbering, createdAt: now, menu, sakes, visit });
  tx.set('orders', order.id, order);
  tx.set('orderCounters', order.businessDay, { lastNumber: order.number });
  await writeOffers(tx, offers);
  return { order, repeated: false };
}

export const placeOrder = atomic('placeOrder', async (request, { tx, caller: { userId }, now }) => {
  const standing = Promise.all([tx.get('visits', userId), readMenu(tx)]);
  const placing = place(tx, request, now, {
    owns: (order) => order.userId === userId,
    admit: async () => {
      const [visit, { orderingPaused }] = await standing;
      if (!visit || !isActive(visit, now)) refuse('no_visit');
      return orderingPaused ? refuse('ordering_paused') : visit;
    },
  });
  const [placement] = await Promise.all([placing, standing]);
  return placement;
});

/** A pause holds back the guests' phones, not the staff. */
export const placeWalkInOrder = atomic('placeWalkInOrder', ({ seat, ...request }, { tx, now }) =>
  place(tx, request, now, { owns: (order) => order.walkIn, admit: () => walkInVisit(tx, seat, now) }),
);
