import type { ResultOf } from '../../../domain/operations';
import { lookups } from '../sync/lookups';

export const { usePaymentOptionsQuery, usePaymentReceiptQuery } = lookups.injectEndpoints({
  endpoints: (build) => ({
    paymentOptions: build.query<ResultOf<'paymentOptions'>, void>({
      query: () => ({ operation: 'paymentOptions', input: {} }),
    }),
    paymentReceipt: build.query<ResultOf<'paymentReceipt'>, string>({
      query: (paymentId) => ({ operation: 'paymentReceipt', input: { paymentId } }),
      // It may be corrected at any time, and an old copy must not be shared.
      keepUnusedDataFor: 0,
    }),
  }),
});
