import type { SearchKey } from '../search/keys';
import type { Prefecture, Region } from './places';
import type { Designation, Food, MethodTag, Style, Temperature } from './vocabulary';

interface Catalogued {
  id: string;
  nameJa: string;
  nameEn: string;
  /** In kana; empty when unknown. */
  reading: string;
  /** With no reading of its own: its name read word by word, the unknown words left in kanji. */
  wordReading: string;
  /** Whichever reading it has, romanised when it is saved so that phones need not do it. */
  romaji: string;
  /** The catalogue pack that carries this record to phones. */
  packId: string;
  searchKey: SearchKey;
}

/** What rarely changes. `onMenu` and stock are in the sake's Offer, `ratingAvg` and `ratingCount` in its Score. */
export interface Sake extends Catalogued {
  qrToken: string;
  breweryId: string;
  designation: Designation | null;
  style: Style;
  rice: string | null;
  polishingRatio: number | null;
  abv: number | null;
  /** 1 is sweet, 5 is dry; null when not recorded. */
  sweetDry: number | null;
  /** 1 is light, 5 is rich; null when not recorded. */
  lightRich: number | null;
  smv: number | null;
  acidity: number | null;
  tags: MethodTag[];
  temperatures: Temperature[];
  pairings: Food[];
  notesJa: string;
  notesEn: string;
  photoId: string | null;
  archived: boolean;
  /** The sake that this archived one turned out to be. */
  mergedInto: string | null;
}

export interface Brewery extends Catalogued {
  /** Null when an imported sheet did not say. */
  prefecture: Prefecture | null;
  region: Region | null;
  historyJa: string;
  historyEn: string;
  founded: number | null;
}

/** Phones read the catalogue in packs, because Firestore bills by the document. */
export interface CataloguePack {
  sakes: Sake[];
  breweries: Brewery[];
}

/** Kept apart from its sake, so that only a phone that shows it fetches it. */
export interface Photo {
  mimeType: string;
  base64: string;
}

export interface CatalogueCollections {
  photos: Photo;
  sakes: Sake;
  breweries: Brewery;
  catalogue: CataloguePack;
  /** How the staff say that words are read. */
  readings: { words: [word: string, reading: string][] };
  /** How many records have been given a place in a pack. */
  catalogueSize: { records: number };
}
