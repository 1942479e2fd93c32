import { toHiragana, toKatakana, toRomaji } from 'wanakana';
import { PLACES } from '../catalogue/places';
import type { Brewery } from '../catalogue/records';
import { search } from '../search/search';
import { toHalfWidth } from '../text';
import type { Rating } from './records';
import { isDrunk, onePerSake, type JournalRow } from './rows';
import { TASTING_TERMS } from './tastingWords';

export const HISTORY_VIEWS = ['all', 'rated', 'unrated', 'scanned'] as const;
export type HistoryView = (typeof HISTORY_VIEWS)[number];

/** Scans have a view of their own: the others list only what was drunk. */
export function isInView(row: JournalRow, view: HistoryView): boolean {
  if (view === 'scanned' || !isDrunk(row)) return view === row.type;
  return view === 'all' || (view === 'rated') === (row.stars !== null);
}

export const UNDATED = 'undated';

/** Puts each business day before its rows, which must already be in order. */
export const withDayHeadings = (rows: readonly JournalRow[]): (string | JournalRow)[] =>
  rows.flatMap((row, index) =>
    row.businessDay === rows[index - 1]?.businessDay ? row : [row.businessDay ?? UNDATED, row],
  );

const foldedWritings = new WeakMap<JournalRow, string>();

/** All that the guest wrote or chose for a row. Rows are made anew when a rating changes, so it cannot go stale. */
function writingIn(row: JournalRow, rating: Rating | undefined): string {
  const known = foldedWritings.get(row);
  if (known !== undefined) return known;
  const { own, note } = row;
  const terms = [
    own?.prefecture && PLACES[own.prefecture],
    ...(rating?.words ?? []).map((word) => TASTING_TERMS[word]),
  ];
  const texts = [
    own?.name,
    own?.brewery,
    own?.place,
    note,
    rating?.text,
    ...terms.map((term) => term && `${term.nameJa} ${term.nameEn}`),
  ];
  const folded = toHalfWidth(texts.join(' ')).toLowerCase();
  foldedWritings.set(row, folded);
  return folded;
}

/** Finds listed sakes as Search does, and the guest's own writing in any script. Close spellings are a last resort. */
export function searchRows(
  text: string,
  rows: readonly JournalRow[],
  ratings: Readonly<Record<string, Rating>>,
  breweries: Readonly<Record<string, Brewery>>,
): readonly JournalRow[] {
  const typed = toHalfWidth(text).toLowerCase();
  if (typed === '') return rows;
  const words = typed
    .split(/\s+/)
    .map((word) => [...new Set([word, toHiragana(word), toKatakana(word), toRomaji(word)])].filter(Boolean));
  const isWritten = (row: JournalRow) => {
    const writing = writingIn(row, ratings[row.sake.id]);
    return words.every((spellings) => spellings.some((spelling) => writing.includes(spelling)));
  };

  const sakes = onePerSake(rows).flatMap(({ sake, listed }) => (listed ? sake : []));
  const { matches, approximate } = search(typed, sakes, breweries);
  const named = new Set(approximate && rows.some(isWritten) ? [] : matches);
  return rows.filter((row) => named.has(row.sake) || isWritten(row));
}
