import type { Page } from '@playwright/test';
import { en } from '../../../src/i18n/en';
import { ja } from '../../../src/i18n/ja';
import { expect, test } from '../../support/fixtures';
import { button, heading, sakeRow, shown } from '../../support/locators';

const OTHER_SCREENS = [
  'check-in',
  'cart',
  'orders',
  'history',
  'badges',
  'want-to-try',
  'scan',
  'community',
  'staff',
  'staff/board',
  'staff/sakes',
];

const textsOf = (tree: object): string[] =>
  Object.values(tree).flatMap((branch) => (typeof branch === 'string' ? branch : textsOf(branch)));

const JAPANESE = new Set(textsOf(ja));
const ENGLISH_ONLY = new Set(textsOf(en).filter((text) => !JAPANESE.has(text)));

async function expectJapanese(page: Page) {
  const lines = async () => (await page.locator('body').innerText()).split('\n');
  await expect.poll(async () => (await lines()).some((line) => JAPANESE.has(line))).toBe(true);
  await expect(page.getByRole('progressbar', { name: ja.common.loading })).toHaveCount(0);
  expect(
    (await lines()).filter((line) => ENGLISH_ONLY.has(line)),
    page.url(),
  ).toEqual([]);
}

test('check 11: switching to Japanese relabels every screen and the sake’s notes', async ({ bar, open }) => {
  const { sake } = await bar.addSake({ notesJa: '青いメロンの香り。', notesEn: 'A scent of green melon.' });
  const page = await open(await bar.member('staff'), '/search');
  const tab = (name: string) => page.getByRole('tab', { name });
  await sakeRow(page, sake.nameEn).click();
  await expect(shown(page, sake.notesEn)).toBeVisible();
  await button(page, 'Back').click();
  // Screens that are already open must change too.
  for (const name of ['Menu', 'My sake', 'Home']) await tab(name).click();

  await button(page, 'Settings').click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(heading(page, '設定')).toBeVisible();
  await expectJapanese(page);
  await button(page, '戻る').click();
  for (const name of ['ホーム', 'メニュー', 'マイ日本酒', 'さがす']) {
    await tab(name).click();
    await expectJapanese(page);
  }

  await sakeRow(page, sake.nameJa).click();
  await expect(heading(page, sake.nameJa)).toBeVisible();
  await expect(shown(page, sake.notesJa)).toBeVisible();
  await expect(shown(page, sake.notesEn)).toHaveCount(0);
  await expectJapanese(page);

  for (const path of OTHER_SCREENS) {
    await page.goto(`/${path}`);
    await expect(page.getByRole('button', { name: /^(戻る|閉じる)$/ })).toBeVisible();
    await expectJapanese(page);
  }
});
