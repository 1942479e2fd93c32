import { createSelector } from '@reduxjs/toolkit';
import { applyEdit, DELETED, hasText, ratingIdOf, type RatingContent } from '../../../domain/journal/ratings';
import type { Rating, Score } from '../../../domain/journal/records';
import type { OperationRequest } from '../../../domain/operations';
import type { Instant } from '../../../domain/time';
import { selectProfile } from '../account/profile';
import { selectUserId } from '../account/session';
import type { RootState } from '../reducer';
import { serverNow } from '../sync/device';
import { editQueued, selectIsWaiting } from '../sync/outbox';
import { recordsOf, unpack } from '../sync/records';
import type { AppThunk } from '../types';

export const selectScores = createSelector([recordsOf('scores')], (packs) =>
  unpack(Object.values(packs).map((pack) => pack.sakes)),
);

export const selectScore = (state: RootState, sakeId: string): Score | undefined =>
  selectScores(state)[sakeId];

const selectWithMarkers = recordsOf('ratings');

/** The guest's own ratings by sake id, unsent ones included and deleted ones left out. */
export const selectRatings = createSelector(
  [selectWithMarkers],
  (ratings): Readonly<Record<string, Rating>> =>
    Object.fromEntries(
      Object.values(ratings).flatMap((rating) => (rating.deleted ? [] : [[rating.sakeId, rating]])),
    ),
);

export const selectRating = (state: RootState, sakeId: string): Rating | undefined =>
  selectRatings(state)[sakeId];

export function selectRatingIsWaiting(state: RootState, sakeId: string): boolean {
  const userId = selectUserId(state);
  return userId !== null && selectIsWaiting(state, 'ratings', ratingIdOf(userId, sakeId));
}

/** A review that is still waiting to be sent carries the acceptance with it. */
export const selectTermsAccepted = (state: RootState): boolean =>
  Boolean(selectProfile(state)?.termsAcceptedAt) || Object.values(selectRatings(state)).some(hasText);

const queueRating =
  (sakeId: string, content: RatingContent, requestAt: (editedAt: Instant) => OperationRequest): AppThunk =>
  (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) return;
    const known = selectWithMarkers(getState())[ratingIdOf(userId, sakeId)];
    // An edit comes after the version that the guest was looking at, whatever the clock says.
    const editedAt = Math.max(serverNow(getState()), known?.updatedAt ?? 0);
    const fields = applyEdit(known, { ...content, userId, sakeId, editedAt }, editedAt);
    dispatch(editQueued({ feed: 'ratings', id: fields.id, fields, request: requestAt(editedAt) }));
  };

export const rateSake =
  (
    sakeId: string,
    { stars, text }: Pick<Rating, 'stars' | 'text'>,
    { acceptingTerms = false } = {},
  ): AppThunk =>
  (dispatch, getState) => {
    const acceptsTerms = acceptingTerms || selectTermsAccepted(getState());
    dispatch(
      queueRating(sakeId, { stars, text, deleted: false }, (editedAt) => ({
        operation: 'saveRating',
        input: { sakeId, stars, text, editedAt, acceptsTerms },
      })),
    );
  };

export const removeRating = (sakeId: string): AppThunk =>
  queueRating(sakeId, DELETED, (editedAt) => ({ operation: 'deleteRating', input: { sakeId, editedAt } }));
