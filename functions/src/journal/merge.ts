import { isMember } from '../../../domain/account/records';
import type { SakeMerge } from '../../../domain/catalogue/merge';
import { ratingsOfSake, tastingsOfSake } from '../../../domain/journal/queries';
import { DELETED, hasText, ratingIdOf } from '../../../domain/journal/ratings';
import type { Rating } from '../../../domain/journal/records';
import type { Instant } from '../../../domain/time';
import type { Database, Transaction } from '../database';
import { eraseAll } from '../database/erase';
import { openJournal } from './pages';
import { tastingIdOf } from './progress';
import { storeRating } from './ratings';

/** A guest who rated both keeps their later stars, their later tasting words, and their later review with its kanpais. */
async function moveRating(tx: Transaction, moving: Rating, sakeId: string, now: Instant): Promise<void> {
  const id = ratingIdOf(moving.userId, sakeId);
  const [guest, standing] = await Promise.all([tx.get('users', moving.userId), tx.get('ratings', id)]);
  if (!isMember(guest)) return;

  const both = [moving, ...(standing ? [standing] : [])].sort((a, b) => b.updatedAt - a.updatedAt);
  const rated = both.find(({ deleted }) => !deleted) ?? moving;
  const written = both.find(hasText) ?? rated;
  const { text, blockedWord, reviewId } = written;
  const { words } = both.find((rating) => rating.words.length > 0) ?? rated;
  const spareReviewId = both.find((rating) => rating !== written)?.reviewId ?? null;

  const gone = {
    ...moving,
    ...DELETED,
    deleted: true,
    hidden: false,
    blockedWord: null,
    reviewId: spareReviewId,
  };
  await storeRating(tx, moving, gone, now);
  const hidden = both.some((rating) => rating.hidden);
  await storeRating(tx, standing, { ...rated, id, sakeId, text, words, blockedWord, reviewId, hidden }, now);
}

async function moveTasting(tx: Transaction, userId: string, sakeId: string, now: Instant): Promise<void> {
  const id = tastingIdOf(userId, sakeId);
  const [guest, tastedBoth] = await Promise.all([tx.get('users', userId), tx.get('tastings', id)]);
  if (!isMember(guest)) return;
  if (!tastedBoth) return tx.set('tastings', id, { userId, sakeId });
  const { page, savePage } = await openJournal(tx, userId, now);
  savePage({ progress: { ...page.progress, distinctSakes: page.progress.distinctSakes - 1 } });
}

/**
 * Moves what is counted by sake: ratings, with their reviews and scores, and who has tasted it. History and lists only
 * name a sake, and phones follow those names to the one that is kept.
 */
export async function mergeInJournal(
  db: Database,
  { keptId, duplicateId }: SakeMerge,
  now: Instant,
): Promise<void> {
  const ofDuplicate = { sakeId: duplicateId };
  await eraseAll(db, ratingsOfSake(ofDuplicate), (tx, rating) => moveRating(tx, rating, keptId, now));
  await eraseAll(db, tastingsOfSake(ofDuplicate), (tx, { userId }) => moveTasting(tx, userId, keptId, now));
}
