import { createSelector } from '@reduxjs/toolkit';
import { EMPTY_MENU, type Offer } from '../../../domain/menu/records';
import { isInStock } from '../../../domain/menu/servings';
import type { RootState } from '../reducer';
import { onlyRecordOf, recordsOf } from '../sync/records';

const selectStoredMenu = onlyRecordOf('menu');

export const selectMenu = (state: RootState) => selectStoredMenu(state) ?? EMPTY_MENU;

export const selectMenuOffer = (state: RootState, sakeId: string): Offer | undefined =>
  selectMenu(state).offers[sakeId];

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
