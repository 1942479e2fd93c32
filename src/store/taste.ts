import { createSelector } from '@reduxjs/toolkit';
import { exploredBy } from '../../domain/taste/explored';
import { pourableSakes } from '../../domain/taste/suggest';
import { tasteOf, type Answers, type Verdict } from '../../domain/taste/taste';
import { selectUserId } from './account/session';
import { selectBreweries, selectSakes } from './catalogue';
import { selectServedSakeIds } from './journal/history';
import { selectRatings } from './journal/ratings';
import { selectMenu } from './menu/offers';
import type { RootState } from './reducer';
import { editQueued } from './sync/outbox';
import { onlyRecordOf } from './sync/records';
import type { AppThunk } from './types';

const selectLists = onlyRecordOf('lists');
const selectFinderAnswers = (state: RootState) => selectLists(state)?.finderAnswers ?? null;

export const saveFinderAnswers =
  (finderAnswers: Answers): AppThunk =>
  (dispatch, getState) => {
    const id = selectUserId(getState());
    if (id) dispatch(editQueued({ feed: 'lists', id, fields: { finderAnswers } }));
  };

/** Newest first. */
export const selectVerdicts = createSelector([selectRatings, selectSakes], (ratings, sakes): Verdict[] =>
  Object.values(ratings)
    .sort((a, b) => b.updatedAt - a.updatedAt)
    .flatMap(({ sakeId, stars }) => {
      const sake = sakes[sakeId];
      return sake ? { sake, stars } : [];
    }),
);

/** Null until the guest has answered the finder or rated a few sakes. */
export const selectTaste = createSelector([selectFinderAnswers, selectVerdicts], tasteOf);

export const selectPourableSakes = createSelector([selectMenu, selectSakes], pourableSakes);

/** A sake counts as tried once it has been served or rated. */
export const selectExplored = createSelector(
  [selectServedSakeIds, selectRatings, selectSakes, selectBreweries],
  (served, ratings, sakes, breweries) =>
    exploredBy(
      [...new Set([...served, ...Object.keys(ratings)])].flatMap((sakeId) => sakes[sakeId] ?? []),
      breweries,
    ),
);
