import { scanEntry } from '../../../domain/journal/scanEntry';
import { refuse } from '../../../domain/refusal';
import { readSettings } from '../bar/settings';
import { atomic } from '../core/handler';

export const logScan = atomic('logScan', async ({ sakeId, scannedAt }, { tx, caller, now }) => {
  const [sake, visit, settings] = await Promise.all([
    tx.get('sakes', sakeId),
    tx.get('visits', caller.userId),
    readSettings(tx),
  ]);
  if (!sake) refuse('not_found');
  // A scan made with no signal may arrive only after its visit has ended.
  const at = Math.min(scannedAt ?? now, now);
  if (!visit || at >= visit.endsAt) return null;

  const entry = scanEntry(visit, sakeId, Math.max(at, visit.checkedInAt), settings);
  if (!(await tx.get('history', entry.id))) tx.set('history', entry.id, entry);
  return null;
});
