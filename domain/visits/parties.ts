import { groupsOf } from '../lists';
import type { Order } from '../orders/records';
import { holderIdOf, tabOf, type Tab } from '../orders/tab';
import type { Instant } from '../time';
import { isActive, type Visit } from './records';

/** One visit as staff see it: who, where, and what is still open. */
export interface Party extends Pick<Order, 'visitId' | 'seat' | 'guestName' | 'walkIn'> {
  holderId: string;
  /** Null once the visit has ended and only its open orders remain. */
  visit: Visit | null;
  since: Instant;
  orders: Order[];
  tab: Tab;
}

/** Everyone present, in the order of the bar's seats, and those who left with orders open, oldest first. */
export function partiesOf(
  visits: readonly Visit[],
  openOrders: readonly Order[],
  seats: readonly string[],
  now: Instant,
): { present: Party[]; gone: Party[]; freeSeats: string[] } {
  const oldestFirst = [...openOrders].sort((a, b) => a.createdAt - b.createdAt || a.number - b.number);
  const billOf = (holderId: string) => {
    const orders = oldestFirst.filter((order) => holderIdOf(order) === holderId);
    return { holderId, orders, tab: tabOf(orders) };
  };
  const placeOf = ({ seat }: Visit) => (seat === null ? -1 : seats.indexOf(seat));

  const present = visits
    .filter((visit) => isActive(visit, now))
    .sort((a, b) => placeOf(a) - placeOf(b) || a.checkedInAt - b.checkedInAt)
    .map((visit): Party => {
      const { id, holderId, seat, guestName, userId, checkedInAt } = visit;
      return {
        ...billOf(holderId),
        visitId: id,
        seat,
        guestName,
        walkIn: userId === null,
        visit,
        since: checkedInAt,
      };
    });

  const listed = new Set(present.map((party) => party.visit?.holderId));
  const gone: Party[] = [];
  for (const order of oldestFirst) {
    const holderId = holderIdOf(order);
    if (listed.has(holderId)) continue;
    listed.add(holderId);
    const { visitId, seat, guestName, walkIn, createdAt } = order;
    gone.push({ ...billOf(holderId), visitId, seat, guestName, walkIn, visit: null, since: createdAt });
  }
  return { present, gone, freeSeats: seats.filter((seat) => !present.some((party) => party.seat === seat)) };
}

export type Table = [Party, ...Party[]];

/** Parties that share a seat now. Anyone who has none, or has left, is a table alone. */
export const tablesOf = (parties: readonly Party[]): Table[] =>
  groupsOf(parties, (party) => party.visit?.seat ?? party);

/** Those with nothing to pay, at the tables that these orders settle in full. They leave with whoever pays. */
export const companionsOf = (present: readonly Party[], settled: readonly Order[]): Party[] =>
  tablesOf(present).flatMap((table) => {
    const open = table.flatMap((party) => party.orders);
    const isSettled = open.length > 0 && open.every((order) => settled.includes(order));
    return isSettled ? table.filter((party) => party.orders.length === 0) : [];
  });
