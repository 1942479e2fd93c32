import { openBar, type Bar, type Member } from '../../../dev/harness';
import type { ReviewOrder } from '../../../domain/community/operations';
import { countKanpai } from '../../../domain/community/reviews';
import { journalOfGuest } from '../../../domain/journal/queries';
import { communityFeed, sakeReviews } from '../../../functions/src/community/reading';
import { storeReview } from '../../../functions/src/community/store';
import type { Services } from '../../../functions/src/core/services';
import type { Database, Reader } from '../../../functions/src/database';
import { recordServed } from '../../../functions/src/journal/progress';
import { saveRating } from '../../../functions/src/journal/ratings';
import { journalOf } from '../../support/journal';
import { placedOrder } from '../../support/orders';

let bar: Bar;
beforeAll(async () => (bar = await openBar()));
afterAll(() => bar.close());

const callerOf = ({ userId }: Member) => ({ userId, role: 'guest' as const });

/** Runs real handlers in this process, counting the documents that they ask for. */
async function readsOf(act: (services: Services) => Promise<unknown>): Promise<number> {
  let reads = 0;
  const counted = (reader: Reader): Reader => ({
    get(collection, id) {
      reads += 1;
      return reader.get(collection, id);
    },
    async list(query) {
      const records = await reader.list(query);
      reads += records.length;
      return records;
    },
  });
  const db: Database = {
    ...bar.db,
    ...counted(bar.db),
    remembered: async () => db,
    atomically: (work) => bar.db.atomically((tx) => work({ ...tx, ...counted(tx) })),
  };
  await act({ db, clock: bar.now } as Services);
  return reads;
}

test('serving and rating a guest’s thirtieth sake read as much as their first', async () => {
  const guest = await bar.member();
  const costs = [];
  for (let number = 1; number <= 30; number++) {
    const sakeId = (await bar.addSake({ onMenu: false })).sake.id;
    const order = { ...placedOrder({ number, sakeId }), userId: guest.userId };
    const rating = { sakeId, stars: 4, text: 'Good', editedAt: bar.now(), acceptsTerms: true };
    costs.push({
      serving: await readsOf(({ db }) => db.atomically((tx) => recordServed(tx, order, bar.now()))),
      rating: await readsOf((services) => saveRating(rating, callerOf(guest), services)),
    });
  }
  expect(costs.at(-1)).toEqual(costs[0]);
  expect(await journalOf(bar).progressOf(guest)).toMatchObject({ distinctSakes: 30, reviewsWritten: 30 });
});

test('a first page of reviews is one document, and any other reads the page and no more', async () => {
  const [guest, { sake }] = await Promise.all([bar.member(), bar.addSake()]);
  const journal = journalOf(bar);
  const review = (await bar.db.get(
    'reviews',
    await journal.daysAgo(2, () => journal.review(guest, sake, 4, 'Good')),
  ))!;
  await bar.db.atomically(async (tx) => {
    for (let serial = 101; serial < 200; serial++)
      await storeReview(tx, undefined, countKanpai({ ...review, id: `copy-${serial}`, serial }, 'ren', 1));
  });
  const ofSake = (order: ReviewOrder) =>
    readsOf((services) => sakeReviews({ sakeId: sake.id, order, after: null }, callerOf(guest), services));
  const ofEveryone = () =>
    readsOf((services) => communityFeed({ authorId: null, after: null }, callerOf(guest), services));

  const [caller, settings, pack, reviews, lookAhead] = [1, 1, 1, 20, 1];
  expect(await ofSake('newest')).toBe(caller + settings + pack);
  expect(await ofSake('highest')).toBe(caller + settings + reviews + lookAhead);
  await ofEveryone();
  expect(await ofEveryone()).toBe(caller + settings + pack);
});

test('3,000 glasses reach a new phone in 31 documents, and a rating is changed on the page that it began on', async () => {
  const [guest, { sake }] = await Promise.all([bar.member(), bar.addSake()]);
  const { userId } = guest;
  const journal = journalOf(bar);
  await journal.rate(guest, sake, 2, 'Too young');
  await bar.db.atomically(async (tx) => {
    for (let number = 1; number <= 3000; number++)
      await recordServed(tx, { ...placedOrder({ number, sakeId: sake.id }), userId }, bar.now());
  });
  await journal.rate(guest, sake, 5, 'It grew on me');

  const pages = await bar.db.list(journalOfGuest({ userId }));
  expect([pages.length, (await journal.historyOf(guest)).length]).toEqual([31, 3000]);
  expect(pages.flatMap(({ ratings }) => Object.values(ratings))).toMatchObject([{ text: 'It grew on me' }]);
});
