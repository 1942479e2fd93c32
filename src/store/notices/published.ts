import { createSelector } from '@reduxjs/toolkit';
import { recordsOf } from '../sync/records';

/** Newest first, without those that staff have withdrawn. */
export const selectNotices = createSelector([recordsOf('notices')], (notices) =>
  Object.values(notices)
    .filter((notice) => !notice.withdrawn)
    .sort((a, b) => b.publishedAt - a.publishedAt),
);
