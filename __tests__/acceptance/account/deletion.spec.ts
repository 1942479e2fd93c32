import type { Page } from '@playwright/test';
import { TABLET } from '../../../dev/harness/browser';
import { FORMAT } from '../../../domain/format';
import { LEAVING_CLAIMS } from '../../../functions/src/account/claims';
import { spendEvening } from '../../support/evening';
import { expect, test } from '../../support/fixtures';
import { button, field } from '../../support/locators';
import { signedInEarlier } from '../../support/sessions';
import { tracesOf } from '../../support/traces';
import {
  answerQuestions,
  confirmDeletion,
  expectHome,
  fillCredentials,
  loseOnce,
  signInFromWelcome,
  signOut,
} from '../steps/account';

const storedOn = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function expectFarewell(page: Page) {
  await expect(page.getByText('Your data has been deleted')).toBeVisible();
  await button(page, 'OK').click();
  await expect(button(page, 'Sign up with e-mail')).toBeVisible();
}

test('check 12: after deletion, signing in starts an empty account, and staff see the orders without a name', async ({
  bar,
  open,
}) => {
  const [guest, staff] = await Promise.all([
    bar.member('guest', { displayName: 'Sakura' }),
    bar.member('staff'),
  ]);
  await spendEvening(bar, guest, staff);
  const board = await open(staff, '/staff/board', { viewport: TABLET });
  await expect(board.getByText('Sakura').first()).toBeVisible();

  const phone = await open(guest, '/settings');
  await button(phone, 'Delete my data').click();
  await expect(phone.getByText('¥880 is still to pay')).toBeVisible();
  expect(await storedOn(phone)).toContain(guest.userId);
  await confirmDeletion(phone);
  await expectFarewell(phone);
  expect(await storedOn(phone)).not.toMatch(new RegExp(`${guest.userId}|Sakura`));
  expect(await tracesOf(bar, guest.userId, 'Sakura')).toEqual([]);

  await expect(board.getByText('Sakura')).toHaveCount(0);
  await expect(board.getByText('Counter 3 · Visit ended')).toHaveCount(1);

  await signInFromWelcome(phone, guest.email);
  await button(phone, 'Start a new account').click();
  await answerQuestions(phone);
  await button(phone, 'Next').click();
  await expect(field(phone, 'E-mail address')).toHaveValue(guest.email);
  await button(phone, 'Create my account').click();
  await expectHome(phone);
  await phone.goto('/orders');
  await expect(phone.getByText('No orders yet')).toBeVisible();
  await phone.goto('/history');
  await expect(phone.getByText('No sakes yet — scan a bottle or order from the menu')).toBeVisible();
});

test('the public deletion address leads a visitor through sign-in to the page', async ({ bar, open }) => {
  const [page, guest] = await Promise.all([open(null, '/delete-account'), bar.member()]);
  await expect(page.getByText('To delete your data, sign in')).toBeVisible();
  await button(page, 'Sign in').click();
  await fillCredentials(page, guest.email);
  await button(page, 'Sign in').click();
  await confirmDeletion(page);
  await expectFarewell(page);
});

test('a deletion whose reply is lost still signs out and clears the phone', async ({ bar, open }) => {
  const guest = await bar.member();
  const page = await open(guest, '/delete-account');
  await page.evaluate(
    (key) => localStorage.setItem(key, '{}'),
    `mokkiri/v${FORMAT}/account/${guest.userId}/recents`,
  );
  await loseOnce(page, 'deleteAccount', 'reply');
  await confirmDeletion(page);
  await expectFarewell(page);
  expect(await storedOn(page)).not.toContain(guest.userId);
});

test('the guest’s other phones forget a deleted account, whether open, closed or signed out', async ({
  bar,
  open,
}) => {
  const [guest, { sake }] = await Promise.all([bar.member(), bar.addSake()]);
  async function usedPhone() {
    const page = await open(guest, `/sakes/${sake.id}`);
    await expect.poll(() => storedOn(page)).toContain(`${guest.userId}/recents`);
    return page;
  }
  const [inUse, closed, signedOut] = await Promise.all([usedPhone(), usedPhone(), usedPhone()]);
  await closed.goto('about:blank');
  await signOut(signedOut);
  await signedOut.reload({ waitUntil: 'networkidle' });
  expect(await storedOn(signedOut)).toContain(`${guest.userId}/recents`);

  await guest.ok('deleteAccount', {});
  await Promise.all([closed.goto('/'), signedOut.goto('/')]);
  for (const page of [inUse, closed, signedOut]) {
    await expect(button(page, 'Sign up with e-mail')).toBeVisible();
    await expect.poll(() => storedOn(page)).not.toContain(guest.userId);
  }
});

test('an interrupted deletion is offered again at the next sign-in', async ({ bar, open }) => {
  const [page, guest] = await Promise.all([open(null), bar.member('guest', { deletedAt: bar.now() })]);
  await bar.auth.setCustomUserClaims(guest.userId, LEAVING_CLAIMS);
  await signInFromWelcome(page, guest.email);
  await button(page, 'Finish deleting').click();
  await expectFarewell(page);
  expect(await tracesOf(bar, guest.userId)).toEqual([]);
});

test('a deletion cut short is offered again after a restart, though the token still has its role', async ({
  bar,
  open,
}) => {
  const guest = await signedInEarlier(bar, await bar.member('guest', { deletedAt: bar.now() }));
  const page = await open(guest, '/menu');
  await button(page, 'Finish deleting').click();
  await expectFarewell(page);
  expect(await tracesOf(bar, guest.userId)).toEqual([]);
});

test('a phone that signed in a while ago must give the password before it deletes anything', async ({
  bar,
  open,
}) => {
  const guest = await signedInEarlier(bar, await bar.member());
  const page = await open(guest, '/delete-account');
  await confirmDeletion(page);
  await field(page, 'Current password').fill('a-guess');
  await button(page, 'Confirm').click();
  await expect(page.getByText('That isn’t your password')).toBeVisible();
  expect(await bar.db.get('users', guest.userId)).toMatchObject({ deletedAt: null });

  await field(page, 'Current password').fill(guest.password);
  await button(page, 'Confirm').click();
  await expectFarewell(page);
});
