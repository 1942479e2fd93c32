import type { Brewery, Sake } from '../catalogue/records';

/** A record's searchable text, folded once when it is saved so that phones need not do it. */
export type SearchKey = string;

const fold = (...parts: string[]): SearchKey => parts.join(' ').normalize('NFKC').toLowerCase();

export const sakeSearchKey = (sake: Omit<Sake, 'packId' | 'searchKey' | 'style'>): SearchKey =>
  fold(sake.nameJa, sake.nameEn, sake.reading);

export const brewerySearchKey = (brewery: Omit<Brewery, 'packId' | 'searchKey' | 'region'>): SearchKey =>
  fold(brewery.nameJa, brewery.nameEn, brewery.reading);
