import { paymentFor, place, serve } from '../../../dev/harness/service';
import { feedsFor } from '../../../domain/feeds';
import { expect, test } from '../../support/fixtures';
import { guestAt } from '../steps/orders';
import { blockFirestore, launchOffline, setVisibility } from '../steps/phone';

const SAKE = 'Yukiakari Nama';

test('started cold with no network, the app shows what it stored and takes no order or payment', async ({
  bar,
  open,
}) => {
  const [member, staff, { item, sake }] = await Promise.all([
    bar.member(),
    bar.member('staff'),
    bar.addSake(),
  ]);
  await bar.seat(member);
  const paid = await serve(staff, await place(member, item));
  const unpaid = await serve(staff, await place(member, item));
  await staff.ok('recordPayment', paymentFor([paid]));
  const { page, text, button, choose } = guestAt(await open(member, '/history'));
  await expect(button(SAKE).first()).toBeVisible();
  const storedFeeds = () =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => key.endsWith('/manifest')));
  await expect.poll(storedFeeds).toHaveLength(feedsFor('guest').length);

  await launchOffline(page, '/history');
  await expect(text(/You’re offline\. Ordering/)).toBeVisible();
  await expect(button(SAKE).first()).toBeVisible();

  await page.goto('/badges');
  await expect(text('First pour').first()).toBeVisible();

  await page.goto(`/receipts/${paid.id}`);
  await expect(text('Paid')).toBeVisible();

  await page.goto('/search');
  await page.getByRole('textbox').fill('ゆきあかり');
  await expect(button(SAKE)).toBeVisible();

  await page.goto(`/s/${sake.qrToken}`);
  await expect(page.getByRole('heading', { name: SAKE })).toBeVisible();

  await page.goto(`/orders/${unpaid.id}`);
  await expect(button('Pay · ¥880')).toBeDisabled();

  await page.goto('/menu');
  await choose(SAKE);
  await button('Order now').click();
  await expect(button('Place order')).toBeDisabled();
});

test('the banner follows the connection, and check-in waits for it', async ({ bar, open }) => {
  const { page, text, button } = guestAt(await open(await bar.member(), '/check-in'));
  await page.getByRole('textbox', { name: 'Passcode' }).fill('482913');

  await page.context().setOffline(true);
  await expect(text(/You’re offline\. Ordering/)).toBeVisible();
  await expect(button('Check in')).toBeDisabled();

  await page.context().setOffline(false);
  await expect(text(/You’re offline/)).toBeHidden();
  await expect(button('Check in')).toBeEnabled();
});

test('with Firestore unreachable, stock and status arrive by polling', async ({ bar, open }) => {
  const [member, staff, { item }] = await Promise.all([bar.member(), bar.member('staff'), bar.addSake()]);
  await bar.seat(member);
  const { page, text, button } = guestAt(await open(member, '/menu'));
  await blockFirestore(page);
  await page.reload();
  await expect(button(SAKE).first()).toContainText('10 left');

  const order = await place(member, [item, 3]);
  await staff.ok('advanceOrder', { orderId: order.id, to: 'ready' });
  await expect(button(SAKE).first()).toContainText('7 left');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(text('Ready')).toBeVisible();
});

test('back from the background, Ready shows with no further write', async ({ bar, open }) => {
  const [member, staff, { item }] = await Promise.all([bar.member(), bar.member('staff'), bar.addSake()]);
  await bar.seat(member);
  const order = await place(member, item);
  const { page, text } = guestAt(await open(member));
  // As on a suspended phone, neither the listeners nor the polling timers run.
  await blockFirestore(page);
  await page.addInitScript(`
    for (const name of ['setInterval', 'setTimeout']) {
      const schedule = globalThis[name];
      globalThis[name] = (task, delay, ...rest) => (delay >= 4000 ? 0 : schedule(task, delay, ...rest));
    }`);
  await page.reload();
  await expect(async () => {
    await setVisibility(page, 'visible');
    await expect(text('In Preparation')).toBeVisible({ timeout: 3000 });
  }).toPass();

  await setVisibility(page, 'hidden');
  await staff.ok('advanceOrder', { orderId: order.id, to: 'ready' });
  await setVisibility(page, 'visible');
  await expect(text('Ready')).toBeVisible();
});

test('a first load that fails says so, and a retry mends it', async ({ bar, open }) => {
  await bar.addSake();
  const { page, text, button } = guestAt(await open(await bar.member(), 'about:blank'));
  await blockFirestore(page);
  await page.route('**/functions/api', (route) => route.abort());
  await page.goto('/menu');
  await expect(text('This didn’t load')).toBeVisible();

  await page.unroute('**/functions/api');
  await button('Try again').click();
  await expect(button(SAKE).first()).toBeVisible();
});

test('the privacy policy names the bar and its contact to someone who has never signed in', async ({
  bar,
  open,
}) => {
  await bar.setSettings({ name: 'Sakaba Akari', contact: 'akari@example.com' });
  const { text } = guestAt(await open(null, '/privacy'));
  await expect(text('Sakaba Akari')).toBeVisible();
  await expect(text('akari@example.com')).toBeVisible();
});
