import { unzipSync } from 'fflate';
import readExcelFile, { type SheetData } from 'read-excel-file/universal';
import { HEADER_WITHIN } from '../../../domain/catalogue/sheet/layout';
import { DITTO } from '../../../domain/catalogue/sheet/marginalia';
import { MB, SHEET_LIMITS, type Table } from '../../../domain/catalogue/sheet/types';
import { refuse } from '../../../domain/refusal';
import { surveyWorkbook, type SheetSurvey } from './workbookSurvey';

/** A row takes about this many cells' worth of memory, however few it has. */
const NARROWEST_ROW = 20;

/** Adds up the sizes in the archive's directory, without unpacking anything. */
function unpackedSize(archive: Uint8Array): number {
  let size = 0;
  unzipSync(archive, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

/** How many cells a sheet takes to read, and the one that is most to blame. */
function spanOf({ name: sheet, lowest, rightmost, lastRow }: SheetSurvey) {
  const cells = (lowest.row + 1) * Math.max(rightmost.column + 1, NARROWEST_ROW);
  if (lastRow > cells) return { sheet, cells: lastRow, cell: `A${lastRow}` };
  return { sheet, cells, cell: (rightmost.column < SHEET_LIMITS.columns ? lowest : rightmost).name };
}

/** read-excel-file builds every blank cell up to the furthest filled one, so one stray cell could take all memory. */
function checkSpan(sheets: SheetSurvey[]): void {
  const spans = sheets.map(spanOf);
  if (spans.reduce((sum, { cells }) => sum + cells, 0) <= SHEET_LIMITS.cells) return;
  const { sheet, cell } = spans.reduce((widest, span) => (span.cells > widest.cells ? span : widest));
  refuse('workbook_far_cell', { sheet, cell });
}

/** Saves reading a workbook in which whichever sheet staff chose would be refused. */
function checkLength(sheets: SheetSurvey[]): void {
  const limit = SHEET_LIMITS.rows;
  if (sheets.length === 0) refuse('sheet_empty');
  if (sheets.every(({ filledRows }) => filledRows > limit + HEADER_WITHIN))
    refuse('sheet_too_long', { limit });
}

function rowsOf(data: SheetData, { errors, merges }: SheetSurvey): string[][] {
  const rows = data.map((row) =>
    row.map((cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''))),
  );
  for (const { at, text } of errors) (rows[at.row] ??= [])[at.column] = text;
  // A cell merged down several rows says what ditto marks would.
  for (const { from, to } of merges) {
    if (!rows[from.row]?.[from.column]) continue;
    rows.slice(from.row + 1, to.row + 1).forEach((row) => (row[from.column] = DITTO));
  }
  const length = rows.reduce((widest, row) => Math.max(widest, row.length), 0);
  return Array.from(rows, (row = []) => Array.from({ length }, (_, column) => row[column] ?? ''));
}

/** A workbook's sheets, as its owner sees them. */
export async function readWorkbook(bytes: Uint8Array): Promise<Table[]> {
  const limit = SHEET_LIMITS.unpackedMb;
  if (unpackedSize(bytes) > limit * MB) refuse('workbook_too_large', { limit });
  const surveys = surveyWorkbook(bytes);
  const shown = surveys.filter(({ hidden, filledRows }) => !hidden && filledRows > 0);
  checkLength(shown);
  checkSpan(surveys);
  const sheets = new Map((await readExcelFile(bytes)).map(({ sheet, data }) => [sheet, data]));
  return shown.map((survey) => {
    const { name, hiddenRows, hiddenColumns } = survey;
    return { name, hiddenRows, hiddenColumns, rows: rowsOf(sheets.get(name) ?? [], survey) };
  });
}
