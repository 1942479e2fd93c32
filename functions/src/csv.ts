import Papa from 'papaparse';

export type Cell = string | number | null;

/** Without it, Japanese Excel reads the file as Shift_JIS. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa's own pattern misses text with a line break, and the full-width signs that Japanese Excel also obeys. */
const STARTS_A_FORMULA = /^[=+\-@\t\r＝＋－＠]/;

/** A file that Excel opens with a double click, in which no text can run as a formula. */
export function csvFile(fileName: string, rows: Cell[][]) {
  const text = BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: STARTS_A_FORMULA });
  return { fileName, mimeType: 'text/csv', base64: Buffer.from(text).toString('base64') };
}
