import type { ResultOf } from '../../../domain/operations';
import { withChanges, type DayBooks } from '../../../domain/till/books';
import { EMPTY_TILL, type TillStamp } from '../../../domain/till/records';
import { mayCorrect, staffNumberOf, tillDayOf } from '../../../domain/till/stamps';
import { MINUTE, type PlainDate } from '../../../domain/time';
import { selectRole, selectUserId } from '../account/session';
import { selectSettings } from '../bar';
import { useAppSelector, useNow } from '../hooks';
import type { RootState } from '../reducer';
import { lookups } from '../sync/lookups';
import { onlyRecordOf } from '../sync/records';

const selectStoredTill = onlyRecordOf('till');

export const selectTill = (state: RootState) => selectStoredTill(state) ?? EMPTY_TILL;

/** Moves on with every entry and every closing, on any phone. */
export const selectTillChangedAt = (state: RootState) => state.feeds.till.cursor;

export const useTillDay = (): PlainDate =>
  tillDayOf(useAppSelector(selectTill), useAppSelector(selectSettings), useNow(MINUTE));

export function useMayCorrect(entry: TillStamp): boolean {
  const role = useAppSelector(selectRole) ?? 'guest';
  const by = useAppSelector((state) => staffNumberOf(selectTill(state), selectUserId(state) ?? ''));
  return mayCorrect(entry, role, { by, businessDay: useTillDay() });
}

const reports = lookups.injectEndpoints({
  endpoints: (build) => ({
    dayBooks: build.query<DayBooks, PlainDate>({
      async queryFn(businessDay, store, _, ask) {
        const held = selectHeldBooks(store.getState() as RootState, businessDay);
        const reply = await ask({
          operation: 'dayBooks',
          input: { businessDay, cursor: held?.cursor ?? null },
        });
        return reply.error ? reply : { data: withChanges(held, reply.data as DayBooks) };
      },
    }),
    salesReport: build.query<ResultOf<'salesReport'>, number>({
      query: (days) => ({ operation: 'salesReport', input: { days } }),
    }),
  }),
});

function selectHeldBooks(state: RootState, businessDay: PlainDate): DayBooks | undefined {
  return reports.endpoints.dayBooks.select(businessDay)(state).data;
}

export const { useDayBooksQuery, useSalesReportQuery } = reports;
