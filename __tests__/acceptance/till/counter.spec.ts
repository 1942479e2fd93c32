import type { Bar } from '../../../dev/harness';
import { paymentFor, place, serve } from '../../../dev/harness/service';
import { readDay, refundOf } from '../../../dev/harness/till';
import { expect, test } from '../../support/fixtures';
import { button, fact, radio, shown } from '../../support/locators';
import { loseOnce } from '../steps/account';
import { showScreen } from '../steps/phone';
import { openCorrection, openOrder, settleTab } from '../steps/till';

test.use({ barOptions: { settings: { seats: ['Counter 1'] } } });

/** A guest at the counter who owes ¥880. */
async function oneGlassServed(bar: Bar) {
  const [staff, guest, { item }] = await Promise.all([bar.member('admin'), bar.member(), bar.addSake()]);
  await bar.seat(guest, 'Counter 1');
  return { staff, guest, item, order: await serve(staff, await place(guest, item)) };
}

test('taps: settling in cash and freeing the seat takes 4 from a phone’s board', async ({ bar, open }) => {
  const { staff, order } = await oneGlassServed(bar);
  const page = await open(staff, '/staff/board');
  await page.getByRole('tab', { name: 'Served' }).click();
  await page.getByRole('button', { name: 'Take payment' }).click();
  await radio(page, 'Cash').click();
  await button(page, 'Record and free the seat').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await readDay(staff, order.businessDay)).report.cashExpectedJpy).toBe(880);
  await showScreen(page, '/staff/seats');
  await expect(button(page, 'Counter 1')).toBeVisible();
});

test('the sum follows a colleague’s change, and a payment whose reply is lost says what was recorded', async ({
  bar,
  open,
}) => {
  const { staff, guest, item, order } = await oneGlassServed(bar);
  const second = await place(guest, item);
  // Having left, the party vanishes the moment that it is paid for.
  await guest.ok('checkOut', { visitId: order.visitId });
  const page = await open(staff, '/staff/seats');
  await page.getByRole('button', { name: 'Aoi' }).click();
  await button(page, 'Settle tab ¥880').click();
  const record = page.getByRole('button', { name: 'Record payment' });
  await expect(record).toBeDisabled();

  await serve(staff, second);
  await expect(record).toContainText('¥1,760');
  await expect(shown(page, 'An order has changed')).toBeVisible();

  await radio(page, 'Card').click();
  await loseOnce(page, 'recordPayment', 'reply');
  await record.click();
  await expect(page.getByRole('dialog', { name: 'The payment was recorded' })).toContainText(
    '¥1,760 received (Card)',
  );
});

test('Closing follows a refund on another phone, and a second one is told who made the first', async ({
  bar,
  open,
}) => {
  const { staff, guest, item, order } = await oneGlassServed(bar);
  const [okami, second] = await Promise.all([
    bar.member('admin', { displayName: 'Okami' }),
    place(guest, item),
  ]);
  await staff.ok('recordPayment', paymentFor([order, await serve(staff, second)]));
  const page = await open(staff, '/staff/closing');
  await expect(fact(page, 'Cash expected')).toContainText('¥1,760');
  await okami.ok('refund', refundOf(order));
  await expect(fact(page, 'Cash expected')).toContainText('¥880');

  await page.getByRole('button', { name: 'Orders & Receipts' }).click();
  await openOrder(page, 2);
  await openCorrection(page, 'Refund order 2');
  await radio(page, 'The sake was off').click();
  await okami.ok('refund', refundOf(second));
  await button(page, 'Refund ¥880').click();
  await expect(shown(page, 'already refunded by Okami (#2)')).toBeVisible();
});

test('a written-off order is paid after all, and a payment made in error is voided', async ({
  bar,
  open,
}) => {
  const { staff, order } = await oneGlassServed(bar);
  await staff.ok('writeOff', { orderId: order.id, reason: 'Left' });
  const page = await open(staff, `/staff/closing/${order.businessDay}`);
  await openOrder(page, 1);
  await button(page, 'Take payment after all').click();
  await radio(page, 'The guest came back to pay').click();
  await button(page, 'Put it back on the tab').click();
  await radio(page, 'Cash').click();
  await button(page, 'Record payment ¥880').click();
  await expect(page.getByRole('button', { name: 'No. 1 ·' })).toContainText('Paid');

  await openOrder(page, 1);
  await openCorrection(page, 'Void the payment');
  await radio(page, 'The wrong bill').click();
  await button(page, 'Void it').click();
  await expect(shown(page, 'Void', { exact: true })).toBeVisible();
  await expect(button(page, 'Take payment')).toBeVisible();
});

test('an admin resolves a charge that was never answered, and takes cash', async ({ bar, open }) => {
  const { staff, order } = await oneGlassServed(bar);
  await bar.db.atomically((tx) => tx.set('pendingCharges', order.id, { idempotencyKey: 'unanswered' }));
  const page = await open(staff, '/staff/seats');
  await button(page, 'Settle tab').click();
  await radio(page, 'Cash').click();
  await button(page, 'Record payment ¥880').click();
  await button(page, 'Resolve the app payment').click();
  await radio(page, 'No money was taken').click();
  await radio(page, 'Checked with the payment service').click();
  await button(page, 'Record the answer').click();
  await page
    .getByRole('dialog', { name: 'Order 1 can now be paid at the counter' })
    .getByRole('button')
    .click();

  await settleTab(page, 'Counter 1', 'Cash');
  expect((await readDay(staff, order.businessDay)).entries).toMatchObject([
    { kind: 'charge_dropped' },
    { method: 'cash' },
  ]);
});
