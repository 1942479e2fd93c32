import type { Locale } from '../../language';
import { fold } from '../../search/fold';
import { TERM_IDS, TERMS, type TermId } from '.';

// Folded at the first search, so that launching the app does not pay for it.
let index: { id: TermId; names: string[] }[] | undefined;

const indexed = (id: TermId) => {
  const { nameJa, nameEn, reading, gloss } = TERMS[id];
  return { id, names: [nameJa, nameEn, reading, gloss].map((name) => fold(name).phrase) };
};

/** In any script. Terms with that name come first, and those that only mention it last. */
export function findTerms(text: string, locale: Locale): TermId[] {
  const typed = text.trim().toLowerCase();
  if (!typed) return TERM_IDS;
  const phrase = fold(typed).phrase || typed;
  index ??= TERM_IDS.map(indexed);
  return index
    .map(({ id, names }) => ({
      id,
      rank: [
        names.includes(phrase),
        names.some((name) => name.startsWith(phrase)),
        names.some((name) => name.includes(phrase)),
        TERMS[id].meaning[locale].toLowerCase().includes(typed),
      ].indexOf(true),
    }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ id }) => id);
}
