import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayReport } from '../../../domain/till/report';
import { colors, radius } from '../../theme';
import { formatYen } from '../../utils/format';
import { Card, Row, Text } from '../common';

/** Bars lie on their sides, so that every amount can be written out even on a small phone. */
export function HourChart({ hours }: { hours: DayReport['byHour'] }) {
  const { t } = useTranslation();
  const peakJpy = Math.max(1, ...hours.map((hour) => hour.totalJpy));
  return (
    <Card gap="sm">
      {hours.map(({ hour, totalJpy }, index) => (
        <Row key={index} accessible gap="sm">
          <Text variant="small" align="right" style={styles.hour}>
            {t('till.closing.hour', { hour })}
          </Text>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * totalJpy) / peakJpy}%` }]} />
          </View>
          <Text variant="small" color={totalJpy > 0 ? 'heading' : 'dim'} align="right" style={styles.amount}>
            {formatYen(totalJpy)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  hour: { minWidth: 38, flexShrink: 0 },
  track: { flex: 1, height: 20, borderRadius: radius.tag, backgroundColor: colors.stage },
  bar: { height: '100%', borderRadius: radius.tag, backgroundColor: colors.accentText },
  amount: { minWidth: 58, flexShrink: 0 },
});
