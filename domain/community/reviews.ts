import type { User } from '../account/records';
import type { Rating } from '../journal/records';
import { without } from '../lists';
import type { PlainDate } from '../time';
import type { Report, Review, ReviewFace } from './records';

export const NO_REPORTS: Review['reports'] = { abuse: 0, privacy: 0, spam: 0, other: 0 };
const UNREPORTED = { reported: false, reports: NO_REPORTS, doubtfulWord: null };

const RAISERS_NAMED = 50;

/** What a guest wrote: a rating, or their line about themselves. */
export type Writing = Pick<Review, 'sakeId'> &
  Pick<Rating, 'userId' | 'stars' | 'text' | 'hidden' | 'deleted' | 'blockedWord' | 'reviewId'>;

/** The id is the pair, so a guest counts once for each review. */
export const reactionIdOf = (userId: string, reviewId: string): string => `${userId}_${reviewId}`;

/** Lists its fields one by one, so that nothing added to a review is published by accident. */
export function faceOf(review: Review): ReviewFace {
  const { id, authorId, authorName, sakeId, stars, text, date, kanpaiCount } = review;
  return { id, author: { id: authorId, name: authorName }, sakeId, stars, text, date, kanpaiCount };
}

export function faceFor(readerId: string, tonight: PlainDate, review: Review): ReviewFace {
  const signed = review.date < tonight || review.userId === readerId;
  return signed ? faceOf(review) : { ...faceOf(review), author: null };
}

/** A hidden rating keeps its review even without text, or staff could never unhide it. */
export const needsReview = ({ deleted, hidden, text, blockedWord }: Writing): boolean =>
  !deleted && (hidden || (text !== '' && blockedWord === null));

export const isListed = (review: Review): review is Review & { sakeId: string } =>
  review.sakeId !== null && !review.hidden && !review.withdrawn;

export const hasReports = ({ reports }: Pick<Review, 'reports'>): boolean =>
  Object.values(reports).some((count) => count > 0);

export const awaitsRuling = (review: Pick<Review, 'reports' | 'doubtfulWord'>): boolean =>
  hasReports(review) || review.doubtfulWord !== null;

/** An edit keeps the review's date: under tonight's it would lose its name, and so tell who is writing. */
export function reviewOf(
  { userId, sakeId, stars, text, hidden }: Writing,
  { authorId, displayName }: User,
  stored: Review | undefined,
  fresh: Pick<Review, 'id' | 'date' | 'serial' | 'doubtfulWord'>,
): Review {
  const { serial, doubtfulWord } = stored?.text === text ? stored : fresh;
  const standing = stored ?? { ...fresh, kanpaiCount: 0, raisedBy: [], rulings: 0, ...UNREPORTED };
  const written = { userId, authorId, authorName: displayName, sakeId, stars, text, hidden };
  const review = { ...standing, ...written, serial, doubtfulWord, withdrawn: false };
  return { ...review, reported: awaitsRuling(review) };
}

export const countKanpai = (review: Review, userId: string, step: 1 | -1): Review => ({
  ...review,
  kanpaiCount: review.kanpaiCount + step,
  raisedBy:
    step > 0 ? [...review.raisedBy, userId].slice(0, RAISERS_NAMED) : without(review.raisedBy, userId),
});

export const isOpen = (report: Report, review: Review): boolean => report.rulings === review.rulings;

/** A guest may report again only once staff have ruled and the text has changed. */
export const mayReportAgain = (earlier: Report, review: Review): boolean =>
  !isOpen(earlier, review) && earlier.serial !== review.serial;

export function countReport(review: Review, { reason }: Report, step: 1 | -1): Review {
  const reports = { ...review.reports, [reason]: review.reports[reason] + step };
  return { ...review, reports, reported: awaitsRuling({ ...review, reports }) };
}

/** Hiding a review and letting it stand both close its reports, and let go of any text that its author took down. */
export function ruledOn(review: Review, hidden: boolean): Review {
  const text = review.withdrawn ? '' : review.text;
  const withdrawn = text === '' && !hidden;
  return { ...review, ...UNREPORTED, text, hidden, withdrawn, rulings: review.rulings + 1 };
}

export const erased = (review: Review): Review => ({ ...review, ...UNREPORTED, withdrawn: true });
