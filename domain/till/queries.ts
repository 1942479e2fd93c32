import { defineQuery } from '../query';

export const tillEntriesByDay = defineQuery('tillEntries', { sort: { businessDay: 'asc' } });
export const tillEntriesOfDay = defineQuery('tillEntries', { match: ['businessDay'] });
export const allTillEntries = defineQuery('tillEntries', {});
export const allOrders = defineQuery('orders', {});
