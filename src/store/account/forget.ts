import { eraseAccountStorage } from '../sync/AccountStorage';
import { preferencesChanged } from '../sync/device';
import { storedAccountIds } from '../sync/entries';
import { askServer } from '../sync/requests';
import type { AppThunk } from '../types';
import { selectUserId } from './session';

/** Leaves nothing on this phone of a deleted account, whose device token has gone with it. */
export const forgetAccount =
  (userId: string): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    if (getState().device.preferences.pushUserId === userId)
      dispatch(preferencesChanged({ pushUserId: null }));
    return eraseAccountStorage(userId);
  };

/** A cart and unsent edits wait here for their account's next sign-in, unless it has been deleted on another phone. */
export const forgetDeletedAccounts = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  for (const userId of await storedAccountIds()) {
    if (userId === selectUserId(getState())) continue;
    const exists = await dispatch(askServer('accountExists', { userId }));
    if (exists.ok && !exists.result) await dispatch(forgetAccount(userId));
  }
};
