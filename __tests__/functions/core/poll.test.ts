import { openBar, type Bar } from '../../../dev/harness';
import type { FeedName, FeedPosition } from '../../../domain/feeds';
import { PAGE } from '../../../functions/src/poll';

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
  expect(later?.records).toMatchObject({ [sake.packId]: { sakes: expect.arrayContaining([sake]) } });
});

test('staff feeds are withheld from guests and from demoted staff', async () => {
  const [guest, staff] = await Promise.all([bar.member(), bar.member('staff')]);
  const wanted = from(0, 'passcode', 'board', 'floor', 'cellar');
  expect(await guest.ok('poll', wanted)).toEqual([]);
  expect(await staff.ok('poll', wanted)).toHaveLength(4);

  await bar.firestore.doc(`users/${staff.userId}`).update({ role: 'guest' });
  expect(await staff.ok('poll', wanted)).toEqual([]);
});

test('a feed named many times is sent once', async () => {
  const guest = await bar.member();
  expect(await guest.ok('poll', from(0, ...Array(12).fill('catalogue')))).toHaveLength(1);
});

test('a large feed comes in bounded pages, each record once, though all were written together', async () => {
  const guest = await bar.member();
  const sizes = [300_000, 300_000, 300_000, ...Array<number>(11).fill(10)];
  const ids = sizes.map((_, index) => `big-${String(index).padStart(2, '0')}`);
  await bar.db.atomically((tx) =>
    ids.forEach((id, index) => tx.set('catalogue', id, { filler: 'x'.repeat(sizes[index]!) } as never)),
  );

  const received: string[] = [];
  let position: FeedPosition = { feed: 'catalogue', cursor: 0 };
  do {
    const [page] = await guest.ok('poll', { positions: [position] });
    const { records, ...next } = page!;
    expect(Object.keys(records).length).toBeLessThanOrEqual(PAGE.packs);
    expect(JSON.stringify(records).length).toBeLessThan(PAGE.bytes + 300_000);
    received.push(...Object.keys(records));
    position = next;
  } while (position.afterId);
  expect(received.filter((id) => id.startsWith('big'))).toEqual(ids);
  expect(await guest.ok('poll', { positions: [position] })).toEqual([{ ...position, records: {} }]);
});
