import { randomUUID } from 'node:crypto';
import { ageRefusalOf } from '../../../domain/account/age';
import { nameKeysOf } from '../../../domain/account/nameKeys';
import type { Standing } from '../../../domain/account/operations';
import type { NewProfile } from '../../../domain/account/profile';
import { isMember, type User } from '../../../domain/account/records';
import { refuse } from '../../../domain/refusal';
import type { Instant } from '../../../domain/time';
import { checkDisplayName } from '../community/wordFilter';
import { procedure } from '../core/handler';
import { alignClaims, findAuthUser, type AccountServices } from './claims';

export const newGuest = (userId: string, profile: NewProfile, now: Instant): User => ({
  ...profile,
  id: userId,
  authSubject: userId,
  authorId: randomUUID(),
  nameKeys: nameKeysOf(profile.displayName),
  role: 'guest',
  notifyOrders: true,
  notifyContent: false,
  termsAcceptedAt: null,
  createdAt: now,
  deletedAt: null,
});

async function standingOf({ db, auth }: AccountServices, userId: string): Promise<Standing> {
  const [user, authUser] = await Promise.all([db.get('users', userId), findAuthUser(auth, userId)]);
  // A deleted account's token passes for up to an hour, and must not bring it back.
  if (!authUser) refuse('signed_out');
  if (user) return isMember(user) ? 'member' : 'leaving';
  return authUser.customClaims?.leaving ? 'leaving' : 'new';
}

export const createProfile = procedure('createProfile', async (profile, context) => {
  const { db, auth, caller, now } = context;
  const { userId } = caller;
  const standing = await standingOf(context, userId);
  if (standing === 'leaving') refuse('being_deleted');
  if (standing === 'new') {
    const ageRefusal = ageRefusalOf(profile.birthDate, now);
    if (ageRefusal === 'under_age') await auth.deleteUser(userId);
    if (ageRefusal) refuse(ageRefusal);
    await checkDisplayName(db, profile.displayName);
    await db.atomically(async (tx) => {
      if (!(await tx.get('users', userId))) tx.set('users', userId, newGuest(userId, profile, now));
    });
  }
  await alignClaims(context, userId);
  return null;
});

/** Also mends a sign-up that was interrupted between the profile and its claim. */
export const resumeAccount = procedure('resumeAccount', async (_, context) => {
  const standing = await standingOf(context, context.caller.userId);
  if (standing === 'member') await alignClaims(context, context.caller.userId);
  return standing;
});

export const abandonSignUp = procedure('abandonSignUp', async (_, context) => {
  const { userId } = context.caller;
  if ((await standingOf(context, userId)) === 'new') await context.auth.deleteUser(userId);
  return null;
});
