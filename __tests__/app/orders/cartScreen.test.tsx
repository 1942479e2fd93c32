import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Refusal } from '../../../domain/refusal';
import { sendRequest } from '../../../src/api/operations';
import CartScreen from '../../../src/screens/CartScreen';
import { selectMenu } from '../../../src/store/menu/offers';
import { orderIdChosen } from '../../../src/store/orders/cart';
import { networkChanged } from '../../../src/store/sync/device';
import { addToCart, changeItem, storeAtBar } from '../../support/menu';
import { placedOrder } from '../../support/orders';
import { deliver, renderScreen } from '../../support/renderScreen';

jest.mock('../../../src/api/operations');

function openCart(refusal: Refusal = { code: 'timeout' }) {
  jest.mocked(sendRequest).mockReset().mockResolvedValue({ ok: false, refusal });
  const store = storeAtBar({ Kawakaze: {} });
  addToCart(store, 'Kawakaze', { qty: 2 });
  return renderScreen(CartScreen, { store });
}

const orderButton = () => screen.getByRole('button', { name: /Place order/ });
const place = () => act(async () => fireEvent.press(orderButton()));

test('a new price is pointed out, and the total sent is the one on the screen', async () => {
  const store = openCart();
  act(() => changeItem(store, 'Kawakaze', { priceJpy: 900 }));
  expect(screen.getByText('The price changed from ¥880 to ¥990, tax included.')).toBeVisible();
  expect(orderButton()).toHaveTextContent(/¥1,980/);

  await place();
  expect(sendRequest).toHaveBeenCalledWith(
    'placeOrder',
    expect.objectContaining({ expectedTotalJpy: 1980 }),
    expect.any(Number),
  );
});

test('low stock warns and does not cap the quantity', () => {
  const store = openCart();
  act(() => changeItem(store, 'Kawakaze', { stockServings: 1 }));
  fireEvent.press(screen.getByRole('button', { name: 'One more: Kawakaze' }));
  expect(screen.getByText(/Only 1 left/)).toBeVisible();
  expect(orderButton()).toHaveTextContent(/¥2,640/);
  expect(orderButton()).toBeEnabled();
});

test('a refusal names the sake and keeps the cart, and goes once the cart is edited', async () => {
  openCart({ code: 'sold_out', details: { namesEn: 'Kawakaze 90 ml' } });
  fireEvent.changeText(screen.getByLabelText(/Note for the bar/), 'Two cups');
  await place();
  expect(screen.getByRole('alert')).toHaveTextContent(/Kawakaze 90 ml/);
  expect(orderButton()).toHaveTextContent(/¥1,760/);
  expect(screen.getByDisplayValue('Two cups')).toBeVisible();

  fireEvent.press(screen.getByRole('button', { name: 'One fewer: Kawakaze' }));
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a note that is too long is kept as typed and not sent', async () => {
  openCart();
  fireEvent.changeText(screen.getByLabelText(/Note for the bar/), '酒'.repeat(101));
  await place();
  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 100 characters');
  expect(screen.getByDisplayValue('酒'.repeat(101))).toBeVisible();
  expect(sendRequest).not.toHaveBeenCalled();
});

test('an earlier order that turns out to have arrived is announced above what is left', () => {
  const store = openCart();
  const earlier = placedOrder({ number: 7 });
  act(() => {
    store.dispatch(orderIdChosen(earlier.id));
    deliver(store, { orders: { [earlier.id]: earlier } });
  });
  expect(screen.getByText(/Order 7 had already reached the bar/)).toBeVisible();
  expect(orderButton()).toHaveTextContent(/¥1,760/);
});

test('ordering waits while offline or paused, and leads to check-in without a visit', () => {
  const store = openCart();
  act(() => void store.dispatch(networkChanged(false)));
  expect(orderButton()).toBeDisabled();
  act(() => void store.dispatch(networkChanged(true)));
  expect(orderButton()).toBeEnabled();

  act(() => deliver(store, { menu: { current: { ...selectMenu(store.getState()), orderingPaused: true } } }));
  expect(orderButton()).toBeDisabled();

  act(() => deliver(store, { visit: {} }));
  expect(screen.getByRole('button', { name: 'Check in to order' })).toBeEnabled();
});

test('removing the last line leads back to the menu', () => {
  openCart();
  fireEvent.press(screen.getByRole('button', { name: 'Remove Kawakaze' }));
  expect(screen.getByRole('button', { name: 'Open menu' })).toBeVisible();
});
