import type { Region } from '../catalogue/places';
import type { Style } from '../catalogue/vocabulary';
import type { PlainDate } from '../time';
import type { Progress } from './records';

export interface Tasting {
  /** The guest has never been served this sake before. */
  first: boolean;
  style: Style | null;
  region: Region | null;
}

export const noProgress = (userId: string): Progress => ({
  userId,
  distinctSakes: 0,
  reviewsWritten: 0,
  visitDays: 0,
  lastVisitDay: null,
  regions: [],
  styles: [],
  badges: [],
});

const including = <Item>(items: Item[], item: Item | null): Item[] =>
  item === null || items.includes(item) ? items : [...items, item];

export const afterTasting = (progress: Progress, { first, style, region }: Tasting): Progress => ({
  ...progress,
  distinctSakes: progress.distinctSakes + Number(first),
  styles: including(progress.styles, style),
  regions: including(progress.regions, region),
});

/** Checking in again on the same business day is the same visit. */
export const afterVisit = (progress: Progress, businessDay: PlainDate): Progress =>
  progress.lastVisitDay !== null && businessDay <= progress.lastVisitDay
    ? progress
    : { ...progress, visitDays: progress.visitDays + 1, lastVisitDay: businessDay };
