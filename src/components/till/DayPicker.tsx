import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addDays, type PlainDate } from '../../../domain/time';
import { useLocale } from '../../i18n';
import { space } from '../../theme';
import { formatDateWithWeekday } from '../../utils/format';
import { Icon, IconButton, OptionSheet, Row, Tappable, Text } from '../common';

/** Enough to reach all of last month. Choosing the oldest brings the days before it. */
const DAYS_OFFERED = 62;

interface Props {
  value: PlainDate;
  today: PlainDate;
  onChange: (day: PlainDate) => void;
}

export function DayPicker({ value, today, onChange }: Props) {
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

const styles = StyleSheet.create({
  day: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
