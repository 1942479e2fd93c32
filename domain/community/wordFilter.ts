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

const OTHER_SPELLINGS = new Map([
  ['死ね', ['しね', '氏ね']],
  ['殺すぞ', ['ころすぞ']],
  ['きちがい', ['気違い', '基地外']],
]);

/** Everyday phrases that happen to hold a starter word: 死ねない, 聞きちがい, おいしいしね. */
const INNOCENT_PHRASES =
  /死ね(な[いかくけ]|ま[すせし]|[るたずぬ])|必死ね|杜氏ね|[いだるたす少]しね|[きか聞書行履置]きちがい|囲気違い/g;

export const MAX_FILTERED_WORDS = 500;

/** Scripts in which a change of script marks where a word ends. */
const WORD_SCRIPTS = [/[a-z0-9à-öø-ž]/, /[ァ-ヺー]/];
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;

// Hiragana runs on with no such mark. A word that begins or ends in it is surely whole only beside a particle.
const HIRAGANA = /[ぁ-ゖ]/;
const ENDS_BEFORE_A_WORD = /(^|[^ぁ-ゖ一-鿿]|[はがもを]|[こそあ]の|なんか|お前)$/;
const STARTS_AFTER_A_WORD = /^($|[^ぁ-ゖ]|[だでよやばめがのはもをに])/;

export const foldWording = (text: string): string =>
  toHalfWidth(text.replace(INVISIBLE, '')).replace(/\s+/g, ' ').toLowerCase();

const splitsWord = (text: string, at: number): boolean =>
  WORD_SCRIPTS.some((script) => script.test(text.charAt(at - 1)) && script.test(text.charAt(at)));

type Use = 'plain' | 'doubtful';

function usesOf(text: string, spelling: string): Use[] {
  const uses: Use[] = [];
  for (let at = text.indexOf(spelling); at !== -1; at = text.indexOf(spelling, at + 1)) {
    const end = at + spelling.length;
    const innocent = [...text.matchAll(INNOCENT_PHRASES)].some(
      ({ 0: phrase, index }) => phrase !== spelling && index <= at && index + phrase.length >= end,
    );
    if (innocent || splitsWord(text, at) || splitsWord(text, end)) continue;
    const starts = !HIRAGANA.test(text.charAt(at)) || ENDS_BEFORE_A_WORD.test(text.slice(0, at));
    const ends = !HIRAGANA.test(text.charAt(end - 1)) || STARTS_AFTER_A_WORD.test(text.slice(end));
    uses.push(starts && ends ? 'plain' : 'doubtful');
  }
  return uses;
}

/**
 * Of the folded words, the first that the text plainly uses, and the first that may be only part of another word.
 * Latin and katakana words match whole, so that "ass" spares Dassai and カス spares カスタード. A word in hiragana also
 * matches its katakana spelling.
 */
export function screened(text: string, words: readonly string[]) {
  const folded = foldWording(text);
  const uses = words.map((word) =>
    [word, ...(OTHER_SPELLINGS.get(word) ?? [])]
      .flatMap((spelling) => [spelling, toKatakana(spelling, { passRomaji: true })])
      .flatMap((spelling) => usesOf(folded, spelling)),
  );
  const firstUsed = (use: Use) => words.find((_, index) => uses[index]?.includes(use)) ?? null;
  return { blockedWord: firstUsed('plain'), doubtfulWord: firstUsed('doubtful') };
}
