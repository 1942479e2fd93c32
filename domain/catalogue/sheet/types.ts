import type { BreweryFields, SakeFields } from '../fields';

/** `cells` counts a workbook's blank cells too, up to the last filled row and column of each sheet. */
export const SHEET_LIMITS = { fileMb: 5, unpackedMb: 100, rows: 20_000, columns: 200, cells: 5_000_000 };
export const MB = 1024 * 1024;

/** Everything that a column can hold. */
export const COLUMN_FIELDS = [
  'nameJa',
  'nameEn',
  'reading',
  'brand',
  'breweryJa',
  'breweryEn',
  'breweryReading',
  'prefecture',
  'designation',
  'price',
  'servingMl',
  'stock',
  'stockMl',
  'onMenu',
  'rice',
  'polishingRatio',
  'abv',
  'smv',
  'acidity',
  'sweetDry',
  'lightRich',
  'tags',
  'temperatures',
  'pairings',
  'notesJa',
  'notesEn',
  'founded',
  'historyJa',
  'historyEn',
  'archived',
  'id',
  'qrTokens',
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

export const isPerSize = (field: ColumnField | null): boolean => field === 'price' || field === 'stock';

/** A sheet may have several columns of these, and only one of anything else. */
export const isRepeatable = (field: ColumnField): boolean => isPerSize(field) || field === 'tags';

export interface ColumnMatch {
  /** Null leaves the column out. */
  field: ColumnField | null;
  /** The size that a price or stock column is for, if its heading says. */
  servingMl: number | null;
}

export interface Column extends ColumnMatch {
  heading: string;
  sample: string;
  /** What its heading says. */
  includesTax: boolean | null;
  /** What it may hold, though not plainly enough to be read unless staff choose it. */
  perhaps: ColumnField | null;
}

export type DoubtfulColumn = Column & { perhaps: ColumnField };

export const isDoubtful = (column: Column): column is DoubtfulColumn =>
  column.perhaps !== null && column.sample !== '';

export const namesSakes = ({ field }: ColumnMatch): boolean => field === 'nameJa' || field === 'nameEn';

/** A CSV file, or one sheet of a workbook. */
export interface Table {
  name: string;
  rows: string[][];
  /** By index. */
  hiddenRows: ReadonlySet<number>;
  hiddenColumns: ReadonlySet<number>;
}

/** A row with something in it. */
export interface Line {
  number: number;
  cells: string[];
}

/** The row is left out. */
type RowProblem =
  | 'no_name'
  | 'hidden_row'
  | 'not_a_sake'
  | 'other_ware'
  | 'extra_cells'
  | 'second_list'
  | 'taken_as_header'
  | 'clash'
  | 'ambiguous'
  | 'merged';
/** The cell is left out, and the rest of its row is imported. */
type CellProblem =
  | 'formula_error'
  | 'no_result'
  | 'too_wide'
  | 'not_level'
  | 'not_number'
  | 'not_whole'
  | 'not_yen'
  | 'not_count'
  | 'out_of_range'
  | 'too_long'
  | 'not_kana'
  | 'not_prefecture'
  | 'not_designation'
  | 'not_yes_or_no'
  | 'not_qr_token'
  | 'brewery_differs'
  | 'sake_differs'
  | 'low_price'
  | 'no_size'
  | 'no_price'
  | 'two_prices'
  | 'too_many_sizes'
  | 'menu_full';
/** It is imported as written, which may not be what was meant. */
type Doubt = 'name_only' | 'perhaps_ware' | 'blank_under' | 'lost_character' | 'archived';
export type ProblemCode = RowProblem | CellProblem | Doubt;

/** The cell is imported, but not quite as it was written. */
export type AdjustmentCode =
  'rounded' | 'middle_of_range' | 'price_lowered' | 'unknown_words' | 'reading_in_name';

export interface Remark<Code = ProblemCode | AdjustmentCode> {
  code: Code;
  /** As the spreadsheet numbers it. */
  row: number;
  /** The column's heading and the cell's text; both empty when the remark is about the whole row. */
  column: string;
  value: string;
  details?: Record<string, string | number>;
}

export interface SheetServing {
  servingMl: number;
  /** As written, with or without tax. */
  price: number;
  /** Null unless its cell or its heading says. */
  includesTax: boolean | null;
  priceColumn: string;
  stock: number | null;
}

/** What a sheet says about one sake. A blank cell leaves its field absent, so it erases nothing. */
export interface Entry {
  row: number;
  id?: string;
  /** Those on its printed labels. */
  qrTokens?: string[];
  /** The name with its reading in brackets, if the sheet has it so. */
  writtenName?: string;
  sake: Partial<SakeFields>;
  brewery: Partial<BreweryFields>;
  servings: SheetServing[];
  stockMl?: number;
  onMenu?: boolean;
}

/** What staff can decide in the preview. Null takes the reader's own judgement. */
export interface SheetChoices {
  tableName: string | null;
  columns: ColumnMatch[] | null;
  /** The size for prices that state none. */
  servingMl: number | null;
  /** For prices whose cells and headings do not say. */
  pricesIncludeTax: boolean | null;
}

/** Stands in until staff have chosen a size. Nothing is saved with it. */
export const ASSUMED_ML = 90;

export interface SheetOutline {
  tableName: string;
  tableNames: string[];
  columns: Column[];
  /** Null while neither staff nor a note in the sheet has said. */
  pricesIncludeTax: boolean | null;
  /** Null while staff have not said. */
  servingMl: number | null;
}

export interface Sheet extends SheetOutline {
  entries: Entry[];
  problems: Remark<ProblemCode>[];
  adjustments: Remark<AdjustmentCode>[];
}
