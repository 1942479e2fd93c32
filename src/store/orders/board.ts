import { createSelector } from '@reduxjs/toolkit';
import { lanesOf } from '../../../domain/orders/board';
import type { GuestRecord } from '../../../domain/orders/operations';
import { ordersSeen } from '../notices/alerts';
import type { RootState } from '../reducer';
import { selectOnline, serverNow } from '../sync/device';
import type { FeedLink } from '../sync/feeds';
import { lookups } from '../sync/lookups';
import { editQueued } from '../sync/outbox';
import { recordsOf, selectLink } from '../sync/records';
import type { AppThunk } from '../types';

/** A queued edit can outlive its order's place on the board, and is then a fragment with no `open`. */
export const selectBoardOrders = createSelector([recordsOf('board')], (orders) =>
  Object.values(orders).filter((order) => order.open),
);

export const selectLanes = createSelector([selectBoardOrders], lanesOf);

/** Cancelled by guests, until one of the staff has dismissed the news. */
export const selectCancelledByGuests = createSelector([recordsOf('cancellations')], (orders) =>
  Object.values(orders).filter((order) => order.cancellationUnseenBy === 'staff'),
);

/** The board is live only while both its orders and its calls are. */
export function selectBoardLink(state: RootState): FeedLink {
  if (!selectOnline(state)) return 'down';
  const orders = selectLink(state, 'board');
  return orders === 'live' ? selectLink(state, 'floor') : orders;
}

/** Stops the chime for the orders that are waiting now. */
export const noteOrdersSeen = (): AppThunk => (dispatch, getState) => {
  dispatch(ordersSeen(selectLanes(getState()).in_preparation.map(({ id }) => id)));
};

/** Goes by the outbox: the glass is on the table, so neither a lost connection nor a restart may drop it. */
export const serveOrder =
  (orderId: string): AppThunk =>
  (dispatch, getState) => {
    const poured = selectLanes(getState()).ready.some(({ id }) => id === orderId);
    dispatch(
      editQueued({
        feed: 'board',
        id: orderId,
        fields: { status: 'served', servedAt: serverNow(getState()) },
        request: poured
          ? { operation: 'advanceOrder', input: { orderId, to: 'served' } }
          : { operation: 'serveAtOnce', input: { orderId } },
      }),
    );
  };

export const { useGuestRecordQuery } = lookups.injectEndpoints({
  endpoints: (build) => ({
    guestRecord: build.query<GuestRecord, string>({
      query: (holderId) => ({ operation: 'guestRecord', input: { holderId } }),
    }),
  }),
});
