import type { Credentials } from '../../../domain/account/credentials';
import type { Outcome } from '../../../domain/operations';
import { firebase } from '../../api/firebase';
import type { RootState } from '../reducer';
import { selectOnline } from '../sync/device';
import type { AppThunk } from '../types';
import { addressChangeMailed } from './addressChange';
import { selectLocale } from './profile';
import { selectIdentity } from './session';

/** Makes a thunk of a request to Firebase Auth: refused at once when offline, and mailing in the guest's language. */
export const authRequest =
  <Args extends unknown[]>(request: (...args: Args) => Promise<Outcome<null>>) =>
  (...args: Args): AppThunk<Promise<Outcome<null>>> =>
  async (_, getState) => {
    if (!selectOnline(getState())) return { ok: false, refusal: { code: 'offline' } };
    firebase().setMailLanguage(selectLocale(getState()));
    return request(...args);
  };

export const signInWithEmail = authRequest((credentials: Credentials) =>
  firebase().enterWithEmail(credentials),
);
export const confirmWithPassword = authRequest((password: string) => firebase().confirmPassword(password));
export const sendPasswordReset = authRequest((email: string) => firebase().mailPasswordReset(email));
const sendAddressChange = authRequest((email: string) => firebase().mailAddressChange(email));

/** The address that takes over once its link is opened. */
export const selectNextEmail = ({ addressChange, session }: RootState): string | null =>
  addressChange.from === session.identity?.email ? addressChange.to : null;

/** Takes the new address and the present password. */
export const changeEmail =
  ({ email, password }: Credentials): AppThunk<Promise<Outcome<null>>> =>
  async (dispatch, getState) => {
    const confirmed = await dispatch(confirmWithPassword(password));
    const sent = confirmed.ok ? await dispatch(sendAddressChange(email)) : confirmed;
    if (sent.ok)
      dispatch(addressChangeMailed({ from: selectIdentity(getState())?.email ?? null, to: email }));
    return sent;
  };

export const sendVerification = (): AppThunk<Promise<Outcome<null>>> => (dispatch, getState) => {
  const next = selectNextEmail(getState());
  return dispatch(next ? sendAddressChange(next) : authRequest(firebase().mailVerification)());
};

/** Resolves to the address, if one needed confirming and its mail went. */
export const sendFirstVerification = (): AppThunk<Promise<string | null>> => async (dispatch, getState) => {
  const identity = selectIdentity(getState());
  if (!identity?.email || identity.emailVerified) return null;
  return (await dispatch(sendVerification())).ok ? identity.email : null;
};

export const refreshIdentity = authRequest(async () =>
  (await firebase().renewIdentity())
    ? { ok: true, result: null }
    : { ok: false, refusal: { code: 'unavailable' } },
);

export const addEmail = authRequest(async (credentials: Credentials) => {
  const linked = await firebase().linkEmail(credentials);
  // If the mail fails, Home offers to send it again.
  if (linked.ok) await Promise.all([firebase().mailVerification(), firebase().renewIdentity()]);
  return linked;
});
