import type { Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { ValidationError } from 'yup';
import { reading } from '../../../../domain/catalogue/fields';
import { romanise } from '../../../../domain/catalogue/names';
import type { WordQuestion } from '../../../../domain/catalogue/readings/questions';
import { useTranslation } from '../../../i18n';
import { problemText } from '../../../i18n/messages';
import { colors, radius, space } from '../../../theme';
import { BareInput, Row, Stack, Text } from '../../common';

function problemWith(text: string): string | undefined {
  try {
    reading.validateSync(text);
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
  }
}

interface Props {
  question: WordQuestion;
  text: string;
  onChangeText: (text: string) => void;
  onNext: () => void;
  ref: Ref<TextInput>;
}

/** A word as guests will see it, a name that holds it, and its reading to confirm or correct. */
export function WordRow({ question: { word, example, names }, text, onChangeText, onNext, ref }: Props) {
  const { t } = useTranslation();
  const problem = problemText(t, problemWith(text));
  return (
    <Row gap="md" style={styles.row}>
      <Stack fill>
        <Text variant="strong">
          {word} <Text color="accentText">{problem ? '' : romanise(text.trim())}</Text>
        </Text>
        {problem ? (
          <Text variant="caption" role="alert" color="dangerText">
            {problem}
          </Text>
        ) : (
          <Text variant="caption" color="dim" numberOfLines={1}>
            {names > 1 ? t('catalogue.readings.example', { example, names }) : example}
          </Text>
        )}
      </Stack>
      <BareInput
        ref={ref}
        aria-label={t('catalogue.readings.of', { name: word })}
        placeholder={t('catalogue.readings.placeholder')}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onNext}
        enterKeyHint="next"
        submitBehavior="submit"
        autoCapitalize="none"
        style={[styles.input, Boolean(problem) && styles.wrong]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.xxs },
  input: {
    minHeight: 44,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: colors.dangerText },
});
