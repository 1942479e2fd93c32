import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  COLUMN_FIELDS,
  isPerSize,
  isRepeatable,
  type Column,
  type ColumnMatch,
  type SheetChoices,
  type SheetOutline,
} from '../../../../domain/catalogue/sheet/types';
import { colors, space } from '../../../theme';
import { joinFacts } from '../../../utils/format';
import { Button, ChipChoice, Icon, Question, Sheet, Stack, Tappable, Text } from '../../common';
import { SizeChoice } from './SizeChoice';

const LEFT_OUT: ColumnMatch = { field: null, servingMl: null };

function ColumnRow({
  column: { heading, sample, field, servingMl: ml },
  onPress,
}: {
  column: Column;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Stack fill>
        <Text variant="strong" color={field ? 'heading' : 'dim'} numberOfLines={2}>
          {heading}
        </Text>
        <Text variant="small" numberOfLines={1}>
          {sample || t('catalogue.import.columns.blank')}
        </Text>
      </Stack>
      <Text color={field ? 'accentText' : 'dim'} align="right" style={styles.field}>
        {field
          ? joinFacts(t(`catalogue.fields.${field}`), ml !== null && t('common.ml', { ml }))
          : t('catalogue.import.columns.leftOut')}
      </Text>
      <Icon name="chevron-forward" size={18} color="dim" />
    </Tappable>
  );
}

interface SheetProps {
  column: Column;
  onChange: (match: ColumnMatch) => void;
  onClose: () => void;
}

/** Asks what the column holds and then, of a price or a stock, for which size. */
function ColumnSheet({ column, onChange, onClose }: SheetProps) {
  const { t } = useTranslation();
  const [sizing, setSizing] = useState(false);
  const options = [
    { value: null, label: t('catalogue.import.columns.leftOut') },
    ...COLUMN_FIELDS.map((value) => ({ value, label: t(`catalogue.fields.${value}`) })),
  ];

  function choose(field: ColumnMatch['field']) {
    onChange({ field, servingMl: isPerSize(field) ? column.servingMl : null });
    if (isPerSize(field)) setSizing(true);
    else onClose();
  }

  return (
    <Sheet
      title={t(`catalogue.import.columns.${sizing ? 'whichSize' : 'whatIsIn'}`, { heading: column.heading })}
      footer={sizing && <Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {sizing ? (
        <>
          <Text color="dim">{t('catalogue.import.columns.sizeHint')}</Text>
          <SizeChoice
            value={column.servingMl}
            onChange={(servingMl) => onChange({ field: column.field, servingMl })}
          />
        </>
      ) : (
        <ChipChoice options={options} value={column.field} onChange={choose} />
      )}
    </Sheet>
  );
}

interface Props {
  outline: SheetOutline;
  choices: SheetChoices;
  onChoose: (change: Partial<SheetChoices>) => void;
  onChooseTable: (name: string) => void;
}

export function ColumnsStep({ outline, choices, onChoose, onChooseTable }: Props) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const columns = outline.columns.map((column, index) => ({ ...column, ...choices.columns?.[index] }));
  const open = columns.find((_, index) => index === openIndex);

  function rematch(match: ColumnMatch) {
    const displaces = ({ field }: ColumnMatch) => field && field === match.field && !isRepeatable(field);
    const others = choices.columns?.map((other) => (displaces(other) ? LEFT_OUT : other));
    onChoose({ columns: others?.map((other, index) => (index === openIndex ? match : other)) });
  }

  return (
    <Stack gap="lg" padding="xl">
      <Question title={t('catalogue.import.columns.title')} hint={t('catalogue.import.columns.hint')} />
      {outline.tableNames.length > 1 && (
        <Stack gap="sm">
          <Text>{t('catalogue.import.columns.sheets')}</Text>
          <ChipChoice
            options={outline.tableNames.map((name) => ({ value: name, label: name }))}
            value={outline.tableName}
            onChange={onChooseTable}
          />
        </Stack>
      )}
      <View>
        {columns.map((column, index) => (
          <ColumnRow key={index} column={column} onPress={() => setOpenIndex(index)} />
        ))}
      </View>
      {open && <ColumnSheet column={open} onChange={rematch} onClose={() => setOpenIndex(null)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  field: { maxWidth: '48%' },
});
