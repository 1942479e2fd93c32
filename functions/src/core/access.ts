import { hasRole, isMember, type Role } from '../../../domain/account/records';
import type { Access } from '../../../domain/operation';
import { refuse } from '../../../domain/refusal';
import type { Instant } from '../../../domain/time';
import type { Reader } from '../database';

/** What a verified ID token says. */
export interface Caller {
  userId: string;
  role: Role | null;
  /** When they last showed a password or a passkey. */
  signedInAt?: Instant;
}

/** Turns away, without any read, a caller whose token is not enough. */
export function checkToken(caller: Caller | null, access: Access): void {
  if (access === 'anyone') return;
  if (!caller) refuse('signed_out');
  if (access === 'signed_in') return;
  if (!caller.role) refuse('no_profile');
  if (!hasRole(caller.role, access)) refuse('forbidden');
}

/** A token outlives a demotion or a deletion by up to an hour, so the user's record must agree with it. */
export async function confirmedRole(reader: Reader, caller: Caller): Promise<Role> {
  const user = await reader.get('users', caller.userId);
  if (!caller.role || !isMember(user)) refuse('no_profile');
  return hasRole(user.role, caller.role) ? caller.role : user.role;
}

export async function checkRecord(reader: Reader, caller: Caller | null, access: Access): Promise<void> {
  if (access === 'anyone' || access === 'signed_in') return;
  if (!caller || !hasRole(await confirmedRole(reader, caller), access)) refuse('forbidden');
}
