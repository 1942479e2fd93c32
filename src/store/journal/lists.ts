import { createSelector } from '@reduxjs/toolkit';
import type { Listing } from '../../../domain/journal/records';
import { selectUserId } from '../account/session';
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
    // Before sign-in nothing is sent, and a visitor's finished lessons last as long as the page.
    const id = selectUserId(getState()) ?? '';
    dispatch(editQueued({ feed: 'lists', id, fields: {}, listing: { list, itemId, listed } }));
  };
