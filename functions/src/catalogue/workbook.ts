import { unzipSync } from 'fflate';
import readExcelFile, { type SheetData } from 'read-excel-file/universal';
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

const spanOf = ({ lowest, rightmost }: SheetSurvey): number =>
  (lowest.row + 1) * Math.max(rightmost.column + 1, NARROWEST_ROW);

/** read-excel-file builds every blank cell up to the furthest filled one, so one stray cell could take all memory. */
function checkSpan(sheets: SheetSurvey[]): void {
  if (sheets.reduce((sum, sheet) => sum + spanOf(sheet), 0) <= SHEET_LIMITS.cells) return;
  const { name, lowest, rightmost } = sheets.reduce((a, b) => (spanOf(b) > spanOf(a) ? b : a));
  const furthest = rightmost.column < SHEET_LIMITS.columns ? lowest : rightmost;
  refuse('workbook_far_cell', { sheet: name, cell: furthest.name });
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
  checkSpan(surveys);
  const sheets = new Map((await readExcelFile(bytes)).map(({ sheet, data }) => [sheet, data]));
  return surveys
    .filter(({ hidden }) => !hidden)
    .map((survey) => ({ name: survey.name, rows: rowsOf(sheets.get(survey.name) ?? [], survey) }));
}
