import AsyncStorage from '@react-native-async-storage/async-storage';
import { draftOffer } from '../../../dev/harness/sakes';
import type { Sake } from '../../../domain/catalogue/records';
import { FORMAT } from '../../../domain/format';
import { EMPTY_MENU } from '../../../domain/menu/records';
import { createStore } from '../../../src/store';
import { accountChanged } from '../../../src/store/account/session';
import { selectSakes } from '../../../src/store/catalogue';
import { AccountStorage } from '../../../src/store/sync/AccountStorage';
import { editQueued } from '../../../src/store/sync/outbox';
import { deliver, EDITION } from '../../support/renderScreen';

const NOTE = { feed: 'notebook', id: 'page', fields: { notes: { entry: 'Melon' } } } as const;
const CATALOGUE_KEY = `mokkiri/v${FORMAT}/shared/feed/catalogue/`;

const settled = () => new Promise((resolve) => setTimeout(resolve));

function packs(count: number, notesJa = '') {
  const sakesOf = (pack: number) =>
    Array.from({ length: 50 }, (_, index) => ({ id: `${pack}-${index}`, notesJa }) as Sake);
  return Object.fromEntries(
    Array.from({ length: count }, (_, pack) => [`pack-${pack}`, { sakes: sakesOf(pack), breweries: [] }]),
  );
}

async function launch(userId = 'aoi') {
  await settled();
  const [store, storage] = [createStore(), new AccountStorage(userId)];
  const identity = { userId, role: 'guest', email: null, emailVerified: false } as const;
  store.dispatch(accountChanged({ identity, ...(await storage.read()) }));
  storage.follow(store);
  return Object.assign(store, { signOut: () => storage.close() });
}

async function launchWithData() {
  const store = await launch();
  deliver(store, {
    edition: { current: EDITION },
    catalogue: packs(3),
    lists: { aoi: { wantToTry: ['0-1'] } },
  });
  store.dispatch(editQueued(NOTE));
  await settled();
  return store;
}

beforeEach(() => AsyncStorage.clear());

test('a restart brings back feeds, cursors and unsent edits', async () => {
  const before = (await launchWithData()).getState();
  const { feeds, outbox } = (await launch()).getState();
  expect(feeds.catalogue).toEqual({ ...before.feeds.catalogue, link: 'waiting' });
  expect(feeds.lists.records).toEqual({ aoi: { wantToTry: ['0-1'] } });
  expect(Object.values(outbox.edits)).toEqual([NOTE]);
});

test('another account shares the catalogue and nothing personal', async () => {
  await launchWithData();
  const state = (await launch('sam')).getState();
  expect(Object.keys(selectSakes(state))).toHaveLength(150);
  expect([state.feeds.lists.loaded, state.outbox.edits]).toEqual([false, {}]);
});

test('signing out removes personal caches and keeps unsent edits for that account', async () => {
  await (await launchWithData()).signOut();
  const { feeds, outbox } = (await launch()).getState();
  expect([feeds.lists.loaded, Object.values(outbox.edits)]).toEqual([false, [NOTE]]);
});

test('a disk that fails does not stop an account from being signed out', async () => {
  const store = await launchWithData();
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(store.signOut()).resolves.toBeUndefined();
});

test.each([
  ['cut short', () => AsyncStorage.setItem(`${CATALOGUE_KEY}1`, '{"pack-1":{"sak')],
  ['missing', () => AsyncStorage.removeItem(`${CATALOGUE_KEY}1`)],
])('with a piece %s, that feed is fetched anew and the queue is kept', async (_, damage) => {
  await launchWithData();
  await damage();
  const { feeds, outbox } = (await launch()).getState();
  expect(feeds.catalogue).toMatchObject({ loaded: false, cursor: 0 });
  expect([feeds.lists.loaded, Object.values(outbox.edits)]).toEqual([true, [NOTE]]);
});

test('closed just after a new edition arrived, the app reopens with no old cache and with its queue', async () => {
  deliver(await launchWithData(), { edition: { current: { ...EDITION, id: 'second' } } });
  const { feeds, outbox } = (await launch()).getState();
  expect([feeds.catalogue.loaded, feeds.lists.loaded, Object.values(outbox.edits)]).toEqual([
    false,
    false,
    [NOTE],
  ]);
});

test('what a restore has taken out of a feed leaves the disk too', async () => {
  const store = await launchWithData();
  deliver(store, { edition: { current: { ...EDITION, id: 'second' } } });
  deliver(store, { catalogue: packs(1) });
  expect(Object.keys(selectSakes((await launch()).getState()))).toHaveLength(50);
  expect(await AsyncStorage.getItem(`${CATALOGUE_KEY}1`)).toBeNull();
});

test('on a full phone, caches give up their room to an unsent edit', async () => {
  const store = await launch();
  deliver(store, { catalogue: packs(3) });
  await settled();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  store.dispatch(editQueued(NOTE));

  const { feeds, outbox } = (await launch()).getState();
  expect([feeds.catalogue.loaded, Object.values(outbox.edits)]).toEqual([false, [NOTE]]);
});

test('10,000 sakes are stored in entries that Android can read, and an edit rewrites one', async () => {
  const store = await launch();
  deliver(store, { catalogue: packs(200, '香'.repeat(300)) });
  await settled();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...entries.map(([, value]) => Buffer.byteLength(value!)))).toBeLessThan(2_000_000);

  jest.mocked(AsyncStorage.setItem).mockClear();
  deliver(store, { catalogue: packs(1, 'Edited') });
  const sakes = selectSakes((await launch()).getState());
  expect(jest.mocked(AsyncStorage.setItem).mock.calls.map(([key]) => key)).toEqual([
    `${CATALOGUE_KEY}0`,
    `${CATALOGUE_KEY}manifest`,
  ]);
  expect([Object.keys(sakes).length, sakes['0-0']?.notesJa]).toEqual([10_000, 'Edited']);
});

test('a run of sales is saved once, as the last of them left the menu', async () => {
  const store = await launchWithData();
  const offer = draftOffer('dassai', {});
  const menuWith = (stockMl: number) => ({ ...EMPTY_MENU, offers: { dassai: { ...offer, stockMl } } });
  const sell = (left: number) => deliver(store, { menu: { current: menuWith(left) } });
  sell(9);
  await settled();
  jest.useFakeTimers();
  jest.mocked(AsyncStorage.setItem).mockClear();
  [8, 7, 6].forEach(sell);
  await jest.advanceTimersByTimeAsync(5000);
  jest.useRealTimers();

  const written = jest.mocked(AsyncStorage.setItem).mock.calls.map(([key]) => key);
  expect(written.filter((key) => key.endsWith('menu/0'))).toHaveLength(1);
  expect((await launch()).getState().feeds.menu.records).toEqual({ current: menuWith(6) });
});
