import { businessDayOf } from '../../../domain/bar/businessDay';
import type { Cursor, PublicPage } from '../../../domain/community/operations';
import {
  highestOfSake,
  lowestOfSake,
  newestOfSake,
  newestReviews,
  reviewsByAuthor,
  userByAuthorId,
} from '../../../domain/community/queries';
import type { Review } from '../../../domain/community/records';
import { faceOf, reactionIdOf } from '../../../domain/community/reviews';
import type { Query } from '../../../domain/query';
import { readSettings } from '../bar/settings';
import { procedure } from '../core/handler';
import type { Reader } from '../database';
import { cursorAt, readPage } from './pages';

const SAKE_QUERIES = { newest: newestOfSake, highest: highestOfSake, lowest: lowestOfSake };

async function readPublicPage(
  reader: Reader,
  userId: string,
  query: Query<'reviews'>,
  after: Pick<Cursor, 'date' | 'serial'> | null,
): Promise<PublicPage> {
  const { reviews, next } = await readPage(reader, query, after);
  const toPublic = async (review: Review) => ({
    ...faceOf(review),
    raised: review.kanpaiCount > 0 && Boolean(await reader.get('kanpais', reactionIdOf(userId, review.id))),
  });
  return { reviews: await Promise.all(reviews.map(toPublic)), next: next && cursorAt(next) };
}

export const sakeReviews = procedure('sakeReviews', ({ sakeId, order, after }, { db, caller }) =>
  readPublicPage(db, caller.userId, SAKE_QUERIES[order]({ sakeId, hidden: false }), after),
);

export const communityFeed = procedure('communityFeed', async ({ authorId, after }, { db, caller, now }) => {
  const query = authorId ? reviewsByAuthor({ authorId, hidden: false }) : newestReviews({ hidden: false });
  // Tonight's reviews would tell who is in the bar, so no cursor can start before the last of them.
  const tonight = { date: businessDayOf(now, await readSettings(db)), serial: 0 };
  return readPublicPage(db, caller.userId, query, after && after.date < tonight.date ? after : tonight);
});

export const reviewerName = procedure('reviewerName', async ({ authorId }, { db }) => {
  const [author] = await db.list(userByAuthorId({ authorId }, { limit: 1 }));
  return { name: author && author.deletedAt === null ? author.displayName : null };
});
