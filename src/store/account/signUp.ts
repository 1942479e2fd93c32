import { ageRefusalOf } from '../../../domain/account/age';
import type { Credentials } from '../../../domain/account/credentials';
import type { NewProfile } from '../../../domain/account/profile';
import type { Outcome } from '../../../domain/operations';
import type { PlainDate } from '../../../domain/time';
import { firebase } from '../../api/firebase';
import { serverNow } from '../sync/device';
import { askServer } from '../sync/requests';
import type { AppThunk } from '../types';
import { authRequest, refreshIdentity } from './email';

type Attempt = AppThunk<Promise<Outcome<null>>>;

/** Nobody is turned away by the phone's own clock: a refusal waits for the server's time. */
export const checkBirthDate =
  (birthDate: PlainDate): Attempt =>
  async (dispatch, getState) => {
    const timed = await dispatch(askServer('ping', {}));
    const code = ageRefusalOf(birthDate, serverNow(getState()));
    if (!code) return { ok: true, result: null };
    return timed.ok ? { ok: false, refusal: { code } } : timed;
  };

/** For someone who is signed in. The renewed token carries the role that opens the rest of the app. */
export const createProfile =
  (profile: NewProfile): Attempt =>
  async (dispatch) => {
    const created = await dispatch(askServer('createProfile', profile));
    if (!created.ok) {
      // With either of these, the server no longer has the Auth user.
      if (['under_age', 'signed_out'].includes(created.refusal.code)) await firebase().endSession();
      return created;
    }
    return dispatch(refreshIdentity());
  };

export const signUpWithEmail =
  (profile: NewProfile, credentials: Credentials): Attempt =>
  async (dispatch) => {
    const entered = await dispatch(authRequest(firebase().createEmailUser)(credentials));
    return entered.ok ? dispatch(createProfile(profile)) : entered;
  };

/** Takes back the Auth user of a sign-up that got no further. Offline it stays, for the next sign-in to finish. */
export const abandonSignUp = (): Attempt => async (dispatch) => {
  await dispatch(askServer('abandonSignUp', {}));
  return firebase().endSession();
};
