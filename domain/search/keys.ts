import { PLACES, REGION_NAMES } from '../catalogue/places';
import type { Brewery, Sake } from '../catalogue/records';
import { ricesOf } from '../catalogue/rice';
import { DESIGNATION_TERMS, METHOD_TERMS } from '../catalogue/vocabulary';
import type { Bilingual } from '../language';
import { fold } from './fold';

/**
 * A record's searchable text, folded once when it is saved so that phones need not do it. Whole names stand between
 * bars and single words between spaces: `|獺祭45|dasai45| 獺祭 45 dasai 山田錦 yamadanisiki `.
 */
export type SearchKey = string;

export const NAME_EDGE = '|';
export const WORD_EDGE = ' ';

const between = (edge: string, parts: string[]): string =>
  ['', ...new Set(parts.filter(Boolean)), ''].join(edge);

function keyOf(record: Bilingual<'name'> & { reading: string }, facts: Bilingual<'name'>[]): SearchKey {
  const names = [record.nameJa, record.nameEn, record.reading].map(fold);
  const phrases = names.map(({ phrase }) => phrase);
  const words = [
    ...names.flatMap((name) => name.words),
    ...facts.flatMap(({ nameJa, nameEn }) => [fold(nameJa).phrase, fold(nameEn).phrase]),
  ];
  return between(NAME_EDGE, phrases) + between(WORD_EDGE, words);
}

/** Holds nothing of the brewery's, so renaming a brewery leaves its sakes as they are. */
export const sakeSearchKey = (
  sake: Pick<Sake, 'nameJa' | 'nameEn' | 'reading' | 'designation' | 'rice' | 'tags'>,
): SearchKey =>
  keyOf(sake, [
    ...(sake.designation ? [DESIGNATION_TERMS[sake.designation]] : []),
    ...ricesOf(sake.rice),
    ...sake.tags.map((tag) => METHOD_TERMS[tag]),
  ]);

export function brewerySearchKey(
  brewery: Pick<Brewery, 'nameJa' | 'nameEn' | 'reading' | 'prefecture'>,
): SearchKey {
  const place = brewery.prefecture && PLACES[brewery.prefecture];
  return keyOf(brewery, place ? [place, REGION_NAMES[place.region]] : []);
}
