import { matchColumns } from './headings';
import { namesSakes, SHEET_LIMITS } from './types';
import { isBlank, plain, squeezed, tidy } from './words';

/** How far down a title, a date and a few remarks may push the header. */
const HEADER_WITHIN = 30;

export interface Header {
  headings: string[];
  /** The index of the first row beneath it. */
  bodyStart: number;
  /** Higher for a row that looks more like the header of a sake list; 0 if nothing in it is known. */
  score: number;
}

function scoreOf(headings: string[]): number {
  const matched = matchColumns(headings, () => []).filter(({ field }) => field);
  return matched.length + (matched.some(namesSakes) ? 0.5 : 0);
}

/** Joins a header of two lines, such as 価格 across 90ml and 180ml. A merged cell has its text in its first column. */
function joinLines(upper: string[], lower: string[]): string[] {
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) => {
    const [above = '', below = ''] = [upper[column], lower[column]];
    group = above || group;
    if (isBlank(below)) return above;
    return scoreOf([below]) > 0 ? `${below} (${group})` : `${group} (${below})`;
  });
}

const isUnit = (cell: string): boolean => /^(度|円|杯|年|yen|jpy|c)?$/.test(squeezed(cell));

/** A line belongs to the header if it has neither a name nor a figure: it holds units, groups or sub-headings. */
function continuesHeader(headings: string[], line: string[]): boolean {
  const nameColumns = matchColumns(headings, () => []).map(namesSakes);
  const isData = (cell: string, column: number) =>
    (nameColumns[column] && !isBlank(cell)) || /^[\d.,]+$/.test(plain(cell));
  return !line.some(isData) && (scoreOf(line) > 0 || line.every(isUnit));
}

/** Finds the header under any title. If no heading is known, it is the first row with several cells. */
export function findHeader(rows: string[][]): Header {
  const lines = rows.slice(0, HEADER_WITHIN).map((row) => row.slice(0, SHEET_LIMITS.columns).map(tidy));
  const scores = lines.map(scoreOf);
  const score = Math.max(0, ...scores);
  const firstWide = lines.findIndex((line) => line.filter(Boolean).length > 1);
  const at = score > 0 ? scores.indexOf(score) : Math.max(0, firstWide);
  const [above = [], line = [], below = []] = [lines[at - 1], lines[at], lines[at + 1]];

  const hasNames = (headings: string[]) => matchColumns(headings, () => []).some(namesSakes);
  if (!hasNames(line) && hasNames(above) && continuesHeader(above, line)) {
    return { headings: joinLines(above, line), bodyStart: at + 1, score };
  }
  if (hasNames(line) && continuesHeader(line, below)) {
    return { headings: joinLines(line, below), bodyStart: at + 2, score };
  }
  return { headings: line, bodyStart: at + 1, score };
}

/** A, B … Z, AA: how a spreadsheet names a column. */
export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
