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
  sakeId: string;
  stars: number;
  text: string;
  /** The business day on which the text was last changed. */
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
}

/** Kept for every rating that has published text or is hidden. Only the server reads it. */
export interface Review extends Omit<ModeratedReview, 'author'> {
  userId: string;
  authorId: string;
  authorName: string;
  /** Rises with every new text, which orders reviews without telling the time. */
  serial: number;
  /** Whether any report is open. Stored, so that staff can sort by it. */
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

export interface CommunityCollections {
  reviews: Review;
  reviewCounter: { lastSerial: number };
  kanpais: Reaction;
  reports: Report;
  wordFilter: { words: string[] };
}
