import { FieldValue } from 'firebase-admin/firestore';
import { PASSWORD, signIn, type Bar, type Member } from '../../dev/harness';
import accounts from './format-1/accounts.json';
import database from './format-1/database.json';
import phones from './format-1/phones.json';
import recorded from './format-1/shown.json';

export { recorded };

export const FRIDAY = '2026-12-18';
export const SATURDAY = '2026-12-19';

export type People = Record<keyof typeof accounts, Member>;

export const recordedOrder = (day: string, number: number) =>
  recorded.orders.find((order) => order.businessDay === day && order.number === number)!;

export const recordedSake = (nameEn: string) => recorded.sakes.find((sake) => sake.nameEn === nameEn)!;

export const recordedFor = <Row extends { guest: string }>(owner: string, rows: Row[]) =>
  rows.flatMap(({ guest, ...row }) => (guest === owner ? [row] : []));

async function writeDocuments({ firestore }: Bar): Promise<void> {
  const batch = firestore.batch();
  // Stamped afresh: phones ask for what changed since, and the frozen stamps may be ahead of this computer's clock.
  for (const [path, fields] of Object.entries(database))
    batch.set(firestore.doc(path), { ...fields, changedAt: FieldValue.serverTimestamp() });
  await batch.commit();
}

async function signEveryoneIn(bar: Bar): Promise<People> {
  const people = Object.entries(accounts).map(async ([name, { uid, email, claims }]) => {
    // All test bars share Auth, so another test may have made the account already.
    await bar.auth
      .createUser({ uid, email, password: PASSWORD, emailVerified: true })
      .catch(() => bar.auth.getUser(uid));
    await bar.auth.setCustomUserClaims(uid, claims);
    return [name, bar.as(await signIn(email))];
  });
  return Object.fromEntries(await Promise.all(people));
}

/** Fills an empty bar with the frozen night, still in format 1, and sets its clock to that moment. */
export async function loadFrozenNight(bar: Bar): Promise<People> {
  const [people] = await Promise.all([signEveryoneIn(bar), writeDocuments(bar)]);
  bar.setClock(recorded.at);
  return people;
}

/** What the app had stored on that person's phone, as keys and texts. */
export const frozenStorageOf = (owner: keyof typeof phones) =>
  Object.entries(phones[owner]).map(([key, value]) => [key, JSON.stringify(value)] as const);
