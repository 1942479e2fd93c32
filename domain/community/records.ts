import type { PlainDate } from '../time';

export const REPORT_REASONS = ['abuse', 'privacy', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export interface Author {
  /** The opaque `authorId`, never the user's id. */
  id: string;
  name: string;
}

/** All that anyone but its author may learn of a rating: no user id, and no time of day. */
export interface ReviewFace {
  id: string;
  /** Null for another guest's review from tonight, whose name would tell that they are in the bar. */
  author: Author | null;
  /** Null, with no stars, for the line that a reviewer writes about themselves. Only staff see that in a list. */
  sakeId: string | null;
  stars: number;
  text: string;
  /** The business day on which it was first written. */
  date: PlainDate;
  kanpaiCount: number;
}

export interface PublicReview extends ReviewFace {
  /** Whether the reader has raised a kanpai to it. */
  raised: boolean;
}

export interface ModeratedReview extends ReviewFace {
  hidden: boolean;
  /** How many guests have reported it since staff last ruled on it. */
  reports: Record<ReportReason, number>;
  /** A filtered word that the text may or may not be using, until staff rule. */
  doubtfulWord: string | null;
  /** Its author has taken it down. It is kept for staff until they rule on its reports. */
  withdrawn: boolean;
}

/** Kept for every rating that has published text or is hidden. Only the server reads it. */
export interface Review extends Omit<ModeratedReview, 'author'> {
  userId: string;
  authorId: string;
  authorName: string;
  /** Rises with every new text, which orders reviews without telling the time. */
  serial: number;
  /** The first guests to raise a kanpai, so that a page seldom has to look any up. */
  raisedBy: string[];
  /** Whether it awaits a ruling. Stored, so that staff can sort by it. */
  reported: boolean;
  /** How many times staff have ruled on it. */
  rulings: number;
}

/** What one guest did about another's review. */
export interface Reaction {
  userId: string;
  reviewId: string;
  reviewerId: string;
}

/** `serial` and `rulings` are the review's, as they were when it was reported. */
export interface Report extends Reaction, Pick<Review, 'serial' | 'rulings'> {
  reason: ReportReason;
}

/** Where a page ended, by value, so that paging goes on even if that review has gone. */
export type Cursor = Pick<Review, 'stars' | 'date' | 'serial'>;

export interface Page<Item, Next = Cursor> {
  reviews: Item[];
  next: Next | null;
}

export interface ReviewMark extends Cursor {
  id: string;
  sakeId: string;
}

/** All that a reviewer has in public, in brief, under their `authorId`. */
export interface Reviewer {
  name: string;
  lineId: string | null;
  marks: ReviewMark[];
}

export interface CommunityCollections {
  reviews: Review;
  /** The first page of each sake's newest reviews, under the sake's id. */
  reviewPacks: Page<Review>;
  /** The first page of everyone's reviews, as it is shown on one business day. */
  communityPack: Page<Review> & { day: PlainDate };
  reviewers: Reviewer;
  reviewCounter: { lastSerial: number };
  kanpais: Reaction;
  reports: Report;
  wordFilter: { words: string[] };
}
