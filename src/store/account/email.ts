import type { Credentials } from '../../../domain/account/credentials';
import type { Outcome } from '../../../domain/operations';
import {
  enterWithEmail,
  linkEmail,
  mailAddressChange,
  mailPasswordReset,
  mailVerification,
  setMailLanguage,
} from '../../api/auth';
import { renewIdentity } from '../../api/identity';
import { selectOnline } from '../sync/device';
import type { AppThunk } from '../types';
import { selectLocale } from './profile';

/** Makes a thunk of a request to Firebase Auth: refused at once when offline, and mailing in the guest's language. */
export const authRequest =
  <Args extends unknown[]>(request: (...args: Args) => Promise<Outcome<null>>) =>
  (...args: Args): AppThunk<Promise<Outcome<null>>> =>
  async (_, getState) => {
    if (!selectOnline(getState())) return { ok: false, refusal: { code: 'offline' } };
    setMailLanguage(selectLocale(getState()));
    return request(...args);
  };

export const signInWithEmail = authRequest(enterWithEmail);
export const sendVerification = authRequest(mailVerification);
export const sendPasswordReset = authRequest(mailPasswordReset);
export const changeEmail = authRequest(mailAddressChange);

export const refreshIdentity = authRequest(async () =>
  (await renewIdentity()) ? { ok: true, result: null } : { ok: false, refusal: { code: 'unavailable' } },
);

export const addEmail = authRequest(async (credentials: Credentials) => {
  const linked = await linkEmail(credentials);
  // If the mail fails, Home offers to send it again.
  if (linked.ok) await Promise.all([mailVerification(), renewIdentity()]);
  return linked;
});
