import type { Locator, Page } from '@playwright/test';
import { serve, servingsLeft } from '../../../dev/harness/service';
import { addWares, cartFor, draftCover, draftFlight, draftItem, lineOf } from '../../../dev/harness/wares';
import type { RequestedLine } from '../../../domain/orders/lines';
import { HOUR, japanInstant } from '../../../domain/time';
import { expect, test } from '../../support/fixtures';
import { button, fact, field, radio, shown } from '../../support/locators';
import { giveReason } from '../steps/orders';
import { showScreen } from '../steps/phone';
import { openCorrection, openOrder } from '../steps/till';
import { partyAt } from '../steps/visits';

test.use({ barOptions: { settings: { seats: ['Counter 1', 'Table A'] } } });

const sheetOn = (page: Page, name: string) => page.getByRole('dialog', { name });

async function splitAmong(sheet: Locator, methods: string[]) {
  await button(sheet, 'Split the bill, or mix methods').click();
  await sheet
    .page()
    .getByRole('radio', { name: new RegExp(`^${methods.length} ways`) })
    .click();
  for (const [index, method] of methods.entries())
    await radio(sheet.getByRole('radiogroup', { name: `Share ${index + 1}` }), method).click();
}

test('bill: a table of four on a Friday, from the cover charge to the closed day', async ({ bar, open }) => {
  test.slow();
  bar.setClock(japanInstant('2031-01-31', '19:00'));
  const [okami, haru, house, second, third] = await Promise.all([
    bar.member('admin'),
    bar.member('staff', { displayName: 'Haru' }),
    bar.addSake({ items: [{ priceJpy: 818 }] }),
    bar.addSake({ stockMl: 720 }),
    bar.addSake({ stockMl: 720 }),
  ]);
  // Guests saw ¥900 for the glass, and go on seeing it.
  await okami.ok('switchPricing', { pricesIncludeTax: true });
  const flight = draftFlight({ priceJpy: 1500, sakeIds: [house, second, third].map(({ sake }) => sake.id) });
  const [edamame, sashimi] = [draftItem({ priceJpy: 400 }), draftItem({ nameEn: 'Sashimi', priceJpy: 1280 })];
  await addWares(bar.db, draftCover({ priceJpy: 500 }), flight, edamame, sashimi);
  await haru.ok('setPasscode', {
    passcodeId: 'friday',
    code: '482913',
    validFrom: 0,
    validTo: bar.now() + HOUR,
  });

  async function arrive(displayName: string, ...lines: RequestedLine[]) {
    const guest = await bar.member('guest', { displayName });
    await guest.ok('checkIn', { code: '482913' });
    await guest.ok('chooseSeat', { seat: 'Table A' });
    const { order } = await guest.ok('placeOrder', await cartFor(bar.db, guest.userId, ...lines));
    return { guest, order };
  }
  const table = [
    await arrive('Aoi', lineOf(house.item, { qty: 4 })), // 4 × 900 + 500 = 4,100
    await arrive('Ren', lineOf(flight)), // 1,500 + 500 = 2,000
    await arrive('Mika', lineOf(edamame, { qty: 2 }), lineOf(sashimi)), // 800 + 1,280 + 500 = 2,580
    await arrive('Sam', lineOf(house.item, { qty: 3 })), // 3 × 900 + 500 = 3,200
  ];
  const till = await open(haru, '/staff/seats');
  const card = partyAt(till, 'Table A');
  await expect(card).toContainText('¥11,880 not served yet');

  async function changeGlasses(guest: string, change: (sheet: Locator) => Promise<void>) {
    await card.getByRole('button', { name: guest }).click();
    await sheetOn(till, guest)
      .getByRole('button', { name: /^Yukiakari Nama.*¥/ })
      .click();
    await change(sheetOn(till, 'Yukiakari Nama'));
    await button(sheetOn(till, guest), 'Close').click();
  }

  await test.step('two of Aoi’s glasses come off, and one of Sam’s is on the house', async () => {
    await changeGlasses('Aoi', async (sheet) => {
      await sheet.getByRole('button', { name: /more/i }).click();
      await giveReason(till, 'Yukiakari Nama', 'Two was plenty', 'Take 2 off');
    });
    for (const { order } of table) await serve(haru, order);
    await expect(card).toContainText('¥10,080 due'); // 11,880 − 1,800
    await changeGlasses('Sam', () => giveReason(till, 'Yukiakari Nama', 'Birthday', 'Make 1 on the house'));
    await expect(card).toContainText('¥9,180 due'); // 10,080 − 900
    expect(await servingsLeft(bar, house.item)).toBe(10 - 2 - 1 - 3);
  });

  await test.step('¥30 comes off, and the rest is split four ways with one receipt', async () => {
    await button(card, 'Settle the table').click();
    const sheet = sheetOn(till, 'Take payment');
    await button(sheet, 'Discount').click();
    await field(till, 'Yen off, tax included').fill('30');
    await giveReason(till, 'Discount', 'Rounded down', 'Change the bill to ¥9,150');

    // 9,150 by four is 2,288, 2,288, 2,287 and 2,287. The third pays by card, but Haru taps Cash.
    await splitAmong(sheet, ['Cash', 'Cash', 'Cash', 'Card']);
    await field(sheet, 'Amount received').fill('5000');
    await expect(fact(sheet, 'Short by')).toContainText('¥1,863');
    await expect(button(sheet, 'Record and free the seat')).toBeDisabled();
    await field(sheet, 'Amount received').clear();
    await sheet.getByRole('checkbox', { name: 'Receipt' }).click();
    await button(sheet, 'Record and free the seat').click();

    await button(till, 'Add an addressee').click();
    await field(till, 'Name or company').fill('Yamada Trading');
    await button(till, 'Save').click();
    await expect(shown(till, 'Received from Yamada Trading')).toBeVisible();
    await expect(fact(till, 'Taxed at 10%, tax included')).toContainText('¥9,150');
    await expect(fact(till, 'Payment method')).toContainText('Cash ¥6,863 · Card ¥2,287');
  });

  await test.step('the wrong method is corrected', async () => {
    await showScreen(till, '/staff/closing');
    await expect(fact(till, 'Cash expected')).toContainText('¥6,863');
    await till.getByRole('button', { name: 'Orders & Receipts' }).click();
    await openOrder(till, 3);
    await openCorrection(till, 'Change the payment method');
    await splitAmong(sheetOn(till, 'Change the payment method'), ['Cash', 'Cash', 'Card', 'Card']);
    await giveReason(till, 'Change the payment method', 'Mika paid by card', 'Change the method');
    await button(till, 'Close').click();
    await button(till, 'Back').click();
  });

  await test.step('the drawer is counted and the day closed', async () => {
    await expect(fact(till, 'Cash expected')).toContainText('¥4,576');
    await button(till, 'Count the drawer and close').click();
    await field(till, 'Float').fill('30000');
    await field(till, 'Cash counted').fill('34500');
    await button(till, 'Close the day').click();
    await expect(shown(till, 'This day is closed')).toBeVisible();

    const closed = {
      'Cash (3)': '¥4,576', // 2 × 2,288
      'Card (2)': '¥4,574', // 2 × 2,287
      Total: '¥9,150',
      'Of which tax': '¥832', // An eleventh of 2,300, 2,000, 2,550 and 2,300: 209 + 182 + 232 + 209
      Difference: '¥76 short', // 34,500 − 30,000 − 4,576
      'On the house (1)': '¥900',
      'Discounts (1)': '¥30',
      'Lines taken off (1)': '¥1,800',
      'Unpaid (0)': '¥0',
    };
    for (const [label, amount] of Object.entries(closed))
      await expect(fact(till, label)).toHaveText(label + amount);
    await showScreen(till, '/staff/seats');
    await expect(button(till, 'Table A')).toBeVisible();
  });

  await test.step('Sam’s receipt shows his own order, and nobody else’s', async () => {
    const { guest, order } = table[3]!;
    const phone = await open(guest, `/receipts/${order.id}`);
    await expect(shown(phone, '1 on the house')).toBeVisible();
    await expect(fact(phone, 'Total')).toContainText('¥2,300');
    await expect(fact(phone, 'Payment no.')).toContainText('P20310131-001');
    await button(phone, 'Receipt for the whole bill').click();
    await expect(shown(phone, 'paid together with other guests')).toBeVisible();
  });
});
