import { openBar, type Bar, type Member } from '../../../dev/harness';
import { paymentFor, place, serve, servingsLeft, verdictOf } from '../../../dev/harness/service';
import type { MenuItem } from '../../../domain/menu/records';
import type { Order } from '../../../domain/orders/records';
import { DAY, japanInstant } from '../../../domain/time';

const NOW = japanInstant('2027-01-08', '19:00');

let bar: Bar;
let staff: Member;
let admin: Member;
let guest: Member;
let item: MenuItem;
let order: Order;

const stored = async ({ id } = order) => (await bar.db.get('orders', id))!;
const refund = (by: Member) => by.call('refund', { orderId: order.id, reason: 'Wrong sake' }).then(verdictOf);

beforeAll(async () => {
  bar = await openBar();
  [staff, admin] = await Promise.all([bar.member('staff'), bar.member('admin')]);
});
beforeEach(async () => {
  bar.setGateway('none');
  bar.setClock(NOW, { frozen: true });
  [guest, { item }] = await Promise.all([bar.member(), bar.addSake(), bar.setSettings({ name: '升や' })]);
  await bar.seat(guest);
  order = await serve(staff, await place(guest, item));
});
afterAll(() => bar.close());

test('with no gateway, paying never answers paid, and the guest is sent to the counter', async () => {
  expect(await guest.ok('paymentOptions', {})).toEqual({ inApp: false });
  expect(await guest.ok('pay', { orderId: order.id })).toEqual({ status: 'failed', reason: 'no_gateway' });
  await guest.ok('payAtCounter', { orderIds: [order.id] });
  expect(await stored()).toMatchObject({ paymentStatus: 'unpaid', receipt: null, counterRequestedAt: NOW });
});

test('a declined payment fails the order, and can be tried again', async () => {
  bar.setGateway('decline');
  expect(await guest.ok('paymentOptions', {})).toEqual({ inApp: true });
  expect(await guest.ok('pay', { orderId: order.id })).toEqual({ status: 'failed', reason: 'declined' });
  expect(await stored()).toMatchObject({ paymentStatus: 'failed', receipt: null, open: true });

  bar.setGateway('approve');
  expect(await guest.ok('pay', { orderId: order.id })).toEqual({ status: 'paid' });
  expect(await stored()).toMatchObject({
    paymentStatus: 'paid',
    open: false,
    receipt: { method: 'gateway', by: null },
  });
});

test("only the guest's own served order can be paid", async () => {
  bar.setGateway('approve');
  const [{ id: waiting }, other] = await Promise.all([place(guest, item), bar.member()]);
  expect(verdictOf(await guest.call('pay', { orderId: waiting }))).toBe('order_not_served');
  expect(verdictOf(await other.call('pay', { orderId: order.id }))).toBe('not_found');
  expect(verdictOf(await other.call('payAtCounter', { orderIds: [order.id] }))).toBe('not_found');
  expect(verdictOf(await guest.call('recordPayment', paymentFor([order])))).toBe('forbidden');

  await staff.ok('writeOff', { orderId: order.id, reason: 'Left' });
  expect(verdictOf(await guest.call('pay', { orderId: order.id }))).toBe('order_written_off');
});

test('a whole tab is settled in one step, with a frozen receipt for each order', async () => {
  const second = await serve(staff, await place(guest, item));
  const payment = paymentFor([order, second, order], 'e_money');
  await staff.ok('recordPayment', payment);

  await bar.setSettings({ name: 'Renamed' });
  bar.setClock(NOW + DAY);
  await staff.ok('recordPayment', payment);
  for (const each of [order, second]) {
    expect((await stored(each)).receipt).toMatchObject({
      number: `20270108-${String(each.number).padStart(3, '0')}`,
      method: 'e_money',
      at: NOW,
      by: staff.userId,
      issuer: { name: '升や', registrationNumber: 'T1234567890123' },
    });
  }
});

test('a tab with an order that is already paid is not settled at all', async () => {
  const second = await serve(staff, await place(guest, item));
  await staff.ok('recordPayment', paymentFor([second]));
  expect(await staff.call('recordPayment', paymentFor([order, second]))).toMatchObject({
    refusal: { code: 'already_paid', details: { number: second.number } },
  });
  expect(await stored()).toMatchObject({ paymentStatus: 'unpaid' });
});

test('an admin refunds a paid order once, with both dates kept and no restock', async () => {
  expect(await refund(admin)).toBe('order_not_paid');
  await staff.ok('recordPayment', paymentFor([order]));
  bar.setClock(NOW + DAY);
  expect([await refund(staff), await refund(admin)]).toEqual(['forbidden', 'ok']);
  bar.setClock(NOW + 2 * DAY);
  expect(await refund(admin)).toBe('ok');

  expect(await stored()).toMatchObject({
    paymentStatus: 'refunded',
    receipt: { businessDay: '2027-01-08' },
    refund: { businessDay: '2027-01-09', by: admin.userId, reason: 'Wrong sake' },
  });
  expect(await servingsLeft(bar, item)).toBe(9);
  expect(verdictOf(await staff.call('recordPayment', paymentFor([order])))).toBe('already_paid');
});

test('what a gateway took is not marked refunded when no gateway can return it', async () => {
  bar.setGateway('approve');
  await guest.ok('pay', { orderId: order.id });
  bar.setGateway('none');
  expect(await refund(admin)).toBe('refund_unavailable');
  expect(await stored()).toMatchObject({ paymentStatus: 'paid' });
});
