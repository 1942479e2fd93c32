import { groupsOf } from '../lists';
import { sumOf } from '../numbers';
import type { Order } from '../orders/records';
import { grandTotalOf } from '../orders/tab';
import { HOUR, japanTime, type PlainDate } from '../time';
import { movesMoney, type NewEntry } from './entries';
import {
  PAYMENT_METHODS,
  type DaySummary,
  type DrawerCount,
  type EntryKind,
  type PaymentMethod,
} from './records';
import { pouredOf, sellersOf, type Poured, type Seller } from './sellers';

export interface Tally {
  /** Of orders. */
  count: number;
  taxJpy: number;
  totalJpy: number;
}

/** Money counts on the day that it moved; what was sold counts on the day that it was ordered. */
export interface DayReport {
  businessDay: PlainDate;
  takings: Tally;
  byMethod: (Tally & { method: PaymentMethod })[];
  /** Negative amounts. */
  refunds: Tally;
  /** Takings less refunds. */
  net: Omit<Tally, 'count'>;
  /** Cash taken less cash refunded. The float is not included. */
  cashExpectedJpy: number;
  /** The part of that which corrects earlier days, and so may never have been in this day's drawer. */
  earlierCashJpy: number;
  comps: Tally;
  discounts: Tally;
  writeOffs: Tally;
  /** The day's orders that are still to be served or paid. */
  unpaid: Tally;
  cancelled: Tally;
  takenOff: Tally;
  /** The best first. */
  sellers: Seller[];
  poured: Poured[];
  /** Every hour in Japan time from the first sale to the last. */
  byHour: (Tally & { hour: number })[];
}

export const tallyOf = (items: readonly Omit<Tally, 'count'>[]): Tally => ({
  count: items.length,
  taxJpy: sumOf(items, (item) => item.taxJpy),
  totalJpy: grandTotalOf(items),
});

/** An order counts once however many entries it has, and not at all if they cancel out. */
const tallyOfEntries = (entries: readonly NewEntry[]): Tally => ({
  ...tallyOf(entries),
  count: groupsOf(entries, (entry) => entry.orderId).filter((own) => grandTotalOf(own) !== 0).length,
});

function hoursOf(sold: readonly Order[]): DayReport['byHour'] {
  if (sold.length === 0) return [];
  const hourOf = (order: Order) => Math.floor(order.createdAt / HOUR);
  const first = Math.min(...sold.map(hourOf));
  return Array.from({ length: Math.max(...sold.map(hourOf)) - first + 1 }, (_, offset) => ({
    hour: Number(japanTime((first + offset) * HOUR).slice(0, 2)),
    ...tallyOf(sold.filter((order) => hourOf(order) === first + offset)),
  }));
}

function salesOf(orders: readonly Order[]): Pick<DayReport, 'sellers' | 'poured' | 'byHour'> {
  const sold = orders.filter((order) => order.open || order.paymentStatus === 'paid');
  return {
    sellers: sellersOf(sold),
    poured: pouredOf(orders.filter((order) => order.status !== 'cancelled')),
    byHour: hoursOf(sold),
  };
}

/** Closing fixes the day's money, but whatever is ordered before the cut-off still counts in its sales. */
export const withLateSales = ({ report, lastNumber }: DaySummary, orders: readonly Order[]): DayReport =>
  orders.some(({ number }) => number > (lastNumber ?? Infinity)) ? { ...report, ...salesOf(orders) } : report;

/** Takes the day's till entries and the orders placed that day. */
export function dayReportOf(
  businessDay: PlainDate,
  entries: readonly NewEntry[],
  orders: readonly Order[],
): DayReport {
  const ofKind = (kind: EntryKind) => entries.filter((entry) => entry.kind === kind);
  const payments = ofKind('payment');
  const { count, ...net } = tallyOf(entries.filter(movesMoney));
  const cash = entries.filter((entry) => entry.method === 'cash');
  return {
    businessDay,
    takings: tallyOfEntries(payments),
    byMethod: PAYMENT_METHODS.map((method) => ({
      method,
      ...tallyOfEntries(payments.filter((entry) => entry.method === method)),
    })),
    refunds: tallyOfEntries(ofKind('refund')),
    net,
    cashExpectedJpy: grandTotalOf(cash),
    earlierCashJpy: grandTotalOf(cash.filter(({ corrects }) => corrects !== null && corrects < businessDay)),
    comps: tallyOfEntries(ofKind('comp')),
    discounts: tallyOfEntries(ofKind('discount')),
    writeOffs: tallyOfEntries(ofKind('write_off')),
    unpaid: tallyOf(orders.filter((order) => order.open)),
    cancelled: tallyOf(orders.filter((order) => order.status === 'cancelled')),
    takenOff: tallyOfEntries(ofKind('taken_off')),
    ...salesOf(orders),
  };
}

/** Positive when the drawer holds more than it should. */
export const drawerDifference = (
  { floatJpy, countedJpy }: Pick<DrawerCount, 'floatJpy' | 'countedJpy'>,
  { cashExpectedJpy }: DayReport,
): number => countedJpy - floatJpy - cashExpectedJpy;
