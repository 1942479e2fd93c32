import {
  addDays,
  japanDate,
  japanInstant,
  japanTime,
  weekdayOf,
  type ClockTime,
  type Instant,
  type PlainDate,
} from '../time';
import type { BarSettings, OpeningHours } from './records';

type Hours = Pick<BarSettings, 'dayCutOff' | 'weeklyHours'>;

const NOON = '12:00';
/** For a bar that has set no hours. */
const USUAL_OPENING = '18:00';

function lastCutOffDate(instant: Instant, { dayCutOff }: Hours): PlainDate {
  const date = japanDate(instant);
  return japanTime(instant) < dayCutOff ? addDays(date, -1) : date;
}

function cutsOffBeforeMidnight({ dayCutOff, weeklyHours }: Hours): boolean {
  if (dayCutOff < NOON) return false;
  const openings = weeklyHours.flatMap((hours) => hours?.opens ?? []);
  return dayCutOff > (openings.sort().at(-1) ?? USUAL_OPENING);
}

/** A day is named for its evening, so one that begins late on 30 April is 1 May. */
export function businessDayOf(instant: Instant, settings: Hours): PlainDate {
  const began = lastCutOffDate(instant, settings);
  return cutsOffBeforeMidnight(settings) ? addDays(began, 1) : began;
}

/** The times of opening and closing are themselves outside. */
export const isWithin = (time: ClockTime, { opens, closes }: OpeningHours): boolean =>
  opens < closes ? opens < time && time < closes : opens < time || time < closes;

/** The closing times of the hours that begin yesterday, today and tomorrow. */
export const closingsAround = (now: Instant, { weeklyHours }: Pick<BarSettings, 'weeklyHours'>): Instant[] =>
  [-1, 0, 1].flatMap((offset) => {
    const date = addDays(japanDate(now), offset);
    const hours = weeklyHours[weekdayOf(date)];
    if (!hours) return [];
    return japanInstant(hours.closes <= hours.opens ? addDays(date, 1) : date, hours.closes);
  });

/** A visit ends at the next closing time, or at the cut-off if no closing comes first. */
export function visitEndFor(now: Instant, settings: Hours): Instant {
  const cutOff = japanInstant(addDays(lastCutOffDate(now, settings), 1), settings.dayCutOff);
  return Math.min(cutOff, ...closingsAround(now, settings).filter((closing) => closing > now));
}
