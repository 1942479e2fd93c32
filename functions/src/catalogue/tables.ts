import Encoding from 'encoding-japanese';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';
import { MB, SHEET_LIMITS, type Table } from '../../../domain/catalogue/sheet/types';
import { refuse, Refused } from '../../../domain/refusal';

export interface SheetFile {
  name: string;
  bytes: Uint8Array;
}

function readCsv(bytes: Uint8Array): Table[] {
  const text = Encoding.convert(bytes, { to: 'UNICODE', type: 'string' });
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n').replace(/\n$/, ''));
  // One control character spoils the decoding of the whole file.
  if (/[^\P{Cc}\t\r\n]/u.test(text)) refuse('file_garbled');
  // After a stray quotation mark, rows run into one another.
  const broken = errors.find(({ type }) => type === 'Quotes');
  if (broken) refuse('sheet_open_quote', { row: (broken.row ?? 0) + 1 });
  return [{ name: '', rows: data }];
}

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

async function readXlsx(bytes: Uint8Array): Promise<Table[]> {
  const limit = SHEET_LIMITS.unpackedMb;
  if (unpackedSize(bytes) > limit * MB) refuse('workbook_too_large', { limit });
  const sheets = await readWorkbook(bytes);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) =>
      row.map((cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''))),
    ),
  }));
}

/** A CSV file or an XLSX workbook, as text in rows. */
export async function readTables({ name, bytes }: SheetFile): Promise<Table[]> {
  if (bytes.length > SHEET_LIMITS.fileMb * MB) refuse('file_too_large', { limit: SHEET_LIMITS.fileMb });
  if (/\.(csv|tsv|txt)$/i.test(name)) return readCsv(bytes);
  return readXlsx(bytes).catch((error: unknown) => {
    throw error instanceof Refused ? error : new Refused({ code: 'file_unreadable' });
  });
}
