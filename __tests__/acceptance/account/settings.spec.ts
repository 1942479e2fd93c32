import { signIn } from '../../../dev/harness';
import { expect, test } from '../../support/fixtures';
import { button, field } from '../../support/locators';
import { signedInEarlier } from '../../support/sessions';
import { mailedLink, newAddress } from '../steps/account';
import { setVisibility, tokensOf } from '../steps/phone';

test('a guest changes their name and language', async ({ bar, open }) => {
  const guest = await bar.member();
  const page = await open(guest, '/settings');
  await page.getByRole('button', { name: 'Display name' }).click();
  await field(page, 'Display name').fill('蒼');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Use at least 2 characters');
  await field(page, 'Display name').fill(' 蒼井 ');
  await button(page, 'Save').click();

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(page.getByRole('button', { name: '表示名' })).toContainText('蒼井');
  await expect
    .poll(() => bar.db.get('users', guest.userId))
    .toMatchObject({ displayName: '蒼井', locale: 'ja' });
});

test('a new address takes over once its link is opened', async ({ bar, open }) => {
  const guest = await bar.member();
  const page = await open(guest, '/settings/sign-in');
  const email = newAddress();
  await button(page, 'Change address').click();
  await field(page, 'New e-mail address').fill(email);
  await field(page, 'Password').fill(guest.password);
  await button(page, 'Send the link').click();
  await fetch(await mailedLink(email, 'VERIFY_AND_CHANGE_EMAIL'));
  expect(await signIn(email)).toMatchObject({ userId: guest.userId });
});

test('a new password signs the other phones out, when they ask for a change or come back to the front', async ({
  bar,
  open,
}) => {
  const guest = await signedInEarlier(bar, await bar.member());
  const [busy, idle] = await Promise.all([
    open(guest, '/settings/sign-in'),
    open(guest, '/settings/sign-in'),
  ]);
  for (const page of [busy, idle]) await expect(button(page, 'Change password')).toBeVisible();
  await bar.auth.updateUser(guest.userId, { password: 'atsukan-please' });

  await busy.getByRole('button', { name: 'Add a passkey' }).click();
  await setVisibility(idle, 'visible');
  for (const page of [busy, idle]) await expect(page.getByText('Have an account? Sign in')).toBeVisible();
  await expect.poll(() => tokensOf(bar, guest)).toEqual([]);
});

test('a promotion and a demotion reach the member’s open app', async ({ bar, open }) => {
  const [admin, guest] = await Promise.all([bar.member('admin'), bar.member()]);
  const [office, phone] = await Promise.all([open(admin, '/staff/accounts'), open(guest)]);
  const consoleLink = phone.getByText('Staff Console');
  const choose = async (person: string, role: RegExp) => {
    await office.getByRole('button', { name: person }).click();
    await office.getByRole('radio', { name: role }).click();
    await button(office, 'Save').click();
  };

  await field(office, 'Name, e-mail or member code').fill('ao');
  await choose('Aoi', /^Staff/);
  await expect(consoleLink).toBeVisible();
  await expect(office.getByText('2 people on the team')).toBeVisible();
  await choose('Aoi', /^Guest/);
  await expect(consoleLink).toBeHidden();

  await choose('Okami (you)', /^Guest/);
  await expect(office.getByText('The bar needs at least one admin')).toBeVisible();
});
