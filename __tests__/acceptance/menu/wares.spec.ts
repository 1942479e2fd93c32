import type { Page } from '@playwright/test';
import { stockSampleBar } from '../../../dev/harness';
import { serve } from '../../../dev/harness/service';
import { cartFor, lineOf } from '../../../dev/harness/wares';
import { sakeIdsOf } from '../../../domain/orders/lines';
import { recentJournal } from '../../../functions/src/journal/pages';
import { readMenu } from '../../../functions/src/menu/offers';
import { expect, test } from '../../support/fixtures';
import { button, field, shown } from '../../support/locators';
import { ordersOf } from '../steps/orders';

const tap = (page: Page, role: 'button' | 'radio' | 'tab', name: string | RegExp) =>
  page.getByRole(role, { name }).last().click();

test('a lesson offers the bar’s new flight, and its guest rates the three side by side', async ({
  bar,
  open,
}) => {
  const [member, staff] = await Promise.all([bar.member(), bar.member('staff'), stockSampleBar(bar.db)]);
  await bar.seat(member);
  const [guest, counter] = await Promise.all([
    open(member, '/lessons/polishing'),
    open(staff, '/staff/stock'),
  ]);

  await tap(counter, 'tab', 'Flights and food');
  await tap(counter, 'button', 'Add to Flights');
  await tap(counter, 'button', 'Save');
  await expect(shown(counter, 'Choose at least two sakes')).toBeVisible();
  await field(counter, 'English name').fill('Any three');
  await field(counter, 'Price before tax').fill('1500');
  await tap(counter, 'radio', 'Guests pick any three');
  await tap(counter, 'button', 'Save');

  await tap(guest, 'button', 'Compare these 3 in a flight');
  await expect(guest.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await tap(guest, 'button', /Order now.*¥1,650/);
  await tap(guest, 'button', 'Place order');
  await tap(guest, 'button', 'Your flight, side by side');
  const [order] = await ordersOf(bar, member);
  await serve(staff, order!);
  for (const [place, stars] of [5, 2, 4].entries()) {
    await guest.getByRole('radiogroup', { name: 'Your flight' }).getByRole('radio').nth(place).click();
    await guest.getByRole('radio', { name: `${stars} out of 5 stars`, exact: true }).click();
  }
  const starsGiven = async () => {
    const { ratings } = await recentJournal(bar.db, member.userId);
    return sakeIdsOf(order!.lines).map(
      (id) => Object.values(ratings).find(({ sakeId }) => sakeId === id)?.stars,
    );
  };
  await expect.poll(starsGiven).toEqual([5, 2, 4]);
});

test('an owner chooses round prices on the first day, adds a dish, and recounts it as it sells', async ({
  bar,
  open,
}) => {
  const admin = await bar.member('admin');
  const page = await open(admin, '/staff');
  const count = field(page, 'How many are left (optional)');
  const dish = async () => (await readMenu(bar.db)).wares[0]!;
  const sellOne = async () =>
    admin.ok('placeWalkInOrder', { ...(await cartFor(bar.db, 'nobody', lineOf(await dish()))), seat: null });

  await tap(page, 'button', 'Say how you write prices');
  await expect(button(page, 'Save')).toBeDisabled();
  await tap(page, 'radio', 'Tax included');
  await tap(page, 'button', 'Save');
  await button(page, 'Stock').click();
  await tap(page, 'tab', 'Flights and food');
  await tap(page, 'button', 'Add to Food');
  await field(page, 'English name').fill('Oden');
  await field(page, 'Price with tax').fill('600');
  await count.fill('5');
  await tap(page, 'button', 'Save');
  await tap(page, 'button', /Oden.*¥600.*5 left/);

  expect((await sellOne()).order.totalJpy).toBe(600);
  await expect(count).toHaveValue('4');
  await count.fill('10');
  await sellOne();
  await page.getByText('Now 3.').waitFor();
  await tap(page, 'button', 'Save');
  await expect(page.getByText('The stock changed while you were editing')).toBeVisible();
  await count.fill('9');
  await tap(page, 'button', 'Save');
  await expect.poll(dish).toMatchObject({ stock: 9 });
});
