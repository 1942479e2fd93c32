import type { Day } from '../../../../domain/till/books';
import type { Tally } from '../../../../domain/till/report';
import { useTranslation } from '../../../i18n';
import { formatYen } from '../../../utils/format';
import { Card, FactRow, OutOfSight, Rule, Section, Text } from '../../common';
import { HourChart } from './charts';
import { DrawerCard } from './Drawer';
import { BestSellers } from './SellerRow';

export function NetTakings({ totalJpy, hint }: { totalJpy: number; hint: string }) {
  const { t } = useTranslation();
  return (
    <Card accessible color="accent" padding="xl" gap="xxs">
      <Text variant="label">{t('till.closing.net')}</Text>
      <Text variant="display">{formatYen(totalJpy)}</Text>
      <Text variant="small" color="heading">
        {hint}
      </Text>
    </Card>
  );
}

export function DayReportView({ day }: { day: Day }) {
  const { t } = useTranslation();
  const { report } = day;
  // A bar is shown no row for what it does not do.
  const methods = report.byMethod.filter(({ method, count }) => method !== 'gateway' || count > 0);
  const reductions = (['comps', 'discounts', 'takenOff'] as const).filter((kind) => report[kind].count > 0);
  const afterwards = (['settledLater', 'orderedLater'] as const).filter((kind) => day[kind].count > 0);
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
        <DrawerCard day={day} />
      </Section>
      <OutOfSight>
        <Section title={t('till.closing.notTaken')}>
          <Card gap="md" padding="xl">
            {(['unpaid', 'writeOffs', 'cancelled', ...reductions] as const).map((kind) => (
              <TallyRow key={kind} label={t(`till.closing.${kind}`)} tally={report[kind]} />
            ))}
          </Card>
          {afterwards.length > 0 && (
            <Card gap="md" padding="xl">
              {afterwards.map((kind) => (
                <TallyRow key={kind} label={t(`till.closing.${kind}`)} tally={day[kind]} />
              ))}
              <Text variant="small">{t('till.closing.laterHint')}</Text>
            </Card>
          )}
        </Section>
        {report.byHour.length > 0 && (
          <>
            <Section title={t('till.closing.byHour')}>
              <HourChart hours={report.byHour} />
            </Section>
            <BestSellers sellers={report.sellers} />
          </>
        )}
      </OutOfSight>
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
