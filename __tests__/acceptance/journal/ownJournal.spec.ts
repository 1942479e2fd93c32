import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';
import { BLANK_ENTRY } from '../../../domain/journal/schemas';
import { expect, test } from '../../support/fixtures';
import { journalOf, UNTAPPD_EXPORT } from '../../support/journal';
import { button, fact, field, radio, shown } from '../../support/locators';
import { tracesOf } from '../../support/traces';
import { answer } from '../steps/account';
import { chooseFile } from '../steps/catalogue';
import { ownStars, rateFromHistory, star } from '../steps/journal';

async function downloadBy(opener: Locator) {
  const [download] = await Promise.all([opener.page().waitForEvent('download'), opener.click()]);
  return readFile(await download.path());
}

test('journal: a friend’s glass and a sake from elsewhere are recorded offline, mapped, edited and deleted', async ({
  bar,
  open,
}) => {
  const journal = journalOf(bar);
  const [staff, friend, guest, glass] = await Promise.all([
    bar.member('staff'),
    bar.member(),
    bar.member(),
    bar.addSake(),
  ]);
  await journal.serve(staff, friend, [glass]);
  const page = await open(guest, `/sakes/${glass.sake.id}`);

  await button(page, 'I tasted this').click();
  await field(page, 'Note').fill('A sip of Ren’s');
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(shown(page, 'You’ve had this once')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('textbox').fill('而今 純米吟醸');
  await button(page, 'Record a sake from elsewhere').click();
  await button(page, 'Prefecture: Choose').click();
  await radio(page, 'Kansai').click();
  await radio(page, 'Mie').click();
  await star(page, 5).click();
  await field(page, 'Date').fill('2026/2/30');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: 'date' })).toBeVisible();
  await field(page, 'Date').fill('20620228');
  await button(page, 'Save').click();
  await expect(shown(page, 'That date is in the future')).toBeVisible();
  await field(page, 'Date').fill('20260228');
  for (const scale of await page.getByRole('radiogroup', { name: /dry|rich/i }).all())
    await radio(scale, '2').click();
  await button(page, 'Save').click();
  await page.context().setOffline(false);
  await expect.poll(() => journal.ownEntriesOf(guest)).toHaveLength(2);
  expect(await journal.ownEntriesOf(guest)).toContainEqual(
    expect.objectContaining({ date: '2026-02-28', stars: 5, sweetDry: 2, lightRich: 2 }),
  );
  expect([await journal.progressOf(guest), await journal.ownEntriesOf(friend)]).toMatchObject([
    { badges: [] },
    [],
  ]);

  await page.goto('/my-taste');
  await button(page, 'Mie 1').click();
  await page.getByRole('dialog').getByRole('button', { name: /而今/ }).click();
  await field(page, 'Place').fill('Kyoto');
  await button(page, 'Save').click();
  await page.goto('/history');
  await field(page, 'Name, place or note').fill('kyoto');
  await expect(shown(page, 'A sip of Ren’s')).toBeHidden();
  await button(page, 'Edit your entry for 而今 純米吟醸').click();
  await button(page, 'Delete entry').click();
  await answer(page, 'Delete');
  await expect(shown(page, 'Nothing here matches “kyoto”')).toBeVisible();
  await expect.poll(() => journal.ownEntriesOf(guest)).toMatchObject([{ note: 'A sip of Ren’s' }]);
});

test('journal: a rating of an unserved sake is found under Rated, and its tasting words join another guest’s', async ({
  bar,
  open,
}) => {
  const [guest, other, { sake }] = await Promise.all([bar.member(), bar.member(), bar.addSake()]);
  await other.ok('saveRating', {
    sakeId: sake.id,
    stars: 3,
    words: ['melon', 'rice'],
    editedAt: bar.now(),
    acceptsTerms: false,
  });
  const page = await open(guest, `/sakes/${sake.id}`);
  await page.getByRole('button', { name: /^Rate/ }).click();
  await star(page, 5).click();
  for (const name of ['Melon', 'Crisp']) await page.getByRole('checkbox', { name }).click();
  await expect(shown(page, 'Crisp: The taste vanishes cleanly')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, / × \d$/)).toHaveText(['Melon × 2', 'Rice × 1', 'Crisp × 1']);

  await page.goto('/history');
  await radio(page, 'Rated').click();
  await expect(ownStars(page, sake, 5)).toBeVisible();
});

test('a star tapped on a phone that was offline leaves the review written on another', async ({
  bar,
  open,
}) => {
  const journal = journalOf(bar);
  const [staff, guest, glass] = await Promise.all([bar.member('staff'), bar.member(), bar.addSake()]);
  await journal.serve(staff, guest, [glass]);
  const page = await open(guest, '/history');
  await expect(button(page, `Rate ${glass.sake.nameEn}`)).toBeVisible();
  await page.context().setOffline(true);
  await journal.rate(guest, glass.sake, 3, 'Written on the other phone', bar.now() - 5000);
  await rateFromHistory(page, glass.sake, 5);
  await page.context().setOffline(false);
  await expect
    .poll(() => journal.ratingOf(guest, glass.sake))
    .toMatchObject({ stars: 5, text: 'Written on the other phone' });
});

test('an entry edited on a phone that was offline keeps what another wrote, and outlasts its deletion there', async ({
  bar,
  open,
}) => {
  const guest = await bar.member();
  const entry = (name: string) => ({ ...BLANK_ENTRY, name, createdAt: 1 });
  const notebook = bar.firestore.doc(`notebooks/${guest.userId}`);
  const entries = { jikon: entry('Jikon'), nabeshima: entry('Nabeshima') };
  await bar.db.atomically((tx) => tx.set('notebooks', guest.userId, { userId: guest.userId, entries }));
  const page = await open(guest, '/history');
  async function edit(name: string, change: () => Promise<void>) {
    await button(page, `Edit your entry for ${name}`).click();
    await change();
    await button(page, 'Save').click();
  }
  await expect(button(page, 'Edit your entry for Jikon')).toBeVisible();
  await page.context().setOffline(true);
  await notebook.update({ 'entries.jikon.note': 'Written on the other phone', 'entries.nabeshima': null });
  await edit('Jikon', () => star(page, 5).click());
  for (const name of ['Jikon', 'Nabeshima']) await edit(name, () => field(page, 'Place').fill('Kyoto'));
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await notebook.get()).get('entries'))
    .toEqual({
      jikon: { ...entries.jikon, stars: 5, place: 'Kyoto', note: 'Written on the other phone' },
      nabeshima: { ...entries.nabeshima, place: 'Kyoto' },
    });
});

test('journal: a leaving guest takes a picture and a file with them, and another account imports it once', async ({
  bar,
  open,
}) => {
  const journal = journalOf(bar);
  const [staff, leaver, heir, glass] = await Promise.all([
    bar.member('staff'),
    bar.member(),
    bar.member(),
    bar.addSake(),
  ]);
  await journal.serve(staff, leaver, [glass]);
  await journal.rate(leaver, glass.sake, 4, 'Melon and snow');
  await leaver.ok('saveLine', { text: 'Just passing through' });

  const page = await open(leaver, '/history');
  await button(page, 'Export or import').click();
  await button(page, 'Import a journal').click();
  await chooseFile(button(page, 'Choose a file'), 'untappd.csv', UNTAPPD_EXPORT);
  await expect(fact(page, 'Other drinks and scans, left out')).toContainText('2');
  await button(page, 'Add 2 entries').click();
  await button(page, 'Open my sake list').click();
  await expect(shown(page, 'Pear, then rice')).toBeVisible();

  await page.goto('/tonight');
  await button(page, 'Tonight as a picture').click();
  await expect(shown(page, glass.sake.nameEn)).toBeVisible();
  expect((await downloadBy(button(page, 'Share picture'))).subarray(1, 4).toString()).toBe('PNG');

  await page.goto('/delete-account');
  const file = await downloadBy(button(page, 'Export my journal as CSV'));
  await leaver.ok('deleteAccount', {});
  expect(await tracesOf(bar, leaver.userId, 'Melon and snow', 'Hoshizora', 'passing through')).toEqual([]);

  const next = await open(heir, '/history/import');
  await chooseFile(button(next, 'Choose a file'), 'journal.csv', file);
  await expect(shown(next, 'Melon and snow')).toBeVisible();
  await button(next, 'Add 3 entries').click();
  await expect(shown(next, '3 entries added')).toBeVisible();
  await next.reload();
  await chooseFile(button(next, 'Choose a file'), 'journal.csv', file);
  await expect(fact(next, 'Already in your journal')).toContainText('3');
  await expect(fact(next, 'New entries')).toContainText('0');
  expect(await journal.reviewsOf(glass.sake, staff)).toEqual([]);
});
