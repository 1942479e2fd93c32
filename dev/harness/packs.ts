import { PLACES } from '../../domain/catalogue/places';
import type { CataloguePack } from '../../domain/catalogue/records';
import { styleOf } from '../../domain/catalogue/vocabulary';
import { brewerySearchKey, sakeSearchKey } from '../../domain/search/keys';
import type { BreweryDraft, SakeDraft } from '../../functions/src/catalogue/shelve';

const shelved = <Draft extends { id: string }, Derived>(drafts: Draft[], derive: (draft: Draft) => Derived) =>
  Object.fromEntries(drafts.map((draft) => [draft.id, { ...draft, ...derive(draft), packId: 'pack-0' }]));

/** The catalogue as a phone holds it, made without a database. */
export const packOf = (sakes: SakeDraft[], breweries: BreweryDraft[]): CataloguePack => ({
  sakes: shelved(sakes, (sake) => ({ style: styleOf(sake.designation), searchKey: sakeSearchKey(sake) })),
  breweries: shelved(breweries, (brewery) => ({
    region: brewery.prefecture && PLACES[brewery.prefecture].region,
    searchKey: brewerySearchKey(brewery),
  })),
});
