import { openBar, type Bar, type Member } from '../../../dev/harness';
import type { Sake } from '../../../domain/catalogue/records';
import { NO_REPORTS } from '../../../domain/community/reviews';
import { forgetInCommunity } from '../../../functions/src/community/forget';
import { forgetInJournal } from '../../../functions/src/journal/forget';
import { journalOf, type Journal } from '../../support/journal';

let bar: Bar, journal: Journal, staff: Member, author: Member, reader: Member, sake: Sake, reviewId: string;
beforeAll(async () => {
  bar = await openBar();
  journal = journalOf(bar);
  staff = await bar.member('staff');
});
beforeEach(async () => {
  [author, reader, { sake }] = await Promise.all([bar.member(), bar.member(), bar.addSake()]);
  reviewId = await journal.review(author, sake, 5, 'Melon and snow');
});
afterAll(() => bar.close());

const kanpai = (guest: Member, raised = true) => guest.call('setKanpai', { reviewId, raised });
const report = (guest: Member) => guest.call('reportReview', { reviewId, reason: 'abuse' });
const stored = () => bar.db.get('reviews', reviewId);

async function collectionsMentioning(text: string) {
  const collections = await Promise.all((await bar.firestore.listCollections()).map((each) => each.get()));
  return collections
    .flatMap(({ docs }) => docs)
    .filter((document) => (document.id + JSON.stringify(document.data())).includes(text))
    .map(({ ref }) => ref.parent.id);
}

test('a guest’s kanpai counts once, shows as theirs alone, and can be taken back', async () => {
  await Promise.all([kanpai(reader), kanpai(reader), kanpai(reader), kanpai(staff)]);
  expect(await journal.reviewsOf(sake, reader)).toMatchObject([{ kanpaiCount: 2, raised: true }]);
  expect(await journal.reviewsOf(sake, author)).toMatchObject([{ kanpaiCount: 2, raised: false }]);
  await Promise.all([kanpai(reader, false), kanpai(reader, false)]);
  expect(await journal.reviewsOf(sake, reader)).toMatchObject([{ kanpaiCount: 1, raised: false }]);
});

test('nobody can raise a kanpai to, or report, their own review or a hidden one', async () => {
  for (const react of [kanpai, report])
    expect(await react(author)).toMatchObject({ refusal: { code: 'own_review' } });
  await staff.ok('setReviewHidden', { reviewId, hidden: true });
  for (const react of [kanpai, report])
    expect(await react(reader)).toMatchObject({ refusal: { code: 'not_found' } });
});

test('an edit keeps a review’s kanpais and open reports', async () => {
  await Promise.all([kanpai(reader), report(reader)]);
  await journal.rate(author, sake, 4, 'Melon, on second thoughts');
  expect(await stored()).toMatchObject({ stars: 4, kanpaiCount: 1, reported: true });
});

test('a guest’s report counts once, and after a ruling only new text can be reported again', async () => {
  await Promise.all([report(reader), report(reader)]);
  expect(await stored()).toMatchObject({ reported: true, reports: { abuse: 1 } });

  await staff.ok('setReviewHidden', { reviewId, hidden: false });
  await report(reader);
  expect(await stored()).toMatchObject({ reported: false, reports: NO_REPORTS });

  await journal.rate(author, sake, 5, 'Something worse');
  await report(reader);
  expect(await stored()).toMatchObject({ reported: true, reports: { abuse: 1 } });
});

test('a new display name follows to reviews and to the reviewer’s page', async () => {
  await author.ok('renameProfile', { displayName: 'あおい' });
  const [review] = await journal.reviewsOf(sake, author);
  expect(review?.author?.name).toBe('あおい');
  expect(await reader.ok('reviewer', { authorId: review!.author!.id })).toEqual({
    name: 'あおい',
    line: null,
  });
});

test('deleting an author’s account removes their journal, their reviews and all reactions to them', async () => {
  const { authorId } = (await stored())!;
  await journal.serve(staff, author, [await bar.addSake()]);
  await Promise.all([kanpai(reader), report(reader), journal.rate(reader, sake, 2)]);
  await bar.db.atomically((tx) => {
    tx.set('lists', author.userId, { wantToTry: [sake.id] });
    for (let note = 0; note < 250; note++)
      tx.set('notebooks', `page-${note}`, { userId: author.userId, notes: { glass: 'Mine' } });
  });

  await author.ok('deleteAccount', {});
  for (const trace of [author.userId, authorId, reviewId])
    expect(await collectionsMentioning(trace)).toEqual([]);
  expect(await journal.scoreOf(sake)).toMatchObject({ ratingCount: 1, ratingAvg: 2 });
  expect(await reader.ok('reviewer', { authorId })).toEqual({ name: null, line: null });
});

test('forgetting a reader takes back their stars, kanpai and report once, even when it runs twice at once', async () => {
  await Promise.all([kanpai(reader), kanpai(staff), report(reader), journal.rate(reader, sake, 1)]);
  const steps = [forgetInCommunity, forgetInJournal];
  await Promise.all([...steps, ...steps].map((forget) => forget(bar, reader.userId)));
  expect(await stored()).toMatchObject({ kanpaiCount: 1, reported: false, reports: NO_REPORTS });
  expect(await journal.scoreOf(sake)).toMatchObject({
    ratingCount: 1,
    ratingAvg: 5,
    spread: [0, 0, 0, 0, 1],
  });
});

const awaitingStaff = async (id: string) =>
  (await staff.ok('reviewsToModerate', { view: 'all', after: null })).reviews.find(
    (review) => review.id === id,
  );

test.each([
  ['saved blank', () => journal.rate(author, sake, 5)],
  ['deleted', () => journal.unrate(author, sake)],
])('reports outlast a review that is %s and posted again, until staff rule', async (_, takeDown) => {
  await report(reader);
  await takeDown();
  expect(await journal.reviewsOf(sake, reader)).toEqual([]);
  expect(await awaitingStaff(reviewId)).toMatchObject({
    text: 'Melon and snow',
    withdrawn: true,
    reports: { abuse: 1 },
  });

  await journal.rate(author, sake, 5, 'Melon and snow');
  expect(await awaitingStaff(reviewId)).toMatchObject({ withdrawn: false, reports: { abuse: 1 } });
  await takeDown();
  await staff.ok('setReviewHidden', { reviewId, hidden: false });
  expect(await stored()).toBeUndefined();
});

test('a doubtful word is published and brought to staff, and once they let it stand a star does not bring it back', async () => {
  await journal.rate(author, sake, 5, '店長しね');
  expect(await journal.reviewsOf(sake, reader)).toHaveLength(1);
  expect(await stored()).toMatchObject({ reported: true, doubtfulWord: '死ね' });
  await staff.ok('setReviewHidden', { reviewId, hidden: false });
  await journal.rate(author, sake, 4, '店長しね');
  expect(await stored()).toMatchObject({ reported: false, doubtfulWord: null });
});

test('an old review that is edited tonight stays signed, with its date, in every list', async () => {
  const { sake: old } = await bar.addSake();
  const id = await journal.daysAgo(3, () => journal.review(author, old, 3, 'Shy'));
  const { date, authorId } = (await bar.db.get('reviews', id))!;
  const feedOf = async (only: string | null) =>
    (await reader.ok('communityFeed', { authorId: only, after: null })).reviews;
  await feedOf(null);

  await journal.rate(author, old, 5, 'It has opened up');
  const signed = [{ id, date, text: 'It has opened up', author: { id: authorId } }];
  for (const reviews of [await journal.reviewsOf(old, reader), await feedOf(null), await feedOf(authorId)])
    expect(reviews).toMatchObject(signed);
});
