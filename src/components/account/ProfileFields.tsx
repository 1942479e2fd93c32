import type { UseFormReturn } from 'react-hook-form';
import { Platform } from 'react-native';
import { DATE_PARTS, isFullPart, NAME_LENGTH, type TypedDate } from '../../../domain/account/profile';
import { LOCALES, type Locale } from '../../../domain/language';
import { Masu } from '../../assets/art/Masu';
import { Ochoko } from '../../assets/art/Ochoko';
import { useTranslation } from '../../i18n';
import { ChoiceCard, FormField, Row, Stack } from '../common';
import { GREETINGS, LANGUAGE_NAMES } from './languages';

export function LanguageCards({ value, onChange }: { value: Locale; onChange: (locale: Locale) => void }) {
  const { t } = useTranslation();
  return (
    <Stack role="radiogroup" aria-label={t('account.settings.language')} gap="md">
      {LOCALES.map((locale) => (
        <ChoiceCard
          key={locale}
          title={LANGUAGE_NAMES[locale]}
          line={GREETINGS[locale]}
          picture={locale === 'ja' ? <Masu size={64} /> : <Ochoko size={64} />}
          selected={locale === value}
          onPress={() => onChange(locale)}
        />
      ))}
    </Stack>
  );
}

interface Props<Values extends object> {
  form: UseFormReturn<Values>;
  onSubmit: () => void;
}

export function NameField({ form, onSubmit }: Props<{ displayName: string }>) {
  const { t } = useTranslation();
  return (
    <FormField
      control={form.control}
      name="displayName"
      label={t('account.displayName')}
      hint={t('account.nameHint', NAME_LENGTH)}
      autoFocus
      autoComplete="nickname"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
}

const EXAMPLE: TypedDate = { year: '1990', month: '4', day: '23' };

/** Three labelled boxes, since 4/5 is April in some countries and May in others. */
export function BirthDateFields({ form, onSubmit }: Props<TypedDate>) {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="flex-start">
      {DATE_PARTS.map((part, index) => {
        const next = DATE_PARTS[index + 1];
        return (
          <FormField
            key={part}
            fill
            control={form.control}
            name={part}
            label={t(`account.signUp.birthDate.${part}`)}
            placeholder={t('account.signUp.birthDate.example', { value: EXAMPLE[part] })}
            inputMode="numeric"
            autoFocus={index === 0}
            // Browsers know these hints by other names.
            autoComplete={Platform.OS === 'web' ? 'off' : `birthdate-${part}`}
            enterKeyHint={next ? 'next' : 'done'}
            submitBehavior="submit"
            onChange={({ nativeEvent: { text } }) => {
              if (next && isFullPart(part, text) && !form.getValues(next)) form.setFocus(next);
            }}
            onSubmitEditing={next ? () => form.setFocus(next) : onSubmit}
          />
        );
      })}
    </Row>
  );
}
