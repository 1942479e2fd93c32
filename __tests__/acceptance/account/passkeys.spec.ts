import type { Page } from '@playwright/test';
import { usersInRole } from '../../../domain/account/queries';
import { japanInstant } from '../../../domain/time';
import { expect, test, type Open } from '../../support/fixtures';
import { button } from '../../support/locators';
import { backdateSignIn } from '../../support/sessions';
import {
  addAuthenticator,
  answerQuestions,
  confirmDeletion,
  expectHome,
  fillCredentials,
  loseOnce,
  newAddress,
  signInFromWelcome,
  signOut,
} from '../steps/account';

async function reachPasskeyStep(open: Open, birthDate?: string) {
  const page = await open(null);
  const device = await addAuthenticator(page);
  await button(page, 'Sign up with a passkey').click();
  await answerQuestions(page, { birthDate });
  await button(page, 'Next').click();
  return { page, device, create: button(page, 'Create a passkey') };
}

async function signUpWithPasskey(open: Open) {
  const { page, create } = await reachPasskeyStep(open);
  await create.click();
  await expectHome(page);
  return page;
}

async function signInWithPasskey(page: Page) {
  await button(page, 'Have an account? Sign in').click();
  await button(page, 'Sign in with a passkey').click();
}

test('a guest signs up with a passkey, and later signs in without typing anything', async ({ open }) => {
  const page = await signUpWithPasskey(open);
  await signOut(page);
  await signInWithPasskey(page);
  await button(page, 'Settings').click();
  await expect(page.getByRole('button', { name: 'Display name' })).toContainText('Aoi');
});

test('an under-age passkey sign-up leaves nothing on the server or the device', async ({ bar, open }) => {
  const { page, device, create } = await reachPasskeyStep(open, '2006-01-09');
  await expect(create).toBeVisible();
  bar.setClock(japanInstant('2026-01-08'));
  await create.click();
  await expect(page.getByText('This app is for ages 20 and over')).toBeVisible();
  expect(await device.passkeys()).toEqual([]);
  expect((await bar.firestore.listCollections()).map(({ id }) => id)).toEqual([
    'edition',
    'ledger',
    'settings',
  ]);
});

test('a closed prompt is no error, and a lost reply makes no second account', async ({ bar, open }) => {
  const { page, device, create } = await reachPasskeyStep(open);
  await device.consent(false);
  await Promise.all([page.waitForResponse('**/functions/api'), create.click()]);
  await expect(create).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await device.consent(true);
  await loseOnce(page, 'finishPasskeySignUp', 'reply');
  await create.click();
  await expect(page.getByRole('alert')).toContainText('couldn’t reach the bar');
  await create.click();
  await expectHome(page);
  expect(await device.passkeys()).toHaveLength(1);
  expect(await bar.db.list(usersInRole({ role: 'guest' }))).toHaveLength(1);
});

test('the only passkey can be deleted once an e-mail address has been added, which takes that passkey', async ({
  bar,
  open,
}) => {
  const page = await signUpWithPasskey(open);
  await page.goto('/settings/sign-in');
  const bin = page.getByRole('button', { name: 'Delete passkey' });
  await bin.click();
  await expect(page.getByText('This is your only way to sign in')).toBeVisible();
  await button(page, 'OK').click();

  const email = newAddress();
  await backdateSignIn((await bar.db.list(usersInRole({ role: 'guest' })))[0]!.id);
  await page.getByRole('button', { name: 'Add e-mail sign-in' }).click();
  await fillCredentials(page, email);
  await button(page, 'Add').click();
  await button(page, 'Confirm with a passkey').click();
  await expect(button(page, 'Change password')).toBeVisible();
  await bin.click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Made in a browser')).toBeHidden();

  await signOut(page);
  await signInFromWelcome(page, email);
  await expectHome(page);
});

test('a member adds a passkey, one for each device, and signs in with it', async ({ bar, open }) => {
  const page = await open(await bar.member(), '/settings/sign-in');
  await addAuthenticator(page);
  const add = page.getByRole('button', { name: 'Add a passkey' });
  await add.click();
  await expect(page.getByText('Made in a browser')).toBeVisible();
  await add.click();
  await expect(page.getByText('already has a passkey')).toBeVisible();

  await signOut(page);
  await signInWithPasskey(page);
  await expectHome(page);
});

test('a deleted account’s passkey offers a new account, and leaves the device', async ({ open }) => {
  const { page, device, create } = await reachPasskeyStep(open);
  await create.click();
  await expectHome(page);
  await page.goto('/delete-account');
  await confirmDeletion(page);
  await button(page, 'OK').click();

  await signInWithPasskey(page);
  await button(page, 'Start a new account').click();
  await expect.poll(device.passkeys).toEqual([]);
  await answerQuestions(page);
  await button(page, 'Next').click();
  await create.click();
  await expectHome(page);
});
