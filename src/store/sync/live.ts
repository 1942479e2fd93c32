import { createSelector } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import type { Role } from '../../../domain/account/records';
import { FEEDS, feedsFor, toDelivery, type Feed, type FeedName } from '../../../domain/feeds';
import { without } from '../../../domain/lists';
import { SECOND } from '../../../domain/time';
import { firebase } from '../../api/firebase';
import type { RootState } from '../reducer';
import type { StoreAccess } from '../types';
import { selectOnline, serverNow } from './device';
import { selectEditionId } from './edition';
import { feedsDelivered, listenerDropped, listenersChanged } from './feeds';
import { selectFollowedFeeds, selectListened } from './listened';
import { fetchMenuSakesFirst, pollFeeds } from './poll';
import { onlyRecordOf, recordsOf, selectLink } from './records';
import { askServer } from './requests';
import { watch } from './watch';

const POLL_INTERVAL = 15 * SECOND;
/** How long listeners get to connect at launch before polling steps in. */
const FIRST_POLL_DELAY = 4 * SECOND;

/** Changes when the server may have written in the journal: at a check-in, a served glass or a ruling on a review. */
const selectJournalCue = createSelector(
  [onlyRecordOf('visit'), recordsOf('orders'), ({ feeds }: RootState) => feeds.scores.cursor],
  (visit, orders, scoredAt) =>
    [visit?.id, Object.values(orders).filter(({ status }) => status === 'served').length, scoredAt].join(),
);

/** Keeps every feed of a member current: by listeners, by polling while they are down, and after any absence. */
export function keepFeedsLive(store: StoreAccess, userId: string, role: Role): () => void {
  const { dispatch, getState } = store;
  const feeds = feedsFor(role);
  const listeners = new Map<FeedName, () => void>();
  /** A listener also wavers whenever an order leaves the board. Only the edition's shows that the connection is down. */
  const wavering = new Set<FeedName>();

  function startListener(feed: FeedName): () => void {
    const { source, fetch }: Feed = FEEDS[feed];
    const cursor = () => getState().feeds[feed].cursor;
    return firebase().listen(
      source({ userId, now: serverNow(getState()) }),
      fetch === 'changes' ? cursor() : null,
      {
        onDocuments(documents) {
          wavering.delete(feed);
          const position = { feed, cursor: cursor() };
          const news =
            fetch === 'changes'
              ? documents.filter(({ changedAt }) => changedAt > position.cursor)
              : documents;
          dispatch(feedsDelivered({ deliveries: [toDelivery(position, news)], link: 'live' }));
        },
        onDropped() {
          if (wavering.add(feed).has('edition')) wavering.forEach((each) => dispatch(listenerDropped(each)));
        },
        onEnded() {
          listeners.delete(feed);
          dispatch(listenerDropped(feed));
        },
      },
    );
  }

  const isUnbegun = (feed: FeedName) => 'beginning' in FEEDS[feed] && !getState().feeds[feed].loaded;

  const isListened = (feed: FeedName) => selectListened(getState(), feed);
  const poll = (wanted?: FeedName[]) => void dispatch(pollFeeds(wanted, { routine: true }));

  function startMissingListeners(): void {
    const readable: FeedName[] = selectEditionId(getState()) ? feeds.filter(isListened) : ['edition'];
    for (const feed of readable)
      if (!listeners.has(feed) && !isUnbegun(feed)) listeners.set(feed, startListener(feed));
  }

  function stopListener(feed: FeedName): void {
    listeners.get(feed)?.();
    wavering.delete(feed);
    listeners.delete(feed);
  }

  function pollUnlistened(): void {
    if (selectEditionId(getState()))
      poll(selectFollowedFeeds(getState()).filter((feed) => !listeners.has(feed)));
  }

  /** What a new listener will not bring, or everything if listeners are not getting through. */
  const pollTheRest = () =>
    ['polling', 'down'].includes(selectLink(getState(), 'edition')) ? poll() : pollUnlistened();

  let editionId = selectEditionId(getState());
  function followEdition(): void {
    if (editionId !== selectEditionId(getState())) without(feeds, 'edition').forEach(stopListener);
    editionId = selectEditionId(getState());
    startMissingListeners();
    if (editionId) pollTheRest();
  }

  let listened = feeds.filter(isListened);
  function followScreen(): void {
    const changed = feeds.filter((feed) => isListened(feed) !== listened.includes(feed));
    if (changed.length === 0) return;
    listened = feeds.filter(isListened);
    changed.forEach(stopListener);
    dispatch(listenersChanged(changed));
    startMissingListeners();
    pollTheRest();
  }

  function fallBack(): void {
    startMissingListeners();
    void dispatch(fetchMenuSakesFirst());
    poll();
  }

  startMissingListeners();
  // This phone's clock must have been measured before it edits a rating offline. A request also starts any upgrade.
  if (editionId) pollUnlistened();
  else void dispatch(askServer('ping', {}));
  const firstPoll = setTimeout(fallBack, FIRST_POLL_DELAY);
  const polling = setInterval(fallBack, POLL_INTERVAL);
  // After a suspension or a dead spot, listeners can be dead without knowing it.
  const catchUpIf = (back: boolean) => {
    if (back) void dispatch(pollFeeds(selectFollowedFeeds(getState())));
  };
  const foreground = AppState.addEventListener('change', (state) => catchUpIf(state === 'active'));
  const watchers = [
    watch(store, selectOnline, catchUpIf),
    watch(store, (state) => `${selectEditionId(state)} ${state.feeds.edition.cursor}`, followEdition),
    watch(store, ({ device }) => device, followScreen),
    watch(store, selectJournalCue, () => poll(listeners.has('journal') ? [] : ['journal'])),
    watch(
      store,
      (state) => state.feeds.catalogue.afterId !== undefined,
      () => void dispatch(fetchMenuSakesFirst()),
    ),
    watch(store, () => feeds.some(isUnbegun), startMissingListeners),
  ];

  return () => {
    clearTimeout(firstPoll);
    clearInterval(polling);
    foreground.remove();
    [...watchers, ...listeners.values()].forEach((stop) => stop());
  };
}
