import { FirebaseError } from 'firebase/app';
import {
  AuthErrorCodes,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  linkWithCredential,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  verifyBeforeUpdateEmail,
  type Auth,
  type User,
} from 'firebase/auth';
import { RECENT_SIGN_IN, type Credentials } from '../../domain/account/credentials';
import type { Locale } from '../../domain/language';
import type { Outcome } from '../../domain/operations';
import { isTemporary, refuse, Refused, type RefusalCode } from '../../domain/refusal';
import { client } from './client';
import { withDeadline } from './deadline';

const REFUSALS: Record<string, RefusalCode> = {
  [AuthErrorCodes.INVALID_LOGIN_CREDENTIALS]: 'wrong_credentials',
  [AuthErrorCodes.INVALID_PASSWORD]: 'wrong_credentials',
  [AuthErrorCodes.USER_DELETED]: 'wrong_credentials',
  [AuthErrorCodes.USER_DISABLED]: 'forbidden',
  [AuthErrorCodes.EMAIL_EXISTS]: 'email_taken',
  [AuthErrorCodes.CREDENTIAL_ALREADY_IN_USE]: 'email_taken',
  [AuthErrorCodes.INVALID_EMAIL]: 'email_invalid',
  [AuthErrorCodes.WEAK_PASSWORD]: 'password_weak',
  'auth/password-does-not-meet-requirements': 'password_weak',
  [AuthErrorCodes.CREDENTIAL_TOO_OLD_LOGIN_AGAIN]: 'sign_in_again',
  [AuthErrorCodes.TOKEN_EXPIRED]: 'signed_out',
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER]: 'rate_limited',
};

function codeOf(error: unknown): RefusalCode {
  if (error instanceof Refused) return error.refusal.code;
  return (error instanceof FirebaseError && REFUSALS[error.code]) || 'unavailable';
}

function attempt(work: (auth: Auth) => Promise<unknown>): Promise<Outcome<null>> {
  return withDeadline(
    Promise.resolve(client().auth)
      .then(work)
      .then(
        (): Outcome<null> => ({ ok: true, result: null }),
        (error: unknown): Outcome<null> => ({ ok: false, refusal: { code: codeOf(error) } }),
      ),
  );
}

const userOf = (auth: Auth): User => auth.currentUser ?? refuse('signed_out');

export const hasSession = (): boolean => client().auth.currentUser !== null;

/** The language of Firebase's mails, and of the pages that their links open. */
export function setMailLanguage(locale: Locale): void {
  client().auth.languageCode = locale;
}

export const enterWithEmail = ({ email, password }: Credentials) =>
  attempt((auth) => signInWithEmailAndPassword(auth, email, password));

export const enterWithToken = (token: string) => attempt((auth) => signInWithCustomToken(auth, token));

export const endSession = () => attempt(signOut);

/** The address of a sign-up that got no verdict, and so may have made its user. */
let unanswered: string | undefined;

/** Safe to send twice: if an earlier try made the user, the same password signs in to it. */
export async function createEmailUser(credentials: Credentials): Promise<Outcome<null>> {
  const { email, password } = credentials;
  const created = await attempt((auth) => createUserWithEmailAndPassword(auth, email, password));
  const perhapsOurs = unanswered === email;
  unanswered = !created.ok && isTemporary(created.refusal) ? email : undefined;
  if (created.ok || created.refusal.code !== 'email_taken' || !perhapsOurs) return created;
  const entered = await enterWithEmail(credentials);
  return entered.ok ? entered : created;
}

export const confirmPassword = (password: string) =>
  attempt((auth) => {
    const user = userOf(auth);
    return reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email ?? '', password));
  });

/** By a fresh token, which a revoked session cannot get, and whose two times are both Google's. */
async function recentUserOf(auth: Auth): Promise<User> {
  const user = userOf(auth);
  const { authTime, issuedAtTime } = await user.getIdTokenResult(true);
  return Date.parse(issuedAtTime) - Date.parse(authTime) > RECENT_SIGN_IN ? refuse('sign_in_again') : user;
}

export const linkEmail = ({ email, password }: Credentials) =>
  attempt(async (auth) =>
    linkWithCredential(await recentUserOf(auth), EmailAuthProvider.credential(email, password)),
  );

export const mailVerification = () => attempt((auth) => sendEmailVerification(userOf(auth)));

/** The address changes once the mailed link is opened. */
export const mailAddressChange = (email: string) =>
  attempt(async (auth) => verifyBeforeUpdateEmail(await recentUserOf(auth), email));

/** Answers the same whether or not the address has an account. */
export async function mailPasswordReset(email: string): Promise<Outcome<null>> {
  const sent = await attempt((auth) => sendPasswordResetEmail(auth, email));
  return !sent.ok && sent.refusal.code === 'wrong_credentials' ? { ok: true, result: null } : sent;
}
