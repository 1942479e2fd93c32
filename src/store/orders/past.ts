import type { Outcome } from '../../../domain/operations';
import type { Order } from '../../../domain/orders/records';
import { selectUserId } from '../account/session';
import { recordsFetched } from '../sync/feeds';
import { lookups } from '../sync/lookups';
import { askServer } from '../sync/requests';
import type { AppThunk } from '../types';

// A phone starts with the guest's latest orders. Older ones are fetched when wanted, and then kept with the rest.

export const keepOrders =
  (orders: Order[]): AppThunk =>
  (dispatch, getState) => {
    // Another guest may have signed in while they were on their way.
    const records = orders.filter(({ userId }) => userId === selectUserId(getState()));
    dispatch(recordsFetched({ feed: 'orders', records }));
  };

export const fetchOrdersBefore =
  ({ createdAt, number }: Order): AppThunk<Promise<Outcome<Order[]>>> =>
  async (dispatch) => {
    const outcome = await dispatch(askServer('earlierOrders', { createdAt, number }));
    if (outcome.ok) dispatch(keepOrders(outcome.result));
    return outcome;
  };

export const { useOwnOrderQuery } = lookups.injectEndpoints({
  endpoints: (build) => ({
    ownOrder: build.query<Order | null, string>({
      query: (orderId) => ({ operation: 'ownOrder', input: { orderId } }),
    }),
  }),
});
