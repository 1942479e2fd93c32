import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { HOST, PORTS } from '../../dev/addresses';

// Every denial would otherwise be logged as a warning.
setLogLevel('silent');

export const profile = (role: string, deletedAt: number | null = null) => ({
  role,
  deletedAt,
  displayName: 'Aoi',
  birthDate: '1990-04-01',
  locale: 'en',
  notifyOrders: true,
  notifyContent: false,
});

/** What each caller's token claims, and what their record says. Their name is their user id. */
const PEOPLE = {
  noProfile: { claim: undefined, record: undefined },
  owner: { claim: 'guest', record: 'guest' },
  otherGuest: { claim: 'guest', record: 'guest' },
  staff: { claim: 'staff', record: 'staff' },
  demotedStaff: { claim: 'staff', record: 'guest' },
  admin: { claim: 'admin', record: 'admin' },
};

export type Who = 'signedOut' | keyof typeof PEOPLE;
export const EVERYONE = ['signedOut', ...Object.keys(PEOPLE)] as Who[];

export async function openWorld() {
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { host: HOST, port: PORTS.firestore, rules: readFileSync('firestore.rules', 'utf8') },
  });
  const contextOf = (who: Who) =>
    who === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(who, { role: PEOPLE[who].claim });
  const clients = new Map(EVERYONE.map((who) => [who, contextOf(who).firestore()]));

  const seed = (documents: Record<string, object>) =>
    environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      const batch = firestore.batch();
      for (const [path, data] of Object.entries(documents)) batch.set(firestore.doc(path), data);
      await batch.commit();
    });

  return {
    as: (who: Who) => clients.get(who)!,
    /** Empties the database but for everyone's profile and the given documents. */
    async reset(documents: Record<string, object> = {}) {
      await environment.clearFirestore();
      const profiles = Object.entries(PEOPLE).flatMap(([id, { record }]) =>
        record ? [[`users/${id}`, profile(record)]] : [],
      );
      await seed({ ...Object.fromEntries(profiles), ...documents });
    },
    remove: (path: string) =>
      environment.withSecurityRulesDisabled((context) => context.firestore().doc(path).delete()),
    close: () => environment.cleanup(),
  };
}

/** Any failure but a denial is a fault in the test, and is thrown. */
export const isAllowed = (attempt: Promise<unknown>): Promise<boolean> =>
  attempt.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
