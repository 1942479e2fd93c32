import { REVIEWS_PER_PAGE } from '../../../domain/community/operations';
import { awaitsRuling } from '../../../domain/community/reviews';
import { useTranslation } from '../../i18n';
import { useModerationInfiniteQuery } from '../../store/community';

/** How many reviews await a ruling, in words, if any do. They sort first, so one page tells. */
export function useReportedLine(): string | undefined {
  const { t } = useTranslation();
  const firstPage = useModerationInfiniteQuery('all').currentData?.pages[0];
  const count = firstPage?.reviews.filter(awaitsRuling).length;
  if (!count) return undefined;
  return t('community.moderation.awaiting', { reviews: count === REVIEWS_PER_PAGE ? `${count}+` : count });
}
