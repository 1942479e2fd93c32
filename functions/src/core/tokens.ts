import { FirebaseAuthError, type Auth, type DecodedIdToken } from 'firebase-admin/auth';
import { asRole } from '../../../domain/account/records';
import { SECOND } from '../../../domain/time';
import type { Caller } from './access';

const MOST_REMEMBERED = 2000;

// A phone sends the same token for an hour, and a signature that was good stays good until the token expires.
const verified = new Map<string, DecodedIdToken>();

async function verify(auth: Auth, token: string): Promise<DecodedIdToken> {
  const known = verified.get(token);
  if (known && Date.now() < known.exp * SECOND) return known;
  const claims = await auth.verifyIdToken(token);
  if (verified.size >= MOST_REMEMBERED) verified.clear();
  verified.set(token, claims);
  return claims;
}

/**
 * The library gives one code to a bad signature and to Google's keys being out of reach. So a token that names a key
 * and has not expired fails as an outage does: it opens nothing, and its phone tries again and stays signed in.
 */
function mayBeOurFault(token: string, error: unknown): boolean {
  const [header = ''] = token.split('.');
  const isVague = error instanceof FirebaseAuthError && error.code === 'auth/argument-error';
  return isVague && Buffer.from(header, 'base64url').includes('"kid"');
}

/** A token that is missing, malformed or expired is nobody's. */
export async function callerOf(auth: Auth, authorization: string | undefined): Promise<Caller | null> {
  const [, token] = /^Bearer (.+)$/i.exec(authorization ?? '') ?? [];
  if (!token) return null;
  const claims = await verify(auth, token).catch((error: unknown) => {
    if (mayBeOurFault(token, error)) throw error;
    return null;
  });
  return claims && { userId: claims.uid, role: asRole(claims.role), signedInAt: claims.auth_time * SECOND };
}
