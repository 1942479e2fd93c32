import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { localised } from '../../../domain/language';
import type { BestSeller, DayReport, Tally } from '../../../domain/till/report';
import { useLocale } from '../../i18n';
import { colors, radius } from '../../theme';
import { formatNumber, formatYen, joinFacts } from '../../utils/format';
import { SakeThumbnail } from '../catalogue/SakePicture';
import { Card, FactRow, Row, Rule, Section, Stack, Text } from '../common';

export function NetTakings({ report: { net } }: { report: DayReport }) {
  const { t } = useTranslation();
  return (
    <Card accessible color="accent" padding="xl" gap="xxs">
      <Text variant="label">{t('till.closing.net')}</Text>
      <Text variant="display">{formatYen(net.totalJpy)}</Text>
      <Text variant="small" color="heading">
        {t('till.closing.netHint')}
      </Text>
    </Card>
  );
}

export function DayReportView({ report }: { report: DayReport }) {
  const { t } = useTranslation();
  // Most bars take no payment in the app, and should not be shown a row for it.
  const methods = report.byMethod.filter(({ method, count }) => method !== 'gateway' || count > 0);
  return (
    <>
      <Section title={t('till.closing.takings')}>
        <Card gap="md" padding="xl">
          {methods.map((tally) => (
            <TallyRow key={tally.method} label={t(`common.paymentMethods.${tally.method}`)} tally={tally} />
          ))}
          <TallyRow label={t('till.closing.refunds')} tally={report.refunds} />
          <Rule color="strongRule" />
          <FactRow strong label={t('orders.totals.total')} value={formatYen(report.net.totalJpy)} />
          <FactRow label={t('till.closing.tax')} value={formatYen(report.net.taxJpy)} />
        </Card>
        <Card gap="xs" padding="xl">
          <FactRow strong label={t('till.closing.cashExpected')} value={formatYen(report.cashExpectedJpy)} />
          <Text variant="small">{t('till.closing.cashHint')}</Text>
        </Card>
      </Section>
      <Section title={t('till.closing.notTaken')}>
        <Card gap="md" padding="xl">
          {(['unpaid', 'writeOffs', 'cancelled'] as const).map((kind) => (
            <TallyRow key={kind} label={t(`till.closing.${kind}`)} tally={report[kind]} />
          ))}
        </Card>
      </Section>
      {report.byHour.length > 0 && (
        <>
          <Section title={t('till.closing.byHour')}>
            <HourChart hours={report.byHour} />
          </Section>
          <Section
            title={t('till.closing.bestSellers')}
            right={<Text variant="small">{t('till.closing.beforeTax')}</Text>}
          >
            {report.bestSellers.map((seller, rank) => (
              <SellerRow key={rank} {...seller} />
            ))}
          </Section>
        </>
      )}
    </>
  );
}

function TallyRow({ label, tally: { count, totalJpy } }: { label: string; tally: Tally }) {
  const { t } = useTranslation();
  return (
    <FactRow
      label={t('till.closing.counted', { label, orders: count })}
      value={formatYen(totalJpy)}
      color={count === 0 ? 'dim' : undefined}
    />
  );
}

function SellerRow({ sakeId, nameSnapshot, servings, ml, subtotalJpy }: BestSeller) {
  const { t } = useTranslation();
  return (
    <Row accessible gap="md">
      <SakeThumbnail sake={{ id: sakeId ?? '', ...nameSnapshot }} size={48} />
      <Stack fill>
        <Text variant="label">{localised(nameSnapshot, 'name', useLocale())}</Text>
        <Text variant="small">
          {joinFacts(
            t('till.closing.servings', { count: servings }),
            t('common.ml', { ml: formatNumber(ml) }),
          )}
        </Text>
      </Stack>
      <Text color="heading">{formatYen(subtotalJpy)}</Text>
    </Row>
  );
}

/** Bars lie on their sides, so that every amount can be written out even on a small phone. */
function HourChart({ hours }: { hours: DayReport['byHour'] }) {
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
