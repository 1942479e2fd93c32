import { openBar, type Bar, type Member } from '../../../dev/harness';
import { journalOf, type Journal } from '../../support/journal';

let bar: Bar, journal: Journal, staff: Member, author: Member, reader: Member, authorId: string;
beforeAll(async () => {
  bar = await openBar();
  journal = journalOf(bar);
  [staff, reader] = await Promise.all([bar.member('staff'), bar.member()]);
});
beforeEach(async () => {
  author = await bar.member('guest', { displayName: 'Ren' });
  ({ authorId } = (await bar.db.get('users', author.userId))!);
});
afterAll(() => bar.close());

const lineFor = async (member: Member) => (await member.ok('reviewer', { authorId })).line;

test('followers get a reviewer’s signed reviews page by page, and nothing from tonight, hidden or without words', async () => {
  const sakes = await Promise.all(
    Array.from({ length: 25 }, async () => (await bar.addSake({ onMenu: false })).sake),
  );
  const [tonight, starsOnly, hidden, ...reviewed] = sakes;
  const authorIds = [authorId];
  await journal.rate(author, tonight!, 5, 'Here now');
  expect(await reader.ok('followedReviewers', { authorIds })).toEqual([{ authorId, name: null, stars: {} }]);

  await journal.daysAgo(2, async () => {
    await journal.rate(author, starsOnly!, 5);
    await staff.ok('setReviewHidden', {
      reviewId: await journal.review(author, hidden!, 1, 'Rude'),
      hidden: true,
    });
    for (const sake of reviewed) await journal.rate(author, sake, 4, 'Good');
  });
  const first = await reader.ok('followedReviews', { authorIds, after: null });
  const second = await reader.ok('followedReviews', { authorIds, after: first.next });
  expect([...first.reviews, ...second.reviews].map(({ sakeId }) => sakeId)).toEqual(
    reviewed.map(({ id }) => id).reverse(),
  );
  expect(await reader.ok('followedReviewers', { authorIds })).toEqual([
    { authorId, name: 'Ren', stars: Object.fromEntries(reviewed.map(({ id }) => [id, 4])) },
  ]);
});

test('a line is filtered, reported and hidden as a review is, and is in no list of reviews', async () => {
  expect(await author.call('saveLine', { text: 'しね' })).toMatchObject({
    refusal: { code: 'word_not_allowed' },
  });
  await journal.daysAgo(2, () => author.ok('saveLine', { text: 'Cheaper at my shop' }));
  expect((await reader.ok('communityFeed', { authorId, after: null })).reviews).toEqual([]);

  const reviewId = (await lineFor(reader))!.id;
  await reader.ok('reportReview', { reviewId, reason: 'spam' });
  const { reviews } = await staff.ok('reviewsToModerate', { view: 'all', after: null });
  expect(reviews[0]).toMatchObject({ id: reviewId, sakeId: null, reports: { spam: 1 } });

  await staff.ok('setReviewHidden', { reviewId, hidden: true });
  for (const text of ['', 'Still cheaper']) await author.ok('saveLine', { text });
  expect([await lineFor(reader), await lineFor(author)]).toMatchObject([null, { hidden: true }]);
});

test('an empty line removes it', async () => {
  for (const text of ['Warm junmai', '']) await author.ok('saveLine', { text });
  expect([await lineFor(reader), await bar.db.get('reviewers', authorId)]).toEqual([null, undefined]);
});
