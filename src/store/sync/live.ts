import { AppState } from 'react-native';
import type { Role } from '../../../domain/account/records';
import { FEEDS, feedsFor, toDelivery, type Feed, type FeedName } from '../../../domain/feeds';
import { without } from '../../../domain/lists';
import { SECOND } from '../../../domain/time';
import { firebase } from '../../api/firebase';
import type { StoreAccess } from '../types';
import { selectOnline, serverNow } from './device';
import { selectEditionId } from './edition';
import { feedsDelivered, listenerDropped } from './feeds';
import { fetchMenuSakesFirst, pollFeeds } from './poll';
import { selectLink } from './records';
import { askServer } from './requests';
import { watch } from './watch';

const POLL_INTERVAL = 15 * SECOND;
/** How long listeners get to connect at launch before polling steps in. */
const FIRST_POLL_DELAY = 4 * SECOND;

/** Keeps every feed of a member current: by listeners, by polling while they are down, and after any absence. */
export function keepFeedsLive(store: StoreAccess, userId: string, role: Role): () => void {
  const { dispatch, getState } = store;
  const feeds = feedsFor(role);
  const listeners = new Map<FeedName, () => void>();

  function startListener(feed: FeedName): () => void {
    const { source, fetch }: Feed = FEEDS[feed];
    const cursor = () => getState().feeds[feed].cursor;
    return firebase().listen(
      source({ userId, now: serverNow(getState()) }),
      fetch === 'changes' ? cursor() : null,
      {
        onDocuments(documents) {
          const position = { feed, cursor: cursor() };
          const news =
            fetch === 'changes'
              ? documents.filter(({ changedAt }) => changedAt > position.cursor)
              : documents;
          dispatch(feedsDelivered({ deliveries: [toDelivery(position, news)], link: 'live' }));
        },
        onDropped: () => dispatch(listenerDropped(feed)),
        onEnded() {
          listeners.delete(feed);
          dispatch(listenerDropped(feed));
        },
      },
    );
  }

  const isUnbegun = (feed: FeedName) => 'beginning' in FEEDS[feed] && !getState().feeds[feed].loaded;

  function startMissingListeners(): void {
    const readable: FeedName[] = selectEditionId(getState()) ? feeds : ['edition'];
    for (const feed of readable)
      if (!listeners.has(feed) && !isUnbegun(feed)) listeners.set(feed, startListener(feed));
  }

  function followEdition(editionId: string | null): void {
    for (const feed of without(feeds, 'edition')) {
      listeners.get(feed)?.();
      listeners.delete(feed);
    }
    startMissingListeners();
    const heard = selectLink(getState(), 'edition') === 'live';
    if (editionId) void dispatch(pollFeeds(heard ? feeds.filter(isUnbegun) : undefined));
  }

  function fallBack(): void {
    startMissingListeners();
    void dispatch(fetchMenuSakesFirst());
    void dispatch(pollFeeds());
  }

  startMissingListeners();
  if (selectEditionId(getState())) void dispatch(pollFeeds(feeds.filter(isUnbegun)));
  // This phone's clock must have been measured before it edits a rating offline. A request also starts any upgrade.
  void dispatch(askServer('ping', {}));
  const firstPoll = setTimeout(fallBack, FIRST_POLL_DELAY);
  const polling = setInterval(fallBack, POLL_INTERVAL);
  // After a suspension or a dead spot, listeners can be dead without knowing it.
  const catchUpIf = (back: boolean) => {
    if (back) void dispatch(pollFeeds(feeds));
  };
  const foreground = AppState.addEventListener('change', (state) => catchUpIf(state === 'active'));
  const watchers = [
    watch(store, selectOnline, catchUpIf),
    watch(store, selectEditionId, followEdition),
    watch(store, () => feeds.some(isUnbegun), startMissingListeners),
  ];

  return () => {
    clearTimeout(firstPoll);
    clearInterval(polling);
    foreground.remove();
    [...watchers, ...listeners.values()].forEach((stop) => stop());
  };
}
