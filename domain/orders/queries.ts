import { defineQuery } from '../query';

export const ordersOfGuest = defineQuery('orders', { match: ['userId'] });
export const openOrders = defineQuery('orders', { match: ['open'] });
