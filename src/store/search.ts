import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { without } from '../../domain/lists';
import { usableFilters } from '../../domain/search/filters';
import { selectBreweries, selectSakeList } from './catalogue';

const KEPT = 10;

/** Both newest first. */
const initialState: { searches: string[]; sakeIds: string[] } = { searches: [], sakeIds: [] };

const withLatest = (list: string[], entry: string): string[] =>
  [entry, ...without(list, entry)].slice(0, KEPT);

export const recentsSlice = createSlice({
  name: 'recents',
  initialState,
  reducers: {
    searchMade(state, { payload: text }: PayloadAction<string>) {
      if (text.trim()) state.searches = withLatest(state.searches, text.trim());
    },
    searchForgotten(state, { payload: text }: PayloadAction<string>) {
      state.searches = without(state.searches, text);
    },
    sakeViewed(state, { payload: sakeId }: PayloadAction<string>) {
      state.sakeIds = withLatest(state.sakeIds, sakeId);
    },
    viewedSakesForgotten(state) {
      state.sakeIds = [];
    },
  },
  selectors: {
    selectRecentSearches: (state) => state.searches,
    selectViewedSakeIds: (state) => state.sakeIds,
  },
});

export const { searchMade, searchForgotten, sakeViewed, viewedSakesForgotten } = recentsSlice.actions;
export const { selectRecentSearches, selectViewedSakeIds } = recentsSlice.selectors;

export const selectUsableFilters = createSelector([selectSakeList, selectBreweries], (sakes, breweries) =>
  usableFilters(sakes, Object.values(breweries)),
);
