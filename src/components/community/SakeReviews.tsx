import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { REVIEW_ORDERS, type ReviewOrder } from '../../../domain/community/operations';
import { STAR_STEPS } from '../../../domain/journal/ratings';
import type { Score } from '../../../domain/journal/records';
import { without } from '../../../domain/lists';
import { useTranslation } from '../../i18n';
import { selectProfile } from '../../store/account/profile';
import { useAppSelector } from '../../store/hooks';
import { selectRating, selectRatingIsWaiting, selectScore } from '../../store/journal/ratings';
import { colors, radius } from '../../theme';
import { formatNumber } from '../../utils/format';
import { Button, Card, IconButton, Loadable, Row, SortButton, Stack, Stars, Text } from '../common';
import { UnpublishedNote, WaitingMark } from '../journal/RatingStatus';
import { WordTags } from '../journal/TastingWords';
import { GuestReview } from './GuestReview';
import { KanpaiTally } from './KanpaiButton';
import { MoreReviews } from './PagedReviews';
import { ReviewText } from './ReviewText';
import { usePublicReviews } from './useReviewPages';

const FIRST_SCREENFUL = 3;

/** Sake Detail's reviews tab. It scrolls with the page that holds it. */
export function SakeReviews({ sakeId }: { sakeId: string }) {
  const { t } = useTranslation();
  const [order, setOrder] = useState<ReviewOrder>('newest');
  const score = useAppSelector((state) => selectScore(state, sakeId));
  const ownId = useAppSelector(selectProfile)?.authorId;
  const { loading, reviews, next, heldBack } = usePublicReviews({ sakeId, order });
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
          {(none || heldBack) && (
            <Text color="dim">{t(heldBack ? 'community.heldBack' : 'community.noneFromOthers')}</Text>
          )}
          {others.slice(0, drawn).map((review) => (
            <GuestReview key={review.id} review={review} on="sake" />
          ))}
          {next && <MoreReviews {...next} />}
        </Loadable>
      </Stack>
    </Stack>
  );
}

function StarSpread({ score: { ratingAvg, ratingCount, spread } }: { score: Score }) {
  const { t } = useTranslation();
  const average = ratingAvg.toFixed(1);
  const ratings = t('community.ratings', { count: ratingCount });
  return (
    <Row gap="xl">
      <Stack
        accessible
        role="img"
        aria-label={t('community.average', { average, ratings })}
        align="center"
        gap="xxs"
      >
        <Text variant="display">{average}</Text>
        <Stack aria-hidden>
          <Stars stars={ratingAvg} />
        </Stack>
        <Text variant="caption">{ratings}</Text>
      </Stack>
      <Stack fill gap="xxs">
        {[...STAR_STEPS].reverse().map((stars) => (
          <SpreadBar key={stars} stars={stars} count={spread[stars - 1] ?? 0} total={ratingCount} />
        ))}
      </Stack>
    </Row>
  );
}

function SpreadBar({ stars, count, total }: { stars: number; count: number; total: number }) {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('community.spreadBar', { stars, count })} gap="sm">
      <Text variant="caption">{stars}</Text>
      <Stack style={styles.track}>
        <Stack style={[styles.bar, { width: `${(100 * count) / total}%` }]} />
      </Stack>
      <Text variant="caption" align="right" style={styles.count}>
        {formatNumber(count)}
      </Text>
    </Row>
  );
}

/** Drawn from the guest's own rating, so it shows while unsent or hidden too. */
function OwnReview({ sakeId, kanpaiCount }: { sakeId: string; kanpaiCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rating = useAppSelector((state) => selectRating(state, sakeId));
  const waiting = useAppSelector((state) => selectRatingIsWaiting(state, sakeId));
  const edit = () => navigation.navigate('Rate', { sakeId });
  if (!rating) {
    return (
      <Stack gap="sm">
        <Button kind="secondary" icon="create-outline" label={t('journal.rate.write')} onPress={edit} />
        {waiting && <WaitingMark />}
      </Stack>
    );
  }
  return (
    <Card color="selected" gap="sm">
      <Row gap="sm">
        <Stack fill gap="xs" align="flex-start">
          <Text variant="label">{t('journal.rate.yours')}</Text>
          <Stars stars={rating.stars} size={16} />
        </Stack>
        {waiting && <WaitingMark />}
        <IconButton
          icon="create-outline"
          size={20}
          color="accentText"
          label={t('journal.rate.edit')}
          onPress={edit}
        />
      </Row>
      <ReviewText text={rating.text} />
      <WordTags words={rating.words.map((id) => ({ id }))} />
      <KanpaiTally count={kanpaiCount} />
      <UnpublishedNote rating={rating} />
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 8, borderRadius: radius.round, backgroundColor: colors.rule },
  bar: { height: '100%', borderRadius: radius.round, backgroundColor: colors.star },
  count: { minWidth: 22 },
});
