import { refuse } from '../refusal';
import { japanDate, type Instant, type PlainDate } from '../time';

const DRINKING_AGE = 20;

const yearOf = (date: PlainDate): number => Number(date.slice(0, 4));
const monthAndDayOf = (date: PlainDate): string => date.slice(5);

/** By Japan's date. In a year with no 29 February, 1 March is the first day that is not before it. */
export function isOfAge(birthDate: PlainDate, now: Instant): boolean {
  const today = japanDate(now);
  const birthdayToCome = monthAndDayOf(today) < monthAndDayOf(birthDate);
  return yearOf(today) - yearOf(birthDate) - (birthdayToCome ? 1 : 0) >= DRINKING_AGE;
}

/** A date still to come is a slip of the finger, and says nothing about anyone's age. */
export function ageRefusalOf(birthDate: PlainDate, now: Instant): 'born_in_future' | 'under_age' | null {
  if (birthDate > japanDate(now)) return 'born_in_future';
  return isOfAge(birthDate, now) ? null : 'under_age';
}

export function checkAge(birthDate: PlainDate, now: Instant): void {
  const code = ageRefusalOf(birthDate, now);
  if (code) refuse(code);
}
