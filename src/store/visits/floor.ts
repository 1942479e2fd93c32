import { createSelector } from '@reduxjs/toolkit';
import type { InferType } from 'yup';
import type { Outcome } from '../../../domain/operations';
import { SECOND } from '../../../domain/time';
import { partiesOf } from '../../../domain/visits/parties';
import { windowOf, type passcodeForm } from '../../../domain/visits/passcodeWindow';
import { newId } from '../../device/ids';
import { selectSettings } from '../bar';
import { useAppSelector, useNow } from '../hooks';
import { selectBoardOrders } from '../orders/board';
import { serverNow } from '../sync/device';
import { askAndRefresh, pollFeeds } from '../sync/poll';
import { onlyRecordOf, recordsOf } from '../sync/records';
import type { AppThunk } from '../types';

// Who is in the bar, as staff see it.

export const selectPasscode = onlyRecordOf('passcode');

/** Includes visits that have ended since the app began listening. */
export const selectFloorVisits = createSelector([recordsOf('floor')], (visits) => Object.values(visits));

export function useParties() {
  const visits = useAppSelector(selectFloorVisits);
  const orders = useAppSelector(selectBoardOrders);
  const { seats } = useAppSelector(selectSettings);
  const now = useNow(30 * SECOND);
  return { ...partiesOf(visits, orders, seats, now), now };
}

export const changePasscode =
  ({ code, hours }: InferType<typeof passcodeForm>): AppThunk<Promise<Outcome<unknown>>> =>
  async (dispatch, getState) => {
    // The window must follow the server's hours and clock, and this one reply brings both.
    await dispatch(pollFeeds(['settings']));
    const window = windowOf(hours, selectSettings(getState()), serverNow(getState()));
    return dispatch(askAndRefresh('setPasscode', { passcodeId: newId(), code, ...window }));
  };
