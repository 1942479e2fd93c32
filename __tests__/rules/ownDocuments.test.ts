import { doc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';
import { BLANK_ENTRY, ENTRY_LIMITS, MAX_NOTE_LENGTH } from '../../domain/journal/schemas';
import { isAllowed, openWorld, profile, type Who } from './world';

const note = (text: string) => ({ userId: 'owner', notes: { glass: text }, lastWritten: 'glass' });
const entry = (fields: object) => ({
  userId: 'owner',
  entries: { own: { ...BLANK_ENTRY, createdAt: 1, ...fields } },
  lastWritten: 'own',
});

let world: Awaited<ReturnType<typeof openWorld>>;
beforeAll(async () => (world = await openWorld()));
beforeEach(() => world.reset({}));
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
  ['lists/owner', { followedAuthors: ['a'], finishedLessons: ['kinds'] }, { followedAuthors: ['a/b'] }],
  [
    'lists/owner',
    { finderAnswers: { sweetness: 'dry', body: 'rich', character: 'mellow' } },
    { finderAnswers: { body: 'heavy' } },
  ],
  ['notebooks/owner', note('𠮷'.repeat(MAX_NOTE_LENGTH)), note('a'.repeat(2 * MAX_NOTE_LENGTH + 1))],
  ['notebooks/owner_99', note(''), { userId: 'otherGuest' }],
  ['notebooks/owner', note('Melon'), { notes: { unnamed: 'Unchecked' } }],
  ['notebooks/owner', entry({ stars: 5 }), entry({ stars: 6 })],
  ['notebooks/owner', entry({ date: '2027-01-08', prefecture: 'yamaguchi' }), entry({ date: 'Friday' })],
  [
    'notebooks/owner',
    entry({ name: '𠮷'.repeat(ENTRY_LIMITS.name), note: '𠮷'.repeat(ENTRY_LIMITS.note) }),
    entry({ badge: 'gold' }),
  ],
  ['notebooks/owner', { ...entry({}), entries: { own: null } }, entry({ place: 7 })],
])('%s takes a valid change and refuses a bad one (case %#)', async (path, valid, bad) => {
  expect(await writes(path, valid)).toBe(true);
  expect(await writes(path, bad)).toBe(false);
});

test('nobody writes a page of another’s notebook, or past the last of their own', async () => {
  for (const pageId of ['otherGuest', 'otherGuest_1', 'owner_100'])
    expect(await writes(`notebooks/${pageId}`, note('Mine'))).toBe(false);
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
