import type { SakeMerge } from '../catalogue/merge';
import { sumOf } from '../numbers';
import type { Offer, Ware } from './records';
import { millilitresOf, withStock } from './stock';

/**
 * The kept sake's prices stand, and it gains the sizes that only the duplicate has. Without `addsStock`, both were
 * counting the same bottles, so the duplicate's stock counts only where the kept sake has no figure.
 */
export function mergedOffer(kept: Offer, duplicate: Offer, addsStock: boolean): Offer {
  const sized = ({ items }: Offer, ml: number) => items.find(({ servingMl }) => servingMl === ml);
  const own = kept.items.map((item) => {
    const more = (addsStock && sized(duplicate, item.servingMl)?.stockServings) || 0;
    return { ...item, stockServings: item.stockServings + more };
  });
  // Sizes that shared a bottle each described all of it.
  const gained = duplicate.items
    .filter(({ servingMl }) => !sized(kept, servingMl))
    .map((item) => ({
      ...item,
      sakeId: kept.sakeId,
      ...(duplicate.stockMl !== null && { stockServings: 0 }),
    }));
  const lead = own.length > 0 ? kept : duplicate;
  const merged = {
    ...lead,
    sakeId: kept.sakeId,
    onMenu: kept.onMenu || duplicate.onMenu,
    items: [...own, ...gained].sort((a, b) => a.servingMl - b.servingMl),
  };

  const counted = addsStock ? [kept, duplicate] : [lead];
  if (counted.every(({ stockMl }) => stockMl === null)) return merged;
  return withStock(merged, null, sumOf(counted, millilitresOf));
}

export function mergedInWare(ware: Ware, { keptId, duplicateId }: SakeMerge): Ware {
  if (ware.kind !== 'flight') return ware;
  const moved = (ids: string[]) => [...new Set(ids.map((id) => (id === duplicateId ? keptId : id)))];
  return { ...ware, sakeIds: moved(ware.sakeIds), excludedIds: moved(ware.excludedIds) };
}
