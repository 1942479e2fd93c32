import { ratingsOfGuest } from '../../../domain/journal/queries';
import { japanDate, japanInstant } from '../../../domain/time';
import { formatDate } from '../../../src/utils/format';
import { expect, test } from '../../support/fixtures';
import { journalOf } from '../../support/journal';
import { button, field } from '../../support/locators';
import { answer } from '../steps/account';
import { openReviewsTab, ownStars, rateFromHistory, star } from '../steps/journal';

test('check 9: editing a rating from 3 to 5 leaves one rating and updates the average', async ({
  bar,
  open,
}) => {
  const [guest, other, { sake }] = await Promise.all([bar.member(), bar.member(), bar.addSake()]);
  await journalOf(bar).rate(other, sake, 4);
  const page = await open(guest);
  await openReviewsTab(page, sake);

  await button(page, 'Write a review').click();
  await star(page, 3).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('img', { name: 'Average 3.5 from 2 ratings' })).toBeVisible();

  await button(page, 'Edit your review').click();
  await expect(star(page, 3)).toBeChecked();
  await star(page, 5).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('img', { name: 'Average 4.5 from 2 ratings' })).toBeVisible();
  expect(await bar.db.list(ratingsOfGuest({ userId: guest.userId }))).toMatchObject([{ stars: 5 }]);

  await button(page, 'Edit your review').click();
  await button(page, 'Delete rating').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('img', { name: 'Average 4.0 from 1 rating' })).toBeVisible();
});

test('check 10: a badge for three distinct sakes is earned, with its date, after the third is served', async ({
  bar,
  open,
}) => {
  const journal = journalOf(bar);
  const [admin, guest] = await Promise.all([bar.member('admin'), bar.member()]);
  const [first, second, third] = await Promise.all([bar.addSake(), bar.addSake(), bar.addSake()]);

  const editor = await open(admin, '/staff/badges');
  await button(editor, 'New badge').click();
  await field(editor, 'Title in English').fill('Trio');
  await editor.getByRole('radio', { name: 'Different sakes' }).click();
  await field(editor, 'How many').fill('３');
  await button(editor, 'Save').click();
  await expect(button(editor, 'Trio Taste 3 different sakes')).toBeVisible();

  await journal.serve(admin, guest, [first, second]);
  await journal.serve(admin, guest, [second]);
  const page = await open(guest, '/badges');
  await expect(button(page, 'Trio, locked, 2/3')).toContainText('2/3');

  const orderId = await journal.serve(admin, guest, [third]);
  const date = formatDate(japanDate((await bar.db.get('orders', orderId))!.servedAt!), 'en');
  await expect(button(page, `Trio, earned on ${date}`)).toContainText(date);
  await expect(page.getByRole('status').filter({ hasText: 'New badge!' })).toContainText('Trio');
  await button(page, 'Dismiss').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Latest badge Trio')).toBeVisible();
});

test('History keeps a night together past midnight, filters it, and rates a glass in two taps', async ({
  bar,
  open,
}) => {
  const journal = journalOf(bar);
  const [staff, guest] = await Promise.all([bar.member('staff'), bar.member()]);
  const named = (nameEn: string) => bar.addSake({ nameJa: '川風', nameEn });
  const [early, late, scanned] = await Promise.all([named('Early'), named('Late'), named('Only seen')]);
  bar.setClock(japanInstant('2026-12-25', '23:30'), { frozen: true });
  await journal.serve(staff, guest, [early], 2);
  await journal.rate(guest, early.sake, 2, 'Shy at first');
  bar.setClock(japanInstant('2026-12-26', '00:30'), { frozen: true });
  await journal.serve(staff, guest, [late]);
  await guest.ok('logScan', { sakeId: scanned.sake.id, scannedAt: null });
  bar.setClock(Date.now());

  const page = await open(guest, '/history');
  const rows = page.getByRole('button', { name: /\d\d:\d\d/ });
  await expect(page.getByRole('heading', { name: /Dec 2026/ })).toHaveText(['Fri 25 Dec 2026']);
  await expect(rows).toHaveText([/Late.*90 ml · 00:30/, /Early.*90 ml × 2 · 23:30/]);
  for (const [filter, name] of Object.entries({ Rated: /Early/, Scanned: /Only seen/, Unrated: /Late/ })) {
    await page.getByRole('radio', { name: filter, exact: true }).click();
    await expect(rows).toHaveText([name]);
  }

  await rateFromHistory(page, late.sake, 4);
  await button(page, 'Show every glass').click();
  await expect(ownStars(page, late.sake, 4)).toBeVisible();
  await rateFromHistory(page, early.sake, 5);
  await expect
    .poll(() => journal.ratingOf(guest, early.sake))
    .toMatchObject({ stars: 5, text: 'Shy at first' });
});

test('a private note is not dropped without asking, reaches the guest’s other phone, and can be deleted', async ({
  bar,
  open,
}) => {
  const [staff, guest, glass] = await Promise.all([bar.member('staff'), bar.member(), bar.addSake()]);
  await journalOf(bar).serve(staff, guest, [glass]);
  const [page, otherPhone] = [await open(guest, '/history'), await open(guest, '/history')];

  await button(page, 'Note on Yukiakari Nama').click();
  await field(page, 'Only you can see this').fill('With Ren and the mackerel');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(otherPhone.getByText('With Ren and the mackerel')).toBeVisible();

  await button(page, 'Note on Yukiakari Nama').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Delete this note?')).toBeVisible();
  await answer(page, 'Delete');
  await expect(otherPhone.getByText('With Ren and the mackerel')).toBeHidden();
});

test('a new account has an empty History and locked badges only', async ({ bar, open }) => {
  const page = await open(await bar.member(), '/my-sake');
  await button(page, 'My sake list 0 sakes').click();
  await expect(page.getByText('No sakes yet — scan a bottle or order from the menu')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Next badge First pour').click();
  await expect(page.getByText('0 of 15 earned')).toBeVisible();
  await expect(page.getByRole('button', { name: ', locked, 0/' })).toHaveCount(15);
});
