import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import type { Day } from '../../../../domain/till/books';
import { drawerForm } from '../../../../domain/till/operations';
import { drawerDifference } from '../../../../domain/till/report';
import { signatureOf } from '../../../../domain/till/stamps';
import { useDialogs } from '../../../context/dialogs';
import { useOnline } from '../../../context/online';
import { hapticSuccess } from '../../../device/haptics';
import { useTranslation } from '../../../i18n';
import { useAppSelector, useOperation } from '../../../store/hooks';
import { selectTill } from '../../../store/till/books';
import { formatDateTime, formatYen, joinFacts } from '../../../utils/format';
import {
  Button,
  Callout,
  Card,
  FactRow,
  FormField,
  FormNumberField,
  FormSheet,
  Row,
  Rule,
  Text,
} from '../../common';

export function DrawerCard({ day: { report, summary } }: { day: Day }) {
  const { t, locale } = useTranslation();
  const till = useAppSelector(selectTill);
  const count = summary?.counts.at(-1);
  return (
    <Card gap="md" padding="xl">
      <FactRow
        strong={!count}
        label={t('till.closing.cashExpected')}
        value={formatYen(report.cashExpectedJpy)}
      />
      {count ? (
        <>
          <FactRow label={t('till.drawer.float')} value={formatYen(count.floatJpy)} />
          <FactRow label={t('till.drawer.counted')} value={formatYen(count.countedJpy)} />
          <Rule color="strongRule" />
          <Difference differenceJpy={drawerDifference(count, report)} />
        </>
      ) : (
        <Text variant="small">{t('till.closing.cashHint')}</Text>
      )}
      <EarlierCash amountJpy={report.earlierCashJpy} />
      {summary?.counts.map((each, index) => (
        <Text key={index} variant="small">
          {joinFacts(
            formatDateTime(each.at, locale),
            t('till.drawer.countedBy', { amount: formatYen(each.countedJpy), name: signatureOf(till, each) }),
            each.note,
          )}
        </Text>
      ))}
    </Card>
  );
}

function Difference({ differenceJpy }: { differenceJpy: number }) {
  const { t } = useTranslation();
  const off = t(differenceJpy > 0 ? 'till.drawer.over' : 'till.drawer.short', {
    amount: formatYen(Math.abs(differenceJpy)),
  });
  return (
    <FactRow
      strong
      label={t('till.drawer.difference')}
      value={differenceJpy === 0 ? t('till.drawer.exact') : off}
      color={differenceJpy === 0 ? 'success' : 'warning'}
    />
  );
}

function EarlierCash({ amountJpy }: { amountJpy: number }) {
  const { t } = useTranslation();
  if (amountJpy === 0) return null;
  return <Text variant="small">{t('till.drawer.earlier', { amount: formatYen(amountJpy) })}</Text>;
}

export function DrawerSheet({ day: { report, summary }, onClose }: { day: Day; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const online = useOnline();
  const { run, busy, refusal } = useOperation('closeDay');
  const usualFloatJpy = useAppSelector(selectTill).floatJpy ?? undefined;
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(drawerForm),
    defaultValues: { floatJpy: summary?.counts.at(-1)?.floatJpy ?? usualFloatJpy, note: '' },
  });
  const [floatJpy, countedJpy] = useWatch({ control, name: ['floatJpy', 'countedJpy'] });
  const { businessDay, cashExpectedJpy, unpaid } = report;

  const submit = handleSubmit(async (count) => {
    if (!(await run({ businessDay, cashExpectedJpy, ...count })).ok) return;
    hapticSuccess();
    onClose();
    toast(t('till.drawer.done'));
  });

  return (
    <FormSheet
      title={t('till.drawer.title')}
      action={
        <Button
          label={t(summary ? 'till.drawer.save' : 'till.drawer.confirm')}
          busy={busy}
          disabled={!online}
          onPress={() => submit()}
        />
      }
      dirty={formState.isDirty}
      refusal={refusal}
      onClose={onClose}
    >
      {!summary && unpaid.count > 0 && (
        <Callout tone="warning" text={t('till.closing.stillOpen', { count: unpaid.count })} />
      )}
      <Row gap="md" align="flex-start">
        {(['float', 'counted'] as const).map((field) => (
          <FormNumberField
            key={field}
            fill
            control={control}
            name={`${field}Jpy`}
            label={t(`till.drawer.${field}`)}
            hint={t(`till.drawer.${field}Hint`)}
            prefix="¥"
            inputMode="numeric"
          />
        ))}
      </Row>
      <Card gap="md" aria-live="polite">
        <FactRow label={t('till.closing.cashExpected')} value={formatYen(cashExpectedJpy)} />
        {Number.isSafeInteger(floatJpy) && (
          <FactRow label={t('till.drawer.withFloat')} value={formatYen(cashExpectedJpy + floatJpy)} />
        )}
        {[floatJpy, countedJpy].every(Number.isSafeInteger) && (
          <Difference differenceJpy={drawerDifference({ floatJpy, countedJpy }, report)} />
        )}
        <EarlierCash amountJpy={report.earlierCashJpy} />
      </Card>
      <FormField control={control} name="note" label={t('till.drawer.note')} />
      {!summary && <Text variant="small">{t('till.drawer.effect')}</Text>}
    </FormSheet>
  );
}
