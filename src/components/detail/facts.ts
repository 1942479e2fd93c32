import type { TFunction } from 'i18next';
import { PLACES } from '../../../domain/catalogue/places';
import type { Brewery, Sake } from '../../../domain/catalogue/records';
import { ricesOf } from '../../../domain/catalogue/rice';
import {
  DESIGNATION_TERMS,
  METHOD_TERMS,
  type Designation,
  type MethodTag,
} from '../../../domain/catalogue/vocabulary';
import { localised, type Bilingual, type Locale } from '../../../domain/language';

export interface SakeFact {
  /** What the fact is about, in no language. */
  topic: Designation | MethodTag | 'prefecture' | 'polishingRatio' | 'rice' | 'abv';
  label: string;
}

/** The tags under a sake's name. What was never recorded has none. */
export function factsOf(sake: Sake, brewery: Brewery | undefined, t: TFunction, locale: Locale): SakeFact[] {
  const { designation, polishingRatio: ratio, abv } = sake;
  const named = (topic: SakeFact['topic'], term: Bilingual<'name'>) => ({
    topic,
    label: localised(term, 'name', locale),
  });
  const facts: (SakeFact | null | undefined)[] = [
    designation && named(designation, DESIGNATION_TERMS[designation]),
    brewery?.prefecture && named('prefecture', PLACES[brewery.prefecture]),
    ratio === null ? null : { topic: 'polishingRatio', label: t('discover.detail.polishedTo', { ratio }) },
    ...ricesOf(sake.rice).map((rice) => named('rice', rice)),
    ...sake.tags.map((tag) => named(tag, METHOD_TERMS[tag])),
    abv === null ? null : { topic: 'abv', label: t('discover.detail.strength', { abv }) },
  ];
  return facts.flatMap((fact) => fact ?? []);
}
