import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { OperationRequest } from '../../../domain/operations';
import type { Refusal } from '../../../domain/refusal';
import type { AppDispatch } from '../types';
import { askServer } from './requests';

const baseQuery: BaseQueryFn<OperationRequest, unknown, Refusal> = async (
  { operation, input },
  { dispatch },
) => {
  const outcome = await (dispatch as AppDispatch)(askServer(operation, input));
  return outcome.ok ? { data: outcome.result } : { error: outcome.refusal };
};

/** Server data that is asked for when a screen needs it, such as a page of reviews. Areas inject their endpoints. */
export const lookups = createApi({
  reducerPath: 'lookups',
  baseQuery,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
