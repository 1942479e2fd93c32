import { nameKeysOf } from '../../../../domain/account/nameKeys';
import { eachRecord } from '../eachRecord';

/** Format 1 found people only by the start of their whole name. */
export const addNameKeys = eachRecord<{ displayName: string }>('users', (user) => ({
  ...user,
  nameKeys: nameKeysOf(user.displayName),
}));
