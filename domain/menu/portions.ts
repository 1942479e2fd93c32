import { hasRepeats } from '../lists';
import { offerOn } from './offers';
import { FLIGHT_PICKS, type Flight, type Menu, type Ware } from './records';

/** The part of the menu that says what there is, and how much. */
export type Goods = Pick<Menu, 'offers' | 'wares'>;

/** Names anything that the bar sells. */
export interface MenuChoice {
  /** One size of a sake, or a ware. */
  menuItemId: string;
  /** One for a glass, a flight's in pouring order, and none for anything else. */
  sakeIds: string[];
}

export interface Pour {
  sakeId: string;
  /** The size whose count it draws on, unless the sake is counted in millilitres. Null if no size holds it. */
  menuItemId: string | null;
  servingMl: number;
}

/** One of anything that the bar sells: what it costs, and what it draws from stock. */
export interface Portion {
  menuItemId: string;
  kind: 'glass' | Ware['kind'];
  unitPriceJpy: number;
  /** Of each pour. */
  servingMl: number | null;
  pours: Pour[];
  /** It comes off a ware's own count. */
  counted: boolean;
}

/** The sake, if the choice is a single glass. */
export const glassOf = ({ sakeIds: [first, ...others] }: MenuChoice): string | null =>
  others.length === 0 ? (first ?? null) : null;

export const wareOn = ({ wares }: Pick<Menu, 'wares'>, wareId: string): Ware | undefined =>
  wares.find(({ id }) => id === wareId);

/** From a sake that is counted in servings, a flight uses up one of the smallest size that holds its pour. */
export function flightPour(goods: Goods, { pourMl }: Pick<Flight, 'pourMl'>, sakeId: string): Pour {
  const size = offerOn(goods, sakeId)?.items.find(({ servingMl }) => servingMl >= pourMl);
  return { sakeId, menuItemId: size?.id ?? null, servingMl: pourMl };
}

const makeUp = (flight: Flight, sakeIds: readonly string[]): boolean =>
  flight.sakeIds.length > 0
    ? flight.sakeIds.join() === sakeIds.join()
    : sakeIds.length === FLIGHT_PICKS && !hasRepeats([...sakeIds, ...flight.excludedIds]);

/** At the menu's present price. Nothing if the bar no longer sells it; whether any is left is another question. */
export function portionOf(goods: Goods, choice: MenuChoice): Portion | undefined {
  const { menuItemId, sakeIds } = choice;
  const ware = wareOn(goods, menuItemId);
  if (!ware) {
    const size = offerOn(goods, glassOf(choice) ?? '')?.items.find(({ id }) => id === menuItemId);
    if (!size) return undefined;
    const { sakeId, servingMl, priceJpy } = size;
    const pours = [{ sakeId, menuItemId, servingMl }];
    return { menuItemId, kind: 'glass', unitPriceJpy: priceJpy, servingMl, pours, counted: false };
  }
  if (!ware.onMenu) return undefined;
  const priced = { menuItemId, kind: ware.kind, unitPriceJpy: ware.priceJpy };
  if (ware.kind !== 'flight') {
    return { ...priced, servingMl: null, pours: [], counted: ware.kind === 'item' && ware.stock !== null };
  }
  if (!makeUp(ware, sakeIds)) return undefined;
  const pours = sakeIds.map((sakeId) => flightPour(goods, ware, sakeId));
  return { ...priced, servingMl: ware.pourMl, pours, counted: false };
}
