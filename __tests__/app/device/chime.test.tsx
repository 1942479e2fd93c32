import { act, screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { trigger } from 'react-native-haptic-feedback';
import { byId } from '../../../domain/lists';
import { SECOND } from '../../../domain/time';
import { FRIDAY_EVENING, placedOrder } from '../../support/orders';
import { renderApp } from '../../support/renderApp';
import { memberStore } from '../../support/renderScreen';

jest.mock('../../../src/api/operations', () => ({ sendRequest: () => new Promise(() => undefined) }));
jest.mock('react-native-vision-camera', () => ({}));

const player = jest.requireMock('expo-audio').useAudioPlayer();
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const shortly = (change: () => void) => new Promise((resolve) => setTimeout(resolve, 10)).then(change);

/** How the player stood each time that it played. As on iOS, only playing takes effect at once. */
let played: { mode?: object; position: number }[];

beforeEach(() => {
  jest.useFakeTimers({ now: FRIDAY_EVENING });
  jest.mocked(trigger).mockClear();
  played = [];
  const state: (typeof played)[number] = { position: 0 };
  jest.mocked(setAudioModeAsync).mockImplementation((mode) => shortly(() => (state.mode = mode)));
  player.seekTo.mockImplementation((position: number) => shortly(() => (state.position = position)));
  player.play.mockImplementation(() => {
    played.push({ ...state });
    state.position = Infinity;
  });
});

async function openConsoleOnAnOrder() {
  renderApp(memberStore({ board: byId([placedOrder()]), floor: {} }, 'staff'), { name: 'Console' });
  await wait(100);
}

test('every chime, the first too, plays from its start, over music and on a silenced phone', async () => {
  await openConsoleOnAnOrder();
  await wait(12 * SECOND);
  const audible = { mode: { playsInSilentMode: true, interruptionMode: 'mixWithOthers' }, position: 0 };
  expect(played).toEqual([audible, audible]);
});

test('when a phone call holds the speaker, the order still shows and buzzes, and chimes afterwards', async () => {
  player.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });
  await openConsoleOnAnOrder();
  expect(screen.getByText(/New order 1/)).toBeOnTheScreen();
  expect(trigger).toHaveBeenCalledTimes(1);
  await wait(12 * SECOND);
  expect(played).toHaveLength(1);
});
