import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { AUTH_URL, PROJECT_ID } from '../../../dev/addresses';
import { PASSWORD, signIn, type Bar, type Member } from '../../../dev/harness';
import { DATE_PARTS } from '../../../domain/account/profile';
import { expect, textsIn } from '../../support/fixtures';
import { button, field } from '../../support/locators';

export { addAuthenticator } from '../../../dev/harness/authenticator';

const english = textsIn('en');

export const newAddress = () => `${randomUUID().slice(0, 13)}@mokkiri.test`;

/** A dialog's button may repeat one on the page beneath it. */
export const answer = (page: Page, name: string) => button(page, name).last().click();

export const expectHome = (page: Page) =>
  expect(page.getByRole('tab', { name: english('common.tabs.Home') })).toBeVisible();

export async function fillBirthDate(page: Page, birthDate: string, t = english) {
  for (const [index, part] of DATE_PARTS.entries())
    await field(page, t(`account.signUp.birthDate.${part}`)).fill(birthDate.split('-')[index]!);
}

/** Answers the three questions, and stops before the button under the last. */
export async function answerQuestions(page: Page, { displayName = 'Aoi', birthDate = '1990-04-01' } = {}) {
  await button(page, 'Next').click();
  await field(page, 'Display name').fill(displayName);
  await button(page, 'Next').click();
  await fillBirthDate(page, birthDate);
}

export async function fillCredentials(page: Page, email: string, password = PASSWORD, t = english) {
  await field(page, t('account.email')).fill(email);
  await field(page, t('account.password')).fill(password);
}

/** From Welcome to the last button of sign-up by e-mail. Returns the address that it used. */
export async function submitSignUp(page: Page, answers: Parameters<typeof answerQuestions>[1]) {
  const email = newAddress();
  await button(page, 'Sign up with e-mail').click();
  await answerQuestions(page, answers);
  await button(page, 'Next').click();
  await fillCredentials(page, email);
  await button(page, 'Create my account').click();
  return email;
}

/** From Welcome to Home. The member that it returns can call operations too. */
export async function signUp(page: Page, bar: Bar, displayName?: string): Promise<Member> {
  const email = await submitSignUp(page, { displayName });
  await expectHome(page);
  return bar.as(await signIn(email));
}

export async function signInFromWelcome(page: Page, email: string, password = PASSWORD) {
  await button(page, english('account.welcome.signIn')).click();
  await fillCredentials(page, email, password);
  await button(page, 'Sign in').click();
}

export async function signOut(page: Page) {
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await answer(page, 'Sign out');
  await expect(button(page, english('account.welcome.signIn'))).toBeVisible();
}

/** On the deletion page. */
export async function confirmDeletion(page: Page) {
  await button(page, 'Delete my data').click();
  await button(page, 'Delete').click();
}

/** The link in the latest mail of a kind, which the Auth emulator keeps instead of sending. */
export async function mailedLink(
  to: string,
  kind: 'VERIFY_EMAIL' | 'PASSWORD_RESET' | 'VERIFY_AND_CHANGE_EMAIL',
) {
  const latest = async () => {
    const reply = await fetch(`${AUTH_URL}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
    const mails: Record<string, string>[] = (await reply.json()).oobCodes;
    return mails.filter((mail) => (mail.newEmail ?? mail.email) === to && mail.requestType === kind).at(-1);
  };
  await expect.poll(latest).toBeDefined();
  return (await latest())!.oobLink!;
}

/** Drops the next call of an operation: on its way out, or once the server has acted on it. */
export async function loseOnce(page: Page, operation: string, what: 'request' | 'reply') {
  let lost = false;
  await page.route('**/functions/api', async (route) => {
    if (lost || route.request().postDataJSON().data.operation !== operation) return route.fallback();
    lost = true;
    if (what === 'reply') await route.fetch();
    await route.abort();
  });
}
