import { act, fireEvent, screen } from '@testing-library/react-native';
import { SakeRow } from '../../../src/components/catalogue/SakeRow';
import MenuScreen from '../../../src/screens/MenuScreen';
import { selectMenu } from '../../../src/store/menu/offers';
import { addToCart, changeItem, storeAtBar } from '../../support/menu';
import { deliver, renderScreen } from '../../support/renderScreen';

jest.mock('../../../src/components/catalogue/SakeRow', () => ({
  SakeRow: jest.fn(jest.requireActual('../../../src/components/catalogue/SakeRow').SakeRow),
}));

async function openMenu() {
  const store = storeAtBar({
    Akebono: { designation: 'junmai_ginjo', items: [{ priceJpy: 900 }] },
    Botan: { designation: 'ginjo', sweetDry: 5, items: [{ priceJpy: 700 }] },
    Chidori: {
      designation: 'junmai',
      sweetDry: 2,
      temperatures: ['hanabie', 'nurukan'],
      items: [{ stockServings: 0 }, { servingMl: 180, priceJpy: 1500 }],
    },
  });
  renderScreen(MenuScreen, { store });
  // The list finishes laying itself out on the next frame.
  await act(() => new Promise(requestAnimationFrame));
  return store;
}

const press = (role: 'button' | 'radio', name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

const initials = () =>
  screen
    .getAllByText(/^(Akebono|Botan|Chidori)$/)
    .map(({ props }) => props.children[0])
    .join('');

test.each([
  [9, '9 left'],
  [0, 'Sold out'],
])('a sale that leaves %d redraws exactly one row', async (stockServings, words) => {
  const store = await openMenu();
  jest.mocked(SakeRow).mockClear();
  act(() => changeItem(store, 'Botan', { stockServings }));
  expect(jest.mocked(SakeRow).mock.calls.map(([{ sake }]) => sake.id)).toEqual(['Botan']);
  expect(screen.getByRole('button', { name: 'Botan' })).toHaveTextContent(words, { exact: false });
});

test('a sake that sells out cannot be added, and sinks only when the list is next arranged', async () => {
  const store = await openMenu();
  act(() => changeItem(store, 'Akebono', { stockServings: 0 }));
  expect(screen.getByRole('button', { name: 'Add Akebono' })).toBeDisabled();
  expect(initials()).toBe('ABC');
  await press('radio', 'Junmai');
  expect(initials()).toBe('CA');
});

test('the junmai pill includes junmai ginjo', async () => {
  await openMenu();
  await press('radio', 'Junmai');
  expect(initials()).toBe('AC');
});

test.each([
  ['Lowest price', 'BCA'],
  ['Highest price', 'ACB'],
  ['Sweetest first', 'CBA'],
  ['Driest first', 'BCA'],
])('%s gives %s, with what is not recorded last', async (sort, order) => {
  await openMenu();
  await press('button', /Sort by/);
  await press('radio', sort);
  expect(initials()).toBe(order);
});

test('the sheet starts on a size that is left, explains the temperature and prices with tax', async () => {
  const store = await openMenu();
  await press('button', 'Add Chidori');
  expect(screen.getByRole('radio', { name: /90 ml/ })).toBeDisabled();
  await press('radio', /Nurukan/);
  expect(screen.getByText(/Lukewarm/)).toBeOnTheScreen();
  await press('button', 'Add to cart');
  expect(store.getState().cart.lines).toMatchObject([{ servingMl: 180, qty: 1, temperature: 'nurukan' }]);
  expect(screen.getByRole('button', { name: /View cart \(1 glass\)/ })).toHaveTextContent(/¥1,650/);
});

test('a sixth of the same glass is refused in words', async () => {
  const store = await openMenu();
  act(() => void addToCart(store, 'Botan', { qty: 5 }));
  await press('button', 'Add Botan');
  expect(screen.getByText(/up to 5 of the same thing, and your cart has 5/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
});

test('a row shows a house pick, what is new, a word of flavour and the rating', async () => {
  const store = await openMenu();
  const menu = JSON.parse(JSON.stringify(selectMenu(store.getState())));
  Object.assign(menu.offers.Botan, { housePick: true, listedAt: Date.now() });
  act(() =>
    deliver(store, {
      menu: { current: menu },
      scores: {
        pack: {
          sakes: {
            Botan: { ratingAvg: 4.5, ratingCount: 2, spread: [0, 0, 0, 1, 1], words: {}, revision: 0 },
          },
        },
      },
    }),
  );
  expect(screen.getByRole('button', { name: /¥770/ })).toHaveTextContent(/House pickNewDry.*4\.5\(2\)/);
  expect(screen.getAllByText(/House pick|New/)).toHaveLength(2);
});
