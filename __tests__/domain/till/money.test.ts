import fc from 'fast-check';
import { EMPTY_MENU } from '../../../domain/menu/records';
import { pureAlcoholOf, tabOf } from '../../../domain/orders/tab';
import { shownPrice, storedPrice, totalsOf } from '../../../domain/orders/totals';
import { cancelled } from '../../../domain/orders/transitions';
import { refunded, writtenOff } from '../../../domain/till/settlement';
import { FRIDAY_EVENING, placedOrder, served } from '../../support/orders';
import { paidBill, STAMP } from '../../support/till';

fc.configureGlobal({ seed: 1760 });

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
    const bill = paidBill([placedOrder()]);
    const tab = tabOf([
      ...due,
      placedOrder({ priceJpy: 100 }),
      ...paidBill([placedOrder({ priceJpy: 200 })]).orders,
      cancelled(placedOrder(), null, FRIDAY_EVENING),
      writtenOff(served(placedOrder()), STAMP).order,
      refunded(bill.orders[0]!, bill, { ...STAMP, id: 'refund' }).order,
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
