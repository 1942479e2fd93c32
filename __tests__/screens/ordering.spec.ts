import { randomUUID } from 'node:crypto';
import type { Bar, Member } from '../../dev/harness';
import type { SakeOptions } from '../../dev/harness/sakes';
import { namesOf } from '../../domain/catalogue/names';
import { HOUR, japanInstant } from '../../domain/time';
import { guestAt, ordersOf } from '../acceptance/steps/orders';
import { expect } from '../support/fixtures';
import { scenes } from '../support/scenes';

const PASSCODE = '482913';
const SEATS = {
  en: ['Counter 1', 'Counter 2', 'Counter 3', 'Counter 4', 'Counter 5', 'Table A', 'Table B', 'Tatami room'],
  ja: [
    'カウンター1',
    'カウンター2',
    'カウンター3',
    'カウンター4',
    'カウンター5',
    'テーブルA',
    'テーブルB',
    '小上がり',
  ],
};

const sizesAround = (priceJpy: number) => [
  { servingMl: 60, priceJpy: priceJpy - 200 },
  { servingMl: 90, priceJpy },
  { servingMl: 180, priceJpy: 2 * priceJpy - 100 },
];

const sake = (
  nameJa: string,
  reading: string,
  stockMl: number,
  priceJpy: number,
  more?: SakeOptions,
): SakeOptions => ({
  id: `sake-${priceJpy}`,
  nameJa,
  reading,
  stockMl,
  items: sizesAround(priceJpy),
  ...more,
});

const MENU = [
  sake('川風 辛口', 'かわかぜ からくち', 1800, 800, { temperatures: ['hanabie', 'hiya', 'nurukan'] }),
  sake('笹鳴 生酛', 'ささなき きもと', 200, 700, { designation: 'junmai', brewery: { prefecture: 'akita' } }),
  sake('月の舟 三割五分 袋吊り斗瓶囲い', 'つきのふね さんわりごぶ ふくろつり', 720, 1400, {
    designation: 'junmai_daiginjo',
  }),
  sake('初雪 しぼりたて', 'はつゆき しぼりたて', 0, 600, { designation: 'honjozo' }),
  sake('雪灯 生酒', 'ゆきあかり なま', 1080, 900, { items: [{}] }),
];

async function stock(bar: Bar) {
  const added = await Promise.all(MENU.map((options) => bar.addSake(options)));
  return added.map(({ sake }) => sake);
}

async function orderIdOf(bar: Bar, member: Member, number: number) {
  const orders = await ordersOf(bar, member);
  return orders.find((order) => order.number === number)!.id;
}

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
  await stock(bar);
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

scenes('ordering', async ({ bar, open, t, locale, shot }) => {
  bar.setClock(japanInstant('2031-01-31', '20:14'));
  const [member, admin, sakes] = await Promise.all([bar.member('guest'), bar.member('admin'), stock(bar)]);
  const [kawakaze, sasanaki] = sakes.map((sake) => namesOf(sake, locale).primary) as [string, string];
  await Promise.all([bar.setSettings({ seats: SEATS[locale] }), bar.seat(member, SEATS[locale][2])]);
  await admin.ok('publishNotice', {
    id: 'shinshu',
    titleJa: '今季のしぼりたてが届きました',
    titleEn: 'The season’s first pressings are in',
    bodyJa: '新酒6種、今週限定です',
    bodyEn: 'Six fresh shinshu, this week only',
  });
  bar.setGateway('decline');
  const guest = guestAt(await open(member, '/menu'), t);
  const { page, button, text, sheet } = guest;
  const showing = async (words: string, name: string) => {
    await expect(text(words).first()).toBeVisible();
    await shot(page, name);
  };

  await guest.choose(kawakaze, 2);
  await shot(page, 'add-to-cart');
  await button(t('orders.serving.addToCart')).click();
  await expect(page.getByRole('status')).toBeHidden();
  await shot(page, 'menu');
  await guest.order(sasanaki, 3);
  await expect(page.getByRole('alert')).toContainText(sasanaki);
  await shot(page, 'cart-refused');
  await button(t('common.fewer', { name: sasanaki })).click();
  await page.getByRole('textbox').fill({ en: 'Two cups, please', ja: 'お猪口を2つください' }[locale]);
  await shot(page, 'cart');
  await button(t('orders.cart.place')).click();
  await showing(t('orders.status.preparing'), 'order-preparing');

  const orderId = await orderIdOf(bar, member, 1);
  await admin.ok('advanceOrder', { orderId, to: 'ready' });
  await showing(t('orders.status.headlines.ready', { number: 1 }), 'order-ready');
  await button(t('visits.calls.title')).click();
  await shot(page, 'call-staff');
  await sheet.getByRole('button', { name: t('common.close') }).click();
  await admin.ok('advanceOrder', { orderId, to: 'served' });
  await showing(t('orders.status.payLater'), 'order-served');

  await button(t('orders.status.again')).click();
  await button(t('orders.cart.remove', { name: sasanaki })).click();
  await button(t('orders.cart.place')).click();
  await guest.seesOrder(2);
  await page.goto('/');
  await showing(t('visits.tonight.title'), 'home');
  await button(t('visits.tonight.title')).click();
  await button(t('visits.calls.water.label')).click();
  const call = t('visits.calls.water.name');
  await expect(text(t('visits.calls.waiting', { call }))).toBeVisible();
  await admin.ok('answerCall', { holderId: member.userId, reason: 'water' });
  await showing(t('visits.calls.coming', { call }), 'tonight');
  await button(t('visits.tonight.checkOut')).click();
  await shot(page, 'check-out-debt');
  await admin.ok('clearCall', { holderId: member.userId, reason: 'water' });

  const secondId = await orderIdOf(bar, member, 2);
  await admin.ok('cancelOrder', { orderId: secondId, reason: t('orders.reasons.ranOut') });
  await page.goto(`/orders/${secondId}`);
  await showing(t('orders.status.nothingToPay'), 'order-cancelled');

  await page.goto(`/orders/${orderId}`);
  await guest.openPayment();
  await showing(t('till.payment.inApp'), 'payment');
  await button(t('till.payment.inApp')).click();
  await showing(t('till.payment.declined'), 'payment-declined');
  await button(t('till.payment.counter')).click();
  await showing(t('till.payment.waiting'), 'payment-counter');
  await admin.ok('recordPayment', { paymentId: randomUUID(), orderIds: [orderId], method: 'cash' });
  await showing(t('till.receipt.share'), 'receipt');
  await admin.ok('refund', { orderId, reason: t('orders.reasons.wrongSake') });
  await showing(t('till.receipt.refundedAt'), 'receipt-refunded');
  await guest.shareReceipt(`.cache/screenshots/receipt.${locale}.pdf`);
  await page.goto('/orders');
  await showing(t('orders.list.count', { count: 2 }), 'orders');
});
