import type { TFunction } from 'i18next';
import type { ListingParts } from '../../../../domain/catalogue/import/types';
import { PLACES } from '../../../../domain/catalogue/places';
import { COLUMN_FIELDS, type ColumnField } from '../../../../domain/catalogue/sheet/types';
import {
  DESIGNATION_TERMS,
  FOOD_TERMS,
  METHOD_TERMS,
  TEMPERATURE_TERMS,
} from '../../../../domain/catalogue/vocabulary';
import { localised, type Bilingual, type Locale } from '../../../../domain/language';
import { withTax } from '../../../../domain/orders/totals';
import { formatYen } from '../../../utils/format';

/** Each part that has a value, in words, by its label. Prices are those that guests see. */
export function describeParts(
  { sake, brewery, prices, onMenu }: ListingParts,
  t: TFunction,
  locale: Locale,
): Map<string, string> {
  const name = (term: Bilingual<'name'>) => localised(term, 'name', locale);
  const answer = (flag?: boolean) => (flag === undefined ? null : t(flag ? 'catalogue.yes' : 'catalogue.no'));
  const values: Partial<Record<ColumnField, string | number | null>> = {
    ...sake,
    designation: sake.designation && name(DESIGNATION_TERMS[sake.designation]),
    tags: sake.tags?.map((tag) => name(METHOD_TERMS[tag])).join(', '),
    temperatures: sake.temperatures?.map((warmth) => name(TEMPERATURE_TERMS[warmth])).join(', '),
    pairings: sake.pairings?.map((food) => name(FOOD_TERMS[food])).join(', '),
    archived: answer(sake.archived),
    onMenu: answer(onMenu),
    breweryJa: brewery.nameJa,
    breweryEn: brewery.nameEn,
    breweryReading: brewery.reading,
    prefecture: brewery.prefecture && name(PLACES[brewery.prefecture]),
    founded: brewery.founded,
    historyJa: brewery.historyJa,
    historyEn: brewery.historyEn,
  };

  const words = new Map<string, string>();
  for (const [ml, priceJpy = 0] of Object.entries(prices)) {
    words.set(t('catalogue.import.review.priceOf', { ml }), formatYen(withTax(priceJpy)));
  }
  for (const field of COLUMN_FIELDS) {
    const text = String(values[field] ?? '');
    if (text) words.set(t(`catalogue.fields.${field}`), text);
  }
  return words;
}
