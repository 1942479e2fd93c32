import { useState } from 'react';
import { latinName } from '../../../domain/catalogue/names';
import { wareOn } from '../../../domain/menu/portions';
import { sumOf } from '../../../domain/numbers';
import {
  afterMerges,
  hoursOver,
  runningOut,
  SALES_PERIODS,
  sellersOver,
  slowestOf,
  tradingDays,
  type SalesDay,
} from '../../../domain/till/sales';
import {
  Button,
  EmptyState,
  Loadable,
  OutOfSight,
  PillFilter,
  Screen,
  Section,
  Stack,
  Text,
  TopBar,
} from '../../components/common';
import { BarChart, ColumnChart, HourChart } from '../../components/till/books/charts';
import { NetTakings } from '../../components/till/books/DayReportView';
import { BestSellers, SellerRow } from '../../components/till/books/SellerRow';
import { useTranslation } from '../../i18n';
import { selectSettings } from '../../store/bar';
import { selectSakes } from '../../store/catalogue';
import { useAppSelector, useLookupLoading } from '../../store/hooks';
import { selectMenu } from '../../store/menu/offers';
import { useSalesReportQuery } from '../../store/till/books';
import { space } from '../../theme';
import { formatNumber, formatShortDate, formatYen, joinFacts } from '../../utils/format';

const [WEEK] = SALES_PERIODS;
const ROWS = 5;

export default function SalesScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<number>(WEEK);
  const { dayCutOff } = useAppSelector(selectSettings);
  const lookup = useSalesReportQuery(period);
  const sakes = useAppSelector(selectSakes);
  const days = (lookup.currentData ?? []).map((day) => afterMerges(day, sakes));
  const nights = tradingDays(days);
  const totalJpy = sumOf(days, (day) => day.net.totalJpy);

  const header = (
    <>
      <TopBar title={t('bar.routes.Sales')} />
      <Stack style={{ paddingVertical: space.sm }}>
        <PillFilter
          options={SALES_PERIODS.map((value) => ({ value, label: t('till.sales.period', { days: value }) }))}
          value={period}
          onChange={setPeriod}
        />
      </Stack>
    </>
  );
  return (
    <Screen scroll padding="lg" gap="section" header={header}>
      <Loadable {...useLookupLoading(lookup)}>
        {nights > 0 ? (
          <>
            <Stack gap="sm">
              <NetTakings
                totalJpy={totalJpy}
                hint={t('till.sales.average', {
                  count: nights,
                  amount: formatYen(Math.round(totalJpy / nights)),
                })}
              />
              <Text variant="small">{t('till.sales.hint')}</Text>
            </Stack>
            <ByDay key={period} days={days} />
            <Section title={t('till.closing.byHour')}>
              <HourChart hours={hoursOver(days, dayCutOff)} />
            </Section>
            <BestSellers sellers={sellersOver(days)} />
            <OutOfSight>
              <MenuPace days={days} />
            </OutOfSight>
          </>
        ) : (
          <EmptyState title={t('till.sales.empty')} hint={t('till.sales.hint')} />
        )}
      </Loadable>
    </Screen>
  );
}

function ByDay({ days }: { days: SalesDay[] }) {
  const { t, locale } = useTranslation();
  const [inFull, setInFull] = useState(days.length <= WEEK);
  const bars = days.map(({ businessDay, net }) => ({ label: formatShortDate(businessDay, locale), ...net }));
  const showAll = (
    <Button kind="plain" size="small" label={t('till.sales.figures')} onPress={() => setInFull(true)} />
  );
  return (
    <Section title={t('till.sales.byDay')} right={!inFull && showAll}>
      {inFull ? <BarChart bars={bars} labelWidth={76} /> : <ColumnChart bars={bars} />}
    </Section>
  );
}

/** Tonight's menu held against those days' sales. */
function MenuPace({ days }: { days: SalesDay[] }) {
  const { t } = useTranslation();
  const menu = useAppSelector(selectMenu);
  const sakes = useAppSelector(selectSakes);
  const slowest = slowestOf(days, menu).slice(0, ROWS);
  const scarcest = runningOut(days, menu).slice(0, ROWS);
  const named = (id: string) => {
    const sake = sakes[id];
    if (sake) return { id, sakeId: id, name: { nameJa: sake.nameJa, nameEn: latinName(sake) } };
    return { id, sakeId: null, name: wareOn(menu, id) ?? { nameJa: '', nameEn: '' } };
  };
  return (
    <>
      {slowest.length > 0 && (
        <Section title={t('till.sales.slowest')}>
          {slowest.map(({ id, servings }) => (
            <SellerRow key={id} {...named(id)} figure={t('till.closing.sold', { servings })} />
          ))}
        </Section>
      )}
      {scarcest.length > 0 && (
        <Section title={t('till.sales.runningOut')}>
          {scarcest.map(({ id, servingMl, unit, left, nights }) => (
            <SellerRow
              key={`${id}/${servingMl}`}
              {...named(id)}
              detail={joinFacts(
                servingMl !== null && t('common.ml', { ml: servingMl }),
                t(`till.sales.left.${unit}`, { left: formatNumber(left) }),
              )}
              figure={
                nights < 1
                  ? t('till.sales.underANight')
                  : t('till.sales.nights', { count: Math.floor(nights) })
              }
            />
          ))}
          <Text variant="small">{t('till.sales.runningOutHint')}</Text>
        </Section>
      )}
    </>
  );
}
