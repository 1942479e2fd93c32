import { defineQuery } from '../query';

export const ordersOfGuest = defineQuery('orders', { match: ['userId'] });
export const newestOrdersOfGuest = defineQuery('orders', {
  match: ['userId'],
  sort: { createdAt: 'desc', number: 'desc' },
});
export const openOrders = defineQuery('orders', { match: ['open'] });
export const openOrdersOfGuest = defineQuery('orders', { match: ['userId', 'open'] });
export const ordersOfVisit = defineQuery('orders', { match: ['visitId'] });
export const openOrdersOfVisit = defineQuery('orders', { match: ['visitId', 'open'] });
export const ordersOfDay = defineQuery('orders', { match: ['businessDay'] });
export const unseenCancellations = defineQuery('orders', { match: ['cancellationUnseenBy'] });
