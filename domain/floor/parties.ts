import type { Order } from '../orders/records';
import { tabOf, type Tab } from '../orders/tab';
import type { Instant } from '../time';
import { isActive, type Visit } from '../visits/records';

/** One visit as staff see it: who, where, and what is still open. */
export interface Party extends Pick<Order, 'visitId' | 'seat' | 'guestName' | 'walkIn' | 'firstVisit'> {
  /** Null once the visit has ended and only its open orders remain. */
  visit: Visit | null;
  since: Instant;
  orders: Order[];
  tab: Tab;
}

/** Those who left with orders open, oldest first, then everyone present in the order of the bar's seats. */
export function partiesOf(
  visits: readonly Visit[],
  openOrders: readonly Order[],
  seats: readonly string[],
  now: Instant,
): Party[] {
  const oldestFirst = [...openOrders].sort((a, b) => a.createdAt - b.createdAt || a.number - b.number);
  const billOf = (visitId: string) => {
    const orders = oldestFirst.filter((order) => order.visitId === visitId);
    return { visitId, orders, tab: tabOf(orders) };
  };
  const placeOf = ({ seat }: Visit) => (seat === null ? -1 : seats.indexOf(seat));

  const present = visits
    .filter((visit) => isActive(visit, now))
    .sort((a, b) => placeOf(a) - placeOf(b) || a.checkedInAt - b.checkedInAt)
    .map((visit): Party => {
      const { id, seat, guestName, firstVisit, userId, checkedInAt } = visit;
      return {
        ...billOf(id),
        seat,
        guestName,
        firstVisit,
        walkIn: userId === null,
        visit,
        since: checkedInAt,
      };
    });

  const listed = new Set(present.map((party) => party.visitId));
  const gone: Party[] = [];
  for (const { visitId, seat, guestName, firstVisit, walkIn, createdAt } of oldestFirst) {
    if (listed.has(visitId)) continue;
    listed.add(visitId);
    gone.push({ ...billOf(visitId), seat, guestName, firstVisit, walkIn, visit: null, since: createdAt });
  }
  return [...gone, ...present];
}
