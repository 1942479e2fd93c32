import type { Page } from '@playwright/test';
import { stockSampleBar } from '../../dev/harness';
import { namesOf } from '../../domain/catalogue/names';
import { failCameraOnce, FAKE_CAMERA, holdUp } from '../acceptance/steps/camera';
import { chooseFile } from '../acceptance/steps/catalogue';
import { expect, test } from '../support/fixtures';
import { button, heading, scrollTo, shown } from '../support/locators';
import { scenes } from '../support/scenes';

test.use(FAKE_CAMERA);

const firstButton = (page: Page, name: string) => page.getByRole('button', { name }).first();

scenes('sake editors', async ({ bar, open, t, shot }) => {
  const page = await open(await bar.member('staff'), '/staff/sakes');
  await page.getByText(t('catalogue.sakes.first')).waitFor();
  await shot(page, 'sakes-empty');

  await firstButton(page, t('catalogue.sakes.add')).click();
  await firstButton(page, t('common.save')).click();
  await shot(page, 'sake-editor-new');
  await firstButton(page, t('catalogue.servings.add', { size: '90 ml' })).click();
  await page.getByLabel(t('catalogue.servings.price')).fill('855');
  await scrollTo(heading(page, t('catalogue.servings.title')));
  await shot(page, 'sake-editor-price');

  const { sakes } = await stockSampleBar(bar.db);
  await firstButton(page, `${t('catalogue.editor.brewery')}: `).click();
  await firstButton(page, '酒造').waitFor();
  await shot(page, 'brewery-picker');
  await firstButton(page, t('catalogue.breweries.add')).click();
  await shot(page, 'brewery-picker-new');
  await firstButton(page, t('catalogue.fields.prefecture')).click();
  await page.getByRole('dialog').getByRole('radio').nth(1).click();
  await shot(page, 'prefecture-picker');

  await page.goto(`/staff/sakes/edit?sakeId=${sakes[0]!.id}`);
  await heading(page, t('catalogue.editor.names')).waitFor();
  await shot(page, 'sake-editor');
  await scrollTo(heading(page, t('catalogue.servings.title')));
  await shot(page, 'sake-editor-servings');
  for (const section of ['brewing', 'taste', 'enjoying'] as const) {
    await scrollTo(heading(page, t(`catalogue.editor.${section}`)));
    await shot(page, `sake-editor-${section}`);
  }
  await firstButton(page, t('catalogue.qr.title')).click();
  await shot(page, 'bottle-qr');

  await page.goto('/staff/sakes');
  await page.getByText(t('common.sakes', { count: sakes.length }), { exact: true }).waitFor();
  await shot(page, 'sakes');
  await firstButton(page, t('catalogue.sakes.more')).click();
  await shot(page, 'sakes-actions');
  await firstButton(page, t('catalogue.breweries.title')).click();
  await shot(page, 'breweries');
  await firstButton(page, '酒造').click();
  await shot(page, 'brewery-editor');

  await page.goto('/staff/labels');
  await firstButton(page, t('catalogue.labels.selectAll')).click();
  await page.getByRole('checkbox').nth(1).click();
  await shot(page, 'labels');

  await page.goto('/staff/merge');
  await page.getByRole('radio', { name: t('catalogue.filters.onMenu') }).click();
  for (const row of [0, 1]) await page.getByRole('checkbox').nth(row).click();
  await shot(page, 'merge');
  await firstButton(page, t('common.next')).click();
  await shot(page, 'merge-questions');
});

const LIST = `酒亭もっきり 日本酒リスト
銘柄,蔵元,産地,種類,精米歩合,度数,グラス,一合,在庫(90ml),仕入値
雪灯 生酒,雪灯酒造,新潟県,純米吟醸,55%,16度,990,"1,870",4,"3,200"
雪灯 にごり,雪灯酒造,新潟県,,,,880,,6,
山眠 生酛,山眠酒造,秋田県,純米,65%,15～16度,770,"1,430",12,"2,600"
月の舟 三割五分,月舟醸造,山形県,純米大吟醸,36.5%,16度,"1,540",,8,"8,800"
川風 辛口,川風酒造,高知県,特別純米,60%,15度,600,"1,100",あり,"2,400"
初雪 しぼりたて,初雪酒造,長野県,本醸造,70%,19度,$6.00,,,"2,100"`;

scenes('import', async ({ bar, open, t, shot }) => {
  await bar.addSake({ designation: 'ginjo' });
  await bar.addSake({ nameJa: '雪灯 にごり', nameEn: 'Yukiakari Nigori', archived: true, onMenu: false });
  const page = await open(await bar.member('admin'), '/staff/import');
  await firstButton(page, t('catalogue.import.chooseFile')).waitFor();
  await shot(page, 'import');
  await chooseFile(firstButton(page, t('catalogue.import.chooseFile')), '日本酒リスト.csv', LIST);
  await heading(page, t('catalogue.import.columns.title')).waitFor();
  await shot(page, 'import-columns');
  await firstButton(page, '一合').click();
  await shot(page, 'import-column');
  await page.getByRole('radio', { name: t('catalogue.fields.price') }).click();
  await shot(page, 'import-column-size');
  await firstButton(page, t('common.done')).click();

  await firstButton(page, t('common.next')).click();
  await page.getByRole('radio', { name: t('catalogue.import.prices.included') }).click();
  await shot(page, 'import-prices');
  await page.getByRole('radio', { name: t('common.ml', { ml: 90 }) }).click();
  await scrollTo(firstButton(page, t('catalogue.import.prices.switch')));
  await shot(page, 'import-round-prices');
  await firstButton(page, t('common.next')).click();
  await page.getByRole('radio', { name: t('catalogue.import.matches.restore') }).click();
  await shot(page, 'import-matches');
  await page.getByRole('radio').first().click();
  await firstButton(page, t('common.next')).click();
  for (const tab of ['menu', 'problems', 'added', 'changed', 'adjustments'] as const) {
    await page.getByRole('tab', { name: t(`catalogue.import.preview.${tab}`) }).click();
    await shot(page, `import-${tab}`);
  }

  await page.route('**/imports', (route) => route.abort(), { times: 1 });
  await firstButton(page, t('catalogue.import.confirm', { count: 6 })).click();
  await expect(firstButton(page, t('catalogue.import.carryOn'))).toBeVisible();
  await shot(page, 'import-stopped');
  await firstButton(page, t('catalogue.import.carryOn')).click();
  await firstButton(page, t('catalogue.import.done.readings')).waitFor();
  await shot(page, 'import-done');

  await firstButton(page, t('catalogue.import.done.readings')).click();
  await page.getByLabel(t('catalogue.readings.of', { name: '山眠' })).fill('やまねむり');
  await page.getByRole('textbox').first().press('Enter');
  await expect(page.getByRole('textbox').nth(1)).toBeFocused();
  await shot(page, 'readings');
});

scenes('scan', async ({ bar, open, t, locale, shot }) => {
  const { sake } = await bar.addSake();
  holdUp('https://brewery.example/our-story');
  const page = await open(await bar.member(), '/search');
  await failCameraOnce(page, 'NotFoundError');
  await button(page, t('catalogue.scan.title')).click();
  await shown(page, t('catalogue.scan.missing.title')).waitFor();
  await shot(page, 'scan-no-camera');

  await button(page, t('catalogue.scan.searchInstead')).click();
  await failCameraOnce(page, 'NotAllowedError');
  await button(page, t('catalogue.scan.title')).click();
  await shown(page, t('catalogue.scan.denied.title')).waitFor();
  await shot(page, 'scan-denied');

  await button(page, t('common.retry')).click();
  await shown(page, t('catalogue.scan.unknown.title')).waitFor();
  await shot(page, 'scan-unknown');

  await page.goto('/s/0000000000000000');
  await shown(page, t('catalogue.scan.unknown.title')).waitFor();
  await shot(page, 'bottle-link-unknown');
  await page.goto('/want-to-try');
  await shown(page, t('journal.wantToTry.empty.title')).waitFor();
  await shot(page, 'want-to-try-empty');

  holdUp(sake.qrToken);
  await page.goto('/scan');
  await heading(page, namesOf(sake, locale).primary).waitFor();
  await button(page, t('common.back')).click();
  await page.waitForFunction(() => (document.querySelector('video')?.srcObject as MediaStream).active);
  await shot(page, 'scan');
});
