import { createSelector } from '@reduxjs/toolkit';
import type { Order } from '../../domain/orders/records';
import { recordsOf } from './feeds/selectors';
import type { RootState } from './reducer';

const selectOrdersById = recordsOf('orders');

export const selectOrder = (state: RootState, orderId: string): Order | undefined =>
  selectOrdersById(state)[orderId];

/** The guest's own orders, newest first. */
export const selectOrders = createSelector([selectOrdersById], (orders) =>
  Object.values(orders).sort((a, b) => b.createdAt - a.createdAt || b.number - a.number),
);

/** Still to be served or paid, from any visit. */
export const selectOpenOrders = createSelector([selectOrders], (orders) =>
  orders.filter((order) => order.open),
);

export const selectDueJpy = (state: RootState): number =>
  selectOpenOrders(state).reduce((sum, order) => sum + order.totalJpy, 0);
