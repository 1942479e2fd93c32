/** Lengths count code points, so 𠮷 is one character on the phone and on the server. */
export const lengthOf = (text: string): number => Array.from(text).length;

/** Japanese keyboards type full-width digits and letters; this reads them as plain ones. */
export const toHalfWidth = (text: string): string => text.normalize('NFKC').trim();

/** By character code, since `localeCompare` is slow on Hermes. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));
