import { randomUUID } from 'node:crypto';
import { stockSampleBar } from '../../dev/harness';
import { serve } from '../../dev/harness/service';
import { addWares, draftCover, draftItem } from '../../dev/harness/wares';
import { stockSampleWares } from '../../dev/sample/wares';
import { localised, type Bilingual } from '../../domain/language';
import { EMPTY_MENU } from '../../domain/menu/records';
import { HOUR } from '../../domain/time';
import { ordersOf } from '../acceptance/steps/orders';
import { button, field, scrollTo } from '../support/locators';
import { scenes } from '../support/scenes';

scenes('flights, food and the cover', async ({ bar, open, t, locale, shot }) => {
  const [member, admin] = await Promise.all([bar.member('guest'), bar.member('admin')]);
  await admin.ok('switchPricing', { pricesIncludeTax: true });
  await admin.ok('setPasscode', {
    passcodeId: randomUUID(),
    code: '482913',
    validFrom: 0,
    validTo: bar.now() + HOUR,
  });
  await stockSampleBar(bar.db);
  const { set, pick, items } = await stockSampleWares(bar.db);
  await addWares(
    bar.db,
    draftCover({
      descriptionJa: '季節の小鉢をお出しします。',
      descriptionEn: 'It comes with a small seasonal dish.',
    }),
  );
  const name = (named: Bilingual<'name'>) => localised(named, 'name', locale);
  const page = await open(member, '/check-in');
  const add = (ware: Bilingual<'name'>) => button(page, t('menu.list.add', { name: name(ware) })).click();

  await page.getByText('¥500').waitFor();
  await shot(page, 'check-in-cover');
  await field(page, t('visits.checkIn.passcode')).fill('482913');
  await button(page, t('visits.checkIn.submit')).last().click();
  await page.getByRole('tab', { name: t('menu.wares.flights') }).click();
  await shot(page, 'menu-flights');
  await add(pick);
  for (const row of [2, 0]) await page.getByRole('checkbox').nth(row).click();
  await shot(page, 'flight-pick');
  await button(page, t('common.close')).click();
  await add(set);
  await shot(page, 'flight-set');
  await button(page, t('orders.serving.addToCart')).click();

  await page.getByRole('tab', { name: name(EMPTY_MENU.categories[0]!) }).click();
  await shot(page, 'menu-food');
  await add(items[1]!);
  await shot(page, 'food-sheet');
  await page.getByRole('button', { name: t('orders.serving.orderNow') }).click();
  await shot(page, 'cart-whole-bill');
  await page.getByRole('button', { name: t('orders.cart.place') }).click();
  await page.getByText(t('menu.flight.open')).waitFor();
  const counter = await open(admin, '/staff/board');
  await counter.getByRole('article').waitFor();
  await shot(counter, 'board-flight');
  await button(counter, t('common.orderStatus.ready')).click();
  await counter.getByRole('tab', { name: t('common.orderStatus.ready') }).click();
  await button(counter, t('till.writeOff.title', { number: 1 })).click();
  await counter.getByRole('radio', { name: t('orders.reasons.spilt') }).click();
  await counter.getByRole('switch', { name: t('till.writeOff.keepCover'), checked: true }).waitFor();
  await shot(counter, 'write-off-cover');
  await serve(admin, (await ordersOf(bar, member))[0]!);
  await page.getByText(t('orders.status.headlines.served')).waitFor();
  await shot(page, 'order-flight');
  await page.goto(`${new URL(page.url()).pathname}/flight`);
  await page.getByRole('radio', { name: t('common.stars', { stars: 4 }), exact: true }).click();
  await shot(page, 'flight-tasting');

  await counter.goto('/staff/seats');
  await counter.getByRole('button', { name: 'Aoi' }).first().click();
  await button(counter, t('common.more', { name: t('menu.cover.heads') })).click();
  await shot(counter, 'party-head-count');
});

scenes('editing what the bar sells', async ({ bar, open, t, locale, shot }) => {
  const admin = await bar.member('admin');
  await stockSampleBar(bar.db);
  const { set, items } = await stockSampleWares(bar.db);
  await admin.ok('switchPricing', { pricesIncludeTax: true });
  await addWares(
    bar.db,
    draftItem({ nameJa: '鶏の唐揚げ', nameEn: 'Fried chicken', picture: 'fried', priceJpy: 600, stock: 0 }),
  );
  const page = await open(admin, '/staff/stock');
  const row = (name: string) => page.getByRole('button', { name }).click();

  await page.getByRole('tab', { name: t('menu.editor.tab') }).click();
  await shot(page, 'stock-wares');
  await row(localised(set, 'name', locale));
  await shot(page, 'flight-editor');
  await scrollTo(button(page, t('menu.editor.sakeIds.choose')));
  await shot(page, 'flight-editor-sakes');
  await button(page, t('common.close')).click();
  await row(localised(items[3]!, 'name', locale));
  await scrollTo(button(page, t('common.delete')));
  await shot(page, 'item-editor');
  await button(page, t('common.close')).click();
  await button(page, t('menu.editor.newCategory')).click();
  await shot(page, 'category-sheet');

  await page.goto('/staff/settings');
  await row(t('menu.pricing.label'));
  await page.getByRole('radio', { name: t('menu.pricing.added.label') }).click();
  await shot(page, 'pricing-preview');
  await page.keyboard.press('Escape');
  await row(t('menu.cover.title'));
  await shot(page, 'cover-sheet');
});
