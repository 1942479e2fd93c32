import { refuse } from '../../refusal';
import { readBody } from './body';
import { doubtsAboutHeader, doubtsAboutRows, doubtsAboutWidth } from './doubts';
import { matchColumns, saysTaxIncluded } from './headings';
import { columnLetter, findHeader } from './layout';
import { isDitto } from './marginalia';
import {
  namesSakes,
  SHEET_LIMITS,
  type Column,
  type Line,
  type Sheet,
  type SheetChoices,
  type Table,
} from './types';
import { excerpt, isFilled } from './words';

const SAMPLED_ROWS = 50;

/** The sheet that staff chose, or else the one that looks most like a sake list. */
function chooseTable(tables: Table[], name: string | null) {
  const named = tables.filter((table) => table.name === name);
  return (named.length > 0 ? named : tables)
    .map((table) => ({ ...table, ...findHeader(table.rows) }))
    .reduce((best, table) => (table.score > best.score ? table : best));
}

function linesOf(rows: string[][], bodyStart: number): Line[] {
  const lines: Line[] = [];
  rows.forEach((cells, index) => {
    if (index >= bodyStart && cells.some(isFilled)) lines.push({ number: index + 1, cells });
    if (lines.length > SHEET_LIMITS.rows) refuse('sheet_too_long', { limit: SHEET_LIMITS.rows });
  });
  return lines;
}

function columnsOf(headings: string[], body: Line[], choices: SheetChoices): Column[] {
  const valuesOf = (column: number) =>
    body
      .slice(0, SAMPLED_ROWS)
      .map(({ cells }) => cells[column] ?? '')
      .filter((cell) => isFilled(cell) && !isDitto(cell));
  const isUsed = (column: number) => headings[column] || body.some(({ cells }) => cells[column]);
  let width = headings.length;
  while (width > 0 && !isUsed(width - 1)) width -= 1;

  const matches = choices.columns ?? matchColumns(headings, valuesOf);
  const taxes = headings.map((heading, index) =>
    matches[index]?.field === 'price' ? saysTaxIncluded(heading) : null,
  );
  const taxesDiffer = taxes.includes(true) && taxes.includes(false);
  return headings.slice(0, width).map((heading, index) => ({
    field: null,
    servingMl: null,
    ...matches[index],
    heading: excerpt(heading) || columnLetter(index),
    sample: excerpt(valuesOf(index)[0] ?? ''),
    includesTax: taxesDiffer ? (taxes[index] ?? null) : null,
  }));
}

function taxSaidBy(texts: string[]): boolean | null {
  const said = new Set(texts.map(saysTaxIncluded));
  return said.has(true) === said.has(false) ? null : said.has(true);
}

/** Reads a sake list as a person would. It has no entries until some column is known to hold the names. */
export function readSheet(allTables: Table[], choices: SheetChoices): Sheet {
  const tables = allTables.filter(({ rows }) => rows.some((cells) => cells.some(isFilled)));
  if (tables.length === 0) refuse('sheet_empty');
  const chosen = chooseTable(tables, choices.tableName);
  const { name, rows, headings, bodyStart } = chosen;
  const lines = linesOf(rows, bodyStart);
  if (lines.length === 0) refuse('sheet_empty');

  const headerLines = rows.slice(0, bodyStart);
  const columns = columnsOf(headings, lines, choices);
  const body = columns.some(namesSakes) ? lines : [];
  const { entries, problems, adjustments } = readBody(body, columns, headerLines, choices.servingMl);
  const sakeRows = new Set(entries.map(({ row }) => row));
  const sakes = body.filter(({ number }) => sakeRows.has(number));
  const prices = columns.filter(({ field }) => field === 'price');
  const captions = problems.flatMap(({ code, value }) => (code === 'not_a_sake' ? value : []));
  return {
    tableName: name,
    tableNames: tables.map((table) => table.name),
    columns,
    pricesIncludeTax:
      choices.pricesIncludeTax ??
      taxSaidBy(prices.map(({ heading }) => heading)) ??
      taxSaidBy([...headerLines.slice(0, -1).flat(), ...captions]),
    entries,
    problems: [
      ...doubtsAboutHeader(chosen, columns),
      ...doubtsAboutWidth(body),
      ...problems,
      ...doubtsAboutRows(sakes, columns),
    ],
    adjustments,
  };
}
