import { screen } from '@testing-library/react-native';
import { EMPTY_MENU } from '../../../domain/menu/records';
import type { InputOf } from '../../../domain/operations';
import { HOUR, MINUTE, SECOND } from '../../../domain/time';
import { listen } from '../../../src/api/feeds';
import { sendRequest } from '../../../src/api/operations';
import MySakeScreen from '../../../src/screens/MySakeScreen';
import { chooseLanguage } from '../../../src/store/account/profile';
import { accountChanged, selectIdentity } from '../../../src/store/account/session';
import { rateSake, selectRating } from '../../../src/store/journal/ratings';
import { selectMenu } from '../../../src/store/menu/offers';
import {
  feedHidden,
  feedShown,
  networkChanged,
  screenShown,
  selectClockOffset,
} from '../../../src/store/sync/device';
import { keepFeedsLive } from '../../../src/store/sync/live';
import { pollFeeds } from '../../../src/store/sync/poll';
import { askServer } from '../../../src/store/sync/requests';
import { keepSendingEdits } from '../../../src/store/sync/sendEdits';
import { deliver, EDITION, memberStore, renderScreen, USER_ID } from '../../support/renderScreen';

jest.mock('../../../src/api/feeds');
jest.mock('../../../src/api/operations');

const TIMEOUT = { ok: false, refusal: { code: 'timeout' } } as const;
const answer = (result: object[]) =>
  jest.mocked(sendRequest).mockResolvedValue({ ok: true, result } as never);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('back from a dead spot, the phone catches up even though its listeners never noticed', async () => {
  jest.mocked(listen).mockImplementation((_, __, observer) => {
    observer.onDocuments([]);
    return () => undefined;
  });
  answer([]);
  const store = memberStore();
  const stop = keepFeedsLive(store, USER_ID, 'guest');
  store.dispatch(networkChanged(false));
  await jest.advanceTimersByTimeAsync(20 * SECOND);

  answer([{ feed: 'menu', cursor: 1, records: { current: { ...EMPTY_MENU, orderingPaused: true } } }]);
  store.dispatch(networkChanged(true));
  await jest.advanceTimersByTimeAsync(SECOND);
  stop();
  expect(selectMenu(store.getState()).orderingPaused).toBe(true);
});

describe('with listeners that connect', () => {
  const listeners = new Map<string, Parameters<typeof listen>[2]>();
  let polls: InputOf<'poll'>[];
  let store: ReturnType<typeof memberStore>;
  let stop: () => void;

  const hear = (collection: string, changedAt: number, record: object) =>
    listeners.get(collection)!.onDocuments([{ id: 'current', changedAt, record }]);
  const polledAfter = async (event: () => unknown, wait = SECOND) => {
    polls = [];
    event();
    await jest.advanceTimersByTimeAsync(wait);
    return polls.flatMap(({ positions }) => positions.map(({ feed }) => feed));
  };

  beforeEach(async () => {
    jest.mocked(listen).mockImplementation(({ collection }, _, observer) => {
      listeners.set(collection, observer);
      setTimeout(() => (collection === 'edition' ? hear(collection, 1, EDITION) : observer.onDocuments([])));
      return () => listeners.delete(collection);
    });
    jest.mocked(sendRequest).mockImplementation(async (_, input) => {
      polls.push(input as InputOf<'poll'>);
      return { ok: true, result: polls.at(-1)!.positions.map((at) => ({ ...at, records: {} })) } as never;
    });
    store = memberStore();
    store.dispatch(screenShown('Home'));
    await polledAfter(() => (stop = keepFeedsLive(store, USER_ID, 'guest')));
  });
  afterEach(() => stop());

  test('Home keeps four listeners, and polls for nothing', async () => {
    expect([...listeners.keys()].sort()).toEqual(['edition', 'orders', 'users', 'visits']);
    expect(await polledAfter(() => undefined, MINUTE)).toEqual([]);
  });

  test('stock is listened to for as long as it can be on screen', () => {
    const heard = (['Menu', 'Cart', 'OrderStatus', 'WantToTry', 'Home'] as const).map((name) => {
      store.dispatch(screenShown(name));
      return listeners.has('menu');
    });
    expect(heard).toEqual([true, true, false, true, false]);
  });

  test('a sheet that shows stock hears it, over a screen that does not', () => {
    const heard = [screenShown('OrderBoard'), feedShown('menu'), feedHidden('menu')].map((action) => {
      store.dispatch(action);
      return listeners.has('menu');
    });
    expect(heard).toEqual([false, true, false]);
  });

  test('a bulletin fetches prices and sakes at least as new as itself', async () => {
    const at = Date.now() + HOUR;
    expect(await polledAfter(() => hear('edition', at, EDITION))).toEqual(
      expect.arrayContaining(['settings', 'menu', 'catalogue', 'notices']),
    );
    expect(polls).toMatchObject([{ heard: at }]);
  });

  test('a new edition is not filled from what the server remembers of the old one', async () => {
    const at = Date.now() + HOUR;
    expect(await polledAfter(() => hear('edition', at, { ...EDITION, id: 'restored' }))).toContain(
      'catalogue',
    );
    expect(polls.filter(({ heard }) => heard !== at)).toEqual([]);
  });

  test('a bulletin whose fetch fails is fetched again, though an earlier poll is answered after it', async () => {
    const answerAtOnce = jest.mocked(sendRequest).getMockImplementation()!;
    jest.mocked(sendRequest).mockImplementationOnce(async (...request) => {
      const reply = answerAtOnce(...request);
      return new Promise((resolve) => setTimeout(resolve, 6 * SECOND, reply));
    });
    void store.dispatch(pollFeeds(['settings']));
    await jest.advanceTimersByTimeAsync(4 * SECOND);
    jest.mocked(sendRequest).mockResolvedValueOnce(TIMEOUT);
    expect(await polledAfter(() => hear('edition', Date.now(), EDITION), MINUTE)).toContain('settings');
  });

  test('a bulletin whose fetch fails is fetched again', async () => {
    jest.mocked(sendRequest).mockResolvedValueOnce(TIMEOUT);
    expect(await polledAfter(() => hear('edition', Date.now(), EDITION), 15 * SECOND)).toContain('menu');
  });

  test('a listener that wavers alone is not polled for, until the connection drops', async () => {
    const drop = (collection: string) => () => listeners.get(collection)!.onDropped();
    expect(await polledAfter(drop('orders'), 15 * SECOND)).toEqual([]);
    expect(await polledAfter(drop('edition'), 15 * SECOND)).toContain('orders');
  });

  test('a served order fetches the journal', async () => {
    expect(await polledAfter(() => hear('orders', 1, { status: 'ready' }))).toEqual([]);
    expect(await polledAfter(() => hear('orders', 2, { status: 'served' }))).toEqual(['journal']);
  });
});

test('two polls that meet on a long feed fetch only its first page twice', async () => {
  const asked: number[] = [];
  jest.mocked(sendRequest).mockImplementation(async (_, input) => {
    const { feed, cursor } = (input as InputOf<'poll'>).positions[0]!;
    asked.push(cursor);
    const page = {
      feed,
      cursor: cursor + 1,
      records: { [cursor]: {} },
      ...(cursor < 3 && { afterId: 'more' }),
    };
    return { ok: true, result: [page] } as never;
  });
  const store = memberStore();
  const whole = await Promise.all([1, 2].map(() => store.dispatch(pollFeeds(['catalogue']))));
  expect([asked, whole]).toEqual([
    [0, 0, 1, 2, 3],
    [true, false],
  ]);
  expect(store.getState().feeds.catalogue).toMatchObject({ loaded: true, records: { 0: {}, 3: {} } });
});

test('a poll from before signing out and in again does not pass an emptied History off as current', async () => {
  const store = memberStore({ journal: {} });
  const { cursor } = store.getState().feeds.journal;
  answer([{ feed: 'journal', cursor, records: {} }]);
  const polling = store.dispatch(pollFeeds(['journal']));
  store.dispatch(accountChanged({ identity: selectIdentity(store.getState()), feeds: {}, slices: {} }));
  await polling;
  expect(store.getState().feeds.journal).toMatchObject({ loaded: false, cursor: 0 });
});

test('a poll from before a restore brings nothing into the new edition', async () => {
  const store = memberStore();
  answer([
    { feed: 'edition', cursor: Date.now(), records: { current: EDITION } },
    { feed: 'notices', cursor: Date.now(), records: { undone: {} } },
  ]);
  const polling = store.dispatch(pollFeeds(['edition', 'notices']));
  deliver(store, { edition: { current: { ...EDITION, id: 'restored' } } });
  await polling;
  expect(store.getState().feeds).toMatchObject({
    edition: { records: { current: { id: 'restored' } } },
    notices: { loaded: false },
  });
});

test('a review stays on the phone when the signal goes just after it was sent', async () => {
  jest
    .mocked(sendRequest)
    .mockImplementation(async (name) =>
      name === 'poll' ? TIMEOUT : { ok: true, result: null, serverTime: Date.now() },
    );
  const store = memberStore({ journal: {} });
  const stop = keepSendingEdits(store, USER_ID);
  store.dispatch(rateSake('kawakaze', { stars: 4, text: 'Melon' }));
  await jest.advanceTimersByTimeAsync(SECOND);
  stop();
  expect(selectRating(store.getState(), 'kawakaze')).toMatchObject({ text: 'Melon' });
});

test('a reply that waited while the phone slept does not set its clock back', async () => {
  const store = memberStore();
  async function callTaking(duration: number) {
    jest.mocked(sendRequest).mockImplementation(async () => {
      const serverTime = Date.now() + HOUR;
      jest.setSystemTime(Date.now() + duration);
      return { ok: true, result: null, serverTime };
    });
    await store.dispatch(askServer('callStaff', { reason: 'water' }));
    return selectClockOffset(store.getState());
  }
  expect(await callTaking(0)).toBe(HOUR);
  expect(await callTaking(10 * MINUTE)).toBe(HOUR);
});

test('a language chosen before the profile has arrived is not taken for the profile', () => {
  const store = memberStore();
  store.dispatch(chooseLanguage('en'));
  renderScreen(MySakeScreen, { store });
  expect(screen.getByText('Want to try')).toBeOnTheScreen();
});

test('a poll that finds the edition and the menu unchanged leaves both as they are', async () => {
  const store = memberStore({ menu: { current: { ...EMPTY_MENU, orderingPaused: true } } });
  answer(['edition', 'menu'].map((feed) => ({ feed, cursor: Date.now(), records: {}, unchanged: true })));
  await store.dispatch(pollFeeds(['edition', 'menu']));
  expect(selectMenu(store.getState()).orderingPaused).toBe(true);
});
