import { string } from 'yup';
import type { Refusal } from '../refusal';
import { typed } from '../schema';
import { toHalfWidth } from '../text';
import { HOUR, MINUTE, type Instant } from '../time';
import type { CheckInLock, Passcode } from './records';

const MAX_FAILURES = 5;
const LOCK_MS = 5 * MINUTE;
const FAILURE_LIFETIME = HOUR;

export const sixDigits = () =>
  string()
    .transform(typed((code) => code.replace(/\s/g, '')))
    .required('visits.problems.sixDigits')
    .test({
      message: 'visits.problems.sixDigits',
      skipAbsent: true,
      test: (code) => /^[0-9０-９]{6}$/.test(code),
    });

export const admits = (passcode: Passcode | undefined, code: string, now: Instant): boolean =>
  passcode?.code === toHalfWidth(code) && passcode.validFrom <= now && now < passcode.validTo;

export const isLocked = ({ lockedUntil }: CheckInLock, now: Instant): boolean =>
  lockedUntil !== null && now < lockedUntil;

/** The count starts afresh once a lock has run out, or an hour has passed with no wrong code. */
export function afterFailure(lock: CheckInLock | undefined, now: Instant): CheckInLock {
  const counting = lock?.lockedUntil === null && now - lock.lastFailedAt < FAILURE_LIFETIME;
  const failures = (counting ? lock.failures : 0) + 1;
  return { failures, lastFailedAt: now, lockedUntil: failures < MAX_FAILURES ? null : now + LOCK_MS };
}

export const refusalUnder = ({ failures, lockedUntil }: CheckInLock): Refusal =>
  lockedUntil === null
    ? { code: 'passcode_invalid', details: { triesLeft: MAX_FAILURES - failures } }
    : { code: 'check_in_locked', details: { lockedUntil } };
