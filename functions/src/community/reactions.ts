import type { Reaction, Review } from '../../../domain/community/records';
import { countKanpai, countReport, mayReportAgain, reactionIdOf } from '../../../domain/community/reviews';
import { refuse } from '../../../domain/refusal';
import { atomic } from '../core/handler';
import type { Reader } from '../database';
import { storeReview } from './store';

async function readOthersReview(reader: Reader, userId: string, reviewId: string): Promise<Review> {
  const review = await reader.get('reviews', reviewId);
  if (!review || review.hidden || review.withdrawn) refuse('not_found');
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
  if (raised === (earlier !== undefined)) return { raised, kanpaiCount: review.kanpaiCount };
  const counted = countKanpai(review, userId, raised ? 1 : -1);
  await storeReview(tx, review, counted);
  if (raised) tx.set('kanpais', id, reactionTo(review, userId));
  else tx.delete('kanpais', id);
  return { raised, kanpaiCount: counted.kanpaiCount };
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
    await storeReview(tx, review, countReport(review, report, 1));
    return null;
  },
);
