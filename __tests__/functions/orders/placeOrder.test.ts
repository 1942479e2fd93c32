import { openBar, type Bar, type Member } from '../../../dev/harness';
import { cartOf, place, servingsLeft, verdictOf } from '../../../dev/harness/service';
import { japanInstant } from '../../../domain/time';
import { adjustStock } from '../../../functions/src/menu/stock';
import { placeOrder } from '../../../functions/src/orders/place';
import { advanceOrder } from '../../../functions/src/orders/transitions';
import { instanceOn } from '../../support/gateway';

let bar: Bar;
let staff: Member;
let guest: Member;

beforeAll(async () => {
  bar = await openBar();
  [staff, guest] = await Promise.all([bar.member('staff'), bar.member()]);
});
beforeEach(() => bar.seat(guest));
afterAll(() => bar.close());

test('an order is priced by the server, and keeps its names, temperature and note', async () => {
  const { item } = await bar.addSake({ nameJa: '川風', reading: 'かわかぜ', temperatures: ['nurukan'] });
  const cart = cartOf([item, 2]);
  const lines = cart.lines.map((line) => ({ ...line, temperature: 'nurukan' as const }));
  const { order } = await guest.ok('placeOrder', { ...cart, lines, note: 'Two cups' });

  expect(order).toMatchObject({
    status: 'in_preparation',
    subtotalJpy: 1600,
    taxRatePercent: 10,
    taxJpy: 160,
    totalJpy: 1760,
    note: 'Two cups',
    lines: [{ nameSnapshot: { nameJa: '川風', nameEn: 'Kawakaze' }, temperature: 'nurukan', qty: 2 }],
  });
  expect(await bar.db.get('orders', order.id)).toEqual(order);
  expect(await servingsLeft(bar, item)).toBe(8);
});

test('an order sent again, even changed and after the visit, is one order, one number and one deduction', async () => {
  const { item } = await bar.addSake();
  const order = await place(guest, item);
  await guest.ok('checkOut', { visitId: order.visitId });

  expect(await guest.ok('placeOrder', { ...cartOf([item, 3]), orderId: order.id })).toEqual({
    order,
    repeated: true,
  });
  expect(await servingsLeft(bar, item)).toBe(9);
  await bar.seat(guest);
  expect((await place(guest, item)).number).toBe(order.number + 1);
});

test("someone else's order id reveals nothing", async () => {
  const [{ item }, other] = await Promise.all([bar.addSake(), bar.member()]);
  const [{ id: orderId }] = await Promise.all([place(guest, item), bar.seat(other)]);
  expect(await other.call('placeOrder', { ...cartOf(item), orderId })).toEqual({
    ok: false,
    refusal: { code: 'forbidden' },
  });
});

test('two lines of 2 against a stock of 3 are refused whole, naming only what is short', async () => {
  const [scarce, plenty] = await Promise.all([
    bar.addSake({ items: [{ stockServings: 3 }] }),
    bar.addSake({ nameJa: '川風' }),
  ]);
  expect(
    await guest.call('placeOrder', cartOf(plenty.item, [scarce.item, 2], [scarce.item, 2])),
  ).toMatchObject({
    refusal: {
      code: 'sold_out',
      details: { namesJa: '雪灯 生酒 90 ml', namesEn: 'Yukiakari Nama 90 ml', menuItemIds: scarce.item.id },
    },
  });
  expect([await servingsLeft(bar, scarce.item), await servingsLeft(bar, plenty.item)]).toEqual([3, 10]);
});

test('what is off the menu, mispriced, malformed or not offered is refused, and takes no stock', async () => {
  const [{ item }, cellared] = await Promise.all([bar.addSake(), bar.addSake({ onMenu: false })]);
  const warm = cartOf(item).lines.map((line) => ({ ...line, temperature: 'atsukan' as const }));
  const refused = [
    [cartOf(item, cellared.item), 'sold_out'],
    [cartOf({ ...cellared.item, sakeId: item.sakeId }), 'sold_out'],
    [cartOf({ ...item, sakeId: 'constructor' }), 'not_found'],
    [cartOf({ ...item, priceJpy: 700 }), 'price_changed'],
    [{ ...cartOf(item), lines: warm }, 'temperature_unavailable'],
    [cartOf([item, 6]), 'invalid_input'],
    [cartOf(), 'invalid_input'],
  ] as const;
  for (const [cart, code] of refused) expect(verdictOf(await guest.call('placeOrder', cart))).toBe(code);
  expect(await servingsLeft(bar, item)).toBe(10);
});

test('the bar’s usual temperatures serve for a sake that lists none, and for no other', async () => {
  await bar.setSettings({ temperatures: ['hanabie', 'atsukan'] });
  const orderHot = async (temperatures: 'yukibie'[]) => {
    const cart = cartOf((await bar.addSake({ temperatures })).item);
    const lines = cart.lines.map((line) => ({ ...line, temperature: 'atsukan' as const }));
    return verdictOf(await guest.call('placeOrder', { ...cart, lines }));
  };
  expect([await orderHot([]), await orderHot(['yukibie'])]).toEqual(['ok', 'temperature_unavailable']);
});

test('ordering, marking Ready and adjusting stock each wait for one round of reads', async () => {
  const { item } = await bar.addSake();
  const [cart, server] = [cartOf(item), instanceOn(bar)];
  const bartender = { userId: staff.userId, role: 'staff' } as const;
  const delivery = { editId: 'delivery', sakeId: item.sakeId, menuItemId: item.id, delta: 1, expected: null };
  const rounds = jest.spyOn(bar.firestore, 'getAll');

  await placeOrder(cart, { userId: guest.userId, role: 'guest' }, server);
  await advanceOrder({ orderId: cart.orderId, to: 'ready' }, bartender, server);
  await adjustStock(delivery, bartender, server);
  expect(rounds).toHaveBeenCalledTimes(3);
});

test('a pause stops guests until it is lifted, but not staff', async () => {
  const { item } = await bar.addSake();
  await staff.ok('pauseOrdering', { paused: true });
  expect(verdictOf(await guest.call('placeOrder', cartOf(item)))).toBe('ordering_paused');
  expect(verdictOf(await staff.call('placeWalkInOrder', { ...cartOf(item), seat: null }))).toBe('ok');
  await staff.ok('pauseOrdering', { paused: false });
  expect(verdictOf(await guest.call('placeOrder', cartOf(item)))).toBe('ok');
});

test('a visit takes no order from the moment that it ends', async () => {
  const [{ item }, { endsAt }] = await Promise.all([bar.addSake(), bar.seat(guest)]);
  bar.setClock(endsAt, { frozen: true });
  expect(verdictOf(await guest.call('placeOrder', cartOf(item)))).toBe('no_visit');
});

test('numbers run on past midnight, and start again at the cut-off', async () => {
  const { item } = await bar.addSake();
  const numbers: string[] = [];
  for (const moment of ['2026-01-31 23:59', '2026-02-01 00:01', '2026-02-01 04:59', '2026-02-01 05:00']) {
    bar.setClock(japanInstant(moment.slice(0, 10), moment.slice(11)), { frozen: true });
    const { businessDay, number } = await place(guest, item);
    numbers.push(`${businessDay} #${number}`);
  }
  expect(numbers).toEqual(['2026-01-31 #1', '2026-01-31 #2', '2026-01-31 #3', '2026-02-01 #1']);
});

test('a guest can wait for 100 glasses and no more, until some are served', async () => {
  const [thirsty, { item }] = await Promise.all([bar.member(), bar.addSake({ stockMl: 20_000 })]);
  await bar.seat(thirsty);
  const first = await place(thirsty, ...Array(19).fill([item, 5]));
  await place(thirsty, [item, 5]);
  expect(verdictOf(await thirsty.call('placeOrder', cartOf(item)))).toBe('too_much_unserved');
  await staff.ok('serveAtOnce', { orderId: first.id });
  expect(verdictOf(await thirsty.call('placeOrder', cartOf(item)))).toBe('ok');
});
