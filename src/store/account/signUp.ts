import type { Credentials } from '../../../domain/account/credentials';
import type { NewProfile } from '../../../domain/account/profile';
import type { Outcome } from '../../../domain/operations';
import { createEmailUser, endSession } from '../../api/auth';
import { askServer } from '../sync/requests';
import type { AppThunk } from '../types';
import { authRequest, refreshIdentity, sendVerification } from './email';
import { selectIdentity } from './session';

type Attempt = AppThunk<Promise<Outcome<null>>>;

/** For someone who is signed in. The renewed token carries the role that opens the rest of the app. */
export const createProfile =
  (profile: NewProfile): Attempt =>
  async (dispatch, getState) => {
    const created = await dispatch(askServer('createProfile', profile));
    if (!created.ok) {
      // With either of these, the server no longer has the Auth user.
      if (['under_age', 'signed_out'].includes(created.refusal.code)) await endSession();
      return created;
    }
    // Not waited for: if the mail fails, Home offers to send it again.
    if (!selectIdentity(getState())?.emailVerified) void dispatch(sendVerification());
    return dispatch(refreshIdentity());
  };

export const signUpWithEmail =
  (profile: NewProfile, credentials: Credentials): Attempt =>
  async (dispatch) => {
    const entered = await dispatch(authRequest(createEmailUser)(credentials));
    return entered.ok ? dispatch(createProfile(profile)) : entered;
  };

/** Takes back the Auth user of a sign-up that got no further. Offline it stays, for the next sign-in to finish. */
export const abandonSignUp = (): Attempt => async (dispatch) => {
  await dispatch(askServer('abandonSignUp', {}));
  return endSession();
};
