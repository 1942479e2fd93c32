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

/** A visit ends at the next closing time, or at the cut-off if no closing comes first. */
export function visitEndFor(now: Instant, settings: Pick<BarSettings, 'dayCutOff' | 'weeklyHours'>): Instant {
  const cutOff = japanInstant(addDays(businessDayOf(now, settings), 1), settings.dayCutOff);
  const closings = [-1, 0, 1].flatMap((offset) => {
    const date = addDays(japanDate(now), offset);
    const hours = settings.weeklyHours[weekdayOf(date)];
    if (!hours) return [];
    return japanInstant(hours.closes <= hours.opens ? addDays(date, 1) : date, hours.closes);
  });
  return Math.min(cutOff, ...closings.filter((closing) => closing > now));
}
