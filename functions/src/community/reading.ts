import { isMember } from '../../../domain/account/records';
import { businessDayOf } from '../../../domain/bar/businessDay';
import type { Page, PublicPage } from '../../../domain/community/operations';
import {
  highestOfSake,
  lowestOfSake,
  newestOfSake,
  newestReviews,
  reviewsByAuthor,
  userByAuthorId,
} from '../../../domain/community/queries';
import type { Review } from '../../../domain/community/records';
import { faceFor, reactionIdOf } from '../../../domain/community/reviews';
import type { PlainDate } from '../../../domain/time';
import { readSettings } from '../bar/settings';
import { procedure } from '../core/handler';
import type { Reader } from '../database';
import { cursorAt, readPage } from './pages';

const SAKE_QUERIES = { newest: newestOfSake, highest: highestOfSake, lowest: lowestOfSake };

async function toPublicPage(
  reader: Reader,
  { userId, tonight }: { userId: string; tonight: PlainDate },
  { reviews, next }: Page<Review, Review>,
): Promise<PublicPage> {
  const toPublic = async (review: Review) => ({
    ...faceFor(userId, tonight, review),
    raised: review.kanpaiCount > 0 && Boolean(await reader.get('kanpais', reactionIdOf(userId, review.id))),
  });
  return { reviews: await Promise.all(reviews.map(toPublic)), next: next && cursorAt(next) };
}

export const sakeReviews = procedure('sakeReviews', async ({ sakeId, order, after }, { db, caller, now }) => {
  const query = SAKE_QUERIES[order]({ sakeId, hidden: false });
  const [page, settings] = await Promise.all([readPage(db, query, after), readSettings(db)]);
  return toPublicPage(db, { userId: caller.userId, tonight: businessDayOf(now, settings) }, page);
});

export const communityFeed = procedure('communityFeed', async ({ authorId, after }, { db, caller, now }) => {
  const query = authorId ? reviewsByAuthor({ authorId, hidden: false }) : newestReviews({ hidden: false });
  const tonight = businessDayOf(now, await readSettings(db));
  // Tonight's reviews would tell who is in the bar, so no cursor can start before the last of them.
  const start = after && after.date < tonight ? after : { date: tonight, serial: 0 };
  return toPublicPage(db, { userId: caller.userId, tonight }, await readPage(db, query, start));
});

export const reviewerName = procedure('reviewerName', async ({ authorId }, { db }) => {
  const [author] = await db.list(userByAuthorId({ authorId }, { limit: 1 }));
  return { name: isMember(author) ? author.displayName : null };
});
