import { createHash } from 'node:crypto';
import { sumOf } from '../../../domain/numbers';
import { openOrdersOfGuest } from '../../../domain/orders/queries';
import { MAX_UNSERVED, type OrderCounter } from '../../../domain/orders/records';
import { tabOf } from '../../../domain/orders/tab';
import { refuse } from '../../../domain/refusal';
import type { Reader } from '../database';

const quantityOf = (lines: readonly { qty: number }[]): number => sumOf(lines, ({ qty }) => qty);

/**
 * Refuses lines that would leave a guest holding too much of the stock, and adds the rest to the day's tallies.
 * Nobody waits for more than they have ordered, so their orders are read only once their tally passes the limit.
 */
export async function limitUnserved(
  reader: Reader,
  counter: OrderCounter,
  userId: string,
  lines: readonly { qty: number }[],
): Promise<OrderCounter> {
  const key = createHash('sha256').update(userId).digest('hex').slice(0, 2);
  const tally = (counter.tallies?.[key] ?? 0) + quantityOf(lines);
  if (tally > MAX_UNSERVED) {
    const { coming } = tabOf(await reader.list(openOrdersOfGuest({ userId, open: true })));
    const unserved = quantityOf([...lines, ...coming.flatMap((order) => order.lines)]);
    if (unserved > MAX_UNSERVED) refuse('too_much_unserved', { most: MAX_UNSERVED });
  }
  return { ...counter, tallies: { ...counter.tallies, [key]: tally } };
}
