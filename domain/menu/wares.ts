import { refuse } from '../refusal';
import { portionsLeft, yieldOf } from './draws';
import { flightPour, wareOn, type Goods } from './portions';
import { COVER_ID, FLIGHT_PICKS, type Category, type Flight, type Menu, type Ware } from './records';

const MAX_WARES = 80;
export const MAX_CATEGORIES = 12;

/** The cover charge, if the bar has one. */
export function coverOn(menu: Pick<Menu, 'wares'>): Ware | undefined {
  const cover = wareOn(menu, COVER_ID);
  return cover?.onMenu ? cover : undefined;
}

export const guestPicks = (ware: Ware): boolean => ware.kind === 'flight' && ware.sakeIds.length === 0;

export const poursLeft = (goods: Goods, flight: Pick<Flight, 'pourMl'>, sakeId: string): number =>
  yieldOf(goods, flightPour(goods, flight, sakeId)) ?? 0;

/** The sakes that a guest could put in this flight right now. */
export const pickableIds = (goods: Goods, flight: Flight): string[] =>
  Object.keys(goods.offers).filter(
    (sakeId) => !flight.excludedIds.includes(sakeId) && poursLeft(goods, flight, sakeId) > 0,
  );

/** Infinity where no one count says how many. */
export function waresLeft(goods: Goods, ware: Ware): number {
  if (ware.kind !== 'flight') return portionsLeft(goods, { menuItemId: ware.id, pours: [] });
  if (guestPicks(ware)) return pickableIds(goods, ware).length < FLIGHT_PICKS ? 0 : Infinity;
  return Math.min(...ware.sakeIds.map((sakeId) => poursLeft(goods, ware, sakeId)));
}

/** The flight that pours most of these sakes, and which of them. Nothing unless it lets a guest compare two. */
export function flightFor(goods: Goods, wanted: readonly string[]) {
  const among = (flight: Flight) => {
    const poured = guestPicks(flight) ? pickableIds(goods, flight) : flight.sakeIds;
    return wanted.filter((sakeId) => poured.includes(sakeId)).slice(0, flight.sakeIds.length || FLIGHT_PICKS);
  };
  return goods.wares
    .flatMap((ware) => (ware.kind === 'flight' && ware.onMenu && waresLeft(goods, ware) > 0 ? ware : []))
    .map((flight) => ({ flight, sakeIds: among(flight) }))
    .sort((a, b) => b.sakeIds.length - a.sakeIds.length || a.flight.priceJpy - b.flight.priceJpy)
    .find(({ sakeIds }) => sakeIds.length > 1);
}

/** Replaces the ware of this id where it stands, or adds it at the end. */
export function withWare(menu: Menu, ware: Ware): Menu {
  const stored = wareOn(menu, ware.id);
  if ((stored ?? ware).kind !== ware.kind || (ware.id === COVER_ID) !== (ware.kind === 'cover')) {
    refuse('invalid_input');
  }
  if (stored) return { ...menu, wares: menu.wares.map((other) => (other === stored ? ware : other)) };
  if (menu.wares.length >= MAX_WARES) refuse('wares_full', { most: MAX_WARES });
  return { ...menu, wares: [...menu.wares, ware] };
}

export function withCategory(menu: Menu, category: Category, place: number): Menu {
  const others = menu.categories.filter(({ id }) => id !== category.id);
  if (others.length >= MAX_CATEGORIES) refuse('categories_full', { most: MAX_CATEGORIES });
  return { ...menu, categories: [...others.slice(0, place - 1), category, ...others.slice(place - 1)] };
}

/** No category can have this id. */
export const FLIGHTS = '_flights';

/** The flights, or one category's items. */
export const waresIn = ({ wares }: Pick<Menu, 'wares'>, sectionId: string): Ware[] =>
  wares.filter((ware) =>
    ware.kind === 'item' ? ware.categoryId === sectionId : ware.kind === 'flight' && sectionId === FLIGHTS,
  );
