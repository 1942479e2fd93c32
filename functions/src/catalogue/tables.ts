import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { MB, SHEET_LIMITS, type Table } from '../../../domain/catalogue/sheet/types';
import { refuse, Refused } from '../../../domain/refusal';
import { readWorkbook } from './workbook';

export interface SheetFile {
  name: string;
  bytes: Uint8Array;
}

/** What Excel saves a CSV file as, in Japan and in the West. */
const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp932', 'euc-jp', 'cp1252'];

function readCsv(bytes: Uint8Array): Table[] {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: SHEET_LIMITS.fileMb * MB,
  });
  const text = iconv.decode(bytes, encoding ?? refuse('file_garbled'));
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n').replace(/\n$/, ''));
  if (/[^\P{Cc}\t\r\n]|\ufffd/u.test(text)) refuse('file_garbled');
  // After a stray quotation mark, rows run into one another.
  const broken = errors.find(({ type }) => type === 'Quotes');
  if (broken) refuse('sheet_open_quote', { row: (broken.row ?? 0) + 1 });
  return [{ name: '', rows: data, hiddenRows: new Set(), hiddenColumns: new Set() }];
}

/** A CSV file or an XLSX workbook, as text in rows. */
export async function readTables({ name, bytes }: SheetFile): Promise<Table[]> {
  if (bytes.length > SHEET_LIMITS.fileMb * MB) refuse('file_too_large', { limit: SHEET_LIMITS.fileMb });
  if (/\.(csv|tsv|txt)$/i.test(name)) return readCsv(bytes);
  return readWorkbook(bytes).catch((error: unknown) => {
    throw error instanceof Refused ? error : new Refused({ code: 'file_unreadable' });
  });
}
