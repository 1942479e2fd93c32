import type { Instant } from '../time';
import { offerOn } from './offers';
import { wareOn, type Portion, type Pour, type Shelves } from './portions';
import type { Offer } from './records';
import { stockOf, withStock } from './stock';

type Drawn = Pick<Portion, 'menuItemId' | 'pours'>;

/** What a line of a cart or an order takes from stock. */
export interface Draw extends Drawn, Pick<Portion, 'counted'> {
  qty: number;
}

/** The count that a pour draws on, and by how much. */
const shareOf = (offer: Offer, { menuItemId, servingMl }: Pour) =>
  offer.stockMl === null ? { count: menuItemId, amount: 1 } : { count: null, amount: servingMl };

function withPour<Stock extends Shelves>(shelves: Stock, pour: Pour, qty: number): Stock {
  const offer = offerOn(shelves, pour.sakeId);
  if (!offer) return shelves;
  const { count, amount } = shareOf(offer, pour);
  const left = stockOf(offer, count);
  if (left === null) return shelves;
  const offers = { ...shelves.offers, [pour.sakeId]: withStock(offer, count, left + amount * qty) };
  return { ...shelves, offers };
}

const withItems = <Stock extends Shelves>(shelves: Stock, wareId: string, qty: number): Stock => ({
  ...shelves,
  wares: shelves.wares.map((ware) =>
    ware.id === wareId && ware.kind === 'item' && ware.stock !== null
      ? { ...ware, stock: ware.stock + qty }
      : ware,
  ),
});

/** Returns the very same shelves if nothing that is drawn has a count. */
const moved = <Stock extends Shelves>(shelves: Stock, draws: readonly Draw[], direction: 1 | -1): Stock =>
  draws.reduce((before, { menuItemId, pours, counted, qty }) => {
    const poured = pours.reduce((current, pour) => withPour(current, pour, direction * qty), before);
    return counted ? withItems(poured, menuItemId, direction * qty) : poured;
  }, shelves);

export const takeStock = <Stock extends Shelves>(shelves: Stock, draws: readonly Draw[]): Stock =>
  moved(shelves, draws, -1);
export const returnStock = <Stock extends Shelves>(shelves: Stock, draws: readonly Draw[]): Stock =>
  moved(shelves, draws, 1);

const withOffers = <Stock extends Shelves>(
  shelves: Stock,
  sakeIds: readonly string[],
  change: (offer: Offer) => Offer,
): Stock =>
  sakeIds.reduce((current, sakeId) => {
    const offer = offerOn(current, sakeId);
    const changed = offer && change(offer);
    return changed === offer ? current : { ...current, offers: { ...current.offers, [sakeId]: changed } };
  }, shelves);

/** Leaves none of these sakes, in any size, and none of these items. */
export const withNoneOf = (shelves: Shelves, ids: readonly string[]): Shelves => ({
  ...withOffers(shelves, ids, (offer) => ({ ...withStock(offer, null, 0), stockMl: offer.stockMl && 0 })),
  ...(ids.some((id) => wareOn(shelves, id)) && {
    wares: shelves.wares.map((ware) =>
      ware.kind === 'item' && ids.includes(ware.id) ? { ...ware, stock: 0 } : ware,
    ),
  }),
});

/** The first pour opens the bottle of a sake that is counted in millilitres. */
export const withBottlesOpened = <Stock extends Shelves>(
  shelves: Stock,
  sakeIds: readonly string[],
  now: Instant,
): Stock =>
  withOffers(shelves, sakeIds, (offer) =>
    offer.stockMl !== null && offer.openedAt === null ? { ...offer, openedAt: now } : offer,
  );

/** Null if the sake cannot be poured at all. */
export function yieldOf(shelves: Shelves, pour: Pour): number | null {
  const offer = offerOn(shelves, pour.sakeId);
  if (!offer) return null;
  const { count, amount } = shareOf(offer, pour);
  const left = stockOf(offer, count);
  return left === null ? null : Math.floor(left / amount);
}

/** What each count that it draws on would still yield. */
function yieldsOf(shelves: Shelves, { menuItemId, pours }: Drawn): (number | null)[] {
  const ware = wareOn(shelves, menuItemId);
  const own = ware?.kind === 'item' && ware.stock !== null ? [ware.stock] : [];
  return [...own, ...pours.map((pour) => yieldOf(shelves, pour))];
}

/** Infinity for what the bar does not count. */
export const portionsLeft = (shelves: Shelves, portion: Drawn): number =>
  Math.min(...yieldsOf(shelves, portion).map((left) => left ?? 0));

/** The lines that, taken together, ask for more than is left. */
export function shortOf<Line extends Draw>(shelves: Shelves, lines: readonly Line[]): Line[] {
  const after = takeStock(shelves, lines);
  return lines.filter((line) => yieldsOf(after, line).some((left) => left === null || left < 0));
}

/** Whether these lines, once returned, are all that is left of something: so it had run out, and may not exist. */
export function isAllThatIsLeft(shelves: Shelves, lines: readonly Draw[]): boolean {
  const without = takeStock(shelves, lines);
  return lines.some((line) => {
    const before = yieldsOf(without, line);
    return yieldsOf(shelves, line).some((left, count) => left && (before[count] ?? 0) < 1);
  });
}
