import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REVIEW_ORDERS, type ReviewOrder } from '../../../domain/community/operations';
import { without } from '../../../domain/lists';
import { selectProfile } from '../../store/account/profile';
import { useAppSelector } from '../../store/hooks';
import { selectScore } from '../../store/journal/ratings';
import { Loadable, Row, SortButton, Stack, Text } from '../common';
import { GuestReview } from './GuestReview';
import { OwnReview } from './OwnReview';
import { MoreReviews } from './PagedReviews';
import { StarSpread } from './StarSpread';
import { usePublicReviews } from './useReviewPages';

const FIRST_SCREENFUL = 3;

/** Sake Detail's reviews tab. It scrolls with the page that holds it. */
export function SakeReviews({ sakeId }: { sakeId: string }) {
  const { t } = useTranslation();
  const [order, setOrder] = useState<ReviewOrder>('newest');
  const score = useAppSelector((state) => selectScore(state, sakeId));
  const ownId = useAppSelector(selectProfile)?.authorId;
  const { loading, reviews, next } = usePublicReviews({ sakeId, order });
  const own = reviews.find(({ author }) => author !== null && author.id === ownId);
  const others = without(reviews, own);
  // The rest of a page follows in the background, where it holds up no touch.
  const drawn = Math.max(FIRST_SCREENFUL, useDeferredValue(others.length, 0));
  const none = loading.status === 'ready' && others.length === 0 && !next;
  return (
    <Stack gap="lg">
      {score?.ratingCount ? <StarSpread score={score} /> : null}
      <OwnReview sakeId={sakeId} kanpaiCount={own?.kanpaiCount ?? 0} />
      <Stack gap="md">
        <Row gap="sm">
          <Text role="heading" variant="heading" fill>
            {t('community.fromOthers')}
          </Text>
          {!none && (
            <SortButton
              options={REVIEW_ORDERS.map((value) => ({ value, label: t(`community.orders.${value}`) }))}
              value={order}
              onChange={setOrder}
            />
          )}
        </Row>
        <Loadable {...loading}>
          {none && <Text color="dim">{t('community.noneFromOthers')}</Text>}
          {others.slice(0, drawn).map((review) => (
            <GuestReview key={review.id} review={review} on="sake" />
          ))}
          {next && <MoreReviews {...next} />}
        </Loadable>
      </Stack>
    </Stack>
  );
}
