import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { CURRENT } from '../../../domain/collections';
import { FEED_NAMES, FEEDS, type FeedDelivery, type FeedName } from '../../../domain/feeds';
import type { Edition } from '../../../domain/format';
import { accountChanged } from '../account/session';

export interface FeedContent extends Omit<FeedDelivery, 'feed'> {
  /** Tells "empty" from "not all fetched yet". */
  loaded: boolean;
}

export type StoredFeeds = Partial<Record<FeedName, FeedContent>>;

/** `waiting` has no listener and no answer from polling yet; `down` has had neither work. */
export type FeedLink = 'waiting' | 'live' | 'polling' | 'down';

interface FeedState extends FeedContent {
  link: FeedLink;
  /** One record that holds the most urgent part, until the feed is loaded. */
  excerpt?: object;
}

const UNLOADED: FeedState = { records: {}, cursor: 0, loaded: false, link: 'waiting' };

const initialState = Object.fromEntries(FEED_NAMES.map((feed) => [feed, UNLOADED])) as Record<
  FeedName,
  FeedState
>;

export const editionIn = (content: Pick<FeedContent, 'records'> | undefined) =>
  content?.records[CURRENT] as Edition | undefined;

export const feedsSlice = createSlice({
  name: 'feeds',
  initialState,
  reducers: {
    feedsDelivered(
      state,
      { payload }: PayloadAction<{ deliveries: FeedDelivery[]; link: 'live' | 'polling' }>,
    ) {
      const edition = payload.deliveries.find(({ feed, unchanged }) => feed === 'edition' && !unchanged);
      if (edition && state.edition.loaded && editionIn(edition)?.id !== editionIn(state.edition)?.id) {
        // The database was upgraded or restored: nothing held is good, nor anything that follows on from it.
        const { records, cursor } = edition;
        const link = state.edition.link === 'live' ? 'live' : payload.link;
        return { ...initialState, edition: { ...UNLOADED, records, cursor, loaded: true, link } };
      }
      for (const { feed, records, cursor, afterId, unchanged } of payload.deliveries) {
        const held = original(state)[feed];
        if (cursor < held.cursor) continue;
        const merged =
          unchanged || FEEDS[feed].fetch === 'changes' ? { ...held.records, ...records } : records;
        const link = held.link === 'live' ? 'live' : afterId ? 'waiting' : payload.link;
        state[feed] = {
          ...(afterId ? { ...held, afterId } : { loaded: true }),
          link,
          // Unchanged parts keep their identity, so one sale redraws one row. Freezing spares Immer a deep walk.
          records: Object.freeze(copyWithStructuralSharing(held.records, merged)),
          cursor,
        };
      }
    },
    listenerDropped(state, { payload: feed }: PayloadAction<FeedName>) {
      if (state[feed].link === 'live') state[feed].link = 'waiting';
    },
    /** A change of screen has given these feeds a listener, or taken it away. */
    listenersChanged(state, { payload: feeds }: PayloadAction<FeedName[]>) {
      for (const feed of feeds) if (state[feed].link !== 'down') state[feed].link = 'waiting';
    },
    excerptDelivered(state, { payload }: PayloadAction<{ feed: FeedName; excerpt: object }>) {
      if (!state[payload.feed].loaded) state[payload.feed].excerpt = payload.excerpt;
    },
    pollFailed(state, { payload: feeds }: PayloadAction<FeedName[]>) {
      for (const feed of feeds) if (state[feed].link !== 'live') state[feed].link = 'down';
    },
    /** Adds records from a reply. None replaces one that the feed delivered, which may be newer. */
    recordsFetched(state, { payload }: PayloadAction<{ feed: FeedName; records: { id: string }[] }>) {
      for (const record of payload.records) state[payload.feed].records[record.id] ??= record;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountChanged, (state, { payload }) => {
      for (const feed of FEED_NAMES) {
        const stored = payload.feeds[feed];
        state[feed] = stored ? { ...UNLOADED, ...stored } : UNLOADED;
      }
    }),
});

export const {
  feedsDelivered,
  excerptDelivered,
  listenerDropped,
  listenersChanged,
  pollFailed,
  recordsFetched,
} = feedsSlice.actions;
