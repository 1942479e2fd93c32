import fc from 'fast-check';
import { openBar, type Bar } from '../../../dev/harness';
import { readBooks } from '../../../dev/harness/audit';
import { atOnce, nth } from '../../../dev/harness/service';
import { addWares, cartFor, draftCover, draftFlight, draftItem, lineOf } from '../../../dev/harness/wares';
import { wareOn } from '../../../domain/menu/portions';
import type { Item } from '../../../domain/menu/records';
import { sumOf } from '../../../domain/numbers';
import { coversIn } from '../../../domain/orders/lines';
import type { RequestedLine } from '../../../domain/orders/lines';
import { recentJournal } from '../../../functions/src/journal/pages';
import { readMenu, readOffer } from '../../../functions/src/menu/offers';

const BOTTLE_ML = 1200;
const SERVINGS = 9;
const PLATES = 8;

const KINDS = ['order', 'order', 'order', 'cancel', 'cut', 'serve', 'reshape', 'shelve', 'reprice'] as const;
const step = fc.record({ kind: fc.constantFrom(...KINDS), pick: fc.noBias(fc.nat(9999)) });
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** A line with the millilitres of each of its pours, as the test itself knew them when it ordered. */
type Sale = { line: RequestedLine; ml: number };

/** Sells every kind of thing while the menu changes beneath the orders, and recounts from its own notes alone. */
async function sellAndRecount(bar: Bar, steps: Step[]): Promise<string[]> {
  const sizes = [60, 180].map((servingMl) => ({ servingMl, stockServings: SERVINGS }));
  const [admin, guest, sakes] = await Promise.all([
    bar.member('admin'),
    bar.member(),
    atOnce(4, (index) => bar.addSake(index % 2 ? { stockMl: BOTTLE_ML } : { items: sizes })),
  ]);
  const { userId: holderId } = guest;
  const from = (first: number, length: number) =>
    Array.from({ length }, (_, at) => nth(sakes, first + at).sake.id);
  let set = draftFlight({ sakeIds: from(0, 2) });
  const [picked, counted, uncounted] = [draftFlight(), draftItem({ stock: PLATES }), draftItem()];
  await Promise.all([bar.seat(guest), addWares(bar.db, set, picked, counted, uncounted, draftCover())]);
  await admin.ok('setHeadCount', { holderId, heads: 2 });

  const waiting: { orderId: string; sales: Sale[] }[] = [];
  const served: Sale[] = [];
  const happened: string[] = [];

  function saleOf(pick: number): Sale {
    const qty = 1 + (pick % 3);
    const glass = nth(nth(sakes, pick).offer.items, pick >> 2);
    return nth(
      [
        { line: lineOf(glass, { qty }), ml: glass.servingMl },
        { line: lineOf(set, { qty }), ml: set.pourMl },
        { line: lineOf(picked, { qty, sakeIds: from(pick, 3) }), ml: picked.pourMl },
        { line: lineOf(counted, { qty }), ml: 0 },
        { line: lineOf(uncounted, { qty }), ml: 0 },
      ],
      pick,
    );
  }

  async function play({ kind, pick }: Step): Promise<unknown> {
    if (kind === 'reprice') return admin.ok('switchPricing', { pricesIncludeTax: pick % 2 === 0 });
    if (kind === 'reshape') {
      set = { ...set, sakeIds: from(pick, 2 + (pick % 3)), pourMl: nth([30, 45, 60, 90, 120], pick) };
      return addWares(bar.db, set);
    }
    if (kind === 'order') {
      const sales = [saleOf(pick), saleOf(pick >> 3)];
      const cart = await cartFor(bar.db, holderId, ...sales.map(({ line }) => line));
      const outcome = await admin.call('placeTabOrder', { ...cart, holderId });
      return outcome.ok
        ? waiting.push({ orderId: cart.orderId, sales })
        : happened.push(outcome.refusal.code);
    }
    const [order] = waiting.splice(pick % (waiting.length || 1), 1);
    if (!order) return;
    const { orderId, sales } = order;
    happened.push(kind);
    if (kind === 'serve') {
      served.push(...sales);
      return admin.ok('serveAtOnce', { orderId });
    }
    if (kind === 'cut') {
      const { line } = nth(sales, 0);
      line.qty = Math.max(0, line.qty - 1);
      waiting.push(order);
      return admin.ok('cutLine', { orderId, lineId: `${orderId}-1`, qty: line.qty, reason: 'Fewer' });
    }
    // To shelve is to cancel while a sake is off the menu.
    const sakeId = nth(sakes, pick).sake.id;
    await admin.ok('setOnMenu', { sakeId, onMenu: kind === 'cancel' });
    await admin.ok('cancelOrder', { orderId, reason: 'Mistake' });
    return admin.ok('setOnMenu', { sakeId, onMenu: true });
  }
  for (const each of steps) await play(each);

  const standing = [...served, ...waiting.flatMap(({ sales }) => sales)];
  for (const { sake, offer } of sakes) {
    const poured = standing.filter(({ line }) => line.sakeIds.includes(sake.id));
    const { stockMl, items } = (await readOffer(bar.db, sake.id))!;
    const servings = (small: boolean) =>
      SERVINGS - sumOf(poured, ({ line, ml }) => (ml <= 60 === small ? line.qty : 0));
    expect(stockMl ?? items.map(({ stockServings }) => stockServings)).toEqual(
      offer.stockMl === null
        ? [servings(true), servings(false)]
        : BOTTLE_ML - sumOf(poured, ({ line, ml }) => line.qty * ml),
    );
    expect(Math.min(...items.map(({ stockServings }) => stockServings))).toBeGreaterThanOrEqual(0);
  }
  const plates = sumOf(standing, ({ line }) => (line.menuItemId === counted.id ? line.qty : 0));
  expect((wareOn(await readMenu(bar.db), counted.id) as Item).stock).toBe(PLATES - plates);
  expect(plates).toBeLessThanOrEqual(PLATES);

  const drunk = served.flatMap(({ line, ml }) =>
    line.qty > 0 ? line.sakeIds.map((sakeId) => [sakeId, ml, line.qty]) : [],
  );
  const [{ history, orders }, { progress }] = await Promise.all([
    readBooks(bar),
    recentJournal(bar.db, holderId),
  ]);
  expect(history.map(({ sakeId, serving }) => [sakeId, serving?.servingMl, serving?.qty]).sort()).toEqual(
    drunk.sort(),
  );
  expect(progress.distinctSakes).toBe(new Set(drunk.map(([sakeId]) => sakeId)).size);
  const billed = orders.filter(({ status }) => status !== 'cancelled').flatMap(({ lines }) => lines);
  expect(coversIn(billed)).toBe(2);
  return happened;
}

test('over any evening of glasses, flights, food and covers, stock returns exactly and only sake reaches the journal', async () => {
  const server = await openBar();
  const happened = new Set<string>();
  const evening = fc.asyncProperty(fc.array(step, { minLength: 50, maxLength: 50 }), async (steps) => {
    const bar = await openBar({ functionsUrl: server.route().url });
    const events = await sellAndRecount(bar, steps).finally(bar.close);
    events.forEach((event) => happened.add(event));
  });
  await fc.assert(evening, { seed: 1407, numRuns: 3, endOnFailure: true }).finally(server.close);
  expect([...happened].sort()).toEqual(['cancel', 'cut', 'serve', 'shelve', 'sold_out']);
});
