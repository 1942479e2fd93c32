import type { Auth } from 'firebase-admin/auth';
import { RECENT_SIGN_IN } from '../../../domain/account/credentials';
import { refuse } from '../../../domain/refusal';
import type { Caller } from '../core/access';
import { findAuthUser } from './claims';

/** A token outlives a change of password by up to an hour. Asking Auth is too slow for orders, but not for this. */
export async function refuseIfRevoked(auth: Auth, { userId, signedInAt = 0 }: Caller): Promise<void> {
  const user = await findAuthUser(auth, userId);
  if (!user || user.disabled) refuse('signed_out');
  if (user.tokensValidAfterTime && signedInAt < Date.parse(user.tokensValidAfterTime)) refuse('signed_out');
}

/** For what a phone left on the counter must not be able to do. */
export async function requireRecentSignIn(auth: Auth, caller: Caller): Promise<void> {
  await refuseIfRevoked(auth, caller);
  if (Date.now() - (caller.signedInAt ?? 0) > RECENT_SIGN_IN) refuse('sign_in_again');
}
