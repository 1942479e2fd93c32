import {
  REVIEWS_PER_PAGE,
  type Cursor,
  type Page,
  type StaffCursor,
} from '../../../domain/community/operations';
import type { Review } from '../../../domain/community/records';
import type { Query, Scalar } from '../../../domain/query';
import type { Reader } from '../database';

/** Reads one review more than a page, to learn whether another page follows. */
export async function readPage(
  reader: Reader,
  query: Query<'reviews'>,
  cursor: Readonly<Record<string, Scalar>> | null,
): Promise<Page<Review, Review>> {
  const after = cursor ? Object.keys(query.sort).map((field) => cursor[field] ?? null) : undefined;
  const found = await reader.list({ ...query, after, limit: REVIEWS_PER_PAGE + 1 });
  const reviews = found.slice(0, REVIEWS_PER_PAGE);
  return { reviews, next: found.length > reviews.length ? (reviews.at(-1) ?? null) : null };
}

export const cursorAt = ({ stars, date, serial }: Review): Cursor => ({ stars, date, serial });

export const staffCursorAt = (review: Review): StaffCursor => ({
  ...cursorAt(review),
  reported: review.reported,
});
