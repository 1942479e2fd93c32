import { MAX_PASSKEYS } from '../../../domain/account/passkeys';
import { passkeysOfUser } from '../../../domain/account/queries';
import type { Passkey } from '../../../domain/account/records';
import { refuse } from '../../../domain/refusal';
import { confirmedRole } from '../core/access';
import { procedure } from '../core/handler';
import { acceptChallenge, issueChallenge } from './challenges';
import { refuseIfRevoked, requireRecentSignIn } from './sessions';
import { creationOptions, verifyAttestation } from './webauthn';

function refuseIfFull(held: Passkey[]): void {
  if (held.length >= MAX_PASSKEYS) refuse('too_many_passkeys', { limit: MAX_PASSKEYS });
}

export const listPasskeys = procedure('listPasskeys', async (_, { db, caller: { userId } }) =>
  (await db.list(passkeysOfUser({ userId })))
    .map(({ id, platform, createdAt, lastUsedAt }) => ({ id, platform, createdAt, lastUsedAt }))
    .sort((one, other) => one.createdAt - other.createdAt),
);

export const beginAddingPasskey = procedure(
  'beginAddingPasskey',
  async (_, { db, auth, site, now, caller }) => {
    const { userId } = caller;
    await requireRecentSignIn(auth, caller);
    const [user, held, challenge] = await Promise.all([
      db.get('users', userId),
      db.list(passkeysOfUser({ userId })),
      issueChallenge(db, `add/${userId}`, now),
    ]);
    refuseIfFull(held);
    return creationOptions(site, challenge, user ?? refuse('no_profile'), held);
  },
);

export const finishAddingPasskey = procedure(
  'finishAddingPasskey',
  async (attestation, { db, auth, site, now, caller }) => {
    const { userId } = caller;
    // The challenge shows that the sign-in was recent when this began.
    await refuseIfRevoked(auth, caller);
    const spend = await acceptChallenge(db, attestation.challenge, `add/${userId}`, now);
    const passkey = await verifyAttestation(site, attestation, userId, now);
    await db.atomically(async (tx) => {
      const [taken, held] = await Promise.all([
        tx.get('passkeys', passkey.id),
        tx.list(passkeysOfUser({ userId })),
        // A deletion may have begun since the caller was let in.
        confirmedRole(tx, caller),
      ]);
      if (taken?.userId === userId) return;
      if (taken) refuse('passkey_exists');
      refuseIfFull(held);
      await spend(tx);
      tx.set('passkeys', passkey.id, passkey);
    });
    return null;
  },
);

export const removePasskey = procedure('removePasskey', async ({ passkeyId }, { db, auth, caller }) => {
  const { userId } = caller;
  await requireRecentSignIn(auth, caller);
  const { providerData } = await auth.getUser(userId);
  const hasPassword = providerData.some(({ providerId }) => providerId === 'password');
  await db.atomically(async (tx) => {
    const held = await tx.list(passkeysOfUser({ userId }));
    if (!held.some(({ id }) => id === passkeyId)) return;
    if (held.length === 1 && !hasPassword) refuse('last_way_in');
    tx.delete('passkeys', passkeyId);
  });
  return null;
});
