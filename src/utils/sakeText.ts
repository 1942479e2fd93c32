import type { TFunction } from 'i18next';
import { namesOf } from '../../domain/catalogue/names';
import { PLACES } from '../../domain/catalogue/places';
import type { Brewery, Sake } from '../../domain/catalogue/records';
import { ricesOf } from '../../domain/catalogue/rice';
import { DESIGNATION_TERMS, METHOD_TERMS } from '../../domain/catalogue/vocabulary';
import { localised, type Bilingual, type Locale } from '../../domain/language';
import { termOfRice, type TermId } from '../../domain/learn/glossary';
import { joinFacts } from './format';

// For a sake's page in the app, and for the one that the site sends ahead of it.

export const otherNamesOf = (sake: Sake, locale: Locale): string =>
  joinFacts(namesOf(sake, locale).secondary, sake.reading !== sake.nameJa && sake.reading);

export interface SakeFact {
  /** The glossary entry that explains it. */
  term?: TermId;
  label: string;
}

/** The tags under a sake's name. What was never recorded has none. */
export function factsOf(sake: Sake, brewery: Brewery | undefined, t: TFunction, locale: Locale): SakeFact[] {
  const { designation, polishingRatio: ratio, abv } = sake;
  const named = (term: TermId, names: Bilingual<'name'>) => ({
    term,
    label: localised(names, 'name', locale),
  });
  const facts: (SakeFact | null | undefined)[] = [
    designation && named(designation, DESIGNATION_TERMS[designation]),
    brewery?.prefecture && { label: localised(PLACES[brewery.prefecture], 'name', locale) },
    ratio === null ? null : { term: 'polishingRatio', label: t('catalogue.detail.polishedTo', { ratio }) },
    ...ricesOf(sake.rice).map((rice) => named(termOfRice(rice), rice)),
    ...sake.tags.map((tag) => named(tag, METHOD_TERMS[tag])),
    abv === null ? null : { term: 'abv', label: t('catalogue.detail.strength', { abv }) },
  ];
  return facts.flatMap((fact) => fact ?? []);
}
