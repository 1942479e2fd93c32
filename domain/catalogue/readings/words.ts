import { MODERN_FORMS } from '../../search/kanji';
import { hasKanji } from '../fields';
import { RICES } from '../rice';
import { TRADE_WORDS } from './tradeWords';

/** Readings by word, in kana or, for a loanword, in its own letters. Each word is spelt as `plainWord` gives it. */
export type Readings = ReadonlyMap<string, string>;

const NO = /[の乃之ノ]/;

/** 越乃寒梅 and 越の寒梅 are one word, and so are 黒龍 and 黒竜. Every character keeps its place. */
export const plainWord = (word: string): string =>
  word.replace(/./g, (letter) => (NO.test(letter) ? 'の' : (MODERN_FORMS.get(letter) ?? letter)));

/** Reads a list of `word=reading`, in which ・ stands for a space. */
export const readingsIn = (list: string): [word: string, reading: string][] =>
  Array.from(list.matchAll(/(\S+)=(\S+)/g), ([, word = '', reading = '']) => [
    plainWord(word),
    reading.replaceAll('・', ' '),
  ]);

const TRADE: Readings = new Map([
  ...RICES.map(({ nameJa, nameEn }) => [plainWord(nameJa), nameEn] as const),
  ...readingsIn(TRADE_WORDS),
]);

export interface Lexicon {
  /** By this bar's staff. */
  answered: Readings;
  /** These only tell where a word ends: a guess is never shown to guests. */
  suggested: Readings;
}

export const EMPTY_LEXICON: Lexicon = { answered: new Map(), suggested: new Map() };

interface Word {
  written: string;
  /** Null while nobody has said. */
  reading: string | null;
  /** It is the staff who say how it is read. */
  asked: boolean;
}

const LONGEST_WORD = 12;
const RUNS = /[々〆〇ぁ-ゖゝゞァ-ヺー-ヾ\u3400-\u9fff\uf900-\ufaff\u{20000}-\u{2ffff}]+|[!-~À-ɏ]+/gu;
const KATAKANA_PAIR = /^[ァ-ヺー]{2}$/;

/** What lies between known words is one word, but for a の at either end. A word of one kanji is only ever found so. */
function wordsBetween(text: string): string[] {
  const [, ...parts] = (hasKanji(text) && /^([の乃之]?)(.+?)([の乃之ノ]?)$/u.exec(text)) || ['', text];
  return parts.filter(Boolean);
}

/** Takes the longest known word at each place. */
function split(run: string, isKnown: (word: string) => boolean): string[] {
  const plain = plainWord(run);
  const lengthAt = (at: number): number => {
    let length = Math.min(LONGEST_WORD, run.length - at);
    while (length > 1 && !isKnown(plain.slice(at, at + length))) length--;
    if (length < 2) return 0;
    // ドライバー does not hold ドライ.
    const end = at + length;
    return KATAKANA_PAIR.test(run.slice(end - 1, end + 1)) && !lengthAt(end) ? 0 : length;
  };
  const words: string[] = [];
  let done = 0;
  for (let at = 0; at < run.length;) {
    const length = lengthAt(at);
    if (length > 0) {
      words.push(...wordsBetween(run.slice(done, at)), run.slice(at, at + length));
      done = at + length;
    }
    at += length || 1;
  }
  return [...words, ...wordsBetween(run.slice(done))];
}

export function wordsOf(name: string, { answered, suggested }: Lexicon): Word[] {
  const isKnown = (word: string) => TRADE.has(word) || answered.has(word) || suggested.has(word);
  const runs = name.normalize('NFKC').replace(/["()]/g, ' ').match(RUNS) ?? [];
  return runs
    .flatMap((run) => split(run, isKnown))
    .map((written) => {
      const word = plainWord(written);
      const given = TRADE.get(word) ?? (word === 'の' ? word : hasKanji(written) ? null : written);
      return { written, reading: given ?? answered.get(word) ?? null, asked: given === null };
    });
}

/** A name with each word that is known read out, and the others left in kanji. Empty if that adds nothing. */
export function readByWords(name: string, lexicon: Lexicon): string {
  const words = wordsOf(name, lexicon);
  const helps = words.some(({ written, reading }) => reading && reading !== 'の' && written > 'ɏ');
  return helps ? words.map(({ written, reading }) => reading ?? written).join(' ') : '';
}
