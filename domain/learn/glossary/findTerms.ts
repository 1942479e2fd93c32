import type { Locale } from '../../language';
import { fold } from '../../search/fold';
import { keyOf } from '../../search/keys';
import { interpret } from '../../search/meanings';
import { search } from '../../search/search';
import { TERM_IDS, TERMS, type TermId } from '.';

// Folded at the first search, so that launching the app does not pay for it.
let index: ReturnType<typeof indexed>[] | undefined;

function indexed(id: TermId) {
  const { nameJa, nameEn, reading, gloss } = TERMS[id];
  const names = [nameJa, nameEn, reading, gloss].map(fold);
  return { id, nameJa, names: names.map(({ phrase }) => phrase), searchKey: keyOf(names) };
}

/** In any script and spelling. Terms with that name come first, and those that only mention it last. */
export function findTerms(text: string, locale: Locale): TermId[] {
  const typed = text.trim().toLowerCase();
  if (!typed) return TERM_IDS;
  const phrase = fold(typed).phrase || typed;
  const meant = interpret([phrase])[0]?.meanings?.join('_');
  index ??= TERM_IDS.map(indexed);
  const found = index
    .map(({ id, names }) => ({
      id,
      rank: [
        id === meant || names.includes(phrase),
        names.some((name) => name.startsWith(phrase)),
        names.some((name) => name.includes(phrase)),
        TERMS[id].meaning[locale].toLowerCase().includes(typed),
      ].indexOf(true),
    }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank);
  return (found.length > 0 ? found : search(typed, index).matches).map(({ id }) => id);
}
