import { usersInRole } from '../../../domain/account/queries';
import { isMember, type Role, type User } from '../../../domain/account/records';
import { refuse } from '../../../domain/refusal';
import { procedure } from '../core/handler';
import type { Reader } from '../database';
import { alignClaims, type AccountServices } from './claims';

export async function refuseIfLastAdmin(reader: Reader, user: User): Promise<void> {
  if (user.role !== 'admin') return;
  const admins = await reader.list(usersInRole({ role: 'admin' }));
  if (!admins.some((admin) => admin.id !== user.id && isMember(admin))) refuse('last_admin');
}

async function withRole(reader: Reader, userId: string, role: Role): Promise<User> {
  const user = await reader.get('users', userId);
  if (!isMember(user)) refuse('not_found');
  if (role !== 'admin') await refuseIfLastAdmin(reader, user);
  return { ...user, role };
}

export async function assignRole(services: AccountServices, userId: string, role: Role): Promise<void> {
  const { db, auth } = services;
  await withRole(db, userId, role);
  // The claim goes first, because a phone renews its token the moment its record changes. Alone it grants nothing.
  await auth.setCustomUserClaims(userId, { role });
  try {
    await db.atomically(async (tx) => tx.set('users', userId, await withRole(tx, userId, role)));
  } finally {
    await alignClaims(services, userId);
  }
}

export const setRole = procedure('setRole', async ({ userId, role }, services) => {
  await assignRole(services, userId, role);
  return null;
});
