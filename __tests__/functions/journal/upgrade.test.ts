import { openBar, type Bar } from '../../../dev/harness';
import { journalOfGuest } from '../../../domain/journal/queries';
import { loadFrozenNight, recordedFor, recorded, recordedSake } from '../../upgrade/frozenNight';
import { journalView } from '../../upgrade/views';

let bar: Bar;
beforeAll(async () => (bar = await openBar({ settings: null })));
afterAll(() => bar.close());

test('a past of many pages, stored by 1.0.0, is packed whole', async () => {
  const { aoi, ren } = await loadFrozenNight(bar);
  const { userId } = aoi;
  const sakeId = recordedSake('Yukiakari Nama').id;
  const firstOf = async (collection: string) =>
    (await bar.firestore.collection(collection).where('userId', '==', userId).get()).docs[0]!.data();
  const [glass, review] = await Promise.all([firstOf('history'), firstOf('reviews')]);
  const batch = bar.firestore.batch();
  for (let copy = 1; copy <= 230; copy++) {
    const id = `copy-${copy}`;
    batch.set(bar.firestore.doc(`history/${id}`), { ...glass, id, at: recorded.at + copy });
    batch.set(bar.firestore.doc(`notes/${id}`), { userId, text: 'Copied' });
    if (copy <= 30)
      batch.set(bar.firestore.doc(`reviews/${id}`), {
        ...review,
        id,
        date: '2026-01-01',
        serial: 100 + copy,
      });
  }
  await batch.commit();

  await aoi.ok('saveRating', { sakeId, stars: 3, editedAt: bar.now(), acceptsTerms: false });
  const { history, ratings } = await journalView(aoi);
  expect(await bar.db.list(journalOfGuest({ userId }))).toHaveLength(3);
  expect(history).toHaveLength(230 + recordedFor('aoi', recorded.history).length);
  expect(history.filter(({ note }) => note === 'Copied')).toHaveLength(230);
  expect(ratings.filter((rating) => rating.sakeId === sakeId)).toMatchObject([
    { stars: 3, text: review.text },
  ]);

  const first = await ren.ok('sakeReviews', { sakeId, order: 'newest', after: null });
  const second = await ren.ok('sakeReviews', { sakeId, order: 'newest', after: first.next });
  expect([...first.reviews, ...second.reviews].map(({ id }) => id).slice(-30)).toEqual(
    Array.from({ length: 30 }, (_, index) => `copy-${30 - index}`),
  );
});
