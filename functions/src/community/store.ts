import { isDeepStrictEqual } from 'node:util';
import { CURRENT } from '../../../domain/collections';
import { markOf, NO_REVIEWS, remarked, repacked } from '../../../domain/community/packs';
import type { Review } from '../../../domain/community/records';
import { hasReports } from '../../../domain/community/reviews';
import type { Transaction } from '../database';

type Version = Review | undefined;

async function repackSake(tx: Transaction, sakeId: string, id: string, review: Version): Promise<void> {
  const pack = (await tx.get('reviewPacks', sakeId)) ?? NO_REVIEWS;
  tx.set('reviewPacks', sakeId, repacked(pack, id, review?.sakeId === sakeId ? review : undefined));
}

async function repackCommunity(tx: Transaction, { id, date }: Review, review: Version): Promise<void> {
  const pack = await tx.get('communityPack', CURRENT);
  if (pack && date < pack.day) tx.set('communityPack', CURRENT, { ...pack, ...repacked(pack, id, review) });
}

async function updateReviewer(
  tx: Transaction,
  { id, authorId, authorName, sakeId }: Review,
  review: Version,
) {
  const stored = await tx.get('reviewers', authorId);
  const lineId = (sakeId === null ? review?.id : stored?.lineId) ?? null;
  const marks = remarked(stored?.marks ?? [], id, markOf(review));
  if (lineId === null && marks.length === 0) tx.delete('reviewers', authorId);
  else tx.set('reviewers', authorId, { name: authorName, lineId, marks });
}

/** What a reviewer's record holds of a review. A kanpai or a report changes none of it. */
const briefOf = (review: Version) => review && [review.authorName, markOf(review)];

/**
 * The one way to store a review, which keeps its copies in step. A withdrawn review is deleted, unless it has reports
 * for staff to rule on. Returns its id, or null if it has gone.
 */
export async function storeReview(tx: Transaction, before: Version, after: Review): Promise<string | null> {
  const kept = after.withdrawn && !hasReports(after) ? undefined : after;
  const sakeIds = [...new Set([before?.sakeId, after.sakeId])].flatMap((sakeId) => sakeId ?? []);
  await Promise.all([
    ...sakeIds.map((sakeId) => repackSake(tx, sakeId, after.id, kept)),
    repackCommunity(tx, after, kept),
    isDeepStrictEqual(briefOf(before), briefOf(kept)) || updateReviewer(tx, after, kept),
  ]);
  if (kept) tx.set('reviews', after.id, kept);
  else tx.delete('reviews', after.id);
  return kept?.id ?? null;
}
