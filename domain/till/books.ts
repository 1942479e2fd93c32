import { byId } from '../lists';
import type { Order } from '../orders/records';
import type { Instant, PlainDate } from '../time';
import { inBookedOrder } from './entries';
import type { DaySummary, TillEntry } from './records';
import { dayReportOf, tallyOf, withLateSales } from './report';

/** A day's records. A phone fetches them once and then only what has changed, so live figures cost few reads. */
export interface DayBooks {
  businessDay: PlainDate;
  /** To send with the next request. */
  cursor: Instant;
  orders: Order[];
  entries: TillEntry[];
  summary: DaySummary | null;
}

export const withChanges = (held: DayBooks | undefined, changes: DayBooks): DayBooks => ({
  ...changes,
  orders: Object.values(byId([...(held?.orders ?? []), ...changes.orders])),
  entries: Object.values(byId([...(held?.entries ?? []), ...changes.entries])),
});

export function dayOf({ businessDay, summary, ...records }: DayBooks) {
  const entries = inBookedOrder(records.entries);
  const booked = new Set(entries.map(({ orderId }) => orderId));
  const placed = records.orders.filter((order) => order.businessDay === businessDay);
  const settledAfter = ({ receipt, writeOff }: Order) =>
    ((receipt ?? writeOff)?.businessDay ?? '') > businessDay;
  return {
    report: summary ? withLateSales(summary, placed) : dayReportOf(businessDay, entries, placed),
    summary,
    entries,
    /** Placed that day or in its books, newest first, as they stand now. */
    orders: records.orders
      .filter((order) => order.businessDay === businessDay || booked.has(order.id))
      .sort((a, b) => b.businessDay.localeCompare(a.businessDay) || b.number - a.number),
    /** Paid or written off in a later day's books. */
    settledLater: tallyOf(placed.filter(settledAfter)),
    orderedLater: tallyOf(
      placed.filter((order) => summary && order.createdAt > summary.frozenAt && order.status !== 'cancelled'),
    ),
  };
}

export type Day = ReturnType<typeof dayOf>;
