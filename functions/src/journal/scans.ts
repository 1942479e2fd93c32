import { businessDayOf } from '../../../domain/bar/businessDay';
import { refuse } from '../../../domain/refusal';
import { isActive } from '../../../domain/visits/records';
import { readSettings } from '../bar/settings';
import { atomic } from '../core/handler';

export const logScan = atomic('logScan', async ({ sakeId }, { tx, caller: { userId }, now }) => {
  const [sake, visit, settings] = await Promise.all([
    tx.get('sakes', sakeId),
    tx.get('visits', userId),
    readSettings(tx),
  ]);
  if (!sake) refuse('not_found');
  if (!visit || !isActive(visit, now)) return null;

  const id = `scanned_${visit.id}_${sakeId}`;
  if (await tx.get('history', id)) return null;
  tx.set('history', id, {
    id,
    userId,
    sakeId,
    type: 'scanned',
    orderLineId: null,
    serving: null,
    businessDay: businessDayOf(now, settings),
    at: now,
  });
  return null;
});
