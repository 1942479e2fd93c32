import { compareText } from '../text';
import { REVIEWS_PER_PAGE } from './operations';
import type { Cursor, Page, Review, ReviewMark } from './records';
import { isListed } from './reviews';

/** Followers see this many of a reviewer's latest reviews. */
const MARKS_KEPT = 500;

export const NO_REVIEWS: Page<Review> = { reviews: [], next: null };

const cursorAt = ({ stars, date, serial }: Cursor): Cursor => ({ stars, date, serial });

export const newestFirst = (a: Cursor, b: Cursor): number =>
  compareText(b.date, a.date) || b.serial - a.serial;

/** The first page of a list that is in order, and which may go on beyond `next`. */
export function pageOf<Item extends Cursor>(sorted: Item[], next: Cursor | null = null): Page<Item> {
  const last = sorted.length > REVIEWS_PER_PAGE && sorted[REVIEWS_PER_PAGE - 1];
  return { reviews: sorted.slice(0, REVIEWS_PER_PAGE), next: last ? cursorAt(last) : next };
}

/** A pack holds every listed review down to its cursor, so one that loses a review is merely a shorter page. */
export function repacked({ reviews, next }: Page<Review>, id: string, review: Review | undefined) {
  const others = reviews.filter((other) => other.id !== id);
  const belongs = review && isListed(review) && (!next || newestFirst(review, next) <= 0);
  return pageOf(belongs ? [...others, review].sort(newestFirst) : others, next);
}

export function markOf(review: Review | undefined): ReviewMark | null {
  if (!review || !isListed(review)) return null;
  return { ...cursorAt(review), id: review.id, sakeId: review.sakeId };
}

export const remarked = (marks: ReviewMark[], id: string, mark: ReviewMark | null): ReviewMark[] =>
  marks
    .filter((other) => other.id !== id)
    .concat(mark ?? [])
    .sort(newestFirst)
    .slice(0, MARKS_KEPT);
