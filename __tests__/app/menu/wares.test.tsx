import { act, fireEvent, screen } from '@testing-library/react-native';
import { draftFlight, draftItem, lineOf } from '../../../dev/harness/wares';
import { withPricing } from '../../../domain/menu/pricing';
import type { Menu, Ware } from '../../../domain/menu/records';
import CartScreen from '../../../src/screens/CartScreen';
import FlightScreen from '../../../src/screens/FlightScreen';
import MenuScreen from '../../../src/screens/MenuScreen';
import type { AppStore } from '../../../src/store';
import { selectMenu } from '../../../src/store/menu/offers';
import { lineAdded } from '../../../src/store/orders/cart';
import { cartLineFor } from '../../../src/store/orders/checkout';
import { addToCart, orderFrom, storeAtBar } from '../../support/menu';
import { deliver, renderScreen } from '../../support/renderScreen';

const changeMenu = (store: AppStore, change: (menu: Menu) => Menu) =>
  act(() => deliver(store, { menu: { current: change(selectMenu(store.getState())) } }));
const sell = (store: AppStore, ...wares: Ware[]) => changeMenu(store, (menu) => ({ ...menu, wares }));
const nextFrame = () => act(() => new Promise(requestAnimationFrame));

test('the Menu has tabs only while the bar sells something beside sake', async () => {
  const store = renderScreen(MenuScreen, { store: storeAtBar({ Akebono: {} }) });
  const edamame = draftItem({ allergensJa: '大豆' });
  sell(store, edamame);
  await nextFrame();
  expect(screen.getAllByRole('tab')).toHaveLength(2);
  fireEvent.press(screen.getByRole('tab', { name: 'Food' }));
  await nextFrame();
  expect(screen.getByRole('button', { name: 'Edamame' })).toHaveTextContent(/Allergens: 大豆¥440$/);

  sell(store, { ...edamame, onMenu: false });
  await nextFrame();
  expect(screen.queryAllByRole('tab')).toEqual([]);
  expect(screen.getByText('Akebono')).toBeOnTheScreen();
});

test('a cart filled before the bar switched its pricing reports no change of price', () => {
  const store = storeAtBar({ Akebono: { items: [{ priceJpy: 818 }] } });
  addToCart(store, 'Akebono', { qty: 4 });
  renderScreen(CartScreen, { store });
  changeMenu(store, (menu) => withPricing(menu, { pricesIncludeTax: true }));
  expect(screen.queryByText(/The price changed/)).toBeNull();
  expect(screen.getByText('¥327')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Place order/ })).toHaveTextContent(/¥3,600/);
});

test('a dish that the bar has deleted can still be taken out of the cart', () => {
  const store = storeAtBar({});
  const edamame = draftItem();
  sell(store, edamame);
  store.dispatch(lineAdded(cartLineFor(selectMenu(store.getState()), lineOf(edamame))!));
  renderScreen(CartScreen, { store });
  sell(store);
  fireEvent.press(screen.getByRole('button', { name: 'Remove Something no longer sold' }));
  expect(store.getState().cart.lines).toEqual([]);
});

test('a flight that is still being poured shows its sakes in order, with no stars to give yet', () => {
  const store = storeAtBar({ Akebono: {}, Botan: { polishingRatio: 70 } });
  const flight = draftFlight({ sakeIds: ['Botan', 'Akebono'] });
  sell(store, flight);
  const order = orderFrom(store, {
    orderId: 'one',
    lines: [lineOf(flight)],
    note: '',
    expectedTotalJpy: 1650,
  });
  deliver(store, { orders: { one: order }, journal: {} });
  renderScreen(FlightScreen, { store, params: { orderId: 'one' } });
  expect(screen.getAllByText(/%$/).map(({ props }) => props.children)).toEqual(['70%', '55%']);
  expect(screen.getAllByRole('radio')).toHaveLength(2);
});
