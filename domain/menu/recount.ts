import { shape, whole } from '../schema';
import type { Offer } from './records';
import { MAX_STOCK_ML, MAX_STOCK_SERVINGS } from './stock';

export const STOCK_UNITS = ['servings', 'ml'] as const;
export type StockUnit = (typeof STOCK_UNITS)[number];

export const unitOf = ({ stockMl }: Offer): StockUnit => (stockMl === null ? 'servings' : 'ml');

/** One figure that staff keep true: the servings of a size, or with no `size`, an open bottle's millilitres. */
interface Count {
  field: string;
  size: { id: string; servingMl: number } | null;
  left: number;
}

/** What was counted, by each count's `field`. */
export type Recount = Record<string, number | null>;

/** The offer's figures in this unit. A change of unit starts from nothing. */
export function countsOf(offer: Offer, unit: StockUnit): Count[] {
  if (unit === 'ml') return [{ field: 'ml', size: null, left: offer.stockMl ?? 0 }];
  return offer.items.map((size) => ({
    field: `size-${size.id}`,
    size,
    left: unitOf(offer) === unit ? size.stockServings : 0,
  }));
}

/** A blank leaves its figure alone, unless the unit is changing and there is none to leave. */
export function recountForm(counts: readonly Count[], switching: boolean) {
  const rules = counts.map(({ field, size }) => {
    const amount = whole(0, size ? MAX_STOCK_SERVINGS : MAX_STOCK_ML);
    return [field, switching ? amount : amount.nullable().default(null)] as const;
  });
  return shape(Object.fromEntries(rules));
}
