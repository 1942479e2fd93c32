import type { Bilingual } from '../../language';
import type { Offer } from '../../menu/records';
import type { BreweryEdit, SakeEdit } from '../edits';
import type { BreweryFields, SakeFields } from '../fields';
import type { Sake } from '../records';
import type { AdjustmentCode, ProblemCode, Remark, SheetOutline } from '../sheet/types';

export type StoredSake = Pick<Sake, 'id' | keyof SakeFields>;
export type StoredBrewery = BreweryFields & { id: string };

/** All that the bar has, by id. */
export interface Catalogue {
  sakes: ReadonlyMap<string, StoredSake>;
  breweries: ReadonlyMap<string, StoredBrewery>;
  offers: ReadonlyMap<string, Offer>;
}

export const EMPTY_CATALOGUE: Catalogue = { sakes: new Map(), breweries: new Map(), offers: new Map() };

/** One sake as a whole, before or after an import. */
export interface Listing {
  sake: SakeFields;
  brewery: BreweryFields;
  offer: Offer;
}

export interface PlannedSake {
  row: number;
  before: Listing | null;
  after: Listing;
  sakeEdit: SakeEdit;
  breweryEdit: BreweryEdit;
  /** The sheet gave a stock that differs from the live count, which stands. */
  keptStock: boolean;
}

export interface ImportPlan {
  sakes: PlannedSake[];
  problems: Remark<ProblemCode>[];
  adjustments: Remark<AdjustmentCode>[];
}

/** The start of a list that may be too long to send. */
export interface Listed<Item> {
  count: number;
  first: Item[];
}

/** The parts of a listing that an import changes. Prices are by size, before tax. */
export interface ListingParts {
  sake: Partial<SakeFields>;
  brewery: Partial<BreweryFields>;
  prices: Partial<Record<number, number>>;
  onMenu?: boolean;
}

export interface PreviewedSake extends Bilingual<'name'> {
  row: number;
  /** Null for a new sake. */
  before: ListingParts | null;
  after: ListingParts;
}

export interface ImportPreview extends SheetOutline {
  added: Listed<PreviewedSake>;
  changed: Listed<PreviewedSake>;
  problems: Listed<Remark>;
  adjustments: Listed<Remark>;
  unchanged: number;
  newBreweries: number;
  joiningMenu: number;
  keptStock: number;
  withoutReading: number;
}

export interface ImportProgress {
  saved: number;
  /** The row to carry on from, or null when all is done. */
  nextRow: number | null;
}
