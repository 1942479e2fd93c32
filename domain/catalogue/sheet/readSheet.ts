import { refuse } from '../../refusal';
import { readEntry } from './entry';
import { matchColumns, saysTaxIncluded } from './headings';
import { columnLetter, findHeader } from './layout';
import { isCaption, isDitto, isTotal } from './marginalia';
import { excerpt, Row } from './Row';
import { namesSakes, SHEET_LIMITS, type Column, type Sheet, type SheetChoices, type Table } from './types';
import { isBlank, tidy } from './words';

const SAMPLED_ROWS = 50;

interface Line {
  number: number;
  cells: string[];
}

const isFilled = (cell: string): boolean => cell !== '' && !isBlank(cell);

/** The sheet that staff chose, or else the one that looks most like a sake list. */
function chooseTable(tables: Table[], name: string | null) {
  const named = tables.filter((table) => table.name === name);
  return (named.length > 0 ? named : tables)
    .map((table) => ({ ...table, ...findHeader(table.rows) }))
    .reduce((best, table) => (table.score > best.score ? table : best));
}

function columnsOf(headings: string[], body: Line[], choices: SheetChoices): Column[] {
  const valuesOf = (column: number) =>
    body.slice(0, SAMPLED_ROWS).flatMap(({ cells }) => cells.slice(column, column + 1).filter(isFilled));
  const matches = choices.columns ?? matchColumns(headings, valuesOf);
  return headings.map((heading, index) => ({
    field: null,
    servingMl: null,
    ...matches[index],
    heading: excerpt(heading) || columnLetter(index),
    sample: excerpt(valuesOf(index)[0] ?? ''),
  }));
}

function taxSaidBy(texts: string[]): boolean | null {
  const said = new Set(texts.map(saysTaxIncluded));
  return said.has(true) === said.has(false) ? null : said.has(true);
}

function readBody(body: Line[], columns: Column[], headerLines: string[][], defaultMl: number) {
  const result: Pick<Sheet, 'entries' | 'problems' | 'adjustments'> = {
    entries: [],
    problems: [],
    adjustments: [],
  };
  // A printed list repeats its header on every page.
  const headers = new Set(headerLines.map((cells) => cells.join()));
  let above: string[] = [];

  for (const { number, cells: written } of body) {
    const cells = written.map((cell, column) => (isDitto(cell) ? (above[column] ?? '') : cell));
    above = cells;
    const [first = '', ...rest] = cells.map(tidy).filter(Boolean);
    const leaveOut = (code: 'not_a_sake' | 'extra_cells' | 'no_name') =>
      result.problems.push({ code, row: number, column: '', value: excerpt(first) });

    if (isTotal(first, rest) || headers.has(cells.join())) continue;
    if (isCaption(first, rest)) leaveOut('not_a_sake');
    else if (cells.slice(columns.length, SHEET_LIMITS.columns).some(isFilled)) leaveOut('extra_cells');
    else {
      const entry = readEntry(new Row(number, cells, columns, result), defaultMl);
      if (entry) result.entries.push(entry);
      else leaveOut('no_name');
    }
  }
  return result;
}

/** Reads a sake list as a person would. It has no entries until some column is known to hold the names. */
export function readSheet(allTables: Table[], choices: SheetChoices): Sheet {
  const tables = allTables.filter(({ rows }) => rows.some((cells) => cells.some(isFilled)));
  if (tables.length === 0) refuse('sheet_empty');
  const { name, rows, headings, bodyStart } = chooseTable(tables, choices.tableName);
  const body = rows.flatMap((cells, index) =>
    index >= bodyStart && cells.some(isFilled) ? { number: index + 1, cells } : [],
  );
  if (body.length === 0) refuse('sheet_empty');
  if (body.length > SHEET_LIMITS.rows) refuse('sheet_too_long', { limit: SHEET_LIMITS.rows });

  const headerLines = rows.slice(0, bodyStart);
  const columns = columnsOf(headings, body, choices);
  const prices = columns.filter(({ field }) => field === 'price');
  return {
    tableName: name,
    tableNames: tables.map((table) => table.name),
    columns,
    pricesIncludeTax:
      choices.pricesIncludeTax ??
      taxSaidBy(prices.map(({ heading }) => heading)) ??
      taxSaidBy(headerLines.slice(0, -1).flat()),
    ...readBody(columns.some(namesSakes) ? body : [], columns, headerLines, choices.servingMl),
  };
}
