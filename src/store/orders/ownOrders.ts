import { createSelector } from '@reduxjs/toolkit';
import { businessDayOf } from '../../../domain/bar/businessDay';
import type { Order } from '../../../domain/orders/records';
import { pureAlcoholOf, tabOf } from '../../../domain/orders/tab';
import { selectSettings } from '../bar';
import type { RootState } from '../reducer';
import { editQueued } from '../sync/outbox';
import { recordsOf } from '../sync/records';
import { selectVisit } from '../visits/ownVisit';

const selectOrdersById = recordsOf('orders');

/** The guest's own orders, newest first. */
export const selectOrders = createSelector([selectOrdersById], (orders) =>
  Object.values(orders).sort((a, b) => b.createdAt - a.createdAt || b.number - a.number),
);

export const selectOrder = (state: RootState, orderId: string): Order | undefined =>
  selectOrders(state).find((order) => order.id === orderId);

/** Still to be served or paid, from any visit. */
export const selectOpenOrders = createSelector([selectOrders], (orders) =>
  orders.filter((order) => order.open),
);

/** Cancelled by the bar, until the guest has dismissed the news. */
export const selectCancelledByBar = createSelector([selectOrders], (orders) =>
  orders.filter((order) => order.cancellationUnseenBy === 'guest'),
);

/** Goes by the outbox, so that it works offline and reaches the other phones. */
export const dismissCancellation = (orderId: string, side: 'guest' | 'staff') =>
  editQueued({
    feed: side === 'guest' ? 'orders' : 'cancellations',
    id: orderId,
    fields: { cancellationUnseenBy: null },
    request: { operation: 'dismissCancellation', input: { orderId, side } },
  });

/** Counts the whole business day, since checking out and in again sobers nobody. */
export const selectAlcoholTonight = createSelector(
  [selectOrders, selectVisit, selectSettings],
  (orders, visit, settings) => {
    const tonight = visit && businessDayOf(visit.checkedInAt, settings);
    return pureAlcoholOf(orders.filter((order) => order.businessDay === tonight));
  },
);

/** Every order of the latest visit, and whatever is still open from an earlier one. */
export const selectTabOrders = createSelector([selectOrders, selectVisit], (orders, visit) =>
  orders.filter((order) => order.open || order.visitId === visit?.id),
);

export const selectTab = createSelector([selectTabOrders], tabOf);
