import { businessDayOf } from '../../../domain/bar/businessDay';
import type { BarSettings } from '../../../domain/bar/records';
import type { TillStamp } from '../../../domain/till/records';
import type { Settlement } from '../../../domain/till/settlement';
import type { Instant } from '../../../domain/time';
import type { Transaction } from '../database';
import { closeTabAfter } from '../visits/tabs';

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
