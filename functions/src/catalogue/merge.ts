import { mergedSake, type SakeMerge } from '../../../domain/catalogue/merge';
import { sakesMergedInto } from '../../../domain/catalogue/queries';
import { refuse } from '../../../domain/refusal';
import { procedure } from '../core/handler';
import type { Transaction } from '../database';
import { mergeInJournal } from '../journal/merge';
import { mergeInMenu } from '../menu/merge';
import { checkNoneUnserved } from '../orders/merge';
import { saveToCatalogue } from './packs';

async function readPair(tx: Transaction, { keptId, duplicateId }: SakeMerge) {
  const [kept, duplicate] = await Promise.all([tx.get('sakes', keptId), tx.get('sakes', duplicateId)]);
  if (!kept || !duplicate || kept.mergedInto || (duplicate.mergedInto ?? keptId) !== keptId)
    refuse('not_found');
  return { kept, duplicate };
}

/** The duplicate stays in staff's lists until all that it had has moved, so an interrupted merge can be run again. */
export const mergeSakes = procedure('mergeSakes', async ({ addsStock, ...merge }, { db, now }) => {
  if (merge.keptId === merge.duplicateId) refuse('invalid_input');
  await db.atomically(async (tx) => {
    const [{ kept, duplicate }] = await Promise.all([readPair(tx, merge), checkNoneUnserved(tx, merge)]);
    await mergeInMenu(tx, merge, addsStock);
    const withdrawn = { ...duplicate, archived: true, photoId: kept.photoId && duplicate.photoId };
    await saveToCatalogue(tx, { sakes: [mergedSake(kept, duplicate), withdrawn] });
  });
  await mergeInJournal(db, merge, now);

  await db.atomically(async (tx) => {
    const [{ duplicate }, earlier] = await Promise.all([
      readPair(tx, merge),
      tx.list(sakesMergedInto({ mergedInto: merge.duplicateId })),
    ]);
    const sakes = [duplicate, ...earlier].map((sake) => ({
      ...sake,
      archived: true,
      mergedInto: merge.keptId,
    }));
    await saveToCatalogue(tx, { sakes });
  });
  // A guest may have rated it meanwhile.
  await mergeInJournal(db, merge, now);
  return null;
});
