import { businessDayOf } from '../../../domain/bar/businessDay';
import { CURRENT } from '../../../domain/collections';
import { REVIEWS_PER_PAGE } from '../../../domain/community/operations';
import { NO_REVIEWS } from '../../../domain/community/packs';
import {
  highestOfSake,
  lowestOfSake,
  newestOfSake,
  newestReviews,
  reviewsByAuthor,
} from '../../../domain/community/queries';
import type { Page, Review } from '../../../domain/community/records';
import type { PlainDate } from '../../../domain/time';
import { readSettings } from '../bar/settings';
import { lookup } from '../core/handler';
import type { Database } from '../database';
import { readListed, readPage, toPublicPage } from './pages';

const SAKE_QUERIES = { newest: newestOfSake, highest: highestOfSake, lowest: lowestOfSake };

/** A pack that has lost most of its reviews is passed over. */
const isAmple = ({ reviews, next }: Page<Review>): boolean => !next || reviews.length >= REVIEWS_PER_PAGE / 2;

export const sakeReviews = lookup('sakeReviews', async ({ sakeId, order, after }, { db, caller, now }) => {
  const packed = order === 'newest' && !after;
  const [settings, pack = NO_REVIEWS] = await Promise.all([
    readSettings(db),
    packed && db.get('reviewPacks', sakeId),
  ]);
  const page =
    pack && isAmple(pack) ? pack : await readPage(db, SAKE_QUERIES[order]({ sakeId, hidden: false }), after);
  return toPublicPage(db, { userId: caller.userId, tonight: businessDayOf(now, settings) }, page);
});

const before = (tonight: PlainDate) => ({ date: tonight, serial: 0 });

/** The day's first reader packs it for all the others. */
async function firstCommunityPage(db: Database, day: PlainDate): Promise<Page<Review>> {
  const stored = await db.get('communityPack', CURRENT);
  if (stored?.day === day && isAmple(stored)) return stored;
  const { reviews, next } = await readPage(db, newestReviews({ hidden: false }), before(day));
  return db.atomically(async (tx) => {
    // Read again, so that a review edited or deleted meanwhile is not packed as it was.
    const pack = { day, next, reviews: await readListed(tx, reviews) };
    tx.set('communityPack', CURRENT, pack);
    return pack;
  });
}

export const communityFeed = lookup('communityFeed', async ({ authorId, after }, { db, caller, now }) => {
  const query = authorId ? reviewsByAuthor({ authorId, hidden: false }) : newestReviews({ hidden: false });
  const tonight = businessDayOf(now, await readSettings(db));
  // Tonight's reviews would tell who is in the bar, so no cursor can start before the last of them.
  const start = after && after.date < tonight ? after : before(tonight);
  const page = await (authorId || after ? readPage(db, query, start) : firstCommunityPage(db, tonight));
  return toPublicPage(db, { userId: caller.userId, tonight }, page);
});
