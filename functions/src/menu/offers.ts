import { CURRENT } from '../../../domain/collections';
import { MAX_MENU_SAKES, offerOn } from '../../../domain/menu/offers';
import { EMPTY_MENU, type Menu, type Offer } from '../../../domain/menu/records';
import { refuse } from '../../../domain/refusal';
import type { Reader, Transaction } from '../database';

export const readMenu = async (reader: Reader): Promise<Menu> =>
  (await reader.get('menu', CURRENT)) ?? EMPTY_MENU;

export async function readOffer(reader: Reader, sakeId: string): Promise<Offer | undefined> {
  const [menu, cellared] = await Promise.all([readMenu(reader), reader.get('cellar', sakeId)]);
  return offerOn(menu, sakeId) ?? cellared;
}

/** Files each offer on the menu or in the cellar, as its `onMenu` says. */
export async function writeOffers(tx: Transaction, changed: readonly Offer[]): Promise<void> {
  const menu = await readMenu(tx);
  const offers = { ...menu.offers };
  for (const offer of changed) {
    if (offer.onMenu) {
      offers[offer.sakeId] = offer;
    } else {
      delete offers[offer.sakeId];
      tx.set('cellar', offer.sakeId, offer);
    }
  }
  if (Object.keys(offers).length > MAX_MENU_SAKES) refuse('menu_full', { most: MAX_MENU_SAKES });
  if (changed.some(({ sakeId }) => offers[sakeId] !== menu.offers[sakeId])) {
    tx.set('menu', CURRENT, { ...menu, offers });
  }
}
