import fc from 'fast-check';
import { sumOf } from '../../../domain/numbers';
import { grandTotalOf } from '../../../domain/orders/tab';
import { totalsOf } from '../../../domain/orders/totals';
import { COUNTER_METHODS } from '../../../domain/till/records';
import { amountOf, partsOf, sharesOf } from '../../../domain/till/tenders';

fc.configureGlobal({ seed: 11609 });

const sum = (amounts: number[]) => sumOf(amounts, (amount) => amount);

test('¥11,609 by four is ¥2,903 and three of ¥2,902', () => {
  expect(sharesOf(11_609, [null, null, null, null])).toEqual([2903, 2902, 2902, 2902]);
});

test('every split sums to its bill, keeps what was typed, and divides the rest to within a yen', () => {
  fc.assert(
    fc.property(
      fc.nat(1_000_000),
      fc.array(fc.option(fc.nat(50_000), { freq: 2 }), { maxLength: 19 }),
      (restJpy, some) => {
        const typed = [...some, null];
        const billJpy = restJpy + sum(typed.map((amount) => amount ?? 0));
        const shares = sharesOf(billJpy, typed);
        const even = shares.filter((_, index) => typed[index] === null);
        expect(sum(shares)).toBe(billJpy);
        expect(shares.filter((_, index) => typed[index] !== null)).toEqual(
          typed.filter((amount) => amount !== null),
        );
        expect(Math.max(...even) - Math.min(...even)).toBeLessThanOrEqual(1);
      },
    ),
  );
});

test('mixed methods cover each order’s total and tax exactly, and each method its own amount', () => {
  const bills = fc.array(fc.record({ unitPriceJpy: fc.nat(20_000), pricesIncludeTax: fc.boolean() }), {
    minLength: 1,
  });
  const payers = fc.array(fc.constantFrom(...COUNTER_METHODS), { minLength: 1 });
  fc.assert(
    fc.property(bills, payers, (prices, methods) => {
      const orders = prices.map((price) => totalsOf([{ ...price, qty: 1 }], price));
      const shares = sharesOf(
        grandTotalOf(orders),
        methods.map(() => null),
      );
      const tenders = methods.map((method, index) => ({ method, amountJpy: shares[index]! }));
      const parts = orders.map((order) => partsOf(order, orders, tenders));

      for (const field of ['subtotalJpy', 'taxJpy', 'totalJpy'] as const) {
        expect(parts.map((own) => sumOf(own, (part) => part[field]))).toEqual(
          orders.map((order) => order[field]),
        );
        expect(parts.flat().filter((part) => part[field] < 0)).toEqual([]);
      }
      for (const method of COUNTER_METHODS) {
        expect(grandTotalOf(parts.flat().filter((part) => part.method === method))).toBe(
          amountOf(tenders.filter((tender) => tender.method === method)),
        );
      }
    }),
  );
});
