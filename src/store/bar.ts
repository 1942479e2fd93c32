import { createSelector } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../../domain/bar/records';
import type { Brewery, Sake } from '../../domain/catalogue/records';
import type { Score } from '../../domain/journal/records';
import { EMPTY_MENU, type Offer } from '../../domain/menu/records';
import { onlyRecordOf, recordsOf } from './feeds/selectors';
import type { RootState } from './reducer';

// What every member sees of the bar: its settings, its catalogue and tonight's menu.

const selectStoredSettings = onlyRecordOf('settings');
const selectStoredMenu = onlyRecordOf('menu');
const selectPacks = recordsOf('catalogue');

function unpack<Item>(parts: Record<string, Item>[]): Readonly<Record<string, Item>> {
  return parts.reduce((all, part) => Object.assign(all, part), {});
}

export const selectSettings = (state: RootState) => selectStoredSettings(state) ?? DEFAULT_SETTINGS;
export const selectMenu = (state: RootState) => selectStoredMenu(state) ?? EMPTY_MENU;

/** By id, archived ones included. */
export const selectSakes = createSelector([selectPacks], (packs) =>
  unpack(Object.values(packs).map((pack) => pack.sakes)),
);
export const selectBreweries = createSelector([selectPacks], (packs) =>
  unpack(Object.values(packs).map((pack) => pack.breweries)),
);
export const selectScores = createSelector([recordsOf('scores')], (packs) =>
  unpack(Object.values(packs).map((pack) => pack.sakes)),
);

/** For staff: every offer by sake id, on the menu or off it. */
export const selectAllOffers = createSelector(
  [recordsOf('cellar'), selectMenu],
  (cellar, menu): Readonly<Record<string, Offer>> => ({ ...cellar, ...menu.offers }),
);

export const selectSake = (state: RootState, sakeId: string): Sake | undefined => selectSakes(state)[sakeId];
export const selectScore = (state: RootState, sakeId: string): Score | undefined =>
  selectScores(state)[sakeId];
export const selectMenuOffer = (state: RootState, sakeId: string): Offer | undefined =>
  selectMenu(state).offers[sakeId];

export function selectBreweryOf(state: RootState, sakeId: string): Brewery | undefined {
  const sake = selectSake(state, sakeId);
  return sake && selectBreweries(state)[sake.breweryId];
}
