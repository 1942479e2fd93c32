import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { openBar, type Bar } from '../../../dev/harness';
import { readBooks, recountStock } from '../../../dev/harness/audit';
import { atOnce, nth, paymentFor } from '../../../dev/harness/service';
import { addWares, cartFor, draftFlight, draftItem, lineOf } from '../../../dev/harness/wares';
import type { Role } from '../../../domain/account/records';
import { EMPTY_MENU } from '../../../domain/menu/records';
import { sumOf } from '../../../domain/numbers';
import type { Placement } from '../../../domain/orders/operations';
import type { Order } from '../../../domain/orders/records';
import { grandTotalOf } from '../../../domain/orders/tab';
import { Refused } from '../../../domain/refusal';
import { COUNTER_METHODS } from '../../../domain/till/records';
import { amountOf, sharesOf } from '../../../domain/till/tenders';
import { japanInstant } from '../../../domain/time';
import type { Services } from '../../../functions/src/core/services';
import { menuHandlers } from '../../../functions/src/menu';
import { orderHandlers } from '../../../functions/src/orders';
import { tillHandlers } from '../../../functions/src/till';
import { catchLoggedErrors, instanceOn, RecordingGateway } from '../../support/gateway';

const server = { ...menuHandlers, ...orderHandlers, ...tillHandlers };

type Stage = 'placed' | 'ready' | 'served' | 'paid';

/** How often each happens, and the stage whose latest orders it mostly aims at, so that steps collide. */
const KINDS = {
  order: [6, 'placed'],
  walkIn: [1, 'placed'],
  ready: [8, 'placed'],
  serve: [8, 'ready'],
  guestCancel: [1, 'placed'],
  staffCancel: [1, 'placed'],
  pay: [7, 'served'],
  payAtCounter: [1, 'served'],
  cash: [3, 'served'],
  tab: [2, 'served'],
  writeOff: [2, 'ready'],
  refund: [2, 'paid'],
  cut: [3, 'placed'],
  comp: [2, 'ready'],
  discount: [2, 'served'],
  correct: [2, 'paid'],
  void: [1, 'paid'],
  reinstate: [1, 'ready'],
  restock: [2, 'placed'],
  spill: [1, 'placed'],
  toggle: [1, 'placed'],
  pause: [1, 'placed'],
} satisfies Record<string, [number, Stage]>;
type Kind = keyof typeof KINDS;

const step = fc.record({
  kind: fc.constantFrom(
    ...Object.entries(KINDS).flatMap(([kind, [weight]]) => Array<Kind>(weight).fill(kind as Kind)),
  ),
  pick: fc.nat(9999),
  qty: fc.integer({ min: 1, max: 3 }),
  /** The very same request goes to this many servers at once. */
  copies: fc.constantFrom(1, 1, 1, 2),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

async function openNight(bar: Bar) {
  const member = async (role: Role) => ({ userId: (await bar.member(role)).userId, role });
  const [admin, guests, glasses, bottle] = await Promise.all([
    member('admin'),
    atOnce(2, () => member('guest')),
    bar.addSake({ items: [{ priceJpy: 855 }, { servingMl: 180, priceJpy: 1606 }] }),
    bar.addSake({ stockMl: 3600, items: [{ servingMl: 60, priceJpy: 554 }, { servingMl: 180 }] }),
  ]);
  const offers = [glasses.offer, bottle.offer];
  const items = offers.flatMap((offer) => offer.items);
  const [flight, food] = [draftFlight({ sakeIds: offers.map(({ sakeId }) => sakeId) }), draftItem()];
  await addWares(bar.db, flight, food);
  const placed = new Map<string, Order>();
  const reached: Record<Stage, Set<string>> = {
    placed: new Set(),
    ready: new Set(),
    served: new Set(),
    paid: new Set(),
  };
  const edits = new Map<string, { id: string; delta: number }>();

  async function requestFor({ kind, pick, qty }: Step): Promise<(services: Services) => Promise<unknown>> {
    const item = nth(items, pick);
    const cart = await cartFor(
      bar.db,
      admin.userId,
      lineOf(item, { qty }),
      lineOf(nth([...items, flight, food], pick >> 2)),
    );
    const note = ({ order }: Placement) => {
      placed.set(order.id, order);
      reached.placed.add(order.id);
    };
    // As the staff's screen shows them when the wave begins.
    const recent = await Promise.all(
      ['unknown', ...reached[pick % 7 ? KINDS[kind][1] : 'placed']]
        .slice(-2)
        .map(async (id) => (await bar.db.get('orders', id)) ?? { id, totalJpy: 1, receipt: null }),
    );
    const { id: orderId, receipt } = nth(recent, pick);
    const owner = guests.find(({ userId }) => userId === placed.get(orderId)?.userId) ?? nth(guests, pick);
    const advance = (to: 'ready' | 'served') => (services: Services) =>
      server.advanceOrder({ orderId, to }, admin, services).then(() => reached[to].add(orderId));
    const record = (payment: ReturnType<typeof paymentFor>) => (services: Services) =>
      server
        .recordPayment(payment, admin, services)
        .then(({ orderIds }) => orderIds.forEach((id) => reached.paid.add(id)));
    const halves = (totalJpy: number) =>
      sharesOf(totalJpy, [null, null]).map((amountJpy, index) => ({
        method: nth(COUNTER_METHODS, pick + index),
        amountJpy,
      }));
    const line = { orderId, lineId: `${orderId}-${1 + ((pick >> 3) % 2)}`, reason: 'Asked' };
    const mistake = { paymentId: receipt?.paymentId ?? 'unknown', reason: 'A slip' };
    const { tenders = [], revision = 0 } = (await bar.db.get('payments', mistake.paymentId)) ?? {};

    const editId = randomUUID();
    const adjust = (servings: number) => async (services: Services) => {
      const inMl = item.sakeId === bottle.sake.id;
      const delta = inMl ? servings * item.servingMl : servings;
      const edit = { editId, sakeId: item.sakeId, menuItemId: inMl ? null : item.id, delta, expected: null };
      await server.adjustStock(edit, admin, services);
      edits.set(editId, { id: edit.menuItemId ?? item.sakeId, delta });
    };

    const requests: Record<Kind, (services: Services) => Promise<unknown>> = {
      order: (on) => server.placeOrder(cart, nth(guests, pick >> 4), on).then(note),
      walkIn: (on) => server.placeWalkInOrder({ ...cart, seat: 'A' }, admin, on).then(note),
      ready: advance('ready'),
      serve: advance('served'),
      guestCancel: (on) => server.cancelOrder({ orderId, reason: '' }, owner, on),
      staffCancel: (on) => server.cancelOrder({ orderId, reason: 'Corked' }, admin, on),
      pay: (on) => server.pay({ orderId }, owner, on),
      payAtCounter: (on) => server.payAtCounter({ orderIds: [orderId] }, owner, on),
      cash: record(paymentFor([nth(recent, pick)])),
      tab: record({ ...paymentFor(recent), tenders: halves(grandTotalOf(recent)) }),
      cut: (on) => server.cutLine({ ...line, qty: qty - 1 }, admin, on),
      comp: (on) => server.setComp({ ...line, compedQty: qty - 1 }, admin, on),
      discount: (on) =>
        server.setDiscount({ orderIds: [orderId], discountJpy: pick % 500, reason: 'Rounded' }, admin, on),
      correct: (on) =>
        server.correctPayment({ ...mistake, revision, tenders: halves(amountOf(tenders)) }, admin, on),
      void: (on) => server.voidPayment(mistake, admin, on),
      reinstate: (on) => server.reinstateOrder({ orderId, reason: 'Came back' }, admin, on),
      writeOff: (on) => server.writeOff({ orderId, reason: 'Spilt' }, admin, on),
      refund: (on) => server.refund({ refundId: editId, orderId, reason: 'Asked' }, admin, on),
      restock: adjust(4 * qty),
      spill: adjust(-qty),
      toggle: async (on) => {
        for (const onMenu of [false, true])
          await server.setOnMenu({ sakeId: item.sakeId, onMenu }, admin, on);
      },
      pause: async (on) => {
        for (const paused of [true, false]) await server.pauseOrdering({ paused }, admin, on);
      },
    };
    return requests[kind];
  }

  await Promise.all(guests.map((guest) => bar.seat(guest, 'A')));
  return { offers, placed, edits, requestFor };
}

/** Plays the waves in turn, the steps of each all at once across three servers, and recounts the books. */
async function playAndAudit(bar: Bar, waves: Step[][]) {
  bar.setClock(japanInstant('2027-01-08', '19:00'));
  const { offers, placed, edits, requestFor } = await openNight(bar);
  const gateway = new RecordingGateway();
  let charges = 0;
  gateway.approves = () => ++charges % 3 !== 0;
  let answers = 0;
  gateway.beforeAnswering = () => ++answers % 2 && Promise.reject(new Error('The answer was lost'));
  const instances = [1, 2, 3].map(() => instanceOn(bar, gateway));

  for (const wave of waves) {
    const requests = await Promise.all(wave.map(requestFor));
    const sent = wave.flatMap((each, index) => {
      const request = nth(requests, index);
      return Array.from({ length: each.copies }, (_, copy) => request(nth(instances, index + copy)));
    });
    const failures = (await Promise.allSettled(sent)).filter((outcome) => outcome.status === 'rejected');
    expect(failures.filter(({ reason }) => !(reason instanceof Refused))).toEqual([]);
  }

  gateway.beforeAnswering = () => undefined;
  for (const { id: orderId } of (await bar.firestore.collection('pendingCharges').get()).docs) {
    await server.pay({ orderId }, { userId: placed.get(orderId)!.userId!, role: 'guest' }, nth(instances, 0));
  }

  const { orders, entries, history } = await readBooks(bar);
  for (const { id, opening, sold, left } of await recountStock(bar, offers, orders)) {
    expect(left).toBe(
      opening - sold + sumOf([...edits.values()], (edit) => (edit.id === id ? edit.delta : 0)),
    );
    expect(left).toBeGreaterThanOrEqual(0);
  }

  expect(orders.map(({ id }) => id).sort()).toEqual([...placed.keys()].sort());
  expect(orders.map(({ number }) => number).sort((a, b) => a - b)).toEqual(
    orders.map((_, index) => index + 1),
  );

  const charged = orders.filter((order) => order.receipt?.methods.includes('gateway'));
  expect(gateway.statement.map(({ orderId }) => orderId).sort()).toEqual(charged.map(({ id }) => id).sort());
  expect(gateway.refunds.size).toBe(charged.filter((order) => order.refund).length);
  expect(orders.filter((order) => order.receipt && (order.writeOff || order.status !== 'served'))).toEqual(
    [],
  );
  expect(grandTotalOf(entries.filter(({ method }) => method !== null))).toBe(
    grandTotalOf(orders.filter((order) => order.paymentStatus === 'paid')),
  );

  const drunk = orders
    .filter((order) => order.status === 'served' && !order.walkIn)
    .flatMap(({ lines }) => lines);
  expect(history.map(({ orderLineId }) => orderLineId).sort()).toEqual(
    drunk.flatMap(({ id, pours }) => pours.map(() => id)).sort(),
  );
  return { orders, entries };
}

test('whatever happens at once, stock is conserved, numbers are unique, nothing is paid twice and history is exact', async () => {
  catchLoggedErrors();
  const endings = new Set<unknown>();
  let nights = 0;
  const waves = fc.array(fc.array(step, { minLength: 6, maxLength: 12 }), { minLength: 25, maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(waves, async (night) => {
      const bar = await openBar({ processes: 0, settings: { seats: ['A'] } });
      const pricesIncludeTax = nights++ % 2 === 1;
      await bar.db.atomically((tx) => tx.set('menu', 'current', { ...EMPTY_MENU, pricesIncludeTax }));
      const { orders, entries } = await playAndAudit(bar, night).finally(() => bar.close());
      orders.forEach(({ status }) => endings.add(status));
      entries.forEach(({ kind, method, reversal }) =>
        endings.add(method).add(reversal ? `${kind}_reversed` : kind),
      );
    }),
    // Races do not repeat, so shrinking a failure would only lose it.
    { seed: 20270108, numRuns: 4, unbiased: true, endOnFailure: true },
  );
  expect([...endings]).toEqual(
    expect.arrayContaining(
      'served cancelled cash gateway refund write_off taken_off comp discount payment_reversed'.split(' '),
    ),
  );
}, 240_000);
