import { sumOf } from '../numbers';
import type { Instant } from '../time';
import type { Rating, Score } from './records';

export const STAR_STEPS = [1, 2, 3, 4, 5] as const;

export type RatingContent = Pick<Rating, 'stars' | 'text' | 'deleted'>;

export interface RatingEdit extends RatingContent {
  userId: string;
  sakeId: string;
  /** When the guest made the edit, by the server's clock as their phone best knew it. */
  editedAt: Instant;
}

export const DELETED: RatingContent = { stars: 0, text: '', deleted: true };

/** The id is the pair, so nobody can hold two ratings of one sake. */
export const ratingIdOf = (userId: string, sakeId: string): string => `${userId}_${sakeId}`;

export const hasText = (rating: Rating | undefined): boolean => Boolean(rating?.text);

/** The later edit wins, and none is later than now. `hidden` outlasts every edit, a deletion included. */
export function applyEdit(
  stored: Rating | undefined,
  { editedAt, ...edit }: RatingEdit,
  now: Instant,
): Rating {
  const updatedAt = Math.min(editedAt, now);
  if (stored && updatedAt < stored.updatedAt) return stored;
  return {
    id: ratingIdOf(edit.userId, edit.sakeId),
    hidden: false,
    blockedWord: null,
    reviewId: null,
    ...stored,
    ...edit,
    createdAt: stored && !stored.deleted ? stored.createdAt : updatedAt,
    updatedAt,
  };
}

const votesFor = (stars: number, rating: Rating | undefined): number =>
  Number(rating?.stars === stars && !rating.hidden && !rating.deleted);

/** Moves one vote. The average comes from whole counts, so no number of edits makes it drift. */
export function rescored(
  score: Score | undefined,
  before: Rating | undefined,
  after: Rating | undefined,
): Score {
  const spread = STAR_STEPS.map(
    (stars, index) => (score?.spread[index] ?? 0) - votesFor(stars, before) + votesFor(stars, after),
  );
  const ratingCount = sumOf(spread, (votes) => votes);
  const starTotal = sumOf(spread, (votes, index) => votes * (index + 1));
  return { spread, ratingCount, ratingAvg: ratingCount === 0 ? 0 : starTotal / ratingCount };
}
