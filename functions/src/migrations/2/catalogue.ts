import { eachRecord } from '../eachRecord';

/** Format 1 could not merge two sakes. */
export const addMergedInto = eachRecord<object>('sakes', (sake) => ({ ...sake, mergedInto: null }));
