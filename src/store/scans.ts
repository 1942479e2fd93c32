import { createSelector } from '@reduxjs/toolkit';
import { scanEntry } from '../../domain/journal/scanEntry';
import { isActive } from '../../domain/visits/records';
import { selectSakes, selectSettings } from './bar';
import { serverNow } from './clock';
import { selectLink } from './feeds/selectors';
import { editQueued } from './outbox/slice';
import { perform } from './perform';
import type { AppThunk } from './types';
import { selectVisit } from './visit';

/** Archived sakes are here too: their labels are still on bottles. */
export const selectSakeIdsByToken = createSelector(
  [selectSakes],
  (sakes): ReadonlyMap<string | null, string> =>
    new Map(Object.values(sakes).map(({ qrToken, id }) => [qrToken, id])),
);

/** Logs a scan made during a visit. It is queued, so a gap in the bar's signal does not lose it. */
export const recordScan =
  (sakeId: string): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const [visit, now] = [selectVisit(state), serverNow(state)];
    if (visit && isActive(visit, now)) {
      const entry = scanEntry(visit, sakeId, now, selectSettings(state));
      if (entry.id in state.feeds.history.records) return;
      const call = { operation: 'logScan', input: { sakeId, scannedAt: now } } as const;
      dispatch(editQueued({ feed: 'history', id: entry.id, fields: entry, call }));
    } else if (selectLink(state, 'visit') !== 'live') {
      // A link can open the app before the visit has arrived, so the server decides.
      void dispatch(perform('logScan', { sakeId, scannedAt: null }));
    }
  };
