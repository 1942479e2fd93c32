import { randomUUID } from 'node:crypto';
import { businessDayOf } from '../../../domain/bar/businessDay';
import { CURRENT } from '../../../domain/collections';
import { needsReview, reviewOf } from '../../../domain/community/reviews';
import type { Rating } from '../../../domain/journal/records';
import { refuse } from '../../../domain/refusal';
import type { Instant } from '../../../domain/time';
import { readSettings } from '../bar/settings';
import type { Transaction } from '../database';

/** Brings a rating's review into line with it. Returns the review's id, or null if it has none now. */
export async function publish(tx: Transaction, rating: Rating, now: Instant): Promise<string | null> {
  const { reviewId, userId } = rating;
  if (!needsReview(rating)) {
    if (reviewId) tx.delete('reviews', reviewId);
    return null;
  }
  const [stored, author, counter, settings] = await Promise.all([
    reviewId ? tx.get('reviews', reviewId) : undefined,
    tx.get('users', userId),
    tx.get('reviewCounter', CURRENT),
    readSettings(tx),
  ]);
  const serial = (counter?.lastSerial ?? 0) + 1;
  const fresh = { id: randomUUID(), date: businessDayOf(now, settings), serial };
  const review = reviewOf(rating, author ?? refuse('no_profile'), stored, fresh);
  tx.set('reviews', review.id, review);
  if (review.serial === serial) tx.set('reviewCounter', CURRENT, { lastSerial: serial });
  return review.id;
}
