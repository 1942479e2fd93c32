/** Lengths count code points, so 𠮷 is one character on the phone and on the server. */
export const lengthOf = (text: string): number => Array.from(text).length;

/** Japanese keyboards type full-width digits and letters; this reads them as plain ones. */
export const toHalfWidth = (text: string): string => text.normalize('NFKC').trim();

/** The things in a list that was typed with commas between them. */
export const itemsIn = (typed: string): string[] =>
  typed
    .split(/[,，、､\n]/)
    .map((item) => item.trim())
    .filter(Boolean);

/** By character code, since `localeCompare` is slow on Hermes. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

// U+2800 is the blank Braille cell.
const UNSEEN = /[\s\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Without spaces, zero-width characters and fillers, which draw nothing. */
export const visibleLengthOf = (text: string): number => lengthOf(text.replace(UNSEEN, ''));
