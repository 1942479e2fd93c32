import { businessDayOf } from '../../../domain/bar/businessDay';
import type { Notice } from '../../../domain/notices/records';
import { refuse } from '../../../domain/refusal';
import { readSettings } from '../bar/settings';
import { atomic } from '../core/handler';
import { announceNotice } from './announce';
import { registerDevice, withdrawDevice } from './devices';
import { attendance, eraseEvent, eventGuests, placesTaken, setComing, tellOfChange } from './events';

export const noticeHandlers = {
  publishNotice: atomic('publishNotice', async ({ event = null, quiet, ...input }, context) => {
    const { tx, services, now } = context;
    const [earlier, taken, settings] = await Promise.all([
      tx.get('notices', input.id),
      placesTaken(tx, input.id),
      readSettings(tx),
    ]);
    if (earlier?.withdrawn) return null;
    if (taken > (event ? (event.places ?? Infinity) : 0)) refuse('places_taken', { taken });
    if (event && event.date !== earlier?.event?.date && event.date < businessDayOf(now, settings))
      refuse('event_in_past');
    const notice: Notice = { publishedAt: now, withdrawn: false, ...earlier, ...input, event };
    tx.set('notices', notice.id, notice);
    if (earlier && event) await tellOfChange(earlier, event.date, context);
    if (!quiet) announceNotice(tx, services, notice);
    return null;
  }),

  withdrawNotice: atomic('withdrawNotice', async ({ id }, context) => {
    const { tx } = context;
    const notice = (await tx.get('notices', id)) ?? refuse('not_found');
    if (notice.withdrawn) return null;
    await tellOfChange(notice, null, context);
    tx.set('notices', id, { id, withdrawn: true });
    await eraseEvent(tx, id);
    return null;
  }),

  attendance,
  setComing,
  eventGuests,
  registerDevice,
  withdrawDevice,
};
