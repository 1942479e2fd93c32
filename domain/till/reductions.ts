import { clamp, sumOf } from '../numbers';
import type { Order, OrderLine, Totals } from '../orders/records';
import { grandTotalOf } from '../orders/tab';
import { totalsOf } from '../orders/totals';
import { refuse } from '../refusal';
import { entryFor, minus, type Booking } from './entries';
import type { Adjustment, EntryKind } from './records';
import { checkOpen } from './settlement';

// Each names what the order should come to, so a repeat books nothing, and a lower figure undoes a mistake.

function givenAwayOn(order: Order) {
  const undiscounted = { ...order, discountJpy: 0 };
  const fullPrice = totalsOf(
    order.lines.map((line) => ({ ...line, compedQty: 0 })),
    undiscounted,
  );
  const afterComps = totalsOf(order.lines, undiscounted);
  return { fullPrice, comp: minus(fullPrice, afterComps), discount: minus(afterComps, order) };
}

function repriced(before: Order, changes: Partial<Order>, stamp: Adjustment): Booking {
  const changed = { ...before, ...changes };
  const mostJpy = totalsOf(changed.lines, { ...changed, discountJpy: 0 }).totalJpy;
  const terms = { ...changed, discountJpy: Math.min(changed.discountJpy, mostJpy) };
  const order = { ...terms, ...totalsOf(terms.lines, terms) };

  const [was, is] = [givenAwayOn(before), givenAwayOn(order)];
  const differences: [EntryKind, Totals][] = [
    ['taken_off', minus(was.fullPrice, is.fullPrice)],
    ['comp', minus(is.comp, was.comp)],
    ['discount', minus(is.discount, was.discount)],
  ];
  const entries = differences
    .filter(([, { totalJpy }]) => totalJpy !== 0)
    .map(([kind, totals]) => ({ ...entryFor(order, kind, totals, stamp), reversal: totals.totalJpy < 0 }));
  return { order, entries };
}

/** What is poured cannot go back into stock. A cover draws none, so it comes off until it is paid. */
export const canTakeOff = (order: Order, line: OrderLine): boolean =>
  order.status === 'in_preparation' || line.kind === 'cover';

/** An order with nothing left is cancelled instead. */
export const fewestKept = ({ lines }: Order): number => (lines.length === 1 ? 1 : 0);

/** `returned` goes back into stock. */
export function withLineCut(
  order: Order,
  { lineId, qty }: { lineId: string; qty: number },
  stamp: Adjustment,
): Booking & { returned: OrderLine[] } {
  const line = order.lines.find(({ id }) => id === lineId);
  if (!line || line.qty <= qty) return { order, entries: [], returned: [] };
  checkOpen(order);
  if (!canTakeOff(order, line)) refuse('already_poured');
  if (qty < fewestKept(order)) refuse('nothing_left');
  const kept = qty === 0 ? [] : { ...line, qty, compedQty: Math.min(line.compedQty, qty) };
  const cut = { nameSnapshot: line.nameSnapshot, qty: line.qty - qty, reason: stamp.reason };
  const changes: Partial<Order> = {
    lines: order.lines.flatMap((other) => (other === line ? kept : other)),
    takenOff: [...order.takenOff, cut],
    ...(order.userId !== null && line.kind !== 'cover' && { cancellationUnseenBy: 'guest' }),
  };
  return { ...repriced(order, changes, stamp), returned: [{ ...line, qty: cut.qty }] };
}

export function withComp(
  order: Order,
  { lineId, compedQty }: { lineId: string; compedQty: number },
  stamp: Adjustment,
): Booking {
  const line = order.lines.find(({ id }) => id === lineId);
  if (line?.compedQty === compedQty) return { order, entries: [] };
  checkOpen(order);
  if (!line || compedQty > line.qty) refuse('bill_changed');
  const lines = order.lines.map((other) => (other === line ? { ...line, compedQty } : other));
  return repriced(order, { lines }, stamp);
}

export const discountOn = (orders: readonly Order[]): number => sumOf(orders, (order) => order.discountJpy);

/** Changes the largest orders first, so that few receipts carry a discount. */
export function withDiscount(orders: readonly Order[], discountJpy: number, stamp: Adjustment): Booking[] {
  let moreJpy = discountJpy - discountOn(orders);
  if (moreJpy === 0) return [];
  orders.forEach(checkOpen);
  if (moreJpy > grandTotalOf(orders)) refuse('bill_changed');
  return [...orders]
    .sort((a, b) => b.totalJpy - a.totalJpy)
    .flatMap((order) => {
      const ownJpy = clamp(moreJpy, -order.discountJpy, order.totalJpy);
      moreJpy -= ownJpy;
      return ownJpy === 0 ? [] : repriced(order, { discountJpy: order.discountJpy + ownJpy }, stamp);
    });
}

/** Nothing was given away on an order that is cancelled. */
export const atFullPrice = (order: Order, stamp: Adjustment): Booking =>
  repriced(order, { lines: order.lines.map((line) => ({ ...line, compedQty: 0 })), discountJpy: 0 }, stamp);
