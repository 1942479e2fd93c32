import { scanEntry } from '../../../domain/journal/scanEntry';
import { refuse } from '../../../domain/refusal';
import { readSettings } from '../bar/settings';
import { atomic } from '../core/handler';
import { openJournal, recentJournal } from './pages';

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
  const [recent, { page, savePage }] = await Promise.all([
    recentJournal(tx, caller.userId),
    openJournal(tx, caller.userId, now),
  ]);
  if (!(entry.id in recent.entries)) savePage({ entries: { ...page.entries, [entry.id]: entry } });
  return null;
});
