import type { SakeMerge } from '../../../domain/catalogue/merge';
import { CURRENT } from '../../../domain/collections';
import { mergedInWare, mergedOffer } from '../../../domain/menu/merge';
import { emptyOffer, MAX_SERVING_SIZES } from '../../../domain/menu/offers';
import { refuse } from '../../../domain/refusal';
import type { Transaction } from '../database';
import { readMenu, readOffer, writeOffers } from './offers';

/** Moves a duplicate's sizes, stock and places in flights to the sake that is kept. */
export async function mergeInMenu(tx: Transaction, merge: SakeMerge, addsStock: boolean): Promise<void> {
  const { keptId, duplicateId } = merge;
  const [menu, kept = emptyOffer(keptId), duplicate = emptyOffer(duplicateId)] = await Promise.all([
    readMenu(tx),
    readOffer(tx, keptId),
    readOffer(tx, duplicateId),
  ]);
  const offer = mergedOffer(kept, duplicate, addsStock);
  if (offer.items.length > MAX_SERVING_SIZES) refuse('too_many_sizes', { limit: MAX_SERVING_SIZES });
  // It would lose a pour and keep its price.
  const poursBoth = (sakeIds: string[]) => sakeIds.includes(keptId) && sakeIds.includes(duplicateId);
  if (menu.wares.some((ware) => ware.kind === 'flight' && poursBoth(ware.sakeIds)))
    refuse('merge_in_one_flight');

  tx.set('menu', CURRENT, { ...menu, wares: menu.wares.map((ware) => mergedInWare(ware, merge)) });
  await writeOffers(tx, [offer, emptyOffer(duplicateId)]);
}
