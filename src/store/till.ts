import type { ResultOf } from '../../domain/operations';
import type { PlainDate } from '../../domain/time';
import { lookups } from './sync/lookups';

export const { useDayReportQuery, usePaymentOptionsQuery } = lookups.injectEndpoints({
  endpoints: (build) => ({
    paymentOptions: build.query<ResultOf<'paymentOptions'>, void>({
      query: () => ({ operation: 'paymentOptions', input: {} }),
    }),
    dayReport: build.query<ResultOf<'dayReport'>, PlainDate>({
      query: (businessDay) => ({ operation: 'dayReport', input: { businessDay } }),
    }),
  }),
});
