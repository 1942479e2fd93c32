import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { CHALLENGE_LIFETIME } from '../../../domain/account/passkeys';
import { challengesByExpiry } from '../../../domain/account/queries';
import { CURRENT } from '../../../domain/collections';
import { refuse } from '../../../domain/refusal';
import { MINUTE, type Instant } from '../../../domain/time';
import type { Database, Transaction } from '../database';

// Anyone may ask for a challenge, so asking stores nothing: a challenge is random bytes and an expiry, signed
// together with its purpose. Only one that was answered correctly is written down, and only until it expires.

type Purpose = 'sign-in' | `sign-up/${string}` | `add/${string}`;

const NONCE_BYTES = 24;
const EXPIRY_BYTES = 6;
const BODY_BYTES = NONCE_BYTES + EXPIRY_BYTES;

/** Each spend clears more than it adds. */
const SWEEP_SIZE = 20;
/** Covers requests under way, and instances whose clocks differ. */
const SWEEP_DELAY = 2 * MINUTE;

async function signingSecret(db: Database): Promise<string> {
  const stored = await db.get('challengeKey', CURRENT);
  if (stored) return stored.secret;
  return db.atomically(async (tx) => {
    const key = (await tx.get('challengeKey', CURRENT)) ?? { secret: randomBytes(32).toString('base64url') };
    tx.set('challengeKey', CURRENT, key);
    return key.secret;
  });
}

async function signed(db: Database, body: Buffer, purpose: Purpose): Promise<Buffer> {
  const secret = await signingSecret(db);
  return Buffer.concat([body, createHmac('sha256', secret).update(body).update(purpose).digest()]);
}

export async function issueChallenge(db: Database, purpose: Purpose, now: Instant): Promise<string> {
  const body = randomBytes(BODY_BYTES);
  body.writeUIntBE(now + CHALLENGE_LIFETIME, NONCE_BYTES, EXPIRY_BYTES);
  return (await signed(db, body, purpose)).toString('base64url');
}

/** Uses a challenge up, in the transaction that acts on its answer. */
type Spend = (tx: Transaction) => Promise<void>;

/** Refuses a challenge that is not ours, was issued for something else or has expired. */
export async function acceptChallenge(
  db: Database,
  challenge: string,
  purpose: Purpose,
  now: Instant,
): Promise<Spend> {
  const given = Buffer.from(challenge, 'base64url');
  const expected = await signed(db, given.subarray(0, BODY_BYTES), purpose);
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) refuse('passkey_invalid');
  const expiresAt = given.readUIntBE(NONCE_BYTES, EXPIRY_BYTES);
  if (now >= expiresAt) refuse('passkey_expired');

  const id = given.toString('hex', 0, NONCE_BYTES);
  const stale = await db.list(challengesByExpiry({}, { until: [now - SWEEP_DELAY], limit: SWEEP_SIZE }));
  return async (tx) => {
    if (await tx.get('spentChallenges', id)) refuse('passkey_expired');
    tx.set('spentChallenges', id, { id, expiresAt });
    for (const old of stale) tx.delete('spentChallenges', old.id);
  };
}
