import { importFile } from '../../../functions/src/catalogue/importFile';
import { expect, test, textsIn } from '../../support/fixtures';
import { button, shown } from '../../support/locators';
import { csv } from '../../support/sheets';

const t = textsIn('en');

test('readings: a brand is confirmed once, for every sake now and later, and can be corrected', async ({
  bar,
  open,
}) => {
  const stock = (...rows: string[]) =>
    importFile(bar.db, csv('酒名,蔵元,価格,在庫', ...rows), { servingMl: 90, pricesIncludeTax: false });
  await stock('獺祭 純米大吟醸,旭酒造,,', '獺祭 磨き二割三分,旭酒造,,', '大山 特別純米 北窓,北窓酒造,800,5');
  const [staff, guest] = await Promise.all([
    open(await bar.member('staff'), '/staff/readings'),
    open(await bar.member(), '/search'),
  ]);
  const readingOf = (name: string) => staff.getByLabel(t('catalogue.readings.of', { name }), { exact: true });

  await test.step('the menu’s words come first, and a guest sees no guess', async () => {
    await expect(staff.getByRole('textbox').first()).toHaveValue('おおやま');
    await expect(readingOf('獺祭')).toHaveValue('だっさい');
    await expect(shown(guest, '獺祭 Junmai Daiginjo')).toBeVisible();
  });

  await test.step('one tap confirms the screenful, and skips the word that nobody knows', async () => {
    await button(staff, t('catalogue.readings.open.save', { count: 3 })).click();
    await expect(shown(staff, t('catalogue.readings.skipped'))).toBeVisible();
    await expect(shown(guest, 'Oyama Tokubetsu Junmai 北窓')).toBeVisible();
  });

  await test.step('a correction reaches the name', async () => {
    await staff.getByRole('tab', { name: t('catalogue.readings.answered.tab', { words: 3 }) }).click();
    await readingOf('大山').fill('だいせん');
    await button(staff, t('catalogue.readings.answered.save', { count: 1 })).click();
    await expect(shown(guest, 'Daisen Tokubetsu Junmai 北窓')).toBeVisible();
  });

  await test.step('a later import follows, and all are found by the brand', async () => {
    await stock('獺祭 にごり,旭酒造,,');
    await guest.getByRole('textbox').fill('dassai');
    await expect(shown(guest, t('common.sakes', { count: 3 }))).toBeVisible();
    await expect(shown(guest, 'Dassai Nigori')).toBeVisible();
  });
});
