import { toKatakana } from 'wanakana';
import { toHalfWidth } from '../text';

/** A bar's filter until staff edit it. */
export const STARTER_WORDS: readonly string[] = [
  '死ね',
  '殺すぞ',
  'きちがい',
  'くたばれ',
  'asshole',
  'bitch',
  'cunt',
  'fuck',
  'fucking',
  'shit',
];

export const MAX_FILTERED_WORDS = 500;

/** Scripts in which a change of script marks where a word ends. */
const WORD_SCRIPTS = [/[a-z0-9à-öø-ž]/, /[ァ-ヺー]/];
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;

export const foldWording = (text: string): string =>
  toHalfWidth(text.replace(INVISIBLE, '')).replace(/\s+/g, ' ').toLowerCase();

const splitsWord = (text: string, at: number): boolean =>
  WORD_SCRIPTS.some((script) => script.test(text.charAt(at - 1)) && script.test(text.charAt(at)));

function contains(text: string, word: string): boolean {
  for (let at = text.indexOf(word); at !== -1; at = text.indexOf(word, at + 1)) {
    if (!splitsWord(text, at) && !splitsWord(text, at + word.length)) return true;
  }
  return false;
}

/**
 * The first of the folded words that the text uses. Latin and katakana words match whole, so that "ass" spares
 * Dassai and カス spares カスタード. A word in hiragana also matches its katakana spelling.
 */
export function blockedWordIn(text: string, words: readonly string[]): string | null {
  const folded = foldWording(text);
  const isUsed = (word: string) =>
    contains(folded, word) || contains(folded, toKatakana(word, { passRomaji: true }));
  return words.find(isUsed) ?? null;
}
