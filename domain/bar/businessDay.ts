import {
  addDays,
  japanDate,
  japanInstant,
  japanTime,
  weekdayOf,
  type Instant,
  type PlainDate,
} from '../time';
import type { BarSettings } from './records';

export function businessDayOf(instant: Instant, { dayCutOff }: Pick<BarSettings, 'dayCutOff'>): PlainDate {
  const date = japanDate(instant);
  return japanTime(instant) < dayCutOff ? addDays(date, -1) : date;
}

/** The closing times of the hours that begin yesterday, today and tomorrow. */
export const closingsAround = (now: Instant, { weeklyHours }: Pick<BarSettings, 'weeklyHours'>): Instant[] =>
  [-1, 0, 1].flatMap((offset) => {
    const date = addDays(japanDate(now), offset);
    const hours = weeklyHours[weekdayOf(date)];
    if (!hours) return [];
    return japanInstant(hours.closes <= hours.opens ? addDays(date, 1) : date, hours.closes);
  });

/** A visit ends at the next closing time, or at the cut-off if no closing comes first. */
export function visitEndFor(now: Instant, settings: Pick<BarSettings, 'dayCutOff' | 'weeklyHours'>): Instant {
  const cutOff = japanInstant(addDays(businessDayOf(now, settings), 1), settings.dayCutOff);
  return Math.min(cutOff, ...closingsAround(now, settings).filter((closing) => closing > now));
}
