import { CURRENT } from '../../../domain/collections';
import { dated } from '../../../domain/menu/newness';
import { refuse } from '../../../domain/refusal';
import { atomic } from '../core/handler';
import { readMenu, readOffer, writeOffers } from './offers';

export const setOnMenu = atomic('setOnMenu', async ({ sakeId, onMenu }, { tx, now }) => {
  const [sake, offer] = await Promise.all([tx.get('sakes', sakeId), readOffer(tx, sakeId)]);
  if (!sake) refuse('not_found');
  if (onMenu && sake.archived) refuse('menu_archived');
  if (onMenu && !offer?.items.length) refuse('menu_no_serving');
  if (offer && offer.onMenu !== onMenu) await writeOffers(tx, [dated({ ...offer, onMenu }, now)]);
  return null;
});

export const setHousePick = atomic('setHousePick', async ({ sakeId, housePick }, { tx }) => {
  const offer = (await readOffer(tx, sakeId)) ?? refuse('not_found');
  if (offer.housePick !== housePick) await writeOffers(tx, [{ ...offer, housePick }]);
  return null;
});

export const pauseOrdering = atomic('pauseOrdering', async ({ paused }, { tx }) => {
  const menu = await readMenu(tx);
  if (menu.orderingPaused !== paused) tx.set('menu', CURRENT, { ...menu, orderingPaused: paused });
  return null;
});
