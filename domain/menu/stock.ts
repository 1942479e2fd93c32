import { sumOf } from '../numbers';
import { refuse } from '../refusal';
import type { Offer } from './records';
import { isInStock } from './servings';

export const MAX_STOCK_SERVINGS = 9999;
export const MAX_STOCK_ML = 999_999;

interface StockEdit {
  /** Null edits the millilitres. */
  menuItemId: string | null;
  delta: number;
  /** When given, the edit applies only if this much is left. */
  expected: number | null;
}

/** What is left of one size, or with null, in millilitres. Null if the offer is not counted that way. */
export function stockOf(offer: Offer, menuItemId: string | null): number | null {
  if (menuItemId === null) return offer.stockMl;
  if (offer.stockMl !== null) return null;
  return offer.items.find((item) => item.id === menuItemId)?.stockServings ?? null;
}

/** Sets the servings of one size, or with null, the millilitres from which every size follows. */
export function withStock(offer: Offer, menuItemId: string | null, amount: number): Offer {
  const items = offer.items.map((item) => {
    if (menuItemId === null) return { ...item, stockServings: Math.floor(amount / item.servingMl) };
    return item.id === menuItemId ? { ...item, stockServings: amount } : item;
  });
  return { ...offer, items, stockMl: menuItemId === null ? amount : offer.stockMl };
}

/** An edit is a difference from what is left now, so it can never undo a sale. */
export function editStock(offer: Offer, { menuItemId, delta, expected }: StockEdit): Offer {
  const left = stockOf(offer, menuItemId);
  if (left === null || (expected !== null && expected !== left)) refuse('stock_changed');
  const most = menuItemId === null ? MAX_STOCK_ML : MAX_STOCK_SERVINGS;
  if (left + delta < 0) refuse('stock_too_low', { left });
  if (delta > 0 && left + delta > most) refuse('stock_too_high', { most });
  // What comes in after the last glass has gone is a new bottle.
  const openedAt = offer.items.some(isInStock) ? offer.openedAt : null;
  return withStock({ ...offer, openedAt }, menuItemId, left + delta);
}

/** All that is left, in either unit. */
export const millilitresOf = ({ stockMl, items }: Offer): number =>
  stockMl ?? sumOf(items, (item) => item.servingMl * item.stockServings);

/**
 * Starts counting in millilitres, or with null goes back to servings. Those start from none, because the sizes'
 * counts all described the same bottle. With `expectedMl`, it is refused if a sale has overtaken the count.
 */
export function switchStockUnit(offer: Offer, stockMl: number | null, expectedMl?: number): Offer {
  if (expectedMl !== undefined && expectedMl !== millilitresOf(offer)) refuse('stock_changed');
  if ((offer.stockMl === null) === (stockMl === null)) refuse('stock_changed');
  return { ...withStock(offer, null, stockMl ?? 0), stockMl };
}
