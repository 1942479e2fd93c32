import { createSelector } from '@reduxjs/toolkit';
import { isNewOn } from '../../../domain/menu/newness';
import { EMPTY_MENU, type Offer, type Pricing } from '../../../domain/menu/records';
import { isInStock } from '../../../domain/menu/servings';
import { shownPrice } from '../../../domain/orders/totals';
import { useAppSelector } from '../hooks';
import type { RootState } from '../reducer';
import { serverNow } from '../sync/device';
import { onlyRecordOf, recordsOf } from '../sync/records';

const selectStoredMenu = onlyRecordOf('menu');

export const selectMenu = (state: RootState) => selectStoredMenu(state) ?? EMPTY_MENU;

export const selectMenuOffer = (state: RootState, sakeId: string): Offer | undefined =>
  selectMenu(state).offers[sakeId];

export const selectIsNew = (state: RootState, sakeId: string): boolean =>
  isNewOn(selectMenu(state), sakeId, serverNow(state));

/** For staff: every offer by sake id, on the menu or off it. */
export const selectAllOffers = createSelector(
  [recordsOf('cellar'), selectMenu],
  (cellar, menu): Readonly<Record<string, Offer>> => ({ ...cellar, ...menu.offers }),
);

export const selectOrderingPaused = (state: RootState): boolean => selectMenu(state).orderingPaused;

export const selectSoldOutIds = createSelector([selectMenu], ({ offers }) =>
  Object.values(offers)
    .filter(({ items }) => !items.some(isInStock))
    .map(({ sakeId }) => sakeId),
);

/** Apart from the menu, so that a sale redraws no price. */
export const selectPricing = createSelector(
  [(state: RootState) => selectMenu(state).pricesIncludeTax],
  (pricesIncludeTax): Pricing => ({ pricesIncludeTax }),
);

/** Turns a stored price into the one that guests see. */
export function useShownPrice(): (priceJpy: number) => number {
  const pricing = useAppSelector(selectPricing);
  return (priceJpy) => shownPrice(priceJpy, pricing);
}
