import { LESSONS } from '../../../domain/learn/lessons';
import { expect, test, textsIn, type Open } from '../../support/fixtures';
import { button, field, heading, shown } from '../../support/locators';
import {
  frozenStorageOf,
  loadFrozenNight,
  recorded,
  recordedFor,
  recordedOrder,
  recordedSake,
  SATURDAY,
  type People,
} from '../../upgrade/frozenNight';
import { journalView, memberView, ordersOn, orderView, reviewViews, sakeViews } from '../../upgrade/views';
import { cardOf, guestAt } from '../steps/orders';

test.use({ barOptions: { settings: null } });

const t = textsIn('en');

/** The first launch of today's app on a phone that 1.0.0 was last used on. */
async function launchUpdated(open: Open, people: People, owner: 'aoi' | 'haru', path: string) {
  // An address of the site that does not start the app.
  const page = await open(people[owner], '/favicon.png');
  await page.evaluate(
    (entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)),
    frozenStorageOf(owner),
  );
  await page.clock.install({ time: recorded.at });
  await page.goto(path);
  return page;
}

test('upgrade: a guest’s 1.0.0 phone sends every queued edit, and keeps its lessons, taste answers and cart', async ({
  bar,
  open,
}) => {
  const people = await loadFrozenNight(bar);
  const { aoi, ren, haru } = people;
  const { guestPhone } = recorded;
  const page = await launchUpdated(open, people, 'aoi', '/learn');

  await test.step('lessons and searches', async () => {
    const progress = { done: guestPhone.lessonsFinished, total: LESSONS.length };
    await expect(shown(page, t('learn.course.progress', progress))).toBeVisible();
    await page.getByRole('tab', { name: t('common.tabs.Search') }).click();
    for (const search of guestPhone.recentSearches) await expect(button(page, search)).toBeVisible();
  });

  await test.step('edits made offline', async () => {
    const [reviewed, scanned, unrated] = [
      recordedSake('Shiomachi Ginjo').id,
      recordedSake('Shiomachi Hiyaoroshi').id,
      recordedSake('Kawakaze Dry').id,
    ];
    const review = { sakeId: reviewed, stars: 4, text: 'Sea air and melon, written in the cellar' };
    const [lastGlass, ...earlier] = recordedFor('aoi', recorded.history);
    await expect
      .poll(() => journalView(aoi))
      .toMatchObject({
        ratings: [review, { sakeId: recordedSake('Yukiakari Nama').id, stars: 5 }],
        history: [
          { sakeId: scanned, type: 'scanned', note: 'The orange label' },
          { ...lastGlass, note: 'Try it with oysters' },
          ...earlier,
        ],
        wantToTry: [recordedSake('Shiomachi Tsukiyo').id, scanned],
      });
    await expect.poll(() => memberView(aoi)).toMatchObject({ locale: 'en', notifyContent: true });
    expect(await reviewViews(ren, reviewed)).toMatchObject([review]);
    expect(await sakeViews(haru)).toMatchObject({
      [reviewed]: { average: 4, ratings: 1 },
      [unrated]: { average: 4, ratings: 1 },
    });
  });

  await test.step('taste answers, after a restart', async () => {
    await page.goto('/my-taste');
    await expect(shown(page, t('taste.finder.basis.both', { count: 2 }))).toBeVisible();
    await expect(heading(page, guestPhone.taste)).toBeVisible();
  });

  await test.step('the cart, which is ordered under the id that 1.0.0 had tried it with', async () => {
    const guest = guestAt(page);
    await page.goto('/cart');
    await expect(field(page, t('orders.cart.note'))).toHaveValue(guestPhone.cartNote);
    await expect(guest.fact(t('orders.totals.total'))).toContainText(guestPhone.cartTotal);
    await guest.button(t('orders.cart.place')).click();
    await guest.seesOrder(9);
    expect((await ordersOn(haru, SATURDAY)).map(orderView).at(-1)).toMatchObject({
      id: '14a38a35-1029-4d47-8a6c-7452b95487fa',
      lines: [
        { name: 'Kawakaze Dry', serving: expect.stringMatching(/180\sml\s×\s2.*Nurukan/) },
        { name: 'Kawagiri Cloudy', serving: expect.stringMatching(/90\sml\s×\s1$/) },
      ],
      note: guestPhone.cartNote,
      total: guestPhone.cartTotal,
    });
  });

  await test.step('a label that 1.0.0 printed', async () => {
    const { link, nameEn } = recordedSake('Yamanemuri Koshu');
    await page.goto(new URL(link).pathname);
    await expect(heading(page, nameEn)).toBeVisible();
  });
});

test('upgrade: a Served tap queued on a bartender’s 1.0.0 phone reaches the server', async ({
  bar,
  open,
}) => {
  const people = await loadFrozenNight(bar);
  const tapped = recordedOrder(SATURDAY, 7);
  const page = await launchUpdated(open, people, 'haru', '/staff/board');

  // Nothing else has called the server yet, so this phone has to set off the database's upgrade.
  await expect(cardOf(page, 8)).toContainText(recordedOrder(SATURDAY, 8).note);
  await expect
    .poll(async () => (await ordersOn(people.haru, SATURDAY)).map(orderView))
    .toContainEqual({ ...tapped, status: 'served' });
  expect((await journalView(people.ren)).history).toMatchObject([
    { sakeId: recordedSake('Shiomachi Ginjo').id, type: 'served' },
    ...recordedFor('ren', recorded.history),
  ]);
});
