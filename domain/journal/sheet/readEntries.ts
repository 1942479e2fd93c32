import { findList, type List } from '../../catalogue/sheet/findList';
import { isCaption, isDitto, isTotal } from '../../catalogue/sheet/marginalia';
import { readLightRich, readPrefecture, readSweetDry } from '../../catalogue/sheet/terms';
import type { Line, Table } from '../../catalogue/sheet/types';
import { excerpt, isFilled, isFormulaError, squeezed, tidy, unescaped } from '../../catalogue/sheet/words';
import { refuse } from '../../refusal';
import { lengthOf } from '../../text';
import type { PlainDate } from '../../time';
import type { DateOrder } from '../../writtenDate';
import { ENTRY_LIMITS, type EntryFields } from '../schemas';
import { dateOrderOf, pastDate, starsReader } from './cells';
import { columnOf, ROW_TYPES, type Column } from './columns';
import type { Remark, RemarkCode } from './types';

export interface SheetEntry {
  /** As the sheet gives it, if it is one of our own exports. */
  id: string;
  fields: EntryFields;
}

type Remarker = (code: RemarkCode, value: string) => void;

function recognise(heading: string) {
  const column = columnOf(heading);
  return column && (column === 'name' ? 'name' : 'other');
}

/** The lines that hold entries, with ditto marks filled in. */
function entryLines(
  { lines, hiddenLines, headings, topRows }: List,
  remarkOn: (row: number) => Remarker,
): Line[] {
  const headers = new Set(topRows.map(String));
  const hidden = new Set(hiddenLines);
  let above: string[] = [];
  return [...lines, ...hiddenLines]
    .sort((a, b) => a.number - b.number)
    .flatMap((line) => {
      const [first = '', ...rest] = line.cells.map(tidy).filter(Boolean);
      if (headers.has(String(line.cells)) || isTotal(first, rest)) return [];
      above = line.cells.map((cell, index) => (isDitto(cell) ? (above[index] ?? '') : cell));
      const leaveOut = (code: RemarkCode) => (remarkOn(line.number)(code, first), []);
      if (hidden.has(line)) return leaveOut('hidden_row');
      if (isCaption(first, rest)) return leaveOut('not_an_entry');
      if (line.cells.slice(headings.length).some(isFilled)) return leaveOut('extra_cells');
      return { number: line.number, cells: above };
    });
}

interface RowReader {
  cellsOf: (...columns: Column[]) => string[];
  remark: Remarker;
  dateOf: (cell: string) => PlainDate | null;
  starsOf: (cell: string) => number | null;
}

function fieldsOf({ cellsOf, remark, dateOf, starsOf }: RowReader): EntryFields {
  function within(limit: number, text = ''): string {
    if (lengthOf(text) <= limit) return text;
    remark('shortened', text);
    return Array.from(text).slice(0, limit).join('').trim();
  }
  function read<Value>(
    column: Column,
    reader: (cell: string) => Value | null | undefined,
    fault?: RemarkCode,
  ) {
    const [cell] = cellsOf(column);
    const value = cell === undefined ? null : (reader(cell) ?? null);
    if (cell !== undefined && value === null && fault) remark(fault, cell);
    return value;
  }
  const line = (text = '') => within(ENTRY_LIMITS.name, tidy(text));

  const score = read('stars', starsOf, 'not_stars');
  const stars = score ? Math.max(1, Math.round(score)) : null;
  if (score && stars !== score) remark('rounded', `${cellsOf('stars')[0]} → ${stars}`);
  return {
    sakeId: cellsOf('sakeId')[0] ?? null,
    // A brand and a product may have a column each, and the product may repeat the brand.
    name: line(cellsOf('name').reduce((whole, part) => (part.includes(whole) ? part : `${whole} ${part}`))),
    brewery: line(cellsOf('brewery')[0]),
    prefecture: read('prefecture', (cell) => readPrefecture(cell).value, 'not_prefecture'),
    sweetDry: read('sweetDry', (cell) => readSweetDry(cell).value),
    lightRich: read('lightRich', (cell) => readLightRich(cell).value),
    place: line(cellsOf('place')[0]),
    date: read('date', dateOf, 'not_date'),
    stars,
    note: within(ENTRY_LIMITS.note, cellsOf('note', 'review', 'words').join('\n')),
  };
}

/** Reads our own export, Untappd's, or any list with a column of names. */
export function readEntries(tables: Table[], chosenOrder: DateOrder | null, today: PlainDate) {
  const list = findList(tables, (headings) => headings.map(recognise));
  const columns = list.headings.map(columnOf);
  if (!columns.includes('name')) refuse('sheet_without_names');
  const cellsIn = ({ cells }: Line, ...wanted: Column[]) =>
    wanted
      .flatMap((column) =>
        cells.filter((cell, index) => columns[index] === column && isFilled(cell) && !isFormulaError(cell)),
      )
      .map((cell) => unescaped(cell.normalize('NFC').trim()));

  const drinkColumn = list.headings.findIndex((heading) => squeezed(heading) === 'beertype');
  function isTasting(line: Line): boolean {
    if (drinkColumn >= 0) return /^sake\b/i.test(tidy(line.cells[drinkColumn] ?? ''));
    const scanned = Object.values(ROW_TYPES.scanned).includes(cellsIn(line, 'type')[0] ?? '');
    return !scanned || cellsIn(line, 'note').length > 0;
  }

  const remarks: Remark[] = [];
  const remarkOn =
    (row: number): Remarker =>
    (code, value) =>
      remarks.push({ code, row, value: excerpt(value) });
  const lines = entryLines(list, remarkOn);
  const tastings = lines.filter(isTasting);
  const columnCells = (column: Column) => tastings.flatMap((line) => cellsIn(line, column).slice(0, 1));
  const { order, question: dateQuestion } = dateOrderOf(columnCells('date'), today);
  const readers = {
    dateOf: (cell: string) => pastDate(cell, chosenOrder ?? order, today),
    starsOf: starsReader(columnCells('stars')),
  };

  const entries: SheetEntry[] = [];
  for (const line of tastings) {
    const [remark, cellsOf] = [remarkOn(line.number), (...wanted: Column[]) => cellsIn(line, ...wanted)];
    if (cellsOf('name').length === 0) remark('no_name', line.cells.find(isFilled) ?? '');
    else entries.push({ id: cellsOf('id')[0] ?? '', fields: fieldsOf({ ...readers, cellsOf, remark }) });
  }
  const ignoredHeadings = list.headings.filter(
    (heading, index) => heading && !columns[index] && drinkColumn < 0,
  );
  return { entries, remarks, dateQuestion, ignoredHeadings, notTasted: lines.length - tastings.length };
}
