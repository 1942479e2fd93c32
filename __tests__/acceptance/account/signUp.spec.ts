import { signIn } from '../../../dev/harness';
import { usersInRole } from '../../../domain/account/queries';
import { DAY, japanInstant } from '../../../domain/time';
import { expect, test } from '../../support/fixtures';
import { button, field } from '../../support/locators';
import { tracesOf } from '../../support/traces';
import {
  answerQuestions,
  expectHome,
  fillCredentials,
  loseOnce,
  mailedLink,
  newAddress,
  signInFromWelcome,
  signOut,
  signUp,
  submitSignUp,
} from '../steps/account';

const REFUSAL = 'This app is for ages 20 and over';

// Still 7 January in Los Angeles, and by UTC.
const NOW = japanInstant('2026-01-08', '00:30');
const TWENTY_TODAY = '2006-01-08';
const TWENTY_TOMORROW = '2006-01-09';

test('check 1: someone a day short of twenty is refused, and no profile exists', async ({ bar, open }) => {
  bar.setClock(NOW);
  const page = await open(null);
  await page.clock.setSystemTime(NOW);
  await button(page, 'Sign up with e-mail').click();
  await answerQuestions(page, { birthDate: TWENTY_TOMORROW });
  await button(page, 'Next').click();

  await expect(page.getByRole('heading', { name: REFUSAL })).toBeVisible();
  expect(await bar.db.list(usersInRole({ role: 'guest' }))).toEqual([]);
  await button(page, 'Back to the start').click();
  await expect(button(page, 'Sign up with e-mail')).toBeVisible();
});

test('a phone that believes it is later is refused by the server, which keeps nothing', async ({
  bar,
  open,
}) => {
  const [page, email] = [await open(null, '/sign-up'), newAddress()];
  await answerQuestions(page, { birthDate: TWENTY_TOMORROW });
  await button(page, 'Next').click();
  await fillCredentials(page, email);
  bar.setClock(NOW);
  await button(page, 'Create my account').click();
  await expect(page.getByRole('heading', { name: REFUSAL })).toBeVisible();
  expect(await tracesOf(bar, email, TWENTY_TOMORROW)).toEqual([]);
  await button(page, 'Back to the start').click();
  await expect(button(page, 'Sign up with e-mail')).toBeVisible();
});

test('a year still to come is a date error, and a clock a day slow turns away nobody who is twenty today', async ({
  bar,
  open,
}) => {
  bar.setClock(NOW);
  const page = await open(null, 'about:blank');
  await page.clock.setSystemTime(NOW - DAY);
  await loseOnce(page, 'browseMenu', 'request');
  await page.goto('/sign-up');
  await answerQuestions(page, { birthDate: '2030-01-08' });
  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toHaveText('That date is in the future');

  await page.evaluate(() => localStorage.clear());
  await loseOnce(page, 'browseMenu', 'request');
  await page.goto('/');
  await submitSignUp(page, { birthDate: TWENTY_TODAY });
  await expectHome(page);
});

test('a phone set to Los Angeles stores the same date and gets Tokyo’s verdict', async ({ bar, open }) => {
  bar.setClock(NOW);
  const page = await open(null, '/', { timezoneId: 'America/Los_Angeles' });
  await page.clock.setSystemTime(NOW);
  await submitSignUp(page, { birthDate: TWENTY_TODAY });
  await expectHome(page);
  expect(await bar.db.list(usersInRole({ role: 'guest' }))).toMatchObject([{ birthDate: TWENTY_TODAY }]);
});

test('a guest confirms their address, signs out, resets the password and signs in', async ({ bar, open }) => {
  const page = await open(null);
  const { email } = await signUp(page, bar);
  await fetch(await mailedLink(email, 'VERIFY_EMAIL'));
  await button(page, 'I’ve done it').click();
  await expect(page.getByText('Confirm your e-mail address')).toBeHidden();

  await signOut(page);
  await signInFromWelcome(page, email, 'forgotten');
  await expect(page.getByRole('alert')).toContainText('don’t match an account');
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send the link').click();
  await fetch(`${await mailedLink(email, 'PASSWORD_RESET')}&newPassword=atsukan-please`);
  await button(page, 'Back to sign-in').click();
  await field(page, 'Password').fill('atsukan-please');
  await button(page, 'Sign in').click();
  await expectHome(page);
});

test('sign-up says where its mail went, and once a typo is corrected every mail goes to the new address', async ({
  bar,
  open,
}) => {
  const page = await open(null);
  const { email: typo, password } = await signUp(page, bar);
  await expect(page.getByText(`We’ve sent a confirmation link to ${typo}`)).toBeVisible();

  const email = newAddress();
  await page.goto('/settings/sign-in');
  await button(page, 'Change address').click();
  await field(page, 'New e-mail address').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Send the link').click();
  await expect(page.getByText(`Changes to ${email}`)).toBeVisible();
  const links = async () => [
    await mailedLink(typo, 'VERIFY_EMAIL'),
    await mailedLink(email, 'VERIFY_AND_CHANGE_EMAIL'),
  ];
  const [toTypo, toNew] = await links();

  await page.goto('/');
  await expect(page.getByText(`Open the link we sent to ${email}`)).toBeVisible();
  await button(page, 'Send again').click();
  await expect(page.getByText(`Sent to ${email}`, { exact: true })).toBeVisible();
  expect(await links()).toEqual([toTypo, expect.not.stringContaining(toNew!)]);
});

test('signing up with one’s own address and password says so, and offers sign-in and a reset', async ({
  bar,
  open,
}) => {
  const [page, member] = await Promise.all([open(null, '/sign-up'), bar.member()]);
  await answerQuestions(page);
  await button(page, 'Next').click();
  await fillCredentials(page, member.email);
  await button(page, 'Create my account').click();
  await expect(page.getByRole('alert')).toContainText('already has an account');

  await button(page, 'Forgot your password?').click();
  await expect(field(page, 'E-mail address')).toHaveValue(member.email);
  await button(page, 'Back').click();
  await button(page, 'Sign in with this address').click();
  await button(page, 'Sign in').click();
  await expectHome(page);
});

test('a sign-up whose call is lost makes no profile, and a retry needs no retyping', async ({
  bar,
  open,
}) => {
  const page = await open(null);
  await loseOnce(page, 'createProfile', 'request');
  await submitSignUp(page, { displayName: 'Ren' });
  await expect(button(page, 'Try again')).toBeVisible();
  expect(await bar.db.list(usersInRole({ role: 'guest' }))).toEqual([]);

  await button(page, 'Try again').click();
  await expectHome(page);
  expect(await bar.db.list(usersInRole({ role: 'guest' }))).toMatchObject([{ displayName: 'Ren' }]);
});

test('going back keeps each answer, and an address in use can be corrected', async ({ bar, open }) => {
  const [page, taken] = await Promise.all([open(null, '/sign-up'), bar.member()]);
  await answerQuestions(page, { displayName: 'Ren' });
  await button(page, 'Back').click();
  await expect(field(page, 'Display name')).toHaveValue('Ren');
  await button(page, 'Next').click();
  await expect(field(page, 'Year')).toHaveValue('1990');
  await button(page, 'Next').click();

  await fillCredentials(page, taken.email, 'another-password');
  await button(page, 'Create my account').click();
  await expect(page.getByRole('alert')).toContainText('already has an account');
  await fillCredentials(page, newAddress());
  await button(page, 'Create my account').click();
  await expectHome(page);
});

test('a name with a filtered word leads back to that question, and the other answers are kept', async ({
  bar,
  open,
}) => {
  const page = await open(null);
  await submitSignUp(page, { displayName: 'Holy Shit' });
  await expect(page.getByText('That name can’t be used here')).toBeVisible();

  await field(page, 'Display name').fill('Yamashita');
  await button(page, 'Next').click();
  await expect(field(page, 'Year')).toHaveValue('1990');
  await button(page, 'Next').click();
  await expect(page.getByText('That name can’t be used here')).toBeHidden();
  await button(page, 'Try again').click();
  await expectHome(page);
  expect(await bar.db.list(usersInRole({ role: 'guest' }))).toMatchObject([{ displayName: 'Yamashita' }]);
});

test.describe('someone signed in with no profile', () => {
  test('finishes signing up', async ({ bar, open }) => {
    const newcomer = await bar.member(null);
    const page = await open(null);
    await signInFromWelcome(page, newcomer.email);
    await answerQuestions(page);
    await button(page, 'Finish signing up').click();
    await expectHome(page);
  });

  test('is removed if under age', async ({ bar, open }) => {
    bar.setClock(NOW);
    const newcomer = await bar.member(null);
    const page = await open(newcomer);
    await answerQuestions(page, { birthDate: TWENTY_TOMORROW });
    await button(page, 'Finish signing up').click();
    await expect(page.getByText(REFUSAL).last()).toBeVisible();
    await button(page, 'OK').click();
    await expect(button(page, 'Sign up with e-mail')).toBeVisible();
    expect(await tracesOf(bar, newcomer.userId)).toEqual([]);
  });

  test('can give up, which frees the address', async ({ bar, open }) => {
    const newcomer = await bar.member(null);
    const page = await open(newcomer);
    await button(page, 'Back').click();
    await button(page, 'Stop').click();
    await expect(button(page, 'Sign up with e-mail')).toBeVisible();
    await expect(signIn(newcomer.email)).rejects.toThrow('EMAIL_NOT_FOUND');
  });
});
