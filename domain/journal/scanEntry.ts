import { businessDayOf } from '../bar/businessDay';
import type { BarSettings } from '../bar/records';
import type { Instant } from '../time';
import type { Visit } from '../visits/records';
import type { HistoryEntry } from './records';

/** Its id follows from the visit and the sake, so a bottle is logged once however often it is scanned. */
export const scanEntry = (
  visit: Visit,
  sakeId: string,
  now: Instant,
  settings: BarSettings,
): HistoryEntry => ({
  id: `scanned_${visit.id}_${sakeId}`,
  userId: visit.holderId,
  sakeId,
  type: 'scanned',
  orderLineId: null,
  serving: null,
  businessDay: businessDayOf(now, settings),
  at: now,
});
