import { REVIEWS_PER_PAGE, type PublicPage } from '../../../domain/community/operations';
import { pageOf } from '../../../domain/community/packs';
import type { Page, Review } from '../../../domain/community/records';
import { faceFor, isListed, reactionIdOf } from '../../../domain/community/reviews';
import type { Query, Scalar } from '../../../domain/query';
import type { PlainDate } from '../../../domain/time';
import type { Reader } from '../database';

/** Reads one review more than a page, to learn whether another page follows. */
export async function readPage(
  reader: Reader,
  query: Query<'reviews'>,
  cursor: Readonly<Record<string, Scalar>> | null,
): Promise<Page<Review>> {
  const after = cursor ? Object.keys(query.sort).map((field) => cursor[field] ?? null) : undefined;
  return pageOf(await reader.list({ ...query, after, limit: REVIEWS_PER_PAGE + 1 }));
}

export async function readListed(reader: Reader, wanted: { id: string }[]): Promise<Review[]> {
  const reviews = await Promise.all(wanted.map(({ id }) => reader.get('reviews', id)));
  return reviews.flatMap((review) => review ?? []).filter(isListed);
}

async function hasRaised(reader: Reader, userId: string, { id, raisedBy, kanpaiCount }: Review) {
  if (raisedBy.includes(userId)) return true;
  return kanpaiCount > raisedBy.length && Boolean(await reader.get('kanpais', reactionIdOf(userId, id)));
}

export async function toPublicPage(
  reader: Reader,
  { userId, tonight }: { userId: string; tonight: PlainDate },
  { reviews, next }: Page<Review>,
): Promise<PublicPage> {
  const toPublic = async (review: Review) => ({
    ...faceFor(userId, tonight, review),
    raised: await hasRaised(reader, userId, review),
  });
  return { reviews: await Promise.all(reviews.filter(isListed).map(toPublic)), next };
}
