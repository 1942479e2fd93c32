import { strToU8, zipSync } from 'fflate';
import { EMPTY_CATALOGUE, type Catalogue, type ImportPlan } from '../../domain/catalogue/import/types';
import { columnLetter } from '../../domain/catalogue/sheet/layout';

export const csv = (...lines: string[]) => ({ name: 'list.csv', bytes: Buffer.from(lines.join('\n')) });

/** Rows and cells may have holes. Text that starts with # is a formula's error, and with < a cell's own XML. */
export type Rows = (string | number)[][];
type Worksheet =
  Rows | { rows: Rows; merges?: string[]; hidden?: true; hiddenRows?: number[]; hiddenColumns?: number[] };

function worksheet(sheet: Worksheet): string {
  const {
    rows,
    merges = [],
    hiddenRows = [],
    hiddenColumns = [],
  } = Array.isArray(sheet) ? { rows: sheet } : sheet;
  const cell = (value: string | number, address: string) => {
    if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
    if (value.startsWith('<')) return value.replace('<c', `<c r="${address}"`);
    return value.startsWith('#')
      ? `<c r="${address}" t="e"><f>NA()</f><v>${value}</v></c>`
      : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  };
  const lines = rows.map(
    (values, row) =>
      `<row r="${row + 1}" hidden="${Number(hiddenRows.includes(row + 1))}">${values.map((value, column) => cell(value, `${columnLetter(column)}${row + 1}`)).join('')}</row>`,
  );
  const merged = merges.map((range) => `<mergeCell ref="${range}"/>`);
  const columns = hiddenColumns.map((at) => `<col min="${at}" max="${at}" hidden="true"/>`);
  return `<worksheet><cols>${columns.join('')}</cols><sheetData>${lines.join('')}</sheetData><mergeCells>${merged.join('')}</mergeCells></worksheet>`;
}

const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** The least of a workbook that a reader needs. */
export function xlsx(sheets: Record<string, Worksheet>, extraFiles: Record<string, Uint8Array> = {}) {
  const each = (element: (name: string, id: number) => string) => Object.keys(sheets).map(element).join('');
  const stateOf = (name: string) => ('hidden' in sheets[name]! ? 'hidden' : 'visible');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONS}"><sheets>${each((name, id) => `<sheet name="${name}" sheetId="${id + 1}" state="${stateOf(name)}" r:id="s${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, id) => `<Relationship Id="s${id}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}</Relationships>`,
    ...Object.fromEntries(
      Object.values(sheets).map((rows, id) => [`xl/worksheets/sheet${id}.xml`, worksheet(rows)]),
    ),
  };
  const files = Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]));
  return { name: 'list.xlsx', bytes: Buffer.from(zipSync({ ...files, ...extraFiles }, { level: 1 })) };
}

/** The catalogue that a plan leaves behind. */
export function catalogueAfter(plan: ImportPlan, before = EMPTY_CATALOGUE): Catalogue {
  const [sakes, breweries, offers] = [
    new Map(before.sakes),
    new Map(before.breweries),
    new Map(before.offers),
  ];
  for (const { sakeEdit, breweryEdit, after, qrTokens } of plan.sakes) {
    const [qrToken = String(sakes.size).padStart(16, 'Q')] = qrTokens;
    sakes.set(sakeEdit.sakeId, { id: sakeEdit.sakeId, qrToken, ...after.sake });
    breweries.set(breweryEdit.breweryId, { ...after.brewery, id: breweryEdit.breweryId });
    offers.set(sakeEdit.sakeId, after.offer);
  }
  return { ...before, sakes, breweries, offers };
}

const BRANDS = [...'雪山月川初花風星霧若'].flatMap((first) =>
  [...'灯眠舟泉鶴里'].map((second) => first + second),
);
const GRADES = ['本醸造', '純米', '特別純米', '純米吟醸', '純米大吟醸'];
const PREFECTURES = ['新潟県', '秋田県', '山形県', '高知県', '奈良県', '広島県', '佐賀県'];

/** An owner's list of 300 invented sakes from 60 breweries, priced with tax, of which the first 120 are in stock. */
export const OWNERS_LIST = [
  '銘柄,蔵元,産地,種類,精米歩合,グラス(90ml),在庫',
  ...BRANDS.flatMap((brand, house) =>
    GRADES.map((grade, rank) =>
      [
        `${brand} ${grade}`,
        `${brand}酒造`,
        PREFECTURES[house % PREFECTURES.length],
        grade,
        `${70 - 5 * rank}%`,
        `${660 + 110 * rank}円`,
        house < 24 ? 8 : 0,
      ].join(),
    ),
  ),
];
