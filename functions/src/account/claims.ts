import type { Auth, UserRecord } from 'firebase-admin/auth';
import { isMember, type User } from '../../../domain/account/records';
import type { Services } from '../core/services';

export type AccountServices = Pick<Services, 'db' | 'auth'>;

/** Takes the role's place during a deletion, and outlasts the profile in case the last step is interrupted. */
export const LEAVING_CLAIMS = { leaving: true };

/** For `catch`: lets one expected Auth error through as undefined. */
export const tolerate = (code: `auth/${string}`) => (error: unknown) => {
  if (Reflect.get(Object(error) as object, 'code') === code) return undefined;
  throw error;
};

export const findAuthUser = (auth: Auth, userId: string): Promise<UserRecord | undefined> =>
  auth.getUser(userId).catch(tolerate('auth/user-not-found'));

/** Copies the record's role to the claims. Auth has no transactions, so it looks again until the record holds still. */
export async function alignClaims({ db, auth }: AccountServices, userId: string): Promise<void> {
  let copied: User['role'] | null | undefined;
  for (;;) {
    const user = await db.get('users', userId);
    const role = isMember(user) ? user.role : null;
    if (role === copied) return;
    await auth.setCustomUserClaims(userId, role ? { role } : LEAVING_CLAIMS);
    copied = role;
  }
}
