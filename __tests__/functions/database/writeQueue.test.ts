import { openBar, type Bar } from '../../../dev/harness';
import { atOnce } from '../../../dev/harness/service';
import { openOrders } from '../../../domain/orders/queries';
import { openDatabase, type Transaction } from '../../../functions/src/database';
import { catchLoggedErrors } from '../../support/gateway';
import { placedOrder } from '../../support/orders';

let bar: Bar;
beforeAll(async () => (bar = await openBar({ processes: 0 })));
afterAll(() => bar.close());
afterEach(() => jest.restoreAllMocks());

const countOf = async (id: string) => (await bar.db.get('orderCounters', id))?.lastNumber;
const increment = (id: string) => async (tx: Transaction) => {
  const lastNumber = ((await tx.get('orderCounters', id))?.lastNumber ?? 0) + 1;
  tx.set('orderCounters', id, { lastNumber });
  return lastNumber;
};

/** The first action goes ahead alone, so that the others wait and share one commit. */
async function inOneGroup(...works: ((tx: Transaction) => unknown)[]) {
  const [, ...settled] = await Promise.allSettled(
    [increment('ahead'), ...works].map((work) => bar.db.atomically(work)),
  );
  return settled.map((outcome) => (outcome.status === 'fulfilled' ? outcome.value : 'failed'));
}

test('waiting actions see each other in order, and share one read and one commit', async () => {
  const [reads, commits] = [jest.spyOn(bar.firestore, 'getAll'), jest.spyOn(bar.firestore, 'batch')];
  const results = await inOneGroup(...['a', 'b', 'a', 'c', 'a'].map(increment));
  expect(results).toEqual([1, 1, 2, 1, 3]);
  expect([reads.mock.calls.length, commits.mock.calls.length]).toEqual([2, 2]);
});

test.each<[string, (tx: Transaction) => unknown]>([
  ['throws', () => Promise.reject(new Error('No'))],
  ['writes undefined', (tx) => tx.set('stockEdits', 'bad', { sakeId: undefined as never })],
  [
    'writes more than a document holds',
    (tx) => tx.set('stockEdits', 'big', { sakeId: 'x'.repeat(1_100_000) }),
  ],
  ['writes half an emoji', (tx) => tx.set('stockEdits', 'half', { sakeId: 'no ice \ud83c' })],
  ['reads a reserved id', (tx) => tx.get('stockEdits', '__id__')],
  ['writes to a malformed id', (tx) => tx.set('stockEdits', 'a/b', { sakeId: '' })],
  ['reads a malformed id', (tx) => tx.get('stockEdits', 'a/b')],
  ['limits a query', (tx) => tx.list(openOrders({ open: true }, { limit: 1 }))],
])('an action that %s stores nothing, and does not fail its group', async (id, misbehave) => {
  const bad = async (tx: Transaction) => {
    tx.set('orderCounters', id, { lastNumber: 100 });
    await misbehave(tx);
  };
  const query = (tx: Transaction) => tx.list(openOrders({ open: true })).then(Array.isArray);
  expect(await inOneGroup(increment(id), bad, increment(id), query)).toEqual([1, 'failed', 2, true]);
  expect(await countOf(id)).toBe(2);
});

test('a query sees what its group has added, changed and deleted', async () => {
  const put =
    (number: number, open = true) =>
    (tx: Transaction) =>
      tx.set('orders', `order-${number}`, { ...placedOrder({ number }), open });
  await inOneGroup(put(1), put(2), put(3));
  const results = await inOneGroup(
    put(2, false),
    (tx) => tx.delete('orders', 'order-3'),
    put(4),
    async (tx) => {
      put(5)(tx);
      return (await tx.list(openOrders({ open: true }))).map(({ number }) => number);
    },
  );
  expect(results[3]).toEqual([1, 4, 5]);
});

test('three queues on one database lose no update', async () => {
  const queues = [1, 2, 3].map(() => openDatabase(bar.firestore));
  const results = await atOnce(30, (index) => queues[index % 3]!.atomically(increment('shared')));
  expect([new Set(results).size, await countOf('shared')]).toEqual([30, 30]);
});

test('an action runs again if something that it only read has changed, and its effect follows once', async () => {
  const rival = openDatabase(bar.firestore);
  const effects: unknown[] = [];
  await bar.db.atomically(async (tx) => {
    const source = await tx.get('orderCounters', 'source');
    if (!source) await rival.atomically(increment('source'));
    tx.set('orderCounters', 'copy', source ?? { lastNumber: 0 });
    tx.afterCommit(async () => effects.push(await countOf('copy')));
  });
  expect(effects).toEqual([1]);
});

test("an owner's direct write is not overwritten by an action that read before it", async () => {
  await bar.db.atomically(increment('owned'));
  await bar.db.atomically(async (tx) => {
    if ((await increment('owned')(tx)) === 2)
      await bar.firestore.doc('orderCounters/owned').update({ lastNumber: 10 });
  });
  expect(await countOf('owned')).toBe(11);
});

test('a failed effect is logged, and does not fail its action', async () => {
  const logged = catchLoggedErrors();
  const result = await bar.db.atomically((tx) => {
    tx.afterCommit(() => Promise.reject(new Error('No channel')));
    tx.afterCommit(() => {
      throw new Error('No channel');
    });
    return increment('announced')(tx);
  });
  expect(result).toBe(1);
  expect(logged).toHaveBeenCalledTimes(2);
});

test.each([
  ['read first', (tx: Transaction) => tx.get('lists', 'mine')],
  ['never read', () => undefined],
])('setting a record that was %s replaces all of it', async (_, read) => {
  await bar.db.atomically((tx) => tx.set('lists', 'mine', { wantToTry: ['a'], blockedAuthors: ['b'] }));
  await bar.db.atomically(async (tx) => {
    await read(tx);
    tx.set('lists', 'mine', { wantToTry: ['c'] });
  });
  expect(await bar.db.get('lists', 'mine')).toEqual({ wantToTry: ['c'] });
});
