import { stockSampleBar } from '../../dev/harness';
import { expect } from '../support/fixtures';
import { journalOf } from '../support/journal';
import { button, field } from '../support/locators';
import { scenes } from '../support/scenes';

const REVIEWS = [
  ['Cheap Bottles Direct Dot Com', 1, 'Half the price at my shop. Come and see!'],
  ['蓮', 4, 'ぬる燗にすると米の旨みがふくらみます。煮物と合わせて、ゆっくり飲みたい一本。'],
  [
    'Mireille',
    5,
    'My first real sake. Pear and white flowers, and not at all the fire I expected. '.repeat(4).trim(),
  ],
  ['みお', 5, '華やかなのに後味はすっきり。日本酒が苦手な友人も気に入っていました。'],
] as const;

scenes('community', async ({ bar, open, t, shot }) => {
  const journal = journalOf(bar);
  const [staff, guest, { sakes }] = await Promise.all([
    bar.member('staff'),
    bar.member(),
    stockSampleBar(bar.db),
  ]);
  const sake = sakes.find(({ nameEn }) => nameEn === 'Iteboshi Junmai Ginjo')!;
  for (const [index, [displayName, stars, text]] of REVIEWS.entries()) {
    const author = await bar.member('guest', { displayName });
    const reviewId = await journal.daysAgo(20 - index, () => journal.review(author, sake, stars, text));
    await journal.daysAgo(4 - index, () => journal.review(author, sakes[5 * index + 3]!, stars, text));
    await journal.daysAgo(30, () => author.ok('saveLine', { text: t('community.line.placeholder') }));
    if (stars === 1) await guest.ok('reportReview', { reviewId, reason: 'spam' });
    else await staff.ok('setKanpai', { reviewId, raised: true });
  }

  const page = await open(guest, '/community');
  const first = page.getByRole('article').first();
  await first.getByRole('checkbox').click();
  await shot(page, 'community');
  await first.getByRole('button', { name: t('community.report.title') }).click();
  await page.getByRole('radio').first().click();
  await shot(page, 'community-report');
  await button(page, t('common.close')).click();
  await first.getByRole('button').first().click();
  await expect(page.getByText(t('community.reviewer.line'), { exact: true })).toBeVisible();
  await shot(page, 'reviewer');
  await button(page, t('community.follow.start')).click();
  await button(page, t('common.back')).click();
  await page.getByRole('tab', { name: t('community.tabs.following') }).click();
  await expect(page.getByRole('article')).toHaveCount(2);
  await shot(page, 'community-following');
  await button(page, 'みお').click();
  const reviewerPage = page.url();
  await page.goto('/menu');
  await expect(page.getByText('★5 みお').first()).toBeVisible();
  await shot(page, 'menu-followed-stars');
  await page.goto('/my-sake');
  await button(page, t('journal.mySake.ownReviews')).click();
  await button(page, t('community.line.add')).click();
  await shot(page, 'reviewer-line');
  await page.goto(reviewerPage);
  await button(page, t('community.block.blockName', { name: 'みお' })).click();
  await shot(page, 'reviewer-blocked');
  await page.goto('/settings/blocked');
  await expect(page.getByText('みお')).toBeVisible();
  await shot(page, 'blocked-reviewers');

  await page.getByText(t('community.block.unblock'), { exact: true }).click();
  await expect(page.getByText(t('community.block.empty'))).toBeVisible();
  await shot(page, 'blocked-reviewers-empty');

  await journal.rate(await bar.member(), sake, 5, t('journal.rate.verdicts.superb'));
  await page.goto(`/sakes/${sake.id}`);
  await page.getByRole('tab', { name: t('catalogue.detail.tabs.reviews') }).click();
  await button(page, t('journal.rate.write')).click();
  await page.getByRole('radio').nth(3).click();
  await field(page, t('journal.rate.text')).fill(t('journal.rate.verdicts.great'));
  await button(page, t('common.save')).click();
  await expect(button(page, t('community.rules.accept'))).toBeVisible();
  await shot(page, 'house-rules');
  await button(page, t('community.rules.accept')).click();
  await expect(page.getByText(t('community.ratings', { count: 6 })).last()).toBeVisible();
  await button(page, t('journal.badges.dismiss')).click();
  await expect(page.getByRole('status')).toHaveCount(0);
  await first.evaluate((card) => card.scrollIntoView({ block: 'end' }));
  await shot(page, 'sake-reviews');
  await staff.ok('setReviewHidden', {
    reviewId: (await journal.ratingOf(guest, sake))!.reviewId!,
    hidden: true,
  });
  await expect(page.getByText(t('journal.rate.hidden'))).toBeVisible();
  await button(page, t('journal.rate.edit')).click();
  await shot(page, 'rate-hidden');

  const desk = await open(staff, '/staff/reviews');
  await expect(button(desk, t('community.moderation.keep'))).toBeVisible();
  await shot(desk, 'moderation');
  await button(desk, t('community.words.title')).click();
  await expect(field(desk, t('community.words.label'))).toBeVisible();
  await shot(desk, 'word-filter');
});
