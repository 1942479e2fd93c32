import { sumOf } from '../numbers';
import type { Order, OrderLine, Totals } from '../orders/records';
import { grandTotalOf } from '../orders/tab';
import { totalsOf } from '../orders/totals';
import { HOUR, japanTime, type PlainDate } from '../time';
import { COUNTER_METHODS, type PaymentMethod, type TillEntry } from './records';

const BEST_SELLERS = 10;

export interface Tally {
  count: number;
  taxJpy: number;
  totalJpy: number;
}

export interface BestSeller extends Pick<OrderLine, 'sakeId' | 'nameSnapshot'> {
  servings: number;
  ml: number;
  /** Before tax, which belongs to whole orders. */
  subtotalJpy: number;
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
  writeOffs: Tally;
  /** The day's orders that are still to be served or paid. */
  unpaid: Tally;
  cancelled: Tally;
  bestSellers: BestSeller[];
  /** Every hour in Japan time from the first sale to the last. */
  byHour: (Tally & { hour: number })[];
}

const tally = (items: readonly Totals[]): Tally => ({
  count: items.length,
  taxJpy: sumOf(items, (item) => item.taxJpy),
  totalJpy: grandTotalOf(items),
});

function bestSellersOf(sold: readonly Order[]): BestSeller[] {
  const sellers = new Map<string, BestSeller>();
  const lines = sold.flatMap((order) => order.lines.map((line) => ({ line, order })));
  for (const { line, order } of lines) {
    const { sakeId, menuItemId, nameSnapshot, qty, pours } = line;
    const { servings = 0, ml = 0, subtotalJpy = 0 } = sellers.get(sakeId ?? menuItemId) ?? {};
    sellers.set(sakeId ?? menuItemId, {
      sakeId,
      nameSnapshot,
      servings: servings + qty,
      ml: ml + qty * sumOf(pours, (pour) => pour.servingMl),
      subtotalJpy: subtotalJpy + totalsOf([line], order).subtotalJpy,
    });
  }
  return [...sellers.values()]
    .sort((a, b) => b.servings - a.servings || b.subtotalJpy - a.subtotalJpy)
    .slice(0, BEST_SELLERS);
}

function hoursOf(sold: readonly Order[]): DayReport['byHour'] {
  if (sold.length === 0) return [];
  const hourOf = (order: Order) => Math.floor(order.createdAt / HOUR);
  const first = Math.min(...sold.map(hourOf));
  return Array.from({ length: Math.max(...sold.map(hourOf)) - first + 1 }, (_, offset) => ({
    hour: Number(japanTime((first + offset) * HOUR).slice(0, 2)),
    ...tally(sold.filter((order) => hourOf(order) === first + offset)),
  }));
}

/** Takes the day's till entries and the orders placed that day. */
export function dayReportOf(
  businessDay: PlainDate,
  entries: readonly TillEntry[],
  orders: readonly Order[],
): DayReport {
  const ofKind = (kind: TillEntry['kind']) => entries.filter((entry) => entry.kind === kind);
  const payments = ofKind('payment');
  const moved = [...payments, ...ofKind('refund')];
  const { count, ...net } = tally(moved);
  const sold = orders.filter((order) => order.open || order.paymentStatus === 'paid');
  return {
    businessDay,
    takings: tally(payments),
    byMethod: [...COUNTER_METHODS, 'gateway' as const].map((method) => ({
      method,
      ...tally(payments.filter((entry) => entry.method === method)),
    })),
    refunds: tally(ofKind('refund')),
    net,
    cashExpectedJpy: grandTotalOf(moved.filter((entry) => entry.method === 'cash')),
    writeOffs: tally(ofKind('write_off')),
    unpaid: tally(orders.filter((order) => order.open)),
    cancelled: tally(orders.filter((order) => order.status === 'cancelled')),
    bestSellers: bestSellersOf(sold),
    byHour: hoursOf(sold),
  };
}
