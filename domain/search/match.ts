import { markOf, NAME_EDGE, WORD_EDGE, type SearchKey } from './keys';
import type { Meaning } from './meanings';
import { isLatin } from './romaji';

// These run for many sakes on every keystroke, so they use no regular expressions, which are slow on Hermes.

/** Judges keys against one typed word. */
export interface Matcher {
  /** Only a key that holds one of these can fit. */
  clues: string[];
  /** 0 is a perfect fit, and Infinity is none. */
  penaltyOf: (key: SearchKey) => number;
}

const PENALTY = { unfinishedWord: 1, laterWord: 2, insideWord: 6, wrongLetter: 4 };
const PLACE_AFTER: Record<string, number> = { [NAME_EDGE]: 0, [WORD_EDGE]: PENALTY.laterWord };

const isRomaji = (word: string): boolean => Array.from(word).every(isLatin);

export function exactly(word: string): Matcher {
  const [startOfName, startOfWord] = [NAME_EDGE + word, WORD_EDGE + word];
  const wholeWord = startOfWord + WORD_EDGE;
  const penaltyOf = (key: SearchKey) => {
    if (!key.includes(word)) return Infinity;
    const unfinished = key.includes(wholeWord) ? 0 : PENALTY.unfinishedWord;
    if (key.includes(startOfName)) return unfinished;
    return key.includes(startOfWord) ? PENALTY.laterWord + unfinished : PENALTY.insideWord;
  };
  return { clues: [word], penaltyOf };
}

/** A name that only begins with the word comes after: "nara" is a prefecture, and on the way to Naraman. */
export function meaning(word: string, meanings: Meaning[]): Matcher {
  const [marks, startOfName] = [meanings.map(markOf), NAME_EDGE + word];
  const penaltyOf = (key: SearchKey) => {
    if (marks.every((mark) => key.includes(mark))) return PENALTY.laterWord;
    return key.includes(startOfName) ? PENALTY.insideWord : Infinity;
  };
  return { clues: [...marks.slice(-1), startOfName], penaltyOf };
}

/**
 * How many letters one slip may have changed. Folding spreads a slip (one kana is up to three letters, and two
 * swapped kana are four), but a short word has few to spare: it earns one for each of these lengths.
 */
function toleranceOf(word: string): number {
  if (!Number.isNaN(Number(word))) return 0;
  return (isRomaji(word) ? [3, 5, 7, 10] : [2, 4, 7, 8]).filter((length) => word.length >= length).length;
}

function kanjiIn(text: string): number {
  let count = 0;
  for (let at = 0; at < text.length; at++) if (text.charAt(at) > 'z') count++;
  return count;
}

/** Two swapped characters are one slip, however many letters they fold to. Two wrong kanji are another name. */
function slipSize(typed: string, meant: string): number {
  if (meant.includes(WORD_EDGE) || meant.includes(NAME_EDGE)) return Infinity;
  if (typed.length === meant.length && (meant + meant).includes(typed)) return 1;
  return kanjiIn(typed) > 1 || kanjiIn(meant) > 1 ? Infinity : Math.max(typed.length, meant.length);
}

/** Compares a stretch of the key with the word: what lies between their common start and common end is wrong. */
function misfit(word: string, tolerance: number, key: SearchKey, from: number, to: number): number {
  const shorter = Math.min(word.length, to - from);
  let head = 0;
  while (head < shorter && word[head] === key[from + head]) head++;
  let tail = 0;
  while (head + tail < shorter && word[word.length - 1 - tail] === key[to - 1 - tail]) tail++;
  if (Math.max(word.length, to - from) - head - tail > tolerance) return Infinity;
  const wrong = slipSize(word.slice(head, word.length - tail), key.slice(from + head, to - tail));

  const place = PLACE_AFTER[key.charAt(from - 1)] ?? PENALTY.insideWord;
  const finished = key.charAt(to) in PLACE_AFTER;
  // With over a quarter of its letters wrong, a word would fit somewhere inside almost any name.
  const isBoldGuess = wrong * 4 > word.length;
  if (isBoldGuess && (place === PENALTY.insideWord || (!finished && wrong > 1))) return Infinity;
  return wrong * PENALTY.wrongLetter + place + (finished ? 0 : PENALTY.unfinishedWord);
}

/** Forgives one slip. A slip leaves the word's start or its end intact, so only places that hold one are compared. */
export function nearly(word: string): Matcher {
  const tolerance = toleranceOf(word);
  const exact = exactly(word);
  if (tolerance === 0) return exact;
  const start = word.slice(0, Math.ceil((word.length - tolerance + 1) / 2));
  const end = word.slice(start.length + tolerance - 1);
  const lengths = Array.from({ length: 2 * tolerance + 1 }, (_, extra) => word.length - tolerance + extra);

  // Thousands of keys hold the same words, so each stretch is tried at every length only once.
  const bestFits = new Map<string, number>();
  function bestFitFrom(stretch: string): number {
    const best =
      bestFits.get(stretch) ??
      Math.min(...lengths.map((length) => misfit(word, tolerance, stretch, 1, 1 + length)));
    bestFits.set(stretch, best);
    return best;
  }

  // Each reads on to the slip, and gives up cheaply unless the key also holds what lies beyond it. Where that is long
  // enough to be sure of, it also tells how long a stretch of the key to compare.
  function startingAt(key: SearchKey, from: number): number {
    let slip = start.length;
    while (slip < word.length && word[slip] === key[from + slip]) slip++;
    const rest = word.slice(slip + tolerance);
    const beyond = key.indexOf(rest, from + slip);
    if (beyond < 0 || beyond > from + slip + 2 * tolerance) return Infinity;
    if (rest.length > tolerance) return misfit(word, tolerance, key, from, beyond + rest.length);
    return bestFitFrom(key.slice(from - 1, from + word.length + tolerance + 1));
  }
  function endingAt(key: SearchKey, to: number): number {
    const from = to - word.length;
    let slip = word.length - end.length;
    while (slip > 0 && word[slip - 1] === key[from + slip - 1]) slip--;
    const beyond = key.indexOf(word.substring(0, slip - tolerance), from - tolerance);
    if (beyond < 0 || beyond > from + tolerance) return Infinity;
    // A stretch never reaches back past the start of its word.
    const room = to - 1 - Math.max(key.lastIndexOf(WORD_EDGE, to - 1), key.lastIndexOf(NAME_EDGE, to - 1));
    let best = Infinity;
    for (let length = word.length - tolerance; length <= Math.min(word.length + tolerance, room); length++)
      best = Math.min(best, misfit(word, tolerance, key, to - length, to));
    return best;
  }

  const penaltyOf = (key: SearchKey) => {
    let at = key.indexOf(start);
    if (at >= 0 && key.includes(word)) return exact.penaltyOf(key);
    let best = Infinity;
    for (; at >= 0; at = key.indexOf(start, at + 1)) best = Math.min(best, startingAt(key, at));
    for (at = key.indexOf(end); at >= 0; at = key.indexOf(end, at + 1))
      best = Math.min(best, endingAt(key, at + end.length));
    return best;
  };
  return { clues: [start, end], penaltyOf };
}

/**
 * Long names end alike, in their grade, so a mistyped one's end is a poor clue. Nearly every slip leaves either the
 * very start of the name, or enough of its brand before the grade.
 */
export function brandClues(name: string): string[] | undefined {
  if (isRomaji(name)) return name.length > 8 ? [NAME_EDGE + name.slice(0, 2), name.slice(4)] : undefined;
  return name.length > 3 ? [NAME_EDGE + name.slice(0, 1), name.slice(1)] : undefined;
}

/** Near matches that fit worse than the best by more than this are noise. */
export const NEAR_MARGIN = PENALTY.wrongLetter;
