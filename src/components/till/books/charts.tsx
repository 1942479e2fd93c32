import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTranslation } from '../../../i18n';
import { colors, radius, space } from '../../../theme';
import { formatYen } from '../../../utils/format';
import { Card, Row, Stack, Text } from '../../common';

interface Bar {
  label: string;
  totalJpy: number;
}

const shareOfPeak = (bars: readonly Bar[], { totalJpy }: Bar) =>
  `${(100 * Math.max(0, totalJpy)) / Math.max(1, ...bars.map((bar) => bar.totalJpy))}%` as const;

/** Bars lie on their sides, so that every amount can be written out even on a small phone. */
export function BarChart({ bars, labelWidth }: { bars: readonly Bar[]; labelWidth: number }) {
  const minWidth = labelWidth * useWindowDimensions().fontScale;
  return (
    <Card gap="sm">
      {bars.map((bar, index) => (
        <Row key={index} accessible gap="sm">
          <Text variant="small" align="right" style={{ minWidth, flexShrink: 0 }}>
            {bar.label}
          </Text>
          <Stack style={styles.track}>
            <Stack style={[styles.bar, { width: shareOfPeak(bars, bar) }]} />
          </Stack>
          <Text
            variant="small"
            color={bar.totalJpy > 0 ? 'heading' : 'dim'}
            align="right"
            style={styles.amount}
          >
            {formatYen(bar.totalJpy)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

export function HourChart({ hours }: { hours: readonly { hour: number; totalJpy: number }[] }) {
  const { t } = useTranslation();
  const bars = hours.map(({ hour, totalJpy }) => ({ label: t('till.closing.hour', { hour }), totalJpy }));
  return <BarChart bars={bars} labelWidth={38} />;
}

/** Shows the shape of a run too long to write out, with its ends and its peak named. */
export function ColumnChart({ bars }: { bars: readonly Bar[] }) {
  const { t } = useTranslation();
  const peak = bars.reduce((best, bar) => (bar.totalJpy > best.totalJpy ? bar : best));
  return (
    <Card accessible gap="sm">
      <Text variant="small">
        {t('till.sales.peak', { day: peak.label, amount: formatYen(peak.totalJpy) })}
      </Text>
      <Row align="flex-end" style={styles.columns}>
        {bars.map((bar) => (
          <Stack
            key={bar.label}
            fill
            style={[styles.column, bar === peak && styles.peak, { height: shareOfPeak(bars, bar) }]}
          />
        ))}
      </Row>
      <Row justify="space-between">
        <Text variant="caption">{bars.at(0)?.label}</Text>
        <Text variant="caption">{bars.at(-1)?.label}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 20, borderRadius: radius.tag, backgroundColor: colors.stage },
  bar: { height: '100%', borderRadius: radius.tag, backgroundColor: colors.accentText },
  amount: { minWidth: 72, flexShrink: 0 },
  columns: { height: 140, gap: space.xxs, borderBottomWidth: 1, borderBottomColor: colors.strongRule },
  column: {
    borderTopLeftRadius: radius.tag,
    borderTopRightRadius: radius.tag,
    backgroundColor: colors.accentText,
  },
  peak: { backgroundColor: colors.gold },
});
