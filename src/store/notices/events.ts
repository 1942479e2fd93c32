import type { InputOf, Outcome, ResultOf } from '../../../domain/operations';
import { lookups } from '../sync/lookups';
import { askServer } from '../sync/requests';
import type { AppThunk } from '../types';

// Places are asked for, since a count kept on the notice would be sent to every phone whenever it changed.
const events = lookups.injectEndpoints({
  endpoints: (build) => ({
    attendance: build.query<ResultOf<'attendance'>, string>({
      query: (noticeId) => ({ operation: 'attendance', input: { noticeId } }),
    }),
    eventGuests: build.query<ResultOf<'eventGuests'>, string>({
      query: (noticeId) => ({ operation: 'eventGuests', input: { noticeId } }),
    }),
  }),
});

export const { useAttendanceQuery, useEventGuestsQuery } = events;

export const setComing =
  (input: InputOf<'setComing'>): AppThunk<Promise<Outcome<unknown>>> =>
  async (dispatch) => {
    const outcome = await dispatch(askServer('setComing', input));
    if (outcome.ok) dispatch(events.util.updateQueryData('attendance', input.noticeId, () => outcome.result));
    // The last place may have gone, or been taken by this very request.
    else
      void dispatch(
        events.endpoints.attendance.initiate(input.noticeId, { subscribe: false, forceRefetch: true }),
      );
    return outcome;
  };
