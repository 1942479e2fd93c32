import { array } from 'yup';
import type { Sake } from '../catalogue/records';
import type { Offer } from '../menu/records';
import { MAX_STOCK_ML, MAX_STOCK_SERVINGS, switchStockUnit } from '../menu/stock';
import { shape, whole } from '../schema';

const LOW_SERVINGS = 3;

const fewestServings = ({ items }: Offer): number => Math.min(...items.map((item) => item.stockServings));

export const isRunningLow = (offer: Offer): boolean => offer.onMenu && fewestServings(offer) <= LOW_SERVINGS;

export const SHELF_FILTERS = ['all', 'low', 'onMenu', 'offMenu'] as const;
export type ShelfFilter = (typeof SHELF_FILTERS)[number];

const ADMITS: Record<ShelfFilter, (offer: Offer | undefined) => boolean> = {
  all: () => true,
  low: (offer) => offer !== undefined && isRunningLow(offer),
  onMenu: (offer) => offer?.onMenu === true,
  offMenu: (offer) => !offer?.onMenu,
};

/** Tonight's menu with the lowest stock first, then the rest of the cellar, then sakes that have no price yet. */
export function shelfOf(
  sakes: readonly Sake[],
  offers: Readonly<Record<string, Offer>>,
  filter: ShelfFilter,
): Sake[] {
  const rows = sakes
    .filter((sake) => ADMITS[filter](offers[sake.id]))
    .map((sake) => {
      const offer = offers[sake.id];
      if (!offer?.items.length) return { sake, group: 2, left: 0 };
      return offer.onMenu ? { sake, group: 0, left: fewestServings(offer) } : { sake, group: 1, left: 0 };
    });
  return rows.sort((a, b) => a.group - b.group || a.left - b.left).map(({ sake }) => sake);
}

/** One figure that staff keep true: the servings of a size, or with no `size`, an open bottle's millilitres. */
export interface Count {
  size: { id: string; servingMl: number } | null;
  left: number;
}

export const countsOf = ({ stockMl, items }: Offer): Count[] =>
  stockMl === null
    ? items.map((size) => ({ size, left: size.stockServings }))
    : [{ size: null, left: stockMl }];

export const STOCK_UNITS = ['servings', 'ml'] as const;
export type StockUnit = (typeof STOCK_UNITS)[number];

export const unitOf = ({ stockMl }: Offer): StockUnit => (stockMl === null ? 'servings' : 'ml');

/** The offer as it would stand in this unit. A change of unit starts from nothing. */
export const countedIn = (offer: Offer, unit: StockUnit): Offer =>
  unit === unitOf(offer) ? offer : switchStockUnit(offer, unit === 'ml' ? 0 : null);

/** A blank leaves its count alone, unless the unit is changing and there is none to leave. */
export function recountForm(unit: StockUnit, switching: boolean) {
  const amount = whole(0, unit === 'ml' ? MAX_STOCK_ML : MAX_STOCK_SERVINGS);
  return shape({
    amounts: array<object, number | null>(switching ? amount : amount.nullable().default(null)).required(),
  });
}
