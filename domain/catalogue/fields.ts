import type { InferType } from 'yup';
import { choice, decimal, flag, id, list, shape, text, textOr, whole } from '../schema';
import { japanDate, type Instant } from '../time';
import { PREFECTURES } from './places';
import { DESIGNATIONS, FOODS, METHOD_TAGS, TEMPERATURES } from './vocabulary';

// What staff may say about a sake or a brewery, whether in an editor or in a spreadsheet.

/** In characters. They keep a pack of records under Firestore's 1 MiB. */
export const TEXT_LIMITS = { name: 80, reading: 100, rice: 60, notes: 1000, history: 1500 };

export type Range = readonly [min: number, max: number];

export const RANGES = {
  polishingRatio: [1, 100],
  abv: [0, 25],
  flavour: [1, 5],
  smv: [-200, 100],
  acidity: [0, 20],
  founded: [1000, 2200],
} satisfies Record<string, Range>;

export const foundedRange = (now: Instant): Range => [RANGES.founded[0], Number(japanDate(now).slice(0, 4))];

export const hasKanji = (value: string): boolean => /[\u3400-\u9fff]/.test(value);

export const reading = text(0, TEXT_LIMITS.reading).test({
  message: 'catalogue.problems.notKana',
  skipAbsent: true,
  test: (value) => !hasKanji(value),
});

const names = { nameJa: text(0, TEXT_LIMITS.name), nameEn: text(0, TEXT_LIMITS.name), reading };

/** For a form, which holds both names: one of them will do. */
export const requiredName = textOr('nameEn', TEXT_LIMITS.name, 'catalogue.problems.eitherName');

export const sakeFields = shape({
  ...names,
  breweryId: id(),
  designation: choice(DESIGNATIONS).nullable(),
  rice: text(1, TEXT_LIMITS.rice).nullable(),
  polishingRatio: whole(...RANGES.polishingRatio).nullable(),
  abv: decimal(...RANGES.abv).nullable(),
  sweetDry: whole(...RANGES.flavour).nullable(),
  lightRich: whole(...RANGES.flavour).nullable(),
  smv: decimal(...RANGES.smv).nullable(),
  acidity: decimal(...RANGES.acidity).nullable(),
  tags: list(choice(METHOD_TAGS), 0, METHOD_TAGS.length),
  temperatures: list(choice(TEMPERATURES), 0, TEMPERATURES.length),
  pairings: list(choice(FOODS), 0, FOODS.length),
  notesJa: text(0, TEXT_LIMITS.notes),
  notesEn: text(0, TEXT_LIMITS.notes),
  archived: flag(),
});
export type SakeFields = InferType<typeof sakeFields>;

export const breweryFields = shape({
  ...names,
  prefecture: choice(PREFECTURES).nullable(),
  founded: whole(...RANGES.founded).nullable(),
  historyJa: text(0, TEXT_LIMITS.history),
  historyEn: text(0, TEXT_LIMITS.history),
});
export type BreweryFields = InferType<typeof breweryFields>;

const NO_NAMES = { nameJa: '', nameEn: '', reading: '' };

export const BLANK_SAKE: SakeFields = {
  ...NO_NAMES,
  breweryId: '',
  designation: null,
  rice: null,
  polishingRatio: null,
  abv: null,
  sweetDry: null,
  lightRich: null,
  smv: null,
  acidity: null,
  tags: [],
  temperatures: [],
  pairings: [],
  notesJa: '',
  notesEn: '',
  archived: false,
};

export const BLANK_BREWERY: BreweryFields = {
  ...NO_NAMES,
  prefecture: null,
  founded: null,
  historyJa: '',
  historyEn: '',
};

/** The fields of `after` that differ from `before`, once both are put in a comparable form. */
export function changesIn<Fields extends object>(
  before: NoInfer<Partial<Fields>>,
  after: Partial<Fields>,
  comparable: (value: unknown) => unknown = (value) => JSON.stringify(value),
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const field in after) {
    if (comparable(after[field]) !== comparable(before[field])) changes[field] = after[field];
  }
  return changes;
}

/** The record's values for the fields that `like` has. */
export function sameFieldsOf<Fields extends object>(record: Fields, like: Partial<Fields>): Partial<Fields> {
  const picked: Partial<Fields> = {};
  for (const field in like) picked[field] = record[field];
  return picked;
}
