import { compareText } from '../text';
import type { PlainDate } from '../time';
import type { HistoryEntry, Rating } from './records';

export const HISTORY_VIEWS = ['all', 'rated', 'unrated', 'scanned'] as const;
export type HistoryView = (typeof HISTORY_VIEWS)[number];

/** Scans have a view of their own: the others list only what was drunk. */
export function isInView({ type }: HistoryEntry, rating: Rating | undefined, view: HistoryView): boolean {
  if (view === 'scanned' || type === 'scanned') return view === type;
  return view === 'all' || (view === 'rated') === (rating !== undefined);
}

/** Puts each business day before its entries, which must already be in order. */
export const withDayHeadings = (entries: readonly HistoryEntry[]): (PlainDate | HistoryEntry)[] =>
  entries.flatMap((entry, index) =>
    entry.businessDay === entries[index - 1]?.businessDay ? [entry] : [entry.businessDay, entry],
  );

/** By day first, since a glass served after the cut-off still belongs to the night it was ordered. */
export function newestFirst(a: HistoryEntry, b: HistoryEntry): number {
  return compareText(b.businessDay, a.businessDay) || b.at - a.at || compareText(a.id, b.id);
}
