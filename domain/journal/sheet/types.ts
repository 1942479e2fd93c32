import type { PlainDate } from '../../time';
import type { DateOrder } from '../../writtenDate';
import type { EntryFields } from '../schemas';

/** The first four leave a row out. The others leave out or alter one cell of it. */
export type RemarkCode =
  | 'no_name'
  | 'not_an_entry'
  | 'hidden_row'
  | 'extra_cells'
  | 'not_date'
  | 'not_stars'
  | 'rounded'
  | 'not_prefecture'
  | 'shortened';

export interface Remark {
  code: RemarkCode;
  row: number;
  value: string;
}

/** A date from the sheet that can be read in several ways, and each reading. */
export interface DateQuestion {
  written: string;
  readings: { order: DateOrder; date: PlainDate }[];
}

export interface JournalPreview {
  toAdd: number;
  alreadyHeld: number;
  /** Beers, in an Untappd export, and bottles that were only scanned. */
  notTasted: number;
  first: EntryFields[];
  ignoredHeadings: string[];
  dateQuestion: DateQuestion | null;
  remarks: { code: RemarkCode; count: number; first: Remark[] }[];
}
