import { act, fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../../domain/bar/records';
import { byId } from '../../../domain/lists';
import { advanced, cancelled } from '../../../domain/orders/transitions';
import { MINUTE } from '../../../domain/time';
import { withCall, withCallAnswered } from '../../../domain/visits/calls';
import { startVisit } from '../../../domain/visits/lifecycle';
import { sendRequest } from '../../../src/api/operations';
import { networkChanged } from '../../../src/store/sync/device';
import { FRIDAY_EVENING, placedOrder } from '../../support/orders';
import { renderApp } from '../../support/renderApp';
import { deliver, memberStore } from '../../support/renderScreen';

jest.mock('../../../src/api/operations');
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('../../../src/device/chime', () => {
  const play = jest.fn();
  return { useChime: () => play, useSoundSwitch: () => null };
});

const chime = jest.requireMock('../../../src/device/chime').useChime();
const order = placedOrder();
const arrival = { id: 'visit', userId: 'aoi', guestName: 'Aoi', seat: 'Counter 2', firstVisit: false };
const calling = withCall(startVisit(arrival, DEFAULT_SETTINGS, FRIDAY_EVENING), 'water', FRIDAY_EVENING);

beforeEach(() => {
  jest.useFakeTimers({ now: FRIDAY_EVENING });
  chime.mockClear();
  jest.mocked(sendRequest).mockReturnValue(new Promise(() => undefined));
});

function openAt(name: string) {
  const store = memberStore({ board: {}, floor: {} }, 'staff');
  const navigation = renderApp(store, { name });
  const arrive = (feeds: Parameters<typeof deliver>[1]) => act(() => deliver(store, feeds));
  return { store, navigation, arrive };
}

const press = (name: RegExp) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

function chimesInAMinute() {
  chime.mockClear();
  act(() => jest.advanceTimersByTime(MINUTE));
  return chime.mock.calls.length;
}

test.each(['Console', 'OrderBoard', 'Seats', 'Stock'])(
  'on %s a new order shows and chimes until someone has seen it',
  async (name) => {
    openAt(name).arrive({ board: byId([order]) });
    expect(chime).toHaveBeenCalledTimes(1);
    expect(chimesInAMinute()).toBe(5);
    await press(/New order 1: Aoi/);
    expect(screen.queryByText(/New order 1/)).toBeNull();
    expect(chimesInAMinute()).toBe(0);
  },
);

test('an order stops chiming once a colleague has poured it', () => {
  const { arrive } = openAt('Stock');
  arrive({ board: byId([order]) });
  arrive({ board: byId([advanced(order, 'ready', FRIDAY_EVENING)]) });
  expect(chimesInAMinute()).toBe(0);
});

test('working one ticket hushes the others that are waiting, but not the next to come', async () => {
  const { arrive } = openAt('OrderBoard');
  const waiting = [order, placedOrder({ number: 2 })];
  arrive({ board: byId(waiting) });
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Ready' })[0]!));
  expect(chimesInAMinute()).toBe(0);
  arrive({ board: byId([...waiting, placedOrder({ number: 3 })]) });
  expect(chimesInAMinute()).toBe(5);
});

test('an order that staff took down themselves is no news', () => {
  openAt('Stock').arrive({ board: byId([{ ...order, spoken: true }]) });
  expect(chime).not.toHaveBeenCalled();
});

test('a guest’s cancellation says what not to pour, and chimes until it is dismissed', async () => {
  openAt('Seats').arrive({ cancellations: byId([cancelled(order, null, FRIDAY_EVENING)]) });
  expect(chimesInAMinute()).toBe(5);
  expect(screen.getByText('Kawakaze × 1')).toBeOnTheScreen();
  await press(/Aoi cancelled order 1/);
  expect(chimesInAMinute()).toBe(0);
});

test('a call chimes until it is answered, which takes one tap', async () => {
  const { arrive } = openAt('Stock');
  arrive({ floor: { aoi: calling } });
  expect(chimesInAMinute()).toBe(5);
  await press(/Counter 2 asks for water/);
  expect(jest.mocked(sendRequest).mock.lastCall!.slice(0, 2)).toEqual([
    'answerCall',
    { holderId: 'aoi', reason: 'water' },
  ]);
  arrive({ floor: { aoi: withCallAnswered(calling, 'water', Date.now()) } });
  expect(screen.queryByText(/asks for water/)).toBeNull();
  expect(chimesInAMinute()).toBe(0);
});

test('outside the console, a member of staff is left in peace', () => {
  const { arrive, navigation } = openAt('Console');
  arrive({ board: byId([order]) });
  act(() => navigation.navigate('About'));
  expect(screen.queryByText(/New order 1/)).toBeNull();
  expect(chimesInAMinute()).toBe(0);
});

test('any console screen says so, and chimes, when it stops being live', () => {
  const { store } = openAt('Stock');
  act(() => void store.dispatch(networkChanged(false)));
  expect(screen.getByText(/Not live: new orders and calls/)).toBeOnTheScreen();
  expect(chime).toHaveBeenCalledTimes(1);
});
