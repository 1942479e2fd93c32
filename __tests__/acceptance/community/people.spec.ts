import { addDays, japanDate } from '../../../domain/time';
import { expect, test } from '../../support/fixtures';
import { journalOf } from '../../support/journal';
import { button, field, radio, shown } from '../../support/locators';
import { answer } from '../steps/account';
import { openReviewsTab, reviewSaying } from '../steps/journal';
import { watchNotifications } from '../steps/phone';

test('journal: a guest follows a reviewer, sees their stars on the Menu, and can report or block their line', async ({
  bar,
  open,
}) => {
  const journal = journalOf(bar);
  const [ren, mio, reader, { sake }] = await Promise.all([
    bar.member('guest', { displayName: 'Ren', authorId: 'ren' }),
    bar.member('guest', { displayName: 'Mio' }),
    bar.member(),
    bar.addSake(),
  ]);
  await journal.daysAgo(2, () =>
    Promise.all([journal.rate(ren, sake, 5, 'Superb warm'), journal.rate(mio, sake, 2, 'Too shy')]),
  );
  const author = await open(ren, '/community/ren');
  await button(author, 'Add a line about yourself').click();
  await field(author, 'One line about you').fill('Kimoto or nothing');
  await button(author, 'Save').click();
  await expect(button(author, 'Edit your line')).toBeVisible();

  const page = await open(reader, '/community');
  await page.getByRole('button', { name: /^Ren/ }).click();
  await expect(shown(page, 'Kimoto or nothing')).toBeVisible();
  await button(page, 'Follow').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Following' }).click();
  await expect(page.getByRole('article')).toHaveText([/Superb warm/]);
  await page.goto('/menu');
  await expect(page.getByRole('img', { name: '5 out of 5 stars Ren' })).toHaveText(/★5 Ren$/);

  await page.goto('/community/ren');
  await button(page, 'Report this line').click();
  await radio(page, 'Abusive').click();
  await button(page, 'Report to staff').click();
  await expect(shown(page, 'Staff will take a look')).toBeVisible();
  await button(page, 'Block Ren').click();
  await expect(shown(page, 'Kimoto or nothing')).toBeHidden();

  const { sake: fresh } = await bar.addSake();
  await journal.rate(mio, fresh, 4, 'Written tonight');
  await openReviewsTab(page, fresh);
  await expect(shown(page, 'Today’s reviews will appear tomorrow')).toBeVisible();
});

test('an open list follows edits, deletions and hiding, the guest’s own and others’', async ({
  bar,
  open,
}) => {
  const journal = journalOf(bar);
  const [guest, ren, mio, staff, { sake }] = await Promise.all([
    bar.member(),
    bar.member(),
    bar.member(),
    bar.member('staff'),
    bar.addSake(),
  ]);
  const reviewId = await journal.daysAgo(2, async () => {
    await journal.rate(guest, sake, 3, 'Mine');
    await journal.rate(ren, sake, 4, 'First thoughts');
    return journal.review(mio, sake, 1, 'Rude');
  });
  const page = await open(guest, '/community');
  const reviews = page.getByRole('article');
  await expect(reviews).toHaveCount(3);
  await journal.rate(ren, sake, 4, 'Second thoughts');
  await staff.ok('setReviewHidden', { reviewId, hidden: true });
  await expect(reviews).toHaveText([/Second thoughts/, /Mine/]);
  await journal.unrate(ren, sake);
  await expect(reviews).toHaveText([/Mine/]);

  await reviewSaying(page, 'Mine').getByRole('button', { name: sake.nameEn }).click();
  await button(page, 'Edit rating').click();
  await field(page, 'A few words (optional)').fill('Mended');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(reviews).toHaveText([/Mended/]);
});

test('on a slow link, a discarded review is never saved, and a form that is being saved cannot be discarded', async ({
  bar,
  open,
}) => {
  const [staff, { sake }] = await Promise.all([bar.member('staff', { termsAcceptedAt: 1 }), bar.addSake()]);
  const page = await open(staff, `/sakes/${sake.id}/rate`);
  const held: (() => void)[] = [];
  await page.route('**/functions/*', async (route) => {
    if (/checkWording|publishNotice/.test(route.request().postData() ?? ''))
      await new Promise<void>((go) => held.push(go));
    await route.fallback();
  });
  const release = () =>
    Promise.all([
      page.waitForResponse((reply) => /checkWording|publishNotice/.test(reply.request().postData() ?? '')),
      held.pop()!(),
    ]);

  await radio(page, '2 out of 5 stars').click();
  await field(page, 'A few words (optional)').fill('Said in haste');
  await button(page, 'Save').click();
  await button(page, 'Close').click();
  await expect(button(page, 'Discard')).toBeVisible();
  await release();
  await button(page, 'Discard').click();
  await page.goto('/history');
  await expect(shown(page, 'No sakes yet')).toBeVisible();
  expect(await journalOf(bar).ratingOf(staff, sake)).toBeUndefined();

  await page.goto('/staff/notices/new');
  await field(page, 'English title').fill('News');
  await field(page, 'English text').fill('On its way');
  await button(page, 'Publish').click();
  await answer(page, 'Publish now');
  await button(page, 'Close').click();
  await expect(shown(page, 'Still saving')).toBeVisible();
  await expect(button(page, 'Discard')).toBeHidden();
  await release();
  await expect(shown(page, 'Notice published')).toBeVisible();
});

test('journal: two guests share an event’s one place in turn, staff see who has it, and an edit notifies nobody', async ({
  bar,
  open,
}) => {
  const [staff, ren, mio] = await Promise.all([
    bar.member('staff'),
    bar.member('guest', { displayName: 'Ren', notifyContent: true }),
    bar.member('guest', { displayName: 'Mio' }),
  ]);
  const desk = await open(staff, '/staff/notices');
  await button(desk, 'Write a notice').click();
  await field(desk, 'English title').fill('Brewer’s night');
  await field(desk, 'English text').fill('From seven.');
  await button(desk, 'Add a date and take names').click();
  await field(desk, 'Date').fill(addDays(japanDate(bar.now()), 7));
  await field(desk, 'Places').fill('1');
  await button(desk, 'Publish').click();
  await answer(desk, 'Publish now');
  await expect(shown(desk, 'Notice published')).toBeVisible();

  const [first, second] = [await open(ren), await open(mio)];
  const notifications = await watchNotifications(first);
  for (const page of [first, second]) {
    await page.getByRole('button', { name: 'Brewer’s night' }).click();
    await expect(shown(page, '0 coming · 1 place left')).toBeVisible();
  }
  await button(first, 'I’m coming').click();
  await expect(shown(first, 'You have a place')).toBeVisible();
  await button(second, 'I’m coming').click();
  await expect(shown(second, 'the last place has just been taken')).toBeVisible();
  await expect(shown(second, '1 coming · Full')).toBeVisible();

  await button(first, 'I can’t come after all').click();
  await answer(first, 'Give it up');
  await expect(button(first, 'I’m coming')).toBeEnabled();
  await second.reload();
  await button(second, 'I’m coming').click();
  await expect(shown(second, 'You have a place')).toBeVisible();
  await button(desk, 'Who is coming to “Brewer’s night”').click();
  await expect(shown(desk, /^\d\. /)).toHaveText(['1. Mio']);

  await button(desk, 'Close').click();
  await button(desk, 'Edit “Brewer’s night”').click();
  await field(desk, 'English text').fill('From eight.');
  const [edit] = await Promise.all([desk.waitForRequest(/imports/), button(desk, 'Save').click()]);
  expect(edit.postDataJSON()).toMatchObject({ data: { input: { quiet: true } } });
  await expect(shown(first, 'From eight.')).toBeVisible();
  expect(await notifications.titles()).toEqual([]);
});
