import { expect, test } from '../support/fixtures';
import { button, heading } from '../support/locators';
import { answer, expectHome, signInFromWelcome } from './steps/account';

test('an address that needs an account opens once the guest has signed in', async ({ bar, open }) => {
  const page = await open(null, '/want-to-try');
  await signInFromWelcome(page, (await bar.member()).email);
  await expect(heading(page, 'Want to try')).toBeVisible();
  await expect(page).toHaveURL(/\/want-to-try$/);
});

test('an address opens once, and not again for the next person to sign in', async ({ bar, open }) => {
  const page = await open(null, '/settings');
  await signInFromWelcome(page, (await bar.member()).email);
  await button(page, 'Sign out').click();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await answer(page, 'Sign out');
  await signInFromWelcome(page, (await bar.member()).email);
  await expectHome(page);
});

test('a guest who follows a staff address lands on Home', async ({ bar, open }) => {
  const page = await open(null, '/staff/board');
  await signInFromWelcome(page, (await bar.member()).email);
  await expectHome(page);
});

test('a public page opened while signed out leads back to Welcome', async ({ open }) => {
  const page = await open(null, '/privacy');
  await button(page, 'Back').click();
  await expect(button(page, 'Sign up with e-mail')).toBeVisible();
});
