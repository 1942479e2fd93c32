import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, radius, space, typography } from '../../theme';
import { Row, Stack } from './Stack';
import { MAX_FONT_SCALE, Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

// No `maxLength`: it cuts Japanese off in the middle of composition. Schemas check lengths instead.
export interface FieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  hint?: string;
  error?: string;
  prefix?: string;
  suffix?: string;
  /** Shares a row equally with its neighbours. */
  fill?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hint,
  error,
  prefix,
  suffix,
  fill,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps) {
  const [focused, setFocused] = useState(false);
  const restingBorder = focused ? colors.accentText : colors.outline;
  useAnnouncement(error);
  return (
    <Stack gap="xs" fill={fill}>
      <Text aria-hidden>{label}</Text>
      <Row gap="xs" style={[styles.box, { borderColor: error ? colors.dangerText : restingBorder }]}>
        {prefix ? (
          <Text variant="lead" color="dim">
            {prefix}
          </Text>
        ) : null}
        <BareInput
          aria-label={label}
          // It grows instead. iOS leaves a field that scrolls by itself under the keyboard.
          scrollEnabled={!input.multiline}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
          {...input}
        />
        {suffix ? <Text color="dim">{suffix}</Text> : null}
      </Row>
      {error || hint ? (
        <Text variant="caption" role={error ? 'alert' : undefined} color={error ? 'dangerText' : 'dim'}>
          {error ?? hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** A text input in the app's type and colours. Whatever holds it draws the box and shows the focus. */
export function BareInput({ style, ...input }: Omit<TextInputProps, 'maxLength'> & { ref?: Ref<TextInput> }) {
  return (
    <TextInput
      placeholderTextColor={colors.dim}
      selectionColor={colors.accentText}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.bare, style]}
      {...input}
    />
  );
}

const { lineHeight, ...inputType } = typography.lead;

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  bare: {
    ...inputType,
    flex: 1,
    minWidth: 0,
    padding: 0,
    color: colors.heading,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  input: { minHeight: 48 },
  multiline: { minHeight: 112, lineHeight, paddingVertical: space.md, textAlignVertical: 'top' },
});
