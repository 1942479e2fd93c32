import { openBar, type Bar, type Member } from '../../../dev/harness';
import { cartOf, paymentFor, servingsLeft, verdictOf } from '../../../dev/harness/service';
import type { MenuItem } from '../../../domain/menu/records';
import { japanInstant } from '../../../domain/time';

let bar: Bar;
let staff: Member;
let guest: Member;
let item: MenuItem;

const at = (time: string) => bar.setClock(japanInstant('2027-01-08', time), { frozen: true });
const walkIn = async (served = false) =>
  (await staff.ok('placeWalkInOrder', { ...cartOf(item), seat: 'Table', served })).order;
const ontoTab = (holderId: string) => staff.call('placeTabOrder', { ...cartOf(item), holderId });

beforeAll(async () => {
  const weeklyHours = Array(7).fill({ opens: '17:00', closes: '23:00' });
  bar = await openBar({ settings: { seats: ['Table'], weeklyHours, lastOrdersMinutes: 30 } });
  staff = await bar.member('staff');
});
beforeEach(async () => {
  at('19:00');
  [guest, { item }] = await Promise.all([bar.member(), bar.addSake()]);
  await bar.seat(guest, 'Table');
});
afterAll(() => bar.close());

test('a spoken glass, already served, reaches an app guest’s bill and journal once, however often it is sent', async () => {
  const request = { ...cartOf(item), holderId: guest.userId, served: true };
  const { order } = await staff.ok('placeTabOrder', request);
  expect(await staff.ok('placeTabOrder', request)).toEqual({ order, repeated: true });
  expect(order).toMatchObject({
    userId: guest.userId,
    walkIn: false,
    spoken: true,
    status: 'served',
    open: true,
  });
  expect(await bar.db.get('tastings', `${guest.userId}_${item.sakeId}`)).toBeDefined();
  expect(await servingsLeft(bar, item)).toBe(9);
});

test('staff see a seated guest’s visits and glasses, never a rating or a scan, and nothing once they have left', async () => {
  const { sakeId } = item;
  const holderId = guest.userId;
  const { order } = await staff.ok('placeTabOrder', { ...cartOf(item), holderId, served: true });
  await guest.ok('logScan', { sakeId, scannedAt: null });
  expect(await staff.ok('guestRecord', { holderId })).toEqual({
    visits: expect.any(Number),
    glasses: [{ id: expect.any(String), sakeId, businessDay: '2027-01-08' }],
  });
  await staff.ok('recordPayment', paymentFor([order]));
  await guest.ok('checkOut', { visitId: order.visitId });
  expect(verdictOf(await staff.call('guestRecord', { holderId }))).toBe('tab_closed');
});

test('of two walk-in parties at one table, the one that is named is billed', async () => {
  for (const { visitId } of [await walkIn(), await walkIn()])
    expect(await ontoTab(visitId)).toMatchObject({ result: { order: { visitId } } });
});

test('a tab that has been paid and left takes no more orders', async () => {
  const order = await walkIn(true);
  await staff.ok('recordPayment', paymentFor([order]));
  expect(verdictOf(await ontoTab(order.visitId))).toBe('tab_closed');
});

test('last orders stop guests, even one who checks in again after closing, and never the staff', async () => {
  const ownOrder = async () => verdictOf(await guest.call('placeOrder', cartOf(item)));
  at('22:29');
  expect(await ownOrder()).toBe('ok');
  at('22:30');
  expect([await ownOrder(), verdictOf(await ontoTab(guest.userId))]).toEqual(['past_last_orders', 'ok']);
  at('23:10');
  expect(verdictOf(await ontoTab(guest.userId))).toBe('ok');
  await bar.seat(guest, 'Table');
  expect(await ownOrder()).toBe('past_last_orders');
});

test('a new party pays the cover for each head, with its first order only', async () => {
  const cover = { nameJa: 'お通し', nameEn: '', descriptionJa: '', descriptionEn: '', priceJpy: 500 };
  await (await bar.member('admin')).ok('saveCover', { ...cover, onMenu: true });
  const request = { ...cartOf(item), seat: 'Table', heads: 3, expectedTotalJpy: 2530 };
  const { order } = await staff.ok('placeWalkInOrder', request);
  expect(await ontoTab(order.visitId)).toMatchObject({ result: { order: { totalJpy: 880 } } });
});
