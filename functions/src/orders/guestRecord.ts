import { atomic } from '../core/handler';
import { recentJournal } from '../journal/pages';
import { readRunningVisit } from '../visits/tabs';

const LAST_GLASSES = 12;

/** Only for someone whom the staff are serving now, and only what the bar itself poured. */
export const guestRecord = atomic('guestRecord', async ({ holderId }, { tx, now }) => {
  const [, { progress, entries }] = await Promise.all([
    readRunningVisit(tx, holderId, now),
    recentJournal(tx, holderId),
  ]);
  const glasses = Object.values(entries)
    .filter(({ type }) => type === 'served')
    .sort((a, b) => b.at - a.at)
    .slice(0, LAST_GLASSES)
    .map(({ id, sakeId, businessDay }) => ({ id, sakeId, businessDay }));
  return { visits: progress.visitDays, glasses };
});
