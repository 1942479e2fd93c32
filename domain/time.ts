/** Milliseconds since 1970. Records hold instants as numbers, so they are plain JSON everywhere. */
export type Instant = number;
/** A calendar date with no zone, `YYYY-MM-DD`. */
export type PlainDate = string;
/** A wall-clock time in Japan, `HH:MM`. */
export type ClockTime = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Japan is UTC+9 all year, so no time-zone database is needed.
const JAPAN_OFFSET = 9 * HOUR;

const inJapan = (instant: Instant): string => new Date(instant + JAPAN_OFFSET).toISOString();

export const japanDate = (instant: Instant): PlainDate => inJapan(instant).slice(0, 10);

export const japanTime = (instant: Instant): ClockTime => inJapan(instant).slice(11, 16);

export const japanInstant = (date: PlainDate, time: ClockTime = '00:00'): Instant =>
  Date.parse(`${date}T${time}:00Z`) - JAPAN_OFFSET;

export const addDays = (date: PlainDate, days: number): PlainDate =>
  japanDate(japanInstant(date) + days * DAY);

/** 0 is Sunday. */
export const weekdayOf = (date: PlainDate): number => new Date(`${date}T00:00:00Z`).getUTCDay();

export function isPlainDate(text: string): boolean {
  const instant = /^\d{4}-\d\d-\d\d$/.test(text) ? japanInstant(text) : NaN;
  return !Number.isNaN(instant) && japanDate(instant) === text;
}

export const isClockTime = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
