import type { Menu } from '../menu/records';
import { coverOn } from '../menu/wares';
import { sumOf } from '../numbers';
import type { Order } from '../orders/records';
import type { Covers, Visit } from './records';

export const MAX_HEADS = 30;

export const NO_COVERS: Covers = { heads: 0, charged: 0 };

/** A guest owes only a cover that they were told of at check-in, and coming back the same day adds no second. */
export const coversOnArrival = (menu: Menu, earlierToday: Visit | undefined): Covers =>
  earlierToday?.covers ?? { heads: coverOn(menu) ? 1 : 0, charged: 0 };

export const withCoversCharged = (visit: Visit, more: number): Visit =>
  more === 0 ? visit : { ...visit, covers: { ...visit.covers, charged: visit.covers.charged + more } };

export const withHeads = (visit: Visit, heads: number): Visit => ({
  ...visit,
  covers: { ...visit.covers, heads },
});

/** From then on there may be no next order for a cover to wait for. */
export const hasOrdered = ({ id, covers }: Visit, openOrders: readonly Order[]): boolean =>
  covers.charged > 0 || openOrders.some(({ visitId }) => visitId === id);

/** Those at a table whose cover is on no order, as when a friend ordered for them, unless the friend was charged for all. */
export function yetToBeCharged(table: readonly Visit[]): Visit[] {
  const waiting = table.filter(({ covers }) => covers.heads > covers.charged);
  return sumOf(table, ({ covers }) => Math.max(0, covers.charged - 1)) < waiting.length ? waiting : [];
}
