import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { ValidationError } from 'yup';
import { reading } from '../../../../domain/catalogue/fields';
import { latinName, namesOf } from '../../../../domain/catalogue/names';
import type { Brewery, Sake } from '../../../../domain/catalogue/records';
import { useLocale } from '../../../i18n';
import { problemText } from '../../../i18n/messages';
import { colors, space } from '../../../theme';
import { joinFacts } from '../../../utils/format';
import { Field, Row, Stack, Tag, Text } from '../../common';

function problemWith(text: string): string | undefined {
  try {
    reading.validateSync(text);
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
  }
}

interface Props {
  sake: Sake;
  brewery: Brewery | undefined;
  onMenu: boolean;
  text: string;
  onChangeText: (text: string) => void;
  onNext: () => void;
  ref: Ref<TextInput>;
}

export function ReadingRow({ sake, brewery, onMenu, text, onChangeText, onNext, ref }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Stack gap="xxs" style={styles.row}>
      <Row gap="sm">
        <Text variant="strong" fill>
          {sake.nameJa}
        </Text>
        {onMenu && <Tag label={t('catalogue.filters.onMenu')} color="plum" textColor="lavender" />}
      </Row>
      <Field
        ref={ref}
        label={joinFacts(sake.nameEn, brewery && namesOf(brewery, locale).primary)}
        aria-label={t('catalogue.readings.of', { name: sake.nameJa })}
        placeholder={t('catalogue.readings.placeholder')}
        hint={latinName({ nameJa: '', nameEn: '', reading: text })}
        error={problemText(t, problemWith(text))}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onNext}
        enterKeyHint="next"
        submitBehavior="submit"
        autoCapitalize="none"
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
});
