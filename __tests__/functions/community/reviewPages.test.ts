import { openBar, type Bar, type Member } from '../../../dev/harness';
import type { Sake } from '../../../domain/catalogue/records';
import type { Cursor } from '../../../domain/community/records';
import type { PublicPage, ReviewOrder } from '../../../domain/community/operations';
import { japanInstant } from '../../../domain/time';
import { journalOf, type Journal } from '../../support/journal';

const WRITERS = 45;
const starsOf = (index: number) => (index % 5) + 1;
const NEWEST_FIRST = Array.from({ length: WRITERS }, (_, index) => WRITERS - 1 - index);

let bar: Bar, journal: Journal, reader: Member, writers: Member[], sake: Sake;
beforeAll(async () => {
  bar = await openBar();
  journal = journalOf(bar);
  [reader, { sake }] = await Promise.all([bar.member(), bar.addSake()]);
  writers = await Promise.all(NEWEST_FIRST.map(() => bar.member()));
  for (const [index, writer] of writers.entries()) {
    bar.setClock(japanInstant(index < 15 ? '2027-01-05' : '2027-01-06', '21:00'));
    await journal.rate(writer, sake, starsOf(index), String(index));
  }
});
beforeEach(() => bar.setClock(japanInstant('2027-01-08', '21:00')));
afterAll(() => bar.close());

const ofSake = (order: ReviewOrder) => (after: Cursor | null) =>
  reader.ok('sakeReviews', { sakeId: sake.id, order, after });
const feed = (after: Cursor | null, authorId: string | null = null) =>
  reader.ok('communityFeed', { authorId, after });
const textsOf = ({ reviews }: { reviews: { text: string }[] }) => reviews.map(({ text }) => text);

async function everyPage(
  read: (after: Cursor | null) => Promise<PublicPage>,
  after: Cursor | null = null,
): Promise<string[][]> {
  const page = await read(after);
  return [textsOf(page), ...(page.next ? await everyPage(read, page.next) : [])];
}

test.each([
  ['newest', 0],
  ['highest', -1],
  ['lowest', 1],
] as const)('sorted by %s, the pages hold every review once and in order', async (order, direction) => {
  const pages = await everyPage(ofSake(order));
  expect(pages.map((page) => page.length)).toEqual([20, 20, 5]);
  expect(pages.flat()).toEqual(
    [...NEWEST_FIRST].sort((a, b) => direction * (starsOf(a) - starsOf(b))).map(String),
  );
});

test('neither a public review nor a cursor carries a user id or a time of day', async () => {
  for (const page of [await ofSake('highest')(null), await feed(null)]) {
    expect(page.reviews[0]).toEqual({
      id: expect.any(String),
      author: { id: expect.any(String), name: 'Aoi' },
      sakeId: sake.id,
      stars: 5,
      text: '44',
      date: '2027-01-06',
      kanpaiCount: 0,
      raised: false,
    });
    expect(Object.keys(page.next!).sort()).toEqual(['date', 'serial', 'stars']);
    expect(page.next!.serial).toBeLessThanOrEqual(WRITERS);
    expect(writers.filter(({ userId }) => JSON.stringify(page).includes(userId))).toEqual([]);
  }
});

test('until the cut-off, tonight’s review is unsigned on its sake and no cursor finds it in the feed or on its author’s page', async () => {
  const [author, { sake: another }] = await Promise.all([
    bar.member('guest', { authorId: 'night-owl' }),
    bar.addSake(),
  ]);
  await journal.rate(author, another, 5, 'Here now');

  bar.setClock(japanInstant('2027-01-09', '04:59'), { frozen: true });
  expect(await journal.reviewsOf(another, reader)).toMatchObject([{ text: 'Here now', author: null }]);
  expect((await everyPage(feed)).flat()).toEqual(NEWEST_FIRST.map(String));
  for (const after of [
    null,
    { stars: 5, date: '2027-01-08', serial: 999 },
    { stars: 5, date: '2099-01-01', serial: 0 },
  ]) {
    expect(textsOf(await feed(after))).not.toContain('Here now');
    expect(textsOf(await feed(after, 'night-owl'))).toEqual([]);
  }

  bar.setClock(japanInstant('2027-01-09', '05:00'), { frozen: true });
  expect(await journal.reviewsOf(another, reader)).toMatchObject([{ author: { id: 'night-owl' } }]);
  expect(textsOf(await feed(null))[0]).toBe('Here now');
  expect(textsOf(await feed(null, 'night-owl'))).toEqual(['Here now']);
  await journal.unrate(author, another);
});

test('staff see a reported review before all others, however old it is', async () => {
  const staff = await bar.member('staff');
  const reviewId = (await journal.ratingOf(writers[0]!, sake))!.reviewId!;
  await reader.ok('reportReview', { reviewId, reason: 'spam' });
  const first = await staff.ok('reviewsToModerate', { view: 'all', after: null });
  const second = await staff.ok('reviewsToModerate', { view: 'all', after: first.next });
  expect([...textsOf(first), ...textsOf(second)]).toEqual([0, ...NEWEST_FIRST.slice(0, 39)].map(String));
});

test('paging goes on from the same place after the last review read has been deleted', async () => {
  const first = await ofSake('newest')(null);
  await journal.unrate(writers[Number(textsOf(first).at(-1))]!, sake);
  expect((await everyPage(ofSake('newest'), first.next)).flat()).toEqual(NEWEST_FIRST.slice(20).map(String));
});
