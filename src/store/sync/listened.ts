import { FEED_NAMES, FEEDS, feedsFor, type FeedName } from '../../../domain/feeds';
import type { Instant } from '../../../domain/time';
import type { ScreenName } from '../../types/routes';
import { selectRole } from '../account/session';
import type { RootState } from '../reducer';

/**
 * Firestore bills each listener when it starts, and again for each change. So the screens that a night is spent on name
 * the `on_screen` feeds that they show live. Every other screen hears them all.
 */
const HEARD_ON: Partial<Record<ScreenName, FeedName[]>> = {
  Home: [],
  CheckIn: [],
  OrderStatus: [],
  Tonight: [],
  OrderBoard: [],
  Menu: ['menu'],
  Cart: ['menu'],
  SakeDetail: ['menu', 'scores', 'lists'],
  // It is opened from a sake's page and goes back there, so stopping these would only mean paying to start them.
  Rate: ['scores', 'lists'],
  CommunityFeed: ['scores', 'lists'],
  Reviewer: ['scores', 'lists'],
  BlockedReviewers: ['lists'],
};

/** These show no `on_screen` feed, and lead back to where they were opened. So they leave the listeners alone. */
export const SIDE_SCREENS: readonly ScreenName[] = [
  'About',
  'ChooseSeat',
  'Glossary',
  'Licences',
  'Notice',
  'PaymentReceipt',
  'Privacy',
  'Receipt',
  'Settings',
  'SignInMethods',
  'Terms',
];

const ownerWrites = (feed: FeedName): boolean => 'ownerWrites' in FEEDS[feed];

export function selectListened({ device: { screen, feedsShown } }: RootState, feed: FeedName): boolean {
  const { listen } = FEEDS[feed];
  if (listen !== 'on_screen') return listen === 'always';
  return feedsShown.includes(feed) || (screen !== null && (HEARD_ON[screen]?.includes(feed) ?? true));
}

/** All of a member's feeds but those that they write themselves, which always cost a read and wait for their screen. */
export function selectFollowedFeeds(state: RootState): FeedName[] {
  const role = selectRole(state);
  return (role ? feedsFor(role) : []).filter(
    (feed) => selectListened(state, feed) || !ownerWrites(feed) || !state.feeds[feed].loaded,
  );
}

/** Those that may be behind. While the edition is heard, a feed with no listener is good until it tells of a change. */
export const selectDueFeeds = (state: RootState): FeedName[] =>
  selectFollowedFeeds(state).filter((feed) => {
    const { link } = state.feeds[feed];
    return selectListened(state, feed)
      ? link !== 'live'
      : link !== 'polling' || state.feeds.edition.link !== 'live';
  });

/** The time of the server's latest write that has reached this phone. */
export const selectLatestCommit = ({ feeds }: RootState): Instant =>
  Math.max(...FEED_NAMES.filter((feed) => !ownerWrites(feed)).map((feed) => feeds[feed].cursor));
