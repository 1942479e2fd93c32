import { rescored } from '../../../domain/journal/ratings';
import type { Rating } from '../../../domain/journal/records';
import type { Transaction } from '../database';

/** Carries one rating's change into its sake's average, in the same commit and without reading any other rating. */
export async function rescore(
  tx: Transaction,
  sakeId: string,
  { before, after }: { before?: Rating; after?: Rating },
): Promise<void> {
  const sake = await tx.get('sakes', sakeId);
  if (!sake) return;
  const scores = (await tx.get('scores', sake.packId))?.sakes;
  tx.set('scores', sake.packId, {
    sakes: { ...scores, [sakeId]: rescored(scores?.[sakeId], before, after) },
  });
}
