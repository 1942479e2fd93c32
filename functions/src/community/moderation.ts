import { newestReviews, reportedFirst } from '../../../domain/community/queries';
import type { ModeratedReview, Review } from '../../../domain/community/records';
import { faceOf, ruledOn } from '../../../domain/community/reviews';
import { ratingIdOf } from '../../../domain/journal/ratings';
import { refuse } from '../../../domain/refusal';
import { atomic, procedure } from '../core/handler';
import { storeRating } from '../journal/ratings';
import { readPage } from './pages';
import { storeReview } from './store';

function forStaff(review: Review): ModeratedReview {
  const { hidden, reports, doubtfulWord, withdrawn } = review;
  return { ...faceOf(review), hidden, reports, doubtfulWord, withdrawn };
}

export const reviewsToModerate = procedure('reviewsToModerate', async ({ view, after }, { db }) => {
  const query = view === 'hidden' ? newestReviews({ hidden: true }) : reportedFirst({});
  const { reviews, next } = await readPage(db, query, after);
  return {
    reviews: reviews.map(forStaff),
    next: next && { ...next, reported: reviews.every((each) => each.reported) },
  };
});

export const setReviewHidden = atomic('setReviewHidden', async ({ reviewId, hidden }, { tx, now }) => {
  const review = (await tx.get('reviews', reviewId)) ?? refuse('not_found');
  await storeReview(tx, review, ruledOn(review, hidden));
  const rating = review.sakeId
    ? await tx.get('ratings', ratingIdOf(review.userId, review.sakeId))
    : undefined;
  // A reviewer's line has no rating, and nor has a review that a merge of two sakes left over.
  if (rating?.reviewId !== reviewId) return null;
  // `updatedAt` stays: a ruling is not the author's edit, and must not beat one that is waiting on their phone.
  await storeRating(tx, rating, { ...rating, hidden }, now);
  return null;
});
