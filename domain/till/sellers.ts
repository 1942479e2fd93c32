import { groupsOf } from '../lists';
import type { Pour } from '../menu/portions';
import { sumOf } from '../numbers';
import type { Order, OrderLine } from '../orders/records';
import { totalsOf } from '../orders/totals';

/** What was sold of one sake by the glass, in all its sizes, or of one ware. */
export interface Seller extends Pick<OrderLine, 'sakeId' | 'nameSnapshot'> {
  id: string;
  servings: number;
  ml: number;
  /** Before tax, which belongs to whole orders. */
  subtotalJpy: number;
}

/** What was drawn from one size of a sake, by the glass or in flights. */
export interface Poured extends Omit<Pour, 'servingMl'> {
  servings: number;
  ml: number;
}

const addedUp = (items: readonly Pick<Poured, 'servings' | 'ml'>[]) => ({
  servings: sumOf(items, (item) => item.servings),
  ml: sumOf(items, (item) => item.ml),
});

/** One row for each thing sold, the best first. */
export const ranked = (sales: readonly Seller[]): Seller[] =>
  groupsOf(sales, (sale) => sale.id)
    .map((same) => ({ ...same[0], ...addedUp(same), subtotalJpy: sumOf(same, (sale) => sale.subtotalJpy) }))
    .sort((a, b) => b.servings - a.servings || b.subtotalJpy - a.subtotalJpy);

/** Nobody chooses the cover, so it is no seller. Each goes by its latest name. */
export const sellersOf = (orders: readonly Order[]): Seller[] =>
  ranked(
    [...orders]
      .sort((a, b) => b.createdAt - a.createdAt)
      .flatMap((order) =>
        order.lines
          .filter((line) => line.kind !== 'cover')
          .map((line) => ({
            id: line.sakeId ?? line.menuItemId,
            sakeId: line.sakeId,
            nameSnapshot: line.nameSnapshot,
            servings: line.qty,
            ml: line.qty * sumOf(line.pours, (pour) => pour.servingMl),
            subtotalJpy: totalsOf([line], { ...order, discountJpy: 0 }).subtotalJpy,
          })),
      ),
  );

export function pouredOf(orders: readonly Order[]): Poured[] {
  const pours = orders
    .flatMap((order) => order.lines)
    .flatMap(({ qty, pours }) =>
      pours.map(({ sakeId, menuItemId, servingMl }) => ({
        sakeId,
        menuItemId,
        servings: qty,
        ml: qty * servingMl,
      })),
    );
  return groupsOf(pours, (pour) => `${pour.sakeId}/${pour.menuItemId}`).map((same) => ({
    ...same[0],
    ...addedUp(same),
  }));
}
