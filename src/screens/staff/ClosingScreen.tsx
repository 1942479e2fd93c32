import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { businessDayOf } from '../../../domain/bar/businessDay';
import { grandTotalOf } from '../../../domain/orders/tab';
import { addDays, MINUTE, type PlainDate } from '../../../domain/time';
import {
  Button,
  EmptyState,
  Icon,
  IconButton,
  LinkCard,
  Loadable,
  OptionSheet,
  RefusalNote,
  Row,
  Rule,
  Screen,
  Stack,
  Tappable,
  Text,
  TopBar,
} from '../../components/common';
import { DayReportView, NetTakings } from '../../components/till/DayReportView';
import { useDayReport } from '../../components/till/useDayReport';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { shareFile } from '../../device/share';
import { useLocale } from '../../i18n';
import { selectSettings } from '../../store/bar';
import { useAppSelector, useNow, useOperation } from '../../store/hooks';
import { selectBoardOrders } from '../../store/orders/board';
import { space } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { formatDateWithWeekday, formatMonth, formatYen } from '../../utils/format';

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

/** Enough to reach all of last month. Choosing the oldest brings the days before it. */
const DAYS_OFFERED = 62;

interface DayPickerProps {
  value: PlainDate;
  today: PlainDate;
  onChange: (day: PlainDate) => void;
}

function DayPicker({ value, today, onChange }: DayPickerProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [choosing, setChoosing] = useState(false);
  const days = new Set([today, ...Array.from({ length: DAYS_OFFERED }, (_, back) => addDays(value, -back))]);
  return (
    <Row padding="xs">
      <IconButton
        icon="chevron-back"
        label={t('till.closing.previous')}
        onPress={() => onChange(addDays(value, -1))}
      />
      <Tappable onPress={() => setChoosing(true)} style={styles.day}>
        <Text variant="strong" align="center">
          {formatDateWithWeekday(value, locale)}
        </Text>
        <Icon name="chevron-down" size={14} color="dim" />
      </Tappable>
      <IconButton
        icon="chevron-forward"
        label={t('till.closing.next')}
        disabled={value >= today}
        onPress={() => onChange(addDays(value, 1))}
      />
      {choosing && (
        <OptionSheet
          title={t('till.closing.chooseDay')}
          options={[...days].map((day) => ({ value: day, label: formatDateWithWeekday(day, locale) }))}
          value={value}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </Row>
  );
}

/** `month` is `YYYY-MM`. */
function ShareMonthButton({ month }: { month: string }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const online = useOnline();
  const { inform } = useDialogs();
  const { run, busy, refusal } = useOperation('monthReport');

  async function share() {
    const outcome = await run({ month, locale });
    if (!outcome.ok) return;
    await shareFile(outcome.result).catch(() =>
      inform({ title: t('common.notDone'), message: t('till.closing.shareFailed') }),
    );
  }

  return (
    <>
      <RefusalNote refusal={refusal} />
      <Button
        kind="secondary"
        icon="share-outline"
        label={t('till.closing.csv', { month: formatMonth(month, locale) })}
        busy={busy}
        disabled={!online}
        onPress={share}
      />
    </>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
