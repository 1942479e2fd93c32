import type { ResultOf } from '../../domain/operations';
import type { PlainDate } from '../../domain/time';
import { lookups } from './lookups';

export const { useDayReportQuery } = lookups.injectEndpoints({
  endpoints: (build) => ({
    dayReport: build.query<ResultOf<'dayReport'>, PlainDate>({
      query: (businessDay) => ({ operation: 'dayReport', input: { businessDay } }),
    }),
  }),
});
