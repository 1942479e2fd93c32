import { sumOf } from '../numbers';
import type { Order } from './records';

const ALCOHOL_GRAMS_PER_ML = 0.8;

/** Adds stored totals. Tax is never worked out again, because an invoice may round only once. */
export const grandTotalOf = (items: readonly { totalJpy: number }[]): number =>
  sumOf(items, (item) => item.totalJpy);

/** Served, and unpaid or failed, and not written off. */
export const isPayable = (order: Order): boolean => order.open && order.status === 'served';

export const canWriteOff = (order: Order): boolean => order.open && order.status !== 'in_preparation';

/** Whose tab an order is on. A guest has one however often they check in; a walk-in's is their visit's. */
export const holderIdOf = ({ userId, visitId }: Order): string => userId ?? visitId;

export interface Tab {
  payable: Order[];
  dueJpy: number;
  /** Ordered and not yet served. */
  coming: Order[];
  comingJpy: number;
  paidJpy: number;
}

export function tabOf(orders: readonly Order[]): Tab {
  const payable = orders.filter(isPayable);
  const coming = orders.filter((order) => order.open && !isPayable(order));
  return {
    payable,
    dueJpy: grandTotalOf(payable),
    coming,
    comingJpy: grandTotalOf(coming),
    paidJpy: grandTotalOf(orders.filter((order) => order.paymentStatus === 'paid')),
  };
}

/** Of what was served, to a tenth of a gram. `complete` is false if some sake's ABV is not recorded. */
export function pureAlcoholOf(orders: readonly Order[]): { grams: number; complete: boolean } {
  const lines = orders.filter((order) => order.status === 'served').flatMap((order) => order.lines);
  const pours = lines.flatMap((line) => line.pours.map((pour) => ({ ...pour, qty: line.qty })));
  const alcoholMl = sumOf(pours, ({ servingMl, qty, abv }) => (servingMl * qty * (abv ?? 0)) / 100);
  return {
    grams: Math.round(alcoholMl * ALCOHOL_GRAMS_PER_ML * 10) / 10,
    complete: pours.every((pour) => pour.abv !== null),
  };
}
