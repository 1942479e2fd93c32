import type { Prefecture } from '../catalogue/places';
import type { Brewery, Sake } from '../catalogue/records';
import { matchesStyle, type Style } from '../catalogue/vocabulary';
import { markOf } from './keys';
import { FLAVOURS, type FlavourMeaning } from './meanings';

/** Both ends count. */
export interface PolishingRange {
  min: number;
  max: number;
}

export const ANY_POLISHING: PolishingRange = { min: 0, max: 100 };

/** An empty list or a null lets everything through. */
export interface SakeFilters {
  onMenu: boolean;
  /** A sake must have them all. */
  flavours: FlavourMeaning[];
  styles: Style[];
  prefectures: Prefecture[];
  breweryId: string | null;
  polishing: PolishingRange | null;
}

export const NO_FILTERS: SakeFilters = {
  onMenu: false,
  flavours: [],
  styles: [],
  prefectures: [],
  breweryId: null,
  polishing: null,
};

export function filterSakes(
  sakes: readonly Sake[],
  { onMenu, flavours, styles, prefectures, breweryId, polishing }: SakeFilters,
  bar: { breweries: Readonly<Record<string, Brewery>>; menuSakeIds: ReadonlySet<string> },
): Sake[] {
  const places = new Set<Prefecture | null | undefined>(prefectures);
  const marks = flavours.map(markOf);
  const isInRange = (ratio: number | null) =>
    !polishing || (ratio !== null && ratio >= polishing.min && ratio <= polishing.max);
  return sakes.filter(
    (sake) =>
      (!onMenu || bar.menuSakeIds.has(sake.id)) &&
      (!breweryId || sake.breweryId === breweryId) &&
      (places.size === 0 || places.has(bar.breweries[sake.breweryId]?.prefecture)) &&
      (styles.length === 0 || styles.some((style) => matchesStyle(sake.designation, style))) &&
      marks.every((mark) => sake.searchKey.includes(mark)) &&
      isInRange(sake.polishingRatio),
  );
}

/** A filter is offered only if the catalogue records what it asks about. */
export function usableFilters(sakes: readonly Sake[], breweries: readonly Brewery[]) {
  const marks = FLAVOURS.map(markOf);
  return {
    flavours: sakes.some(({ searchKey }) => marks.some((mark) => searchKey.includes(mark))),
    styles: sakes.some(({ designation }) => designation),
    prefectures: breweries.some(({ prefecture }) => prefecture),
    breweryId: breweries.length > 0,
    polishing: sakes.some(({ polishingRatio }) => polishingRatio !== null),
  };
}
