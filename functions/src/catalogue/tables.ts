import { isUtf8 } from 'node:buffer';
import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import { MB, SHEET_LIMITS, type Table } from '../../../domain/catalogue/sheet/types';
import { refuse, Refused } from '../../../domain/refusal';
import { readWorkbook } from './workbook';

export interface SheetFile {
  name: string;
  bytes: Uint8Array;
}

const JAPANESE_WORD = /(?<![\w?ぁ-鿿])[ぁ-鿿]+(?![a-z?ぁ-鿿])/i;

/** The West's old encodings cannot be told apart, and their accents pass for kanji inside words: `Ch穰eau`. */
function isGarbled(bytes: Uint8Array, text: string): boolean {
  const isUnicode = isUtf8(bytes) || bytes.includes(0);
  return /[^\P{Cc}\t\r\n]|\ufffd/u.test(text) || !(isUnicode || JAPANESE_WORD.test(text));
}

function readCsv(bytes: Uint8Array): Table[] {
  const text = Encoding.convert(bytes, { to: 'UNICODE', type: 'string' });
  if (isGarbled(bytes, text)) refuse('file_garbled');
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n').replace(/\n$/, ''));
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
