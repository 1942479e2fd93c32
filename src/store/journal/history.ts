import { createSelector } from '@reduxjs/toolkit';
import { isInView, newestFirst, type HistoryView } from '../../../domain/journal/history';
import type { RootState } from '../reducer';
import { itemsOf } from '../sync/records';
import { selectNotes } from './notebook';
import { selectRatings } from './ratings';

export const selectHistoryEntries = itemsOf('journal', 'entries');
const selectEntries = createSelector([selectHistoryEntries], (entries) =>
  Object.values(entries).sort(newestFirst),
);

export const selectHistory = createSelector(
  [selectEntries, selectRatings, (_: RootState, view: HistoryView) => view],
  (entries, ratings, view) => entries.filter((entry) => isInView(entry, ratings[entry.sakeId], view)),
);

/** Every sake that the guest has been served, the most recent first. */
export const selectServedSakeIds = createSelector([selectEntries], (entries) => [
  ...new Set(entries.flatMap(({ type, sakeId }) => (type === 'served' ? sakeId : []))),
]);

export const selectNote = (state: RootState, entryId: string): string => selectNotes(state)[entryId] ?? '';
