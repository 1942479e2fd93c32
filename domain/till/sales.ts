import { currentIdOf } from '../catalogue/merge';
import { latinName } from '../catalogue/names';
import type { Sake } from '../catalogue/records';
import { groupsOf } from '../lists';
import { flightPour, type Goods } from '../menu/portions';
import { millilitresOf } from '../menu/stock';
import { waresLeft } from '../menu/wares';
import { sumOf } from '../numbers';
import { grandTotalOf } from '../orders/tab';
import { japanDate, type ClockTime } from '../time';
import type { DayReport } from './report';
import { ranked, type Poured, type Seller } from './sellers';

export const SALES_PERIODS = [7, 30] as const;

export type SalesDay = Pick<DayReport, 'businessDay' | 'net' | 'byHour' | 'sellers' | 'poured'>;

/** A day is frozen with the sakes as they were, so one that has since been merged counts towards the one that was kept. */
export function afterMerges(day: SalesDay, sakes: Readonly<Record<string, Sake>>): SalesDay {
  const sellers = day.sellers.map((seller) => {
    const kept = sakes[sakes[seller.id]?.mergedInto ?? ''];
    if (!kept) return seller;
    return {
      ...seller,
      id: kept.id,
      sakeId: kept.id,
      nameSnapshot: { nameJa: kept.nameJa, nameEn: latinName(kept) },
    };
  });
  return {
    ...day,
    sellers,
    poured: day.poured.map((pour) => ({ ...pour, sakeId: currentIdOf(sakes, pour.sakeId) })),
  };
}

export const tradingDays = (days: readonly SalesDay[]): number =>
  days.filter(({ byHour }) => byHour.length > 0).length;

export const sellersOver = (days: readonly SalesDay[]): Seller[] =>
  ranked([...days].reverse().flatMap((day) => day.sellers));

/** Every hour from the earliest sale to the latest, in the order of the bar's night. */
export function hoursOver(days: readonly SalesDay[], dayCutOff: ClockTime) {
  const sales = days.flatMap((day) => day.byHour);
  const night = Array.from({ length: 24 }, (_, offset) => {
    const hour = (Number(dayCutOff.slice(0, 2)) + offset) % 24;
    return { hour, totalJpy: grandTotalOf(sales.filter((sale) => sale.hour === hour)) };
  });
  const selling = night.map(({ totalJpy }) => totalJpy > 0);
  return night.slice(selling.indexOf(true), selling.lastIndexOf(true) + 1);
}

/** What is on sale, least sold first. A sake's pours in flights count, and one listed since has had no chance. */
export function slowestOf(days: readonly SalesDay[], { offers, wares }: Goods) {
  const sales = [
    ...days.flatMap((day) => day.poured).map(({ sakeId, servings }) => ({ id: sakeId, servings })),
    ...days.flatMap((day) => day.sellers).filter(({ sakeId }) => sakeId === null),
  ];
  const sold = new Map(
    groupsOf(sales, (sale) => sale.id).map((same) => [same[0].id, sumOf(same, (sale) => sale.servings)]),
  );
  const wareIds = wares
    .filter((ware) => ware.onMenu && ware.kind !== 'cover' && waresLeft({ offers, wares }, ware) > 0)
    .map(({ id }) => id);
  const lastDay = days.at(-1)?.businessDay ?? '';
  const listed = Object.values(offers).filter(
    (offer) => millilitresOf(offer) > 0 && japanDate(offer.listedAt ?? 0) <= lastDay,
  );
  return [...listed.map(({ sakeId }) => sakeId), ...wareIds]
    .map((id) => ({ id, servings: sold.get(id) ?? 0 }))
    .sort((a, b) => a.servings - b.servings);
}

interface Count {
  /** A sake's or a ware's. */
  id: string;
  /** Set when one size of a sake has a count of its own. */
  servingMl: number | null;
  unit: 'ml' | 'servings';
  left: number;
  used: number;
}

/** The counts that are being drawn on, by how many nights of trade each would last at this pace. */
export function runningOut(days: readonly SalesDay[], { offers, wares }: Goods) {
  const poured = new Map(
    groupsOf(
      days.flatMap((day) => day.poured),
      (pour) => pour.sakeId,
    ).map((same) => [same[0].sakeId, same]),
  );
  const ofSakes = Object.values(offers).flatMap(({ sakeId, stockMl, items }): Count[] => {
    const pours = poured.get(sakeId) ?? [];
    if (stockMl !== null) {
      return [
        { id: sakeId, servingMl: null, unit: 'ml', left: stockMl, used: sumOf(pours, (pour) => pour.ml) },
      ];
    }
    // A size that has been replaced or merged away lives on in the one that now holds its pours.
    const sizeOf = ({ menuItemId, ml, servings }: Poured) =>
      items.some(({ id }) => id === menuItemId)
        ? menuItemId
        : flightPour({ offers, wares }, { pourMl: ml / servings }, sakeId).menuItemId;
    return items.map(({ id, servingMl, stockServings: left }) => {
      const used = sumOf(pours, (pour) => (sizeOf(pour) === id ? pour.servings : 0));
      return { id: sakeId, servingMl, unit: 'servings', left, used };
    });
  });
  const sellers = sellersOver(days);
  const ofItems = wares.flatMap((ware): Count[] => {
    if (ware.kind !== 'item' || !ware.onMenu || ware.stock === null) return [];
    const used = sellers.find(({ id }) => id === ware.id)?.servings ?? 0;
    return [{ id: ware.id, servingMl: null, unit: 'servings', left: ware.stock, used }];
  });
  return [...ofSakes, ...ofItems]
    .filter(({ used }) => used > 0)
    .map((count) => ({ ...count, nights: (count.left * tradingDays(days)) / count.used }))
    .sort((a, b) => a.nights - b.nights);
}
