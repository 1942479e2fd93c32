import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import { MB, SHEET_LIMITS, type Table } from '../../../domain/catalogue/sheet/types';
import { refuse, Refused } from '../../../domain/refusal';
import { readWorkbook } from './workbook';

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

/** A CSV file or an XLSX workbook, as text in rows. */
export async function readTables({ name, bytes }: SheetFile): Promise<Table[]> {
  if (bytes.length > SHEET_LIMITS.fileMb * MB) refuse('file_too_large', { limit: SHEET_LIMITS.fileMb });
  if (/\.(csv|tsv|txt)$/i.test(name)) return readCsv(bytes);
  return readWorkbook(bytes).catch((error: unknown) => {
    throw error instanceof Refused ? error : new Refused({ code: 'file_unreadable' });
  });
}
