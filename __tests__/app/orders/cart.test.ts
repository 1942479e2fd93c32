import type { InputOf } from '../../../domain/operations';
import type { Order } from '../../../domain/orders/records';
import { sendRequest } from '../../../src/api/operations';
import { noteChanged, quantityChanged, reorderOf, temperatureChanged } from '../../../src/store/orders/cart';
import { placeCart, refillCart, selectCartTotals } from '../../../src/store/orders/checkout';
import { selectOrders } from '../../../src/store/orders/ownOrders';
import { addToCart, orderFrom, storeAtBar } from '../../support/menu';
import { deliver } from '../../support/renderScreen';

jest.mock('../../../src/api/operations');

/** A phone, and a till that decides by the server's rules but whose replies can go missing. */
function evening() {
  const store = storeAtBar({ Kawakaze: { temperatures: ['hanabie', 'nurukan'] }, Sasanaki: {} });
  const orders: Order[] = [];

  function take(request: InputOf<'placeOrder'>) {
    const first = orders.find(({ id }) => id === request.orderId);
    if (first) return { order: first, repeated: true };
    const order = orderFrom(store, request, orders.length + 1);
    orders.push(order);
    return { order, repeated: false };
  }

  function place(reply: 'arrives' | 'lost' = 'arrives') {
    jest.mocked(sendRequest).mockImplementation(async (name, input) => {
      const result = name === 'placeOrder' && take(input as InputOf<'placeOrder'>);
      if (!result || reply === 'lost') return { ok: false, refusal: { code: 'timeout' } };
      return { ok: true, result, serverTime: Date.now() };
    });
    const state = store.getState();
    return store.dispatch(
      placeCart({ note: state.cart.note, expectedTotalJpy: selectCartTotals(state).totalJpy }),
    );
  }

  return { store, orders, place, cart: () => store.getState().cart };
}

test('a placed order empties the cart and shows at once, and the next order is a new one', async () => {
  const { store, orders, place, cart } = evening();
  addToCart(store, 'Kawakaze');
  store.dispatch(noteChanged('Two cups'));
  await place();
  expect(cart()).toMatchObject({ lines: [], note: '', placed: { number: 1, changedSince: false } });
  expect(selectOrders(store.getState())).toMatchObject([{ number: 1, note: 'Two cups' }]);

  addToCart(store, 'Kawakaze');
  await place();
  expect(orders.map(({ number }) => number)).toEqual([1, 2]);
});

test('a lost reply keeps the cart, and trying again finds the same order', async () => {
  const { store, orders, place, cart } = evening();
  const line = addToCart(store, 'Kawakaze');
  await place('lost');
  expect(cart().lines).toEqual([line]);

  await place();
  expect(orders).toHaveLength(1);
  expect(cart()).toMatchObject({ lines: [], placed: { changedSince: false } });
});

test('a double tap makes one order', async () => {
  const { store, orders, place } = evening();
  addToCart(store, 'Kawakaze');
  await Promise.all([place(), place()]);
  expect(orders).toHaveLength(1);
});

test('a cart changed after a lost reply keeps what was not ordered, for a second order', async () => {
  const { store, orders, place, cart } = evening();
  addToCart(store, 'Kawakaze', { qty: 2 });
  await place('lost');
  const extras = [addToCart(store, 'Kawakaze'), addToCart(store, 'Sasanaki')];

  await place();
  expect(orders).toHaveLength(1);
  expect(cart()).toMatchObject({ lines: extras, placed: { number: 1, changedSince: true } });

  await place();
  expect(reorderOf(orders[1]!)).toEqual(extras);
});

test('fewer glasses in the cart than were ordered still counts as a change', async () => {
  const { store, place, cart } = evening();
  const line = addToCart(store, 'Kawakaze', { qty: 3 });
  await place('lost');
  store.dispatch(quantityChanged({ line, qty: 1 }));
  await place();
  expect(cart()).toMatchObject({ lines: [], placed: { changedSince: true } });
});

test('an order that arrives by its feed leaves the cart, so the same again is really ordered', async () => {
  const { store, orders, place, cart } = evening();
  addToCart(store, 'Kawakaze');
  await place('lost');
  deliver(store, { orders: { [orders[0]!.id]: orders[0]! } });
  expect(cart().lines).toEqual([]);

  addToCart(store, 'Kawakaze');
  await place();
  expect(orders).toHaveLength(2);
});

test('asking twice to order again does not double the cart', async () => {
  const { store, orders, place, cart } = evening();
  const line = addToCart(store, 'Kawakaze', { qty: 2, temperature: 'nurukan' });
  await place();
  store.dispatch(refillCart(orders[0]!));
  store.dispatch(refillCart(orders[0]!));
  expect(cart().lines).toEqual([line]);
});

test.each([
  { chilled: 2, left: [{ temperature: 'nurukan', qty: 5 }] },
  {
    chilled: 3,
    left: [
      { temperature: 'nurukan', qty: 5 },
      { temperature: 'hanabie', qty: 1 },
    ],
  },
])('warming $chilled chilled glasses beside three warm ones loses none', ({ chilled, left }) => {
  const { store, cart } = evening();
  addToCart(store, 'Kawakaze', { qty: 3, temperature: 'nurukan' });
  const line = addToCart(store, 'Kawakaze', { qty: chilled, temperature: 'hanabie' });
  store.dispatch(temperatureChanged({ line, to: 'nurukan' }));
  expect(cart().lines).toMatchObject(left);
});
