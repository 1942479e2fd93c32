import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  COLUMN_FIELDS,
  isDoubtful,
  isPerSize,
  isRepeatable,
  type Column,
  type ColumnMatch,
  type DoubtfulColumn,
  type SheetChoices,
} from '../../../../domain/catalogue/sheet/types';
import { useTranslation } from '../../../i18n';
import { colors, space } from '../../../theme';
import { joinFacts } from '../../../utils/format';
import { columnQuestion } from '../../../utils/importRemarks';
import { Button, Card, ChipChoice, Icon, Question, Sheet, Stack, Tappable, Text } from '../../common';
import { SizeChoice } from './SizeChoice';
import { chosenColumns, type ImportDraft } from './useImport';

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
          ? joinFacts(
              t(`catalogue.fields.${field}`),
              isPerSize(field) && ml !== null && t('common.ml', { ml }),
            )
          : t('catalogue.import.columns.leftOut')}
      </Text>
      <Icon name="chevron-forward" size={18} color="dim" />
    </Tappable>
  );
}

function ColumnQuestion({ column, onAnswer }: { column: DoubtfulColumn; onAnswer: (use: boolean) => void }) {
  const { t } = useTranslation();
  const question = columnQuestion(t, column);
  const options = [
    { value: false, label: t('catalogue.import.columns.no') },
    { value: true, label: t('catalogue.import.columns.yes') },
  ];
  return (
    <Card color="stage" gap="sm">
      <Text variant="strong">{question}</Text>
      <Text variant="small">{t('catalogue.import.columns.example', { sample: column.sample })}</Text>
      <Stack role="radiogroup" aria-label={question}>
        <ChipChoice options={options} value={column.field !== null} onChange={onAnswer} />
      </Stack>
    </Card>
  );
}

interface SheetProps {
  column: Column;
  startsAtSize: boolean;
  onChange: (match: ColumnMatch) => void;
  onClose: () => void;
}

/** Asks what the column holds and then, of a price or a stock, for which size. */
function ColumnSheet({ column, startsAtSize, onChange, onClose }: SheetProps) {
  const { t } = useTranslation();
  const [sizing, setSizing] = useState(startsAtSize);
  const options = [
    { value: null, label: t('catalogue.import.columns.leftOut') },
    ...COLUMN_FIELDS.map((value) => ({ value, label: t(`catalogue.fields.${value}`) })),
  ];

  function choose(field: ColumnMatch['field']) {
    onChange({ field, servingMl: column.servingMl });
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
  draft: ImportDraft;
  onChoose: (change: Partial<SheetChoices>) => void;
  onChooseTable: (name: string) => void;
}

export function ColumnsStep({ draft, onChoose, onChooseTable }: Props) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<{ index: number; startsAtSize: boolean } | null>(null);
  const { tableName, tableNames } = draft.preview;
  const columns = chosenColumns(draft);
  const open = opened && columns[opened.index];

  function rematch(index: number, match: ColumnMatch) {
    const others = columns.map(({ field, servingMl }) => ({
      field: field && field === match.field && !isRepeatable(field) ? null : field,
      servingMl,
    }));
    onChoose({ columns: others.map((other, at) => (at === index ? match : other)) });
  }

  function answer(index: number, { perhaps, servingMl }: DoubtfulColumn, use: boolean) {
    rematch(index, { field: use ? perhaps : null, servingMl });
    if (use && perhaps === 'price') setOpened({ index, startsAtSize: true });
  }

  return (
    <Stack gap="lg" padding="xl">
      <Question title={t('catalogue.import.columns.title')} hint={t('catalogue.import.columns.hint')} />
      {tableNames.length > 1 && (
        <Stack gap="sm">
          <Text>{t('catalogue.import.columns.sheets')}</Text>
          <ChipChoice
            options={tableNames.map((name) => ({ value: name, label: name }))}
            value={tableName}
            onChange={onChooseTable}
          />
        </Stack>
      )}
      {columns.map(
        (column, index) =>
          isDoubtful(column) && (
            <ColumnQuestion key={index} column={column} onAnswer={(use) => answer(index, column, use)} />
          ),
      )}
      <Stack>
        {columns.map((column, index) => (
          <ColumnRow key={index} column={column} onPress={() => setOpened({ index, startsAtSize: false })} />
        ))}
      </Stack>
      {open && (
        <ColumnSheet
          column={open}
          startsAtSize={opened.startsAtSize}
          onChange={(match) => rematch(opened.index, match)}
          onClose={() => setOpened(null)}
        />
      )}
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
