import fc from 'fast-check';
import { sumOf } from '../../../domain/numbers';
import type { Order } from '../../../domain/orders/records';
import { grandTotalOf, isPayable } from '../../../domain/orders/tab';
import { totalsOf } from '../../../domain/orders/totals';
import { cancelled } from '../../../domain/orders/transitions';
import { Refused } from '../../../domain/refusal';
import { reinstated, voided, withTenders } from '../../../domain/till/corrections';
import type { Booking, NewEntry } from '../../../domain/till/entries';
import { COUNTER_METHODS, EMPTY_TILL, type Payment } from '../../../domain/till/records';
import {
  atFullPrice,
  discountOn,
  withComp,
  withDiscount,
  withLineCut,
} from '../../../domain/till/reductions';
import { dayReportOf } from '../../../domain/till/report';
import { paid, refunded, writtenOff, type Settlement } from '../../../domain/till/settlement';
import { amountOf, sharesOf } from '../../../domain/till/tenders';
import { HOUR } from '../../../domain/time';
import { accountantRows } from '../../../functions/src/till/accountantRows';
import { FRIDAY_EVENING, placedOrder, served } from '../../support/orders';
import { STAMP } from '../../support/till';

const ACTIONS = [
  'serve',
  'cancel',
  'cut',
  'comp',
  'discount',
  'pay',
  'correct',
  'void',
  'refund',
  'writeOff',
  'reinstate',
] as const;
const ISSUER = { name: '', address: '', contact: '', registrationNumber: null };

const line = fc.record({
  unitPriceJpy: fc.integer({ min: 1, max: 9999 }),
  qty: fc.integer({ min: 1, max: 5 }),
});
const step = fc.record({
  action: fc.constantFrom(...ACTIONS, 'serve', 'pay'),
  pick: fc.nat(999),
  count: fc.nat(3),
  yen: fc.nat(20_000),
  methods: fc.array(fc.constantFrom(...COUNTER_METHODS), { minLength: 1, maxLength: 4 }),
});
type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** A till in memory, run by the real rules. `done` gathers the actions that changed something. */
function playNight(opening: Order[], steps: ValueOf<typeof step>[], done: Set<string>) {
  const orders = new Map(opening.map((order) => [order.id, order]));
  const payments = new Map<string, Payment>();
  const entries: NewEntry[] = [];
  let returnedQty = 0;

  const book = (...bookings: Booking[]) =>
    bookings.forEach((booking) => {
      orders.set(booking.order.id, booking.order);
      entries.push(...booking.entries);
    });
  const settle = ({ payment, bookings }: Settlement) => {
    payments.set(payment.id, payment);
    book(...bookings);
  };

  for (const { action, pick, count, yen, methods } of steps) {
    const order = orders.get(opening[pick % opening.length]!.id)!;
    const lineId = order.lines[count % order.lines.length]!.id;
    const due = [...orders.values()].filter(isPayable);
    const payment = payments.get(order.receipt?.paymentId ?? '');
    const bill = payment && { payment, orders: payment.orderIds.map((id) => orders.get(id)!) };
    const tendersFor = (owed: Order[]) =>
      sharesOf(
        grandTotalOf(owed),
        methods.map(() => null),
      ).map((amountJpy, index) => ({ method: methods[index]!, amountJpy }));

    const actions = {
      serve: () => orders.set(order.id, served(order)),
      cancel: () => book(atFullPrice(cancelled(order, null, FRIDAY_EVENING), STAMP)),
      cut() {
        const { returned, ...booking } = withLineCut(order, { lineId, qty: count }, STAMP);
        returnedQty += sumOf(returned, ({ qty }) => qty);
        book(booking);
      },
      comp: () => book(withComp(order, { lineId, compedQty: count }, STAMP)),
      discount: () => book(...withDiscount([...new Set([order, ...due])], yen, STAMP)),
      pay: () =>
        due.length &&
        settle(paid(due, { id: `p${payments.size}`, tenders: tendersFor(due), issuer: ISSUER }, STAMP)),
      correct: () => bill && settle(withTenders(bill, tendersFor(bill.orders), STAMP)),
      void: () => bill && settle(voided(bill, STAMP)),
      refund: () => bill && book(refunded(order, bill, { ...STAMP, id: 'refund' })),
      writeOff: () => book(writtenOff(order, STAMP)),
      reinstate: () => order.writeOff && book(reinstated(order, STAMP)),
    };
    try {
      actions[action]();
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
    }
    if (orders.get(order.id) !== order) done.add(action);
  }
  return { orders: [...orders.values()], payments: [...payments.values()], entries, returnedQty };
}

const qtyIn = (orders: Order[]) =>
  sumOf(
    orders.flatMap(({ lines }) => lines),
    ({ qty }) => qty,
  );

test.each([
  ['include', true],
  ['exclude', false],
])(
  'when prices %s tax, takings equal the till’s entries and every yen is accounted for, whatever is done',
  (_, pricesIncludeTax) => {
    const done = new Set<string>();
    const tickets = fc.array(fc.array(line, { minLength: 1, maxLength: 3 }), { minLength: 1, maxLength: 6 });
    fc.assert(
      fc.property(tickets, fc.array(step, { minLength: 20, maxLength: 60 }), (wanted, steps) => {
        const opening = wanted.map((priced, index): Order => {
          const order = placedOrder({ number: index + 1 });
          const lines = priced.map((each, place) => ({ ...order.lines[0]!, ...each, id: `line-${place}` }));
          return { ...order, lines, pricesIncludeTax, ...totalsOf(lines, { pricesIncludeTax }) };
        });
        const { orders, payments, entries, returnedQty } = playNight(opening, steps, done);
        const report = dayReportOf(STAMP.businessDay, entries, orders);
        const kept = orders.filter((order) => order.paymentStatus === 'paid');
        const tenders = payments.flatMap((payment) => (payment.voided ? [] : payment.tenders));

        expect(report.net).toEqual({
          totalJpy: grandTotalOf(kept),
          taxJpy: sumOf(kept, ({ taxJpy }) => taxJpy),
        });
        expect(report.net.totalJpy).toBe(grandTotalOf(entries.filter(({ method }) => method !== null)));
        for (const { method, totalJpy } of report.byMethod)
          expect(totalJpy).toBe(amountOf(tenders.filter((tender) => tender.method === method)));
        expect(report.writeOffs.totalJpy).toBe(grandTotalOf(orders.filter((order) => order.writeOff)));
        expect(report.discounts.totalJpy).toBe(discountOn(orders));

        const { takings, unpaid, writeOffs, cancelled: undone, comps, discounts, takenOff } = report;
        expect(grandTotalOf([takings, unpaid, writeOffs, undone, comps, discounts, takenOff])).toBe(
          grandTotalOf(opening),
        );
        expect(qtyIn(orders) + returnedQty).toBe(qtyIn(opening));

        const booked = entries.map((entry, serial) => ({ ...entry, id: `${serial}`, serial }));
        const [header, ...rows] = accountantRows(booked, EMPTY_TILL, 'en');
        const sums = Object.fromEntries(
          header!.map((name, at) => [name, sumOf(rows, (row) => Number(row[at]))]),
        );
        expect(sums).toMatchObject({
          Subtotal: sumOf(kept, ({ subtotalJpy }) => subtotalJpy),
          Tax: report.net.taxJpy,
          Total: report.net.totalJpy,
          'Written off': writeOffs.totalJpy,
          'Given away': comps.totalJpy + discounts.totalJpy,
          'Taken off': takenOff.totalJpy,
        });
      }),
      { seed: 20270108, numRuns: 200 },
    );
    expect([...done].sort()).toEqual([...ACTIONS].sort());
  },
);

test.each([
  [
    'en',
    'Business day,Time,Type,Number,Method,Subtotal,Tax rate (%),Tax,Total,Written off,Reason,Recorded by',
  ],
  ['ja', '営業日,日時,区分,伝票番号,支払方法,税抜金額,税率（%）,消費税,税込金額,損失額（税込）,理由,担当者'],
] as const)('the accounts (%s) begin with the columns that accountants already import', (locale, columns) => {
  expect(accountantRows([], EMPTY_TILL, locale)[0]!.slice(0, 12).join()).toBe(columns);
});

test('the day report ranks sakes by servings, and charts every hour in order across midnight', () => {
  const { sellers, byHour } = dayReportOf(
    '2027-01-08',
    [],
    [
      placedOrder({ sakeId: 'dear', priceJpy: 5000, at: FRIDAY_EVENING + 6 * HOUR }),
      placedOrder({ sakeId: 'house', qty: 2, at: FRIDAY_EVENING + 4 * HOUR }),
      placedOrder({ sakeId: 'house', at: FRIDAY_EVENING + 4 * HOUR }),
      cancelled(placedOrder({ sakeId: 'dear', qty: 5 }), null, FRIDAY_EVENING),
    ],
  );
  expect(sellers).toMatchObject([
    { sakeId: 'house', servings: 3, ml: 270, subtotalJpy: 2400 },
    { sakeId: 'dear', servings: 1, ml: 90, subtotalJpy: 5000 },
  ]);
  expect(byHour.map(({ hour, totalJpy }) => `${hour}:${totalJpy}`)).toEqual(['23:2640', '0:0', '1:5500']);
});
