import { refuse } from '../../refusal';
import { findHeader, type Header, type Recogniser } from './layout';
import { SHEET_LIMITS, type Line, type Table } from './types';
import { isFilled } from './words';

export interface List extends Header, Pick<Table, 'hiddenColumns'> {
  tableName: string;
  tableNames: string[];
  /** The header's rows, and any title above them. */
  topRows: string[][];
  /** Those of their cells that are no heading. */
  titles: string[];
  lines: Line[];
  /** Those that the owner hid or filtered away. */
  hiddenLines: Line[];
}

const shownRows = ({ rows, hiddenRows }: Table): string[][] =>
  rows.map((cells, index) => (hiddenRows.has(index) ? [] : cells));

function linesOf(rows: string[][], bodyStart: number): Line[] {
  const lines: Line[] = [];
  rows.forEach((cells, index) => {
    if (index >= bodyStart && cells.some(isFilled)) lines.push({ number: index + 1, cells });
    if (lines.length > SHEET_LIMITS.rows) refuse('sheet_too_long', { limit: SHEET_LIMITS.rows });
  });
  return lines;
}

/** The list on the sheet that was chosen, or else on the one with the most headings that are recognised. */
export function findList(allTables: Table[], recognise: Recogniser, tableName: string | null = null): List {
  const tables = allTables.filter(({ rows }) => rows.some((cells) => cells.some(isFilled)));
  if (tables.length === 0) refuse('sheet_empty');
  const named = tables.filter(({ name }) => name === tableName);
  const { table, header } = (named.length > 0 ? named : tables)
    .map((each) => ({ table: each, header: findHeader(shownRows(each), recognise) }))
    .reduce((best, each) => (each.header.score > best.header.score ? each : best));

  const lines = linesOf(table.rows, header.bodyStart);
  if (lines.length === 0) refuse('sheet_empty');
  const isHidden = ({ number }: Line) => table.hiddenRows.has(number - 1);
  const topRows = shownRows(table).slice(0, header.bodyStart);
  return {
    ...header,
    tableName: table.name,
    tableNames: tables.map(({ name }) => name),
    topRows,
    titles: topRows
      .flat()
      .filter((cell) => !header.headings.some((heading) => heading.includes(cell.trim()))),
    lines: lines.filter((line) => !isHidden(line)),
    hiddenLines: lines.filter(isHidden),
    hiddenColumns: table.hiddenColumns,
  };
}
