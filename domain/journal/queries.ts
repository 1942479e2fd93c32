import { defineQuery } from '../query';

export const allScorePacks = defineQuery('scores', {});
export const historyOfGuest = defineQuery('history', { match: ['userId'] });
export const ratingsOfGuest = defineQuery('ratings', { match: ['userId'] });
export const notesOfGuest = defineQuery('notes', { match: ['userId'] });
export const tastingsOfGuest = defineQuery('tastings', { match: ['userId'] });
export const progressOfEveryone = defineQuery('progress', { sort: { userId: 'asc' } });
