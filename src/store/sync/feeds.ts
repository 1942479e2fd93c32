import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { CURRENT } from '../../../domain/collections';
import { FEED_NAMES, FEEDS, type FeedDelivery, type FeedName } from '../../../domain/feeds';
import type { Edition } from '../../../domain/format';
import { accountChanged } from '../account/session';

export type FeedContent = Omit<FeedDelivery, 'feed'>;
export type StoredFeeds = Partial<Record<FeedName, FeedContent>>;

/** `waiting` has no listener and no answer from polling yet; `down` has had neither work. */
export type FeedLink = 'waiting' | 'live' | 'polling' | 'down';

interface FeedState extends FeedContent {
  /** Tells "empty" from "not fetched yet". */
  loaded: boolean;
  link: FeedLink;
  /** Nothing has come yet and its listener has not failed, so all of it may be on its way. */
  arriving: boolean;
}

const UNLOADED: FeedState = { records: {}, cursor: 0, loaded: false, link: 'waiting', arriving: true };

const initialState = Object.fromEntries(FEED_NAMES.map((feed) => [feed, UNLOADED])) as Record<
  FeedName,
  FeedState
>;

export const editionIn = (content: FeedContent | undefined) =>
  content?.records[CURRENT] as Edition | undefined;

export const feedsSlice = createSlice({
  name: 'feeds',
  initialState,
  reducers: {
    feedsDelivered(
      state,
      { payload }: PayloadAction<{ deliveries: FeedDelivery[]; link: 'live' | 'polling' }>,
    ) {
      const edition = payload.deliveries.find(({ feed }) => feed === 'edition');
      if (edition && state.edition.loaded && editionIn(edition)?.id !== editionIn(state.edition)?.id) {
        // The database was upgraded or restored: nothing held is good, nor anything that follows on from it.
        const { records } = edition;
        const link = state.edition.link === 'live' ? 'live' : payload.link;
        return { ...initialState, edition: { ...UNLOADED, records, loaded: true, link } };
      }
      for (const { feed, records, cursor } of payload.deliveries) {
        const held = original(state)[feed];
        if (cursor < held.cursor) continue;
        const merged = FEEDS[feed].fetch === 'changes' ? { ...held.records, ...records } : records;
        state[feed] = {
          // Unchanged parts keep their identity, so one sale redraws one row. Freezing spares Immer a deep walk.
          records: Object.freeze(copyWithStructuralSharing(held.records, merged)),
          cursor,
          loaded: true,
          link: held.link === 'live' ? 'live' : payload.link,
          arriving: false,
        };
      }
    },
    listenerDropped(state, { payload: feed }: PayloadAction<FeedName>) {
      state[feed].arriving = false;
      if (state[feed].link === 'live') state[feed].link = 'waiting';
    },
    pollFailed(state, { payload: feeds }: PayloadAction<FeedName[]>) {
      for (const feed of feeds) if (state[feed].link !== 'live') state[feed].link = 'down';
    },
    /** Shows a record from a reply at once. It never replaces one that the feed delivered, which may be newer. */
    recordPreviewed(state, { payload }: PayloadAction<{ feed: FeedName; id: string; record: object }>) {
      state[payload.feed].records[payload.id] ??= payload.record;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountChanged, (state, { payload }) => {
      for (const feed of FEED_NAMES) {
        const stored = payload.feeds[feed];
        state[feed] = stored ? { ...UNLOADED, ...stored, loaded: true, arriving: false } : UNLOADED;
      }
    }),
});

export const { feedsDelivered, listenerDropped, pollFailed, recordPreviewed } = feedsSlice.actions;
