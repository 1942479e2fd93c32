import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { openBar, type Bar } from '../../../dev/harness';
import { cutBeforeReply, resent, spoilLink, type CallKind, type Mishap } from '../../../dev/harness/badLink';
import { postCallable } from '../../../dev/harness/callers';
import { atOnce, cartOf } from '../../../dev/harness/service';
import { FORMAT } from '../../../domain/format';
import { SECOND } from '../../../domain/time';
import { openDatabase, type Transaction } from '../../../functions/src/database';

let bar: Bar;
let mend = () => {};
beforeAll(async () => (bar = await openBar()));
afterEach(() => mend());
afterAll(() => bar.close());

const never = () => new Promise(() => undefined);

function spoilNext(kind: CallKind, mishap: Mishap) {
  const mishaps = [mishap];
  mend = spoilLink((called) => (called === kind ? mishaps.pop() : undefined));
}

/** Counts up, as a wrong passcode does, and notes each effect that runs. */
function tally() {
  const id = randomUUID();
  const effects: number[] = [];
  const add = async (tx: Transaction) => {
    const lastNumber = ((await tx.get('orderCounters', id))?.lastNumber ?? 0) + 1;
    tx.set('orderCounters', id, { lastNumber });
    tx.afterCommit(async () => effects.push(lastNumber));
    return lastNumber;
  };
  return { add, effects, stored: async () => (await bar.db.get('orderCounters', id))?.lastNumber };
}

const afterARival: Mishap = async (call) => {
  await call();
  await openDatabase(bar.firestore).atomically(tally().add);
  return call();
};

test.each<[string, CallKind, Mishap]>([
  ['a read hangs', 'get', never],
  ['a commit hangs', 'commit', never],
  ['a commit lands and its reply hangs', 'commit', (call) => call().then(never)],
  ['a commit lands and its connection is cut', 'commit', cutBeforeReply],
  ['a commit lands and is sent again', 'commit', resent],
  ['a commit lands and is sent again after another process’s', 'commit', afterARival],
])('when %s, each action is done once and has its effect once', async (_, kind, mishap) => {
  const { add, effects, stored } = tally();
  spoilNext(kind, mishap);
  expect(await atOnce(3, () => bar.db.atomically(add))).toEqual([1, 2, 3]);
  expect([effects, await stored()]).toEqual([[1, 2, 3], 3]);
});

test('a read outside any action is made again when it hangs', async () => {
  spoilNext('get', never);
  expect(await bar.db.get('settings', 'current')).toBeDefined();
});

test('work that waited past its deadline is never run, and a commit that hung past it can never land', async () => {
  const { add, effects, stored } = tally();
  let deliverLate = never;
  spoilNext('commit', (call) => {
    deliverLate = call;
    return never();
  });
  const behind = jest.fn();
  const outcomes = await Promise.allSettled(
    [add, behind].map((work) => bar.db.atomically(work, Date.now() + 2.5 * SECOND)),
  );
  expect(outcomes).toMatchObject(Array(2).fill({ reason: { refusal: { code: 'timeout' } } }));
  await expect(deliverLate()).rejects.toThrow();
  expect([behind.mock.calls, effects, await stored()]).toEqual([[], [], undefined]);
});

test('an order that reaches the server after its phone gave up is not placed', async () => {
  const [guest, { item }] = await Promise.all([bar.member(), bar.addSake()]);
  await bar.seat(guest);
  const input = cartOf(item);
  const { url, headers } = bar.route();
  const sendFrom = (sentAt: number) =>
    postCallable(
      `${url}/api`,
      { ...headers, authorization: `Bearer ${guest.idToken}` },
      JSON.stringify({ data: { protocol: FORMAT, operation: 'placeOrder', input, sentAt } }),
    );
  expect(await sendFrom(bar.now() - 15 * SECOND)).toMatchObject({ result: { refusal: { code: 'timeout' } } });
  expect(await bar.db.get('orders', input.orderId)).toBeUndefined();
  expect(await sendFrom(bar.now())).toMatchObject({ result: { ok: true } });
});

test('of 30 orders, only the one with half an emoji in its note is refused', async () => {
  const [guests, { item }] = await Promise.all([
    atOnce(6, () => bar.member()),
    bar.addSake({ items: [{ stockServings: 30 }] }),
  ]);
  await Promise.all(guests.map((guest) => bar.seat(guest)));
  const outcomes = await atOnce(30, (index) =>
    guests[index % 6]!.call('placeOrder', {
      ...cartOf(item),
      note: index === 17 ? 'no ice \ud83c' : 'no 🧊',
    }),
  );
  expect(outcomes.filter(({ ok }) => !ok)).toEqual([outcomes[17]]);
  expect(outcomes[17]).toMatchObject({ refusal: { code: 'invalid_input', details: { field: 'note' } } });
});

test('a slow process gets its commit in while a quick one never pauses', async () => {
  const [quick, slow] = [tally(), tally()];
  const rush = { on: true };
  const rushing = (async () => {
    while (rush.on) await bar.db.atomically(quick.add);
  })();
  const importing = jest.fn((tx: Transaction) => slow.add(tx).then(() => pause(400)));
  await openDatabase(bar.firestore)
    .atomically(importing)
    .finally(() => (rush.on = false));
  await rushing;
  expect(importing.mock.calls.length).toBeLessThan(8);
  expect([await slow.stored(), await quick.stored()]).toEqual([1, quick.effects.length]);
});

test('the turn of a process that died lapses', async () => {
  await bar.firestore.doc('ledger/current').update({ turn: { writer: 'gone', ms: 500 } });
  expect(await bar.db.atomically(tally().add)).toBe(1);
  expect(await bar.db.get('ledger', 'current')).not.toHaveProperty('turn');
});
