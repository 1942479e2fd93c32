import type { Instant } from '../../time';
import { readBody } from './body';
import { columnsOf } from './columns';
import { doubtsAboutHeader, doubtsAboutRows, doubtsAboutWidth } from './doubts';
import { findList } from './findList';
import { recogniseHeadings } from './headings';
import { separateReadings } from './readings';
import { taxInNotes } from './tax';
import { ASSUMED_ML, namesSakes, type Sheet, type SheetChoices, type Table } from './types';

/** Reads a sake list as a person would. It has no entries until some column is known to hold the names. */
export function readSheet(tables: Table[], choices: SheetChoices, now: Instant): Sheet {
  const list = findList(tables, recogniseHeadings, choices.tableName);
  const columns = columnsOf(list, choices.columns);
  const body = columns.some(namesSakes) ? list : { ...list, lines: [], hiddenLines: [] };
  const read = readBody(body, columns, choices.servingMl ?? ASSUMED_ML, now);
  const { entries, adjustments } = separateReadings(read.entries);

  const sakeRows = new Set(entries.map(({ row }) => row));
  const sakes = body.lines.filter(({ number }) => sakeRows.has(number));
  const footnotes = body.lines.flatMap(({ number, cells }) => {
    const filled = cells.filter((cell) => /\p{L}/u.test(cell));
    return sakeRows.has(number) || filled.length > 1 ? [] : filled;
  });
  return {
    tableName: list.tableName,
    tableNames: list.tableNames,
    columns,
    pricesIncludeTax: choices.pricesIncludeTax ?? taxInNotes(list.titles, footnotes),
    servingMl: choices.servingMl,
    entries,
    problems: [
      ...doubtsAboutHeader(list, columns),
      ...doubtsAboutWidth(body.lines),
      ...read.problems,
      ...doubtsAboutRows(sakes, columns),
    ],
    adjustments: [...read.adjustments, ...adjustments],
  };
}
