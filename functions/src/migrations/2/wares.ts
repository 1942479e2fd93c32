import { eachRecord } from '../eachRecord';

interface Glass {
  menuItemId: string;
  sakeId: string;
  nameSnapshot: object;
  servingMl: number;
  abv: number | null;
}

function asPortion({ abv, ...line }: Glass) {
  const { sakeId, menuItemId, servingMl, nameSnapshot } = line;
  const pours = [{ sakeId, menuItemId, servingMl, nameSnapshot, abv }];
  return { ...line, kind: 'glass', pours, counted: false, compedQty: 0 };
}

/** Format 1 sold only sake by the glass, priced before tax, with no cover charge. */
export const addWares = [
  eachRecord<object>('menu', (menu) => ({
    ...menu,
    wares: [],
    categories: [
      { id: 'food', nameJa: 'おつまみ', nameEn: 'Food' },
      { id: 'drinks', nameJa: 'ドリンク', nameEn: 'Drinks' },
    ],
    pricesIncludeTax: false,
    pricingChosen: true,
  })),
  eachRecord<{ lines: Glass[] }>('orders', (order) => ({
    ...order,
    lines: order.lines.map(asPortion),
    pricesIncludeTax: false,
    discountJpy: 0,
  })),
  eachRecord<object>('visits', (visit) => ({ ...visit, covers: { heads: 0, charged: 0 } })),
];
