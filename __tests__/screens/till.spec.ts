import { paymentFor, place, serve } from '../../dev/harness/service';
import { addWares, draftCover } from '../../dev/harness/wares';
import { openOrders } from '../../domain/orders/queries';
import { addDays, japanInstant } from '../../domain/time';
import { guestAt } from '../acceptance/steps/orders';
import { busyNight, WORDS } from '../support/busyNight';
import { expect } from '../support/fixtures';
import { button, field, radio, scrollTo, shown } from '../support/locators';
import { scenes } from '../support/scenes';

scenes('a table pays, and the day is closed', async ({ bar, open, t, locale, shot }) => {
  const admin = await busyNight(bar, locale);
  const tonight = bar.now();
  const { table, names } = WORDS[locale];
  const glasses = Object.values((await bar.db.get('menu', 'current'))!.offers)
    .map(({ items }) => items[0]!)
    .filter(({ stockServings }) => stockServings > 8);
  const friends = await Promise.all(
    [names[3], 'Ren'].map((displayName) => bar.member('guest', { displayName })),
  );
  for (const [index, friend] of friends.entries()) {
    await bar.seat(friend, table + 1);
    for (const glass of glasses.slice(index, 2)) await serve(admin, await place(friend, [glass, 2]));
  }
  for (const [index, daysAgo] of [20, 13, 8, 6, 4, 3, 2, 1].entries()) {
    bar.setClock(japanInstant(addDays('2031-01-31', -daysAgo), `${19 + (index % 4)}:10`));
    const order = await place(friends[0]!, [glasses[2 + index]!, 2 + (index % 4)]);
    await admin.ok('recordPayment', paymentFor([await serve(admin, order)]));
  }
  bar.setClock(tonight);
  const treated = await bar.member('guest', { displayName: 'Mio' });
  await Promise.all([bar.seat(treated, table + 1), addWares(bar.db, draftCover())]);
  await admin.ok('setHeadCount', { holderId: treated.userId, heads: 1 });

  const page = await open(admin, '/staff/seats');
  const sheet = page.getByRole('dialog').last();
  const press = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  const close = () => button(sheet, t('common.close')).click();
  async function showing(text: string, name: string) {
    await expect(shown(page, text).last()).toBeVisible();
    await shot(page, `till-${name}`);
  }

  await scrollTo(page.getByRole('article', { name: table + 1 }));
  await showing(t('till.counter.table'), 'table');
  await press(names[0]!);
  await showing(t('visits.seats.move'), 'party');
  await sheet
    .getByRole('button', { name: /×.2.*¥/ })
    .first()
    .click();
  await showing(t('till.line.takeOff.howMany'), 'line');
  await close();
  await close();

  await press(t('till.counter.table'));
  await showing(t('menu.cover.uncharged', { names: 'Mio' }), 'cover');
  await press(t('menu.cover.chargeNow', { due: 1 }));
  await expect(page.getByRole('checkbox', { name: 'Mio' })).toBeChecked();
  await press(t('till.counter.ordersOf', { name: names[3] }));
  await showing(t('till.counter.split'), 'bill');
  await press(t('till.discount.title'));
  await field(page, t('till.discount.amount')).fill('101');
  await radio(page, t('till.reasons.rounding')).click();
  await showing(t('till.discount.before'), 'discount');
  await press(t('till.discount.confirm'));
  await page.getByRole('checkbox', { name: t('till.receipt.title') }).click();
  await press(t('till.counter.split'));
  await showing(t('till.counter.unsplit'), 'ways');
  await sheet.getByRole('radio').nth(1).click();
  await radio(page, t('common.paymentMethods.cash')).first().click();
  await radio(page, t('common.paymentMethods.card_terminal')).last().click();
  await field(page, t('till.counter.received')).fill('5000');
  await showing(t('till.counter.change'), 'split');
  await press(t('till.counter.record'));
  await press(t('till.receipt.addAddressee'));
  await field(page, t('till.receipt.addresseeName')).fill('株式会社 山田商事');
  await press(t('common.save'));
  await showing(t('till.receipt.changeAddressee'), 'receipt');
  await guestAt(page, t).shareReceipt(`.cache/screenshots/till-receipt.${locale}.pdf`);

  const [unanswered] = (await bar.db.list(openOrders({ open: true }))).filter(({ walkIn }) => walkIn);
  await bar.db.atomically((tx) => tx.set('pendingCharges', unanswered!.id, { idempotencyKey: 'key' }));
  await press(t('common.back'));
  await button(page.getByRole('article', { name: table + 3 }), t('visits.seats.settle')).click();
  await radio(page, t('common.paymentMethods.cash')).click();
  await press(t('till.counter.record'));
  await showing(t('till.charge.title'), 'pending');
  await press(t('till.charge.title'));
  await radio(page, t('till.charge.charged')).click();
  await showing(t('till.charge.reference'), 'charge');

  await page.goto('/staff/closing');
  await showing(t('till.closing.net'), 'closing');
  await press(t('bar.routes.DayOrders'));
  await radio(page, t('till.dayOrders.filters.paid')).click();
  await shot(page, 'till-day-orders');
  await page.getByRole('button', { name: 'Ren' }).click();
  await showing(t('till.dayOrders.correct'), 'day-order');
  for (const correction of ['method', 'void'] as const) {
    await button(page, t('till.dayOrders.correct')).click();
    await press(t(`till.${correction}.title`));
    await showing(t(`till.${correction}.effect`), correction);
    await close();
  }
  await close();
  await press(t('common.back'));

  await press(t('till.drawer.open'));
  await field(page, t('till.drawer.float')).fill('30000');
  await field(page, t('till.drawer.counted')).fill('37000');
  await showing(t('till.drawer.difference'), 'drawer');
  await press(t('till.drawer.confirm'));
  await showing(t('till.closing.closed'), 'closed');
  await scrollTo(shown(page, t('till.closing.cashExpected')));
  await shot(page, 'till-closed-drawer');

  await button(page, t('bar.routes.Sales')).click();
  await showing(t('till.sales.byDay'), 'sales');
  await radio(page, t('till.sales.period', { days: 30 })).click();
  await showing(t('till.sales.figures'), 'sales-month');
  await scrollTo(shown(page, t('till.sales.slowest')));
  await shot(page, 'till-sales-stock');
});
