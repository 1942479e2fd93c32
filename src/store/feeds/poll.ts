import { feedsFor, type FeedName } from '../../../domain/feeds';
import { call } from '../call';
import type { RootState } from '../reducer';
import { selectRole, selectUserId } from '../session';
import type { AppThunk } from '../types';
import { feedsDelivered, pollFailed } from './slice';

function selectUnheardFeeds(state: RootState): FeedName[] {
  const role = selectRole(state);
  return role ? feedsFor(role).filter((feed) => state.feeds[feed].link !== 'live') : [];
}

/** Asks the server for feeds in one call; by default, those whose listeners are down. */
export const pollFeeds =
  (wanted?: readonly FeedName[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const before = getState();
    const feeds = wanted ? [...wanted] : selectUnheardFeeds(before);
    if (feeds.length === 0) return;

    const positions = feeds.map((feed) => ({ feed, cursor: before.feeds[feed].cursor }));
    const outcome = await dispatch(call('poll', { positions }));
    const after = getState();
    if (selectUserId(after) !== selectUserId(before)) return;
    if (!outcome.ok) return void dispatch(pollFailed(feeds));

    const overtaken = (feed: FeedName) =>
      after.feeds[feed].link === 'live' && after.feeds[feed].records !== before.feeds[feed].records;
    dispatch(
      feedsDelivered({ deliveries: outcome.result.filter(({ feed }) => !overtaken(feed)), link: 'polling' }),
    );
  };
