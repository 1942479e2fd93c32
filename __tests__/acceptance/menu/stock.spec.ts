import { cartOf, place, servingsLeft } from '../../../dev/harness/service';
import { readOffer } from '../../../functions/src/menu/offers';
import { expect, test } from '../../support/fixtures';
import { button } from '../../support/locators';

test('low stock comes first, and a row stays put while it is topped up', async ({ bar, open }) => {
  const [staff, , { item, sake }] = await Promise.all([
    bar.member('staff'),
    bar.addSake({ items: [{ stockServings: 4 }] }),
    bar.addSake({ nameJa: '川風', nameEn: 'Kawakaze', reading: 'かわかぜ', items: [{ stockServings: 2 }] }),
  ]);
  const page = await open(staff, '/staff/stock');
  const rows = page.getByRole('group');
  await expect(rows).toContainText([/Kawakaze.*Low/, 'Yukiakari Nama']);
  await expect(rows.first()).toContainText('Junmai ginjo · 55% · Yukiakari Brewery');

  await button(page, 'One more: Kawakaze 90 ml').click({ clickCount: 3 });
  await expect(rows.first().getByText('5', { exact: true })).toBeVisible();
  await expect(rows).toContainText(['Kawakaze', 'Yukiakari Nama']);
  expect(await servingsLeft(bar, item)).toBe(5);

  await page.getByRole('textbox', { name: 'Sake or brewery' }).fill('カワカゼ');
  await expect(rows).toHaveCount(1);
  await page.getByRole('switch', { name: 'Kawakaze on the menu' }).click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  expect(await readOffer(bar.db, sake.id)).toMatchObject({ onMenu: false, items: [{ stockServings: 5 }] });
});

test('a count that a sale has overtaken is refused, and can then be sent again', async ({ bar, open }) => {
  const [staff, guest, { item, offer }] = await Promise.all([
    bar.member('staff'),
    bar.member('guest'),
    bar.addSake({ items: [{ stockServings: 5 }, { servingMl: 180, stockServings: 7 }] }),
  ]);
  await bar.seat(guest);
  const page = await open(staff, '/staff/stock');
  await button(page, 'Count Yukiakari Nama').click();
  const count = page.getByRole('textbox', { name: '90 ml servings' });
  await count.fill('1.5');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a whole number')).toBeVisible();

  await count.fill('６');
  await place(guest, [item, 2]);
  await expect(page.getByText('Now 3.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('The stock changed while you were editing')).toBeVisible();
  expect(await servingsLeft(bar, item)).toBe(3);

  await count.fill('4');
  await button(page, 'Save').click();
  await expect(count).toBeHidden();
  expect(await Promise.all(offer.items.map((size) => servingsLeft(bar, size)))).toEqual([4, 7]);
});

test('every size follows an open bottle, until the sake is counted by the serving again', async ({
  bar,
  open,
}) => {
  const [staff, { sake, item }] = await Promise.all([
    bar.member('staff'),
    bar.addSake({ items: [{ servingMl: 90 }, { servingMl: 180 }] }),
  ]);
  const page = await open(staff, '/staff/stock');
  await button(page, 'Count Yukiakari Nama').click();
  await page.getByRole('radio', { name: 'Open bottle' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Please fill this in')).toBeVisible();
  await page.getByRole('textbox', { name: 'Millilitres left' }).fill('290');
  await staff.ok('placeWalkInOrder', { ...cartOf([item, 1]), seat: null });
  await button(page, 'Save').click();
  await expect(page.getByText('The stock changed while you were editing')).toBeVisible();
  await page.getByRole('textbox', { name: 'Millilitres left' }).fill('200');
  await button(page, 'Save').click();
  await button(page, 'Yukiakari Nama +1,800 ml').click();
  await button(page, 'Yukiakari Nama −90 ml').click();
  await expect(page.getByRole('group')).toContainText(/1,910 ml.*90 ml × 21.*180 ml × 10/);

  await button(page, 'Count Yukiakari Nama').click();
  await page.getByRole('radio', { name: 'By the serving' }).click();
  await page.getByRole('textbox', { name: '90 ml servings' }).fill('8');
  await page.getByRole('textbox', { name: '180 ml servings' }).fill('0');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await readOffer(bar.db, sake.id)).toMatchObject({
    stockMl: null,
    items: [{ stockServings: 8 }, { stockServings: 0 }],
  });
});

test('cancelling shows what would return to a bottle counted as empty, and staff can keep it sold out', async ({
  bar,
  open,
}) => {
  const [staff, { sake, item }] = await Promise.all([bar.member('staff'), bar.addSake({ stockMl: 720 })]);
  await staff.ok('placeWalkInOrder', { ...cartOf([item, 2]), seat: null });
  await staff.ok('adjustStock', {
    editId: 'count',
    sakeId: sake.id,
    menuItemId: null,
    delta: -540,
    expected: 540,
  });

  const page = await open(staff, '/staff/board');
  await button(page, 'Cancel order 1').click();
  await page.getByRole('dialog').getByRole('radio').first().click();
  await expect(page.getByText('stock 0 ml → 180 ml')).toBeVisible();
  await page.getByRole('switch', { name: 'Mark Yukiakari Nama as sold out' }).click();
  await button(page, 'Cancel the order').click();
  await expect(page.getByText('Order 1 cancelled')).toBeVisible();
  expect(await servingsLeft(bar, item)).toBe(0);
});
