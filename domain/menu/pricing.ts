import { shownPrice, storedPrice } from '../orders/totals';
import { refuse } from '../refusal';
import { offerOn } from './offers';
import type { Menu, Offer, Pricing } from './records';

/** Keeps the price that guests see, or where no whole yen gives it, the one just below. */
const repriced = <Priced extends { priceJpy: number }>(
  priced: Priced,
  from: Pricing,
  to: Pricing,
): Priced => ({
  ...priced,
  priceJpy: storedPrice(shownPrice(priced.priceJpy, from), to),
});

const repricedOffer = (offer: Offer, from: Pricing, to: Pricing): Offer => ({
  ...offer,
  items: offer.items.map((item) => repriced(item, from, to)),
});

export const withPricing = (menu: Menu, to: Pricing): Menu => ({
  ...menu,
  pricesIncludeTax: to.pricesIncludeTax,
  pricingChosen: true,
  offers: Object.fromEntries(
    Object.values(menu.offers).map((offer) => [offer.sakeId, repricedOffer(offer, menu, to)]),
  ),
  wares: menu.wares.map((ware) => repriced(ware, menu, to)),
});

/** Firestore takes 10 MiB in one commit, indexes included. */
const MAX_REPRICED = 5000;

/** The priced offers that are off the menu. */
export function repricedCellar(cellar: readonly Offer[], menu: Menu, to: Pricing): Offer[] {
  const priced = cellar.filter(({ sakeId, items }) => items.length > 0 && !offerOn(menu, sakeId));
  if (priced.length > MAX_REPRICED) refuse('too_many_prices', { most: MAX_REPRICED });
  return priced.map((offer) => repricedOffer(offer, menu, to));
}

/** Those whose price guests would see change. */
export const priceChanges = <Priced extends { priceJpy: number }>(
  all: readonly Priced[],
  from: Pricing,
  to: Pricing,
) =>
  all
    .map((priced) => ({
      priced,
      beforeJpy: shownPrice(priced.priceJpy, from),
      afterJpy: shownPrice(repriced(priced, from, to).priceJpy, to),
    }))
    .filter(({ beforeJpy, afterJpy }) => beforeJpy !== afterJpy);
