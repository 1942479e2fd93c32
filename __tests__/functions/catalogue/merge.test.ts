import { randomUUID } from 'node:crypto';
import { openBar, type Bar, type Member } from '../../../dev/harness';
import { place } from '../../../dev/harness/service';
import { NO_OFFER_EDIT } from '../../../domain/catalogue/edits';
import { exportRows } from '../../../domain/catalogue/import/export';
import { importFile } from '../../../functions/src/catalogue/importFile';
import { readCatalogue } from '../../../functions/src/catalogue/readCatalogue';
import { readMenu, readOffer } from '../../../functions/src/menu/offers';
import { journalOf, type Journal } from '../../support/journal';
import { csv } from '../../support/sheets';

let bar: Bar;
let staff: Member;
let journal: Journal;

beforeAll(async () => {
  bar = await openBar();
  staff = await bar.member('staff');
  journal = journalOf(bar);
});
afterAll(() => bar.close());

type Added = Awaited<ReturnType<Bar['addSake']>>;

const merge = (kept: Added, duplicate: Added, addsStock = true) =>
  staff.call('mergeSakes', { keptId: kept.sake.id, duplicateId: duplicate.sake.id, addsStock });

test('ratings and reviews follow, and a guest who rated both keeps the later stars and their one review', async () => {
  const [kept, duplicate] = await Promise.all([bar.addSake(), bar.addSake()]);
  const [both, twice, one, rude] = await Promise.all([
    bar.member(),
    bar.member(),
    bar.member(),
    bar.member(),
  ]);
  await journal.serve(staff, both, [kept, duplicate]);
  await journal.serve(staff, one, [duplicate]);
  const reviewId = await journal.daysAgo(2, () => journal.review(both, duplicate.sake, 3, 'Melon'));
  await one.ok('setKanpai', { reviewId, raised: true });
  await journal.rate(both, kept.sake, 5);
  await journal.daysAgo(3, () => journal.review(twice, kept.sake, 1, 'Flat'));
  await journal.review(twice, duplicate.sake, 3, 'Better warm');
  await journal.rate(one, duplicate.sake, 4);
  await staff.ok('setReviewHidden', {
    reviewId: await journal.review(rude, duplicate.sake, 1, 'Swill'),
    hidden: true,
  });

  expect([await merge(kept, duplicate), await merge(kept, duplicate)]).toMatchObject([
    { ok: true },
    { ok: true },
  ]);

  expect(await journal.scoreOf(kept.sake)).toMatchObject({ ratingCount: 3, ratingAvg: 4 });
  expect(await journal.scoreOf(duplicate.sake)).toMatchObject({ ratingCount: 0 });
  expect(await journal.reviewsOf(kept.sake, one)).toMatchObject([
    { text: 'Better warm', stars: 3 },
    { id: reviewId, text: 'Melon', stars: 5, kanpaiCount: 1 },
  ]);
  expect(await journal.reviewsOf(duplicate.sake, one)).toEqual([]);
  expect(await journal.ratingOf(rude, kept.sake)).toMatchObject({ hidden: true });
  expect(await journal.progressOf(both)).toMatchObject({ distinctSakes: 1, reviewsWritten: 1 });
  expect(await journal.progressOf(twice)).toMatchObject({ reviewsWritten: 1 });

  await journal.serve(staff, one, [kept]);
  expect(await journal.progressOf(one)).toMatchObject({ distinctSakes: 1 });
  // As from a phone that was offline during the merge.
  await journal.rate(one, duplicate.sake, 1);
  expect(await journal.scoreOf(kept.sake)).toMatchObject({ ratingCount: 3, ratingAvg: 3 });
});

test('tasting words outlast a later star, and staff can still rule on a reported review that is left over', async () => {
  const [kept, duplicate, guest] = await Promise.all([bar.addSake(), bar.addSake(), bar.member()]);
  const earlier = { sakeId: duplicate.sake.id, stars: 1, editedAt: bar.now() - 5000, acceptsTerms: true };
  await guest.ok('saveRating', { ...earlier, text: 'Swill', words: ['melon'] });
  const reviewId = (await journal.ratingOf(guest, duplicate.sake))!.reviewId!;
  await staff.ok('reportReview', { reviewId, reason: 'abuse' });
  await journal.rate(guest, kept.sake, 4, 'Better warm');
  await merge(kept, duplicate);

  await staff.ok('setReviewHidden', { reviewId, hidden: false });
  expect(await bar.db.get('reviews', reviewId)).toBeUndefined();
  expect(await journal.ratingOf(guest, kept.sake)).toMatchObject({ text: 'Better warm', words: ['melon'] });
});

test('a guest’s imported journal knows two merged namesakes for one sake', async () => {
  const kept = await bar.addSake({ nameJa: '星降る夜' });
  await merge(
    kept,
    await bar.addSake({ nameJa: '星降る夜', polishingRatio: 50, breweryId: kept.brewery.id }),
  );
  const file = { name: 'journal.csv', base64: Buffer.from('酒名\n星降る夜').toString('base64') };
  expect(await staff.ok('previewJournal', { file, dateOrder: null })).toMatchObject({
    first: [{ sakeId: kept.sake.id }],
  });
});

test.each([
  ['added', true, null, [14, 2]],
  ['taken as the same bottles', false, null, [10, 2]],
  ['added to an open bottle', true, 360, [14, 7]],
])('sizes follow, and stock is %s, once', async (_, addsStock, stockMl, left) => {
  const kept = await bar.addSake({ onMenu: false, abv: null });
  const items = [
    { priceJpy: 990, stockServings: 4 },
    { servingMl: 180, priceJpy: 1500, stockServings: 2 },
  ];
  const duplicate = await bar.addSake({ nameJa: '雪あかり', abv: 16, stockMl, items });
  await merge(kept, duplicate, addsStock);
  await merge(kept, duplicate, addsStock);

  expect(await readOffer(bar.db, kept.sake.id)).toMatchObject({
    onMenu: true,
    items: [800, 1500].map((priceJpy, size) => ({
      priceJpy,
      sakeId: kept.sake.id,
      stockServings: left[size],
    })),
  });
  expect(await readOffer(bar.db, duplicate.sake.id)).toMatchObject({ onMenu: false, items: [] });
  expect(await bar.db.get('sakes', kept.sake.id)).toEqual({ ...kept.sake, abv: 16 });
});

test('a merge waits for the duplicate’s unserved orders', async () => {
  const [kept, duplicate, guest] = await Promise.all([bar.addSake(), bar.addSake(), bar.member()]);
  await bar.seat(guest);
  const { id: orderId, number } = await place(guest, duplicate.item);
  expect(await merge(kept, duplicate)).toMatchObject({
    refusal: { code: 'merge_unserved', details: { number } },
  });
  await guest.ok('cancelOrder', { orderId, reason: '' });
  await merge(kept, duplicate);
  expect(await readOffer(bar.db, kept.sake.id)).toMatchObject({ items: [{ stockServings: 20 }] });
});

test('a flight pours the kept sake in the duplicate’s place, and never loses a pour', async () => {
  const [kept, duplicate, other] = await Promise.all([bar.addSake(), bar.addSake(), bar.addSake()]);
  await staff.ok('saveFlight', {
    ...{ id: randomUUID(), nameJa: '飲み比べ', nameEn: '', descriptionJa: '', descriptionEn: '' },
    ...{ priceJpy: 1500, pourMl: 90, guestPicks: false, excludedIds: [] },
    sakeIds: [duplicate.sake.id, other.sake.id],
  });
  expect(await merge(other, duplicate)).toMatchObject({ refusal: { code: 'merge_in_one_flight' } });
  await merge(kept, duplicate);
  expect((await readMenu(bar.db)).wares).toMatchObject([{ sakeIds: [kept.sake.id, other.sake.id] }]);
});

test('every label leads to the sake that is kept, after a second merge and a move to a new bar', async () => {
  const [first, second, third] = await Promise.all(
    ['一', '二', '三'].map((name) => bar.addSake({ nameJa: `月舟 ${name}` })),
  );
  await merge(second!, first!);
  await merge(third!, second!);
  expect(await merge(first!, third!)).toMatchObject({ refusal: { code: 'not_found' } });
  const restore = { sakeId: first!.sake.id, fields: { archived: false }, offer: NO_OFFER_EDIT, photo: null };
  expect(await staff.call('saveSake', restore)).toMatchObject({ refusal: { code: 'not_found' } });

  const [header, ...rows] = exportRows(await readCatalogue(bar.db), 'ja').map((row) => row.join());
  const empty = await openBar();
  await importFile(empty.db, csv(header!, ...rows.filter((row) => row.startsWith('月舟'))), {});
  const { sakes, merged } = await readCatalogue(empty.db);
  await empty.close();

  expect([...sakes.values()]).toMatchObject([{ nameJa: '月舟 三', qrToken: third!.sake.qrToken }]);
  expect(new Map(merged.map(({ qrToken, mergedInto }) => [qrToken, sakes.get(mergedInto!)?.nameJa]))).toEqual(
    new Map([first!, second!].map(({ sake }) => [sake.qrToken, '月舟 三'])),
  );
});

test('importing the old list again does not bring a duplicate back', async () => {
  const kept = await bar.addSake({ nameJa: '川風', brewery: { nameJa: '川風酒造', nameEn: '' } });
  await merge(kept, await bar.addSake({ nameJa: 'かわかぜ', breweryId: kept.brewery.id }));
  expect(
    await importFile(bar.db, csv('酒名,蔵元,特定名称,精米歩合', 'かわかぜ,川風酒造,純米吟醸,55'), {}),
  ).toMatchObject({
    saved: 0,
    problems: [{ code: 'merged', details: { kept: '川風' } }],
  });
});
