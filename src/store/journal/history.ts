import { createSelector } from '@reduxjs/toolkit';
import { isInView, type HistoryView } from '../../../domain/journal/history';
import { onePerSake, rowsOf } from '../../../domain/journal/rows';
import { selectSettings } from '../bar';
import { selectSakes } from '../catalogue';
import type { RootState } from '../reducer';
import { itemsOf } from '../sync/records';
import { selectNotes, selectOwnEntries } from './notebook';
import { selectRatings } from './ratings';

export const selectHistoryEntries = itemsOf('journal', 'entries');

const selectRows = createSelector(
  [selectHistoryEntries, selectRatings, selectOwnEntries, selectNotes, selectSakes, selectSettings],
  (history, ratings, ownEntries, notes, sakes, settings) =>
    rowsOf({ history, ratings, ownEntries, notes }, sakes, settings),
);

export const selectHistory = createSelector(
  [selectRows, (_: RootState, view: HistoryView) => view],
  (rows, view) => rows.filter((row) => isInView(row, view)),
);

/** The latest row of every sake that the guest has drunk, the most recent first. */
export const selectTasted = createSelector([(state: RootState) => selectHistory(state, 'all')], onePerSake);
