import { createSelector } from '@reduxjs/toolkit';
import type { InferType } from 'yup';
import type { Outcome } from '../../domain/operations';
import { lanesOf } from '../../domain/orders/board';
import { SECOND } from '../../domain/time';
import { partiesOf } from '../../domain/visits/parties';
import { windowOf, type passcodeForm } from '../../domain/visits/passcodeWindow';
import { newId } from '../device/ids';
import { selectSettings } from './bar';
import { serverNow } from './clock';
import { selectOnline } from './device';
import { pollFeeds } from './feeds/poll';
import { onlyRecordOf, recordsOf, selectLink } from './feeds/selectors';
import type { FeedLink } from './feeds/slice';
import { useAppSelector, useNow } from './hooks';
import { editQueued } from './outbox/slice';
import { perform } from './perform';
import type { RootState } from './reducer';
import type { AppThunk } from './types';

// What staff see of the night.

export const selectPasscode = onlyRecordOf('passcode');

/** A queued edit can outlive its order's place on the board, and is then a fragment with no `open`. */
export const selectBoardOrders = createSelector([recordsOf('board')], (orders) =>
  Object.values(orders).filter((order) => order.open),
);

export const selectLanes = createSelector([selectBoardOrders], lanesOf);

/** Includes visits that have ended since the app began listening. */
export const selectFloorVisits = createSelector([recordsOf('floor')], (visits) => Object.values(visits));

/** The board is live only while both its orders and its calls are. */
export function selectBoardLink(state: RootState): FeedLink {
  if (!selectOnline(state)) return 'down';
  const orders = selectLink(state, 'board');
  return orders === 'live' ? selectLink(state, 'floor') : orders;
}

export function useParties() {
  const visits = useAppSelector(selectFloorVisits);
  const orders = useAppSelector(selectBoardOrders);
  const { seats } = useAppSelector(selectSettings);
  const now = useNow(30 * SECOND);
  return { ...partiesOf(visits, orders, seats, now), now };
}

/** Goes by the outbox: the glass is on the table, so neither a lost connection nor a restart may drop it. */
export const serveOrder =
  (orderId: string): AppThunk =>
  (dispatch, getState) => {
    dispatch(
      editQueued({
        feed: 'board',
        id: orderId,
        fields: { status: 'served', servedAt: serverNow(getState()) },
        call: { operation: 'advanceOrder', input: { orderId, to: 'served' } },
      }),
    );
  };

export const changePasscode =
  ({ code, hours }: InferType<typeof passcodeForm>): AppThunk<Promise<Outcome<unknown>>> =>
  async (dispatch, getState) => {
    // The window must follow the server's hours and clock, and this one reply brings both.
    await dispatch(pollFeeds(['settings']));
    const window = windowOf(hours, selectSettings(getState()), serverNow(getState()));
    return dispatch(perform('setPasscode', { passcodeId: newId(), code, ...window }));
  };
