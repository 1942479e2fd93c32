import { randomUUID } from 'node:crypto';
import { HOUR } from '../../domain/time';
import { guestAt } from '../acceptance/steps/orders';
import { expect } from '../support/fixtures';
import { scenes } from '../support/scenes';
import { SEATS, stockSmallBar } from '../support/smallBar';

const PASSCODE = '482913';

scenes('arriving', async ({ bar, open, t, locale, shot }) => {
  const [member, staff] = await Promise.all([bar.member('guest'), bar.member('staff')]);
  await bar.setSettings({ seats: SEATS[locale] });
  await staff.ok('setPasscode', {
    passcodeId: randomUUID(),
    code: PASSCODE,
    validFrom: 0,
    validTo: bar.now() + HOUR,
  });
  const guest = guestAt(await open(member, '/menu'), t);
  const { page, button, text } = guest;

  for (const [path, words] of [
    ['menu', t('menu.list.empty')],
    ['cart', t('orders.cart.empty')],
    ['orders', t('orders.list.empty')],
    ['tonight', t('visits.tonight.away')],
  ] as const) {
    await page.goto(`/${path}`);
    await expect(text(words)).toBeVisible();
    await shot(page, `${path}-empty`);
  }
  await stockSmallBar(bar);
  await button(t('common.back')).click();
  await shot(page, 'home-away');

  await button(t('visits.away.action')).click();
  await page.getByRole('textbox').fill('482');
  await shot(page, 'check-in');
  await guest.enterPasscode('111111');
  await expect(text(t('visits.refusals.passcode_invalid'))).toBeVisible();
  await shot(page, 'check-in-wrong');
  for (const code of ['222222', '333333', '444444']) await member.call('checkIn', { code });
  await guest.enterPasscode('555555');
  await expect(page.getByRole('timer')).toBeVisible();
  await shot(page, 'check-in-locked');

  bar.setClock(bar.now() + HOUR / 10);
  await page.reload();
  await guest.enterPasscode(PASSCODE);
  await page.getByRole('radio', { name: SEATS[locale][2] }).click();
  await shot(page, 'seat');
  await button(t('visits.seat.confirm')).click();
  await staff.ok('pauseOrdering', { paused: true });
  await expect(text(t('menu.paused'))).toBeVisible();
  await shot(page, 'menu-paused');
});
