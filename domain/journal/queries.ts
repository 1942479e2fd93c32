import { defineQuery } from '../query';

export const allScorePacks = defineQuery('scores', {});
export const journalOfGuest = defineQuery('journals', { match: ['userId'] });
export const notebookOfGuest = defineQuery('notebooks', { match: ['userId'] });
export const ratingsOfGuest = defineQuery('ratings', { match: ['userId'] });
export const ratingsOfSake = defineQuery('ratings', { match: ['sakeId'] });
export const tastingsOfSake = defineQuery('tastings', { match: ['sakeId'] });
export const tastingsOfGuest = defineQuery('tastings', { match: ['userId'] });
/** Each guest's open page comes before their others, since its id sorts first. */
export const journalsOfEveryone = defineQuery('journals', { sort: { userId: 'asc' } });
