import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { businessDayOf } from '../../../domain/bar/businessDay';
import { grandTotalOf } from '../../../domain/orders/tab';
import { MINUTE, type PlainDate } from '../../../domain/time';
import { EmptyState, LinkCard, Loadable, Rule, Screen, Stack, Text, TopBar } from '../../components/common';
import { DayPicker } from '../../components/till/DayPicker';
import { DayReportView, NetTakings } from '../../components/till/DayReportView';
import { ShareMonthButton } from '../../components/till/ShareMonthButton';
import { useDayReport } from '../../components/till/useDayReport';
import { selectSettings } from '../../store/bar';
import { useAppSelector, useNow } from '../../store/hooks';
import { selectBoardOrders } from '../../store/orders/board';
import type { ScreenProps } from '../../types/routes';
import { formatYen } from '../../utils/format';

export default function ClosingScreen({ navigation }: ScreenProps<'Closing'>) {
  const { t } = useTranslation();
  const today = businessDayOf(useNow(MINUTE), useAppSelector(selectSettings));
  const [businessDay = today, setBusinessDay] = useState<PlainDate>();
  const { day, loading } = useDayReport(businessDay);
  // Earlier days' debts too, so that none is forgotten at closing.
  const stillOpen = useAppSelector(selectBoardOrders).filter((order) => order.businessDay <= businessDay);

  const header = (
    <>
      <TopBar title={t('bar.routes.Closing')} />
      <DayPicker value={businessDay} today={today} onChange={setBusinessDay} />
      <Rule />
    </>
  );
  const reminder = stillOpen.length > 0 && (
    <LinkCard
      icon="alert"
      title={t('till.closing.stillOpen', { count: stillOpen.length })}
      line={t('till.closing.stillOpenHint', { amount: formatYen(grandTotalOf(stillOpen)) })}
      onPress={() => navigation.navigate('OrderBoard')}
    />
  );
  return (
    <Screen
      scroll
      padding="lg"
      gap="section"
      header={header}
      footer={<ShareMonthButton month={businessDay.slice(0, 7)} />}
    >
      <Loadable {...loading}>
        {day?.orders.length ? (
          <>
            <Stack gap="md">
              <NetTakings report={day.report} />
              {reminder}
              <LinkCard
                icon="receipt-outline"
                title={t('bar.routes.DayOrders')}
                line={t('orders.list.count', { count: day.orders.length })}
                onPress={() => navigation.navigate('DayOrders', { businessDay })}
              />
            </Stack>
            <DayReportView report={day.report} />
            <Text variant="small">{t('till.closing.csvHint')}</Text>
          </>
        ) : (
          <>
            {reminder}
            <EmptyState title={t('till.closing.quiet')} hint={t('till.closing.quietHint')} />
          </>
        )}
      </Loadable>
    </Screen>
  );
}
