import type { Loading } from '../../types/loading';
import { selectRole } from '../account/session';
import { useAppSelector, useFeedLoading, useLookupLoading } from '../hooks';
import type { AppDispatch } from '../types';
import { browseSake } from './browse';
import { lookups } from './lookups';

const { useBrowsedSakeQuery } = lookups.injectEndpoints({
  endpoints: (build) => ({
    browsedSake: build.query<null, string>({
      async queryFn(key, { dispatch }) {
        const outcome = await (dispatch as AppDispatch)(browseSake(key));
        return outcome.ok ? { data: null } : { error: outcome.refusal };
      },
    }),
  }),
});

/** For the page of one sake, by id or QR token. A visitor holds only the menu's sakes, and has to ask for any other. */
export function useSakeLoading(key: string, held: boolean): Loading {
  const feeds = useFeedLoading('menu', ...(held ? [] : (['catalogue'] as const)));
  const skip = useAppSelector(selectRole) !== null || held || feeds.status !== 'ready';
  const lookup = useLookupLoading(useBrowsedSakeQuery(key, { skip }));
  return skip ? feeds : lookup;
}
