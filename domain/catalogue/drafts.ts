import { brewerySearchKey, sakeSearchKey } from '../search/keys';
import { romanise } from './names';
import { PLACES } from './places';
import { EMPTY_LEXICON, readByWords, type Lexicon } from './readings/words';
import type { Brewery, Sake } from './records';
import { styleOf } from './vocabulary';

// A draft is a record without the fields that follow from the others.

type Derived = 'packId' | 'searchKey' | 'wordReading' | 'romaji';
export type SakeDraft = Omit<Sake, Derived | 'style'>;
export type BreweryDraft = Omit<Brewery, Derived | 'region'>;

/** A record's own reading always wins over its words'. */
export function readOut({ nameJa, reading }: Pick<Sake, 'nameJa' | 'reading'>, lexicon: Lexicon) {
  const wordReading = reading ? '' : readByWords(nameJa, lexicon);
  return { wordReading, romaji: romanise(reading || wordReading) };
}

export function sakeFrom(draft: SakeDraft, packId: string, lexicon = EMPTY_LEXICON): Sake {
  const sake = { ...draft, ...readOut(draft, lexicon), style: styleOf(draft.designation), packId };
  return { ...sake, searchKey: sakeSearchKey(sake, sake.wordReading || readByWords(sake.nameJa, lexicon)) };
}

export function breweryFrom(draft: BreweryDraft, packId: string, lexicon = EMPTY_LEXICON): Brewery {
  const region = draft.prefecture && PLACES[draft.prefecture].region;
  const brewery = { ...draft, ...readOut(draft, lexicon), region, packId };
  return { ...brewery, searchKey: brewerySearchKey(brewery) };
}
