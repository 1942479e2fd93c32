import { randomInt, randomUUID } from 'node:crypto';
import { ROLES, type Role } from '../../domain/account/records';
import { CURRENT } from '../../domain/collections';
import { DAY, MINUTE } from '../../domain/time';
import { admits } from '../../domain/visits/passcode';
import type { Bar } from '../harness/bar';

export const testerEmail = (role: Role): string => `${role}@mokkiri.test`;

async function testerId(bar: Bar, role: Role): Promise<string> {
  const email = testerEmail(role);
  const { users } = await bar.auth.getUsers([{ email }]);
  return users[0]?.uid ?? (await bar.member(role, { email })).userId;
}

/** Gives a bar whichever it lacks of a login for each role and a passcode that works now. */
export async function admitTesters(bar: Bar): Promise<{ emails: string[]; passcode: string }> {
  await Promise.all(ROLES.map((role) => testerId(bar, role)));
  const createdBy = await testerId(bar, 'staff');
  const now = bar.now();
  const passcode = await bar.db.atomically(async (tx) => {
    const current = await tx.get('passcode', CURRENT);
    if (current && admits(current, current.code, now)) return current.code;
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    tx.set('passcode', CURRENT, {
      id: randomUUID(),
      code,
      validFrom: now - MINUTE,
      validTo: now + DAY,
      createdBy,
    });
    return code;
  });
  return { emails: ROLES.map(testerEmail), passcode };
}
