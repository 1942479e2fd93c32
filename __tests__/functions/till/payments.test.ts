import { openBar, type Bar, type Member } from '../../../dev/harness';
import { paymentFor, place, serve, servingsLeft, verdictOf } from '../../../dev/harness/service';
import { refundOf } from '../../../dev/harness/till';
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
const refund = (by: Member, request = refundOf(order)) => by.call('refund', request).then(verdictOf);

beforeAll(async () => {
  bar = await openBar();
  [staff, admin] = await Promise.all([bar.member('staff'), bar.member('admin', { displayName: 'Okami' })]);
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
    receipt: { methods: ['gateway'], by: null },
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
  const payment = { ...paymentFor([order, second], 'e_money'), orderIds: [order.id, second.id, order.id] };
  await staff.ok('recordPayment', payment);

  await bar.setSettings({ name: 'Renamed' });
  bar.setClock(NOW + DAY);
  await staff.ok('recordPayment', payment);
  for (const each of [order, second]) {
    expect((await stored(each)).receipt).toMatchObject({
      number: `20270108-${String(each.number).padStart(3, '0')}`,
      methods: ['e_money'],
      paymentId: payment.paymentId,
      at: NOW,
      by: 1,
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

test('a payment that is not the sum of its orders is not recorded', async () => {
  const short = { ...paymentFor([order]), tenders: [{ method: 'cash' as const, amountJpy: 500 }] };
  expect(verdictOf(await staff.call('recordPayment', short))).toBe('bill_changed');
  expect(await stored()).toMatchObject({ paymentStatus: 'unpaid' });
});

test('a payment tried again by another method answers with what was recorded first', async () => {
  const first = await staff.ok('recordPayment', paymentFor([order]));
  expect(await staff.ok('recordPayment', { ...paymentFor([order], 'e_money'), paymentId: first.id })).toEqual(
    first,
  );
});

test('freeing the seat ends the visits of only those who owe nothing more', async () => {
  const friend = await bar.member();
  await bar.seat(friend);
  const [drunk] = [await serve(staff, await place(friend, item)), await place(friend, item)];
  await staff.ok('recordPayment', { ...paymentFor([order, drunk]), leaving: true });
  const visits = await Promise.all([guest, friend].map(({ userId }) => bar.db.get('visits', userId)));
  expect(visits).toMatchObject([{ status: 'ended' }, { status: 'active' }]);
});

test('freeing the seat ends the visits of companions too, unless one has just ordered', async () => {
  const friends = await Promise.all([bar.member(), bar.member()]);
  await Promise.all(friends.map((friend) => bar.seat(friend)));
  await place(friends[1], item);
  const companionIds = friends.map(({ userId }) => userId);
  await staff.ok('recordPayment', { ...paymentFor([order]), leaving: true, companionIds });
  const visits = await Promise.all(companionIds.map((id) => bar.db.get('visits', id)));
  expect(visits).toMatchObject([{ status: 'ended' }, { status: 'active' }]);
});

test('a guest sees and addresses a payment only if all of its orders are theirs', async () => {
  const [friend, stranger] = await Promise.all([bar.member(), bar.member()]);
  await bar.seat(friend);
  const [own, theirs] = [
    await serve(staff, await place(guest, item)),
    await serve(staff, await place(friend, item)),
  ];
  const alone = await staff.ok('recordPayment', paymentFor([own]));
  const together = await staff.ok('recordPayment', paymentFor([order, theirs]));
  const tries = async (who: Member, { id: paymentId }: { id: string }) => [
    verdictOf(await who.call('addressReceipt', { paymentId, addressee: '山田商事' })),
    verdictOf(await who.call('paymentReceipt', { paymentId })),
  ];

  expect(await tries(guest, together)).toEqual(['payment_shared', 'payment_shared']);
  expect(await tries(stranger, alone)).toEqual(['not_found', 'not_found']);
  expect([await tries(guest, alone), await tries(staff, together)].flat()).toEqual(Array(4).fill('ok'));
  expect(await bar.db.get('payments', alone.id)).toMatchObject({ addressee: '山田商事' });
});

test('an admin refunds a paid order once, with both dates kept and no restock', async () => {
  expect(await refund(admin)).toBe('order_not_paid');
  await staff.ok('recordPayment', paymentFor([order]));
  bar.setClock(NOW + DAY);
  const request = refundOf(order, 'Wrong sake');
  expect([await refund(staff), await refund(admin, request)]).toEqual(['forbidden', 'ok']);
  bar.setClock(NOW + 2 * DAY);
  expect(await refund(admin, request)).toBe('ok');
  expect(await admin.call('refund', refundOf(order))).toMatchObject({
    refusal: { code: 'already_refunded', details: { name: 'Okami (#2)' } },
  });

  expect(await stored()).toMatchObject({
    paymentStatus: 'refunded',
    receipt: { businessDay: '2027-01-08' },
    refund: { businessDay: '2027-01-09', by: 2, reason: 'Wrong sake' },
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
