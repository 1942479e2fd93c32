import { randomUUID } from 'node:crypto';
import { businessDayOf } from '../../../domain/bar/businessDay';
import { CURRENT } from '../../../domain/collections';
import { needsReview, reviewOf, type Writing } from '../../../domain/community/reviews';
import { screened } from '../../../domain/community/wordFilter';
import { refuse } from '../../../domain/refusal';
import type { Instant } from '../../../domain/time';
import { readSettings } from '../bar/settings';
import type { Transaction } from '../database';
import { storeReview } from './store';
import { readFilteredWords } from './wordFilter';

export async function requireTerms(
  tx: Transaction,
  userId: string,
  accepts: boolean,
  now: Instant,
): Promise<void> {
  const user = (await tx.get('users', userId)) ?? refuse('no_profile');
  if (user.termsAcceptedAt !== null) return;
  if (!accepts) refuse('terms_not_accepted');
  tx.set('users', userId, { ...user, termsAcceptedAt: now });
}

/** Brings a review into line with what its author wrote. Returns the review's id, or null if there is none now. */
export async function publish(tx: Transaction, writing: Writing, now: Instant): Promise<string | null> {
  const { reviewId, userId, text } = writing;
  const stored = reviewId ? await tx.get('reviews', reviewId) : undefined;
  if (!needsReview(writing)) return stored ? storeReview(tx, stored, { ...stored, withdrawn: true }) : null;

  const [author, counter, settings, words] = await Promise.all([
    tx.get('users', userId),
    tx.get('reviewCounter', CURRENT),
    readSettings(tx),
    readFilteredWords(tx),
  ]);
  const serial = (counter?.lastSerial ?? 0) + 1;
  const { doubtfulWord } = screened(text, words);
  const fresh = { id: randomUUID(), date: businessDayOf(now, settings), serial, doubtfulWord };
  const review = reviewOf(writing, author ?? refuse('no_profile'), stored, fresh);
  if (review.serial === serial) tx.set('reviewCounter', CURRENT, { lastSerial: serial });
  return storeReview(tx, stored, review);
}
