import type { Sake } from '../catalogue/records';
import type { Offer } from '../menu/records';

const LOW_SERVINGS = 3;

const fewestServings = ({ items }: Offer): number => Math.min(...items.map((item) => item.stockServings));

export const isRunningLow = (offer: Offer): boolean => offer.onMenu && fewestServings(offer) <= LOW_SERVINGS;

export const SHELF_FILTERS = {
  all: () => true,
  low: (offer) => offer !== undefined && isRunningLow(offer),
  onMenu: (offer) => offer?.onMenu === true,
  offMenu: (offer) => !offer?.onMenu,
} satisfies Record<string, (offer: Offer | undefined) => boolean>;

export type ShelfFilter = keyof typeof SHELF_FILTERS;

/** Tonight's menu with the lowest stock first, then the rest of the cellar, then sakes that have no price yet. */
export function shelfOf(
  sakes: readonly Sake[],
  offers: Readonly<Record<string, Offer>>,
  filter: ShelfFilter,
): Sake[] {
  const rows = sakes
    .filter((sake) => !sake.archived && SHELF_FILTERS[filter](offers[sake.id]))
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
