import { hasRepeats } from '../lists';
import { id, list, shape, whole } from '../schema';
import type { Menu, MenuItem, Offer } from './records';
import { withStock } from './stock';

/** The menu is one document that every order rewrites and every phone receives, so it is kept small. */
export const MAX_MENU_SAKES = 200;
export const MAX_SERVING_SIZES = 6;

type Serving = Pick<MenuItem, 'id' | 'servingMl' | 'priceJpy'>;

export const servingMl = () => whole(10, 1800);
export const priceJpy = () => whole(1, 1_000_000);

export const servingList = () =>
  list(shape({ id: id(), servingMl: servingMl(), priceJpy: priceJpy() }), 0, MAX_SERVING_SIZES).test({
    message: 'menu.problems.repeatedSize',
    skipAbsent: true,
    // A list's own test runs before its items are checked, so an item may be anything.
    test: (servings: (Partial<Serving> | null)[]) =>
      (['id', 'servingMl'] as const).every(
        (field) => !hasRepeats(servings.map((serving) => serving?.[field])),
      ),
  });

/** `constructor` is a well-formed id, so a caller's id must not reach the prototype. */
export const offerOn = ({ offers }: Pick<Menu, 'offers'>, sakeId: string): Offer | undefined =>
  Object.hasOwn(offers, sakeId) ? offers[sakeId] : undefined;

export const emptyOffer = (sakeId: string): Offer => ({
  sakeId,
  onMenu: false,
  stockMl: null,
  items: [],
  housePick: false,
  listedAt: null,
  openedAt: null,
});

/**
 * Replaces the sizes and prices and keeps the live stock. A serving continues the item of the same id, or else the
 * dropped item of the same size; a new one starts with none. An offer with no sizes leaves the menu.
 */
export function withServings(offer: Offer, servings: readonly Serving[]): Offer {
  const dropped = offer.items.filter((item) => !servings.some((serving) => serving.id === item.id));
  const items = servings
    .map((serving): MenuItem => {
      const stored =
        offer.items.find((item) => item.id === serving.id) ??
        dropped.find((item) => item.servingMl === serving.servingMl);
      return {
        id: stored?.id ?? serving.id,
        sakeId: offer.sakeId,
        servingMl: serving.servingMl,
        priceJpy: serving.priceJpy,
        stockServings: stored?.stockServings ?? 0,
      };
    })
    .sort((a, b) => a.servingMl - b.servingMl);
  const revised = { ...offer, items, onMenu: offer.onMenu && items.length > 0 };
  return offer.stockMl === null ? revised : withStock(revised, null, offer.stockMl);
}
