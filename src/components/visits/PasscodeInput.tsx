import { useState } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { toHalfWidth } from '../../../domain/text';
import { colors, radius } from '../../theme';
import { BareInput, Row, Stack, Text } from '../common';

interface Props extends Pick<TextInputProps, 'onChangeText' | 'onSubmitEditing'> {
  label: string;
  value: string;
  wrong: boolean;
  locked: boolean;
}

const DIGITS = 6;

/** Six boxes drawn over one ordinary input, so that pasting, keyboards and screen readers all behave as usual. */
export function PasscodeInput({ label, value, wrong, locked, ...input }: Props) {
  const [focused, setFocused] = useState(false);
  const typed = Array.from(toHalfWidth(value).replace(/\s/g, ''));
  // One box too many shows that there is something to delete.
  const boxes = typed.length > DIGITS ? DIGITS + 1 : DIGITS;
  return (
    <Stack>
      <BareInput
        autoFocus
        caretHidden
        aria-label={label}
        inputMode="numeric"
        autoComplete="off"
        submitBehavior="submit"
        selectionColor={colors.clear}
        readOnly={locked}
        value={value}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
        {...input}
      />
      <Row aria-hidden gap="sm" style={[styles.boxes, locked && styles.locked]}>
        {Array.from({ length: boxes }, (_, index) => (
          <Stack
            key={index}
            fill
            align="center"
            justify="center"
            style={[
              styles.box,
              wrong && styles.wrong,
              focused && !locked && index === typed.length && styles.next,
            ]}
          >
            <Text variant="display">{typed[index]}</Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: { color: colors.deepPage },
  boxes: { pointerEvents: 'none' },
  locked: { opacity: 0.4 },
  box: {
    minHeight: 64,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  next: { borderColor: colors.accentText, backgroundColor: colors.selected },
  wrong: { borderColor: colors.dangerText },
});
