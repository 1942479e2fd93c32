import notifee from '@notifee/react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { User } from '../../../domain/account/records';
import { DEFAULT_SETTINGS } from '../../../domain/bar/records';
import { byId } from '../../../domain/lists';
import { cancelled } from '../../../domain/orders/transitions';
import type { Adjustment } from '../../../domain/till/records';
import { withLineCut } from '../../../domain/till/reductions';
import { japanInstant, MINUTE } from '../../../domain/time';
import CartScreen from '../../../src/screens/CartScreen';
import HomeScreen from '../../../src/screens/HomeScreen';
import { keepNotifying } from '../../../src/store/notices/notifications';
import { addToCart, storeAtBar } from '../../support/menu';
import { placedOrder } from '../../support/orders';
import { deliver, renderScreen, USER_ID } from '../../support/renderScreen';

jest.mock('../../../src/api/operations', () => ({ sendRequest: () => new Promise(() => undefined) }));

beforeEach(() => jest.useFakeTimers({ now: japanInstant('2027-01-08', '22:14') }));

const wait = (minutes: number) => act(() => jest.advanceTimersByTimeAsync(minutes * MINUTE));

function barClosingAt23() {
  const store = storeAtBar({ Kawakaze: {} });
  const weeklyHours = Array(7).fill({ opens: '17:00', closes: '23:00' });
  deliver(store, {
    settings: { current: { ...DEFAULT_SETTINGS, weeklyHours, lastOrdersMinutes: 30 } },
    profile: { [USER_ID]: { id: USER_ID, locale: 'en', notifyOrders: true } as User },
  });
  return store;
}

test('an order that the bar cancels stays on Home with its reason, until it is dismissed', () => {
  const store = renderScreen(HomeScreen, { store: barClosingAt23() });
  const orders = [
    cancelled(placedOrder(), 'We’ve run out', Date.now()),
    cancelled(placedOrder({ number: 2 }), null, Date.now()),
  ];
  act(() => deliver(store, { orders: byId(orders) }));
  expect(screen.getByText(/was cancelled/)).toHaveTextContent('Order 1 was cancelled');
  expect(screen.getByText('Reason: We’ve run out')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  expect(screen.queryByText(/was cancelled/)).toBeNull();
});

test('a line that the bar takes off is told on Home too, with its reason', () => {
  const order = placedOrder({ qty: 4 });
  const cut = withLineCut(order, { lineId: order.lines[0]!.id, qty: 1 }, { reason: 'Corked' } as Adjustment);
  const store = renderScreen(HomeScreen, { store: barClosingAt23() });
  act(() => deliver(store, { orders: byId([cut.order]) }));
  for (const words of ['Part of order 1 was cancelled', 'Kawakaze × 3', 'Reason: Corked'])
    expect(screen.getByText(words)).toBeOnTheScreen();
});

test('a seated guest is told of last orders a quarter of an hour ahead, once', async () => {
  const stop = keepNotifying(renderScreen(HomeScreen, { store: barClosingAt23() }));
  expect(screen.queryByText(/Last orders/)).toBeNull();
  await wait(3);
  expect(screen.getByText('Last orders are at 22:30')).toBeOnTheScreen();
  expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([
    [{ title: 'Last orders are at 22:30' }],
  ]);
  stop();
});

test.each([
  ['calledOff', '“Tasting” has been called off', /“Tasting” on Fri 8 Jan.*called off/],
  ['moved', '“Tasting” has moved to another day', /“Tasting” has moved to Fri 8 Jan/],
])(
  'an event that is %s notifies a guest who was coming, and stays on Home until its day is over',
  async (kind, title, note) => {
    const store = renderScreen(HomeScreen, { store: barClosingAt23() });
    const stop = keepNotifying(store);
    const hear = (...dates: string[]) => {
      const eventChanges = dates.map((date) => ({ id: date, titleJa: '', titleEn: 'Tasting', kind, date }));
      const profile = { id: USER_ID, locale: 'en', notifyOrders: true, eventChanges } as User;
      return act(async () => deliver(store, { profile: { [USER_ID]: profile } }));
    };
    await hear('2027-01-07');
    jest.mocked(notifee.displayNotification).mockClear();
    await hear('2027-01-07', '2027-01-08');
    expect(screen.getByText(/“Tasting”/)).toHaveTextContent(note);
    expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([[{ title }]]);
    stop();
  },
);

test('at last orders the cart stops, and says why', async () => {
  const store = barClosingAt23();
  addToCart(store, 'Kawakaze');
  renderScreen(CartScreen, { store });
  await wait(15);
  expect(screen.getByRole('button', { name: /Place order/ })).toBeEnabled();
  await wait(1);
  expect(screen.getByRole('button', { name: /Place order/ })).toBeDisabled();
  expect(screen.getByText(/Last orders have been taken/)).toBeOnTheScreen();
});
