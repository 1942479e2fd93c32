import { toHiragana, toRomaji } from 'wanakana';
import type { Bilingual, Locale } from '../language';
import { hasKanji } from './fields';
import type { Sake } from './records';

/** A name that is not in the catalogue yet has no more than its own reading. */
type Named = Bilingual<'name'> & Pick<Sake, 'reading'> & Partial<Pick<Sake, 'wordReading' | 'romaji'>>;

const capitalise = (word: string, place: number): string =>
  place > 0 && word === 'no' ? word : word.charAt(0).toUpperCase() + word.slice(1);

/** Labels leave long vowels unmarked: Daiginjo and Kokuryu. The uu of Matsuura is two sounds. */
const shorten = (romaji: string): string =>
  romaji
    .replace(/-|w(?=[ie])/g, '')
    .replace(/oo|(?<!n)ou|ou(?!e)/g, 'o')
    .replace(/([yhj])uu/g, '$1u')
    .replace(/uu(?![rm])/g, 'u');

/** A word that still holds kanji stays as it is. */
export const romanise = (reading: string): string =>
  reading
    .split(/[\s・]+/)
    .map((word) => (hasKanji(word) ? word : word.replace(/[ぁ-ー]+/g, (kana) => shorten(toRomaji(kana)))))
    .map(capitalise)
    .join(' ');

/** With no English name, the romanised reading lets a visitor say it. */
export const latinName = ({ nameEn, reading, romaji }: Named): string =>
  nameEn || (romaji ?? romanise(reading));

/** The name in the reader's language, and the other language's to show beneath it (perhaps empty). */
export function namesOf(record: Named, locale: Locale): { primary: string; secondary: string } {
  const latin = latinName(record);
  // A name that is only half romanised tells a Japanese reader nothing.
  const [first, second] =
    locale === 'ja' ? [record.nameJa, lacksReading(record) ? '' : latin] : [latin, record.nameJa];
  return { primary: first || second, secondary: first && first !== second ? second : '' };
}

/**
 * Sorts as plain text, since `localeCompare` is slow on Hermes: in kana order for Japanese and from A to Z for
 * English, followed by the names in kanji whose reading is not known.
 */
export function spellingOf(record: Named, locale: Locale): string {
  if (locale === 'en') return (latinName(record) || record.nameJa).normalize('NFKD').toLowerCase();
  // Converting is slow, and most readings are in hiragana already.
  return (record.reading || record.wordReading || record.nameJa || record.nameEn)
    .replace(/[ァ-ヶ][ァ-ヶー]*/g, (katakana) => toHiragana(katakana))
    .toLowerCase();
}

/** Kanji do not say how they sound, so without a reading a visitor can neither say the name nor search for it. */
export const lacksReading = (record: Named): boolean =>
  !record.nameEn && hasKanji(latinName(record) || record.nameJa);
