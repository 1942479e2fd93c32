import { DAY } from '../../../domain/time';
import { expect, test } from '../../support/fixtures';
import { journalOf } from '../../support/journal';
import { button, field } from '../../support/locators';
import { loseOnce } from '../steps/account';
import { openReviewsTab, reviewSaying, star } from '../steps/journal';

test('a review goes through kanpai, report, hide and block', async ({ bar, open }) => {
  const journal = journalOf(bar);
  const [ren, mio, reader, staff, { sake }] = await Promise.all([
    bar.member('guest', { displayName: 'Ren' }),
    bar.member('guest', { displayName: 'Mio' }),
    bar.member(),
    bar.member('staff'),
    bar.addSake(),
  ]);
  const TEXT = 'Fine, but cheaper at my shop';

  const author = await open(ren);
  await openReviewsTab(author, sake);
  await button(author, 'Write a review').click();
  await star(author, 2).click();
  await field(author, 'A few words (optional)').fill(TEXT);
  await button(author, 'Save').click();
  await expect(author.getByText('03-0000-0000')).toBeVisible();
  await button(author, 'Agree and post').click();
  await expect(author.getByRole('img', { name: 'Average 2.0 from 1 rating' })).toBeVisible();
  await journal.rate(mio, sake, 4, 'Melon and snow');

  const page = await open(reader, '/community');
  await expect(page.getByText('No reviews here yet')).toBeVisible();
  await openReviewsTab(page, sake);
  await expect(reviewSaying(page, TEXT)).toContainText('A guest, today');

  bar.setClock(bar.now() + DAY);
  await page.goto('/community');
  const review = reviewSaying(page, TEXT);
  await review.getByRole('checkbox', { name: 'Kanpai' }).click();
  await review.getByRole('button', { name: 'Report or block' }).click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await button(page, 'Report to staff').click();
  await expect(page.getByText('Staff will take a look')).toBeVisible();
  await page.reload();
  await expect(review.getByRole('checkbox', { name: 'Kanpai 1' })).toBeChecked();

  const desk = await open(staff, '/staff/reviews');
  const reported = desk.getByRole('article').first();
  await expect(reported).toContainText(TEXT);
  await expect(reported).toContainText('Reported: Spam or advertising × 1');
  await reported.getByRole('button', { name: 'Hide' }).click();
  await expect(author.getByText('Staff have hidden this rating')).toBeVisible();
  await expect(author.getByRole('img', { name: 'Average 4.0 from 1 rating' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('article')).toHaveText([/Melon and snow/]);

  await reported.getByRole('button', { name: 'Unhide' }).click();
  await expect(author.getByRole('img', { name: 'Average 3.0 from 2 ratings' })).toBeVisible();
  await page.reload();
  await review.getByRole('button', { name: /^Ren/ }).click();
  await expect(page.getByRole('heading', { name: 'Ren' })).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(1);
  await review.getByRole('button', { name: 'Report or block' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Block Ren' }).click();
  await expect(page.getByText('You’ve blocked this reviewer')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('article')).toHaveText([/Melon and snow/]);
  await openReviewsTab(page, sake);
  await expect(page.getByRole('article')).toHaveText([/Melon and snow/]);

  await page.goto('/settings/blocked');
  await button(page, 'Unblock Ren').click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await page.goto('/community');
  await expect(review).toBeVisible();
});

test('a word that staff filter is named to the guest, whose review is kept for mending', async ({
  bar,
  open,
}) => {
  const [guest, staff, { sake }] = await Promise.all([
    bar.member('guest', { termsAcceptedAt: bar.now() }),
    bar.member('staff'),
    bar.addSake(),
  ]);
  const desk = await open(staff, '/staff/word-filter');
  await field(desk, 'Word or phrase').fill('Swill, dishwater');
  await button(desk, 'Add').click();
  await expect(button(desk, 'Remove swill')).toBeVisible();
  await expect(button(desk, 'Remove dishwater')).toBeVisible();

  const page = await open(guest, `/sakes/${sake.id}/rate`);
  const text = field(page, 'A few words (optional)');
  await star(page, 1).click();
  await text.fill('Utter swill');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('“swill” can’t be posted');
  await expect(text).toHaveValue('Utter swill');

  await text.fill('Not for me');
  await button(page, 'Save').click();
  await expect.poll(() => journalOf(bar).reviewsOf(sake, staff)).toMatchObject([{ text: 'Not for me' }]);
});

test('a sake’s reviews sort and page, a failed page can be retried, and the feed pages as it scrolls', async ({
  bar,
  open,
}) => {
  const journal = journalOf(bar);
  const [reader, { sake }] = await Promise.all([bar.member(), bar.addSake()]);
  const writers = await Promise.all(Array.from({ length: 23 }, () => bar.member()));
  await journal.daysAgo(2, () => journal.rate(writers[0]!, sake, 1, 'The oldest and the lowest'));
  await journal.daysAgo(1, () =>
    Promise.all(writers.slice(1).map((writer) => journal.rate(writer, sake, 4, 'Good'))),
  );

  const page = await open(reader);
  const reviews = page.getByRole('article');
  await openReviewsTab(page, sake);
  await expect(reviews).toHaveCount(20);
  await loseOnce(page, 'sakeReviews', 'request');
  await button(page, 'Show more reviews').click();
  await expect(page.getByText('The next reviews didn’t load')).toBeVisible();
  await button(page, 'Show more reviews').click();
  await expect(reviews).toHaveCount(23);
  await button(page, 'Sort by: Newest').click();
  await page.getByRole('radio', { name: 'Lowest rated' }).click();
  await expect(reviews.first()).toContainText('The oldest and the lowest');

  await page.goto('/community');
  await reviews.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(reviewSaying(page, 'The oldest and the lowest')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
