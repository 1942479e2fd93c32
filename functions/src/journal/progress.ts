import { isMember } from '../../../domain/account/records';
import { CURRENT } from '../../../domain/collections';
import { awardBadges } from '../../../domain/journal/badges';
import { afterTasting, afterVisit, noProgress, type Tasting } from '../../../domain/journal/progress';
import type { BadgeDef, Progress } from '../../../domain/journal/records';
import { STARTER_BADGES } from '../../../domain/journal/starterBadges';
import { sakeIdsOf } from '../../../domain/orders/lines';
import type { Order } from '../../../domain/orders/records';
import type { Instant, PlainDate } from '../../../domain/time';
import type { Reader, Transaction } from '../database';

export const readBadges = async (reader: Reader): Promise<readonly BadgeDef[]> =>
  (await reader.get('badgeDefs', CURRENT))?.badges ?? STARTER_BADGES;

/** A guest's counts, and the one way to store them, which awards whatever badges they now reach. */
export async function openProgress(tx: Transaction, userId: string, now: Instant) {
  const [stored, badges] = await Promise.all([tx.get('progress', userId), readBadges(tx)]);
  return {
    progress: stored ?? noProgress(userId),
    saveProgress: (changed: Progress) => tx.set('progress', userId, awardBadges(changed, badges, now)),
  };
}

const tastingIdOf = (userId: string, sakeId: string): string => `${userId}_${sakeId}`;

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
  if (userId === null) return;
  const sakeIds = sakeIdsOf(lines);
  const [guest, { progress, saveProgress }, tastings] = await Promise.all([
    tx.get('users', userId),
    openProgress(tx, userId, now),
    Promise.all(sakeIds.map((sakeId) => readTasting(tx, userId, sakeId))),
  ]);
  // A glass served while its guest's account is being deleted must not start their journal again.
  if (!isMember(guest)) return;

  const pours = lines.flatMap((line) =>
    line.pours.map((pour) => ({ ...pour, orderLineId: line.id, qty: line.qty })),
  );
  pours.forEach(({ orderLineId, sakeId, servingMl, qty }, index) => {
    const id = `served_${order.id}_${index}`;
    const serving = { servingMl, qty };
    tx.set('history', id, { id, userId, sakeId, type: 'served', orderLineId, serving, businessDay, at: now });
    tx.set('tastings', tastingIdOf(userId, sakeId), { userId, sakeId });
  });
  saveProgress(tastings.reduce(afterTasting, progress));
}

/** Counts a check-in. A guest's first visit lasts the whole of that business day. */
export async function recordVisit(
  tx: Transaction,
  userId: string,
  businessDay: PlainDate,
  now: Instant,
): Promise<{ firstVisit: boolean }> {
  const { progress, saveProgress } = await openProgress(tx, userId, now);
  const counted = afterVisit(progress, businessDay);
  saveProgress(counted);
  return { firstVisit: counted.visitDays === 1 };
}
