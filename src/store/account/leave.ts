import type { Outcome } from '../../../domain/operations';
import { endSession, hasSession } from '../../api/auth';
import { renewIdentity } from '../../api/identity';
import { call } from '../call';
import { stopPush } from '../push';
import { selectUserId } from '../session';
import { eraseAccountStorage } from '../storage/AccountStorage';
import type { AppThunk } from '../types';

export const signOut = (): AppThunk<Promise<Outcome<null>>> => async (dispatch) => {
  await dispatch(stopPush());
  return endSession();
};

export const deleteAccount = (): AppThunk<Promise<Outcome<null>>> => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  if (!userId) return { ok: false, refusal: { code: 'signed_out' } };
  const outcome = await dispatch(call('deleteAccount', {}));
  if (!outcome.ok && ['offline', 'last_admin', 'rate_limited'].includes(outcome.refusal.code)) return outcome;

  // Perhaps only the reply was lost. Renewing the token of a deleted user ends the session, which settles it.
  await (outcome.ok ? dispatch(signOut()) : renewIdentity());
  // Erased even in doubt: if the account is gone, there will be no later chance.
  await eraseAccountStorage(userId);
  return hasSession() ? outcome : { ok: true, result: null };
};
