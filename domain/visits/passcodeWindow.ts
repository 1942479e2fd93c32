import type { InferType } from 'yup';
import { visitEndFor } from '../bar/businessDay';
import { typedTime } from '../bar/forms';
import type { BarSettings } from '../bar/records';
import { shape } from '../schema';
import { DAY, japanDate, japanInstant, MINUTE, type ClockTime, type Instant } from '../time';
import { sixDigits } from './passcode';
import type { Passcode } from './records';

/** With no `from` the window starts at once, and with no `until` it lasts until closing. */
export const passcodeHours = shape({ from: typedTime().nullable(), until: typedTime().nullable() });
export const passcodeForm = shape({ code: sixDigits(), hours: passcodeHours });

export type PasscodeWindow = Pick<Passcode, 'validFrom' | 'validTo'>;

function nextTimeOf(time: ClockTime, after: Instant): Instant {
  const sameDay = japanInstant(japanDate(after), time);
  return sameDay > after ? sameDay : sameDay + DAY;
}

/** The window with these hours that is running now, or else the next one: "from 18:00", set at 18:05, means tonight. */
export function windowOf(
  { from, until }: InferType<typeof passcodeHours>,
  settings: BarSettings,
  now: Instant,
): PasscodeWindow {
  const startingAt = (validFrom: Instant) => ({
    validFrom,
    validTo: until === null ? visitEndFor(validFrom, settings) : nextTimeOf(until, validFrom),
  });
  // A minute early, so that a phone whose clock runs a little fast still sets a code that works at once.
  if (from === null) return { ...startingAt(now), validFrom: now - MINUTE };
  const latest = startingAt(nextTimeOf(from, now) - DAY);
  return latest.validTo > now ? latest : startingAt(nextTimeOf(from, now));
}

export function passcodeStateOf({ validFrom, validTo }: PasscodeWindow, now: Instant) {
  if (now >= validTo) return 'expired';
  return now < validFrom ? 'upcoming' : 'valid';
}
