import type { Page } from '@playwright/test';
import type { Bar } from '../../../dev/harness';
import { openDoors } from '../../../dev/harness/service';
import { usersInRole } from '../../../domain/account/queries';
import { LESSONS } from '../../../domain/learn/lessons';
import { openOrders } from '../../../domain/orders/queries';
import { passcodeLink, seatCardLink } from '../../../domain/visits/links';
import { expect, test } from '../../support/fixtures';
import { button, field, radio, shown } from '../../support/locators';
import {
  addAuthenticator,
  fillBirthDate,
  fillCredentials,
  newAddress,
  signInFromWelcome,
  signOut,
} from '../steps/account';
import { FAKE_CAMERA, holdUp } from '../steps/camera';
import { guestAt } from '../steps/orders';
import { setVisibility } from '../steps/phone';

test.use(FAKE_CAMERA);

const SEAT = '座敷 A&B/2';
const SAKE = 'Yukiakari Nama';

const openForTheNight = (bar: Bar) =>
  Promise.all([openDoors(bar), bar.addSake(), bar.setSettings({ seats: ['Counter 1', SEAT] })]);

/** Counts in the page itself: every touch, and every field that is typed in. */
async function countEffort(page: Page) {
  const effort = await page.evaluateHandle(() => {
    const counts = { taps: 0, fields: new Set<string | null>() };
    addEventListener('pointerdown', () => counts.taps++, true);
    addEventListener('input', ({ target }) => counts.fields.add((target as Element).ariaLabel), true);
    const create = navigator.credentials.create.bind(navigator.credentials);
    // The system's passkey sheet has a button too.
    navigator.credentials.create = (options) => (counts.taps++, create(options));
    return counts;
  });
  return () => effort.evaluate(({ taps, fields }) => ({ taps, fields: [...fields] }));
}

/** With the keyboard alone, so a field that needed a tap first would fail. */
async function typeAt(page: Page, label: string, keys: string) {
  await expect(field(page, label)).toBeFocused();
  await page.keyboard.type(keys, { delay: 30 });
}

test('first glass: from a seat card, with a passkey, an order takes 7 taps and 3 answers', async ({
  bar,
  open,
}) => {
  await openForTheNight(bar);
  const page = await open(null, seatCardLink('', SEAT));
  await addAuthenticator(page);
  const effort = await countEffort(page);
  const guest = guestAt(page);

  await guest.choose(SAKE);
  await guest.button('Order now').click();
  await typeAt(page, 'Display name', 'Aoi');
  await guest.button('Next').click();
  await typeAt(page, 'Year', '1990423');
  await guest.button('Create a passkey').click();
  await typeAt(page, 'Passcode', '482913');
  await button(page, 'Check in').click();
  await guest.button('Place order').click();
  await guest.seesOrder(1);

  const [name, birthDate, passcode] = [['Display name'], ['Year', 'Month', 'Day'], ['Passcode']];
  expect(await effort()).toEqual({ taps: 7, fields: [name, birthDate, passcode].flat() });
  expect(await bar.db.list(usersInRole({ role: 'guest' }))).toMatchObject([{ birthDate: '1990-04-23' }]);
  expect(await bar.db.list(openOrders({ open: true }))).toMatchObject([
    { guestName: 'Aoi', seat: SEAT, totalJpy: 880 },
  ]);
});

test('a visitor reads a bottle, the menu, a lesson and the glossary under the bar’s name, without Firebase', async ({
  bar,
  open,
}) => {
  const [{ sake }] = await Promise.all([
    bar.addSake({ onMenu: false, nameEn: 'Kawakaze', notesEn: 'Dry as a river wind.' }),
    bar.addSake(),
  ]);
  const page = await open(null, 'about:blank');
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  async function expectToRead(words: string) {
    for (const text of [words, '酒亭 もっきり', 'Drinking under age 20'])
      await expect(shown(page, text).last()).toBeVisible();
  }

  await page.goto(`/s/${sake.qrToken}`);
  await expectToRead('Dry as a river wind.');
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Menu' }).click();
  await expectToRead('¥880');
  await page.getByRole('tab', { name: 'Learn' }).click();
  await page.getByRole('button', { name: LESSONS[1]!.title.en }).click();
  await expectToRead('Lesson 2');
  await button(page, 'Back').click();
  await page.getByRole('button', { name: 'Glossary' }).click();
  await expectToRead('Junmai');
  expect([...origins]).toEqual([new URL(page.url()).origin]);
});

test('a member’s order goes through sign-in, passcode and seat, and back to the cart', async ({
  bar,
  open,
}) => {
  const [member] = await Promise.all([bar.member(), openForTheNight(bar)]);
  const page = await open(null, '/menu');
  const guest = guestAt(page);
  await guest.choose(SAKE, 2);
  await guest.button('Order now').click();
  await expect(field(page, 'Display name')).toBeVisible();

  // A phone's camera opens the passcode's QR in a new tab.
  const second = guestAt(await page.context().newPage());
  await second.page.goto(passcodeLink('', '482913'));
  await signInFromWelcome(second.page, member.email);
  await button(second.page, 'Check in').click();
  await second.takeSeat('Counter 1');
  await expect(second.button('Place order')).toContainText('¥1,760');
  await setVisibility(page, 'visible');
  await expect(guest.button('Place order')).toContainText('¥1,760');

  await signOut(page);
  await page.goto('/cart');
  await expect(guest.button('Open menu')).toBeVisible();
});

test('the app’s scanner reads the passcode under the same lock, and a seat card', async ({ bar, open }) => {
  const [member] = await Promise.all([bar.member(), openForTheNight(bar)]);
  const page = await open(member, passcodeLink('', '111111'));
  const { origin } = new URL(page.url());
  await button(page, 'Check in').click();
  await expect(shown(page, '4 tries left')).toBeVisible();

  holdUp(passcodeLink(origin, '482913'));
  await button(page, 'Scan its QR code instead').click();
  await expect(field(page, 'Passcode')).toHaveValue('482913');
  await button(page, 'Check in').click();
  await guestAt(page).takeSeat('Counter 1');

  holdUp(seatCardLink(origin, SEAT));
  await guestAt(page).button('Scan').click();
  await expect(radio(page, SEAT)).toBeChecked();
  await button(page, 'This is my seat').click();
  await expect.poll(() => bar.db.get('visits', member.userId)).toMatchObject({ seat: SEAT });
});

test('inside LINE’s browser, sign-up offers the way out and otherwise goes by e-mail', async ({
  bar,
  open,
}) => {
  await openForTheNight(bar);
  const page = await open(null, '/check-in', {
    userAgent: 'Mozilla/5.0 (iPhone) Mobile/15E148 Safari Line/14.5.0',
  });
  await Promise.all([
    page.waitForRequest('**/check-in?openExternalBrowser=1'),
    page.waitForEvent('load'),
    button(page, 'Open in my browser').click(),
  ]);

  await field(page, 'Display name').fill('Aoi');
  await button(page, 'Next').click();
  await fillBirthDate(page, '1990-04-01');
  await button(page, 'Next').click();
  await fillCredentials(page, newAddress());
  await expect(page.getByRole('button', { name: 'passkey' })).toHaveCount(0);
  await button(page, 'Create my account').click();
  await expect(field(page, 'Passcode')).toBeVisible();
});
