import { scanEntry } from '../../../domain/journal/scanEntry';
import { isActive } from '../../../domain/visits/records';
import { selectSettings } from '../bar';
import { serverNow } from '../sync/device';
import { editQueued } from '../sync/outbox';
import { askAndRefresh } from '../sync/poll';
import { selectLink } from '../sync/records';
import type { AppThunk } from '../types';
import { selectVisit } from '../visits/ownVisit';
import { selectHistoryEntries } from './history';

/** Logs a scan made during a visit. It is queued, so a gap in the bar's signal does not lose it. */
export const recordScan =
  (sakeId: string): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const [visit, now] = [selectVisit(state), serverNow(state)];
    if (visit && isActive(visit, now)) {
      const entry = scanEntry(visit, sakeId, now, selectSettings(state));
      if (entry.id in selectHistoryEntries(state)) return;
      const request = { operation: 'logScan', input: { sakeId, scannedAt: now } } as const;
      const fields = { entries: { [entry.id]: entry } };
      dispatch(
        editQueued({ feed: 'journal', id: entry.userId, item: `entries/${entry.id}`, fields, request }),
      );
    } else if (selectLink(state, 'visit') !== 'live') {
      // A link can open the app before the visit has arrived, so the server decides.
      void dispatch(askAndRefresh('logScan', { sakeId, scannedAt: null }));
    }
  };
