import type {
  ModerationView,
  PublicPage,
  ReviewOrder,
  StaffCursor,
  StaffPage,
} from '../../domain/community/operations';
import type { Cursor, PublicReview } from '../../domain/community/records';
import { NO_REPORTS } from '../../domain/community/reviews';
import type { InputOf, Outcome, ResultOf } from '../../domain/operations';
import { lookups } from './sync/lookups';
import { askAndRefresh } from './sync/poll';
import { askServer } from './sync/requests';
import type { AppThunk } from './types';

export type ReviewSource = { sakeId: string; order: ReviewOrder } | { authorId: string | null };

const paging = <Next>() => ({
  initialPageParam: null,
  getNextPageParam: ({ next }: { next: Next | null }) => next,
  // Refreshing starts again from the top, rather than paying for every page read before.
  refetchCachedPages: false,
});

const community = lookups.injectEndpoints({
  endpoints: (build) => ({
    reviews: build.infiniteQuery<PublicPage, ReviewSource, Cursor | null>({
      infiniteQueryOptions: paging<Cursor>(),
      query: ({ queryArg: source, pageParam: after }) =>
        'sakeId' in source
          ? { operation: 'sakeReviews', input: { ...source, after } }
          : { operation: 'communityFeed', input: { ...source, after } },
    }),
    reviewer: build.query<ResultOf<'reviewer'>, string>({
      query: (authorId) => ({ operation: 'reviewer', input: { authorId } }),
    }),
    moderation: build.infiniteQuery<StaffPage, ModerationView, StaffCursor | null>({
      infiniteQueryOptions: paging<StaffCursor>(),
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
  useReviewerQuery,
  useModerationInfiniteQuery,
  useFilteredWordsQuery,
} = community;
const { selectCachedArgsForQuery, updateQueryData } = community.util;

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

/** The review keeps its place in the staff's list, so that a slip of the thumb is undone with another tap. */
export const ruleOnReview =
  ({ reviewId, hidden }: InputOf<'setReviewHidden'>): AppThunk<Promise<Outcome<unknown>>> =>
  async (dispatch, getState) => {
    const outcome = await dispatch(askAndRefresh('setReviewHidden', { reviewId, hidden }));
    if (!outcome.ok) return outcome;
    if (hidden) dispatch(patchPublicPages(reviewId, null));
    for (const view of selectCachedArgsForQuery(getState(), 'moderation')) {
      dispatch(
        updateQueryData('moderation', view, ({ pages }) => {
          for (const review of pages.flatMap(({ reviews }) => reviews)) {
            if (review.id === reviewId) Object.assign(review, { hidden, reports: NO_REPORTS });
          }
        }),
      );
    }
    return outcome;
  };

export const filterWord =
  (input: InputOf<'setWordFiltered'>): AppThunk<Promise<Outcome<unknown>>> =>
  async (dispatch) => {
    const outcome = await dispatch(askServer('setWordFiltered', input));
    if (outcome.ok) dispatch(updateQueryData('filteredWords', undefined, () => outcome.result));
    return outcome;
  };
