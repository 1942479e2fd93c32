import { reviewsOfGuest } from '../../../domain/community/queries';
import type { Services } from '../core/services';

/** Reviews carry their author's name, so that a page of them costs no read of any profile. */
export const renameInCommunity = (
  { db }: Pick<Services, 'db'>,
  userId: string,
  displayName: string,
): Promise<void> =>
  db.atomically(async (tx) => {
    for (const review of await tx.list(reviewsOfGuest({ userId }))) {
      tx.set('reviews', review.id, { ...review, authorName: displayName });
    }
  });
