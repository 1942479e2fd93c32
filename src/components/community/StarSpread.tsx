import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STAR_STEPS } from '../../../domain/journal/ratings';
import type { Score } from '../../../domain/journal/records';
import { colors, radius } from '../../theme';
import { formatNumber } from '../../utils/format';
import { Row, Stack, Stars, Text } from '../common';

export function StarSpread({ score: { ratingAvg, ratingCount, spread } }: { score: Score }) {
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
        <View aria-hidden>
          <Stars stars={Math.round(ratingAvg)} />
        </View>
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
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * count) / total}%` }]} />
      </View>
      <Text variant="caption" align="right" style={styles.count}>
        {formatNumber(count)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 8, borderRadius: radius.round, backgroundColor: colors.rule },
  bar: { height: '100%', borderRadius: radius.round, backgroundColor: colors.star },
  count: { minWidth: 22 },
});
