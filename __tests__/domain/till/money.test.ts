import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../../domain/bar/records';
import { EMPTY_MENU } from '../../../domain/menu/records';
import type { Order } from '../../../domain/orders/records';
import { grandTotalOf, pureAlcoholOf, tabOf } from '../../../domain/orders/tab';
import { shownPrice, storedPrice, totalsOf } from '../../../domain/orders/totals';
import { cancelled } from '../../../domain/orders/transitions';
import { COUNTER_METHODS, type PaymentMethod, type TillEntry } from '../../../domain/till/records';
import { dayReportOf } from '../../../domain/till/report';
import { paid, refunded, writtenOff } from '../../../domain/till/settlement';
import { HOUR } from '../../../domain/time';
import { FRIDAY_EVENING, placedOrder, served } from '../../support/orders';

fc.configureGlobal({ seed: 1760 });

const stamp = { at: FRIDAY_EVENING, businessDay: '2027-01-08', by: 'ken', reason: 'Spilt' };
const pay = (order: Order, method: PaymentMethod = 'cash') =>
  paid(served(order), { method, paymentRef: 'payment', issuer: DEFAULT_SETTINGS }, stamp);
const price = fc.integer({ min: 1, max: 1_000_000 });
const qty = fc.integer({ min: 1, max: 5 });

describe('tax', () => {
  test.each([
    [[854], 85],
    [[855], 85],
    [[856], 86],
    [[106, 106], 21],
  ])('on lines of ¥%j is ¥%i', (prices, taxJpy) => {
    expect(
      totalsOf(
        prices.map((unitPriceJpy) => ({ unitPriceJpy, qty: 1 })),
        EMPTY_MENU,
      ).taxJpy,
    ).toBe(taxJpy);
  });

  test('is the nearest yen to a tenth of the subtotal, with a half going down', () => {
    fc.assert(
      fc.property(fc.array(fc.record({ unitPriceJpy: price, qty }), { maxLength: 20 }), (lines) => {
        const { subtotalJpy, taxJpy, totalJpy } = totalsOf(lines, EMPTY_MENU);
        expect(subtotalJpy - 10 * taxJpy).toBeGreaterThanOrEqual(-4);
        expect(subtotalJpy - 10 * taxJpy).toBeLessThanOrEqual(5);
        expect(totalJpy).toBe(subtotalJpy + taxJpy);
      }),
    );
  });

  test('taken out of a displayed price and put back never raises it, and lowers it by a yen at most', () => {
    fc.assert(
      fc.property(price, (displayed) => {
        expect([0, 1]).toContain(displayed - shownPrice(storedPrice(displayed, EMPTY_MENU), EMPTY_MENU));
      }),
    );
  });
});

describe('a tab', () => {
  test('adds stored totals, and owes nothing for what was cancelled, written off or refunded', () => {
    const due = [served(placedOrder({ priceJpy: 855 })), served(placedOrder({ priceJpy: 855 }))];
    const tab = tabOf([
      ...due,
      placedOrder({ priceJpy: 100 }),
      pay(placedOrder({ priceJpy: 200 })).order,
      cancelled(placedOrder(), null, FRIDAY_EVENING),
      writtenOff(served(placedOrder()), stamp).order,
      refunded(pay(placedOrder()).order, stamp).order,
    ]);
    expect(tab).toMatchObject({ payable: due, dueJpy: 1880, comingJpy: 110, paidJpy: 220 });
  });

  test('counts the pure alcohol of what was served, and says when a strength is unknown', () => {
    const twoGlasses = served(placedOrder({ qty: 2, abv: 15 }));
    expect(pureAlcoholOf([twoGlasses, placedOrder()])).toEqual({ grams: 21.6, complete: true });
    expect(pureAlcoholOf([twoGlasses, served(placedOrder({ abv: null }))])).toEqual({
      grams: 21.6,
      complete: false,
    });
  });
});

describe('the day report', () => {
  const fate = fc.constantFrom('waiting', 'cancelled', 'due', 'written_off', 'paid', 'refunded');
  const sales = fc.array(
    fc.record({ priceJpy: price, qty, fate, method: fc.constantFrom(...COUNTER_METHODS) }),
  );

  test('accounts for every yen ordered, exactly once', () => {
    fc.assert(
      fc.property(sales, (night) => {
        const entries: TillEntry[] = [];
        const booked = ({ order, entry }: ReturnType<typeof paid>) => {
          entries.push(entry);
          return order;
        };
        const orders = night.map((sale, index) => {
          const order = placedOrder({ ...sale, number: index + 1 });
          if (sale.fate === 'waiting') return order;
          if (sale.fate === 'cancelled') return cancelled(order, null, FRIDAY_EVENING);
          if (sale.fate === 'due') return served(order);
          if (sale.fate === 'written_off') return booked(writtenOff(served(order), stamp));
          const settled = booked(pay(order, sale.method));
          return sale.fate === 'paid' ? settled : booked(refunded(settled, stamp));
        });

        const report = dayReportOf('2027-01-08', entries, orders);
        const keptCash = orders.filter((order) => order.receipt?.method === 'cash' && !order.refund);
        expect(grandTotalOf([report.takings, report.writeOffs, report.unpaid, report.cancelled])).toBe(
          grandTotalOf(orders),
        );
        expect(grandTotalOf(report.byMethod)).toBe(report.takings.totalJpy);
        expect(report.net.totalJpy).toBe(tabOf(orders).paidJpy);
        expect(report.cashExpectedJpy).toBe(grandTotalOf(keptCash));
        expect(grandTotalOf(report.byHour)).toBe(report.net.totalJpy + report.unpaid.totalJpy);
      }),
    );
  });

  test('ranks sakes by servings, and charts every hour in order across midnight', () => {
    const { bestSellers, byHour } = dayReportOf(
      '2027-01-08',
      [],
      [
        placedOrder({ sakeId: 'dear', priceJpy: 5000, at: FRIDAY_EVENING + 6 * HOUR }),
        placedOrder({ sakeId: 'house', qty: 2, at: FRIDAY_EVENING + 4 * HOUR }),
        placedOrder({ sakeId: 'house', at: FRIDAY_EVENING + 4 * HOUR }),
        cancelled(placedOrder({ sakeId: 'dear', qty: 5 }), null, FRIDAY_EVENING),
      ],
    );
    expect(bestSellers).toMatchObject([
      { sakeId: 'house', servings: 3, ml: 270, subtotalJpy: 2400 },
      { sakeId: 'dear', servings: 1, ml: 90, subtotalJpy: 5000 },
    ]);
    expect(byHour.map(({ hour, totalJpy }) => `${hour}:${totalJpy}`)).toEqual(['23:2640', '0:0', '1:5500']);
  });
});
