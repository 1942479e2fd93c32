import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MIN_PASSWORD, type Credentials } from '../../../domain/account/credentials';
import { useTranslation } from '../../i18n';
import { space } from '../../theme';
import { FormField, Icon, Stack, Tappable, Text, type FieldProps } from '../common';

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  // iOS offers saved passwords only beside a field marked as the user name.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<FieldProps>;

interface Props {
  form: UseFormReturn<Credentials>;
  password: 'current' | 'new';
  emailLabel?: string;
  onFocus?: () => void;
  onSubmit: () => void;
}

export function CredentialFields({ form, password, emailLabel, onFocus, onSubmit }: Props) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <Stack gap="lg">
      <FormField
        control={form.control}
        name="email"
        label={emailLabel ?? t('account.email')}
        {...EMAIL_INPUT}
        enterKeyHint="next"
        submitBehavior="submit"
        onFocus={onFocus}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Stack>
        <FormField
          control={form.control}
          name="password"
          label={t('account.password')}
          hint={password === 'new' ? t('account.passwordHint', { min: MIN_PASSWORD }) : undefined}
          secureTextEntry={!shown}
          autoComplete={`${password}-password`}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onFocus={onFocus}
          onSubmitEditing={onSubmit}
        />
        <Tappable role="checkbox" aria-checked={shown} onPress={() => setShown(!shown)} style={styles.reveal}>
          <Icon name={shown ? 'checkbox' : 'square-outline'} color={shown ? 'accentText' : 'dim'} />
          <Text>{t('account.showPassword')}</Text>
        </Tappable>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  reveal: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: space.sm },
});
