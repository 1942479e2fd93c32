import { stockSampleBar, type Bar } from '../../dev/harness';
import { PHONE, TABLET } from '../../dev/harness/browser';
import { cartOf, paymentFor, place, serve } from '../../dev/harness/service';
import type { Locale } from '../../domain/language';
import { japanInstant, type ClockTime } from '../../domain/time';
import { buttonIn } from '../acceptance/steps/floor';
import { expect } from '../support/fixtures';
import { scenes } from '../support/scenes';

const WORDS = {
  en: {
    counter: 'Counter ',
    table: 'Table ',
    names: ['Aoi', 'Sam', 'Mika', 'Alexandria Featherstonehaugh'],
    note: 'Two cups, please',
    reason: 'Spilt',
  },
  ja: {
    counter: 'カウンター',
    table: 'テーブル',
    names: ['あおい', 'Sam', 'みか', '日本酒だいすき長谷川さん'],
    note: 'お猪口を2つください',
    reason: 'こぼした',
  },
};

/** A Friday at ten past ten, with something of everything. Returns its admin. */
async function busyNight(bar: Bar, locale: Locale) {
  const { counter, table, names, note, reason } = WORDS[locale];
  const seats = [...[1, 2, 3, 4, 5, 6].map((n) => counter + n), ...[1, 2, 3].map((n) => table + n)];
  const at = (time: ClockTime) => bar.setClock(japanInstant('2031-01-31', time));
  at('18:20');
  await bar.setSettings({
    seats,
    weeklyHours: [null, ...Array(6).fill({ opens: '18:00', closes: '02:00' })],
  });
  const { offers, sakes } = await stockSampleBar(bar.db);
  const admin = await bar.member('admin');
  await admin.ok('setPasscode', {
    passcodeId: 'p',
    code: '482913',
    validFrom: bar.now(),
    validTo: japanInstant('2031-02-01', '02:00'),
  });

  async function arrive(index: number, seat: string) {
    const guest = await bar.member('guest', { displayName: names[index] });
    if (index === 1) await guest.ok('checkIn', { code: '482913' });
    else await bar.seat(guest);
    await guest.ok('chooseSeat', { seat });
    return guest;
  }
  const [aoi, sam, mika, leaver] = await Promise.all([
    arrive(0, table + 1),
    arrive(1, counter + 6),
    arrive(2, counter + 3),
    arrive(3, counter + 1),
  ]);
  const glass = (index: number) => offers[index]!.items[1]!;

  for (const [time, index, qty, method] of [
    ['18:30', 0, 2, 'cash'],
    ['19:10', 1, 4, 'card_terminal'],
    ['20:05', 3, 5, 'cash'],
    ['20:40', 5, 3, 'e_money'],
  ] as const) {
    at(time);
    await admin.ok(
      'recordPayment',
      paymentFor([await serve(admin, await place(aoi, [glass(index), qty]))], method),
    );
  }
  await admin.ok('writeOff', { orderId: (await serve(admin, await place(mika, glass(6)))).id, reason });
  await admin.ok('cancelOrder', { orderId: (await place(mika, glass(6))).id, reason });
  const debt = await serve(admin, await place(leaver, glass(7)));
  await leaver.ok('checkOut', { visitId: debt.visitId });
  at('21:35');
  await serve(
    admin,
    (await admin.ok('placeWalkInOrder', { ...cartOf([glass(9), 3]), seat: table + 3 })).order,
  );
  const tab = [
    await serve(admin, await place(mika, glass(10))),
    await serve(admin, await place(mika, glass(12))),
  ];
  await mika.ok('payAtCounter', { orderIds: [tab[0]!.id] });
  at('22:01');
  await place(mika, glass(14));
  at('22:04');
  const warm = sakes.findIndex(
    (sake, index) => sake.temperatures.includes('nurukan') && glass(index).stockServings > 10,
  );
  const cart = cartOf([offers[warm]!.items[2]!, 2], glass(13));
  await aoi.ok('placeOrder', {
    ...cart,
    note,
    lines: [{ ...cart.lines[0]!, temperature: 'nurukan' }, cart.lines[1]!],
  });
  at('22:08');
  await admin.ok('advanceOrder', { orderId: (await place(aoi, [glass(0), 2])).id, to: 'ready' });
  await aoi.ok('callStaff', { reason: 'water' });
  at('22:10');
  await place(sam, offers[2]!.items[0]!);
  await sam.ok('callStaff', { reason: 'advice' });
  await admin.ok('answerCall', { holderId: sam.userId, reason: 'advice' });
  return admin;
}

scenes('running the night', async ({ bar, open, t, locale, shot }) => {
  const page = await open(await busyNight(bar, locale), '/staff/board', { viewport: TABLET });
  const press = (name: string) => page.getByRole('button', { name }).first().click();
  const shown = (text: string) =>
    expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  async function sheetShot(name: string) {
    await shot(page, name);
    await buttonIn(page.getByRole('dialog').last(), t('common.close')).click();
  }

  await shown(t('floor.minutes', { minutes: 9 }));
  await shot(page, 'board-tablet');
  await page.setViewportSize(PHONE);
  await shot(page, 'board');
  await press(t('floor.cancelOrder.title', { number: 11 }));
  await sheetShot('board-cancel');
  await page.getByRole('tab', { name: t('common.orderStatus.ready') }).click();
  await buttonIn(page, t('common.orderStatus.served')).click();
  await shot(page, 'board-undo');
  await page.getByRole('tab', { name: t('common.orderStatus.served') }).click();
  await shot(page, 'board-served');
  await press(t('floor.payment.take'));
  await page.getByRole('textbox', { name: t('floor.payment.received') }).fill('5000');
  await sheetShot('board-payment');

  await press(t('floor.routes.Seats'));
  await shot(page, 'seats');
  await press(WORDS[locale].names[2]!);
  await shot(page, 'seats-party');
  await press(t('floor.seats.move'));
  await sheetShot('seats-move');

  await buttonIn(page, WORDS[locale].table + 2).click();
  await page.getByRole('button', { name: '¥' }).first().click();
  await press(t('floor.walkIn.add'));
  await shot(page, 'walk-in');
  await press(t('floor.walkIn.review', { count: 1 }));
  await sheetShot('walk-in-slip');
  await page.setViewportSize(TABLET);
  await shot(page, 'walk-in-tablet');
  await page.setViewportSize(PHONE);

  await page.goto('/staff');
  await shown('482913');
  await shot(page, 'console');
  await press(t('floor.routes.Stock'));
  await shown(t('floor.stock.order'));
  await shot(page, 'stock');
  await press(t('floor.stock.countOf', { name: '' }));
  await sheetShot('stock-count');
  await press(t('common.back'));

  await press(t('floor.routes.Passcode'));
  await press(t('floor.passcode.random'));
  await shot(page, 'passcode');
  await page
    .getByRole('radio', { name: t('floor.passcode.setTime') })
    .first()
    .click();
  await page.getByRole('textbox', { name: t('floor.passcode.from.time') }).fill('2300');
  await page.mouse.wheel(0, 600);
  await shot(page, 'passcode-later');

  await page.goto('/staff/closing');
  await shown(t('floor.closing.net'));
  await shot(page, 'closing');
  await page.getByText(t('floor.closing.byHour')).evaluate((heading) => heading.scrollIntoView());
  await shot(page, 'closing-chart');
  await press(t('floor.routes.DayOrders'));
  await shot(page, 'day-orders');
  await page.getByRole('radio', { name: t('floor.dayOrders.filters.paid') }).click();
  await press(t('floor.number', { number: 3 }));
  await shot(page, 'day-order');
  await buttonIn(page, t('floor.dayOrders.refund')).click();
  await shot(page, 'day-order-refund');

  await page.goto('/staff/settings');
  await shown(t('floor.settings.receipt'));
  await shot(page, 'bar-settings');
  await page.getByText(t('floor.settings.cutOffHint')).scrollIntoViewIfNeeded();
  await shot(page, 'bar-settings-hours');
});

scenes('the console before opening', async ({ bar, open, t, shot }) => {
  const page = await open(await bar.member('admin'), '/staff');
  await expect(buttonIn(page, t('floor.setUp.firstSake'))).toBeVisible();
  await shot(page, 'console-empty');
  for (const [route, name, words] of [
    ['OrderBoard', 'board-empty', t('floor.board.empty.in_preparation')],
    ['Seats', 'seats-empty', t('floor.seats.empty')],
    ['WalkInOrder', 'walk-in-empty', t('floor.walkIn.emptyMenu')],
    ['Stock', 'stock-empty', t('floor.stock.empty')],
    ['Closing', 'closing-empty', t('floor.closing.quiet')],
  ] as const) {
    await page.getByText(t(`floor.routes.${route}`), { exact: true }).click();
    await expect(page.getByText(words, { exact: true }).filter({ visible: true })).toBeVisible();
    await shot(page, name);
    await page.goBack();
  }
});
