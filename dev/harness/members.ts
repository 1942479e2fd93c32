import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { nameKeysOf } from '../../domain/account/nameKeys';
import type { Role, User } from '../../domain/account/records';
import type { Database } from '../../functions/src/database';
import { API_KEY, AUTH_URL, PROJECT_ID } from '../addresses';
import { EMULATOR_ENVIRONMENT } from '../emulators';
import { appOf } from '../server/firestores';

Object.assign(process.env, EMULATOR_ENVIRONMENT);

export const PASSWORD = 'kanpai-kanpai';

/** The Auth emulator signs everyone in to one project, so all test bars share it. */
export const emulatedAuth = getAuth(appOf(PROJECT_ID));

export interface Login {
  userId: string;
  email: string;
  password: string;
  idToken: string;
  refreshToken: string;
}

export async function signIn(email: string, password = PASSWORD): Promise<Login> {
  const reply = await fetch(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${API_KEY}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email, password, returnSecureToken: true }),
    },
  );
  if (!reply.ok) throw new Error(`${email} could not sign in: ${await reply.text()}`);
  const { localId, idToken, refreshToken } = (await reply.json()) as Record<
    'localId' | 'idToken' | 'refreshToken',
    string
  >;
  return { userId: localId, email, password, idToken, refreshToken };
}

export type MemberOptions = Partial<User> & { email?: string };

/** With no role, only the Auth user is made: someone signed in with no profile. */
export async function createLogin(
  db: Database,
  role: Role | null,
  options: MemberOptions = {},
): Promise<Login> {
  const id = randomUUID();
  const { email = `${id}@mokkiri.test`, ...profile } = options;
  await emulatedAuth.createUser({ uid: id, email, password: PASSWORD, emailVerified: true });
  if (role) {
    const { displayName = { guest: 'Aoi', staff: 'Haru', admin: 'Okami' }[role] } = profile;
    const user: User = {
      id,
      authSubject: id,
      authorId: randomUUID(),
      displayName,
      nameKeys: nameKeysOf(displayName),
      birthDate: '1990-04-01',
      role,
      locale: 'en',
      notifyOrders: true,
      notifyContent: false,
      termsAcceptedAt: null,
      createdAt: Date.now(),
      deletedAt: null,
      ...profile,
    };
    await Promise.all([
      emulatedAuth.setCustomUserClaims(id, { role }),
      db.atomically((tx) => tx.set('users', id, user)),
    ]);
  }
  return signIn(email);
}
