import type { Reaction, Review } from '../../../domain/community/records';
import { countReport, mayReportAgain, reactionIdOf } from '../../../domain/community/reviews';
import { refuse } from '../../../domain/refusal';
import { atomic } from '../core/handler';
import type { Reader } from '../database';

async function readOthersReview(reader: Reader, userId: string, reviewId: string): Promise<Review> {
  const review = await reader.get('reviews', reviewId);
  if (!review || review.hidden) refuse('not_found');
  return review.userId === userId ? refuse('own_review') : review;
}

const reactionTo = (review: Review, userId: string): Reaction => ({
  userId,
  reviewId: review.id,
  reviewerId: review.userId,
});

export const setKanpai = atomic('setKanpai', async ({ reviewId, raised }, { tx, caller: { userId } }) => {
  const id = reactionIdOf(userId, reviewId);
  const [review, earlier] = await Promise.all([
    readOthersReview(tx, userId, reviewId),
    tx.get('kanpais', id),
  ]);
  const kanpaiCount = review.kanpaiCount + Number(raised) - Number(earlier !== undefined);
  if (kanpaiCount !== review.kanpaiCount) {
    tx.set('reviews', reviewId, { ...review, kanpaiCount });
    if (raised) tx.set('kanpais', id, reactionTo(review, userId));
    else tx.delete('kanpais', id);
  }
  return { raised, kanpaiCount };
});

export const reportReview = atomic(
  'reportReview',
  async ({ reviewId, reason }, { tx, caller: { userId } }) => {
    const id = reactionIdOf(userId, reviewId);
    const [review, earlier] = await Promise.all([
      readOthersReview(tx, userId, reviewId),
      tx.get('reports', id),
    ]);
    if (earlier && !mayReportAgain(earlier, review)) return null;
    const report = { ...reactionTo(review, userId), reason, serial: review.serial, rulings: review.rulings };
    tx.set('reports', id, report);
    tx.set('reviews', reviewId, countReport(review, report, 1));
    return null;
  },
);
