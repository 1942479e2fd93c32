import { doc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';
import { MAX_NOTE_LENGTH } from '../../domain/journal/schemas';
import { isAllowed, openWorld, profile, type Who } from './world';

let world: Awaited<ReturnType<typeof openWorld>>;
beforeAll(async () => (world = await openWorld()));
beforeEach(() =>
  world.reset({
    'history/mine': { userId: 'owner' },
    'history/theirs': { userId: 'otherGuest' },
  }),
);
afterAll(() => world.close());

const writes = (path: string, fields: object, who: Who = 'owner') =>
  isAllowed(setDoc(doc(world.as(who), path), { changedAt: serverTimestamp(), ...fields }, { merge: true }));

test.each<[string, object, object]>([
  ['users/owner', { locale: 'ja' }, { locale: 'fr' }],
  ['users/owner', { notifyOrders: false }, { notifyOrders: 'no' }],
  ['users/owner', { notifyContent: true }, { role: 'admin' }],
  ['users/owner', { locale: 'ja' }, { birthDate: '1980-01-01' }],
  ['users/owner', { locale: 'ja' }, { displayName: 'Someone else' }],
  ['users/owner', { locale: 'ja' }, { changedAt: Timestamp.fromMillis(9e12) }],
  ['lists/owner', { wantToTry: [] }, { wantToTry: 'one' }],
  [
    'lists/owner',
    { wantToTry: Array(2000).fill('0a1b2c3d-0a1b-4a1b-8a1b-0a1b2c3d4e5f') },
    { wantToTry: Array(2001).fill('a') },
  ],
  ['lists/owner', { blockedAuthors: ['a'] }, { blockedAuthors: ['a'.repeat(129)] }],
  ['lists/owner', { blockedAuthors: ['a'] }, { badges: ['gold'] }],
  [
    'notes/mine',
    { userId: 'owner', text: '𠮷'.repeat(MAX_NOTE_LENGTH) },
    { text: 'a'.repeat(2 * MAX_NOTE_LENGTH + 1) },
  ],
  ['notes/mine', { userId: 'owner', text: '' }, { userId: 'otherGuest' }],
])('%s takes a valid change and refuses a bad one (case %#)', async (path, valid, bad) => {
  expect(await writes(path, valid)).toBe(true);
  expect(await writes(path, bad)).toBe(false);
});

test('a note goes only on one’s own history entry', async () => {
  expect(await writes('notes/theirs', { userId: 'owner', text: 'Mine' })).toBe(false);
  expect(await writes('notes/none', { userId: 'owner', text: 'Mine' })).toBe(false);
});

test('nobody makes their own profile', async () => {
  expect(await writes('users/noProfile', profile('guest'), 'noProfile')).toBe(false);
});

test('the token of an account that is being deleted, or is gone, writes nothing', async () => {
  await world.reset({ 'users/owner': profile('guest', 1) });
  expect(await writes('lists/owner', { wantToTry: ['a'] })).toBe(false);
  await world.remove('users/owner');
  expect(await writes('lists/owner', { wantToTry: ['a'] })).toBe(false);
});
