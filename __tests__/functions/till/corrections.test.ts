import { openBar, type Bar, type Member } from '../../../dev/harness';
import { atOnce, paymentFor, place, serve, servingsLeft, verdictOf } from '../../../dev/harness/service';
import { readDay, refundOf } from '../../../dev/harness/till';
import type { MenuItem } from '../../../domain/menu/records';
import type { Order } from '../../../domain/orders/records';
import type { CounterMethod } from '../../../domain/till/records';
import { addDays, japanInstant } from '../../../domain/time';

let bar: Bar;
let staff: Member;
let colleague: Member;
let admin: Member;
let guest: Member;
let item: MenuItem;
/** Four glasses at ¥800: ¥3,520. */
let order: Order;
let today = '2027-01-07';

const reason = 'A slip';
const nextDay = () => bar.setClock(japanInstant((today = addDays(today, 1)), '19:00'));
const stored = async () => (await bar.db.get('orders', order.id))!;
const theLine = () => ({ orderId: order.id, lineId: order.lines[0]!.id, reason });
const takeCash = async () => (await staff.ok('recordPayment', paymentFor([await serve(staff, order)]))).id;
const report = async () => (await readDay(staff, today)).report;
const entries = async () =>
  (await readDay(staff, today)).entries.map(({ kind, method, totalJpy }) => `${method ?? kind} ${totalJpy}`);
const correct = (who: Member, paymentId: string, method: CounterMethod, revision = 0) =>
  who
    .call('correctPayment', { paymentId, revision, tenders: paymentFor([order], method).tenders, reason })
    .then(verdictOf);

beforeAll(async () => {
  bar = await openBar();
  [staff, colleague, admin, guest] = await Promise.all([
    bar.member('staff'),
    bar.member('staff'),
    bar.member('admin'),
    bar.member(),
  ]);
});
beforeEach(async () => {
  nextDay();
  [{ item }] = await Promise.all([bar.addSake(), bar.seat(guest)]);
  order = await place(guest, [item, 4]);
});
afterAll(() => bar.close());

describe('one line at a time', () => {
  test('two of four glasses come off once, back into stock, and only before they are poured', async () => {
    const cutTo = (qty: number) => staff.call('cutLine', { ...theLine(), qty }).then(verdictOf);
    expect([await cutTo(2), await cutTo(2), await cutTo(0)]).toEqual(['ok', 'ok', 'nothing_left']);
    expect(await stored()).toMatchObject({
      totalJpy: 1760,
      lines: [{ qty: 2 }],
      takenOff: [{ qty: 2, reason }],
    });
    await serve(staff, order);
    expect([await cutTo(1), await servingsLeft(bar, item)]).toEqual(['already_poured', 8]);
  });

  test('a comp and a discount return no stock, are reported apart, and can be undone until it is paid', async () => {
    await staff.ok('setComp', { ...theLine(), compedQty: 2 });
    await staff.ok('setComp', { ...theLine(), compedQty: 1 });
    await staff.ok('setDiscount', { orderIds: [order.id], discountJpy: 140, reason });
    order = await stored();
    expect(order).toMatchObject({ subtotalJpy: 2273, taxJpy: 227, totalJpy: 2500 });
    await takeCash();

    expect(verdictOf(await staff.call('setComp', { ...theLine(), compedQty: 0 }))).toBe('already_paid');
    expect(await entries()).toEqual(['comp 1760', 'comp -880', 'discount 140', 'cash 2500']);
    expect(await report()).toMatchObject({
      comps: { count: 1, totalJpy: 880 },
      discounts: { count: 1, totalJpy: 140 },
      writeOffs: { count: 0 },
    });
    expect(await servingsLeft(bar, item)).toBe(6);
  });

  test('nothing larger than the line or the bill is given away', async () => {
    expect(verdictOf(await staff.call('setComp', { ...theLine(), compedQty: 5 }))).toBe('bill_changed');
    expect(
      verdictOf(await staff.call('setDiscount', { orderIds: [order.id], discountJpy: 3521, reason })),
    ).toBe('bill_changed');
  });

  test('cancelling afterwards returns the rest of the stock and takes the comp back', async () => {
    await staff.ok('cutLine', { ...theLine(), qty: 3 });
    await staff.ok('setComp', { ...theLine(), compedQty: 1 });
    await guest.ok('cancelOrder', { orderId: order.id, reason: '' });
    expect(await report()).toMatchObject({ comps: { totalJpy: 0 }, cancelled: { totalJpy: 2640 } });
    expect(await servingsLeft(bar, item)).toBe(10);
  });
});

describe('a correction', () => {
  test('of the method reverses the entry and adds another, and a late repeat cannot undo the next', async () => {
    const paymentId = await takeCash();
    expect([await correct(staff, paymentId, 'e_money'), await correct(staff, paymentId, 'e_money')]).toEqual([
      'ok',
      'ok',
    ]);
    await correct(staff, paymentId, 'card_terminal', 1);
    expect(await correct(staff, paymentId, 'e_money')).toBe('payment_corrected');

    expect(await entries()).toEqual([
      'cash 3520',
      'cash -3520',
      'e_money 3520',
      'e_money -3520',
      'card_terminal 3520',
    ]);
    expect(await report()).toMatchObject({ cashExpectedJpy: 0, takings: { count: 1, totalJpy: 3520 } });
    expect((await stored()).receipt?.methods).toEqual(['card_terminal']);
  });

  test('that voids a payment makes its order due again, and the next receipt has a number of its own', async () => {
    const paymentId = await takeCash();
    const { number } = (await stored()).receipt!;
    await atOnce(2, () => staff.ok('voidPayment', { paymentId, reason }));
    expect(verdictOf(await staff.call('recordPayment', { ...paymentFor([order]), paymentId }))).toBe(
      'payment_voided',
    );
    expect(await stored()).toMatchObject({
      open: true,
      paymentStatus: 'unpaid',
      receipt: null,
      voidedReceipts: [{ number }],
    });

    await takeCash();
    expect((await stored()).receipt?.number).toBe(`${number}-2`);
    expect(await entries()).toEqual(['cash 3520', 'cash -3520', 'cash 3520']);
  });

  test('cannot void what was refunded, or touch what the gateway took', async () => {
    const paymentId = await takeCash();
    await admin.ok('refund', refundOf(order));
    expect(verdictOf(await admin.call('voidPayment', { paymentId, reason }))).toBe('payment_refunded');

    bar.setGateway('approve');
    order = await serve(staff, await place(guest, item));
    await guest.ok('pay', { orderId: order.id });
    expect(await correct(admin, (await stored()).receipt!.paymentId, 'cash')).toBe('paid_in_app');
  });

  test('takes payment for a written-off order, on the day that it is paid, whatever is repeated', async () => {
    await staff.ok('writeOff', { orderId: (await serve(staff, order)).id, reason });
    expect(verdictOf(await colleague.call('writeOff', { orderId: order.id, reason }))).toBe(
      'already_written_off',
    );
    const walkedOut = today;
    nextDay();
    await atOnce(2, () => admin.ok('reinstateOrder', { orderId: order.id, reason }));
    expect(verdictOf(await staff.call('writeOff', { orderId: order.id, reason }))).toBe('bill_changed');
    await takeCash();

    expect(await entries()).toEqual(['write_off -3520', 'cash 3520']);
    expect(await readDay(staff, walkedOut)).toMatchObject({
      report: { writeOffs: { totalJpy: 3520 }, net: { totalJpy: 0 } },
      settledLater: { totalJpy: 3520 },
    });
  });

  test('is for whoever made the entry until the day is closed, and then for an admin', async () => {
    const paymentId = await takeCash();
    expect(await correct(colleague, paymentId, 'e_money')).toBe('admin_corrects');
    await staff.ok('closeDay', {
      businessDay: today,
      cashExpectedJpy: 3520,
      floatJpy: 0,
      countedJpy: 0,
      note: '',
    });
    expect([await correct(staff, paymentId, 'e_money'), await correct(admin, paymentId, 'e_money')]).toEqual([
      'admin_corrects',
      'ok',
    ]);

    expect(await report()).toMatchObject({ cashExpectedJpy: 3520 });
    nextDay();
    expect(await report()).toMatchObject({
      cashExpectedJpy: -3520,
      earlierCashJpy: -3520,
      net: { totalJpy: 0 },
    });
  });
});
