import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import type { PublicReview, ReviewFace } from '../../../domain/community/records';
import { selectProfile } from '../../store/account/profile';
import { useReviewsInfiniteQuery, type ReviewSource } from '../../store/community';
import { useAppSelector, useFeedLoading, useLookupLoading } from '../../store/hooks';
import { selectList } from '../../store/journal/lists';
import { selectRatings, selectScores } from '../../store/journal/ratings';
import type { ReviewPages } from './PagedReviews';

interface PagedLookup<Item> {
  currentData?: { pages: { reviews: Item[] }[] };
  isError: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  hasNextPage: boolean;
  refetch: (options?: { refetchCachedPages: boolean }) => PromiseLike<unknown>;
  fetchNextPage: () => unknown;
}

/** Fetches the pages again when a review of one of these sakes changes, or if the list is covered, on return to it. */
function useRevisions({ isFetching, refetch }: PagedLookup<unknown>, sakeIds: string[]): void {
  const focused = useIsFocused();
  const scores = useAppSelector(selectScores);
  const seen = useRef(scores);
  useEffect(() => {
    if (!focused || isFetching || seen.current === scores) return;
    const before = seen.current;
    seen.current = scores;
    if (sakeIds.some((id) => scores[id]?.revision !== before[id]?.revision))
      void refetch({ refetchCachedPages: true });
  });
}

export function useReviewPages<Item extends ReviewFace>(
  lookup: PagedLookup<Item>,
  sakeId?: string,
): ReviewPages<Item> {
  const { currentData, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = lookup;
  const reviews = useMemo(() => {
    const all = currentData?.pages.flatMap((page) => page.reviews) ?? [];
    // A review that changed places between two pages arrives twice.
    return [...new Map(all.map((review) => [review.id, review])).values()];
  }, [currentData]);
  useRevisions(lookup, sakeId ? [sakeId] : reviews.flatMap((review) => review.sakeId ?? []));
  return {
    loading: useLookupLoading(lookup),
    reviews,
    next: hasNextPage
      ? { busy: isFetching, failed: isFetchNextPageError, load: () => void fetchNextPage() }
      : null,
  };
}

/** Blocks and the guest's own edits are applied here, so that they show at once and with no connection. */
export function usePublicReviews(source: ReviewSource): ReviewPages<PublicReview> & { heldBack: boolean } {
  const pages = useReviewPages(
    useReviewsInfiniteQuery(source),
    'sakeId' in source ? source.sakeId : undefined,
  );
  const blocked = useAppSelector((state) => selectList(state, 'blockedAuthors'));
  const ratings = useAppSelector(selectRatings);
  const ratingsKnown = useFeedLoading('journal').status === 'ready';
  const ownId = useAppSelector(selectProfile)?.authorId;
  const reviews = useMemo(() => {
    function asRated(review: PublicReview) {
      if (!ratingsKnown || !review.author || review.author.id !== ownId) return review;
      const { stars = 0, text, hidden, blockedWord } = ratings[review.sakeId ?? ''] ?? {};
      return text && !hidden && !blockedWord ? { ...review, stars, text } : [];
    }
    // An unsigned review may be a blocked author's, and dropping only theirs would give away that they are here.
    const isWanted = ({ author }: PublicReview) =>
      author ? !blocked.includes(author.id) : blocked.length === 0;
    return pages.reviews.filter(isWanted).flatMap(asRated);
  }, [pages.reviews, blocked, ratings, ratingsKnown, ownId]);
  return { ...pages, reviews, heldBack: blocked.length > 0 && pages.reviews.some(({ author }) => !author) };
}
