import { DEVICE_PLATFORMS } from '../account/records';
import { returns, type OperationTable } from '../operation';
import { choice, flag, id, shape, text, textOr, typedDate, whole } from '../schema';
import type { Instant } from '../time';

export type NoticeRefusal = 'event_full' | 'event_over' | 'event_in_past' | 'places_taken';

export const MAX_PLACES = 500;

interface Attendance {
  taken: number;
  /** Whether the caller holds a place. */
  coming: boolean;
}

const EITHER_LANGUAGE = 'notices.problems.eitherLanguage';

export const noticeForm = shape({
  titleJa: textOr('titleEn', 60, EITHER_LANGUAGE),
  titleEn: text(0, 60),
  bodyJa: textOr('bodyEn', 1000, EITHER_LANGUAGE),
  bodyEn: text(0, 1000),
  event: shape({ date: typedDate(), places: whole(1, MAX_PLACES).nullable() })
    .nullable()
    .default(undefined)
    .optional(),
});

export const noticeOperations = {
  /** With the id of one that is up, it replaces that one. `quiet` tells an edit from a retry, which notifies again. */
  publishNotice: {
    access: 'staff',
    input: noticeForm.shape({ id: id(), quiet: flag().optional() }),
    result: returns(),
    endpoint: 'imports',
  },
  withdrawNotice: { access: 'staff', input: shape({ id: id() }), result: returns() },
  attendance: { access: 'guest', input: shape({ noticeId: id() }), result: returns<Attendance>() },
  setComing: {
    access: 'guest',
    input: shape({ noticeId: id(), coming: flag() }),
    result: returns<Attendance>(),
  },
  eventGuests: {
    access: 'staff',
    input: shape({ noticeId: id() }),
    result: returns<{ name: string; takenAt: Instant }[]>(),
  },
  registerDevice: {
    access: 'guest',
    input: shape({ deviceId: id(), channelId: text(1, 1024), platform: choice(DEVICE_PLATFORMS) }),
    result: returns(),
  },
  /** A phone may learn that it is signed out only once it is. Its random id, which nobody else can read, is the proof. */
  withdrawDevice: { access: 'anyone', input: shape({ userId: id(), deviceId: id() }), result: returns() },
} satisfies OperationTable;
