import { FLAVOUR_ENDS, flavourOf } from '../catalogue/flavour';
import { PLACES } from '../catalogue/places';
import type { Brewery, Sake } from '../catalogue/records';
import { ricesOf } from '../catalogue/rice';
import { DESIGNATION_TERMS } from '../catalogue/vocabulary';
import { characterOf } from '../taste/character';
import { fold, type Folded } from './fold';
import { GRADES, interpret, isPlace, OPPOSITES, spellingsOf, type Meaning } from './meanings';

/**
 * A record's searchable text, folded once when it is saved so that phones need not do it. Whole names stand between
 * bars, single words between spaces, and meanings in capitals, which no folded text can match:
 * `|獺祭45|dasai45| 獺祭 45 dasai 純米 zyunmai JUNMAI `.
 */
export type SearchKey = string;

export const NAME_EDGE = '|';
export const WORD_EDGE = ' ';

const between = (edge: string, parts: string[]): string =>
  ['', ...new Set(parts.filter(Boolean)), ''].join(edge);

export const markOf = (meaning: Meaning): string => WORD_EDGE + meaning.toUpperCase() + WORD_EDGE;

export function keyOf(names: Folded[], meanings: Meaning[] = [], facts: string[] = []): SearchKey {
  const phrases = names.map(({ phrase }) => phrase);
  const words = [
    ...names.flatMap((name) => name.words),
    ...facts.map((fact) => fold(fact).phrase),
    ...meanings.flatMap((meaning) => [...spellingsOf(meaning).slice(0, 2), meaning.toUpperCase()]),
  ];
  return between(NAME_EDGE, phrases) + between(WORD_EDGE, words);
}

const namesIn = (record: Omit<Sake | Brewery, 'searchKey'>): Folded[] =>
  [record.nameJa, record.nameEn, record.reading || record.wordReading].map(fold);

type UnkeyedSake = Omit<Sake, 'searchKey'>;

/** An estimate gives way to a name that says the opposite. */
function flavoursOf(sake: UnkeyedSake, named: Meaning[]): Meaning[] {
  const flavour = flavourOf(sake);
  const ends = (['sweetDry', 'lightRich'] as const).flatMap((axis) => {
    const { level = 3, estimated = false } = flavour[axis] ?? {};
    const end = FLAVOUR_ENDS[axis][level < 3 ? 0 : 1];
    return level === 3 || (estimated && named.some((meaning) => meaning === OPPOSITES[end])) ? [] : [end];
  });
  return characterOf(sake) === 'fruity' ? [...ends, 'fruity'] : ends;
}

/**
 * Holds nothing of the brewery's, so renaming a brewery leaves its sakes as they are. Lists often give a method only
 * in the name, so the name's words, read apart, count as facts too.
 */
export function sakeSearchKey(sake: UnkeyedSake, nameInWords: string): SearchKey {
  const named = interpret(fold(`${nameInWords} ${sake.nameEn}`).words)
    .flatMap(({ meanings }) => meanings ?? [])
    .filter((meaning) => !isPlace(meaning));
  const grades = GRADES.filter((grade) => sake.designation?.split('_').includes(grade));
  const facts = [...(sake.designation ? [DESIGNATION_TERMS[sake.designation]] : []), ...ricesOf(sake.rice)];
  return keyOf(
    namesIn(sake),
    [...grades, ...sake.tags, ...named, ...flavoursOf(sake, named)],
    facts.flatMap(({ nameJa, nameEn }) => [nameJa, nameEn]),
  );
}

export function brewerySearchKey(brewery: Omit<Brewery, 'searchKey'>): SearchKey {
  const { prefecture } = brewery;
  return keyOf(namesIn(brewery), prefecture ? [prefecture, PLACES[prefecture].region] : []);
}
