import { AppState } from 'react-native';
import { HOUR, MINUTE, SECOND } from '../../../domain/time';
import { sendRequest, serverAnswers } from '../../../src/api/operations';
import type { AppStore } from '../../../src/store';
import { selectOnline } from '../../../src/store/sync/device';
import { keepTakingPulse } from '../../../src/store/sync/pulse';
import { askServer } from '../../../src/store/sync/requests';
import { watch } from '../../../src/store/sync/watch';
import { memberStore } from '../../support/renderScreen';

jest.mock('../../../src/api/operations');
jest.useFakeTimers();

let store: AppStore;
let stop: () => void;
let banner: string[];

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  store = memberStore();
  stop = keepTakingPulse(store);
  banner = [];
  watch(store, selectOnline, (online) => banner.push(online ? 'hidden' : 'shown'));
});
afterEach(() => stop());

const answerAfter = (delay: number) =>
  jest
    .mocked(serverAnswers)
    .mockImplementation(
      (patience) =>
        new Promise((resolve) => setTimeout(resolve, Math.min(delay, patience), delay < patience)),
    );
const callStaff = () => store.dispatch(askServer('callStaff', { reason: 'water' }));

test.each([
  ['fails', () => jest.mocked(serverAnswers).mockResolvedValue(false)],
  ['hangs', () => answerAfter(Infinity)],
])(
  'when every request %s, a connected phone is offline within 20 s, until one is answered',
  async (_, spoil) => {
    spoil();
    await jest.advanceTimersByTimeAsync(20 * SECOND);
    expect(await callStaff()).toEqual({ ok: false, refusal: { code: 'offline' } });

    answerAfter(100);
    await jest.advanceTimersByTimeAsync(5 * SECOND);
    expect(banner).toEqual(['shown', 'hidden']);
    expect(sendRequest).not.toHaveBeenCalled();
  },
);

test('a slow connection that loses a request is not taken for a dead one', async () => {
  answerAfter(4 * SECOND).mockResolvedValueOnce(false);
  await jest.advanceTimersByTimeAsync(5 * MINUTE);
  expect(banner).toEqual([]);
});

test('in a pocket, the phone asks nothing and concludes nothing', async () => {
  AppState.currentState = 'background';
  await jest.advanceTimersByTimeAsync(5 * MINUTE);
  expect([jest.mocked(serverAnswers).mock.calls, banner]).toEqual([[], []]);
});

test('a request that only looks old, by a slow clock, is sent again by the right one', async () => {
  jest.mocked(sendRequest).mockImplementation(async (_, __, sentAt) => {
    const serverTime = Date.now() + HOUR;
    return serverTime - sentAt! > MINUTE
      ? { ok: false, refusal: { code: 'timeout' }, serverTime }
      : { ok: true, result: null, serverTime };
  });
  expect(await callStaff()).toMatchObject({ ok: true });
});
