import { isMember } from '../../../domain/account/records';
import { afterTasting, afterVisit, type Tasting } from '../../../domain/journal/progress';
import { sakeIdsOf } from '../../../domain/orders/lines';
import type { Order } from '../../../domain/orders/records';
import type { Instant, PlainDate } from '../../../domain/time';
import type { Reader, Transaction } from '../database';
import { openJournal } from './pages';

export const tastingIdOf = (userId: string, sakeId: string): string => `${userId}_${sakeId}`;

async function readTasting(reader: Reader, userId: string, sakeId: string): Promise<Tasting> {
  const [sake, tasting] = await Promise.all([
    reader.get('sakes', sakeId),
    reader.get('tastings', tastingIdOf(userId, sakeId)),
  ]);
  const brewery = sake && (await reader.get('breweries', sake.breweryId));
  return { first: !tasting, style: sake?.style ?? null, region: brewery?.region ?? null };
}

/** Writes a served order into its guest's history, counts and badges. */
export async function recordServed(tx: Transaction, order: Order, now: Instant): Promise<void> {
  const { userId, businessDay, lines } = order;
  const sakeIds = sakeIdsOf(lines);
  if (userId === null || sakeIds.length === 0) return;
  const [guest, { page, savePage }, tastings] = await Promise.all([
    tx.get('users', userId),
    openJournal(tx, userId, now),
    Promise.all(sakeIds.map((sakeId) => readTasting(tx, userId, sakeId))),
  ]);
  // A glass served while its guest's account is being deleted must not start their journal again.
  if (!isMember(guest)) return;

  const pours = lines.flatMap((line) =>
    line.pours.map((pour) => ({ ...pour, orderLineId: line.id, qty: line.qty })),
  );
  const entries = { ...page.entries };
  pours.forEach(({ orderLineId, sakeId, servingMl, qty }, index) => {
    const id = `served_${order.id}_${index}`;
    const serving = { servingMl, qty };
    entries[id] = { id, userId, sakeId, type: 'served', orderLineId, serving, businessDay, at: now };
  });
  for (const sakeId of sakeIds.filter((_, index) => tastings[index]?.first))
    tx.set('tastings', tastingIdOf(userId, sakeId), { userId, sakeId });
  savePage({ entries, progress: tastings.reduce(afterTasting, page.progress) });
}

/** Counts a check-in. A guest's first visit lasts the whole of that business day. */
export async function recordVisit(
  tx: Transaction,
  userId: string,
  businessDay: PlainDate,
  now: Instant,
): Promise<{ firstVisit: boolean }> {
  const { page, savePage } = await openJournal(tx, userId, now);
  const counted = afterVisit(page.progress, businessDay);
  savePage({ progress: counted });
  return { firstVisit: counted.visitDays === 1 };
}
