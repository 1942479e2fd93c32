import { createSelector } from '@reduxjs/toolkit';
import { currentIdOf } from '../../../domain/catalogue/merge';
import { applyEdit, DELETED, hasText, type RatingChange } from '../../../domain/journal/ratings';
import type { Rating, Score } from '../../../domain/journal/records';
import { unpack } from '../../../domain/lists';
import type { OperationRequest } from '../../../domain/operations';
import { selectProfile } from '../account/profile';
import { selectUserId } from '../account/session';
import { selectSakes } from '../catalogue';
import type { RootState } from '../reducer';
import { serverNow } from '../sync/device';
import { editQueued, selectWaitingEdit } from '../sync/outbox';
import { itemsOf, recordsOf } from '../sync/records';
import type { AppThunk } from '../types';

export const selectScores = createSelector([recordsOf('scores')], (packs) =>
  unpack(Object.values(packs).map((pack) => pack.sakes)),
);

export const selectScore = (state: RootState, sakeId: string): Score | undefined =>
  selectScores(state)[sakeId];

const selectWithMarkers = itemsOf('journal', 'ratings');

/** The guest's own ratings by sake id, unsent ones included and deleted ones left out. */
export const selectRatings = createSelector(
  [selectWithMarkers],
  (ratings): Readonly<Record<string, Rating>> =>
    Object.fromEntries(
      Object.values(ratings).flatMap((rating) => (rating.deleted ? [] : [[rating.sakeId, rating]])),
    ),
);

/** An old order or entry may name a sake that has been merged since, and its rating has moved. */
const ratedIdOf = (state: RootState, sakeId: string): string => currentIdOf(selectSakes(state), sakeId);

export const selectRating = (state: RootState, sakeId: string): Rating | undefined =>
  selectRatings(state)[ratedIdOf(state, sakeId)];

const itemOf = (sakeId: string): string => `ratings/${sakeId}`;

export const selectRatingIsWaiting = (state: RootState, sakeId: string): boolean =>
  selectWaitingEdit(state, 'journal', itemOf(ratedIdOf(state, sakeId))) !== undefined;

/** A review that is still waiting to be sent carries the acceptance with it. */
export const selectTermsAccepted = (state: RootState): boolean =>
  Boolean(selectProfile(state)?.termsAcceptedAt) || Object.values(selectRatings(state)).some(hasText);

/** The change that is waiting to be sent, which a further one replaces and so must carry along. */
function selectUnsentChange(state: RootState, sakeId: string): RatingChange | undefined {
  const request = selectWaitingEdit(state, 'journal', itemOf(sakeId))?.request;
  return request && (request.operation === 'saveRating' ? request.input : DELETED);
}

export const rateSake =
  (namedId: string, change: RatingChange, { acceptingTerms = false } = {}): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const userId = selectUserId(state);
    if (!userId) return;
    const sakeId = ratedIdOf(state, namedId);
    const known = selectWithMarkers(state)[sakeId];
    // An edit comes after the version that the guest was looking at, whatever the clock says.
    const editedAt = Math.max(serverNow(state), known?.updatedAt ?? 0);
    const edit = { ...selectUnsentChange(state, sakeId), ...change, sakeId, editedAt };
    const acceptsTerms = acceptingTerms || selectTermsAccepted(state);
    const request: OperationRequest =
      change === DELETED
        ? { operation: 'deleteRating', input: { sakeId, editedAt } }
        : { operation: 'saveRating', input: { ...edit, acceptsTerms } };
    const fields = { ratings: { [sakeId]: applyEdit(known, { ...edit, userId }, editedAt) } };
    dispatch(editQueued({ feed: 'journal', id: userId, item: itemOf(sakeId), fields, request }));
  };

export const removeRating = (sakeId: string): AppThunk => rateSake(sakeId, DELETED);
