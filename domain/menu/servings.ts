import type { BarSettings } from '../bar/records';
import type { Sake } from '../catalogue/records';
import type { OrderLine } from '../orders/records';
import type { MenuItem, Offer } from './records';

/** What someone chooses about one sake. */
export type ServingChoice = Pick<OrderLine, 'menuItemId' | 'qty' | 'temperature'>;

const USUAL_GLASS_ML = 90;

export const isInStock = (item: MenuItem): boolean => item.stockServings > 0;

const distanceFromUsual = (item: MenuItem): number => Math.abs(item.servingMl - USUAL_GLASS_ML);

/** The size nearest to the usual glass. */
export const usualItem = (items: readonly MenuItem[]): MenuItem | undefined =>
  [...items].sort((a, b) => distanceFromUsual(a) - distanceFromUsual(b))[0];

/** The size to offer first: the usual glass, or the nearest that is left. */
export const leadItem = ({ items }: Offer): MenuItem | undefined =>
  usualItem(items.filter(isInStock)) ?? usualItem(items);

/** A sake that lists no temperatures is served at the bar's usual ones. */
export const asServed = (sake: Sake, { temperatures }: Pick<BarSettings, 'temperatures'>): Sake =>
  sake.temperatures.length > 0 || temperatures.length === 0 ? sake : { ...sake, temperatures };

export const firstServing = (sake: Sake, offer: Offer): ServingChoice => ({
  menuItemId: leadItem(offer)?.id ?? '',
  qty: 1,
  temperature: sake.temperatures[0] ?? null,
});
