import type { InferType } from 'yup';
import { MAX_SERVING_SIZES, priceJpy, servingMl, withServings } from '../menu/offers';
import type { Offer } from '../menu/records';
import { MAX_STOCK_ML, MAX_STOCK_SERVINGS, withStock } from '../menu/stock';
import { flag, id, list, shape, whole } from '../schema';
import { breweryFields, sakeFields } from './fields';

// An edit carries only what it changes, so it cannot undo a sale or a colleague's work. Editors and imports share it.

export const SERVING_FIELDS = {
  id: id(),
  servingMl: servingMl(),
  priceJpy: priceJpy(),
  /** Counts only if the size is new. */
  openingStock: whole(0, MAX_STOCK_SERVINGS),
};

const offerEdit = shape({
  servings: list(shape(SERVING_FIELDS), 0, MAX_SERVING_SIZES),
  removedIds: list(id(), 0, MAX_SERVING_SIZES),
  /** Counts only if the sake had no sizes. */
  openingMl: whole(0, MAX_STOCK_ML).nullable(),
  /** Null leaves it where it is. */
  onMenu: flag().nullable(),
});
export type OfferEdit = InferType<typeof offerEdit>;

export const NO_OFFER_EDIT: OfferEdit = { servings: [], removedIds: [], openingMl: null, onMenu: null };

export const sakeEdit = shape({ sakeId: id(), fields: sakeFields.partial(), offer: offerEdit });
export type SakeEdit = InferType<typeof sakeEdit>;

export const breweryEdit = shape({ breweryId: id(), fields: breweryFields.partial() });
export type BreweryEdit = InferType<typeof breweryEdit>;

export function editOffer(offer: Offer, edit: OfferEdit, { archived }: { archived: boolean }): Offer {
  const kept = offer.items.filter((item) => !edit.removedIds.includes(item.id));
  const untouched = kept.filter(
    (item) =>
      !edit.servings.some((serving) => serving.id === item.id || serving.servingMl === item.servingMl),
  );
  let edited = withServings({ ...offer, items: kept }, [...untouched, ...edit.servings]);

  if (edit.openingMl !== null && offer.items.length === 0 && offer.stockMl === null) {
    edited = withStock(edited, null, edit.openingMl);
  } else if (offer.stockMl === null) {
    const added = edit.servings.filter((serving) => !offer.items.some((item) => item.id === serving.id));
    for (const serving of added) edited = withStock(edited, serving.id, serving.openingStock);
  }
  return { ...edited, onMenu: (edit.onMenu ?? offer.onMenu) && edited.items.length > 0 && !archived };
}
