import { openBar, type Bar } from '../../../dev/harness';
import { paymentFor, place, serve, verdictOf } from '../../../dev/harness/service';
import { refundOf } from '../../../dev/harness/till';
import { LOCALES } from '../../../domain/language';
import { byId } from '../../../domain/lists';
import { japanInstant, MINUTE } from '../../../domain/time';
import { openDatabase } from '../../../functions/src/database';
import type { StepsTo } from '../../../functions/src/database/migrate';
import { migrationTo } from '../../../functions/src/migrations';
import { tracesOf } from '../../support/traces';
import {
  FRIDAY,
  loadFrozenNight,
  recorded,
  recordedFor,
  recordedOrder,
  recordedSake,
  SATURDAY,
  type People,
} from '../../upgrade/frozenNight';
import {
  barView,
  catalogueRows,
  closingView,
  journalView,
  memberView,
  moderationView,
  monthRows,
  openOrderIds,
  ordersOn,
  orderView,
  receiptView,
  reviewViews,
  sakeViews,
  smallestServing,
} from '../../upgrade/views';

let bar: Bar;
let people: People;

async function openFrozenBar() {
  bar = await openBar({ settings: null });
  people = await loadFrozenNight(bar);
}

/** Each commit takes a few records, is first lost in a crash, and is then made by a server that starts afresh. */
async function upgradeInFits() {
  const crash = new Error('The server died');
  const startServer = ({ dies }: { dies: boolean }) => {
    const stepsTo: StepsTo = (format) =>
      migrationTo(format).map((step) => ({
        ...step,
        recordsPerCommit: Math.min(step.recordsPerCommit, 10),
        async migrate(...args) {
          await step.migrate(...args);
          if (dies) throw crash;
        },
      }));
    return openDatabase(bar.firestore, stepsTo);
  };

  await expect(startServer({ dies: true }).upgrade()).rejects.toBe(crash);
  let failure;
  do {
    await startServer({ dies: false })
      .upgrade(0)
      .catch((error) => expect(error).toMatchObject({ refusal: { code: 'upgrading' } }));
    failure = await startServer({ dies: true })
      .upgrade()
      .catch((error) => error);
  } while (failure === crash);
  expect(failure).toBeUndefined();
}

/** An export may gain rows of new kinds. These are its rows of the kinds that 1.0.0 wrote. */
const ofKnownKinds = (rows: Record<string, string>[], known: Record<string, string>[], column: string) =>
  rows.filter((row) => known.some((old) => old[column] === row[column]));

const bothDaysOrders = async () => [
  ...(await ordersOn(people.okami, FRIDAY)),
  ...(await ordersOn(people.okami, SATURDAY)),
];

describe.each([
  ['by the first request', async () => {}],
  ['through crashes and restarts', upgradeInFits],
])('a night stored by 1.0.0, upgraded %s, shows the same', (_, upgrade) => {
  beforeAll(() => openFrozenBar().then(upgrade));
  afterAll(() => bar.close());

  test('orders', async () => {
    expect((await bothDaysOrders()).map(orderView)).toEqual(recorded.orders);
  });

  test.each(LOCALES)('receipts, in %s', async (locale) => {
    const receipts = (await bothDaysOrders()).flatMap((order) => receiptView(order, locale) ?? []);
    const expected = recorded.receipts.filter((receipt) => receipt.locale === locale);
    // A receipt may come to say more, but never less.
    expect(receipts).toEqual(
      expected.map((receipt) => ({ ...receipt, facts: expect.arrayContaining(receipt.facts) })),
    );
  });

  test.each(recorded.closings)('closing figures for $businessDay', async ({ byMethod, ...figures }) => {
    expect(await closingView(people.okami, figures.businessDay)).toMatchObject({
      ...figures,
      byMethod: expect.arrayContaining(byMethod.map((row) => expect.objectContaining(row))),
    });
  });

  test.each([
    ['ja', '区分', recorded.monthJa],
    ['en', 'Type', recorded.monthEn],
  ] as const)('rows for the accountant, in %s', async (locale, kindColumn, expected) => {
    const rows = await monthRows(people.okami, '2026-12', locale);
    expect(ofKnownKinds(rows, expected, kindColumn)).toMatchObject(expected);
  });

  test('sakes, with their QR links, averages, prices and stock', async () => {
    expect(await sakeViews(people.haru)).toEqual(byId(recorded.sakes));
    expect(await catalogueRows(people.haru)).toMatchObject(recorded.catalogueExport);
  });

  test('label photo, at the same address', async () => {
    const { url, headers } = bar.route();
    const reply = await fetch(`${url}/site${new URL(recordedSake('Yukiakari Nama').photo!).pathname}`, {
      headers,
    });
    expect([reply.status, reply.headers.get('content-type')]).toEqual([200, 'image/png']);
  });

  test('reviews, kanpais, reports and filtered words', async () => {
    const { ren, haru } = people;
    const reviews = await Promise.all(recorded.sakes.map(({ id }) => reviewViews(ren, id)));
    expect(reviews.flat()).toMatchObject(recorded.reviews);
    const { moderation, filteredWords } = recorded;
    expect(await moderationView(haru)).toMatchObject({ moderation, filteredWords });
  });

  test('settings, staff and notices, with no word of the withdrawn one', async () => {
    const { settings, notices, staff } = recorded;
    expect(await barView(people.okami)).toMatchObject({ settings, notices, staff });
    expect(await tracesOf(bar, 'We are booked for a party.')).toEqual([]);
  });

  test.each(recorded.guests)(
    'profile, visit, ratings, history, notes, lists and badges to $guest',
    async ({ guest, wantToTry, blocked, ...account }) => {
      const member = people[guest as keyof People];
      expect(await memberView(member)).toMatchObject(account);
      expect(await journalView(member)).toEqual({
        ratings: recordedFor(guest, recorded.ratings),
        history: recordedFor(guest, recorded.history),
        badges: recordedFor(guest, recorded.badges),
        wantToTry,
        blocked,
      });
    },
  );
});

describe('a night stored by 1.0.0, once upgraded, carries on:', () => {
  beforeEach(openFrozenBar);
  afterEach(() => bar.close());

  const [CHARGING, READY, PREPARING] = [
    recordedOrder(SATURDAY, 4),
    recordedOrder(SATURDAY, 7),
    recordedOrder(SATURDAY, 8),
  ];
  /** Left by a deleted account, plainly unpaid, declined, waiting at the counter, and a walk-in's. */
  const UNPAID = [
    recordedOrder(FRIDAY, 16),
    ...[2, 3, 5, 6].map((number) => recordedOrder(SATURDAY, number)),
  ];

  test('every open order is settled, once, and the books add up', async () => {
    const { haru, okami } = people;
    expect(await openOrderIds(haru)).toEqual(
      [...UNPAID, CHARGING, READY, PREPARING].map(({ id }) => id).sort(),
    );

    await haru.ok('advanceOrder', { orderId: PREPARING.id, to: 'ready' });
    for (const { id } of [READY, PREPARING]) await haru.ok('advanceOrder', { orderId: id, to: 'served' });
    const stored = byId(await bothDaysOrders());
    await haru.ok('recordPayment', paymentFor([...UNPAID, READY, PREPARING].map(({ id }) => stored[id]!)));
    bar.setGateway('approve');
    expect(verdictOf(await haru.call('recordPayment', paymentFor([stored[CHARGING.id]!])))).toBe(
      'already_paid',
    );

    expect(await openOrderIds(haru)).toEqual([]);
    const cashJpy = 610 + 825 + 759 + 1099 + 1540 + 825 + 4147;
    const before = recorded.closings[1]!;
    expect(await closingView(okami, SATURDAY)).toMatchObject({
      cashExpectedJpy: before.cashExpectedJpy + cashJpy,
      net: { totalJpy: before.net.totalJpy + cashJpy + 880 },
      unpaid: { count: 0 },
    });
    expect(await closingView(okami, FRIDAY)).toMatchObject({
      net: recorded.closings[0]!.net,
      unpaid: recorded.closings[0]!.unpaid,
      settledLater: { count: 2, totalJpy: 1760 + 610 },
    });
  });

  test('one of three orders paid together on Friday is refunded from Saturday’s takings', async () => {
    const { okami } = people;
    await okami.ok('refund', refundOf(recordedOrder(FRIDAY, 4)));
    const [friday, saturday] = recorded.closings;
    expect(await closingView(okami, FRIDAY)).toMatchObject({ net: friday!.net });
    expect(await closingView(okami, SATURDAY)).toMatchObject({
      net: { totalJpy: saturday!.net.totalJpy - 1969, taxJpy: saturday!.net.taxJpy - 179 },
      cashExpectedJpy: saturday!.cashExpectedJpy,
    });
  });

  test('three orders paid together on Friday have one receipt, and their method can be corrected', async () => {
    const { aoi, okami } = people;
    const together = (await ordersOn(okami, FRIDAY)).filter(({ number }) => [1, 4, 13].includes(number));
    const { paymentId } = together[0]!.receipt!;
    const { payment } = await aoi.ok('paymentReceipt', { paymentId });
    expect([...payment.orderIds].sort()).toEqual(together.map(({ id }) => id).sort());
    expect(payment.tenders).toEqual([{ method: 'card_terminal', amountJpy: 880 + 1969 + 770 }]);

    const { tenders } = paymentFor(together);
    await okami.ok('correctPayment', { paymentId, revision: 0, tenders, reason: 'It was cash' });
    const saturday = recorded.closings[1]!;
    expect(await closingView(okami, SATURDAY)).toMatchObject({
      net: saturday.net,
      cashExpectedJpy: saturday.cashExpectedJpy + 3619,
    });
  });

  test('a cancelled order returns exactly its stock, by the glass and by the millilitre', async () => {
    await people.emma.ok('cancelOrder', { orderId: PREPARING.id, reason: '' });
    const [bottle, glasses] = [recordedSake('Yukiakari Shizuku'), recordedSake('Yamanemuri Kimoto')];
    expect(await sakeViews(people.haru)).toMatchObject({
      ...byId(recorded.sakes),
      [bottle.id]: { mlLeft: bottle.mlLeft! + 2 * 60 },
      [glasses.id]: { sizes: [glasses.sizes[0], { ml: 180, left: glasses.sizes[1]!.left + 1 }] },
    });
  });

  test('the next order takes the next number, and a sake tasted on Friday is not counted again', async () => {
    const { aoi, haru } = people;
    const before = await journalView(aoi);
    const glass = await smallestServing(aoi, recordedSake('Yukiakari Nama').id);
    const order = await serve(haru, await place(aoi, glass));
    expect(orderView(order)).toMatchObject({
      businessDay: SATURDAY,
      number: 9,
      seat: 'Counter 1',
      total: '¥880',
    });

    const after = await journalView(aoi);
    expect(after.history.slice(1)).toEqual(before.history);
    expect(after.badges).toEqual(before.badges);
  });

  test('an edited rating moves its average, a hidden one stays hidden and a deleted one stays deleted', async () => {
    const { ren, emma, haru } = people;
    const [edited, hidden, deleted] = [
      recordedSake('Yukiakari Nama').id,
      recordedSake('Kawakaze Dry').id,
      recordedSake('Yamanemuri Koshu').id,
    ];
    const oneStar = { stars: 1, text: '', editedAt: bar.now(), acceptsTerms: false };
    await ren.ok('saveRating', { ...oneStar, sakeId: edited });
    await emma.ok('saveRating', { ...oneStar, sakeId: hidden, text: 'Still cheaper at my shop' });
    const stale = await ren.call('saveRating', {
      ...oneStar,
      sakeId: deleted,
      editedAt: japanInstant(FRIDAY, '20:00'),
    });

    expect(verdictOf(stale)).toBe('rating_superseded');
    expect(await reviewViews(ren, hidden)).toEqual([]);
    expect(await sakeViews(haru)).toMatchObject({
      ...byId(recorded.sakes),
      [edited]: { average: (5 + 1 + 4) / 3, ratings: 3 },
    });
  });

  test('a guest who was locked out waits, and then gets in with tonight’s passcode', async () => {
    const checkIn = async () => verdictOf(await people.daichi.call('checkIn', { code: '191226' }));
    expect(await checkIn()).toBe('check_in_locked');
    bar.setClock(recorded.at + 5 * MINUTE);
    expect(await checkIn()).toBe('ok');
  });
});
