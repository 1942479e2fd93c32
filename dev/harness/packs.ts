import { breweryFrom, sakeFrom, type BreweryDraft, type SakeDraft } from '../../domain/catalogue/drafts';
import type { CataloguePack } from '../../domain/catalogue/records';
import { byId } from '../../domain/lists';

const PACK_ID = 'pack-0';

/** The catalogue as a phone holds it, made without a database. */
export const packOf = (sakes: SakeDraft[], breweries: BreweryDraft[]): CataloguePack => ({
  sakes: byId(sakes.map((draft) => sakeFrom(draft, PACK_ID))),
  breweries: byId(breweries.map((draft) => breweryFrom(draft, PACK_ID))),
});
