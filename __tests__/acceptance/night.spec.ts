import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { TABLET } from '../../dev/harness/browser';
import { servingsLeft } from '../../dev/harness/service';
import { sumOf } from '../../domain/numbers';
import { japanInstant } from '../../domain/time';
import { expect, test } from '../support/fixtures';
import { button, fact } from '../support/locators';
import { addToSlip, cardOf, giveReason, guestAt, markReady, markServed } from './steps/orders';
import { showScreen } from './steps/phone';
import { openCorrection, openOrder, settleTab, takePayment } from './steps/till';
import { setPasscode } from './steps/visits';

test.use({
  barOptions: {
    settings: {
      seats: ['Counter 1', 'Counter 2', 'Table A'],
      weeklyHours: Array(7).fill({ opens: '18:00', closes: '02:00' }),
    },
  },
});

async function yenBeside(scope: Page | Locator, label: string) {
  const [, digits] = /¥([\d,]+)/.exec(await fact(scope, label).innerText())!;
  return Number(digits!.replaceAll(',', ''));
}

async function readReceipt(page: Page, number: number) {
  await openOrder(page, number);
  const sheet = page.getByRole('dialog', { name: `Order ${number}` });
  const receipt = {
    number: (await fact(sheet, 'Receipt no.').innerText()).split('\n').at(-1),
    tax: await yenBeside(sheet, 'Consumption tax 10%'),
    total: await yenBeside(sheet, 'Total'),
    refunded: await sheet.getByText('Refunded on').isVisible(),
  };
  await button(sheet, 'Close').click();
  return receipt;
}

async function shareCsv(page: Page, month: string) {
  const download = page.waitForEvent('download');
  await button(page, `Share the CSV for ${month}`).click();
  const text = await readFile(await (await download).path(), 'utf8');
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

test('night: across midnight, the receipts, the report and the CSV agree to the yen', async ({
  bar,
  open,
}) => {
  test.slow();
  // The last night of a month, and prices whose tax has to be rounded.
  bar.setClock(japanInstant('2031-01-31', '23:20'));
  const [okami, aoiLogin, samLogin, byGlass, byBottle] = await Promise.all([
    bar.member('admin'),
    bar.member('guest', { displayName: 'Aoi' }),
    bar.member('guest', { displayName: 'Sam' }),
    bar.addSake({ items: [{ priceJpy: 855 }] }),
    bar.addSake({ nameJa: '川風', nameEn: 'Kawakaze', stockMl: 1800, items: [{ priceJpy: 706 }] }),
  ]);
  const till = await open(okami, '/staff/passcode', { viewport: TABLET });
  const aoi = guestAt(await open(aoiLogin, '/check-in'));
  const sam = guestAt(await open(samLogin, '/check-in'));

  async function order(guest: typeof aoi, sakeName: string, qty: number, number: number) {
    await showScreen(guest.page, '/menu');
    await guest.order(sakeName, qty);
    await guest.seesOrder(number);
  }

  async function serve(number: number) {
    await markReady(till, number);
    await markServed(till, number);
  }

  await test.step('two guests check in and order', async () => {
    await setPasscode(till, '482913');
    await showScreen(till, '/staff/board');
    await aoi.enterPasscode('482913');
    await aoi.takeSeat('Counter 1');
    await aoi.order('Yukiakari Nama');
    await aoi.seesOrder(1);
    await sam.enterPasscode('482913');
    await sam.takeSeat('Counter 2');
    await sam.order('Kawakaze', 2);
    await expect(cardOf(till, 2)).toContainText(/Counter 2.*Sam.*First visit: check ID/);
    await serve(1);
    await serve(2);
  });

  await test.step('a call is answered', async () => {
    await sam.page.goto('/tonight');
    await sam.button('Water').first().click();
    await till.getByRole('button', { name: 'Counter 2 asks for water' }).click();
    await expect(sam.text('Water: someone is coming')).toBeVisible();
  });

  await test.step('after midnight the numbers carry on, and a walk-in orders', async () => {
    bar.setClock(japanInstant('2031-02-01', '00:10'));
    await order(aoi, 'Yukiakari Nama', 1, 3);
    await button(till, 'Spoken order').click();
    await till.getByRole('radio', { name: 'Table A' }).click();
    await addToSlip(till, 'Kawakaze', 3);
    await button(till, 'Put on the board').click();
    await expect(cardOf(till, 4)).toContainText(/Table A.*Walk-in/);
    await serve(3);
    await serve(4);
  });

  await test.step('one order is cancelled and one is written off', async () => {
    await order(sam, 'Yukiakari Nama', 2, 5);
    await button(till, 'Cancel order 5').click();
    await giveReason(till, 'Cancel order 5', 'Last train', 'Cancel the order');
    await expect(sam.page.getByText('Last train')).toBeVisible();

    await order(sam, 'Kawakaze', 1, 6);
    await markReady(till, 6);
    await button(till, 'Write off order 6').click();
    await giveReason(till, 'Write off order 6', 'Spilt', 'Write off ¥777');
  });

  await test.step('everyone pays, and one order is refunded', async () => {
    await takePayment(till, 'Counter 2', 'Cash');
    await settleTab(till, 'Counter 1', 'Card');
    await settleTab(till, 'Table A', 'Cash');
    await showScreen(till, '/staff/closing');
    await expect(button(till, 'Fri 31 Jan 2031')).toBeVisible();
    await till.getByRole('button', { name: 'Orders & Receipts' }).click();
    await openOrder(till, 2);
    await openCorrection(till, 'Refund order 2');
    await giveReason(till, 'Refund order 2', 'The sake was off', 'Refund ¥1,553');
    await expect(till.getByText('Refunded on')).toBeVisible();
    await button(till, 'Close').click();
  });

  const receipts = [];
  for (const number of [1, 2, 3, 4]) receipts.push(await readReceipt(till, number));
  expect(receipts).toEqual([
    { number: '20310131-001', tax: 85, total: 940, refunded: false },
    { number: '20310131-002', tax: 141, total: 1553, refunded: true },
    { number: '20310131-003', tax: 85, total: 940, refunded: false },
    { number: '20310131-004', tax: 212, total: 2330, refunded: false },
  ]);
  const kept = receipts.filter((receipt) => !receipt.refunded);
  const net = { tax: sumOf(kept, ({ tax }) => tax), total: sumOf(kept, ({ total }) => total) };

  await button(till, 'Back').click();
  const reported = {
    'Cash (2)': '¥3,883',
    'Card (2)': '¥1,880',
    'Refunds (1)': '−¥1,553',
    'Cash expected': '¥2,330',
    'Unpaid (0)': '¥0',
    'Write-offs (1)': '¥777',
    'Cancelled (1)': '¥1,881',
    '23:00': '¥940',
    '0:00': '¥3,270',
  };
  for (const [label, amount] of Object.entries(reported))
    await expect(fact(till, label)).toHaveText(label + amount);
  expect({ tax: await yenBeside(till, 'Of which tax'), total: await yenBeside(till, 'Net takings') }).toEqual(
    net,
  );

  const rows = await shareCsv(till, 'Jan 2031');
  const column = (name: string) => sumOf(rows, (row) => Number(row[name]));
  expect({ tax: column('Tax'), total: column('Total') }).toEqual(net);
  expect(column('Written off')).toBe(777);
  expect(
    rows
      .filter((row) => row.Type === 'Payment')
      .map((row) => [row.Number, Number(row.Tax), Number(row.Total)])
      .sort(),
  ).toEqual(receipts.map(({ number, tax, total }) => [number, tax, total]));

  // Only the cancelled glasses went back into stock.
  expect(await servingsLeft(bar, byGlass.item)).toBe(10 - 2);
  expect(await servingsLeft(bar, byBottle.item)).toBe(20 - 6);
});
