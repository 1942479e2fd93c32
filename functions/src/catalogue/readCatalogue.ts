import type { Catalogue } from '../../../domain/catalogue/import/types';
import { allCataloguePacks } from '../../../domain/catalogue/queries';
import { wholeCellar } from '../../../domain/menu/queries';
import type { Reader } from '../database';
import { readMenu } from '../menu/offers';

export async function readCatalogue(db: Reader): Promise<Catalogue> {
  const [packs, cellar, menu] = await Promise.all([
    db.list(allCataloguePacks({})),
    db.list(wholeCellar({})),
    readMenu(db),
  ]);
  const sakes = packs.flatMap((pack) => pack.sakes);
  return {
    sakes: new Map(sakes.filter(({ mergedInto }) => !mergedInto).map((sake) => [sake.id, sake])),
    merged: sakes.filter(({ mergedInto }) => mergedInto),
    breweries: new Map(packs.flatMap((pack) => pack.breweries).map((brewery) => [brewery.id, brewery])),
    offers: new Map([...cellar, ...Object.values(menu.offers)].map((offer) => [offer.sakeId, offer])),
    pricesIncludeTax: menu.pricesIncludeTax,
  };
}
