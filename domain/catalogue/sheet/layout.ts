import { isDitto } from './marginalia';
import { SHEET_LIMITS } from './types';
import { isBlank, plain, squeezed, tidy } from './words';

/** How far down a title, a date and a few remarks may push the header. */
export const HEADER_WITHIN = 30;

/** Of each cell in a row, whether it could head the names, something else that the list holds, or nothing. */
export type Recogniser = (headings: string[]) => ('name' | 'other' | null)[];

export interface Header {
  headings: string[];
  /** The index of the first row beneath it. */
  bodyStart: number;
  /** Higher for a row that looks more like a header; 0 if nothing in it is known. */
  score: number;
  /** The index of a lesser header further up, which starts a list of its own, or -1. */
  earlierHeader: number;
}

/** A row that may be the header, or a part of it. */
interface TopRow {
  cells: string[];
  /** How many of its cells are recognised. */
  known: number;
  nameColumns: number[];
}

const NO_ROW: TopRow = { cells: [], known: 0, nameColumns: [] };

const hasNames = ({ nameColumns }: TopRow): boolean => nameColumns.length > 0;
const widthOf = ({ cells }: TopRow): number => cells.filter(Boolean).length;
const isWide = (row = NO_ROW): boolean => widthOf(row) > 1;

function scoreOf(row: TopRow, rowsAbove: TopRow[]): number {
  if (hasNames(row)) return row.known + 0.5;
  // Known words under rows that are as full stand in the notes of a list, unless they outnumber those rows' own.
  const fuller = rowsAbove.filter((above) => widthOf(above) >= widthOf(row));
  return fuller.some(({ known }) => row.known <= Math.max(1, known)) ? 0 : row.known;
}

/** Joins a header of two rows, such as 価格 across 90ml and 180ml. A merged cell has its text in its first column. */
function joinRows(upper: string[], lower: string[], recognise: Recogniser): string[] {
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) => {
    const [above = '', below = ''] = [upper[column], lower[column]];
    group = above || group;
    if (isBlank(below)) return above;
    if (!group) return below;
    return recognise([below])[0] ? `${below} (${group})` : `${group} (${below})`;
  });
}

const isUnit = (cell: string): boolean => /^(度|円|杯|本|年|ml|yen|jpy|c)?$/.test(squeezed(cell));

/** A row belongs to the header if it has neither a name nor a figure: it holds units, groups or sub-headings. */
function continuesHeader({ nameColumns }: TopRow, { cells, known }: TopRow): boolean {
  const isData = (cell: string, column: number) =>
    (nameColumns.includes(column) && !isBlank(cell)) || /^[\d.,]+$/.test(plain(cell));
  return nameColumns.length > 0 && !cells.some(isData) && (known > 0 || cells.every(isUnit));
}

/** Words such as 仕入 and 販売 that stand over some of the headings. A title starts further left; a date or a note is no group. */
function groupsOver({ cells, nameColumns }: TopRow, above: TopRow): string[] {
  const groups = above.cells.map((cell, column) =>
    cells[column] && column > Math.max(0, ...nameColumns) ? cell : '',
  );
  return groups.some((group) => /\d{4}|\d[/月]|[:※*]|です|ます|.{20}/.test(plain(group))) ? [] : groups;
}

/** Finds the header under any title. If no heading is known, it is the first row with several cells. */
export function findHeader(allRows: string[][], recognise: Recogniser): Header {
  const rows = allRows.slice(0, HEADER_WITHIN).map((written): TopRow => {
    const cells = written.slice(0, SHEET_LIMITS.columns).map((cell) => (isDitto(cell) ? '' : tidy(cell)));
    const kinds = recognise(cells);
    const nameColumns = kinds.flatMap((kind, column) => (kind === 'name' ? column : []));
    return { cells, known: kinds.filter(Boolean).length, nameColumns };
  });
  const scores = rows.map((row, index) => scoreOf(row, rows.slice(0, index)));
  const score = Math.max(0, ...scores);
  const at = score > 0 ? scores.indexOf(score) : Math.max(0, rows.findIndex(isWide));
  const [above = NO_ROW, row = NO_ROW, below = NO_ROW] = [rows[at - 1], rows[at], rows[at + 1]];

  const earlierHeader = rows.findIndex(
    (other, index) => index < at - 1 && isWide(other) && hasNames(other) && isWide(rows[index + 1]),
  );
  const headerOf = (upper: string[], lower: TopRow, bodyStart: number): Header => ({
    headings: joinRows(upper, lower.cells, recognise),
    bodyStart,
    score,
    earlierHeader,
  });

  if (!hasNames(row)) return headerOf(continuesHeader(above, row) ? above.cells : [], row, at + 1);
  if (widthOf(below) > 0 && continuesHeader(row, below)) return headerOf(row.cells, below, at + 2);
  return headerOf(groupsOver(row, above), row, at + 1);
}

/** A, B … Z, AA: how a spreadsheet names a column. */
export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
