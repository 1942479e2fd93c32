import { createSelector } from '@reduxjs/toolkit';
import { noProgress } from '../../../domain/journal/progress';
import { latestFirst, standingsOf } from '../../../domain/journal/standings';
import { STARTER_BADGES } from '../../../domain/journal/starterBadges';
import { selectUserId } from '../account/session';
import type { RootState } from '../reducer';
import { onlyRecordOf, recordsOf } from '../sync/records';

/** The easiest first. */
export const selectBadges = createSelector([onlyRecordOf('badgeDefs')], (stored) =>
  [...(stored?.badges ?? STARTER_BADGES)].sort((a, b) => a.threshold - b.threshold),
);

const selectPages = recordsOf('journal');

export const selectProgress = createSelector(
  [(state: RootState) => selectPages(state)[selectUserId(state) ?? '']?.progress, selectUserId],
  (stored, userId) => stored ?? noProgress(userId ?? ''),
);

export const selectStandings = createSelector([selectProgress, selectBadges], standingsOf);

/** The latest first. */
export const selectEarned = createSelector([selectStandings], latestFirst);
