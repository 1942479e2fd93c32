import { defineQuery } from '../query';

export const tillEntriesByDay = defineQuery('tillEntries', { sort: { businessDay: 'asc' } });
export const tillEntriesOfStaff = defineQuery('tillEntries', { match: ['by'] });
