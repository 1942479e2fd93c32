import { sumOf } from '../numbers';
import type { Instant } from '../time';
import type { Rating, RatingParts, Score } from './records';
import { TASTING_WORDS } from './tastingWords';

export const STAR_STEPS = [1, 2, 3, 4, 5] as const;

/** A part that is left out stays as it is, whatever another phone has made of it. */
export type RatingChange = Pick<RatingParts, 'stars'> & Partial<RatingParts>;

export interface RatingEdit extends RatingChange {
  userId: string;
  sakeId: string;
  /** When the guest made the edit, by the server's clock as their phone best knew it. */
  editedAt: Instant;
}

export const DELETED: RatingParts = { stars: 0, text: '', words: [] };
const PARTS = ['stars', 'text', 'words'] as const;

/** The id is the pair, so nobody can hold two ratings of one sake. */
export const ratingIdOf = (userId: string, sakeId: string): string => `${userId}_${sakeId}`;

export const hasText = (rating: Rating | undefined): boolean => Boolean(rating?.text);

const neverRated = ({ userId, sakeId }: RatingEdit): Rating => ({
  ...DELETED,
  id: ratingIdOf(userId, sakeId),
  userId,
  sakeId,
  hidden: false,
  deleted: true,
  blockedWord: null,
  reviewId: null,
  page: null,
  createdAt: 0,
  updatedAt: 0,
  partsUpdatedAt: { stars: 0, text: 0, words: 0 },
});

/** The later edit of each part wins, and none is later than now. `hidden` outlasts every edit, a deletion included. */
export function applyEdit(stored: Rating | undefined, edit: RatingEdit, now: Instant): Rating {
  const at = Math.min(edit.editedAt, now);
  const before = stored ?? neverRated(edit);
  const after = PARTS.filter((part) => edit[part] !== undefined && at >= before.partsUpdatedAt[part]).reduce(
    (rating, part) => ({
      ...rating,
      [part]: edit[part],
      partsUpdatedAt: { ...rating.partsUpdatedAt, [part]: at },
    }),
    before,
  );
  const updatedAt = after.partsUpdatedAt.stars;
  const createdAt = before.deleted ? updatedAt : before.createdAt;
  return { ...after, deleted: after.stars === 0, createdAt, updatedAt };
}

/** The parts of a change that say something other than a rating does. */
const partsDiffering = (change: RatingChange, rating: RatingParts = DELETED) =>
  PARTS.filter((part) => change[part] !== undefined && String(change[part]) !== String(rating[part]));

/** Whether a newer edit has cost this one its text, or all that it had to say. */
export function isSuperseded(edit: RatingEdit, before: Rating | undefined, after: Rating): boolean {
  const lost = partsDiffering(edit, after);
  return lost.includes('text') || (lost.length > 0 && partsDiffering(after, before).length === 0);
}

const counted = (rating: Rating | undefined): RatingParts => (rating && !rating.hidden ? rating : DELETED);

/** Moves one vote. The average comes from whole counts, so no number of edits makes it drift. */
export function rescored(
  score: Score | undefined,
  before: Rating | undefined,
  after: Rating | undefined,
): Score {
  const moved = (votes = 0, isFor: (parts: RatingParts) => boolean) =>
    votes - Number(isFor(counted(before))) + Number(isFor(counted(after)));
  const spread = STAR_STEPS.map((step, index) => moved(score?.spread[index], ({ stars }) => stars === step));
  const wordVotes = TASTING_WORDS.map(
    (word) => [word, moved(score?.words[word], ({ words }) => words.includes(word))] as const,
  );
  const ratingCount = sumOf(spread, (votes) => votes);
  const starTotal = sumOf(spread, (votes, index) => votes * (index + 1));
  return {
    spread,
    ratingCount,
    ratingAvg: ratingCount === 0 ? 0 : starTotal / ratingCount,
    words: Object.fromEntries(wordVotes.filter(([, votes]) => votes > 0)),
    revision: (score?.revision ?? 0) + Number(hasText(before) || hasText(after)),
  };
}
