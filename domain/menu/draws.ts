import type { Instant } from '../time';
import { offerOn } from './offers';
import { wareOn, type Portion, type Pour, type Goods } from './portions';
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

function withPour<Stock extends Goods>(goods: Stock, pour: Pour, qty: number): Stock {
  const offer = offerOn(goods, pour.sakeId);
  if (!offer) return goods;
  const { count, amount } = shareOf(offer, pour);
  const left = stockOf(offer, count);
  if (left === null) return goods;
  const offers = { ...goods.offers, [pour.sakeId]: withStock(offer, count, left + amount * qty) };
  return { ...goods, offers };
}

const withItems = <Stock extends Goods>(goods: Stock, wareId: string, qty: number): Stock => ({
  ...goods,
  wares: goods.wares.map((ware) =>
    ware.id === wareId && ware.kind === 'item' && ware.stock !== null
      ? { ...ware, stock: ware.stock + qty }
      : ware,
  ),
});

/** Returns the very same goods if nothing that is drawn has a count. */
const moved = <Stock extends Goods>(goods: Stock, draws: readonly Draw[], direction: 1 | -1): Stock =>
  draws.reduce((before, { menuItemId, pours, counted, qty }) => {
    const poured = pours.reduce((current, pour) => withPour(current, pour, direction * qty), before);
    return counted ? withItems(poured, menuItemId, direction * qty) : poured;
  }, goods);

export const takeStock = <Stock extends Goods>(goods: Stock, draws: readonly Draw[]): Stock =>
  moved(goods, draws, -1);
export const returnStock = <Stock extends Goods>(goods: Stock, draws: readonly Draw[]): Stock =>
  moved(goods, draws, 1);

const withOffers = <Stock extends Goods>(
  goods: Stock,
  sakeIds: readonly string[],
  change: (offer: Offer) => Offer,
): Stock =>
  sakeIds.reduce((current, sakeId) => {
    const offer = offerOn(current, sakeId);
    const changed = offer && change(offer);
    return changed === offer ? current : { ...current, offers: { ...current.offers, [sakeId]: changed } };
  }, goods);

/** Leaves none of these sakes, in any size, and none of these items. */
export const withNoneOf = (goods: Goods, ids: readonly string[]): Goods => ({
  ...withOffers(goods, ids, (offer) => ({ ...withStock(offer, null, 0), stockMl: offer.stockMl && 0 })),
  ...(ids.some((id) => wareOn(goods, id)) && {
    wares: goods.wares.map((ware) =>
      ware.kind === 'item' && ids.includes(ware.id) ? { ...ware, stock: 0 } : ware,
    ),
  }),
});

/** The first pour opens the bottle of a sake that is counted in millilitres. */
export const withBottlesOpened = <Stock extends Goods>(
  goods: Stock,
  sakeIds: readonly string[],
  now: Instant,
): Stock =>
  withOffers(goods, sakeIds, (offer) =>
    offer.stockMl !== null && offer.openedAt === null ? { ...offer, openedAt: now } : offer,
  );

/** Null if the sake cannot be poured at all. */
export function yieldOf(goods: Goods, pour: Pour): number | null {
  const offer = offerOn(goods, pour.sakeId);
  if (!offer) return null;
  const { count, amount } = shareOf(offer, pour);
  const left = stockOf(offer, count);
  return left === null ? null : Math.floor(left / amount);
}

/** What each count that it draws on would still yield. */
function yieldsOf(goods: Goods, { menuItemId, pours }: Drawn): (number | null)[] {
  const ware = wareOn(goods, menuItemId);
  const own = ware?.kind === 'item' && ware.stock !== null ? [ware.stock] : [];
  return [...own, ...pours.map((pour) => yieldOf(goods, pour))];
}

/** Infinity for what the bar does not count. */
export const portionsLeft = (goods: Goods, portion: Drawn): number =>
  Math.min(...yieldsOf(goods, portion).map((left) => left ?? 0));

/** The lines that, taken together, ask for more than is left. */
export function shortOf<Line extends Draw>(goods: Goods, lines: readonly Line[]): Line[] {
  const after = takeStock(goods, lines);
  return lines.filter((line) => yieldsOf(after, line).some((left) => left === null || left < 0));
}

/** Whether these lines, once returned, are all that is left of something: so it had run out, and may not exist. */
export function isAllThatIsLeft(goods: Goods, lines: readonly Draw[]): boolean {
  const without = takeStock(goods, lines);
  return lines.some((line) => {
    const before = yieldsOf(without, line);
    return yieldsOf(goods, line).some((left, count) => left && (before[count] ?? 0) < 1);
  });
}
