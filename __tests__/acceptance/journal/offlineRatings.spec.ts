import type { Page } from '@playwright/test';
import type { Bar } from '../../../dev/harness';
import { ratingsOfGuest } from '../../../domain/journal/queries';
import { DAY, HOUR, SECOND } from '../../../domain/time';
import { expect, test, type Open } from '../../support/fixtures';
import { journalOf } from '../../support/journal';
import { button, field } from '../../support/locators';
import { expectHome, signInFromWelcome, signOut } from '../steps/account';
import { ownStars, rateFromHistory, star } from '../steps/journal';

/** Longer than the error that a phone allows itself when it measures the server's clock. */
const CLEARLY_LATER = 3 * SECOND;

/** Cuts the network. The app's own files still load, as those of an installed app do. */
async function cutOff(page: Page) {
  const { origin } = new URL(page.url());
  await page.route(
    (url) => url.origin === origin && !url.pathname.startsWith('/functions'),
    async (route) => route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
}

const reconnect = (page: Page) => page.context().setOffline(false);
const waitingMarks = (page: Page) => page.getByText('Waiting to send');

/** A guest who has been served two sakes, with History open on a phone whose clock is off by `skew`. */
async function twoGlasses(bar: Bar, open: Open, skew = 0) {
  const journal = journalOf(bar);
  const [staff, guest] = await Promise.all([bar.member('staff'), bar.member()]);
  const glasses = await Promise.all([bar.addSake(), bar.addSake({ nameJa: '川風', nameEn: 'Kawakaze' })]);
  await journal.serve(staff, guest, glasses);
  const page = await open(guest, 'about:blank');
  await page.clock.install({ time: Date.now() + skew });
  await page.goto('/history');
  await expect(button(page, 'Rate Kawakaze')).toBeVisible();
  await page.waitForTimeout(CLEARLY_LATER);
  return { journal, guest, page, first: glasses[0].sake, second: glasses[1].sake };
}

for (const [clock, skew] of Object.entries({ right: 0, 'an hour slow': -HOUR, 'a year fast': 365 * DAY })) {
  test(`offline ratings survive a restart, and the truly later edit wins each way, on a phone whose clock is ${clock}`, async ({
    bar,
    open,
  }) => {
    const { journal, guest, page, first: won, second: lost } = await twoGlasses(bar, open, skew);
    await cutOff(page);

    await journal.rate(guest, won, 1);
    await page.waitForTimeout(CLEARLY_LATER);
    await expect(button(page, `Rate ${won.nameEn}`)).toBeVisible();
    await rateFromHistory(page, won, 5);
    await rateFromHistory(page, lost, 5);
    await page.waitForTimeout(CLEARLY_LATER);
    await journal.rate(guest, lost, 2);

    await page.reload();
    await expect(waitingMarks(page)).toHaveCount(2);
    await expect(ownStars(page, lost, 5)).toBeVisible();

    await reconnect(page);
    await expect(
      page.getByText('You changed your rating of Kawakaze more recently on another device'),
    ).toBeVisible();
    await button(page, 'OK').click();
    await expect(waitingMarks(page)).toHaveCount(0);
    await expect(ownStars(page, won, 5)).toBeVisible();
    await expect(ownStars(page, lost, 2)).toBeVisible();
    expect([await journal.scoreOf(won), await journal.scoreOf(lost)]).toMatchObject([
      { ratingAvg: 5, ratingCount: 1 },
      { ratingAvg: 2, ratingCount: 1 },
    ]);
  });
}

test('a deletion and a first review both wait offline, and are sent on reconnecting', async ({
  bar,
  open,
}) => {
  const { journal, guest, page, first, second } = await twoGlasses(bar, open);
  await journal.rate(guest, first, 3);
  await ownStars(page, first, 3).click();
  await cutOff(page);

  await button(page, 'Write a review').click();
  await button(page, 'Delete rating').click();
  await button(page, 'Delete').click();
  await button(page, 'Rate Kawakaze').click();
  await button(page, 'Write a review').click();
  await star(page, 4).click();
  await field(page, 'A few words (optional)').fill('Written in the cellar');
  await button(page, 'Save').click();
  await button(page, 'Agree and post').click();
  await expect(waitingMarks(page)).toHaveCount(2);

  await reconnect(page);
  await expect(waitingMarks(page)).toHaveCount(0);
  expect(await journal.scoreOf(first)).toMatchObject({ ratingCount: 0 });
  expect(await journal.reviewsOf(second, guest)).toMatchObject([{ text: 'Written in the cellar' }]);
});

test('a queued rating is never sent as the next person who signs in', async ({ bar, open }) => {
  const { journal, guest, page, first, second } = await twoGlasses(bar, open);
  const next = await bar.member();
  await page.route('**/functions/api', (route) => route.abort());
  await rateFromHistory(page, first, 1);
  await expect(waitingMarks(page)).toHaveCount(1);
  await signOut(page);
  await page.unrouteAll();

  await signInFromWelcome(page, next.email);
  await expectHome(page);
  await page.goto(`/sakes/${second.id}/rate`);
  await star(page, 5).click();
  await button(page, 'Save').click();
  await expect
    .poll(() => bar.db.list(ratingsOfGuest({ userId: next.userId })))
    .toMatchObject([{ sakeId: second.id }]);
  expect(await journal.ratingOf(guest, first)).toBeUndefined();
});
