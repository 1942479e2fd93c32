import { createSelector } from '@reduxjs/toolkit';
import { currentIdOf, currentIdsOf } from '../../../domain/catalogue/merge';
import type { Listing } from '../../../domain/journal/records';
import { selectUserId } from '../account/session';
import { selectSakes } from '../catalogue';
import type { RootState } from '../reducer';
import { editQueued } from '../sync/outbox';
import { onlyRecordOf } from '../sync/records';
import type { AppThunk } from '../types';

/** One of the guest's own lists, newest first, with unsent listings applied. */
export const selectList = createSelector(
  [
    onlyRecordOf('lists'),
    (state: RootState) => state.outbox.edits,
    (_: RootState, list: Listing['list']) => list,
  ],
  (lists, edits, list): readonly string[] => {
    const itemIds = new Set(lists?.[list]);
    for (const { listing } of Object.values(edits)) {
      if (listing?.list !== list) continue;
      if (listing.listed) itemIds.add(listing.itemId);
      else itemIds.delete(listing.itemId);
    }
    return [...itemIds].reverse();
  },
);

export const setListed =
  (list: Listing['list'], itemId: string, listed: boolean): AppThunk =>
  (dispatch, getState) => {
    // A visitor's listings are never sent: they wait for the account that the visitor signs in to.
    const id = selectUserId(getState()) ?? '';
    dispatch(editQueued({ feed: 'lists', id, fields: {}, listing: { list, itemId, listed } }));
  };

/** The stored list may name a sake that has since been merged into another. */
export const selectWantToTry = createSelector(
  [selectSakes, (state: RootState) => selectList(state, 'wantToTry')],
  currentIdsOf,
);

export const setWantToTry =
  (sakeId: string, wanted: boolean): AppThunk =>
  (dispatch, getState) => {
    const sakes = selectSakes(getState());
    const listedAs = selectList(getState(), 'wantToTry').filter((id) => currentIdOf(sakes, id) === sakeId);
    for (const id of wanted ? [sakeId] : listedAs) dispatch(setListed('wantToTry', id, wanted));
  };
