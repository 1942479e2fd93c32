import { defineQuery } from '../query';

export const usersInRole = defineQuery('users', { match: ['role'] });
export const usersNamed = defineQuery('users', { match: ['displayName'] });
export const allUsers = defineQuery('users', {});
export const usersByAuthorId = defineQuery('users', { sort: { authorId: 'asc' } });
export const passkeysOfUser = defineQuery('passkeys', { match: ['userId'] });
export const challengesByExpiry = defineQuery('spentChallenges', { sort: { expiresAt: 'asc' } });
