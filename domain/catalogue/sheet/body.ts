import type { Instant } from '../../time';
import { readEntry } from './entry';
import type { List } from './findList';
import { isCaption, isDitto, isTotal } from './marginalia';
import { kindNamed, kindOf, type Kind } from './otherWares';
import { Row } from './Row';
import { isSizeCaption } from './servingHeadings';
import { namesSakes, SHEET_LIMITS, type Column, type ProblemCode, type Sheet } from './types';
import { excerpt, isFilled, isFormulaError, tidy } from './words';

const wordingOf = (cells: string[]): string =>
  cells
    .map((cell) => cell.trim())
    .join('\t')
    .trimEnd();

/** A form is often numbered, and its formulas copied down, past the last sake. */
const isSpare = (cells: string[], columns: Column[]): boolean =>
  cells.every((cell, index) => {
    const column = columns[index];
    if (!cell.trim() || isDitto(cell)) return true;
    if (column && namesSakes(column)) return false;
    return isFormulaError(cell) || (column?.field ? cell === '0' : /^\d+$/.test(cell));
  });

/** Tells a list's sakes from whatever else is written among them. */
export function readBody(
  { topRows, lines, hiddenLines }: List,
  columns: Column[],
  defaultMl: number,
  now: Instant,
) {
  const result: Pick<Sheet, 'entries' | 'problems' | 'adjustments'> = {
    entries: [],
    problems: [],
    adjustments: [],
  };
  // A printed list repeats its header on every page.
  const headers = new Set(topRows.map(wordingOf));
  const headings = new Set(columns.flatMap(({ field, heading }) => (field ? heading : [])));
  const nameColumn = columns.findIndex(namesSakes);
  const above: string[] = [];
  let sizeCaption = '';
  let kindAbove: Kind = null;
  const unproven: Sheet['problems'] = [];
  // A hidden row may hold the cell that a merge or a ditto mark repeats.
  const body = [...lines, ...hiddenLines].sort((a, b) => a.number - b.number);
  const hidden = new Set(hiddenLines.map(({ number }) => number));

  for (const { number, cells: written } of body) {
    const [first = '', ...rest] = written
      .filter((cell) => cell && !isDitto(cell))
      .map(tidy)
      .filter(Boolean);
    const remark = (code: ProblemCode, text: string) => ({
      code,
      row: number,
      column: '',
      value: excerpt(text),
    });
    const leaveOut = (code: ProblemCode, text = first) => result.problems.push(remark(code, text));
    if (isTotal(first, rest) || headers.has(wordingOf(written)) || isSpare(written, columns)) continue;
    if (rest.length > 0 && headings.has(written[nameColumn] ?? '')) {
      leaveOut('second_list');
      break;
    }

    const cells = written.map((cell, column) => (isDitto(cell) ? (above[column] ?? '') : cell));
    const caption = isCaption(first, rest) && !written.some(isDitto);
    if (rest.length === 0) kindAbove = caption ? kindNamed(first) : null;
    if (caption && isSizeCaption(first)) sizeCaption = first;
    cells.forEach((cell, column) => (above[column] = caption ? cell || (above[column] ?? '') : cell));

    const name = cells[nameColumn] || first;
    if (hidden.has(number)) leaveOut('hidden_row', name);
    else if (caption) leaveOut('not_a_sake');
    else if (cells.slice(columns.length, SHEET_LIMITS.columns).some(isFilled)) leaveOut('extra_cells');
    else {
      const row = new Row(number, cells, columns, sizeCaption, result);
      const kind = kindOf(row, kindAbove);
      const entry = kind === 'other' ? null : readEntry(row, defaultMl, now);
      if (entry) result.entries.push(entry);
      else if (kind === 'other') leaveOut('other_ware', name);
      else leaveOut('no_name');
      if (entry && !kind) unproven.push(remark('perhaps_ware', name));
    }
  }
  // No list of dishes is complete, so where there are some, there may be more.
  if (result.problems.some(({ code }) => code === 'other_ware')) result.problems.push(...unproven);
  return result;
}
