import { defineQuery } from '../query';

export const allNotices = defineQuery('notices', {});
export const tokensOfGuest = defineQuery('deviceTokens', { match: ['userId'] });
export const guestsWantingNotices = defineQuery('users', { match: ['notifyContent'] });
export const placesAtEvent = defineQuery('eventPlaces', { match: ['noticeId'] });
export const placesOfGuest = defineQuery('eventPlaces', { match: ['userId'] });
