import type { Outcome } from '../../../domain/operations';
import { endSession, hasSession } from '../../api/auth';
import { renewIdentity } from '../../api/identity';
import { eraseAccountStorage } from '../sync/AccountStorage';
import { storedAccountIds } from '../sync/entries';
import { askServer } from '../sync/requests';
import type { AppThunk } from '../types';
import { deletionAwaited, selectUserId } from './session';

const NOT_BEGUN = ['offline', 'last_admin', 'rate_limited', 'sign_in_again'];

export const signOut = (): AppThunk<Promise<Outcome<null>>> => endSession;

export const deleteAccount = (): AppThunk<Promise<Outcome<null>>> => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  if (!userId) return { ok: false, refusal: { code: 'signed_out' } };
  dispatch(deletionAwaited(true));
  const outcome = await dispatch(askServer('deleteAccount', {}));
  if (!outcome.ok) dispatch(deletionAwaited(false));
  if (!outcome.ok && NOT_BEGUN.includes(outcome.refusal.code)) return outcome;

  // Perhaps only the reply was lost. Renewing the token of a deleted user ends the session, which settles it.
  await (outcome.ok ? endSession() : renewIdentity());
  if (hasSession()) return outcome;
  await eraseAccountStorage(userId);
  return { ok: true, result: null };
};

/** A cart and unsent edits wait here for their account's next sign-in, unless it has been deleted on another phone. */
export const forgetDeletedAccounts = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  for (const userId of await storedAccountIds()) {
    if (userId === selectUserId(getState())) continue;
    const exists = await dispatch(askServer('accountExists', { userId }));
    if (exists.ok && !exists.result) await eraseAccountStorage(userId);
  }
};
