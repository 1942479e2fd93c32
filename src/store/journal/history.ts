import { createSelector } from '@reduxjs/toolkit';
import { isInView, newestFirst, type HistoryView } from '../../../domain/journal/history';
import { selectUserId } from '../account/session';
import type { RootState } from '../reducer';
import { editQueued } from '../sync/outbox';
import { recordsOf } from '../sync/records';
import type { AppThunk } from '../types';
import { selectRatings } from './ratings';

const selectNotes = recordsOf('notes');
const selectEntries = createSelector([recordsOf('history')], (entries) =>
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

export const selectNote = (state: RootState, entryId: string): string =>
  selectNotes(state)[entryId]?.text ?? '';

/** An empty text removes the note. */
export const writeNote =
  (entryId: string, text: string): AppThunk =>
  (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) return;
    // The rules take a note only on a stored entry, and a scan made offline is not stored yet.
    dispatch(editQueued({ feed: 'notes', id: entryId, fields: { userId, text }, waitsFor: 'history' }));
  };
