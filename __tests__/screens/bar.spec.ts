import { PHONE, TABLET } from '../../dev/harness/browser';
import { place, servingsLeft } from '../../dev/harness/service';
import { busyNight, WORDS } from '../support/busyNight';
import { expect } from '../support/fixtures';
import { button } from '../support/locators';
import { scenes } from '../support/scenes';

scenes('running the night', async ({ bar, open, t, locale, shot }) => {
  const page = await open(await busyNight(bar, locale), '/staff/board', { viewport: TABLET });
  const press = (name: string) => page.getByRole('button', { name }).first().click();
  const shown = (text: string) =>
    expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  async function sheetShot(name: string) {
    await shot(page, name);
    await button(page.getByRole('dialog').last(), t('common.close')).click();
  }

  await shown(t('common.minutes', { minutes: 9 }));
  await shot(page, 'board-tablet');
  await page.setViewportSize(PHONE);
  await shot(page, 'board');
  await press(t('orders.cancelOrder.title', { number: 11 }));
  await page.getByRole('radio', { name: t('orders.reasons.ranOut') }).click();
  await sheetShot('board-cancel');
  await page.getByRole('tab', { name: t('common.orderStatus.ready') }).click();
  await button(page, t('common.orderStatus.served')).last().click();
  await shot(page, 'board-undo');
  await page.getByRole('tab', { name: t('common.orderStatus.served') }).click();
  await shot(page, 'board-served');
  await press(t('till.counter.take'));
  await page.getByRole('radio', { name: t('common.paymentMethods.cash') }).click();
  await page.getByRole('textbox', { name: t('till.counter.received') }).fill('5000');
  await sheetShot('board-payment');

  const [leaver, { item: lastGlass }] = await Promise.all([
    bar.member('guest'),
    bar.addSake({ items: [{ stockServings: 1 }] }),
  ]);
  await bar.seat(leaver, WORDS[locale].counter + 2);
  await leaver.ok('cancelOrder', { orderId: (await place(leaver, lastGlass)).id, reason: '' });
  await shown(t('orders.returned.check'));
  await shot(page, 'board-cancelled');
  await press(t('orders.returned.check'));
  await page.getByRole('switch').click();
  await shot(page, 'board-returned');
  await button(page.getByRole('dialog'), t('common.done')).click();
  await expect.poll(() => servingsLeft(bar, lastGlass)).toBe(0);

  await press(t('bar.routes.Seats'));
  await shot(page, 'seats');
  await press(WORDS[locale].names[2]!);
  await shot(page, 'seats-party');
  await press(t('visits.seats.move'));
  await sheetShot('seats-move');

  await button(page, WORDS[locale].table + 2).click();
  await page.getByRole('button', { name: '90 ml', disabled: false }).first().click();
  await shot(page, 'spoken');
  await press(t('orders.spoken.review'));
  await sheetShot('spoken-slip');
  await page.setViewportSize(TABLET);
  await shot(page, 'spoken-tablet');
  await page.setViewportSize(PHONE);
  await press(t('orders.spoken.someoneElse'));
  await shot(page, 'spoken-who');
  await page.context().setOffline(true);
  await shown(t('notices.alerts.notLive'));
  await shot(page, 'console-not-live');
  await page.context().setOffline(false);

  await page.goto('/staff');
  await shown('482913');
  await shot(page, 'console');
  await press(t('bar.routes.Stock'));
  await shown(t('menu.stock.order'));
  await shot(page, 'stock');
  await press(t('menu.stock.countOf', { name: '' }));
  await sheetShot('stock-count');
  await page.getByRole('textbox', { name: t('menu.stock.search') }).fill('ゆきあかり');
  await shot(page, 'stock-search');
  await press(t('common.back'));

  await press(t('bar.routes.Passcode'));
  await press(t('visits.passcode.random'));
  await shot(page, 'passcode');
  await page
    .getByRole('radio', { name: t('visits.passcode.setTime') })
    .first()
    .click();
  await page.getByRole('textbox', { name: t('visits.passcode.from.time') }).fill('2300');
  await page.mouse.wheel(0, 600);
  await shot(page, 'passcode-later');

  await page.goto('/staff/settings');
  await shown(t('bar.settings.receipt'));
  await shot(page, 'bar-settings');
  await page.getByText(t('bar.settings.cutOffHint')).scrollIntoViewIfNeeded();
  await shot(page, 'bar-settings-hours');
});

scenes('the console before opening', async ({ bar, open, t, shot }) => {
  const page = await open(await bar.member('admin'), '/staff');
  await expect(button(page, t('bar.setUp.firstSake'))).toBeVisible();
  await shot(page, 'console-empty');
  for (const [route, name, words] of [
    ['OrderBoard', 'board-empty', t('orders.board.empty.in_preparation')],
    ['Seats', 'seats-empty', t('visits.seats.empty')],
    ['SpokenOrder', 'spoken-empty', t('orders.spoken.emptyMenu')],
    ['Stock', 'stock-empty', t('menu.stock.empty')],
    ['Closing', 'closing-empty', t('till.closing.quiet')],
  ] as const) {
    await page.getByText(t(`bar.routes.${route}`), { exact: true }).click();
    await expect(page.getByText(words, { exact: true }).filter({ visible: true })).toBeVisible();
    await shot(page, name);
    await page.goBack();
  }
});

scenes('legal', async ({ bar, open, t, shot }) => {
  const page = await open(await bar.member('guest'), '/about');
  const press = (name: string) => page.getByRole('button', { name }).click();
  await page.getByText(t('bar.legal.meaning')).waitFor();
  await shot(page, 'about');

  await press(t('bar.legal.titles.Privacy'));
  await page.getByText(t('bar.legal.bar.askStaff')).last().scrollIntoViewIfNeeded();
  await shot(page, 'privacy-end');
  await press(t('common.back'));

  await press(t('bar.legal.titles.Terms'));
  await shot(page, 'terms');
  await press(t('common.back'));

  await press(t('bar.legal.titles.Licences'));
  await shot(page, 'licences');
  await press('Noto Sans JP');
  await shot(page, 'licence');

  const visitor = await open(null, '/privacy');
  await visitor.getByText(t('bar.legal.privacy.lead')).waitFor();
  await shot(visitor, 'privacy');
});
