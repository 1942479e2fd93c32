import type { User } from '../account/records';
import type { Rating } from '../journal/records';
import type { PlainDate } from '../time';
import type { Report, Review, ReviewFace } from './records';

export const NO_REPORTS: Review['reports'] = { abuse: 0, privacy: 0, spam: 0, other: 0 };
const UNREPORTED = { reported: false, reports: NO_REPORTS };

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
export const needsReview = ({ deleted, hidden, text, blockedWord }: Rating): boolean =>
  !deleted && (hidden || (text !== '' && blockedWord === null));

/** New text takes the fresh date and serial; a change of stars alone keeps the review's place. */
export function reviewOf(
  { userId, sakeId, stars, text, hidden }: Rating,
  { authorId, displayName }: User,
  stored: Review | undefined,
  fresh: Pick<Review, 'id' | 'date' | 'serial'>,
): Review {
  const { date, serial } = stored?.text === text ? stored : fresh;
  const standing = stored ?? { id: fresh.id, kanpaiCount: 0, rulings: 0, ...UNREPORTED };
  return {
    ...standing,
    userId,
    authorId,
    authorName: displayName,
    sakeId,
    stars,
    text,
    hidden,
    date,
    serial,
  };
}

export const isOpen = (report: Report, review: Review): boolean => report.rulings === review.rulings;

/** A guest may report again only once staff have ruled and the text has changed. */
export const mayReportAgain = (earlier: Report, review: Review): boolean =>
  !isOpen(earlier, review) && earlier.serial !== review.serial;

export const hasReports = ({ reports }: Pick<Review, 'reports'>): boolean =>
  Object.values(reports).some((count) => count > 0);

export function countReport(review: Review, { reason }: Report, step: 1 | -1): Review {
  const reports = { ...review.reports, [reason]: review.reports[reason] + step };
  return { ...review, reports, reported: hasReports({ reports }) };
}

/** Hiding a review and letting it stand both close its reports. */
export const ruledOn = (review: Review, hidden: boolean): Review => ({
  ...review,
  ...UNREPORTED,
  hidden,
  rulings: review.rulings + 1,
});
