import { newestReviews, reportedFirst } from '../../../domain/community/queries';
import { faceOf, needsReview, ruledOn } from '../../../domain/community/reviews';
import { ratingIdOf } from '../../../domain/journal/ratings';
import { refuse } from '../../../domain/refusal';
import { atomic, procedure } from '../core/handler';
import { rescore } from '../journal/scores';
import { readPage, staffCursorAt } from './pages';

export const reviewsToModerate = procedure('reviewsToModerate', async ({ view, after }, { db }) => {
  const query = view === 'hidden' ? newestReviews({ hidden: true }) : reportedFirst({});
  const { reviews, next } = await readPage(db, query, after);
  return {
    reviews: reviews.map((review) => ({ ...faceOf(review), hidden: review.hidden, reports: review.reports })),
    next: next && staffCursorAt(next),
  };
});

export const setReviewHidden = atomic('setReviewHidden', async ({ reviewId, hidden }, { tx }) => {
  const review = (await tx.get('reviews', reviewId)) ?? refuse('not_found');
  const before = (await tx.get('ratings', ratingIdOf(review.userId, review.sakeId))) ?? refuse('not_found');
  // `updatedAt` stays: a ruling is not the author's edit, and must not beat one that is waiting on their phone.
  const after = { ...before, hidden };
  await rescore(tx, review.sakeId, { before, after });
  tx.set('ratings', after.id, { ...after, reviewId: needsReview(after) ? reviewId : null });
  if (needsReview(after)) tx.set('reviews', reviewId, ruledOn(review, hidden));
  else tx.delete('reviews', reviewId);
  return null;
});
