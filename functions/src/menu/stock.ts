import type { Offer } from '../../../domain/menu/records';
import { editStock, switchStockUnit } from '../../../domain/menu/stock';
import { refuse } from '../../../domain/refusal';
import { atomic } from '../core/handler';
import type { Transaction } from '../database';
import { readOffer, writeOffers } from './offers';

async function editOnce(
  tx: Transaction,
  { editId, sakeId }: { editId: string; sakeId: string },
  edit: (offer: Offer) => Offer,
): Promise<null> {
  const [applied, offer] = await Promise.all([tx.get('stockEdits', editId), readOffer(tx, sakeId)]);
  if (applied) return null;
  await writeOffers(tx, [edit(offer ?? refuse('not_found'))]);
  tx.set('stockEdits', editId, { sakeId });
  return null;
}

export const adjustStock = atomic('adjustStock', (input, { tx }) =>
  editOnce(tx, input, (offer) => editStock(offer, input)),
);

export const setStockUnit = atomic('setStockUnit', (input, { tx }) =>
  editOnce(tx, input, (offer) => switchStockUnit(offer, input.stockMl, input.expectedMl)),
);

export const openBottle = atomic('openBottle', (input, { tx, now }) =>
  editOnce(tx, input, (offer) => ({ ...offer, openedAt: now })),
);
