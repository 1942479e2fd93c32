import { toRomaji } from 'wanakana';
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

/** Kanji do not say how they sound, so without a reading a visitor can neither say the name nor search for it. */
export const lacksReading = ({ nameJa, reading }: Named): boolean => !reading && hasKanji(nameJa);
