import { act, screen } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';
import { LESSONS } from '../../domain/learn/lessons';
import { sendRequest } from '../../src/api/operations';
import { PATHS } from '../../src/navigation/linking';
import { createStore, type AppStore } from '../../src/store';
import { identityRenewed } from '../../src/store/account/session';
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
  if (['Welcome', 'SignIn', 'SignUp', 'ResetPassword'].includes(route)) return createStore();
  if (route === 'CheckIn') return memberStore({ visit: {} });
  if (route !== 'CreateProfile') return busyBarStore();
  const store = createStore();
  store.dispatch(identityRenewed({ userId: 'newcomer', role: null, email: null, emailVerified: false }));
  return store;
}

type Drawn = string | { type: string; children: Drawn[] | null };

function textOutsideText(node: Drawn): string[] {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(textOutsideText);
}

/** Returns the name of the screen that is showing once it has loaded. */
async function open(name: string, params: object) {
  const navigation = renderApp(storeFor(name), { name, params });
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.UNSAFE_queryAllByType(ActivityIndicator)).toHaveLength(0);
  expect([screen.toJSON()!].flat().flatMap(textOutsideText)).toEqual([]);
  expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
  return navigation.getCurrentRoute()?.name;
}

test.each(['Home', 'Menu', 'Search', 'Learn', 'MySake'])('the %s tab loads on a phone', async (tab) => {
  expect(await open('Tabs', { screen: tab })).toBe(tab);
});

test.each(Object.keys(PATHS).filter((name) => name !== 'Lesson'))('%s loads on a phone', async (name) => {
  expect(await open(name, BUSY_BAR_IDS)).toBe(name === 'BottleLink' ? 'SakeDetail' : name);
});

test.each(LESSONS)('the lesson $id loads on a phone', async ({ id }) => {
  expect(await open('Lesson', { lessonId: id })).toBe('Lesson');
});
