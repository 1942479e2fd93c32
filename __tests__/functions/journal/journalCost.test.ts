import { openBar, type Bar, type Member } from '../../../dev/harness';
import { sakeReviews } from '../../../functions/src/community/reading';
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

test('a page of a sake with 400 reviews reads the page and no more', async () => {
  const [guest, { sake }] = await Promise.all([bar.member(), bar.addSake()]);
  const review = (await bar.db.get('reviews', await journalOf(bar).review(guest, sake, 4, 'Good')))!;
  await bar.db.atomically((tx) => {
    for (let serial = 101; serial < 500; serial++) {
      tx.set('reviews', `copy-${serial}`, { ...review, id: `copy-${serial}`, serial, kanpaiCount: 1 });
    }
  });
  const page = { sakeId: sake.id, order: 'highest', after: null } as const;
  const [caller, settings, reviews, lookAhead, ownKanpais] = [1, 1, 20, 1, 20];
  expect(await readsOf((services) => sakeReviews(page, callerOf(guest), services))).toBe(
    caller + settings + reviews + lookAhead + ownKanpais,
  );
});
