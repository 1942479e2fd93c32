import { CURRENT } from '../../../domain/collections';
import { repricedCellar, withPricing } from '../../../domain/menu/pricing';
import { wholeCellar } from '../../../domain/menu/queries';
import { atomic } from '../core/handler';
import { readMenu } from './offers';

/** One commit, cellar and all, so that no price is ever read in the wrong way. */
export const switchPricing = atomic('switchPricing', async (to, { tx }) => {
  const menu = await readMenu(tx);
  tx.set('menu', CURRENT, withPricing(menu, to));
  if (menu.pricesIncludeTax === to.pricesIncludeTax) return null;
  for (const offer of repricedCellar(await tx.list(wholeCellar({})), menu, to))
    tx.set('cellar', offer.sakeId, offer);
  return null;
});
