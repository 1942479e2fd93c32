import { feedsFor, type FeedName } from '../../../domain/feeds';
import { without } from '../../../domain/lists';
import { call } from '../call';
import type { RootState } from '../reducer';
import { selectRole, selectUserId } from '../session';
import type { AppThunk } from '../types';
import { feedsDelivered, pollFailed } from './slice';

function selectUnheardFeeds(state: RootState): FeedName[] {
  const role = selectRole(state);
  const unheard = role ? feedsFor(role).filter((feed) => state.feeds[feed].link !== 'live') : [];
  // On a slow connection, each further copy of the whole catalogue would only starve the first.
  return state.feeds.catalogue.arriving ? without(unheard, 'catalogue') : unheard;
}

/** Asks the server for feeds in one call; by default, those whose listeners are down. False if it could not. */
export const pollFeeds =
  (wanted?: readonly FeedName[]): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const before = getState();
    const feeds = wanted ? [...wanted] : selectUnheardFeeds(before);
    if (feeds.length === 0) return true;

    const positions = feeds.map((feed) => ({ feed, cursor: before.feeds[feed].cursor }));
    const outcome = await dispatch(call('poll', { positions }));
    const after = getState();
    if (selectUserId(after) !== selectUserId(before)) return false;
    if (!outcome.ok) {
      dispatch(pollFailed(feeds));
      return false;
    }

    const overtaken = (feed: FeedName) =>
      after.feeds[feed].link === 'live' && after.feeds[feed].records !== before.feeds[feed].records;
    // After signing out and in again, the phone no longer holds what these changes follow on from.
    const emptied = (feed: FeedName) => after.feeds[feed].cursor < before.feeds[feed].cursor;
    const deliveries = outcome.result.filter(({ feed }) => !overtaken(feed) && !emptied(feed));
    dispatch(feedsDelivered({ deliveries, link: 'polling' }));
    return true;
  };
