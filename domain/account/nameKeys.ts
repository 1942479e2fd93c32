/** Longer searches are narrowed after the query. */
const KEY_LENGTH = 10;

const KATAKANA_OFFSET = 0x60;

/** One width, case and kana, with no accents: Satō is sato, and サトウ is さとう. */
const wordsOf = (name: string): string[] =>
  name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
    // Japanese is written without spaces, so any of its characters may start a word.
    .match(/[a-z0-9]+|[^\s._・-]/gu) ?? [];

/** The name from each of its words onwards. */
const endingsOf = (name: string): string[] => wordsOf(name).map((_, at, words) => words.slice(at).join(''));

const startsOf = (text: string): string[] =>
  Array.from(text)
    .slice(0, KEY_LENGTH)
    .map((_, at, letters) => letters.slice(0, at + 1).join(''));

/** Firestore cannot look inside a text, so a name is stored with every start of each of its words. */
export const nameKeysOf = (name: string): string[] => [...new Set(endingsOf(name).flatMap(startsOf))];

export const nameKeyFor = (typed: string): string => startsOf(wordsOf(typed).join('')).at(-1) ?? '';

export const answersTo = (name: string, typed: string): boolean =>
  endingsOf(name).some((ending) => ending.startsWith(wordsOf(typed).join('')));
