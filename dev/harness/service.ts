import { randomUUID } from 'node:crypto';
import { EMPTY_MENU, type MenuItem } from '../../domain/menu/records';
import type { InputOf, Outcome } from '../../domain/operations';
import type { Order } from '../../domain/orders/records';
import { grandTotalOf } from '../../domain/orders/tab';
import { totalsOf } from '../../domain/orders/totals';
import type { CounterMethod } from '../../domain/till/records';
import { HOUR } from '../../domain/time';
import { readOffer } from '../../functions/src/menu/offers';
import type { Bar } from './bar';
import type { TestCaller } from './callers';

/** What a phone would send for these servings, each alone or with a quantity. */
export function cartOf(...wanted: (MenuItem | [MenuItem, number])[]): InputOf<'placeOrder'> {
  const lines = wanted.map((entry) => (Array.isArray(entry) ? entry : ([entry, 1] as const)));
  return {
    orderId: randomUUID(),
    lines: lines.map(([{ id, sakeId }, qty]) => ({
      menuItemId: id,
      sakeIds: [sakeId],
      qty,
      temperature: null,
    })),
    note: '',
    expectedTotalJpy: totalsOf(
      lines.map(([{ priceJpy }, qty]) => ({ unitPriceJpy: priceJpy, qty })),
      EMPTY_MENU,
    ).totalJpy,
  };
}

export const paymentFor = (
  orders: Pick<Order, 'id' | 'totalJpy'>[],
  method: CounterMethod = 'cash',
): InputOf<'recordPayment'> => ({
  paymentId: randomUUID(),
  orderIds: orders.map(({ id }) => id),
  tenders: [{ method, amountJpy: grandTotalOf(orders) }],
  leaving: false,
});

export const place = async (guest: TestCaller, ...wanted: Parameters<typeof cartOf>): Promise<Order> =>
  (await guest.ok('placeOrder', cartOf(...wanted))).order;

export async function serve(staff: TestCaller, order: Order): Promise<Order> {
  await staff.ok('advanceOrder', { orderId: order.id, to: 'ready' });
  await staff.ok('advanceOrder', { orderId: order.id, to: 'served' });
  return order;
}

export const servingsLeft = async ({ db }: Bar, { id, sakeId }: MenuItem): Promise<number | undefined> =>
  (await readOffer(db, sakeId))?.items.find((item) => item.id === id)?.stockServings;

/** `ok`, or the refusal's code. */
export const verdictOf = (outcome: Outcome<unknown>): string => (outcome.ok ? 'ok' : outcome.refusal.code);

export const atOnce = <Result>(
  count: number,
  action: (index: number) => Promise<Result>,
): Promise<Result[]> => Promise.all(Array.from({ length: count }, (_, index) => action(index)));

/** Counts round and round the list. */
export function nth<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('There is nothing to choose from');
  return item;
}

/** Sets tonight's passcode, and resolves to it. */
export async function openDoors(bar: Bar): Promise<string> {
  const code = '482913';
  const staff = await bar.member('staff');
  await staff.ok('setPasscode', { passcodeId: randomUUID(), code, validFrom: 0, validTo: bar.now() + HOUR });
  return code;
}
