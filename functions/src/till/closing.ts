import { businessDayOf } from '../../../domain/bar/businessDay';
import { CURRENT } from '../../../domain/collections';
import { refuse } from '../../../domain/refusal';
import { tillEntriesOfDay } from '../../../domain/till/queries';
import { addDays } from '../../../domain/time';
import { readSettings } from '../bar/settings';
import { confirmedRole } from '../core/access';
import { atomic } from '../core/handler';
import { freezeDay, readTill, refuseAsDone, signedStamp } from './books';

/** Whoever counted the drawer, or an admin, may count it again. Every count is kept, and the figures stay. */
export const closeDay = atomic(
  'closeDay',
  async ({ businessDay, cashExpectedJpy, ...count }, { tx, caller, now }) => {
    const [settings, role, stamp] = await Promise.all([
      readSettings(tx),
      confirmedRole(tx, caller),
      signedStamp(tx, { caller, now }),
    ]);
    if (businessDay > businessDayOf(now, settings)) refuse('invalid_input');
    const summary = await freezeDay(tx, businessDay, now);
    if (summary.report.cashExpectedJpy !== cashExpectedJpy) refuse('cash_changed');

    const last = summary.counts.at(-1);
    if (last && last.by !== stamp.by && role !== 'admin') await refuseAsDone(tx, 'already_closed', last);
    const { floatJpy, countedJpy, note } = count;
    if (last?.floatJpy === floatJpy && last.countedJpy === countedJpy && last.note === note) return null;
    const counts = [...summary.counts, { ...stamp, businessDay, ...count }];
    tx.set('daySummaries', businessDay, { ...summary, counts });
    tx.set('till', CURRENT, { ...(await readTill(tx)), floatJpy });
    return null;
  },
);

/** For a day closed too early: only before its cut-off, and before any money has counted on the next. */
export const reopenDay = atomic('reopenDay', async ({ businessDay }, { tx, now }) => {
  const [summary, till, settings] = await Promise.all([
    tx.get('daySummaries', businessDay),
    readTill(tx),
    readSettings(tx),
  ]);
  if (!summary) return null;
  if (businessDay !== businessDayOf(now, settings)) refuse('too_late_to_reopen');
  const later = await tx.list(tillEntriesOfDay({ businessDay: addDays(businessDay, 1) }));
  if (later.length > 0) refuse('too_late_to_reopen');
  tx.delete('daySummaries', businessDay);
  tx.set('till', CURRENT, { ...till, frozenThrough: addDays(businessDay, -1) });
  return null;
});
