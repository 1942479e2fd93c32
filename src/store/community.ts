import { createSelector } from '@reduxjs/toolkit';
import {
  MAX_FOLLOWED,
  type ModerationView,
  type PublicPage,
  type ReviewOrder,
  type StaffCursor,
  type StaffPage,
} from '../../domain/community/operations';
import type { Cursor, PublicReview } from '../../domain/community/records';
import type { InputOf, Outcome, ResultOf } from '../../domain/operations';
import { selectList } from './journal/lists';
import type { RootState } from './reducer';
import { lookups } from './sync/lookups';
import { askAndRefresh } from './sync/poll';
import { askServer } from './sync/requests';
import type { AppThunk } from './types';

export type ReviewSource =
  { sakeId: string; order: ReviewOrder } | { authorId: string | null } | { authorIds: string[] };

/** Blocking someone suspends following them. */
export const selectFollowed = createSelector(
  [
    (state: RootState) => selectList(state, 'followedAuthors'),
    (state: RootState) => selectList(state, 'blockedAuthors'),
  ],
  (followed, blocked) => followed.filter((authorId) => !blocked.includes(authorId)).slice(0, MAX_FOLLOWED),
);

const paging = <Next>() => ({
  initialPageParam: null,
  getNextPageParam: ({ next }: { next: Next | null }) => next,
  // Refreshing starts again from the top, rather than paying for every page read before.
  refetchCachedPages: false,
});

const community = lookups.enhanceEndpoints({ addTagTypes: ['line', 'rulings'] }).injectEndpoints({
  endpoints: (build) => ({
    reviews: build.infiniteQuery<PublicPage, ReviewSource, Cursor | null>({
      infiniteQueryOptions: paging<Cursor>(),
      query({ queryArg: source, pageParam: after }) {
        if ('sakeId' in source) return { operation: 'sakeReviews', input: { ...source, after } };
        if ('authorIds' in source) return { operation: 'followedReviews', input: { ...source, after } };
        return { operation: 'communityFeed', input: { ...source, after } };
      },
    }),
    followedReviewers: build.query<ResultOf<'followedReviewers'>, string[]>({
      query: (authorIds) => ({ operation: 'followedReviewers', input: { authorIds } }),
    }),
    reviewer: build.query<ResultOf<'reviewer'>, string>({
      query: (authorId) => ({ operation: 'reviewer', input: { authorId } }),
      providesTags: ['line'],
    }),
    moderation: build.infiniteQuery<StaffPage, ModerationView, StaffCursor | null>({
      infiniteQueryOptions: { ...paging<StaffCursor>(), refetchCachedPages: true },
      providesTags: ['rulings'],
      query: ({ queryArg: view, pageParam: after }) => ({
        operation: 'reviewsToModerate',
        input: { view, after },
      }),
    }),
    filteredWords: build.query<ResultOf<'filteredWords'>, void>({
      query: () => ({ operation: 'filteredWords', input: {} }),
    }),
  }),
});

export const {
  useReviewsInfiniteQuery,
  useFollowedReviewersQuery,
  useReviewerQuery,
  useModerationInfiniteQuery,
  useFilteredWordsQuery,
} = community;
const { invalidateTags, selectCachedArgsForQuery, updateQueryData } = community.util;

/** Changes a review, or with null removes it, on every page that the phone holds. */
const patchPublicPages =
  (reviewId: string, change: Partial<PublicReview> | null): AppThunk =>
  (dispatch, getState) => {
    const patch = (review: PublicReview) =>
      review.id === reviewId ? (change ? { ...review, ...change } : []) : review;
    for (const source of selectCachedArgsForQuery(getState(), 'reviews')) {
      dispatch(
        updateQueryData('reviews', source, ({ pages }) => {
          for (const page of pages) page.reviews = page.reviews.flatMap(patch);
        }),
      );
    }
  };

/** Shows at once, and goes back if the server refuses. */
export const toggleKanpai =
  ({ id, raised, kanpaiCount }: PublicReview): AppThunk<Promise<Outcome<unknown>>> =>
  async (dispatch) => {
    dispatch(patchPublicPages(id, { raised: !raised, kanpaiCount: kanpaiCount + (raised ? -1 : 1) }));
    const outcome = await dispatch(askServer('setKanpai', { reviewId: id, raised: !raised }));
    dispatch(patchPublicPages(id, outcome.ok ? outcome.result : { raised, kanpaiCount }));
    return outcome;
  };

export const ruleOnReview =
  ({ reviewId, hidden }: InputOf<'setReviewHidden'>): AppThunk<Promise<Outcome<unknown>>> =>
  async (dispatch) => {
    const outcome = await dispatch(askAndRefresh('setReviewHidden', { reviewId, hidden }));
    if (outcome.ok && hidden) dispatch(patchPublicPages(reviewId, null));
    dispatch(invalidateTags(['line', 'rulings']));
    return outcome;
  };

export const saveLine =
  (line: InputOf<'saveLine'>): AppThunk<Promise<Outcome<unknown>>> =>
  async (dispatch) => {
    const outcome = await dispatch(askServer('saveLine', line));
    dispatch(invalidateTags(['line']));
    return outcome;
  };

export const filterWord =
  (input: InputOf<'setWordFiltered'>): AppThunk<Promise<Outcome<unknown>>> =>
  async (dispatch) => {
    const outcome = await dispatch(askServer('setWordFiltered', input));
    if (outcome.ok) dispatch(updateQueryData('filteredWords', undefined, () => outcome.result));
    return outcome;
  };
