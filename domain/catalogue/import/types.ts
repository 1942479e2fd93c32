import type { Bilingual } from '../../language';
import type { Offer, Pricing } from '../../menu/records';
import type { BreweryEdit, SakeEdit } from '../edits';
import type { BreweryFields, SakeFields } from '../fields';
import type { Sake } from '../records';
import type { AdjustmentCode, ProblemCode, Remark, SheetChoices, SheetOutline } from '../sheet/types';

export type StoredSake = Pick<Sake, 'id' | 'qrToken' | keyof SakeFields>;
export type StoredBrewery = BreweryFields & { id: string };

/** All that the bar has, by id. */
export interface Catalogue extends Pricing {
  sakes: ReadonlyMap<string, StoredSake>;
  /** The duplicates that were merged into those sakes. */
  merged: readonly (StoredSake & Pick<Sake, 'mergedInto'>)[];
  breweries: ReadonlyMap<string, StoredBrewery>;
  offers: ReadonlyMap<string, Offer>;
}

export const EMPTY_CATALOGUE: Catalogue = {
  sakes: new Map(),
  merged: [],
  breweries: new Map(),
  offers: new Map(),
  pricesIncludeTax: false,
};

/** Which of the bar's sakes a row means. Null makes it a new one. */
export interface MatchAnswer {
  row: number;
  sakeId: string | null;
}

/** A row that may be one of the bar's sakes, or a new one. */
export interface MatchQuestion {
  row: number;
  sake: Pick<SakeFields, 'nameJa' | 'nameEn' | 'designation' | 'polishingRatio'>;
  brewery: Pick<BreweryFields, 'nameJa' | 'nameEn' | 'reading' | 'prefecture'>;
  sakeIds: string[];
  /** What staff chose, or else the likely answer if there is one. */
  answer: MatchAnswer | null;
}

export interface ImportChoices extends SheetChoices {
  matches: MatchAnswer[];
  /** Of the archived sakes that the sheet lists. */
  restoredIds: string[];
}

export const NO_CHOICES: ImportChoices = {
  tableName: null,
  columns: null,
  servingMl: null,
  pricesIncludeTax: null,
  matches: [],
  restoredIds: [],
};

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
  /** Those on a new sake's labels, if some were printed before. */
  qrTokens: string[];
  /** It is archived, and its row does not say so. */
  foundArchived: boolean;
  /** The sheet gave a stock that differs from the live count, which stands. */
  keptStock: boolean;
}

export interface ImportPlan {
  sakes: PlannedSake[];
  questions: MatchQuestion[];
  problems: Remark<ProblemCode>[];
  adjustments: Remark<AdjustmentCode>[];
}

/** The start of a list that may be too long to send. */
export interface Listed<Item> {
  count: number;
  first: Item[];
}

/** The parts of a listing that an import changes. A change to a brewery has only the one. */
export interface ListingParts {
  sake?: Partial<SakeFields>;
  brewery: Partial<BreweryFields>;
  offer?: Partial<Offer>;
}

export interface PreviewedChange extends Bilingual<'name'> {
  row: number;
  /** Null for a new sake. */
  before: ListingParts | null;
  after: ListingParts;
}

/** What a row of the menu is drawn from. */
export interface MenuListing {
  sake: SakeFields & { id: string };
  brewery: Pick<BreweryFields, 'prefecture'>;
  offer: Offer;
}

export interface ImportPreview extends SheetOutline {
  questions: MatchQuestion[];
  archivedIds: string[];
  /** The rows of the menu that are new or different. */
  menu: Listed<MenuListing>;
  added: Listed<PreviewedChange>;
  changed: Listed<PreviewedChange>;
  problems: Listed<Remark>;
  adjustments: Listed<Remark>;
  /** How many sakes' rows change anything. */
  toSave: number;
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
