/**
 * Hepburn and keyboard spellings, rewritten the Kunrei way. A half-typed syllable stays a prefix of the whole one:
 * "kosh" becomes "kos", which begins both "kosi" (koshi) and "kosyu" (koshu).
 */
const RESPELLINGS = new Map(
  Object.entries({
    ...{ sha: 'sya', shu: 'syu', she: 'sye', sho: 'syo', sh: 's' },
    ...{ cha: 'tya', chu: 'tyu', che: 'tye', cho: 'tyo', ch: 't', c: 't', ts: 't' },
    ...{ ja: 'zya', ju: 'zyu', je: 'zye', jo: 'zyo', j: 'z', di: 'zi', du: 'zu', dz: 'z' },
    ...{ mb: 'nb', mp: 'np', mm: 'nm', f: 'h', l: 'r', vy: 'v' },
  }),
);
const LONGEST_SPELLING = 3;
const VOWELS = new Set('aiueo');

export const isLatin = (character: string): boolean => character >= 'a' && character <= 'z';

function respell(word: string): string {
  let respelt = '';
  for (let at = 0; at < word.length;) {
    let piece = word.slice(at, at + LONGEST_SPELLING);
    while (piece.length > 1 && !RESPELLINGS.has(piece)) piece = piece.slice(0, -1);
    respelt += RESPELLINGS.get(piece) ?? piece;
    at += piece.length;
  }
  return respelt;
}

/** Whether a letter only lengthens the sound before it, as in ō's "oo", "ou" and "oh", or a doubled consonant. */
function lengthens(before: string, letter: string, after: string): boolean {
  if (letter === before) return VOWELS.has(letter) || letter === 'n' || (isLatin(letter) && after !== letter);
  return before === 'o' && (letter === 'u' || (letter === 'h' && !VOWELS.has(after)));
}

/** One spelling for all the ways to romanise a word. Anything but lower-case letters passes through. */
export function plainRomaji(word: string): string {
  const respelt = respell(word);
  let plain = '';
  for (let at = 0; at < respelt.length; at++) {
    if (!lengthens(plain.slice(-1), respelt.charAt(at), respelt.charAt(at + 1))) plain += respelt.charAt(at);
  }
  return plain;
}
