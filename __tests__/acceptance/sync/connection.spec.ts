import { draftSake } from '../../../dev/harness/sakes';
import { paymentFor, place, serve } from '../../../dev/harness/service';
import { feedsFor, type FeedPosition } from '../../../domain/feeds';
import { saveToCatalogue } from '../../../functions/src/catalogue/packs';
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

test('on Wi-Fi that leads nowhere the banner shows, and what was missed follows when it clears', async ({
  bar,
  open,
}) => {
  const [member, staff, { item }] = await Promise.all([bar.member(), bar.member('staff'), bar.addSake()]);
  await bar.seat(member);
  const order = await place(member, item);
  const { page, text } = guestAt(await open(member, 'about:blank'));
  await page.clock.install();
  await page.goto(`/orders/${order.id}`);
  await expect(text(/We’re pouring/)).toBeVisible();

  await page.route('**', () => undefined);
  await page.clock.runFor(20_000);
  await expect(text(/You’re offline\. Ordering/)).toBeVisible({ timeout: 2000 });
  await staff.ok('cancelOrder', { orderId: order.id, reason: 'The bottle was corked' });

  await page.unrouteAll();
  await expect(text(/You’re offline/)).toBeHidden();
  await expect(text(/The bottle was corked/)).toBeVisible();
});

test('with listeners blocked, the menu comes before a large catalogue, which resumes after a restart', async ({
  bar,
  open,
}) => {
  const [member, { brewery }] = await Promise.all([bar.member(), bar.addSake({ onMenu: false })]);
  for (let commit = 0; commit < 4; commit++) {
    const sakes = Array.from({ length: 150 }, () => draftSake({ breweryId: brewery.id }));
    await bar.db.atomically((tx) => saveToCatalogue(tx, { sakes }));
  }
  await bar.addSake({ nameJa: '', nameEn: 'Newest' });
  const { page, text, button } = guestAt(await open(member, 'about:blank'));
  await blockFirestore(page);
  const cursors: number[] = [];
  let pagesAllowed = 1;
  await page.route('**/functions/api', (route) => {
    const positions: FeedPosition[] = route.request().postDataJSON().data.input.positions ?? [];
    const asked = positions.find(({ feed }) => feed === 'catalogue');
    return asked && cursors.push(asked.cursor) > pagesAllowed ? route.abort() : route.continue();
  });
  await page.goto('/menu');
  await expect(button('Newest').first()).toContainText('10 left');
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.endsWith('catalogue/manifest')),
  );

  await page.goto('about:blank');
  [cursors.length, pagesAllowed] = [0, Infinity];
  await page.goto('/search');
  await expect(text('602 sakes')).toBeVisible();
  expect(cursors).not.toContain(0);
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
