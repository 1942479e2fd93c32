import { openBar, type Bar, type Member } from '../../../dev/harness';
import { atOnce, paymentFor, place, serve } from '../../../dev/harness/service';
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
  expect([(await stored()).receipt?.method, gateway.statement.length]).toEqual(['gateway', 1]);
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
  expect([(await stored()).receipt?.method, gateway.statement.length]).toEqual(['gateway', 1]);
});

test('a lost answer that turns out to be a refusal gives way to cash', async () => {
  gateway.approves = () => false;
  await payAndLoseTheAnswer();
  reconnect();
  await takeCash();
  expect([(await stored()).receipt?.method, gateway.statement]).toEqual(['cash', []]);
});

test('a refund goes back through the gateway once', async () => {
  await pay();
  await atOnce(2, () => tillHandlers.refund({ orderId: order.id, reason: 'Corked' }, ...asAdmin()));
  const { paymentStatus, paymentRef } = await stored();
  expect(paymentStatus).toBe('refunded');
  expect([...gateway.refunds.values()]).toEqual([{ reference: paymentRef, amountJpy: 880 }]);
});
