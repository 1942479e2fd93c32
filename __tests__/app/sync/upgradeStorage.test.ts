import AsyncStorage from '@react-native-async-storage/async-storage';
import { FORMAT } from '../../../domain/format';
import { AccountStorage } from '../../../src/store/sync/AccountStorage';
import { upgradeStorage } from '../../../src/store/sync/upgradeStorage';

const OLD = 'mokkiri/v1/account/aoi/';
const RECENTS = { searches: ['dassai'], sakeIds: [] };

const served = (orderId: string) => ({
  [`board/${orderId}`]: {
    feed: 'board',
    id: orderId,
    fields: { status: 'served', servedAt: 1 },
    call: { operation: 'advanceOrder', input: { orderId, to: 'served' } },
  },
});
const store = (key: string, value: object) => AsyncStorage.setItem(key, JSON.stringify(value));
const oldKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('mokkiri/v1/'));
const slices = async () => (await new AccountStorage('aoi').read()).slices;
const queued = (...orderIds: string[]) => ({
  edits: Object.fromEntries(
    orderIds.map((orderId) => [`board/${orderId}`, { request: { input: { orderId } } }]),
  ),
});

beforeEach(async () => {
  await AsyncStorage.clear();
  await store(`${OLD}outbox`, { edits: served('a'), refusals: [] });
  await store(`${OLD}recents`, RECENTS);
  await store(`${OLD}feed/orders/manifest`, { cursor: 5, pieces: 0, records: 0 });
  await store('mokkiri/v1/shared/preferences', { locale: 'ja' });
});

test('what a signed-out account left is moved too, and caches are dropped', async () => {
  await upgradeStorage();
  expect(await slices()).toMatchObject({ outbox: queued('a'), recents: RECENTS });
  expect(await AsyncStorage.getItem(`mokkiri/v${FORMAT}/shared/preferences`)).toBe('{"locale":"ja"}');
  expect([await oldKeys(), (await new AccountStorage('aoi').read()).feeds]).toEqual([[], {}]);
});

test('a move that fails halfway keeps the old entries, and the next launch finishes it', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await upgradeStorage();
  expect(await oldKeys()).toContain(`${OLD}outbox`);

  await upgradeStorage();
  expect([await slices(), await oldKeys()]).toMatchObject([{ outbox: queued('a'), recents: RECENTS }, []]);
});

test('an edit that an old tab queues after the move joins the outbox, and replaces nothing newer', async () => {
  await upgradeStorage();
  await store(`${OLD}outbox`, { edits: served('b'), refusals: [] });
  await store(`${OLD}recents`, { searches: [], sakeIds: [] });
  await upgradeStorage();
  expect(await slices()).toMatchObject({ outbox: queued('a', 'b'), recents: RECENTS });
});

test('a damaged entry takes no other with it', async () => {
  await AsyncStorage.setItem(`${OLD}cart`, '{"lines":[{"sak');
  await upgradeStorage();
  expect(await slices()).toMatchObject({ outbox: queued('a'), cart: undefined });
});
