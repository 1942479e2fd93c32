import type { Prefecture, Region } from '../catalogue/places';
import type { Style } from '../catalogue/vocabulary';
import type { Answers } from '../taste/taste';
import type { Instant, PlainDate } from '../time';
import type { TastingWord } from './tastingWords';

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

/** Something that a guest recorded for themselves. It is private, and counts for no badge or average. */
export interface OwnEntry {
  /** Null for a sake that the bar does not list, which the next five fields describe. */
  sakeId: string | null;
  name: string;
  brewery: string;
  prefecture: Prefecture | null;
  sweetDry: number | null;
  lightRich: number | null;
  place: string;
  date: PlainDate | null;
  /** A rating of the same sake takes their place. */
  stars: number | null;
  note: string;
  createdAt: Instant;
}

/** Written by its owner, one item at a time. */
export interface NotebookPage {
  userId: string;
  /** By id; null once deleted. */
  entries?: Record<string, OwnEntry | null>;
  /** Private notes, by the id of the history entry that each belongs to. */
  notes?: Record<string, string>;
  /** Tells the rules which item to check, since they cannot go through a map. */
  lastWritten?: string;
}

type ListName = 'wantToTry' | 'blockedAuthors' | 'followedAuthors' | 'finishedLessons';

/** Written by its owner, one listing at a time. The newest id is last. */
export interface PersonalLists extends Partial<Record<ListName, string[]>> {
  finderAnswers?: Answers;
}

/** One id put on a list, or taken off it. */
export interface Listing {
  list: ListName;
  itemId: string;
  listed: boolean;
}

export interface RatingParts {
  stars: number;
  text: string;
  words: TastingWord[];
}

export interface Rating extends RatingParts {
  id: string;
  userId: string;
  sakeId: string;
  hidden: boolean;
  /** A deleted rating stays as a marker, so that an older queued edit cannot bring it back. */
  deleted: boolean;
  /** The filtered word that keeps this text unpublished. The text is kept, so that its author can mend it. */
  blockedWord: string | null;
  /** The review that carries this rating to other guests and to staff. */
  reviewId: string | null;
  /** The number of the journal page that carries this rating to its author's phones; null until it is stored. */
  page: number | null;
  createdAt: Instant;
  updatedAt: Instant;
  partsUpdatedAt: Record<keyof RatingParts, Instant>;
}

export interface Score {
  ratingAvg: number;
  ratingCount: number;
  /** How many visible ratings gave one star, two stars and so on. */
  spread: number[];
  /** How many of them chose each tasting word. */
  words: Partial<Record<TastingWord, number>>;
  /** Rises when a review is written, changed or hidden, which tells an open list to fetch again. */
  revision: number;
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
  /** The badge as it was then. */
  earnedAs: Pick<BadgeDef, 'titleJa' | 'titleEn' | 'rule' | 'threshold'>;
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

/** What the server has recorded for a guest. New items go on the open page, whose id is the guest's. */
export interface JournalPage {
  userId: string;
  number: number;
  entries: Record<string, HistoryEntry>;
  /** By sake id. */
  ratings: Record<string, Rating>;
  /** Only on the open page, so that serving a glass rewrites one document. */
  progress: Progress | null;
}

export type OpenPage = JournalPage & { progress: Progress };

export interface JournalCollections {
  journals: JournalPage;
  notebooks: NotebookPage;
  lists: PersonalLists;
  ratings: Rating;
  scores: ScorePack;
  badgeDefs: { badges: BadgeDef[] };
  /** One for each sake that a guest has been served. */
  tastings: { userId: string; sakeId: string };
}
