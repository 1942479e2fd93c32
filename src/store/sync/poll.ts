import type { FeedName } from '../../../domain/feeds';
import type { InputOf, OperationName, Outcome, ResultOf } from '../../../domain/operations';
import { selectRole, selectUserId } from '../account/session';
import type { AppThunk } from '../types';
import { browseMenu } from './browse';
import { editionIn, excerptDelivered, feedsDelivered, pollFailed } from './feeds';
import { selectDueFeeds, selectLatestCommit } from './listened';
import { askServer } from './requests';

/**
 * Asks the server for feeds, page after page; by default, those that may be behind. False if it could not.
 * A `routine` poll follows no action of this phone's, so the server's memory will do if it is as new as all that we hold.
 */
export const pollFeeds =
  (wanted?: readonly FeedName[], { routine = false } = {}): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const before = getState();
    if (!selectRole(before)) return dispatch(browseMenu());
    const feeds = wanted ? [...wanted] : selectDueFeeds(before);
    if (feeds.length === 0) return true;

    const positions = feeds.map((feed) => ({
      feed,
      cursor: before.feeds[feed].cursor,
      afterId: before.feeds[feed].afterId,
    }));
    const heard = routine ? selectLatestCommit(before) : undefined;
    const outcome = await dispatch(askServer('poll', { positions, heard }));
    const after = getState();
    const [askedIn, answeredIn] = [before, after].map((state) => editionIn(state.feeds.edition)?.id);
    if (selectUserId(after) !== selectUserId(before) || (askedIn && askedIn !== answeredIn)) return false;
    if (!outcome.ok) {
      dispatch(pollFailed(feeds));
      return false;
    }

    const overtaken = (feed: FeedName) =>
      after.feeds[feed].link === 'live' && after.feeds[feed].records !== before.feeds[feed].records;
    // After signing out and in again, the phone no longer holds what these changes follow on from.
    const emptied = (feed: FeedName) => after.feeds[feed].cursor < before.feeds[feed].cursor;
    const usable = outcome.result.filter(({ feed }) => !overtaken(feed) && !emptied(feed));
    // Of two polls that fetch the same page, only the first to get it goes on to the next.
    const unmoved = (feed: FeedName) =>
      after.feeds[feed].cursor === before.feeds[feed].cursor &&
      after.feeds[feed].afterId === before.feeds[feed].afterId;
    const deliveries = usable.filter(({ feed, afterId }) => !afterId || unmoved(feed));
    dispatch(feedsDelivered({ deliveries, link: 'polling' }));
    // A later poll that failed may have been for news that this reply is too old to hold.
    const failedSince = feeds.filter(
      (feed) => after.feeds[feed].link === 'down' && before.feeds[feed].link !== 'down',
    );
    if (failedSince.length > 0) dispatch(pollFailed(failedSince));
    const unfinished = deliveries.flatMap(({ feed, afterId }) => (afterId ? feed : []));
    return (await dispatch(pollFeeds(unfinished, { routine }))) && deliveries.length === usable.length;
  };

/** A large catalogue can take a minute to arrive, and ordering needs only the sakes on the menu. */
export const fetchMenuSakesFirst = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { loaded, excerpt } = getState().feeds.catalogue;
  if (loaded || excerpt) return;
  const outcome = await dispatch(askServer('browseMenu', { heldTag: '' }));
  if (outcome.ok && outcome.result.pack)
    dispatch(excerptDelivered({ feed: 'catalogue', excerpt: outcome.result.pack }));
};

/** For an operation that changes something. If listeners are down, its effect is fetched without waiting a turn. */
export const askAndRefresh =
  <Name extends OperationName>(
    name: Name,
    input: InputOf<Name>,
  ): AppThunk<Promise<Outcome<ResultOf<Name>>>> =>
  async (dispatch) => {
    const outcome = await dispatch(askServer(name, input));
    void dispatch(pollFeeds());
    return outcome;
  };
