import { createSelector } from '@reduxjs/toolkit';
import { putFirst } from '../../../domain/lists';
import { useBusinessDay } from '../bar';
import { useAppSelector } from '../hooks';
import { recordsOf } from '../sync/records';

/** Newest first, without those that staff have withdrawn. */
export const selectNotices = createSelector([recordsOf('notices')], (notices) =>
  Object.values(notices)
    .filter((notice) => !notice.withdrawn)
    .sort((a, b) => b.publishedAt - a.publishedAt),
);

/** Events that are still to come lead, so that later news cannot push them off Home. */
export function useNotices() {
  const today = useBusinessDay();
  return putFirst(useAppSelector(selectNotices), ({ event }) => event !== null && event.date >= today);
}
