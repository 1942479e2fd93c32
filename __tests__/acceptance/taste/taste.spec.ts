import type { Page } from '@playwright/test';
import type { Bar } from '../../../dev/harness';
import type { SakeOptions } from '../../../dev/harness/sakes';
import { expect, test } from '../../support/fixtures';
import { giveStars, learnerAt } from '../steps/learn';
import { ordersOf } from '../steps/orders';

async function stockMenu(bar: Bar) {
  const add = async (nameEn: string, sweetDry: number, lightRich: number, more?: SakeOptions) =>
    (await bar.addSake({ nameJa: '', nameEn, sweetDry, lightRich, ...more })).sake;
  const [, , snow, river, orchard, honey] = await Promise.all([
    add('Gone', 4, 2, { items: [{ stockServings: 0 }] }),
    add('Cellared', 4, 2, { onMenu: false }),
    add('Snow', 5, 1),
    add('River', 4, 3, { pairings: ['sashimi'] }),
    add('Orchard', 2, 3),
    add('Honey', 1, 5, { brewery: { prefecture: 'saga' } }),
  ]);
  return { snow, river, orchard, honey };
}

const expectOffered = (page: Page, names: string[]) =>
  expect
    .poll(() =>
      page.getByRole('button', { name: /^Add / }).evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel)),
    )
    .toEqual(names.map((name) => expect.stringContaining(name)));

test('a beginner goes from Home through the finder to a placed order in at most eight taps', async ({
  bar,
  open,
}) => {
  const [member, { river }] = await Promise.all([bar.member(), stockMenu(bar)]);
  await bar.seat(member);
  const guest = learnerAt(await open(member));
  const taps = await guest.page.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });

  await guest.button('Not sure what to order?').click();
  await guest.prefer('dry', 'light', 'fruity');
  await expectOffered(guest.page, ['Snow', 'River', 'Orchard']);
  await expect(guest.text('Dry and light, just as you like it')).toBeVisible();

  await guest.radio('Sashimi & sushi').click();
  await expectOffered(guest.page, ['River', 'Snow', 'Orchard']);
  await expect(guest.text('Good with sashimi & sushi')).toBeVisible();

  await guest.order('River');
  await guest.seesOrder(1);
  expect(await taps.jsonValue()).toEqual({ count: 8 });
  expect(await ordersOf(bar, member)).toMatchObject([{ lines: [{ sakeId: river.id, qty: 1 }] }]);
});

test('ratings fill in My taste and lead the finder, until the guest asks for something else', async ({
  bar,
  open,
}) => {
  const [member, { snow, river, honey }] = await Promise.all([bar.member(), stockMenu(bar)]);
  await Promise.all([
    giveStars(member, snow.id, 1),
    giveStars(member, river.id, 3),
    giveStars(member, honey.id, 5),
  ]);
  const { page, button, text, prefer } = learnerAt(await open(member, '/my-sake'));

  await button('My taste').click();
  await expect(page.getByRole('heading', { name: 'Sweet and rich' })).toBeVisible();
  await expect(text('2 of 47 prefectures')).toBeVisible();
  await expect(button('Niigata 2')).toBeVisible();

  await button('Find my sake').click();
  await expectOffered(page, ['Honey', 'Orchard', 'River']);
  await expect(text('You gave it 5 stars')).toBeVisible();

  await button('Choose by mood').click();
  await prefer('dry', 'medium', 'fruity');
  await expectOffered(page, ['River', 'Orchard', 'Honey']);
});

test('sorting the Menu by an unknown taste offers the finder, whose answers then order it', async ({
  bar,
  open,
}) => {
  const [member] = await Promise.all([bar.member(), stockMenu(bar)]);
  const { page, button, radio, prefer } = learnerAt(await open(member, '/menu'));
  await button('Sort by').click();
  await radio('Closest to my taste').click();
  await button('Not sure what to order?').click();

  await prefer('sweet');
  await button('Back').click();
  await prefer('dry', 'light', 'fruity');
  await button('Back').click();
  await expectOffered(page, ['Snow', 'River', 'Orchard', 'Honey', 'Gone']);
});
