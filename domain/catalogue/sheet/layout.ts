import { matchColumns } from './headings';
import { isDitto } from './marginalia';
import { namesSakes, SHEET_LIMITS } from './types';
import { isBlank, plain, squeezed, tidy } from './words';

/** How far down a title, a date and a few remarks may push the header. */
export const HEADER_WITHIN = 30;

export interface Header {
  headings: string[];
  /** The index of the first row beneath it. */
  bodyStart: number;
  /** Higher for a row that looks more like the header of a sake list; 0 if nothing in it is known. */
  score: number;
  /** The index of a lesser header further up, which starts a list of its own, or -1. */
  earlierHeader: number;
}

const matchesOf = (headings: string[]) => matchColumns(headings, () => []);
const isKnown = (headings: string[]): boolean => matchesOf(headings).some(({ field }) => field);
const hasNames = (headings: string[]): boolean => matchesOf(headings).some(namesSakes);
const widthOf = (line: string[]): number => line.filter(Boolean).length;
const isWide = (line: string[] = []): boolean => widthOf(line) > 1;

function scoreOf(headings: string[], linesAbove: string[][]): number {
  const matched = matchesOf(headings).filter(({ field }) => field);
  if (matched.some(namesSakes)) return matched.length + 0.5;
  // One known word, under rows that are as full, stands in the notes of a list with no header.
  return matched.length === 1 && linesAbove.some((line) => widthOf(line) >= widthOf(headings))
    ? 0
    : matched.length;
}

/** Joins a header of two lines, such as 価格 across 90ml and 180ml. A merged cell has its text in its first column. */
function joinLines(upper: string[], lower: string[]): string[] {
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) => {
    const [above = '', below = ''] = [upper[column], lower[column]];
    group = above || group;
    if (isBlank(below)) return above;
    return isKnown([below]) ? `${below} (${group})` : `${group} (${below})`;
  });
}

const isUnit = (cell: string): boolean => /^(度|円|杯|年|yen|jpy|c)?$/.test(squeezed(cell));

/** A line belongs to the header if it has neither a name nor a figure: it holds units, groups or sub-headings. */
function continuesHeader(headings: string[], line: string[]): boolean {
  const nameColumns = matchesOf(headings).map(namesSakes);
  const isData = (cell: string, column: number) =>
    (nameColumns[column] && !isBlank(cell)) || /^[\d.,]+$/.test(plain(cell));
  return !line.some(isData) && (isKnown(line) || line.every(isUnit));
}

/** Finds the header under any title. If no heading is known, it is the first row with several cells. */
export function findHeader(rows: string[][]): Header {
  const lines = rows
    .slice(0, HEADER_WITHIN)
    .map((row) => row.slice(0, SHEET_LIMITS.columns).map((cell) => (isDitto(cell) ? '' : tidy(cell))));
  const scores = lines.map((line, index) => scoreOf(line, lines.slice(0, index)));
  const score = Math.max(0, ...scores);
  const at = score > 0 ? scores.indexOf(score) : Math.max(0, lines.findIndex(isWide));
  const [above = [], line = [], below = []] = [lines[at - 1], lines[at], lines[at + 1]];

  const earlierHeader = lines.findIndex(
    (cells, index) => index < at - 1 && isWide(cells) && hasNames(cells) && isWide(lines[index + 1]),
  );
  const header = { headings: line, bodyStart: at + 1, score, earlierHeader };

  if (!hasNames(line) && hasNames(above) && continuesHeader(above, line)) {
    return { ...header, headings: joinLines(above, line) };
  }
  if (hasNames(line) && continuesHeader(line, below)) {
    return { ...header, headings: joinLines(line, below), bodyStart: at + 2 };
  }
  return header;
}

/** A, B … Z, AA: how a spreadsheet names a column. */
export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
