import { NAME_EDGE, WORD_EDGE, type SearchKey } from './keys';
import { isLatin } from './romaji';

// These run once for every sake on every keystroke, so they use no regular expressions, which are slow on Hermes.

/** How poorly a key fits one typed word: 0 is perfect, and Infinity is not at all. */
export type Matcher = (key: SearchKey) => number;

const PENALTY = { unfinishedWord: 1, laterWord: 2, insideWord: 6, wrongLetter: 4 };

const isRomaji = (word: string): boolean => Array.from(word).every(isLatin);
const isEdge = (character: string): boolean => character === WORD_EDGE || character === NAME_EDGE;

export function exactly(word: string): Matcher {
  const [startOfName, startOfWord] = [NAME_EDGE + word, WORD_EDGE + word];
  const wholeWord = startOfWord + WORD_EDGE;
  // One or two letters occur inside nearly every name.
  const inside = isRomaji(word) && word.length < 3 ? Infinity : PENALTY.insideWord;
  return (key) => {
    if (!key.includes(word)) return Infinity;
    const unfinished = key.includes(wholeWord) ? 0 : PENALTY.unfinishedWord;
    if (key.includes(startOfName)) return unfinished;
    return key.includes(startOfWord) ? PENALTY.laterWord + unfinished : inside;
  };
}

/** One wrong key can change two letters of the folded word ("ju" is "zyu"), but a short word has none to spare. */
function toleranceOf(word: string): number {
  if (!Number.isNaN(Number(word))) return 0;
  const [forOne, forTwo] = isRomaji(word) ? [4, 6] : [2, 5];
  if (word.length < forOne) return 0;
  return word.length < forTwo ? 1 : 2;
}

/** Compares a stretch of the key with the word: what lies between their common start and common end is wrong. */
function misfit(word: string, tolerance: number, key: SearchKey, from: number, to: number): number {
  const shorter = Math.min(word.length, to - from);
  let head = 0;
  while (head < shorter && word[head] === key[from + head]) head++;
  let tail = 0;
  while (head + tail < shorter && word[word.length - 1 - tail] === key[to - 1 - tail]) tail++;
  const wrong = Math.max(word.length, to - from) - head - tail;
  if (wrong > tolerance) return Infinity;

  const meant = key.slice(from + head, to - tail);
  if (meant.includes(WORD_EDGE) || meant.includes(NAME_EDGE)) return Infinity;
  const before = key.charAt(from - 1);
  const place = before === WORD_EDGE ? PENALTY.laterWord : PENALTY.insideWord;
  const unfinished = isEdge(key.charAt(to)) ? 0 : PENALTY.unfinishedWord;
  return wrong * PENALTY.wrongLetter + (before === NAME_EDGE ? 0 : place) + unfinished;
}

/** Forgives one slip. A slip leaves the word's start or its end intact, so only places that hold one are compared. */
export function nearly(word: string): Matcher {
  const tolerance = toleranceOf(word);
  const exact = exactly(word);
  if (tolerance === 0) return exact;
  const start = word.slice(0, Math.ceil((word.length - tolerance + 1) / 2));
  const end = word.slice(start.length + tolerance - 1);
  const [shortest, longest] = [word.length - tolerance, word.length + tolerance];
  return (key) => {
    let from = key.indexOf(start);
    if (from >= 0 && key.includes(word)) return exact(key);
    let best = Infinity;
    for (; from >= 0; from = key.indexOf(start, from + 1)) {
      for (let length = shortest; length <= longest; length++)
        best = Math.min(best, misfit(word, tolerance, key, from, from + length));
    }
    for (let at = key.indexOf(end); at >= 0; at = key.indexOf(end, at + 1)) {
      const to = at + end.length;
      for (let length = shortest; length <= longest && length < to; length++)
        best = Math.min(best, misfit(word, tolerance, key, to - length, to));
    }
    return best;
  };
}

/** Near matches that fit worse than the best by more than this are noise. */
export const NEAR_MARGIN = PENALTY.wrongLetter;
