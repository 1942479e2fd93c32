import { defineQuery } from '../query';

/** Checking out moves `endsAt` to that moment, so the visits that end after now are the active ones. */
export const visitsByEnd = defineQuery('visits', { sort: { endsAt: 'asc' } });
