import fc from 'fast-check';
import { openBar, type Bar, type Member } from '../../../dev/harness';
import type { Sake } from '../../../domain/catalogue/records';
import { DAY, MINUTE } from '../../../domain/time';
import { journalOf, type Journal } from '../../support/journal';

let bar: Bar, journal: Journal, staff: Member, guest: Member, sake: Sake;
beforeAll(async () => {
  bar = await openBar({ processes: 2 });
  journal = journalOf(bar);
  staff = await bar.member('staff');
});
beforeEach(async () => ([guest, { sake }] = await Promise.all([bar.member(), bar.addSake()])));
afterAll(() => bar.close());

const refused = (code: string) => ({ ok: false, refusal: { code } });

test('guests who rate at the same instant are all counted, once each', async () => {
  const guests = await Promise.all(Array.from({ length: 10 }, () => bar.member()));
  await Promise.all(
    [...guests, ...guests].map((each, index) => journal.rate(each, sake, (index % 5) + 1, 'Good')),
  );
  expect(await journal.scoreOf(sake)).toMatchObject({
    ratingAvg: 3,
    ratingCount: 10,
    spread: [2, 2, 2, 2, 2],
  });
  expect(await journal.reviewsOf(sake, guest)).toHaveLength(10);
});

test('after hiding, unhiding, editing and deleting in any order, the average and the list match a recount', async () => {
  const guests = [guest, await bar.member(), await bar.member()];
  const step = fc.record({
    author: fc.constantFrom(...guests),
    act: fc.constantFrom('stars', 'review', 'review', 'delete', 'hide', 'unhide'),
    stars: fc.integer({ min: 1, max: 5 }),
  });
  for (const { author, act, stars } of fc.sample(step, { seed: 20270108, numRuns: 60, unbiased: true })) {
    const reviewId = (await journal.ratingOf(author, sake))?.reviewId;
    if (act === 'delete') await journal.unrate(author, sake);
    else if (act === 'stars' || act === 'review')
      await journal.rate(author, sake, stars, act === 'review' ? `${stars}!` : '');
    else if (reviewId) await staff.ok('setReviewHidden', { reviewId, hidden: act === 'hide' });

    const ratings = await Promise.all(guests.map((each) => journal.ratingOf(each, sake)));
    const visible = ratings.flatMap((rating) => (rating && !rating.hidden && !rating.deleted ? rating : []));
    const score = await journal.scoreOf(sake);
    expect(score?.ratingCount ?? 0).toBe(visible.length);
    expect(score?.ratingAvg ?? 0).toBe(
      visible.reduce((sum, rating) => sum + rating.stars, 0) / (visible.length || 1),
    );
    expect(new Set((await journal.reviewsOf(sake, staff)).map(({ id }) => id))).toEqual(
      new Set(visible.filter(({ text }) => text !== '').map((rating) => rating.reviewId)),
    );
  }
});

test('a hidden rating stays hidden through an edit, and through a deletion and a new rating, until staff unhide it', async () => {
  await staff.ok('setReviewHidden', { reviewId: await journal.review(guest, sake, 1, 'Rude'), hidden: true });
  await journal.rate(guest, sake, 1, 'Ruder');
  expect(await journal.reviewsOf(sake, guest)).toEqual([]);
  await journal.unrate(guest, sake);
  const reviewId = await journal.review(guest, sake, 4, '');
  expect(await journal.ratingOf(guest, sake)).toMatchObject({ stars: 4, hidden: true });
  expect(await journal.scoreOf(sake)).toMatchObject({ ratingCount: 0 });

  await staff.ok('setReviewHidden', { reviewId, hidden: false });
  expect(await journal.scoreOf(sake)).toMatchObject({ ratingCount: 1, ratingAvg: 4 });
});

test('an older queued edit cannot bring a deleted rating back, and the marker keeps no text', async () => {
  await journal.rate(guest, sake, 3, 'At first', bar.now() - 2 * MINUTE);
  await journal.unrate(guest, sake);
  expect(await journal.rate(guest, sake, 5, '', bar.now() - MINUTE)).toMatchObject(
    refused('rating_superseded'),
  );
  expect(await journal.ratingOf(guest, sake)).toMatchObject({ deleted: true, text: '', reviewId: null });
});

test('an older edit that says what is stored already has lost nothing, and is not refused', async () => {
  await journal.rate(guest, sake, 4);
  expect(await journal.rate(guest, sake, 4, '', bar.now() - MINUTE)).toMatchObject({ ok: true });
});

test('an edit dated a year ahead does not shut out the edits after it', async () => {
  await journal.rate(guest, sake, 1, '', bar.now() + 365 * DAY);
  expect(await journal.rate(guest, sake, 5)).toMatchObject({ ok: true });
  expect(await journal.scoreOf(sake)).toMatchObject({ ratingAvg: 5 });
});

test('a ruling by staff does not beat an edit that was waiting on the author’s phone', async () => {
  const reviewId = await journal.review(guest, sake, 2, 'Hmm');
  const queuedAt = bar.now();
  await staff.ok('setReviewHidden', { reviewId, hidden: false });
  expect(await journal.rate(guest, sake, 4, 'It grew on me', queuedAt)).toMatchObject({ ok: true });
});

test('the first review needs the terms accepted; stars alone and later reviews do not', async () => {
  const save = (text: string, acceptsTerms: boolean) =>
    guest.call('saveRating', { sakeId: sake.id, stars: 4, text, editedAt: bar.now(), acceptsTerms });
  expect(await save('', false)).toMatchObject({ ok: true });
  expect(await save('Crisp', false)).toEqual(refused('terms_not_accepted'));
  expect(await journal.reviewsOf(sake, staff)).toEqual([]);
  expect(await save('Crisp', true)).toMatchObject({ ok: true });
  expect(await save('Crisp and dry', false)).toMatchObject({ ok: true });
});

test('a filtered word is named to the writer; sent anyway, the text is kept but not published', async () => {
  expect(await staff.ok('setWordFiltered', { word: 'ＳＷＩＬＬ', filtered: true })).toContain('swill');
  expect(await guest.call('checkWording', { text: 'Swill.' })).toMatchObject({
    refusal: { code: 'word_not_allowed', details: { word: 'swill' } },
  });
  await journal.rate(guest, sake, 2, 'Thin.');
  await journal.rate(guest, sake, 1, 'Swill.');
  expect(await journal.ratingOf(guest, sake)).toMatchObject({ text: 'Swill.', blockedWord: 'swill' });
  expect(await journal.reviewsOf(sake, staff)).toEqual([]);

  await staff.ok('setWordFiltered', { word: 'swill', filtered: false });
  await journal.rate(guest, sake, 1, 'Swill.');
  expect(await journal.reviewsOf(sake, staff)).toMatchObject([{ text: 'Swill.' }]);
});

test('a sake that does not exist cannot be rated', async () => {
  expect(await journal.rate(guest, { ...sake, id: 'nothing' }, 5)).toEqual(refused('not_found'));
});
