import { toHiragana, toRomaji } from 'wanakana';
import type { Bilingual, Locale } from '../language';
import { hasKanji } from './fields';

type Named = Bilingual<'name'> & { reading: string };

const capitalise = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

/** With no English name, the romanised reading lets a visitor say it. */
export const latinName = ({ nameEn, reading }: Named): string =>
  nameEn || toRomaji(reading).split(' ').map(capitalise).join(' ');

/** The name in the reader's language, and the other language's to show beneath it (perhaps empty). */
export function namesOf(record: Named, locale: Locale): { primary: string; secondary: string } {
  const latin = latinName(record);
  const [first, second] = locale === 'ja' ? [record.nameJa, latin] : [latin, record.nameJa];
  return { primary: first || second, secondary: first && first !== second ? second : '' };
}

/**
 * Sorts as plain text, since `localeCompare` is slow on Hermes: in kana order for Japanese and from A to Z for
 * English, followed by the names in kanji whose reading is not known.
 */
export function spellingOf(record: Named, locale: Locale): string {
  if (locale === 'en') return (latinName(record) || record.nameJa).normalize('NFKD').toLowerCase();
  // Converting is slow, and most readings are in hiragana already.
  return (record.reading || record.nameJa || record.nameEn)
    .replace(/[ァ-ヶ][ァ-ヶー]*/g, (katakana) => toHiragana(katakana))
    .toLowerCase();
}

/** Kanji do not say how they sound, so without a reading a visitor can neither say the name nor search for it. */
export const lacksReading = ({ nameJa, reading }: Named): boolean => !reading && hasKanji(nameJa);
