import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { businessDayOf } from '../../../domain/bar/businessDay';
import { grandTotalOf } from '../../../domain/orders/tab';
import type { Day } from '../../../domain/till/books';
import { addDays, MINUTE, type PlainDate } from '../../../domain/time';
import {
  Button,
  Callout,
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
import { useSharing } from '../../components/common/useSharing';
import { useQuickOperation } from '../../components/orders/board/useQuickOperation';
import { DayReportView, NetTakings } from '../../components/till/books/DayReportView';
import { DrawerSheet } from '../../components/till/books/Drawer';
import { useDay } from '../../components/till/books/useDay';
import { useDialogs } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { shareFile } from '../../device/share';
import { useTranslation } from '../../i18n';
import { selectRole } from '../../store/account/session';
import { selectSettings } from '../../store/bar';
import { useAppSelector, useNow, useOperation } from '../../store/hooks';
import { selectBoardOrders } from '../../store/orders/board';
import { useTillDay } from '../../store/till/books';
import { space } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { formatDateWithWeekday, formatMonth, formatYen } from '../../utils/format';

export default function ClosingScreen({ navigation }: ScreenProps<'Closing'>) {
  const { t } = useTranslation();
  const today = businessDayOf(useNow(MINUTE), useAppSelector(selectSettings));
  const [businessDay = today, setBusinessDay] = useState<PlainDate>();
  const tillDay = useTillDay();
  const [counting, setCounting] = useState(false);
  const { day, loading } = useDay(businessDay);
  // Earlier days' debts too, so that none is forgotten at closing.
  const stillOpen = useAppSelector(selectBoardOrders).filter((order) => order.businessDay <= businessDay);

  const header = (
    <>
      <TopBar
        title={t('bar.routes.Closing')}
        right={
          <Button
            kind="plain"
            size="small"
            label={t('bar.routes.Sales')}
            onPress={() => navigation.navigate('Sales')}
          />
        }
      />
      <DayPicker value={businessDay} today={tillDay} onChange={setBusinessDay} />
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
  const closed = Boolean(day?.summary?.counts.length);
  const count = day && businessDay <= today && (
    <Button
      kind={closed || day.orders.length === 0 ? 'secondary' : 'primary'}
      icon={closed ? 'calculator-outline' : 'lock-closed-outline'}
      label={t(closed ? 'till.drawer.again' : 'till.drawer.open')}
      onPress={() => setCounting(true)}
    />
  );
  return (
    <Screen scroll padding="lg" gap="section" header={header} footer={count}>
      <Loadable {...loading}>
        {day && (closed || day.orders.length > 0) ? (
          <>
            <Stack gap="md">
              <NetTakings totalJpy={day.report.net.totalJpy} hint={t('till.closing.netHint')} />
              <FrozenNote day={day} today={today} />
              {reminder}
              <LinkCard
                icon="receipt-outline"
                title={t('bar.routes.DayOrders')}
                line={t('orders.list.count', { count: day.orders.length })}
                onPress={() => navigation.navigate('DayOrders', { businessDay })}
              />
            </Stack>
            <DayReportView day={day} />
          </>
        ) : (
          <>
            {reminder}
            <EmptyState title={t('till.closing.quiet')} hint={t('till.closing.quietHint')} />
          </>
        )}
        <ShareMonthButton month={businessDay.slice(0, 7)} />
      </Loadable>
      {counting && day && <DrawerSheet day={day} onClose={() => setCounting(false)} />}
    </Screen>
  );
}

function FrozenNote({ day: { summary, report }, today }: { day: Day; today: PlainDate }) {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const admin = useAppSelector(selectRole) === 'admin';
  const { run, busy } = useQuickOperation('reopenDay');
  if (!summary) return null;

  async function reopen() {
    const question = { title: t('till.closing.reopen'), message: t('till.closing.reopenEffect') };
    if (await confirm({ ...question, confirmLabel: question.title })) await run({ businessDay: today });
  }

  const closed = summary.counts.length > 0;
  return (
    <>
      <Callout
        tone={closed ? 'success' : 'info'}
        text={t(closed ? 'till.closing.closed' : 'till.closing.frozen')}
      />
      {admin && report.businessDay === today && (
        <Button kind="plain" size="small" label={t('till.closing.reopen')} busy={busy} onPress={reopen} />
      )}
    </>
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
  const { t, locale } = useTranslation();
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
  const { t, locale } = useTranslation();
  const online = useOnline();
  const { run, refusal } = useOperation('monthReport');
  const { share, sharing } = useSharing(async () => {
    const outcome = await run({ month, locale });
    if (outcome.ok) await shareFile(outcome.result);
  });

  return (
    <Stack gap="sm">
      <RefusalNote refusal={refusal} />
      <Button
        kind="secondary"
        icon="share-outline"
        label={t('till.closing.csv', { month: formatMonth(month, locale) })}
        busy={sharing}
        disabled={!online}
        onPress={share}
      />
      <Text variant="small">{t('till.closing.csvHint')}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
