import { isMember } from '../../../domain/account/records';
import { businessDayOf } from '../../../domain/bar/businessDay';
import { MAX_PLACES } from '../../../domain/notices/operations';
import { placesAtEvent } from '../../../domain/notices/queries';
import type { EventChange, EventPlace, Notice } from '../../../domain/notices/records';
import { refuse } from '../../../domain/refusal';
import type { PlainDate } from '../../../domain/time';
import { readSettings } from '../bar/settings';
import { atomic, procedure } from '../core/handler';
import type { Reader, Transaction } from '../database';
import type { Context } from '../orders/transitions';
import { announceEventChange } from './announce';

export const placesTaken = async (reader: Reader, noticeId: string): Promise<number> =>
  (await reader.get('eventCounts', noticeId))?.taken ?? 0;

const placeIdOf = (noticeId: string, userId: string): string => `${noticeId}_${userId}`;

async function readAttendance(reader: Reader, noticeId: string, userId: string) {
  const [taken, place] = await Promise.all([
    placesTaken(reader, noticeId),
    reader.get('eventPlaces', placeIdOf(noticeId, userId)),
  ]);
  return { taken, coming: place !== undefined };
}

export const attendance = procedure('attendance', ({ noticeId }, { db, caller }) =>
  readAttendance(db, noticeId, caller.userId),
);

export const setComing = atomic(
  'setComing',
  async ({ noticeId, coming }, { tx, caller: { userId }, now }) => {
    const [notice, before, settings] = await Promise.all([
      tx.get('notices', noticeId),
      readAttendance(tx, noticeId, userId),
      readSettings(tx),
    ]);
    if (!notice || notice.withdrawn || !notice.event) refuse('not_found');
    if (coming === before.coming) return before;
    if (notice.event.date < businessDayOf(now, settings)) refuse('event_over');
    if (coming && before.taken >= (notice.event.places ?? MAX_PLACES)) refuse('event_full');

    const id = placeIdOf(noticeId, userId);
    const taken = before.taken + (coming ? 1 : -1);
    tx.set('eventCounts', noticeId, { taken });
    if (coming) tx.set('eventPlaces', id, { id, noticeId, userId, takenAt: now });
    else tx.delete('eventPlaces', id);
    return { taken, coming };
  },
);

export const eventGuests = procedure('eventGuests', async ({ noticeId }, { db }) => {
  const places = await db.list(placesAtEvent({ noticeId }));
  return Promise.all(
    places
      .sort((a, b) => a.takenAt - b.takenAt)
      .map(async ({ userId, takenAt }) => ({
        name: (await db.get('users', userId))?.displayName ?? '',
        takenAt,
      })),
  );
});

export async function freePlace(tx: Transaction, { noticeId }: EventPlace): Promise<void> {
  tx.set('eventCounts', noticeId, { taken: (await placesTaken(tx, noticeId)) - 1 });
}

/** Tells those who were coming that it has moved, or with no new day that it is called off, unless it is over. */
export async function tellOfChange(
  { id, titleJa, titleEn, event }: Notice,
  newDate: PlainDate | null,
  { tx, services, now }: Context,
): Promise<void> {
  if (!event || event.date === newDate) return;
  const today = businessDayOf(now, await readSettings(tx));
  if (event.date < today) return;
  const places = await tx.list(placesAtEvent({ noticeId: id }));
  const guests = (await Promise.all(places.map(({ userId }) => tx.get('users', userId)))).filter(isMember);
  const kind = newDate ? 'moved' : 'calledOff';
  const change: EventChange = { id, titleJa, titleEn, kind, date: newDate ?? event.date };
  for (const guest of guests) {
    const others = (guest.eventChanges ?? []).filter((other) => other.id !== id && other.date >= today);
    tx.set('users', guest.id, { ...guest, eventChanges: [...others, change] });
  }
  announceEventChange(tx, services, change, guests);
}

export async function eraseEvent(tx: Transaction, noticeId: string): Promise<void> {
  for (const { id } of await tx.list(placesAtEvent({ noticeId }))) tx.delete('eventPlaces', id);
  tx.delete('eventCounts', noticeId);
}
