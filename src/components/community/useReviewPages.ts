import { useMemo } from 'react';
import type { PublicReview, ReviewFace } from '../../../domain/community/records';
import { useReviewsInfiniteQuery, type ReviewSource } from '../../store/community';
import { useAppSelector, useLookupLoading } from '../../store/hooks';
import { selectList } from '../../store/journal/lists';
import type { ReviewPages } from './PagedReviews';

interface PagedLookup<Item> {
  currentData?: { pages: { reviews: Item[] }[] };
  isError: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  hasNextPage: boolean;
  refetch: () => PromiseLike<unknown>;
  fetchNextPage: () => unknown;
}

export function useReviewPages<Item extends ReviewFace>(lookup: PagedLookup<Item>): ReviewPages<Item> {
  const { currentData, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = lookup;
  const reviews = useMemo(() => {
    const all = currentData?.pages.flatMap((page) => page.reviews) ?? [];
    // A review that changed places between two pages arrives twice.
    return [...new Map(all.map((review) => [review.id, review])).values()];
  }, [currentData]);
  return {
    loading: useLookupLoading(lookup),
    reviews,
    next: hasNextPage
      ? { busy: isFetching, failed: isFetchNextPageError, load: () => void fetchNextPage() }
      : null,
  };
}

/** Blocked authors are left out here, so that blocking works at once and with no connection. */
export function usePublicReviews(source: ReviewSource): ReviewPages<PublicReview> {
  const pages = useReviewPages(useReviewsInfiniteQuery(source));
  const blocked = useAppSelector((state) => selectList(state, 'blockedAuthors'));
  const reviews = useMemo(
    // An unsigned review may be a blocked author's, and dropping only theirs would give away that they are here.
    () =>
      pages.reviews.filter(({ author }) => (author ? !blocked.includes(author.id) : blocked.length === 0)),
    [pages.reviews, blocked],
  );
  return { ...pages, reviews };
}
