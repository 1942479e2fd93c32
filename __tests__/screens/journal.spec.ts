import { stockSampleBar } from '../../dev/harness';
import { recordVisit } from '../../functions/src/journal/progress';
import { chooseFile } from '../acceptance/steps/catalogue';
import { expect } from '../support/fixtures';
import { journalOf } from '../support/journal';
import { button, field, scrollTo } from '../support/locators';
import { scenes } from '../support/scenes';

const REVIEW = {
  en: 'Green melon, then a short, clean finish. Lovely with the grilled mackerel.',
  ja: 'メロンのような香りで、後味はすっきり。鯖の塩焼きとよく合いました。',
};
const NOTE = { en: 'With Ren. Try it warm next time.', ja: '蓮さんと。次はぬる燗で。' };

scenes('journal', async ({ bar, open, t, locale, shot }) => {
  const journal = journalOf(bar);
  const [staff, guest, { sakes, offers }] = await Promise.all([
    bar.member('staff'),
    bar.member(),
    stockSampleBar(bar.db),
  ]);
  const glasses = offers
    .filter(({ onMenu, items }) => onMenu && items[0]!.stockServings > 1)
    .map(({ items, sakeId }) => ({ item: items[0]!, sake: sakes.find(({ id }) => id === sakeId)! }))
    .filter((_, index) => index % 3 === 0);

  const page = await open(guest, '/history');
  await expect(page.getByText(t('journal.history.empty.all'))).toBeVisible();
  await shot(page, 'history-empty');
  await page.goto('/my-sake');
  await expect(page.getByText(t('journal.badges.next'))).toBeVisible();
  await shot(page, 'my-sake-new');

  await journal.daysAgo(9, () => journal.serve(staff, guest, glasses.slice(0, 1)));
  await expect(page.getByText(t('journal.badges.justEarned'))).toBeVisible();
  await shot(page, 'badge-celebration');
  await page.close();

  await journal.daysAgo(9, () => journal.serve(staff, guest, glasses.slice(1, 4)));
  await journal.serve(staff, guest, glasses.slice(4, 7));
  await guest.ok('logScan', { sakeId: sakes[1]!.id, scannedAt: null });
  await journal.rate(guest, glasses[5]!.sake, 5, REVIEW[locale]);
  await journal.rate(guest, glasses[1]!.sake, 4);
  for (const day of ['2026-12-25', '2026-12-26'])
    await bar.db.atomically((tx) => recordVisit(tx, guest.userId, day, bar.now()));

  const phone = await open(guest, '/my-sake');
  await expect(phone.getByText(t('journal.mySake.recent'))).toBeVisible();
  await shot(phone, 'my-sake');
  await phone.getByRole('button', { name: t('journal.badges.latest') }).click();
  await shot(phone, 'badges');
  await phone.getByRole('button', { name: '7/10' }).click();
  await shot(phone, 'badge-sheet');

  await phone.goto('/history');
  await phone.getByText(t('journal.note.short'), { exact: true }).nth(1).click();
  await field(phone, t('journal.note.label')).fill(NOTE[locale]);
  await shot(phone, 'history-note');
  await button(phone, t('common.save')).click();
  await shot(phone, 'history');

  await phone.getByText(t('journal.history.rate'), { exact: true }).first().click();
  await shot(phone, 'history-rating');
  await button(phone, t('journal.rate.write')).click();
  await phone.getByRole('radio', { name: t('common.stars', { stars: 4 }) }).click();
  await field(phone, t('journal.rate.text')).fill(REVIEW[locale]);
  await shot(phone, 'rate');
  for (const word of [0, 5, 10]) await phone.getByRole('checkbox').nth(word).click();
  await scrollTo(phone.getByText(t('journal.words.title')));
  await shot(phone, 'rate-words');
  await phone.context().setOffline(true);
  await button(phone, t('common.save')).click();
  await expect(phone.getByText(t('journal.rate.waiting'))).toBeVisible();
  await shot(phone, 'history-offline');
  await phone.getByRole('radio', { name: t('journal.history.views.scanned') }).click();
  await shot(phone, 'history-scanned');

  await phone.context().setOffline(false);
  await phone.getByRole('radio', { name: t('journal.history.views.all') }).click();
  await button(phone, t('journal.entry.add')).click();
  await field(phone, t('journal.entry.name')).fill(sakes[0]!.nameJa.slice(0, 2));
  await shot(phone, 'entry-namesakes');
  await field(phone, t('journal.entry.name')).fill('星空 純米吟醸');
  await field(phone, t('journal.entry.brewery')).fill('星酒造');
  await phone.getByRole('radio', { name: t('common.stars', { stars: 5 }) }).click();
  await field(phone, t('journal.entry.note')).fill(NOTE[locale]);
  await scrollTo(phone.getByText(t('journal.entry.occasion')));
  await shot(phone, 'entry');
  await button(phone, t('common.save')).click();
  await shot(phone, 'history-own-entry');
  await phone
    .getByRole('button', { name: t('journal.picture.of', { date: '' }).trim() })
    .first()
    .click();
  await shot(phone, 'tasting-picture');
  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    button(phone, t('journal.picture.share')).click(),
  ]);
  await download.saveAs(`.cache/screenshots/tasting-picture-shared.${locale}.png`);

  await phone.goto(`/sakes/${glasses[4]!.sake.id}`);
  await scrollTo(phone.getByText(t('journal.tastings.had', { count: 1 })));
  await shot(phone, 'sake-tasted');

  await phone.goto('/history/import');
  await expect(phone.getByText(t('journal.import.lead'))).toBeVisible();
  await shot(phone, 'journal-import');
  const sheet = `Name,Date,Stars,Note,Price\n星空 45,3/4/2026,4.5,${NOTE[locale]},900\nHoshizora Nigori,5/6/2026,3,,700`;
  await chooseFile(button(phone, t('journal.import.choose')), 'notes.csv', sheet);
  await phone.getByRole('radio').first().click();
  await expect(phone.getByRole('radio').first()).toBeChecked();
  await shot(phone, 'journal-import-preview');
  await button(phone, t('journal.import.add', { count: 2 })).click();
  await expect(button(phone, t('journal.import.undo'))).toBeVisible();
  await shot(phone, 'journal-import-done');
});

scenes('badge editor', async ({ bar, open, t, shot }) => {
  const page = await open(await bar.member('admin'), '/staff/badges');
  await expect(page.getByText(t('journal.editor.lead'))).toBeVisible();
  await shot(page, 'badge-editor');
  await page.getByText(t('journal.badges.goals.regions_tried', { count: 5 })).click();
  await shot(page, 'badge-editor-form');
  await page.getByRole('switch').click();
  await button(page, t('common.save')).click();
  await expect(page.getByText(t('journal.editor.retired'), { exact: true })).toBeVisible();
  await button(page, t('journal.editor.add')).click();
  await field(page, t('journal.editor.threshold')).fill('0');
  await button(page, t('common.save')).click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await shot(page, 'badge-editor-errors');
  await field(page, t('journal.editor.titleEn')).fill('Trio');
  await expect(page.getByRole('alert')).toHaveCount(1);
});
