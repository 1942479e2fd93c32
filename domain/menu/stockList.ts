import type { Sake } from '../catalogue/records';
import type { Offer } from './records';

export const LOW_SERVINGS = 3;

const fewestServings = ({ items }: Offer): number => Math.min(...items.map((item) => item.stockServings));

export const isRunningLow = (offer: Offer): boolean => offer.onMenu && fewestServings(offer) <= LOW_SERVINGS;

export const STOCK_FILTERS = ['all', 'low', 'onMenu', 'offMenu'] as const;
export type StockFilter = (typeof STOCK_FILTERS)[number];

const ADMITS: Record<StockFilter, (offer: Offer | undefined) => boolean> = {
  all: () => true,
  low: (offer) => offer !== undefined && isRunningLow(offer),
  onMenu: (offer) => offer?.onMenu === true,
  offMenu: (offer) => !offer?.onMenu,
};

/** Tonight's menu with the lowest stock first, then the rest of the cellar, then sakes that have no price yet. */
export function stockListOf(
  sakes: readonly Sake[],
  offers: Readonly<Record<string, Offer>>,
  filter: StockFilter,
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
