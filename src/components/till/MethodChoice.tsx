import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COUNTER_METHODS } from '../../../domain/till/records';
import { formatYen } from '../../utils/format';
import { Chip, FormNumberField, Row, Stack, Text } from '../common';

export type CounterMethod = (typeof COUNTER_METHODS)[number];

interface Props {
  dueJpy: number;
  value: CounterMethod;
  onChange: (method: CounterMethod) => void;
}

export function MethodChoice({ dueJpy, value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Stack gap="lg">
      <Row wrap gap="sm" align="stretch" role="radiogroup" aria-label={t('till.receipt.method')}>
        {COUNTER_METHODS.map((method) => (
          <Chip
            key={method}
            label={t(`common.paymentMethods.${method}`)}
            selected={method === value}
            onPress={() => onChange(method)}
            style={styles.method}
          />
        ))}
      </Row>
      {value === 'cash' && <Change dueJpy={dueJpy} />}
    </Stack>
  );
}

/** Only helps with the sum: what was handed over is not recorded. */
function Change({ dueJpy }: { dueJpy: number }) {
  const { t } = useTranslation();
  const { control } = useForm<{ receivedJpy: number | null }>({ defaultValues: { receivedJpy: null } });
  const changeJpy = (useWatch({ control, name: 'receivedJpy' }) ?? dueJpy) - dueJpy;
  const readable = Number.isSafeInteger(changeJpy);
  return (
    <Row gap="lg" align="flex-start">
      <FormNumberField
        fill
        control={control}
        name="receivedJpy"
        label={t('till.counter.received')}
        prefix="¥"
        inputMode="numeric"
        error={readable ? undefined : t('common.problems.notWhole')}
      />
      <Stack fill gap="md" align="flex-end" accessible aria-live="polite">
        <Text>{t(changeJpy < 0 ? 'till.counter.short' : 'till.counter.change')}</Text>
        <Text variant="hero" color={changeJpy < 0 ? 'dangerText' : 'heading'}>
          {readable ? formatYen(Math.abs(changeJpy)) : '–'}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  method: { flexGrow: 1, minWidth: '25%', minHeight: 52 },
});
