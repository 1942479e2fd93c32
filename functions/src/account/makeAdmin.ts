import type { Person } from '../../../domain/account/operations';
import { readMemberCode } from '../../../domain/account/profile';
import type { AccountServices } from './claims';
import { identifyPeople } from './people';
import { assignRole } from './roles';

/** The operator's way to a first admin. No operation reaches it, so its errors are worded for a terminal. */
export async function makeAdmin(services: AccountServices, emailOrMemberCode: string): Promise<Person> {
  const [person, ...others] = await identifyPeople(services, emailOrMemberCode);
  if (!person) throw new Error(`No member matches ${emailOrMemberCode}. They must sign up in the app first.`);
  if (others.length > 0) throw new Error('Several members share that code. Use an e-mail address.');
  // Anyone can sign up with an address that is not theirs.
  if (!readMemberCode(emailOrMemberCode) && !person.emailVerified) {
    throw new Error(
      'That address is not confirmed yet. Have them open the mailed link, or use their member code.',
    );
  }
  await assignRole(services, person.userId, 'admin');
  return { ...person, role: 'admin' };
}
