import timers from 'node:timers/promises';
import { openBar, type Bar, type Member } from '../../../dev/harness';
import { atOnce, paymentFor, place, serve } from '../../../dev/harness/service';
import { readDay, refundOf } from '../../../dev/harness/till';
import { PATIENCE } from '../../../domain/operation';
import type { Order } from '../../../domain/orders/records';
import { tillHandlers } from '../../../functions/src/till';
import { catchLoggedErrors, instanceOn, RecordingGateway } from '../../support/gateway';

let bar: Bar;
let admin: Member;
let guest: Member;
let gateway: RecordingGateway;
let order: Order;

// Every call runs on a server instance of its own.
const asGuest = () => [{ userId: guest.userId, role: 'guest' }, instanceOn(bar, gateway)] as const;
const asAdmin = () => [{ userId: admin.userId, role: 'admin' }, instanceOn(bar, gateway)] as const;
const pay = () => tillHandlers.pay({ orderId: order.id }, ...asGuest());
const takeCash = () => tillHandlers.recordPayment(paymentFor([order]), ...asAdmin());
const writeOff = () => tillHandlers.writeOff({ orderId: order.id, reason: 'Left' }, ...asAdmin());
const stored = async () => (await bar.db.get('orders', order.id))!;

async function payAndLoseTheAnswer(): Promise<void> {
  catchLoggedErrors();
  gateway.beforeAnswering = () => Promise.reject(new Error('Connection reset'));
  await expect(pay()).rejects.toThrow('payment_pending');
}
const reconnect = () => (gateway.beforeAnswering = () => undefined);

beforeAll(async () => {
  bar = await openBar();
  [admin, guest] = await Promise.all([bar.member('admin'), bar.member()]);
  await bar.seat(guest);
});
beforeEach(async () => {
  gateway = new RecordingGateway();
  order = await serve(admin, await place(guest, (await bar.addSake()).item));
});
afterAll(() => bar.close());

test('paying four times at once, and again later, charges once', async () => {
  expect([...(await atOnce(4, pay)), await pay()]).toEqual(Array(5).fill({ status: 'paid' }));
  expect(gateway.statement).toEqual([{ orderId: order.id, amountJpy: 880 }]);
});

test('cash offered while a charge is under way is turned down', async () => {
  let cash: unknown;
  gateway.beforeAnswering = async () => {
    reconnect();
    cash = await takeCash().catch((error: Error) => error.message);
  };
  expect(await pay()).toEqual({ status: 'paid' });
  expect(cash).toBe('already_paid');
  expect([(await stored()).receipt?.methods.join(), gateway.statement.length]).toEqual(['gateway', 1]);
});

test('an order paid in cash is not charged', async () => {
  await takeCash();
  expect(await pay()).toEqual({ status: 'paid' });
  expect(gateway.statement).toEqual([]);
});

test('a charge whose answer was lost holds the order until the gateway answers, and is not made again', async () => {
  await payAndLoseTheAnswer();
  await expect(takeCash()).rejects.toThrow('payment_pending');
  await expect(writeOff()).rejects.toThrow('payment_pending');

  reconnect();
  await expect(writeOff()).rejects.toThrow('already_paid');
  expect([(await stored()).receipt?.methods.join(), gateway.statement.length]).toEqual(['gateway', 1]);
});

test('a gateway that hangs is given up on while the phone is still waiting', async () => {
  const waited = jest.spyOn(timers, 'setTimeout').mockResolvedValue(undefined);
  gateway.beforeAnswering = () => new Promise(() => undefined);
  await expect(pay()).rejects.toThrow('payment_pending');
  expect(Math.max(...waited.mock.calls.map(([ms]) => ms!))).toBeLessThan(PATIENCE.api);
  waited.mockRestore();
});

test('a lost answer that turns out to be a refusal gives way to cash', async () => {
  gateway.approves = () => false;
  await payAndLoseTheAnswer();
  reconnect();
  await takeCash();
  expect([(await stored()).receipt?.methods.join(), gateway.statement]).toEqual(['cash', []]);
});

test('a refund goes back through the gateway once', async () => {
  await pay();
  const request = refundOf(order);
  await atOnce(2, () => tillHandlers.refund(request, ...asAdmin()));
  const { paymentStatus, paymentRef } = await stored();
  expect(paymentStatus).toBe('refunded');
  expect([...gateway.refunds.values()]).toEqual([{ reference: paymentRef, amountJpy: 880 }]);
});

test('an order that is all on the house is settled without the gateway', async () => {
  await admin.ok('setComp', {
    orderId: order.id,
    lineId: order.lines[0]!.id,
    compedQty: 1,
    reason: 'Birthday',
  });
  expect([await pay(), gateway.statement]).toEqual([{ status: 'paid' }, []]);
});

// The bar's own server has no gateway, as after one is taken out.
describe('a charge that no gateway will answer', () => {
  const resolve = (reference: string | null) =>
    admin.ok('resolveCharge', { orderId: order.id, reference, reason: 'Checked' });
  const entries = async () =>
    (await readDay(admin, order.businessDay)).entries.filter(({ orderId }) => orderId === order.id);

  test('holds the order’s money until an admin says that it was not made, on record', async () => {
    await payAndLoseTheAnswer();
    const discount = { orderIds: [order.id], discountJpy: 80, reason: 'Rounded' };
    for (const outcome of [
      await admin.call('recordPayment', paymentFor([order])),
      await admin.call('setDiscount', discount),
      await guest.call('pay', { orderId: order.id }),
    ]) {
      expect(outcome).toMatchObject({ refusal: { code: 'payment_pending', details: { orderId: order.id } } });
    }

    expect([await resolve(null), await resolve(null)]).toEqual([{ paid: false }, { paid: false }]);
    await admin.ok('recordPayment', paymentFor([order]));
    expect(await entries()).toMatchObject([
      { kind: 'charge_dropped', by: 1, reason: 'Checked' },
      { method: 'cash' },
    ]);
  });

  test('becomes a payment if an admin finds that it was made', async () => {
    await payAndLoseTheAnswer();
    expect(await resolve('ch_42')).toEqual({ paid: true });
    expect(await stored()).toMatchObject({ paymentStatus: 'paid', paymentRef: 'ch_42' });
    expect(await entries()).toMatchObject([{ method: 'gateway', totalJpy: 880, by: 1, reason: 'Checked' }]);
  });

  test('is returned if it goes through after an admin has given it up', async () => {
    gateway.beforeAnswering = () => resolve(null);
    expect(await pay()).toMatchObject({ status: 'failed' });
    expect([...gateway.refunds.values()]).toMatchObject([{ amountJpy: 880 }]);
  });
});
