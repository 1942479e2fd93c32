import { readOffer } from '../../../functions/src/menu/offers';
import { expect, test } from '../../support/fixtures';
import { button, shown } from '../../support/locators';
import { xlsx } from '../../support/sheets';
import { chooseFile, storedSakes } from '../steps/catalogue';

const WORKBOOK = xlsx({
  定番: [
    ['酒名', '蔵元', '産地'],
    ['山眠', '山眠酒造', '秋田'],
  ],
  季節: [
    ['お品書き', 'グラス', '徳利の値段'],
    ['初雪', 800, 1500],
    ['川風', '$6.00', 1300],
  ],
});

test('staff choose a sheet, match its odd columns, and see its problems by row and column', async ({
  bar,
  open,
}) => {
  const page = await open(await bar.member('staff'), '/staff/import');
  const pick = (name: string) => page.getByRole('radio', { name }).first().click();
  await chooseFile(button(page, 'Choose a file'), 'menu.pdf', '%PDF-1.7');
  await expect(shown(page, 'We can’t open this file')).toBeVisible();

  await chooseFile(button(page, 'Choose a file'), WORKBOOK.name, WORKBOOK.bytes);
  await pick('季節');
  await expect(shown(page, 'Choose the column that holds the sake names')).toBeVisible();
  await page.getByRole('button', { name: 'お品書き' }).click();
  await pick('Japanese name');
  await expect(shown(page, 'Two price columns are for the same size')).toBeVisible();
  await page.getByRole('button', { name: '徳利の値段' }).click();
  await pick('Price');
  await pick('180 ml');
  await button(page, 'Done').click();

  await button(page, 'Next').click();
  await pick('Before tax');
  await pick('120 ml');
  await button(page, 'Next').click();
  await expect(shown(page, 'Row 3, column “グラス”')).toBeVisible();
  await button(page, 'Import 2 sakes').click();
  await expect(shown(page, '2 added, 0 changed')).toBeVisible();

  const sake = (await storedSakes(bar)).find(({ nameJa }) => nameJa === '初雪')!;
  expect((await readOffer(bar.db, sake.id))!.items).toMatchObject([
    { servingMl: 120, priceJpy: 800 },
    { servingMl: 180, priceJpy: 1500 },
  ]);
});
