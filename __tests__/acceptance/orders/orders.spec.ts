import type { Page } from '@playwright/test';
import type { Bar } from '../../../dev/harness';
import { TABLET } from '../../../dev/harness/browser';
import { servingsLeft } from '../../../dev/harness/service';
import { mailboxOf } from '../../../dev/server/adapters';
import { japanTime } from '../../../domain/time';
import { expect, test, type Open } from '../../support/fixtures';
import { button } from '../../support/locators';
import { guestAt, markReady, markServed, ordersOf, seatedGuest } from '../steps/orders';
import { tokensOf, watchNotifications } from '../steps/phone';
import { takePayment } from '../steps/till';

const SAKE = 'Yukiakari Nama';

const openBoard = async (bar: Bar, open: Open) =>
  open(await bar.member('staff'), '/staff/board', { viewport: TABLET });

async function serve(board: Page) {
  await markReady(board, 1);
  await markServed(board, 1);
}

test('check 5: ordering two of the last glass is refused by name, and the stock stays', async ({
  bar,
  open,
}) => {
  const { guest, member, item } = await seatedGuest(bar, open, { items: [{ stockServings: 1 }] });
  await guest.order(SAKE, 2);

  await expect(guest.page.getByRole('alert')).toContainText(`not enough left: ${SAKE} 90 ml`);
  await expect(guest.fact('Subtotal')).toContainText('¥1,600');
  expect(await servingsLeft(bar, item)).toBe(1);
  expect(await ordersOf(bar, member)).toEqual([]);
});

test('check 6: two glasses at ¥800 come to ¥1,760, and Ready is pushed and shown within 5 seconds', async ({
  bar,
  open,
}) => {
  const { guest, member } = await seatedGuest(bar, open);
  const tray = await watchNotifications(guest.page);
  const board = await openBoard(bar, open);
  await guest.order(SAKE, 2);
  await guest.seesOrder(1);
  await expect(guest.fact('Subtotal')).toContainText('¥1,600');
  await expect(guest.fact('Consumption tax 10%')).toContainText('¥160');
  await expect(guest.fact('Total')).toContainText('¥1,760');

  await button(board, 'Ready').click();
  await Promise.all([
    expect(guest.page.getByRole('heading', { name: 'Order 1 is ready' })).toBeVisible({ timeout: 5000 }),
    expect.poll(tray.titles, { timeout: 5000 }).toEqual(['Order 1 is ready']),
  ]);
  // The listener alone would raise the same notification, so the channel is asked too.
  const [token] = await tokensOf(bar, member);
  const pushed = async () => (await mailboxOf(token!.channelId).get()).docs.map((mail) => mail.get('title'));
  await expect.poll(pushed).toEqual(['Order 1 is ready']);
});

test('check 7: a served order brings the Pay button and a history entry with its time', async ({
  bar,
  open,
}) => {
  const { guest, member } = await seatedGuest(bar, open);
  const board = await openBoard(bar, open);
  await guest.order(SAKE);
  await guest.seesOrder(1);
  await expect(guest.button('Pay · ¥880')).toBeHidden();

  await serve(board);
  await expect(guest.button('Pay · ¥880')).toBeVisible();
  const [order] = await ordersOf(bar, member);
  await guest.page.goto('/history');
  await expect(guest.button(SAKE).first()).toContainText(japanTime(order!.servedAt!));
});

test('check 8: a declined payment offers a retry; paid at the counter, it has a PDF receipt', async ({
  bar,
  open,
}) => {
  bar.setGateway('decline');
  const { guest } = await seatedGuest(bar, open);
  const board = await openBoard(bar, open);
  await guest.order(SAKE, 2);
  await serve(board);

  await guest.openPayment();
  await guest.button('Pay in the app').click();
  await expect(guest.sheet.getByRole('alert')).toContainText('declined');
  await expect(guest.text('Payment failed')).toBeVisible();
  await expect(guest.button('Retry payment')).toBeEnabled();
  await expect(guest.button('Pay at counter')).toBeEnabled();

  await takePayment(board, 'Aoi');
  await expect(guest.fact('Payment method')).toContainText('Cash');
  await expect(guest.text('Paid')).toBeVisible();
  const { pdf, words } = await guest.shareReceipt();
  expect(pdf.toString('latin1')).toMatch(/^%PDF.*\/Count 1\b/s);
  expect(words).toContain(`${SAKE} 90 ml × 2 ¥1,600 Subtotal ¥1,600 Consumption tax 10% ¥160 Total ¥1,760`);
  expect(words).toContain('T1234567890123');
});

test('with no payment gateway, the sheet leads to the counter and turns into the receipt', async ({
  bar,
  open,
}) => {
  const { guest } = await seatedGuest(bar, open);
  const board = await openBoard(bar, open);
  await guest.order(SAKE);
  await serve(board);

  await guest.openPayment();
  await guest.button('Pay at counter').click();
  await expect(board.getByText('Paying at counter')).toBeVisible();
  await expect(guest.text('Please pay at the counter')).toBeVisible();
  await expect(guest.sheet.getByRole('alert')).toBeHidden();
  await expect(guest.button('Pay in the app')).toBeHidden();

  await takePayment(board, 'Aoi');
  await expect(guest.button('Share as PDF')).toBeVisible();
});

test('paying after the gateway has been taken out is no error, and leaves the counter', async ({
  bar,
  open,
}) => {
  bar.setGateway('approve');
  const { guest, member } = await seatedGuest(bar, open);
  const board = await openBoard(bar, open);
  await guest.order(SAKE);
  await serve(board);
  await guest.openPayment();
  await expect(guest.button('Pay in the app')).toBeEnabled();

  bar.setGateway('none');
  await guest.button('Pay in the app').click();
  await expect(guest.button('Pay in the app')).toBeHidden();
  await expect(guest.button('Pay at counter')).toBeEnabled();
  await expect(guest.sheet.getByRole('alert')).toBeHidden();
  expect(await ordersOf(bar, member)).toMatchObject([{ paymentStatus: 'unpaid', receipt: null }]);
});

test('losing the reply, restarting and tapping again makes one order, number and deduction', async ({
  bar,
  open,
}) => {
  const { guest, member, item } = await seatedGuest(bar, open);
  const { page } = guest;
  await guest.choose(SAKE);
  await guest.button('Order now').click();

  // From here the phone hears nothing but the second reply: no listener and no poll can tell it of the order.
  let attempts = 0;
  await page.route('**/google.firestore.v1.Firestore/**', (route) => route.abort());
  await page.route('**/functions/api', async (route) => {
    if (route.request().postDataJSON().data.operation !== 'placeOrder') return route.abort();
    const response = await route.fetch();
    return ++attempts === 1 ? route.abort() : route.fulfill({ response });
  });
  await page.reload();
  await guest.button('Place order').click();
  await expect(page.getByRole('alert')).toContainText('We couldn’t confirm your order');

  await page.reload();
  await guest.button('Place order').click();
  await guest.seesOrder(1);
  expect(attempts).toBe(2);
  expect(await ordersOf(bar, member)).toMatchObject([{ number: 1 }]);
  expect(await servingsLeft(bar, item)).toBe(9);
});

test('a sale reaches another open Menu within 5 seconds, and a cancel brings the glass back', async ({
  bar,
  open,
}) => {
  const { guest } = await seatedGuest(bar, open, { items: [{ stockServings: 1 }] });
  const neighbour = guestAt(await open(await bar.member('guest'), '/menu'));
  await expect(neighbour.text('1 left')).toBeVisible();

  await guest.order(SAKE);
  await guest.seesOrder(1);
  await expect(neighbour.text('Sold out')).toBeVisible({ timeout: 5000 });
  await expect(neighbour.button(`Add ${SAKE}`)).toBeDisabled();

  await guest.button('Cancel order').click();
  await guest.sheet.getByRole('button', { name: 'Cancel order' }).click();
  await expect(guest.page.getByRole('heading', { name: 'Order 1 was cancelled' })).toBeVisible();
  await expect(neighbour.text('1 left')).toBeVisible();
});
