import { CURRENT } from '../../../domain/collections';
import { returnStock, withNoneOf, type Draw } from '../../../domain/menu/draws';
import { sakeIdsOf } from '../../../domain/orders/lines';
import type { Order } from '../../../domain/orders/records';
import { refuse } from '../../../domain/refusal';
import type { Instant } from '../../../domain/time';
import type { Reader, Transaction } from '../database';
import { readMenu, readOffer, writeOffers } from '../menu/offers';

export const readOrder = async (reader: Reader, orderId: string): Promise<Order> =>
  (await reader.get('orders', orderId)) ?? refuse('not_found');

export const readOrders = (reader: Reader, orderIds: readonly string[]): Promise<Order[]> =>
  Promise.all([...new Set(orderIds)].map((orderId) => readOrder(reader, orderId)));

/** To a guest, someone else's order does not exist. */
export function checkOwner(order: Order, userId: string): void {
  if (order.userId !== userId) refuse('not_found');
}

export function flagForCounter(tx: Transaction, orders: readonly Order[], now: Instant): void {
  for (const order of orders) {
    if (order.counterRequestedAt === null) tx.set('orders', order.id, { ...order, counterRequestedAt: now });
  }
}

/** Returns what these lines drew, also to a sake that has since left the menu. What has run out ends at none. */
export async function restock(
  tx: Transaction,
  lines: readonly Draw[],
  soldOutIds: readonly string[] = [],
): Promise<void> {
  const [menu, found] = await Promise.all([
    readMenu(tx),
    Promise.all([...sakeIdsOf(lines), ...soldOutIds].map((id) => readOffer(tx, id))),
  ]);
  const drawnOn = Object.fromEntries(found.flatMap((offer) => (offer ? [[offer.sakeId, offer]] : [])));
  const returned = returnStock({ offers: drawnOn, wares: menu.wares }, lines);
  const { offers, wares } = withNoneOf(returned, soldOutIds);
  if (wares !== menu.wares) tx.set('menu', CURRENT, { ...menu, wares });
  await writeOffers(tx, Object.values(offers));
}
