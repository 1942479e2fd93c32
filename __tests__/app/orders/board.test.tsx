import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { draftCover } from '../../../dev/harness/wares';
import { DEFAULT_SETTINGS } from '../../../domain/bar/records';
import { byId } from '../../../domain/lists';
import { EMPTY_MENU } from '../../../domain/menu/records';
import type { Order } from '../../../domain/orders/records';
import { advanced } from '../../../domain/orders/transitions';
import { startVisit } from '../../../domain/visits/lifecycle';
import { UNDO_WINDOW } from '../../../src/components/orders/board/UndoButton';
import OrderBoardScreen from '../../../src/screens/staff/OrderBoardScreen';
import type { AppStore } from '../../../src/store';
import { networkChanged } from '../../../src/store/sync/device';
import { listenerDropped } from '../../../src/store/sync/feeds';
import { FRIDAY_EVENING, placedOrder, served } from '../../support/orders';
import { deliver, memberStore, renderScreen } from '../../support/renderScreen';

jest.mock('../../../src/api/operations', () => ({ sendRequest: () => new Promise(() => undefined) }));

beforeEach(() => {
  jest.useFakeTimers({ now: FRIDAY_EVENING });
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

const ready = advanced(placedOrder(), 'ready', FRIDAY_EVENING);
const SERVE = { operation: 'advanceOrder', input: { orderId: ready.id, to: 'served' } };

const boardOf = (...orders: Order[]) => ({
  board: Object.fromEntries(orders.map((order) => [order.id, order])),
});
const showBoard = (...orders: Order[]) =>
  renderScreen(OrderBoardScreen, { store: memberStore({ ...boardOf(...orders), floor: {} }, 'staff') });
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const wait = (ms: number) => act(() => jest.advanceTimersByTime(ms));
const queuedCalls = (store: AppStore) =>
  Object.values(store.getState().outbox.edits).map((edit) => edit.request);

test('Served is sent only when the time for undoing has passed', () => {
  const store = showBoard(ready);
  press('Served');
  expect(trigger).toHaveBeenCalledWith('impactLight');
  wait(UNDO_WINDOW - 1);
  expect(queuedCalls(store)).toEqual([]);
  wait(1);
  expect(queuedCalls(store)).toEqual([SERVE]);
  expect(screen.getByRole('button', { name: 'Take payment' })).toBeOnTheScreen();
});

test('Served on a ticket In Preparation leaves within two seconds, so that the guest has it within three', () => {
  const store = showBoard(placedOrder());
  press('Served');
  wait(2000);
  expect(queuedCalls(store)).toEqual([{ operation: 'serveAtOnce', input: { orderId: ready.id } }]);
});

test('in a run of Served taps, no ticket moves until the last has been sent', () => {
  const store = showBoard(placedOrder(), placedOrder({ number: 2 }));
  const serve = () => fireEvent.press(screen.getAllByRole('button', { name: 'Served' })[0]!);
  serve();
  wait(UNDO_WINDOW - 1);
  serve();
  wait(1);
  expect(queuedCalls(store)).toHaveLength(1);
  expect(screen.getByLabelText('Order 1')).toBeOnTheScreen();
  wait(UNDO_WINDOW);
  expect(screen.queryByLabelText(/^Order \d/)).toBeNull();
  expect(screen.getByLabelText('Aoi')).toHaveTextContent(/¥1,760/);
});

test('an undone Served is never sent', () => {
  const store = showBoard(ready);
  press('Served');
  press('Undo');
  wait(2 * UNDO_WINDOW);
  expect(screen.getByRole('button', { name: 'Served' })).toBeOnTheScreen();
  screen.unmount();
  expect(queuedCalls(store)).toEqual([]);
});

test.each([
  ['the board', () => screen.unmount()],
  [
    'the app',
    () =>
      act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, tell]) => tell('background'))),
  ],
])('leaving %s sends a held Served at once', (_, leave) => {
  const store = showBoard(ready);
  press('Served');
  leave();
  expect(queuedCalls(store)).toEqual([SERVE]);
});

test('an unsent Served does not bring back an order that was settled elsewhere', () => {
  const store = showBoard(ready);
  press('Served');
  wait(UNDO_WINDOW);
  act(() => deliver(store, boardOf()));
  expect(screen.getByText('Nothing is waiting to be paid.')).toBeOnTheScreen();
});

test('the board says when it has stopped being live', () => {
  const store = showBoard();
  expect(screen.getByText('Live')).toBeOnTheScreen();
  act(() => void store.dispatch(listenerDropped('floor')));
  expect(screen.getByText('Connecting')).toBeOnTheScreen();
  act(() => void store.dispatch(networkChanged(false)));
  expect(screen.getByText('Not live')).toBeOnTheScreen();
});

test('the sum being paid follows another glass being served, and cash that is short is not recorded', () => {
  const first = served(placedOrder());
  const store = showBoard({ ...first, paymentStatus: 'failed', counterRequestedAt: FRIDAY_EVENING });
  expect(screen.getByLabelText('Aoi')).toHaveTextContent(/Payment failed.*Paying at counter/);
  press('Take payment');
  act(() => deliver(store, boardOf(first, served(placedOrder({ number: 2 })))));
  fireEvent.press(screen.getByRole('radio', { name: 'Cash' }));
  fireEvent.changeText(screen.getByLabelText('Amount received'), '500');
  expect(screen.getByRole('button', { name: /Record payment/ })).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Amount received'), '２０００');
  expect(screen.getByRole('button', { name: /Record payment/ })).toBeEnabled();
  expect(screen.getByRole('button', { name: /Record payment/ })).toHaveTextContent(/¥1,760$/);
  expect(screen.getByText('¥240')).toBeOnTheScreen();
});

test('taking payment offers the covers of friends who ordered nothing, unless their heads were counted already', () => {
  const seated = (id: string, seat: string, heads: number, charged: number) => ({
    ...startVisit(
      { id, userId: id, guestName: id, seat, firstVisit: false },
      DEFAULT_SETTINGS,
      FRIDAY_EVENING,
    ),
    covers: { heads, charged },
  });
  const others = [
    seated('ben', 'T1', 1, 0),
    seated('chie', 'T1', 1, 0),
    seated('waived', 'T1', 0, 0),
    seated('dai', 'T2', 1, 0),
  ];
  const store = showBoard(served(placedOrder()));
  const menu = { current: { ...EMPTY_MENU, wares: [draftCover()] } };
  act(() => deliver(store, { menu, floor: byId([seated('aoi', 'T1', 1, 1), ...others]) }));
  press('Take payment');
  expect(screen.getByText(/^No cover charged yet: ben\W+chie$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Add 2 to the bill/ })).toHaveTextContent(/¥1,100$/);
  act(() => deliver(store, { floor: byId([seated('aoi', 'T1', 3, 3), ...others]) }));
  expect(screen.queryByText(/No cover charged/)).toBeNull();
});
