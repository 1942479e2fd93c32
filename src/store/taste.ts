import { createSelector } from '@reduxjs/toolkit';
import { designationIn } from '../../domain/catalogue/sheet/terms';
import { styleOf } from '../../domain/catalogue/vocabulary';
import { breweryOf, onePerSake, type JournalRow } from '../../domain/journal/rows';
import { asServed } from '../../domain/menu/servings';
import { exploredBy } from '../../domain/taste/explored';
import { pourableSakes } from '../../domain/taste/suggest';
import { tasteOf, type Answers, type Verdict } from '../../domain/taste/taste';
import { japanInstant } from '../../domain/time';
import { selectUserId } from './account/session';
import { selectSettings } from './bar';
import { selectBreweries, selectSakes } from './catalogue';
import { selectHistory, selectTasted } from './journal/history';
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

/** Newest first. An own entry's stars count from the day that it was drunk. */
export const selectVerdicts = createSelector(
  [(state: RootState) => selectHistory(state, 'rated'), selectRatings],
  (rows, ratings): Verdict[] =>
    onePerSake(rows)
      .map(({ sake, stars, businessDay }) => ({
        sake,
        stars: stars ?? 0,
        at: ratings[sake.id]?.updatedAt ?? (businessDay ? japanInstant(businessDay) : 0),
      }))
      .sort((a, b) => b.at - a.at),
);

/** Null until the guest has answered the finder or rated a few sakes. */
export const selectTaste = createSelector([selectFinderAnswers, selectVerdicts], tasteOf);

export const selectPourableSakes = createSelector(
  [selectMenu, selectSakes, selectSettings],
  (menu, sakes, settings) => pourableSakes(menu, sakes).map((sake) => asServed(sake, settings)),
);

/** A sake that the bar does not list usually has its style in its name. */
function styled({ sake, listed }: JournalRow) {
  if (listed) return sake;
  const designation = designationIn(sake.nameJa);
  return { ...sake, designation, style: styleOf(designation) };
}

export const selectExplored = createSelector([selectTasted, selectBreweries], (rows, breweries) =>
  exploredBy(rows.map((row) => ({ sake: styled(row), prefecture: breweryOf(row, breweries).prefecture }))),
);
