import type { Bar, Member } from '../../dev/harness';
import { paymentFor } from '../../dev/harness/service';
import { refundOf } from '../../dev/harness/till';
import { namesOf } from '../../domain/catalogue/names';
import { japanInstant } from '../../domain/time';
import { guestAt, ordersOf } from '../acceptance/steps/orders';
import { expect } from '../support/fixtures';
import { scenes } from '../support/scenes';
import { SEATS, stockSmallBar } from '../support/smallBar';

async function orderIdOf(bar: Bar, member: Member, number: number) {
  const orders = await ordersOf(bar, member);
  return orders.find((order) => order.number === number)!.id;
}

scenes('ordering', async ({ bar, open, t, locale, shot }) => {
  bar.setClock(japanInstant('2031-01-31', '20:14'));
  const [member, admin, sakes] = await Promise.all([
    bar.member('guest'),
    bar.member('admin'),
    stockSmallBar(bar),
  ]);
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
  await member.ok('withdrawCall', { reason: 'water' });

  const secondId = await orderIdOf(bar, member, 2);
  await admin.ok('cancelOrder', { orderId: secondId, reason: t('orders.reasons.ranOut') });
  await page.goto('/');
  await showing(t('orders.status.nothingToPay'), 'home-cancelled');
  await page.goto(`/orders/${secondId}`);
  await showing(t('orders.status.nothingToPay'), 'order-cancelled');

  await page.goto(`/orders/${orderId}`);
  await guest.openPayment();
  await showing(t('till.payment.inApp'), 'payment');
  await button(t('till.payment.inApp')).click();
  await showing(t('till.payment.declined'), 'payment-declined');
  await button(t('till.payment.counter')).click();
  await showing(t('till.payment.waiting'), 'payment-counter');
  await admin.ok('recordPayment', paymentFor([(await bar.db.get('orders', orderId))!]));
  await showing(t('till.receipt.share'), 'receipt');
  await admin.ok('refund', refundOf({ id: orderId }, t('orders.reasons.wrongSake')));
  await showing(t('till.receipt.refundedAt'), 'receipt-refunded');
  await guest.shareReceipt(`.cache/screenshots/receipt.${locale}.pdf`);
  await page.goto('/orders');
  await showing(t('orders.list.count', { count: 2 }), 'orders');
});
