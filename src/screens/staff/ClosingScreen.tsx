import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { businessDayOf } from '../../../domain/bar/businessDay';
import { grandTotalOf } from '../../../domain/orders/tab';
import { MINUTE, type PlainDate } from '../../../domain/time';
import { EmptyState, LinkCard, Loadable, Rule, Screen, Stack, Text, TopBar } from '../../components/common';
import { DayPicker } from '../../components/console/DayPicker';
import { DayReportView, NetTakings } from '../../components/console/DayReportView';
import { selectSettings } from '../../store/bar';
import { selectBoardOrders } from '../../store/console';
import { useAppSelector, useNow } from '../../store/hooks';
import type { ScreenProps } from '../../types/routes';
import { formatYen } from '../../utils/format';
import { ShareMonthButton } from '../parts/console/ShareMonthButton';
import { useDayReport } from '../parts/console/useDayReport';

export default function ClosingScreen({ navigation }: ScreenProps<'Closing'>) {
  const { t } = useTranslation();
  const today = businessDayOf(useNow(MINUTE), useAppSelector(selectSettings));
  const [businessDay = today, setBusinessDay] = useState<PlainDate>();
  const { day, loading } = useDayReport(businessDay);
  // Earlier days' debts too, so that none is forgotten at closing.
  const stillOpen = useAppSelector(selectBoardOrders).filter((order) => order.businessDay <= businessDay);

  const header = (
    <>
      <TopBar title={t('staff.routes.Closing')} />
      <DayPicker value={businessDay} today={today} onChange={setBusinessDay} />
      <Rule />
    </>
  );
  const reminder = stillOpen.length > 0 && (
    <LinkCard
      icon="alert"
      title={t('staff.closing.stillOpen', { count: stillOpen.length })}
      line={t('staff.closing.stillOpenHint', { amount: formatYen(grandTotalOf(stillOpen)) })}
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
                title={t('staff.routes.DayOrders')}
                line={t('ordering.orders.count', { count: day.orders.length })}
                onPress={() => navigation.navigate('DayOrders', { businessDay })}
              />
            </Stack>
            <DayReportView report={day.report} />
            <Text variant="small">{t('staff.closing.csvHint')}</Text>
          </>
        ) : (
          <>
            {reminder}
            <EmptyState title={t('staff.closing.quiet')} hint={t('staff.closing.quietHint')} />
          </>
        )}
      </Loadable>
    </Screen>
  );
}
