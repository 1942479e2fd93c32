import { randomUUID } from 'node:crypto';
import { openBar, type Bar, type Member } from '../../../dev/harness';
import { noProgress } from '../../../domain/journal/progress';
import { firstPage } from '../../../domain/journal/pages';
import { journalsOfEveryone } from '../../../domain/journal/queries';
import type { BadgeRule } from '../../../domain/journal/records';
import { recordVisit } from '../../../functions/src/journal/progress';
import { journalOf, type Journal } from '../../support/journal';

let bar: Bar, journal: Journal, admin: Member, guest: Member;
beforeAll(async () => {
  bar = await openBar();
  journal = journalOf(bar);
  admin = await bar.member('admin');
});
beforeEach(async () => (guest = await bar.member()));
afterAll(() => bar.close());

const history = () => journal.historyOf(guest);
const badgeIds = async () => (await journal.progressOf(guest)).badges.map(({ badgeId }) => badgeId);

async function defineBadge(rule: BadgeRule, threshold: number, id: string = randomUUID()) {
  await admin.ok('saveBadge', { id, titleJa: '', titleEn: 'A goal', rule, threshold, retired: false });
  return id;
}

test('each served line is one history entry, however often Served is tapped', async () => {
  const { sake, offer } = await bar.addSake({ items: [{ servingMl: 60 }, { servingMl: 180 }] });
  const orderId = await journal.serve(
    admin,
    guest,
    offer.items.map((item) => ({ item })),
    2,
  );
  await admin.ok('advanceOrder', { orderId, to: 'served' });

  const { lines, businessDay, servedAt } = (await bar.db.get('orders', orderId))!;
  expect(await history()).toMatchObject(
    lines.map(({ id, servingMl }) => ({
      type: 'served',
      sakeId: sake.id,
      orderLineId: id,
      serving: { servingMl, qty: 2 },
      businessDay,
      at: servedAt,
    })),
  );
  expect(await journal.progressOf(guest)).toMatchObject({ distinctSakes: 1 });
});

test('sakes, regions and styles count once each, and an unknown region not at all', async () => {
  const [akita, yamagata, nowhere] = await Promise.all([
    bar.addSake({ designation: 'junmai_ginjo', brewery: { prefecture: 'akita' } }),
    bar.addSake({ designation: 'ginjo', brewery: { prefecture: 'yamagata' } }),
    bar.addSake({ designation: 'honjozo', brewery: { prefecture: null } }),
  ]);
  const [oneRegion, twoStyles] = [
    await defineBadge('regions_tried', 1),
    await defineBadge('styles_tried', 2),
  ];
  await journal.serve(admin, guest, [akita, yamagata]);
  expect(await badgeIds()).not.toContain(twoStyles);
  await journal.serve(admin, guest, [akita, nowhere]);
  expect(await journal.progressOf(guest)).toMatchObject({
    distinctSakes: 3,
    regions: ['tohoku'],
    styles: ['ginjo', 'honjozo'],
  });
  expect(await badgeIds()).toEqual(expect.arrayContaining([oneRegion, twoStyles]));
});

test('a scan is logged once for each visit, never outside one, and counts towards no badge', async () => {
  const { sake } = await bar.addSake();
  const scan = () => guest.ok('logScan', { sakeId: sake.id, scannedAt: null });
  await scan();
  expect(await history()).toEqual([]);
  await bar.seat(guest);
  await Promise.all([scan(), scan(), scan()]);
  expect(await history()).toMatchObject([{ type: 'scanned', sakeId: sake.id }]);
  await bar.seat(guest);
  await scan();
  expect(await history()).toHaveLength(2);
  expect(await journal.progressOf(guest)).toEqual(noProgress(guest.userId));
});

test('a scan that arrives after check-out is logged at its own time, if that was during the visit', async () => {
  const [{ sake }, visit] = await Promise.all([bar.addSake(), bar.seat(guest)]);
  const scannedAt = visit.checkedInAt + 1;
  await guest.ok('checkOut', { visitId: visit.id });
  await guest.ok('logScan', { sakeId: sake.id, scannedAt: bar.now() });
  expect(await history()).toEqual([]);
  await guest.ok('logScan', { sakeId: sake.id, scannedAt });
  expect(await history()).toMatchObject([{ type: 'scanned', at: scannedAt }]);
});

test('visits count by business day', async () => {
  const twoVisits = await defineBadge('visits', 2);
  const visit = (day: string) => bar.db.atomically((tx) => recordVisit(tx, guest.userId, day, bar.now()));
  expect(await visit('2027-01-08')).toEqual({ firstVisit: true });
  expect(await visit('2027-01-08')).toEqual({ firstVisit: true });
  expect(await badgeIds()).not.toContain(twoVisits);
  expect(await visit('2027-01-09')).toEqual({ firstVisit: false });
  expect(await badgeIds()).toContain(twoVisits);
});

test('only ratings with text count as reviews, rewriting one adds nothing, and deleting them takes no badge back', async () => {
  const twoReviews = await defineBadge('reviews_written', 2);
  const [{ sake: first }, { sake: second }] = await Promise.all([bar.addSake(), bar.addSake()]);
  await journal.rate(guest, first, 4, 'Melon');
  await journal.unrate(guest, first);
  await journal.rate(guest, first, 4, 'Pear');
  await journal.rate(guest, second, 5);
  expect(await badgeIds()).not.toContain(twoReviews);

  await journal.rate(guest, second, 5, 'Cedar');
  await Promise.all([journal.unrate(guest, first), journal.unrate(guest, second)]);
  expect(await journal.progressOf(guest)).toMatchObject({ reviewsWritten: 0 });
  expect(await badgeIds()).toContain(twoReviews);
});

test('a new badge reaches everyone who already qualifies, once, and raising its goal takes it from nobody', async () => {
  const regulars = Array.from({ length: 450 }, (_, index) => ({
    ...noProgress(`regular-${index}`),
    visitDays: 39 + (index % 3),
  }));
  await bar.db.atomically((tx) =>
    regulars.forEach((progress) =>
      tx.set('journals', progress.userId, { ...firstPage(progress.userId), progress }),
    ),
  );

  const id = await defineBadge('visits', 40);
  await defineBadge('visits', 40, id);
  await defineBadge('visits', 99, id);
  const awards = (await bar.db.list(journalsOfEveryone({}))).flatMap(({ progress }) => progress!.badges);
  expect(awards.flatMap(({ badgeId, userId }) => (badgeId === id ? userId : [])).sort()).toEqual(
    regulars.flatMap(({ visitDays, userId }) => (visitDays >= 40 ? userId : [])).sort(),
  );
});

test('a new badge’s bulletin comes after its awards, so that a phone on Home fetches them', async () => {
  const { item } = await bar.addSake();
  await journal.serve(admin, guest, [{ item }]);
  await defineBadge('distinct_sakes', 1);
  const [[bulletin], [page]] = await Promise.all([
    bar.db.readFeed({ collection: 'edition', id: 'current' }, null),
    bar.db.readFeed({ collection: 'journals', id: guest.userId }, null),
  ]);
  expect(bulletin!.changedAt).toBeGreaterThanOrEqual(page!.changedAt);
});
