import { defineQuery } from '../query';

export const allNotices = defineQuery('notices', {});
export const tokensOfGuest = defineQuery('deviceTokens', { match: ['userId'] });
export const guestsWantingNotices = defineQuery('users', { match: ['notifyContent'] });
