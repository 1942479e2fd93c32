import { openBar, type Bar } from '../../../dev/harness';
import type { FeedName } from '../../../domain/feeds';

let bar: Bar;
beforeAll(async () => (bar = await openBar()));
afterAll(() => bar.close());

const from = (cursor: number, ...feeds: FeedName[]) => ({
  positions: feeds.map((feed) => ({ feed, cursor })),
});

test('polling brings the menu', async () => {
  const [guest, { offer }] = await Promise.all([bar.member(), bar.addSake()]);
  const [menu] = await guest.ok('poll', from(0, 'menu'));
  expect(menu?.records).toMatchObject({ current: { offers: { [offer.sakeId]: offer } } });
});

test('a later poll brings only what changed', async () => {
  const [guest] = await Promise.all([bar.member(), bar.addSake()]);
  const [first] = await guest.ok('poll', from(0, 'catalogue'));
  expect(await guest.ok('poll', from(first!.cursor, 'catalogue'))).toEqual([{ ...first, records: {} }]);

  const { sake } = await bar.addSake();
  const [later] = await guest.ok('poll', from(first!.cursor, 'catalogue'));
  expect(later?.records).toMatchObject({ [sake.packId]: { sakes: { [sake.id]: sake } } });
});

test('staff feeds are withheld from guests and from demoted staff', async () => {
  const [guest, staff] = await Promise.all([bar.member(), bar.member('staff')]);
  const wanted = from(0, 'passcode', 'board', 'floor', 'cellar');
  expect(await guest.ok('poll', wanted)).toEqual([]);
  expect(await staff.ok('poll', wanted)).toHaveLength(4);

  await bar.firestore.doc(`users/${staff.userId}`).update({ role: 'guest' });
  expect(await staff.ok('poll', wanted)).toEqual([]);
});
