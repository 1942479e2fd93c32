import { scanEntry } from '../../../domain/journal/scanEntry';
import { refuse } from '../../../domain/refusal';
import { isActive } from '../../../domain/visits/records';
import { readSettings } from '../bar/settings';
import { atomic } from '../core/handler';

export const logScan = atomic('logScan', async ({ sakeId }, { tx, caller, now }) => {
  const [sake, visit, settings] = await Promise.all([
    tx.get('sakes', sakeId),
    tx.get('visits', caller.userId),
    readSettings(tx),
  ]);
  if (!sake) refuse('not_found');
  if (!visit || !isActive(visit, now)) return null;

  const entry = scanEntry(visit, sakeId, now, settings);
  if (!(await tx.get('history', entry.id))) tx.set('history', entry.id, entry);
  return null;
});
