import { toRomaji } from 'wanakana';
import { MODERN_FORMS } from './kanji';
import { isLatin, plainRomaji } from './romaji';

/** Characters that people type another way, or leave out: 越乃寒梅 as 越の寒梅, Ten'on as Tenon. */
const TYPED_AS = new Map(
  Object.entries({
    ...{ 乃: 'の', 之: 'の', 酛: 'もと', ヶ: 'ケ', ゐ: 'い', ヰ: 'い', ゑ: 'え', ヱ: 'え' },
    ...{ ー: '', "'": '', '’': '' },
  }),
);

const isAccent = (character: string): boolean => character >= '\u0300' && character <= '\u036f';
const isDigit = (character: string): boolean => character >= '0' && character <= '9';
const isJapanese = (character: string): boolean =>
  (character >= 'ぁ' && character !== '・') || '〆〇'.includes(character);
const isLetter = (character: string): boolean =>
  isLatin(character) || isJapanese(character) || character !== character.toUpperCase();

/** Splits at spaces, at punctuation and around numbers, so that 獺祭45 is two words. */
function wordsOf(text: string): string[] {
  // Kana's voicing marks come apart with the accents, and are joined again afterwards.
  const unaccented = Array.from(text.normalize('NFKD').toLowerCase()).filter((part) => !isAccent(part));
  let spaced = '';
  for (const written of unaccented.join('').normalize('NFC')) {
    const before = spaced.slice(-1);
    const character =
      written === '々' ? before : (TYPED_AS.get(written) ?? MODERN_FORMS.get(written) ?? written);
    if (!character) continue;
    if (isDigit(character) !== isDigit(before)) spaced += ' ';
    spaced += isLetter(character) || isDigit(character) ? character : ' ';
  }
  return toRomaji(spaced).replaceAll("'", '').split(' ').filter(Boolean);
}

export interface Folded {
  words: string[];
  /** The words run together, since nobody agrees where the spaces in a Japanese name go. */
  phrase: string;
}

/** Reduces text to modern kanji, digits and one spelling of romaji, whichever script and width it was typed in. */
export function fold(text: string): Folded {
  const words = wordsOf(text);
  return { words: words.map(plainRomaji), phrase: plainRomaji(words.join('')) };
}
