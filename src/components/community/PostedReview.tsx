import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ReviewFace } from '../../../domain/community/records';
import { useTranslation } from '../../i18n';
import { selectSake } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { colors, radius, space } from '../../theme';
import { formatDate } from '../../utils/format';
import { SakeSummary } from '../catalogue/SakeSummary';
import { Card, Row, Stack, Stars, Tappable, Text } from '../common';
import { Monogram } from './Monogram';
import { ReviewText } from './ReviewText';

export type ReviewPlace = 'feed' | 'sake' | 'reviewer';

interface Props {
  review: ReviewFace;
  /** A review does not lead to the page that it is already on. */
  on: ReviewPlace;
  children: ReactNode;
}

export function PostedReview({ review, on, children }: Props) {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const { sakeId, author } = review;
  const sake = useAppSelector((state) => selectSake(state, sakeId ?? ''));
  const byline = (
    <>
      <Monogram name={author?.name} />
      <Stack fill>
        <Text variant="label" numberOfLines={1}>
          {author?.name ?? t('community.unsigned')}
        </Text>
        <Text variant="caption">
          {author ? formatDate(review.date, locale) : t('community.signedTomorrow')}
        </Text>
      </Stack>
    </>
  );
  return (
    <Card role="article" gap="sm" style={styles.card}>
      <Row gap="sm">
        {author && on !== 'reviewer' ? (
          <Tappable
            onPress={() => navigation.navigate('Reviewer', { authorId: author.id })}
            style={styles.byline}
          >
            {byline}
          </Tappable>
        ) : (
          <Stack style={styles.byline}>{byline}</Stack>
        )}
        {sakeId ? (
          <Stars stars={review.stars} size={16} />
        ) : (
          <Text variant="small">{t('community.line.title')}</Text>
        )}
      </Row>
      {sake && on !== 'sake' && (
        <Tappable onPress={() => navigation.navigate('SakeDetail', { sakeId: sake.id })} style={styles.sake}>
          <SakeSummary sake={sake} size={44} />
        </Tappable>
      )}
      <ReviewText text={review.text} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  byline: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  sake: { padding: space.sm, borderRadius: radius.card, backgroundColor: colors.stage },
});
