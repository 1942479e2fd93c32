import { namesOf } from '../../../domain/catalogue/names';
import { blockedWordIn } from '../../../domain/community/wordFilter';
import { applyEdit, DELETED, hasText, ratingIdOf, type RatingEdit } from '../../../domain/journal/ratings';
import { refuse } from '../../../domain/refusal';
import type { Instant } from '../../../domain/time';
import { publish } from '../community/publish';
import { readFilteredWords } from '../community/wordFilter';
import { atomic } from '../core/handler';
import type { Transaction } from '../database';
import { openProgress } from './progress';
import { rescore } from './scores';

/** One commit holds the rating, its review, the sake's average and the guest's badges. */
export async function editRating(tx: Transaction, edit: RatingEdit, now: Instant): Promise<void> {
  const { userId, sakeId } = edit;
  const [sake, before, words, { progress, saveProgress }] = await Promise.all([
    tx.get('sakes', sakeId),
    tx.get('ratings', ratingIdOf(userId, sakeId)),
    readFilteredWords(tx),
    openProgress(tx, userId, now),
  ]);
  if (!sake) refuse('not_found');

  const after = { ...applyEdit(before, edit, now), blockedWord: blockedWordIn(edit.text, words) };
  if (after.stars !== edit.stars || after.text !== edit.text) {
    refuse('rating_superseded', { nameJa: namesOf(sake, 'ja').primary, nameEn: namesOf(sake, 'en').primary });
  }
  const [reviewId] = await Promise.all([publish(tx, after, now), rescore(tx, sakeId, { before, after })]);
  tx.set('ratings', after.id, { ...after, reviewId });
  const reviewsWritten = progress.reviewsWritten - Number(hasText(before)) + Number(hasText(after));
  saveProgress({ ...progress, reviewsWritten });
}

async function requireTerms(tx: Transaction, userId: string, accepts: boolean, now: Instant): Promise<void> {
  const user = (await tx.get('users', userId)) ?? refuse('no_profile');
  if (user.termsAcceptedAt !== null) return;
  if (!accepts) refuse('terms_not_accepted');
  tx.set('users', userId, { ...user, termsAcceptedAt: now });
}

export const saveRating = atomic(
  'saveRating',
  async ({ acceptsTerms, ...edit }, { tx, caller: { userId }, now }) => {
    await Promise.all([
      edit.text === '' ? null : requireTerms(tx, userId, acceptsTerms, now),
      editRating(tx, { ...edit, userId, deleted: false }, now),
    ]);
    return null;
  },
);

export const deleteRating = atomic('deleteRating', async (edit, { tx, caller: { userId }, now }) => {
  await editRating(tx, { ...edit, ...DELETED, userId }, now);
  return null;
});
