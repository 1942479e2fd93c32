import { passkeysOfUser } from '../../../domain/account/queries';
import { isMember } from '../../../domain/account/records';
import type { Instant } from '../../../domain/time';
import { forgetInCommunity } from '../community/forget';
import { procedure } from '../core/handler';
import type { Transaction } from '../database';
import { forgetInJournal } from '../journal/forget';
import { forgetInNotices } from '../notices/forget';
import { forgetInOrders } from '../orders/forget';
import { forgetInTill } from '../till/forget';
import { forgetInVisits } from '../visits/forget';
import { LEAVING_CLAIMS, tolerate } from './claims';
import { refuseIfLastAdmin } from './roles';
import { requireRecentSignIn } from './sessions';

/** From here on, functions and rules turn the account away, so nothing new can be added behind the deletion. */
async function closeProfile(tx: Transaction, userId: string, now: Instant): Promise<void> {
  const user = await tx.get('users', userId);
  if (!isMember(user)) return;
  await refuseIfLastAdmin(tx, user);
  tx.set('users', userId, { ...user, deletedAt: now });
}

async function eraseProfile(tx: Transaction, userId: string): Promise<void> {
  for (const { id } of await tx.list(passkeysOfUser({ userId }))) tx.delete('passkeys', id);
  tx.delete('users', userId);
}

/** Every step can be repeated, and the ways to sign in go last, so an interrupted deletion can always be finished. */
export const deleteAccount = procedure('deleteAccount', async (_, context) => {
  const { db, auth, caller, now } = context;
  const { userId } = caller;
  // One that has begun cannot be taken back, so finishing it needs no proof.
  if (isMember(await db.get('users', userId))) await requireRecentSignIn(auth, caller);
  await db.atomically((tx) => closeProfile(tx, userId, now));
  await auth.setCustomUserClaims(userId, LEAVING_CLAIMS).catch(tolerate('auth/user-not-found'));

  // Orders go first, so that a glass served meanwhile writes no new history.
  await forgetInOrders(context, userId);
  await Promise.all(
    [forgetInVisits, forgetInTill, forgetInCommunity, forgetInJournal, forgetInNotices].map((forget) =>
      forget(context, userId),
    ),
  );

  await db.atomically((tx) => eraseProfile(tx, userId));
  await auth.deleteUser(userId).catch(tolerate('auth/user-not-found'));
  return null;
});

export const accountExists = procedure('accountExists', async ({ userId }, { db }) =>
  isMember(await db.get('users', userId)),
);
