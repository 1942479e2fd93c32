import { namesOf } from '../../../domain/catalogue/names';
import { screened } from '../../../domain/community/wordFilter';
import { pageIdOf } from '../../../domain/journal/pages';
import {
  applyEdit,
  DELETED,
  hasText,
  isSuperseded,
  ratingIdOf,
  type RatingEdit,
} from '../../../domain/journal/ratings';
import type { Rating } from '../../../domain/journal/records';
import { refuse } from '../../../domain/refusal';
import type { Instant } from '../../../domain/time';
import { publish, requireTerms } from '../community/publish';
import { readFilteredWords } from '../community/wordFilter';
import { atomic } from '../core/handler';
import type { Transaction } from '../database';
import { openJournal } from './pages';
import { rescore } from './scores';

/** One commit holds the rating, its review, the sake's score, and the guest's journal and badges. */
export async function storeRating(
  tx: Transaction,
  before: Rating | undefined,
  after: Rating,
  now: Instant,
): Promise<void> {
  const { userId, sakeId } = after;
  const [{ page: open, savePage }, reviewId] = await Promise.all([
    openJournal(tx, userId, now),
    publish(tx, after, now),
    rescore(tx, sakeId, { before, after }),
  ]);
  const rating = { ...after, reviewId, page: before?.page ?? open.number };
  tx.set('ratings', rating.id, rating);

  const closedId = pageIdOf(userId, rating.page);
  const closed = rating.page < open.number && (await tx.get('journals', closedId));
  if (closed) tx.set('journals', closedId, { ...closed, ratings: { ...closed.ratings, [sakeId]: rating } });
  const reviewsWritten = open.progress.reviewsWritten - Number(hasText(before)) + Number(hasText(after));
  savePage({
    progress: { ...open.progress, reviewsWritten },
    ratings: closed ? open.ratings : { ...open.ratings, [sakeId]: rating },
  });
}

export async function editRating(tx: Transaction, edit: RatingEdit, now: Instant): Promise<void> {
  const [sake, before, words] = await Promise.all([
    tx.get('sakes', edit.sakeId),
    tx.get('ratings', ratingIdOf(edit.userId, edit.sakeId)),
    readFilteredWords(tx),
  ]);
  if (!sake) refuse('not_found');
  if (sake.mergedInto) return editRating(tx, { ...edit, sakeId: sake.mergedInto }, now);

  const after = applyEdit(before, edit, now);
  if (isSuperseded(edit, before, after)) {
    refuse('rating_superseded', { nameJa: namesOf(sake, 'ja').primary, nameEn: namesOf(sake, 'en').primary });
  }
  // A text that is already published stays so, whatever staff have added to the filter since.
  const published = before?.text === after.text && before.blockedWord === null;
  const blockedWord = published ? null : screened(after.text, words).blockedWord;
  await storeRating(tx, before, { ...after, blockedWord }, now);
}

export const saveRating = atomic(
  'saveRating',
  async ({ acceptsTerms, ...edit }, { tx, caller: { userId }, now }) => {
    await Promise.all([
      edit.text ? requireTerms(tx, userId, acceptsTerms, now) : null,
      editRating(tx, { ...edit, userId }, now),
    ]);
    return null;
  },
);

export const deleteRating = atomic('deleteRating', async (edit, { tx, caller: { userId }, now }) => {
  await editRating(tx, { ...edit, ...DELETED, userId }, now);
  return null;
});
