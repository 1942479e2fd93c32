import fc from 'fast-check';
import { priceChanges, repricedCellar } from '../../../domain/menu/pricing';
import { EMPTY_MENU } from '../../../domain/menu/records';
import { sumOf } from '../../../domain/numbers';
import { totalsOf } from '../../../domain/orders/totals';
import { offerIn } from '../../support/orders';

fc.configureGlobal({ seed: 3600 });

const INCLUDED = { pricesIncludeTax: true };
const ADDED = { pricesIncludeTax: false };
const price = fc.integer({ min: 1, max: 1_000_000 });

test('prices that include tax add up to the total, whose tax is the nearest yen to an eleventh', () => {
  const line = fc.record({ unitPriceJpy: price, qty: fc.integer({ min: 1, max: 5 }) });
  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), (lines) => {
      const totalJpy = sumOf(lines, ({ unitPriceJpy, qty }) => unitPriceJpy * qty);
      const taxJpy = Math.round(totalJpy / 11);
      expect(totalsOf(lines, INCLUDED)).toMatchObject({ totalJpy, taxJpy, subtotalJpy: totalJpy - taxJpy });
    }),
  );
});

test('switching changes only the prices that no whole yen before tax can show, each by one yen down', () => {
  const all = Array.from({ length: 3000 }, (_, index) => ({ priceJpy: index + 1 }));
  expect(priceChanges(all, ADDED, INCLUDED)).toEqual([]);
  const showable = new Set(all.map(({ priceJpy }) => priceJpy + Math.floor((priceJpy + 4) / 10)));
  expect(priceChanges(all, INCLUDED, ADDED)).toEqual(
    all
      .filter(({ priceJpy }) => !showable.has(priceJpy))
      .map((priced) => ({ priced, beforeJpy: priced.priceJpy, afterJpy: priced.priceJpy - 1 })),
  );
});

test('switching is refused for more priced sakes than one commit could hold', () => {
  const switched = (priced: number) =>
    repricedCellar([offerIn([]), ...Array(priced).fill(offerIn([90]))], EMPTY_MENU, INCLUDED);
  expect(switched(5000)).toHaveLength(5000);
  expect(() => switched(5001)).toThrow('too_many_prices');
});
