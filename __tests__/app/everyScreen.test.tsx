import { act, screen } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';
import { LESSONS } from '../../domain/learn/lessons';
import type { Identity } from '../../src/api/identity';
import { sendRequest } from '../../src/api/operations';
import { PATHS } from '../../src/navigation/linking';
import { createStore, type AppStore } from '../../src/store';
import { accountChanged } from '../../src/store/account/session';
import { BUSY_BAR_IDS, BUSY_BAR_REPLIES, busyBarStore } from '../support/busyBar';
import { renderApp } from '../support/renderApp';
import { memberStore } from '../support/renderScreen';

// A browser forgives what crashes a phone, such as text outside <Text>, and never loads the native twins.

jest.mock('../../src/api/operations');
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  getDefaultCameraDevice: async () => ({ hasTorch: true }),
  useCameraPermission: () => ({ hasPermission: true }),
  useObjectOutput: () => ({}),
}));
jest.useFakeTimers();

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

beforeEach(() => {
  complaints.forEach((spy) => spy.mockClear());
  jest.mocked(sendRequest).mockImplementation(async (name) => {
    const result = BUSY_BAR_REPLIES[name];
    if (result === undefined) throw new Error(`No reply for ${name}`);
    return { ok: true, result, serverTime: Date.now() };
  });
});

function storeFor(route: string): AppStore {
  if (['SignIn', 'SignUp', 'ResetPassword'].includes(route)) return createStore();
  return route === 'CheckIn' ? memberStore({ visit: {} }) : busyBarStore();
}

/** Holds what anyone may read of the busy bar. */
function visitorStore(identity: Identity | null = null): AppStore {
  const store = busyBarStore();
  const { settings, menu, catalogue, scores } = store.getState().feeds;
  store.dispatch(accountChanged({ identity, feeds: { settings, menu, catalogue, scores }, slices: {} }));
  return store;
}

type Drawn = string | { type: string; children: Drawn[] | null };

function textOutsideText(node: Drawn): string[] {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(textOutsideText);
}

/** Returns the name of the screen that is showing once it has loaded. */
async function open(name: string, params: object, store = storeFor(name)) {
  const navigation = renderApp(store, { name, params });
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.UNSAFE_queryAllByType(ActivityIndicator)).toHaveLength(0);
  expect([screen.toJSON()!].flat().flatMap(textOutsideText)).toEqual([]);
  expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
  return navigation.getCurrentRoute()?.name;
}

test.each(['Home', 'Menu', 'Search', 'Learn', 'MySake'])('the %s tab loads on a phone', async (tab) => {
  expect(await open('Tabs', { screen: tab })).toBe(tab);
});

test.each([
  ['Tabs', 1],
  ['Cart', 0],
])('opened at %s, the app has drawn %i Menu and Search ahead, out of sight', async (name, drawn) => {
  await open(name, {});
  for (const words of ['Tonight’s menu', 'On menu now']) {
    const all = screen.queryAllByText(words, { includeHiddenElements: true });
    expect(all.length - screen.queryAllByText(words).length).toBe(drawn);
  }
});

test.each(Object.keys(PATHS).filter((name) => name !== 'Lesson'))('%s loads on a phone', async (name) => {
  expect(await open(name, BUSY_BAR_IDS)).toBe({ BottleLink: 'SakeDetail', SeatCard: 'Menu' }[name] ?? name);
});

test.each(LESSONS)('the lesson $id loads on a phone', async ({ id }) => {
  expect(await open('Lesson', { lessonId: id })).toBe('Lesson');
});

test.each([
  ['Tabs', 'Sign up with e-mail'],
  ['SakeDetail', 'Drinking under age 20 is prohibited by law.'],
  ['Rate', 'That needs an account. We’ll take you there afterwards.'],
  ['OrderBoard', 'That needs an account. We’ll take you there afterwards.'],
  ['CheckIn', 'What shall we call you?'],
])('%s shows a visitor “%s”', async (name, words) => {
  await open(name, BUSY_BAR_IDS, visitorStore());
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('someone with no profile is asked to finish signing up', async () => {
  await open('Tabs', {}, visitorStore({ userId: 'newcomer', role: null, email: null, emailVerified: false }));
  expect(screen.getByText('Which language do you prefer?')).toBeOnTheScreen();
});
