import type { ResultOf } from '../../../domain/operations';
import type { Refusal } from '../../../domain/refusal';
import { firebase } from '../../api/firebase';
import { sendRequest } from '../../api/operations';
import { lookups } from '../sync/lookups';

/** A member goes straight on into the app, and someone whose account is gone back to Welcome. */
async function resumeAccount(): Promise<{ data: ResultOf<'resumeAccount'> } | { error: Refusal }> {
  const outcome = await sendRequest('resumeAccount', {});
  if (!outcome.ok) {
    if (outcome.refusal.code === 'signed_out') await firebase().endSession();
    return { error: outcome.refusal };
  }
  if (outcome.result === 'member' && !(await firebase().renewIdentity()))
    return { error: { code: 'unavailable' } };
  return { data: outcome.result };
}

export const { useStandingQuery, usePasskeysQuery, usePeopleQuery } = lookups.injectEndpoints({
  endpoints: (build) => ({
    standing: build.query<ResultOf<'resumeAccount'>, void>({ queryFn: resumeAccount, keepUnusedDataFor: 0 }),
    passkeys: build.query<ResultOf<'listPasskeys'>, void>({
      query: () => ({ operation: 'listPasskeys', input: {} }),
    }),
    /** Whoever matches the query, or the bar's staff when it is empty. */
    people: build.query<ResultOf<'findPeople'>, string>({
      query: (query) =>
        query ? { operation: 'findPeople', input: { query } } : { operation: 'listStaff', input: {} },
      keepUnusedDataFor: 0,
    }),
  }),
});
