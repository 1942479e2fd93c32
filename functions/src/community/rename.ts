import { reviewsOfGuest } from '../../../domain/community/queries';
import { chunksOf } from '../../../domain/lists';
import type { Services } from '../core/services';
import { storeReview } from './store';

/** Reviews carry their author's name, so that a page of them costs no read of any profile. */
export async function renameInCommunity(
  { db }: Pick<Services, 'db'>,
  userId: string,
  authorName: string,
): Promise<void> {
  const rename = ({ id }: { id: string }) =>
    db.atomically(async (tx) => {
      const review = await tx.get('reviews', id);
      if (review) await storeReview(tx, review, { ...review, authorName });
    });
  // Each rewrites a pack, so a few go in each commit.
  for (const reviews of chunksOf(await db.list(reviewsOfGuest({ userId })), 50))
    await Promise.all(reviews.map(rename));
}
