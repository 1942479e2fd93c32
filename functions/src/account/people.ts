import { addressSchema } from '../../../domain/account/credentials';
import { answersTo, nameKeyFor } from '../../../domain/account/nameKeys';
import { MAX_PEOPLE_FOUND, type Person } from '../../../domain/account/operations';
import { memberCodeOf, readMemberCode } from '../../../domain/account/profile';
import { allUsers, usersByAuthorId, usersInRole, usersNamed } from '../../../domain/account/queries';
import { isMember, type User } from '../../../domain/account/records';
import { compareText } from '../../../domain/text';
import { procedure } from '../core/handler';
import { findAuthUser, tolerate, type AccountServices } from './claims';

const limit = MAX_PEOPLE_FOUND;

/** Values that go on from the prefix. The prefix itself is not among them. */
const continuing = (prefix: string) => ({ after: [prefix], until: [`${prefix}\u{10ffff}`], limit });

function describe({ auth }: AccountServices, users: User[]): Promise<Person[]> {
  return Promise.all(
    users.filter(isMember).map(async (user) => {
      const authUser = await findAuthUser(auth, user.id);
      return {
        userId: user.id,
        displayName: user.displayName,
        memberCode: memberCodeOf(user),
        role: user.role,
        email: authUser?.email ?? null,
        emailVerified: authUser?.emailVerified ?? false,
      };
    }),
  );
}

async function usersIdentifiedBy({ db, auth }: AccountServices, typed: string): Promise<User[]> {
  const code = readMemberCode(typed);
  if (code) return db.list(usersByAuthorId({}, continuing(code)));
  if (!addressSchema.isValidSync({ email: typed })) return [];
  const { email } = addressSchema.cast({ email: typed });
  const authUser = await auth.getUserByEmail(email).catch(tolerate('auth/user-not-found'));
  const user = authUser && (await db.get('users', authUser.uid));
  return user ? [user] : [];
}

async function usersCalled({ db }: AccountServices, typed: string): Promise<User[]> {
  const [exact, alike] = await Promise.all([
    db.list(usersNamed({ displayName: typed }, { limit })),
    db.list(allUsers({}, { holding: ['nameKeys', nameKeyFor(typed)], limit })),
  ]);
  const others = alike.filter(({ displayName }) => answersTo(displayName, typed));
  return [...exact, ...others.sort((a, b) => compareText(a.displayName, b.displayName))];
}

/** By e-mail address or member code. */
export const identifyPeople = async (services: AccountServices, typed: string): Promise<Person[]> =>
  describe(services, await usersIdentifiedBy(services, typed));

export const findPeople = procedure('findPeople', async ({ query }, services) => {
  const found = await Promise.all([usersIdentifiedBy(services, query), usersCalled(services, query)]);
  const distinct = new Map(found.flat().map((user) => [user.id, user]));
  return describe(services, [...distinct.values()].slice(0, limit));
});

export const listStaff = procedure('listStaff', async (_, services) => {
  const byRole = await Promise.all(
    (['admin', 'staff'] as const).map((role) => services.db.list(usersInRole({ role }))),
  );
  return describe(services, byRole.flat());
});
