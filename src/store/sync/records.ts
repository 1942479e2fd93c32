import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { FeedName, FeedRecord } from '../../../domain/feeds';
import { unpack } from '../../../domain/lists';
import type { LoadStatus } from '../../types/loading';
import type { RootState } from '../reducer';
import { selectOnline } from './device';

/** Makes a selector of a feed's records by id, with this phone's unsent edits laid over them. */
export const recordsOf = <Name extends FeedName>(feed: Name) =>
  createSelector(
    [(state: RootState) => state.feeds[feed].records, (state: RootState) => state.outbox.edits],
    (records, edits) =>
      Object.values(edits)
        .filter((edit) => edit.feed === feed)
        .reduce((all, { id, fields }) => ({ ...all, [id]: { ...all[id], ...fields } }), records) as Readonly<
        Record<string, FeedRecord<Name>>
      >,
  );

/** Makes a selector for a feed of one document. */
export const onlyRecordOf = <Name extends FeedName>(feed: Name) =>
  createSelector([recordsOf(feed)], (records) => Object.values(records).at(0));

export function selectLoadStatus(state: RootState, feeds: readonly FeedName[]): LoadStatus {
  const missing = feeds.map((feed) => state.feeds[feed]).filter(({ loaded }) => !loaded);
  if (missing.length === 0) return 'ready';
  if (!selectOnline(state)) return 'offline';
  return missing.some(({ link }) => link === 'down') ? 'failed' : 'loading';
}

export const selectLink = (state: RootState, feed: FeedName) => state.feeds[feed].link;

/** Makes a selector of one group of items from all of a feed's pages, with this phone's unsent ones laid over them. */
export const itemsOf = <Name extends FeedName, Group extends keyof FeedRecord<Name>>(
  feed: Name,
  group: Group,
) =>
  createSelector(
    [(state: RootState) => state.feeds[feed].records, (state: RootState) => state.outbox.edits],
    (records, edits) => {
      const unsent = Object.values(edits).flatMap((edit) => (edit.feed === feed ? edit.fields : []));
      // Two phones can put one item on different pages. The first page's copy wins, since that is the one edited.
      const lastFirst = Object.keys(records).sort().reverse();
      const pages = [...lastFirst.map((id) => records[id]), ...unsent] as FeedRecord<Name>[];
      return unpack(pages.map((page) => page[group] ?? {})) as Readonly<NonNullable<FeedRecord<Name>[Group]>>;
    },
    // An edit of anything else must not have thousands of rows worked out again.
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
