import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Sake } from '../../../domain/catalogue/records';
import type { ReviewFace } from '../../../domain/community/records';
import { useLocale } from '../../i18n';
import { colors, radius, space } from '../../theme';
import { formatDate } from '../../utils/format';
import { SakeSummary } from '../catalogue/SakeSummary';
import { Card, Row, Stack, Stars, Tappable, Text } from '../common';
import { Monogram } from './Monogram';
import { ReviewText } from './ReviewText';

interface Props {
  review: ReviewFace;
  /** Left out where the whole list is about one sake. */
  sake?: Sake;
  onOpenSake: () => void;
  /** Left out on the author's own page. */
  onOpenAuthor?: (authorId: string) => void;
  children: ReactNode;
}

export function ReviewPanel({ review, sake, onOpenSake, onOpenAuthor, children }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { author } = review;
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
        {author && onOpenAuthor ? (
          <Tappable onPress={() => onOpenAuthor(author.id)} style={styles.byline}>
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
