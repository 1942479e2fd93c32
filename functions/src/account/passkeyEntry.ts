import { randomUUID } from 'node:crypto';
import { checkAge } from '../../../domain/account/age';
import { refuse } from '../../../domain/refusal';
import { checkDisplayName } from '../community/wordFilter';
import { procedure } from '../core/handler';
import { acceptChallenge, issueChallenge } from './challenges';
import { alignClaims, tolerate, type AccountServices } from './claims';
import { newGuest } from './profile';
import { creationOptions, passkeyIdOf, requestOptions, verifyAssertion, verifyAttestation } from './webauthn';

/** Makes whatever Auth still lacks, so that signing in also completes a sign-up that was cut short. */
async function admit(services: AccountServices, userId: string): Promise<{ token: string }> {
  await services.auth.createUser({ uid: userId }).catch(tolerate('auth/uid-already-exists'));
  await alignClaims(services, userId);
  // The token carries no role: one minted into it would survive a demotion.
  return { token: await services.auth.createCustomToken(userId) };
}

export const beginPasskeySignUp = procedure(
  'beginPasskeySignUp',
  async ({ displayName, birthDate }, { db, site, now }) => {
    checkAge(birthDate, now);
    await checkDisplayName(db, displayName);
    const userId = randomUUID();
    const challenge = await issueChallenge(db, `sign-up/${userId}`, now);
    return { userId, options: creationOptions(site, challenge, { id: userId, displayName }, []) };
  },
);

export const finishPasskeySignUp = procedure(
  'finishPasskeySignUp',
  async ({ userId, profile, attestation }, context) => {
    const { db, site, now } = context;
    checkAge(profile.birthDate, now);
    // Said before the challenge is judged, so that a phone that lost our reply learns to sign in, however late.
    if (await db.get('passkeys', passkeyIdOf(attestation.credentialId))) refuse('passkey_exists');
    await checkDisplayName(db, profile.displayName);
    const spend = await acceptChallenge(db, attestation.challenge, `sign-up/${userId}`, now);
    const passkey = await verifyAttestation(site, attestation, userId, now);
    await db.atomically(async (tx) => {
      const [taken] = await Promise.all([tx.get('passkeys', passkey.id), spend(tx)]);
      if (taken) refuse('passkey_exists');
      tx.set('passkeys', passkey.id, passkey);
      tx.set('users', userId, newGuest(userId, profile, now));
    });
    return admit(context, userId);
  },
);

export const beginPasskeySignIn = procedure('beginPasskeySignIn', async (_, { db, site, now }) =>
  requestOptions(site, await issueChallenge(db, 'sign-in', now)),
);

export const finishPasskeySignIn = procedure('finishPasskeySignIn', async (assertion, context) => {
  const { db, site, caller, now } = context;
  const [spend, passkey] = await Promise.all([
    acceptChallenge(db, assertion.challenge, 'sign-in', now),
    db.get('passkeys', passkeyIdOf(assertion.credentialId)),
  ]);
  if (!passkey) refuse('passkey_unknown');
  // Someone confirming who they are must not land in another account whose passkey is on the same phone.
  if (caller && caller.userId !== passkey.userId) refuse('passkey_of_another');
  const counter = await verifyAssertion(site, assertion, passkey);
  await db.atomically(async (tx) => {
    const [held] = await Promise.all([tx.get('passkeys', passkey.id), spend(tx)]);
    if (!held) refuse('passkey_unknown');
    tx.set('passkeys', held.id, { ...held, counter: Math.max(held.counter, counter), lastUsedAt: now });
  });
  return admit(context, passkey.userId);
});
