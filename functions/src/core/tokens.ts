import type { Auth, DecodedIdToken } from 'firebase-admin/auth';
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

/** The library gives one code to a forged token and to Google's keys being out of reach, which is worth a retry. */
function unlessOurFault(error: unknown): null {
  if (/fetching public keys|while making request/.test(String(error))) throw error;
  return null;
}

/** A token that is missing, forged or expired is nobody's. */
export async function callerOf(auth: Auth, authorization: string | undefined): Promise<Caller | null> {
  const [, token] = /^Bearer (.+)$/i.exec(authorization ?? '') ?? [];
  const claims = token ? await verify(auth, token).catch(unlessOurFault) : null;
  return claims && { userId: claims.uid, role: asRole(claims.role), signedInAt: claims.auth_time * SECOND };
}
