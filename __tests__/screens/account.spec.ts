import { signIn } from '../../dev/harness';
import { HOUR } from '../../domain/time';
import { seatCardLink } from '../../domain/visits/links';
import { LEAVING_CLAIMS } from '../../functions/src/account/claims';
import {
  addAuthenticator,
  fillBirthDate,
  fillCredentials,
  loseOnce,
  newAddress,
} from '../acceptance/steps/account';
import { guestAt } from '../acceptance/steps/orders';
import { passkeyMember } from '../support/authenticator';
import { spendEvening } from '../support/evening';
import { button, field, scrollTo } from '../support/locators';
import { scenes } from '../support/scenes';
import { signedInEarlier } from '../support/sessions';

scenes('signing up', async ({ open, t, shot }) => {
  const page = await open(null);
  const tap = (name: string) => button(page, name).click();
  await button(page, t('account.welcome.signIn')).waitFor();
  await shot(page, 'welcome');
  await tap(t('account.welcome.signUpWith.passkey'));
  await shot(page, 'sign-up-language');
  await tap(t('common.next'));
  await field(page, t('account.displayName')).fill('あおい');
  await shot(page, 'sign-up-name');
  await tap(t('common.next'));
  await fillBirthDate(page, '90-13-1', t);
  await tap(t('common.next'));
  await shot(page, 'sign-up-birth-date');
  await fillBirthDate(page, `${new Date().getFullYear() - 18}-4-1`, t);
  await tap(t('common.next'));
  await shot(page, 'sign-up-under-age');
  await tap(t('account.tooYoung.correct'));
  await fillBirthDate(page, '1990-4-1', t);
  await tap(t('common.next'));
  await shot(page, 'sign-up-passkey');
  await tap(t('account.signUp.email.instead'));
  await fillCredentials(page, newAddress(), undefined, t);
  await shot(page, 'sign-up-email');
  await loseOnce(page, 'createProfile', 'request');
  await tap(t('account.signUp.email.action'));
  await button(page, t('account.signUp.halfway.action')).waitFor();
  await shot(page, 'sign-up-interrupted');
});

scenes('from a seat card to the cart', async ({ bar, open, t, locale, shot }) => {
  const seat = { en: 'Counter 3', ja: 'カウンター3' }[locale];
  const [{ sake }, staff] = await Promise.all([
    bar.addSake(),
    bar.member('staff'),
    bar.setSettings({ seats: [seat] }),
  ]);
  await staff.ok('setPasscode', {
    passcodeId: 'tonight',
    code: '482913',
    validFrom: bar.now(),
    validTo: bar.now() + HOUR,
  });
  const desk = await open(staff, '/staff/passcode');
  await button(desk, t('visits.passcode.qr.show')).click();
  await shot(desk, 'passcode-qr');
  await button(desk, t('common.close')).click();
  await button(desk, t('visits.cards.title')).click();
  await shot(desk, 'seat-cards');

  const page = await open(null, seatCardLink('', seat));
  const guest = guestAt(page, t);
  await guest.text('¥880').waitFor();
  await shot(page, 'visitor-menu');
  await guest.text(sake.nameJa).last().click();
  await shot(page, 'visitor-sake');
  await page.getByRole('tab', { name: t('catalogue.detail.tabs.reviews') }).click();
  await scrollTo(button(page, t('account.visitor.signUp')));
  await shot(page, 'visitor-reviews');
  await button(page, t('catalogue.detail.rate')).click();
  await shot(page, 'welcome-on-the-way');
  await button(page, t('common.back')).click();
  await guest.button(t('orders.serving.addToCart')).click();
  await guest.button(t('orders.serving.orderNow')).click();
  await field(page, t('account.displayName')).fill('あおい');
  await shot(page, 'sign-up-to-order');
  await button(page, t('common.next')).click();
  await fillBirthDate(page, '2099-4-1', t);
  await button(page, t('account.signUp.passkey.action')).click();
  await page.getByRole('alert').waitFor();
  await shot(page, 'sign-up-to-order-passkey');
  await fillBirthDate(page, '1990-4-1', t);
  await button(page, t('account.signUp.email.instead')).click();
  await button(page, t('common.next')).click();
  await fillCredentials(page, (await bar.member('guest', { email: newAddress() })).email, undefined, t);
  await button(page, t('account.signUp.email.action')).click();
  await page.getByRole('alert').waitFor();
  await shot(page, 'sign-up-address-taken');
  await button(page, t('account.signUp.email.signIn')).click();
  await button(page, t('account.signIn.action')).click();
  await guest.text(t('visits.checkIn.toSeat', { seat })).waitFor();
  await shot(page, 'check-in-with-seat');
});

scenes('inside LINE', async ({ open, t, shot }) => {
  const page = await open(null, '/', { userAgent: 'Mozilla/5.0 (iPhone) Safari Line/14.5.0' });
  await button(page, t('account.line.leave')).waitFor();
  await shot(page, 'welcome-in-line');
});

scenes('confirming who one is', async ({ bar, open, t, shot }) => {
  const guest = await signedInEarlier(bar, await bar.member('guest', { email: newAddress() }));
  const page = await open(guest, '/settings/sign-in');
  await page.getByRole('button', { name: t('account.methods.addPasskey.title') }).click();
  await field(page, t('account.identity.password')).waitFor();
  await shot(page, 'confirm-identity');
});

scenes('signing in', async ({ open, t, shot }) => {
  const page = await open(null, '/delete-account');
  const signInButton = button(page, t('account.signIn.action'));
  await signInButton.waitFor();
  await shot(page, 'welcome-to-delete');
  await signInButton.click();
  await shot(page, 'sign-in');
  await fillCredentials(page, 'nobody@mokkiri.test', undefined, t);
  await signInButton.click();
  await button(page, t('account.signIn.startNew')).waitFor();
  await shot(page, 'sign-in-failed');
  await button(page, t('account.signIn.forgot')).click();
  await shot(page, 'reset-password');
  await button(page, t('account.reset.action')).click();
  await button(page, t('account.reset.back')).waitFor();
  await shot(page, 'reset-password-sent');
});

scenes('settings', async ({ bar, open, t, shot }) => {
  const guest = await bar.member('guest', { email: newAddress() });
  await bar.auth.updateUser(guest.userId, { emailVerified: false });
  await spendEvening(bar, guest, await bar.member('staff'));
  const page = await open(guest, '/settings');
  const row = (name: string) => page.getByRole('button', { name });
  const showSheet = async (opener: string, name: string) => {
    await row(opener).click();
    await shot(page, name);
    await button(page, t('common.close')).click();
  };
  await row(t('account.displayName')).waitFor();
  await shot(page, 'settings');
  await showSheet(t('account.settings.language'), 'settings-language');
  await showSheet(t('account.displayName'), 'settings-name');

  await row(t('account.methods.title')).click();
  await showSheet(t('account.methods.changeEmail.title'), 'sign-in-methods-email');
  await addAuthenticator(page);
  await row(t('account.methods.addPasskey.title')).click();
  await page.getByText(t('account.methods.platforms.web')).waitFor();
  await page.getByText(t('account.methods.addPasskey.done')).waitFor({ state: 'hidden' });
  await shot(page, 'sign-in-methods');
  await button(page, t('common.back')).click();

  await row(t('account.signOut.action')).click();
  await shot(page, 'settings-sign-out');
  await button(page, t('common.cancel')).click();
  await row(t('account.deletion.action')).click();
  await shot(page, 'delete-account');
});

scenes('an unfinished deletion', async ({ bar, open, t, shot }) => {
  const { userId, email } = await bar.member('guest', { deletedAt: bar.now() });
  await bar.auth.setCustomUserClaims(userId, LEAVING_CLAIMS);
  const page = await open(bar.as(await signIn(email)));
  await button(page, t('account.deletion.unfinished.action')).waitFor();
  await shot(page, 'delete-account-unfinished');
});

scenes('staff accounts', async ({ bar, open, t, shot }) => {
  const [admin] = await Promise.all([
    bar.member('admin', { displayName: '女将', email: newAddress() }),
    bar.member('staff', { displayName: 'Maximilian Featherstonehaugh' }),
    bar.member('staff', { email: newAddress() }),
    passkeyMember(bar, 'はるか'),
  ]);
  const page = await open(admin, '/staff/accounts');
  await page.getByText('Haru').waitFor();
  await shot(page, 'staff-accounts');
  const search = field(page, t('account.staff.search'));
  await search.fill('なつ');
  await page.getByText(t('account.staff.nobody')).waitFor();
  await shot(page, 'staff-accounts-nobody');
  await search.fill('はる');
  await page.getByRole('button', { name: 'はるか' }).click();
  await shot(page, 'staff-accounts-role');
});
