import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_TENDERS } from '../../../../domain/till/operations';
import { COUNTER_METHODS } from '../../../../domain/till/records';
import { amountOf } from '../../../../domain/till/tenders';
import { useTranslation } from '../../../i18n';
import { colors, space } from '../../../theme';
import { formatNumber, formatYen, joinFacts } from '../../../utils/format';
import { Button, Callout, Chip, FormNumberField, OptionSheet, Row, Stack, Text } from '../../common';
import type { TenderDraft } from './useTenders';

/** One method for the whole bill, or shares with a method each. No method is chosen beforehand. */
export function TenderFields({ draft }: { draft: TenderDraft }) {
  const { t } = useTranslation();
  const { shares, dueJpy } = draft;
  const misses = shares.every(({ valid }) => valid) && amountOf(shares) !== dueJpy;
  return (
    <Stack gap="md">
      {shares.length > 1 && <Text variant="small">{t('till.counter.splitHint')}</Text>}
      {shares.map(({ method, amountJpy, valid }, index) => {
        const label = shares.length > 1 ? t('till.counter.share', { number: index + 1 }) : null;
        return (
          <Row key={index} wrap gap="sm" align="flex-end">
            {label && (
              <Stack style={styles.amount}>
                <FormNumberField
                  control={draft.control}
                  name={`shares.${index}.typedJpy`}
                  label={label}
                  prefix="¥"
                  inputMode="numeric"
                  placeholder={formatNumber(amountJpy)}
                  placeholderTextColor={colors.body}
                  error={valid ? undefined : t('till.counter.badShare')}
                />
              </Stack>
            )}
            <Row
              gap="xs"
              align="stretch"
              role="radiogroup"
              aria-label={label ?? t('till.receipt.method')}
              style={styles.methods}
            >
              {COUNTER_METHODS.map((option) => (
                <Chip
                  key={option}
                  label={t(`common.paymentMethods.${option}`)}
                  selected={option === method}
                  onPress={() => draft.choose(index, option)}
                  style={styles.method}
                />
              ))}
            </Row>
          </Row>
        );
      })}
      {misses && (
        <Callout
          tone="danger"
          text={t('till.counter.sharesMiss', { sum: formatYen(amountOf(shares)), due: formatYen(dueJpy) })}
        />
      )}
      <SplitButton draft={draft} />
    </Stack>
  );
}

function SplitButton({ draft: { shares, dueJpy, splitInto } }: { draft: TenderDraft }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const options = Array.from({ length: Math.min(MAX_TENDERS, dueJpy) }, (_, index) => {
    const ways = index + 1;
    const each = t(dueJpy % ways === 0 ? 'till.counter.each' : 'till.counter.aboutEach', {
      amount: formatYen(Math.floor(dueJpy / ways)),
    });
    return {
      value: ways,
      label: ways === 1 ? t('till.counter.unsplit') : joinFacts(t('till.counter.ways', { ways }), each),
    };
  });
  return (
    <>
      <Button
        kind="plain"
        size="small"
        icon="people-outline"
        label={t('till.counter.split')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <OptionSheet
          title={t('till.counter.split')}
          options={options}
          value={shares.length}
          onChoose={splitInto}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function CashFields({ draft: { control, cashJpy, changeJpy } }: { draft: TenderDraft }) {
  const { t } = useTranslation();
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
        placeholder={formatNumber(cashJpy)}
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
  amount: { flexGrow: 1, flexBasis: 100 },
  methods: { flexGrow: 3, flexBasis: 230 },
  method: { flexGrow: 1, flexShrink: 1, minHeight: 50, paddingHorizontal: space.xs },
});
