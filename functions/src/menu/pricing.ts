import { CURRENT } from '../../../domain/collections';
import { offerOn } from '../../../domain/menu/offers';
import { repricedOffer, withPricing } from '../../../domain/menu/pricing';
import { wholeCellar } from '../../../domain/menu/queries';
import { atomic } from '../core/handler';
import { readMenu } from './offers';

/** One commit, cellar and all, so that no price is ever read in the wrong way. */
export const switchPricing = atomic('switchPricing', async (to, { tx }) => {
  const menu = await readMenu(tx);
  tx.set('menu', CURRENT, withPricing(menu, to));
  if (menu.pricesIncludeTax === to.pricesIncludeTax) return null;
  for (const offer of await tx.list(wholeCellar({}))) {
    if (offer.items.length === 0 || offerOn(menu, offer.sakeId)) continue;
    tx.set('cellar', offer.sakeId, repricedOffer(offer, menu, to));
  }
  return null;
});
