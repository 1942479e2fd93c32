import { screen } from '@testing-library/react-native';
import { HOUR, MINUTE, SECOND } from '../../domain/time';
import { listen } from '../../src/api/feeds';
import { callOperation } from '../../src/api/operations';
import MySakeScreen from '../../src/screens/MySakeScreen';
import { selectMenu } from '../../src/store/bar';
import { call } from '../../src/store/call';
import { networkChanged, selectClockOffset } from '../../src/store/device';
import { keepFeedsLive } from '../../src/store/feeds/live';
import { chooseLanguage } from '../../src/store/profile';
import { memberStore, renderScreen, USER_ID } from '../support/renderScreen';

jest.mock('../../src/api/feeds');
jest.mock('../../src/api/operations');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('back from a dead spot, the phone catches up even though its listeners never noticed', async () => {
  jest.mocked(listen).mockImplementation((_, __, observer) => {
    observer.onDocuments([]);
    return () => undefined;
  });
  const answer = (result: object[]) =>
    jest.mocked(callOperation).mockResolvedValue({ ok: true, result } as never);
  answer([]);
  const store = memberStore();
  const stop = keepFeedsLive(store, USER_ID, 'guest');
  store.dispatch(networkChanged(false));
  await jest.advanceTimersByTimeAsync(20 * SECOND);

  answer([{ feed: 'menu', cursor: 1, records: { current: { offers: {}, orderingPaused: true } } }]);
  store.dispatch(networkChanged(true));
  await jest.advanceTimersByTimeAsync(SECOND);
  stop();
  expect(selectMenu(store.getState()).orderingPaused).toBe(true);
});

test('a reply that waited while the phone slept does not set its clock back', async () => {
  const store = memberStore();
  async function callTaking(duration: number) {
    jest.mocked(callOperation).mockImplementation(async () => {
      const serverTime = Date.now() + HOUR;
      jest.setSystemTime(Date.now() + duration);
      return { ok: true, result: null, serverTime };
    });
    await store.dispatch(call('callStaff', { reason: 'water' }));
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
