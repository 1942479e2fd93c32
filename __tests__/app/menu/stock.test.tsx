import { act, fireEvent, screen } from '@testing-library/react-native';
import { draftBrewery, draftSake } from '../../../dev/harness/sakes';
import { breweryFrom, sakeFrom } from '../../../domain/catalogue/drafts';
import { byId } from '../../../domain/lists';
import { EMPTY_MENU } from '../../../domain/menu/records';
import { withStock } from '../../../domain/menu/stock';
import { cancelled } from '../../../domain/orders/transitions';
import { sendRequest } from '../../../src/api/operations';
import { AlertStrips } from '../../../src/components/notices/AlertStrips';
import StockScreen from '../../../src/screens/staff/StockScreen';
import { FRIDAY_EVENING, offerIn, placedOrder } from '../../support/orders';
import { memberStore, renderScreen } from '../../support/renderScreen';

jest.mock('../../../src/api/operations');

beforeEach(() => {
  jest.useFakeTimers({ now: FRIDAY_EVENING });
  jest.mocked(sendRequest).mockReset().mockResolvedValue({ ok: true, result: [], serverTime: Date.now() });
});

const twoGlasses = placedOrder({ qty: 2 });

function storeWith(left: number, feeds: Parameters<typeof memberStore>[0] = {}) {
  const brewery = breweryFrom(draftBrewery({ nameEn: 'Kitayama' }), 'pack');
  const sakes = (
    [
      { id: 'kawakaze', designation: 'junmai' },
      { id: 'twin', designation: 'ginjo' },
    ] as const
  ).map((fields) => sakeFrom(draftSake({ breweryId: brewery.id, nameEn: 'Kawakaze', ...fields }), 'pack'));
  const catalogue = { pack: { sakes, breweries: [brewery] } };
  const menu = { current: { ...EMPTY_MENU, offers: { kawakaze: withStock(offerIn([90]), '90', left) } } };
  return memberStore({ catalogue, menu, cellar: {}, board: {}, floor: {}, ...feeds }, 'staff');
}

const press = (role: 'button' | 'switch', name: RegExp) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

test('two sakes of one name are told apart by designation and brewery', () => {
  renderScreen(StockScreen, { store: storeWith(5) });
  expect(screen.getByText(/^Junmai.*Kitayama/)).toBeOnTheScreen();
  expect(screen.getByText(/^Ginjo.*Kitayama/)).toBeOnTheScreen();
});

test('whoever counts a bottle is told how much of it is ordered already', async () => {
  renderScreen(StockScreen, { store: storeWith(5, { board: byId([twoGlasses]) }) });
  await press('button', /Count Kawakaze/);
  expect(screen.getByText(/^180 ml is ordered and not yet poured/)).toBeOnTheScreen();
});

describe('a guest’s cancellation', () => {
  const cancellations = byId([cancelled(twoGlasses, null, FRIDAY_EVENING)]);

  test('that puts a sold-out sake back on sale has staff say whether it is there', async () => {
    renderScreen(AlertStrips, { store: storeWith(2, { cancellations }) });
    await press('button', /cancelled order 1/);
    await press('switch', /Mark Kawakaze as sold out/);
    expect(screen.getByText(/stock 2 → 0/)).toBeOnTheScreen();
    await press('button', /Done/);
    expect(jest.mocked(sendRequest).mock.calls[0]!.slice(0, 2)).toEqual([
      'markSoldOut',
      { soldOutIds: ['kawakaze'] },
    ]);
    expect(screen.queryByText(/cancelled order 1/)).toBeNull();
  });

  test('of a sake that never ran out asks nothing', async () => {
    renderScreen(AlertStrips, { store: storeWith(3, { cancellations }) });
    await press('button', /cancelled order 1/);
    expect(screen.queryByText(/order 1/)).toBeNull();
  });
});
