import fc from 'fast-check';
import { returnStock, shortOf, takeStock } from '../../../domain/menu/draws';
import { mergedOffer } from '../../../domain/menu/merge';
import { offerOn, servingList, withServings } from '../../../domain/menu/offers';
import type { Offer } from '../../../domain/menu/records';
import { editStock, millilitresOf, switchStockUnit, withStock } from '../../../domain/menu/stock';
import { sumOf } from '../../../domain/numbers';
import { offerIn } from '../../support/orders';

fc.configureGlobal({ seed: 1800 });

const SIZES = [60, 90, 180];
const bottleOf = (ml: number) => withStock(offerIn(SIZES), null, ml);
const glassesOf = (...counts: number[]) =>
  counts.reduce((offer, count, index) => withStock(offer, String(SIZES[index]), count), offerIn(SIZES));
const servingsOf = (offer: Offer) => offer.items.map((item) => item.stockServings);

const goodsOf = (kawakaze: Offer) => ({ offers: { kawakaze }, wares: [] });

const pours = fc.array(
  fc.tuple(fc.constantFrom(...SIZES), fc.integer({ min: 1, max: 5 })).map(([servingMl, qty]) => {
    const size = { menuItemId: String(servingMl), servingMl };
    return { ...size, qty, pours: [{ ...size, sakeId: 'kawakaze' }], counted: false };
  }),
  { maxLength: 5 },
);
const bottles = fc.nat(2000).map(bottleOf);
const glasses = fc.tuple(fc.nat(9), fc.nat(9), fc.nat(9)).map((counts) => glassesOf(...counts));

describe('stock', () => {
  test('in a bottle runs short exactly when the pours together exceed it', () => {
    fc.assert(
      fc.property(bottles, pours, (offer, wanted) => {
        const left = offer.stockMl! - sumOf(wanted, (pour) => pour.servingMl * pour.qty);
        expect(shortOf(goodsOf(offer), wanted)).toEqual(left < 0 ? wanted : []);
        if (left >= 0)
          expect(servingsOf(takeStock(goodsOf(offer), wanted).offers.kawakaze)).toEqual(
            SIZES.map((ml) => Math.floor(left / ml)),
          );
      }),
    );
  });

  test('in servings runs short only for the sizes asked for too often', () => {
    fc.assert(
      fc.property(glasses, pours, (offer, wanted) => {
        const asked = (id: string) => sumOf(wanted, (pour) => (pour.menuItemId === id ? pour.qty : 0));
        const short = offer.items.filter((item) => asked(item.id) > item.stockServings).map(({ id }) => id);
        expect(shortOf(goodsOf(offer), wanted)).toEqual(
          wanted.filter((pour) => short.includes(pour.menuItemId)),
        );
      }),
    );
  });

  test('is as it was once what was taken is returned', () => {
    fc.assert(
      fc.property(fc.oneof(bottles, glasses), pours, (offer, wanted) => {
        expect(returnStock(takeStock(goodsOf(offer), wanted), wanted)).toEqual(goodsOf(offer));
      }),
    );
  });

  test.each([
    ['a stale count', glassesOf(3), { menuItemId: '60', delta: 5, expected: 5 }, 'stock_changed'],
    ['servings of a bottle', bottleOf(900), { menuItemId: '60', delta: 1, expected: null }, 'stock_changed'],
    [
      'millilitres of servings',
      glassesOf(3),
      { menuItemId: null, delta: 720, expected: null },
      'stock_changed',
    ],
    ['less than nothing', glassesOf(3), { menuItemId: '60', delta: -4, expected: null }, 'stock_too_low'],
    [
      'a slip of the thumb',
      glassesOf(3),
      { menuItemId: '60', delta: 99999, expected: null },
      'stock_too_high',
    ],
  ])('refuses an edit that names %s', (_, offer, edit, code) => {
    expect(() => editStock(offer, edit)).toThrow(code);
  });

  test('does not count one bottle three times on going back to servings', () => {
    const bottle = switchStockUnit(glassesOf(1, 2, 3), 1800);
    expect(servingsOf(bottle)).toEqual([30, 20, 10]);
    expect(switchStockUnit(bottle, null)).toEqual(glassesOf(0, 0, 0));
  });
});

describe('changing the servings', () => {
  test('keeps stock by id or else by size, and starts a new size with none', () => {
    const { items } = withServings(glassesOf(1, 2, 3), [
      { id: 'imported', servingMl: 180, priceJpy: 1500 },
      { id: '90', servingMl: 100, priceJpy: 900 },
      { id: 'new', servingMl: 90, priceJpy: 800 },
    ]);
    expect(items).toMatchObject([
      { id: 'new', stockServings: 0 },
      { id: '90', servingMl: 100, stockServings: 2 },
      { id: '180', priceJpy: 1500, stockServings: 3 },
    ]);
  });

  test('lets a new size draw on the open bottle', () => {
    const offer = withServings(bottleOf(500), [{ id: 'new', servingMl: 120, priceJpy: 900 }]);
    expect(offer).toMatchObject({ stockMl: 500, items: [{ stockServings: 4 }] });
  });

  test('takes a sake with no sizes off the menu', () => {
    expect(withServings(glassesOf(1), []).onMenu).toBe(false);
  });

  test('refuses the same size twice, and items that are not servings', () => {
    const glass = { id: 'a', servingMl: 90, priceJpy: 800 };
    expect(servingList().isValidSync([glass])).toBe(true);
    expect(servingList().isValidSync([glass, { ...glass, id: 'b' }])).toBe(false);
    expect(servingList().isValidSync([null])).toBe(false);
  });
});

test('no sake is on the menu by inheritance', () => {
  expect(offerOn({ offers: {} }, 'constructor')).toBeUndefined();
});

test('merging in a bottle that was counted twice does not count it again for each of its sizes', () => {
  const kept = withStock(offerIn([90]), '90', 8);
  const duplicate = withStock(offerIn([60, 180], 800, 'twin'), null, 720);
  expect([false, true].map((addsStock) => millilitresOf(mergedOffer(kept, duplicate, addsStock)))).toEqual([
    720, 1440,
  ]);
});
