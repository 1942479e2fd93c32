import { returnStock } from '../../../domain/menu/stock';
import { linesOf, sakeIdsOf } from '../../../domain/orders/placement';
import type { Order } from '../../../domain/orders/records';
import { refuse } from '../../../domain/refusal';
import type { Instant } from '../../../domain/time';
import type { Reader, Transaction } from '../database';
import { readOffer, writeOffers } from '../menu/offers';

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

/** Returns what the order reserved, also to a sake that has since left the menu. */
export async function restock(tx: Transaction, { lines }: Order): Promise<void> {
  const offers = await Promise.all(sakeIdsOf(lines).map((sakeId) => readOffer(tx, sakeId)));
  const restocked = offers.flatMap((offer) => (offer ? returnStock(offer, linesOf(offer, lines)) : []));
  await writeOffers(tx, restocked);
}
