import { Keyboard, StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { colors, radius, space } from '../../theme';
import { Icon, Stack, Tappable, Text } from '../common';

interface Props {
  label: string;
  value: string | null | undefined;
  error?: string;
  onPress: () => void;
}

/** Looks like a text field, and opens its choices. */
export function PickerField({ label, value, error, onPress }: Props) {
  const { t } = useTranslation();
  const shown = value ?? t('catalogue.choose');
  return (
    <Stack gap="xs">
      <Text aria-hidden>{label}</Text>
      <Tappable
        aria-label={`${label}: ${shown}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, error ? styles.wrong : null]}
      >
        <Text variant="lead" color={value ? 'heading' : 'dim'} fill>
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} color="dim" />
      </Tappable>
      {error ? (
        <Text role="alert" variant="caption" color="dangerText">
          {error}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: colors.dangerText },
});
