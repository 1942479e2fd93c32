import type { InputOf, Outcome } from '../../../domain/operations';
import { SECOND } from '../../../domain/time';
import { liveCalls } from '../../../domain/visits/calls';
import { isActive, type StaffCall, type Visit } from '../../../domain/visits/records';
import { selectSettings } from '../bar';
import { useAppSelector, useNow } from '../hooks';
import { pollFeeds } from '../sync/poll';
import { onlyRecordOf } from '../sync/records';
import { askServer } from '../sync/requests';
import type { AppThunk } from '../types';
import { checkInLocked } from './checkInLock';
import { selectCardSeat } from './seatCard';

/** The guest's latest visit, ended or not. */
export const selectVisit = onlyRecordOf('visit');

export function useActiveVisit(): Visit | undefined {
  const visit = useAppSelector(selectVisit);
  const now = useNow(30 * SECOND);
  return visit && isActive(visit, now) ? visit : undefined;
}

/** The seat whose card was scanned just now, if the bar still has it. */
export function useCardSeat(): string | undefined {
  const now = useNow(30 * SECOND);
  const seat = useAppSelector((state) => selectCardSeat(state, now));
  return useAppSelector(selectSettings).seats.find((known) => known === seat);
}

export function useLiveCalls(): StaffCall[] {
  const visit = useActiveVisit();
  const now = useNow(30 * SECOND);
  return visit ? liveCalls(visit, now) : [];
}

/** Finishes once the phone holds the new visit and the bar's seats, even if the listeners are slow. */
export const checkIn =
  (input: InputOf<'checkIn'>): AppThunk<Promise<Outcome<Visit>>> =>
  async (dispatch) => {
    const outcome = await dispatch(askServer('checkIn', input));
    if (outcome.ok) await dispatch(pollFeeds(['visit', 'settings']));
    else if (outcome.refusal.code === 'check_in_locked')
      dispatch(checkInLocked(Number(outcome.refusal.details?.lockedUntil)));
    return outcome;
  };
