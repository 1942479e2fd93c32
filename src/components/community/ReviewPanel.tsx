import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Sake } from '../../../domain/catalogue/records';
import type { ReviewFace } from '../../../domain/community/records';
import { useLocale } from '../../i18n';
import { colors, radius, space } from '../../theme';
import { formatDate } from '../../utils/format';
import { Card, Row, Stack, Stars, Tappable, Text } from '../common';
import { SakeSummary } from '../journal/SakeSummary';
import { Monogram } from './Monogram';
import { ReviewText } from './ReviewText';

interface Props {
  review: ReviewFace;
  /** Left out where the whole list is about one sake. */
  sake?: Sake;
  onOpenSake: () => void;
  /** Left out on the author's own page. */
  onOpenAuthor?: () => void;
  children: ReactNode;
}

export function ReviewPanel({ review, sake, onOpenSake, onOpenAuthor, children }: Props) {
  const locale = useLocale();
  const byline = (
    <>
      <Monogram name={review.authorName} />
      <Stack fill>
        <Text variant="label" numberOfLines={1}>
          {review.authorName}
        </Text>
        <Text variant="caption">{formatDate(review.date, locale)}</Text>
      </Stack>
    </>
  );
  return (
    <Card role="article" gap="sm" style={styles.card}>
      <Row gap="sm">
        {onOpenAuthor ? (
          <Tappable onPress={onOpenAuthor} style={styles.byline}>
            {byline}
          </Tappable>
        ) : (
          <View style={styles.byline}>{byline}</View>
        )}
        <Stars stars={review.stars} size={16} />
      </Row>
      {sake && (
        <Tappable onPress={onOpenSake} style={styles.sake}>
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
