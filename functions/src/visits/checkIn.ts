import { randomUUID } from 'node:crypto';
import { isMember } from '../../../domain/account/records';
import { businessDayOf } from '../../../domain/bar/businessDay';
import { CURRENT } from '../../../domain/collections';
import type { InputOf, Outcome } from '../../../domain/operations';
import { refuse, Refused } from '../../../domain/refusal';
import { toHalfWidth } from '../../../domain/text';
import type { Instant } from '../../../domain/time';
import { coversOnArrival } from '../../../domain/visits/covers';
import { startVisit } from '../../../domain/visits/lifecycle';
import { admits, afterFailure, isLocked, refusalUnder } from '../../../domain/visits/passcode';
import { isActive, type Visit } from '../../../domain/visits/records';
import { readSettings } from '../bar/settings';
import { atomic, type HandlerTable } from '../core/handler';
import type { Transaction } from '../database';
import { recordVisit } from '../journal/progress';
import { readMenu } from '../menu/offers';

/** There is one passcode, so a new one ends the old at once, even if its own window starts later. */
export const setPasscode = atomic('setPasscode', ({ passcodeId, code, ...window }, { tx, caller, now }) => {
  if (window.validTo <= Math.max(window.validFrom, now)) refuse('passcode_window');
  tx.set('passcode', CURRENT, {
    ...window,
    id: passcodeId,
    code: toHalfWidth(code),
    createdBy: caller.userId,
  });
  return null;
});

async function tryCode(
  tx: Transaction,
  userId: string,
  { code, seat: wanted }: InputOf<'checkIn'>,
  now: Instant,
): Promise<Outcome<Visit>> {
  const [user, passcode, lock, current, settings, menu] = await Promise.all([
    tx.get('users', userId),
    tx.get('passcode', CURRENT),
    tx.get('checkInLocks', userId),
    tx.get('visits', userId),
    readSettings(tx),
    readMenu(tx),
  ]);
  if (!isMember(user)) refuse('no_profile');
  if (lock && isLocked(lock, now)) return { ok: false, refusal: refusalUnder(lock) };
  if (!admits(passcode, code, now)) {
    const counted = afterFailure(lock, now);
    tx.set('checkInLocks', userId, counted);
    return { ok: false, refusal: refusalUnder(counted) };
  }

  if (lock) tx.delete('checkInLocks', userId);
  if (current && isActive(current, now)) return { ok: true, result: current };
  const businessDay = businessDayOf(now, settings);
  const { firstVisit } = await recordVisit(tx, userId, businessDay, now);
  const seat = settings.seats.find((known) => known === wanted) ?? null;
  const arrival = { id: randomUUID(), userId, guestName: user.displayName, seat, firstVisit };
  const earlier =
    current && businessDayOf(current.checkedInAt, settings) === businessDay ? current : undefined;
  const visit = { ...startVisit(arrival, settings, now), covers: coversOnArrival(menu, earlier) };
  tx.set('visits', userId, visit);
  return { ok: true, result: visit };
}

/** `tryCode` looks at the caller's record itself, inside the commit. */
export const checkIn: HandlerTable['checkIn'] = async (input, caller, { db, clock }) => {
  const now = clock();
  // Refused only after the commit, because refusing inside it would drop the count of failures.
  const outcome = await db.atomically((tx) => tryCode(tx, caller.userId, input, now));
  if (!outcome.ok) throw new Refused(outcome.refusal);
  return outcome.result;
};
