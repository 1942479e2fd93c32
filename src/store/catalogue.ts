import { createSelector } from '@reduxjs/toolkit';
import { currentIdOf } from '../../domain/catalogue/merge';
import { lacksReading } from '../../domain/catalogue/names';
import { MAX_IMPORT_STEP, MAX_READINGS_AT_ONCE } from '../../domain/catalogue/operations';
import type { Brewery, CataloguePack, Sake } from '../../domain/catalogue/records';
import { byId, chunksOf } from '../../domain/lists';
import { asServed } from '../../domain/menu/servings';
import { clamp } from '../../domain/numbers';
import type { InputOf, Outcome, ResultOf } from '../../domain/operations';
import { sortByName } from '../../domain/search/sorting';
import { selectSettings } from './bar';
import type { RootState } from './reducer';
import { lookups } from './sync/lookups';
import { askAndRefresh } from './sync/poll';
import { recordsOf } from './sync/records';
import type { AppThunk } from './types';

const selectPacks = createSelector(
  [recordsOf('catalogue'), (state: RootState) => state.feeds.catalogue.excerpt as CataloguePack | undefined],
  (packs, excerpt) => (excerpt ? { excerpt, ...packs } : packs),
);

/** By id, archived and merged ones included. */
export const selectSakes = createSelector([selectPacks], (packs) =>
  byId(Object.values(packs).flatMap((pack) => pack.sakes)),
);
export const selectBreweries = createSelector([selectPacks], (packs) =>
  byId(Object.values(packs).flatMap((pack) => pack.breweries)),
);

/** Listing a record of thousands of keys is slow, so it is done once. */
export const selectSakeList = createSelector([selectSakes], (sakes) => Object.values(sakes));

export const selectUnarchivedSakes = createSelector([selectSakeList], (sakes) =>
  sakes.filter(({ archived }) => !archived),
);

/** A merged sake's id gives the sake that was kept. */
export function selectSake(state: RootState, sakeId: string): Sake | undefined {
  const sakes = selectSakes(state);
  return sakes[currentIdOf(sakes, sakeId)];
}

/** With the temperatures at which it can be ordered. */
export const selectSakeAsServed = createSelector(
  [selectSake, selectSettings],
  (sake, settings) => sake && asServed(sake, settings),
);

export function selectBreweryOf(state: RootState, sakeId: string): Brewery | undefined {
  const sake = selectSake(state, sakeId);
  return sake && selectBreweries(state)[sake.breweryId];
}

/** Archived sakes are here too: their labels are still on bottles. */
export const selectSakeIdsByToken = createSelector(
  [selectSakes, selectSakeList],
  (sakes, list): ReadonlyMap<string | null, string> =>
    new Map(list.map(({ qrToken, id }) => [qrToken, currentIdOf(sakes, id)])),
);

export const selectSakesByName = createSelector([selectSakeList], (sakes) =>
  sortByName(sakes, 'ja').filter(({ mergedInto }) => !mergedInto),
);
export const selectBreweriesByName = createSelector([selectBreweries], (breweries) =>
  sortByName(Object.values(breweries), 'ja'),
);

/** By brewery id, archived sakes included. */
export const selectSakeCounts = createSelector([selectSakeList], (sakes) => {
  const counts = new Map<string, number>();
  for (const { breweryId, mergedInto } of sakes)
    if (!mergedInto) counts.set(breweryId, (counts.get(breweryId) ?? 0) + 1);
  return counts;
});

export const selectUnreadCount = createSelector(
  [selectUnarchivedSakes],
  (sakes) => sakes.filter(lacksReading).length,
);

export const { useWordQuestionsQuery } = lookups.injectEndpoints({
  endpoints: (build) => ({
    wordQuestions: build.query<ResultOf<'wordQuestions'>, void>({
      query: () => ({ operation: 'wordQuestions', input: {} }),
      keepUnusedDataFor: 0,
    }),
  }),
});

type Done = AppThunk<Promise<Outcome<null>>>;

export const saveReadings =
  (all: InputOf<'saveReadings'>['readings']): Done =>
  async (dispatch) => {
    for (const readings of chunksOf(all, MAX_READINGS_AT_ONCE)) {
      const outcome = await dispatch(askAndRefresh('saveReadings', { readings }));
      if (!outcome.ok) return outcome;
    }
    return { ok: true, result: null };
  };

const IMPORT_STEPS = 10;
const SMALLEST_STEP = 100;

/** Every step sends the whole file, so there are only enough of them to show progress. */
export const importInSteps =
  (upload: InputOf<'previewImport'>, total: number, onSaved: (sakes: number) => void): Done =>
  async (dispatch) => {
    const most = clamp(Math.ceil(total / IMPORT_STEPS), SMALLEST_STEP, MAX_IMPORT_STEP);
    const runFrom = (fromRow: number) => dispatch(askAndRefresh('runImport', { ...upload, fromRow, most }));
    for (let row: number | null = 1; row !== null;) {
      const outcome = await runFrom(row);
      if (!outcome.ok) return outcome;
      onSaved(outcome.result.saved);
      row = outcome.result.nextRow;
    }
    return { ok: true, result: null };
  };
