import type { Region } from '../catalogue/places';
import type { Style } from '../catalogue/vocabulary';
import type { Instant, PlainDate } from '../time';

export interface HistoryEntry {
  id: string;
  userId: string;
  sakeId: string;
  type: 'served' | 'scanned';
  orderLineId: string | null;
  /** Null for a scan. */
  serving: { servingMl: number; qty: number } | null;
  businessDay: PlainDate;
  at: Instant;
}

/** Written by its owner, under the id of the history entry that it belongs to. */
export interface PrivateNote {
  userId: string;
  text: string;
}

/** Written by its owner, one listing at a time. The newest id is last. */
export interface PersonalLists {
  wantToTry?: string[];
  blockedAuthors?: string[];
}

/** One id put on a list, or taken off it. */
export interface Listing {
  list: keyof PersonalLists;
  itemId: string;
  listed: boolean;
}

export interface Rating {
  id: string;
  userId: string;
  sakeId: string;
  stars: number;
  text: string;
  hidden: boolean;
  /** A deleted rating stays as a marker, so that an older queued edit cannot bring it back. */
  deleted: boolean;
  /** The filtered word that keeps this text unpublished. The text is kept, so that its author can mend it. */
  blockedWord: string | null;
  /** The review that carries this rating to other guests and to staff. */
  reviewId: string | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Score {
  ratingAvg: number;
  ratingCount: number;
  /** How many visible ratings gave one star, two stars and so on. */
  spread: number[];
}

/** The scores of the sakes in the catalogue pack of the same id. */
export interface ScorePack {
  sakes: Record<string, Score>;
}

export const BADGE_RULES = [
  'distinct_sakes',
  'reviews_written',
  'visits',
  'regions_tried',
  'styles_tried',
] as const;
export type BadgeRule = (typeof BADGE_RULES)[number];

export interface BadgeDef {
  id: string;
  code: string;
  titleJa: string;
  titleEn: string;
  rule: BadgeRule;
  threshold: number;
  /** No longer awarded. Badges are never deleted, because those who earned one keep it. */
  retired: boolean;
}

export interface UserBadge {
  userId: string;
  badgeId: string;
  earnedAt: Instant;
}

/** Running counts, so that serving a guest costs the same however long their history is. */
export interface Progress {
  userId: string;
  distinctSakes: number;
  reviewsWritten: number;
  visitDays: number;
  lastVisitDay: PlainDate | null;
  regions: Region[];
  styles: Style[];
  badges: UserBadge[];
}

export interface JournalCollections {
  history: HistoryEntry;
  notes: PrivateNote;
  lists: PersonalLists;
  ratings: Rating;
  scores: ScorePack;
  badgeDefs: { badges: BadgeDef[] };
  progress: Progress;
  /** One for each sake that a guest has been served. */
  tastings: { userId: string; sakeId: string };
}
