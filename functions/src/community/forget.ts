import {
  everyonesLists,
  kanpaisFromGuest,
  kanpaisToGuest,
  reportsAboutGuest,
  reportsFromGuest,
  reviewsOfGuest,
} from '../../../domain/community/queries';
import type { Reaction, Report } from '../../../domain/community/records';
import { countKanpai, countReport, erased, isOpen } from '../../../domain/community/reviews';
import { without } from '../../../domain/lists';
import type { Services } from '../core/services';
import type { Database, Transaction } from '../database';
import { drain, eraseAll } from '../database/erase';
import { storeReview } from './store';

async function withdrawKanpai(tx: Transaction, { userId, reviewId }: Reaction): Promise<void> {
  const review = await tx.get('reviews', reviewId);
  if (review) await storeReview(tx, review, countKanpai(review, userId, -1));
}

async function withdrawReport(tx: Transaction, report: Report): Promise<void> {
  const review = await tx.get('reviews', report.reviewId);
  if (review && isOpen(report, review)) await storeReview(tx, review, countReport(review, report, -1));
}

const strikeFrom = (db: Database, list: 'followedAuthors' | 'blockedAuthors', authorId: string) =>
  drain(db, everyonesLists({}, { holding: [list, authorId] }), async (tx, ownerId) => {
    const lists = await tx.get('lists', ownerId);
    if (lists) tx.set('lists', ownerId, { ...lists, [list]: without(lists[list] ?? [], authorId) });
  });

/** Removes a guest's reviews, the kanpais and reports that they gave or were given, and their place in others' lists. */
export async function forgetInCommunity({ db }: Pick<Services, 'db'>, userId: string): Promise<void> {
  // Reviews go first, so that nobody can react to one after its reactions have been cleared.
  await eraseAll(db, reviewsOfGuest({ userId }), async (tx, review) => {
    await storeReview(tx, review, erased(review));
  });
  const { authorId } = (await db.get('users', userId)) ?? {};
  await Promise.all([
    authorId && strikeFrom(db, 'followedAuthors', authorId),
    authorId && strikeFrom(db, 'blockedAuthors', authorId),
    eraseAll(db, kanpaisFromGuest({ userId }), withdrawKanpai),
    eraseAll(db, reportsFromGuest({ userId }), withdrawReport),
    eraseAll(db, kanpaisToGuest({ reviewerId: userId })),
    eraseAll(db, reportsAboutGuest({ reviewerId: userId })),
  ]);
}
