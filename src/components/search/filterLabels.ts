import type { TFunction } from 'i18next';
import {
  PLACES,
  prefecturesIn,
  REGION_NAMES,
  REGIONS,
  type Prefecture,
} from '../../../domain/catalogue/places';
import { localised, type Locale } from '../../../domain/language';
import { ANY_POLISHING, type PolishingRange } from '../../../domain/search/filters';
import type { FlavourMeaning } from '../../../domain/search/meanings';

/** Empty when nothing is chosen. */
export const firstAndMore = (t: TFunction, [first = '', ...rest]: string[]): string =>
  rest.length > 0 ? t('search.filters.andMore', { first, more: rest.length }) : first;

export const flavourLabel = (t: TFunction, flavour: FlavourMeaning): string =>
  t(flavour === 'fruity' ? 'search.filters.fruity' : `common.flavour.${flavour}`);

/** A region whose prefectures are all chosen goes by its own name. */
export const placeNames = (chosen: readonly Prefecture[], locale: Locale): string[] =>
  REGIONS.flatMap((region) => {
    const all = prefecturesIn(region);
    const some = all.filter((code) => chosen.includes(code));
    return some.length === all.length ? [REGION_NAMES[region]] : some.map((code) => PLACES[code]);
  }).map((place) => localised(place, 'name', locale));

export function polishingLabel(t: TFunction, { min, max }: PolishingRange): string {
  if (min === max) return `${min}%`;
  if (min === ANY_POLISHING.min) return t('search.filters.atMost', { max });
  if (max === ANY_POLISHING.max) return t('search.filters.atLeast', { min });
  return t('search.filters.between', { min, max });
}
