import { createSelector } from '@reduxjs/toolkit';
import { wareOn } from '../../../domain/menu/portions';
import type { Category, Ware } from '../../../domain/menu/records';
import { coverOn, FLIGHTS, waresIn, waresLeft } from '../../../domain/menu/wares';
import type { RootState } from '../reducer';
import { selectMenu } from './offers';

export const selectWare = (state: RootState, wareId: string): Ware | undefined =>
  wareOn(selectMenu(state), wareId);

export const selectCover = (state: RootState): Ware | undefined => coverOn(selectMenu(state));

export const selectCategories = (state: RootState): Category[] => selectMenu(state).categories;

export function selectWaresLeft(state: RootState, wareId: string): number {
  const ware = selectWare(state, wareId);
  return ware ? waresLeft(selectMenu(state), ware) : 0;
}

export const selectWareIdsOnMenu = (state: RootState, sectionId: string): string[] =>
  waresIn(selectMenu(state), sectionId).flatMap(({ id, onMenu }) => (onMenu ? id : []));

/** The flights and then the bar's categories, leaving out any with nothing on the menu. */
export const selectSectionIds = createSelector([selectMenu], (menu) =>
  [FLIGHTS, ...menu.categories.map(({ id }) => id)].filter((id) =>
    waresIn(menu, id).some(({ onMenu }) => onMenu),
  ),
);
