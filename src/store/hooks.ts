import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { FeedName } from '../../domain/feeds';
import type { InputOf, OperationName, Outcome } from '../../domain/operations';
import type { Refusal } from '../../domain/refusal';
import type { Instant } from '../../domain/time';
import { useSending } from '../context/sending';
import type { Loading } from '../types/loading';
import type { RootState } from './reducer';
import { feedHidden, feedShown, selectClockOffset, selectOnline } from './sync/device';
import { askAndRefresh, pollFeeds } from './sync/poll';
import { selectLoadStatus } from './sync/records';
import type { AppDispatch, AppThunk } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Whether the feeds that a screen needs have arrived, for `<Loadable>`. */
export function useFeedLoading(...feeds: FeedName[]): Loading {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => selectLoadStatus(state, feeds));
  return { status, retry: async () => void (await dispatch(pollFeeds(feeds))) };
}

/** The same for a screen that needs the menu and only the sakes on it, which can arrive before the rest. */
export function useMenuLoading(...feeds: FeedName[]): Loading {
  const hasMenuSakes = useAppSelector((state) => state.feeds.catalogue.excerpt !== undefined);
  return useFeedLoading('menu', ...feeds, ...(hasMenuSakes ? [] : (['catalogue'] as const)));
}

/** The same for an RTK Query lookup. */
export function useLookupLoading(lookup: {
  currentData?: unknown;
  isError: boolean;
  refetch: () => PromiseLike<unknown>;
}): Loading {
  const online = useAppSelector(selectOnline);
  const retry = async () => void (await lookup.refetch());
  if (lookup.currentData !== undefined) return { status: 'ready', retry };
  if (!online) return { status: 'offline', retry };
  return { status: lookup.isError ? 'failed' : 'loading', retry };
}

/** Keeps a feed live while this part is drawn, on a screen that does not listen to it. */
export function useListening(feed: FeedName): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(feedShown(feed));
    return () => void dispatch(feedHidden(feed));
  }, [dispatch, feed]);
}

/**
 * Runs a thunk for a button: `busy` while it is under way, then its `refusal` if there was one.
 * A refusal speaks of its `subject`, such as a cart's lines, and is dropped once that has changed.
 */
export function useAction<Args extends unknown[], Result>(
  action: (...args: Args) => AppThunk<Promise<Outcome<Result>>>,
  subject?: unknown,
) {
  const dispatch = useAppDispatch();
  const { whileSending } = useSending();
  const [busy, setBusy] = useState(false);
  const [refused, setRefused] = useState<{ refusal: Refusal; subject: unknown }>();
  const run = useCallback(
    async (...args: Args): Promise<Outcome<Result>> => {
      setBusy(true);
      setRefused(undefined);
      const outcome = await whileSending(dispatch(action(...args)));
      setBusy(false);
      setRefused(outcome.ok ? undefined : { refusal: outcome.refusal, subject });
      return outcome;
    },
    [dispatch, action, subject, whileSending],
  );
  return { run, busy, refusal: refused && refused.subject === subject ? refused.refusal : null };
}

export const useOperation = <Name extends OperationName>(name: Name, subject?: unknown) =>
  useAction(
    useCallback((input: InputOf<Name>) => askAndRefresh(name, input), [name]),
    subject,
  );

/** The server's time, redrawn at the given interval. */
export function useNow(intervalMs: number): Instant {
  const offset = useAppSelector(selectClockOffset);
  const [, setTick] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTick((tick) => tick + 1), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return Date.now() + offset;
}
