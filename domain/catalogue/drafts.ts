import { brewerySearchKey, sakeSearchKey } from '../search/keys';
import { PLACES } from './places';
import type { Brewery, Sake } from './records';
import { styleOf } from './vocabulary';

// A draft is a record without the fields that follow from the others.

export type SakeDraft = Omit<Sake, 'packId' | 'searchKey' | 'style'>;
export type BreweryDraft = Omit<Brewery, 'packId' | 'searchKey' | 'region'>;

export const sakeFrom = (draft: SakeDraft, packId: string): Sake => ({
  ...draft,
  style: styleOf(draft.designation),
  searchKey: sakeSearchKey(draft),
  packId,
});

export const breweryFrom = (draft: BreweryDraft, packId: string): Brewery => ({
  ...draft,
  region: draft.prefecture && PLACES[draft.prefecture].region,
  searchKey: brewerySearchKey(draft),
  packId,
});
