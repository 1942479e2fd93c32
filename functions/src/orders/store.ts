import { businessDayOf } from '../../../domain/bar/businessDay';
import type { BarSettings } from '../../../domain/bar/records';
import { returnStock } from '../../../domain/menu/stock';
import { linesOf, sakeIdsOf } from '../../../domain/orders/placement';
import type { Order, TillStamp } from '../../../domain/orders/records';
import type { Settlement } from '../../../domain/orders/settlement';
import { refuse } from '../../../domain/refusal';
import type { Instant } from '../../../domain/time';
import type { Reader, Transaction } from '../database';
import { readOffer, writeOffers } from '../menu/offers';
import { closeTabAfter } from '../visits/tabs';

export const readOrder = async (reader: Reader, orderId: string): Promise<Order> =>
  (await reader.get('orders', orderId)) ?? refuse('not_found');

export const readOrders = (reader: Reader, orderIds: readonly string[]): Promise<Order[]> =>
  Promise.all([...new Set(orderIds)].map((orderId) => readOrder(reader, orderId)));

/** To a guest, someone else's order does not exist. */
export function checkOwner(order: Order, userId: string): void {
  if (order.userId !== userId) refuse('not_found');
}

export const stampOf = (settings: BarSettings, by: string | null, at: Instant): TillStamp => ({
  at,
  businessDay: businessDayOf(at, settings),
  by,
});

export async function storeSettlements(tx: Transaction, settlements: readonly Settlement[]): Promise<void> {
  for (const { order, entry } of settlements) {
    tx.set('orders', order.id, order);
    tx.set('tillEntries', entry.id, entry);
  }
  const closing = settlements.filter(({ entry }) => entry.kind !== 'refund');
  await Promise.all(closing.map(({ order, entry }) => closeTabAfter(tx, order, entry.at)));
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
