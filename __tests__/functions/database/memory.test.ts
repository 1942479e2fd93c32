import { FieldValue } from 'firebase-admin/firestore';
import { openBar, type Bar, type Member } from '../../../dev/harness';
import { spoilLink, type CallKind } from '../../../dev/harness/badLink';
import { cartOf, servingsLeft } from '../../../dev/harness/service';
import type { FeedDelivery, FeedName } from '../../../domain/feeds';
import { SECOND } from '../../../domain/time';
import type { Services } from '../../../functions/src/core/services';
import { HANDLERS } from '../../../functions/src/handlers';
import { writeOffers } from '../../../functions/src/menu/offers';
import { instanceOn, RecordingGateway } from '../../support/gateway';

// The server runs in this process, so that its calls to Firestore can be seen. `bar.db` is another process to it.

let bar: Bar;
let server: Services;
let guest: Member;
let sale: Awaited<ReturnType<Bar['addSake']>>;

beforeEach(async () => {
  bar = await openBar({ processes: 0 });
  bar.setClock(bar.now(), { frozen: true });
  server = instanceOn(bar, new RecordingGateway());
  [guest, sale] = await Promise.all([bar.member(), bar.addSake({ items: [{ stockServings: 2 }] })]);
  await bar.seat(guest);
});
afterEach(() => bar.close());

const caller = () => ({ userId: guest.userId, role: 'guest' as const });
const order = () => HANDLERS.placeOrder(cartOf(sale.item), caller(), server);
const changeElsewhere = (change: object) =>
  bar.db.atomically((tx) => writeOffers(tx, [{ ...sale.offer, items: [{ ...sale.item, ...change }] }]));

async function callsOf(act: () => Promise<unknown>): Promise<CallKind[]> {
  const calls: CallKind[] = [];
  const mend = spoilLink((kind) => void calls.push(kind));
  await act().finally(mend);
  return calls;
}

/** Each poll follows on from the one before, and resolves to the feeds that had news. */
function pollingPhone(...feeds: FeedName[]) {
  let held: Pick<FeedDelivery, 'feed' | 'cursor'>[] = feeds.map((feed) => ({ feed, cursor: 0 }));
  return async (heard?: number) => {
    const positions = held.map(({ feed, cursor }) => ({ feed, cursor }));
    const deliveries = await HANDLERS.poll({ positions, heard }, caller(), server);
    held = deliveries;
    return deliveries.flatMap(({ feed, records }) => (Object.keys(records).length > 0 ? feed : []));
  };
}

const editionTime = async () =>
  (await bar.db.readFeed({ collection: 'edition', id: 'current' }, null))[0]!.changedAt;

test('an order is one commit and no read, once the server has seen its guest and its sake', async () => {
  await order();
  expect(await callsOf(order)).toEqual(['commit']);
});

test.each([1, 2])('an order for %i of 2 glasses is known when repeated to another process', async (qty) => {
  const cart = cartOf([sale.item, qty]);
  const first = await HANDLERS.placeOrder(cart, caller(), instanceOn(bar, new RecordingGateway()));
  await server.db.remembered();
  expect(await HANDLERS.placeOrder(cart, caller(), server)).toEqual({ ...first, repeated: true });
  expect(await servingsLeft(bar, sale.item)).toBe(2 - qty);
});

test.each([
  ['price_changed', { priceJpy: 900 }],
  ['sold_out', { stockServings: 0 }],
])('an order is refused with %s after another process’s change', async (code, change) => {
  await order();
  await changeElsewhere(change);
  await expect(order()).rejects.toMatchObject({ refusal: { code } });
});

test('what another process has restocked is not refused from memory', async () => {
  await Promise.all([order(), order()]);
  await changeElsewhere({ stockServings: 1 });
  expect((await order()).order.number).toBe(3);
});

test('a guest’s own change of language survives an action that remembered their profile', async () => {
  await order();
  await bar.firestore.doc(`users/${guest.userId}`).update({ locale: 'ja' });
  await HANDLERS.renameProfile({ displayName: 'Ren' }, caller(), server);
  expect(await bar.db.get('users', guest.userId)).toMatchObject({ displayName: 'Ren', locale: 'ja' });
});

test('what a guest writes without the server reaches their next poll', async () => {
  const poll = pollingPhone('profile', 'lists', 'notebook');
  await poll();
  for (const collection of ['users', 'lists', 'notebooks']) {
    const fields = { userId: guest.userId, changedAt: FieldValue.serverTimestamp() };
    await bar.firestore.doc(`${collection}/${guest.userId}`).set(fields, { merge: true });
  }
  expect(await poll()).toEqual(['profile', 'lists', 'notebook']);
});

test('a poll with no news costs one read, and a routine one none', async () => {
  const poll = pollingPhone('settings', 'menu', 'catalogue', 'scores', 'visit', 'orders', 'journal');
  await order();
  await poll(0);
  await poll(0);
  expect([await callsOf(() => poll()), await callsOf(() => poll(0))]).toEqual([['get'], []]);
});

test('a routine poll brings this process’s own commits at once', async () => {
  const poll = pollingPhone('menu', 'scores', 'orders', 'journal');
  await order();
  await poll(0);
  await poll(0);
  await order();
  const rating = { sakeId: sale.sake.id, stars: 4, text: '', editedAt: bar.now(), acceptsTerms: true };
  await HANDLERS.saveRating(rating, caller(), server);
  expect(await poll(0)).toEqual(['menu', 'scores', 'orders', 'journal']);
});

test.each<[string, () => Promise<number | undefined>]>([
  ['is not routine', async () => undefined],
  ['follows its bulletin', editionTime],
  ['comes ten seconds later', async () => (bar.setClock(bar.now() + 10 * SECOND), 0)],
])('a price set by another process reaches a poll that %s', async (_, heard) => {
  const poll = pollingPhone('menu');
  await poll(0);
  await poll(0);
  await changeElsewhere({ priceJpy: 900 });
  expect(await poll(await heard())).toEqual(['menu']);
});

test('a price, a sake and the settings are bulletins, and a sale is not', async () => {
  const moved = [];
  for (const change of [
    order,
    () => changeElsewhere({ priceJpy: 900 }),
    bar.addSake,
    () => bar.setSettings({}),
  ]) {
    const before = await editionTime();
    await change();
    moved.push((await editionTime()) > before);
  }
  expect(moved).toEqual([false, true, true, true]);
});
