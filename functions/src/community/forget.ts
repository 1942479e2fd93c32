import {
  kanpaisFromGuest,
  kanpaisToGuest,
  reportsAboutGuest,
  reportsFromGuest,
  reviewsOfGuest,
} from '../../../domain/community/queries';
import type { Reaction, Report } from '../../../domain/community/records';
import { countKanpai, countReport, erased, isOpen } from '../../../domain/community/reviews';
import type { Services } from '../core/services';
import type { Transaction } from '../database';
import { eraseAll } from '../database/erase';
import { storeReview } from './store';

async function withdrawKanpai(tx: Transaction, { userId, reviewId }: Reaction): Promise<void> {
  const review = await tx.get('reviews', reviewId);
  if (review) await storeReview(tx, review, countKanpai(review, userId, -1));
}

async function withdrawReport(tx: Transaction, report: Report): Promise<void> {
  const review = await tx.get('reviews', report.reviewId);
  if (review && isOpen(report, review)) await storeReview(tx, review, countReport(review, report, -1));
}

/** Removes a guest's reviews, and the kanpais and reports that they gave or were given. */
export async function forgetInCommunity({ db }: Pick<Services, 'db'>, userId: string): Promise<void> {
  // Reviews go first, so that nobody can react to one after its reactions have been cleared.
  await eraseAll(db, reviewsOfGuest({ userId }), async (tx, review) => {
    await storeReview(tx, review, erased(review));
  });
  await Promise.all([
    eraseAll(db, kanpaisFromGuest({ userId }), withdrawKanpai),
    eraseAll(db, reportsFromGuest({ userId }), withdrawReport),
    eraseAll(db, kanpaisToGuest({ reviewerId: userId })),
    eraseAll(db, reportsAboutGuest({ reviewerId: userId })),
  ]);
}
