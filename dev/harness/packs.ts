import { breweryFrom, sakeFrom, type BreweryDraft, type SakeDraft } from '../../domain/catalogue/drafts';
import type { CataloguePack } from '../../domain/catalogue/records';

const PACK_ID = 'pack-0';

/** The catalogue as a phone holds it, made without a database. */
export const packOf = (sakes: SakeDraft[], breweries: BreweryDraft[]): CataloguePack => ({
  sakes: sakes.map((draft) => sakeFrom(draft, PACK_ID)),
  breweries: breweries.map((draft) => breweryFrom(draft, PACK_ID)),
});
