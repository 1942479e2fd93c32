import { TEMPERATURE_TERMS, TEMPERATURES } from '../../../domain/catalogue/vocabulary';
import { localised, type Bilingual, type Locale } from '../../../domain/language';
import type { Option } from '../common';

export const termOptions = <Term extends string>(
  terms: readonly Term[],
  words: Record<Term, Bilingual<'name'>>,
  locale: Locale,
): Option<Term>[] => terms.map((value) => ({ value, label: localised(words[value], 'name', locale) }));

export const temperatureOptions = (locale: Locale) =>
  termOptions(TEMPERATURES, TEMPERATURE_TERMS, locale).map((option) => ({
    ...option,
    detail: `${TEMPERATURE_TERMS[option.value].celsius}°C`,
  }));
