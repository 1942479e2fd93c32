import type { Outcome } from '../../../domain/operations';
import { firebase } from '../../api/firebase';
import { askServer } from '../sync/requests';
import type { AppThunk } from '../types';
import { forgetAccount } from './forget';
import { deletionAwaited, selectUserId } from './session';

const NOT_BEGUN = ['offline', 'last_admin', 'rate_limited', 'sign_in_again'];

export const signOut = (): AppThunk<Promise<Outcome<null>>> => firebase().endSession;

export const deleteAccount = (): AppThunk<Promise<Outcome<null>>> => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  if (!userId) return { ok: false, refusal: { code: 'signed_out' } };
  dispatch(deletionAwaited(true));
  const outcome = await dispatch(askServer('deleteAccount', {}));
  if (!outcome.ok) dispatch(deletionAwaited(false));
  if (!outcome.ok && NOT_BEGUN.includes(outcome.refusal.code)) return outcome;

  // Perhaps only the reply was lost. Renewing the token of a deleted user ends the session, which settles it.
  await (outcome.ok ? firebase().endSession() : firebase().renewIdentity());
  if (firebase().hasSession()) return outcome;
  await dispatch(forgetAccount(userId));
  return { ok: true, result: null };
};
