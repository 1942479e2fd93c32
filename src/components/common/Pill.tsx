import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import type { Option } from './option';
import { Row } from './Stack';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  selected?: boolean;
  trailingIcon?: IconName;
}

export function Pill({ label, selected = false, trailingIcon, ...rest }: Props) {
  const color = selected ? 'heading' : 'dim';
  return (
    <Tappable style={styles.target} {...rest}>
      <Row gap="xs" justify="center" style={[styles.pill, selected && styles.selected]}>
        <Text variant={selected ? 'label' : 'body'} color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </Row>
    </Tappable>
  );
}

export function PillRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

interface FilterProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A scrolling row of pills of which one is chosen. */
export function PillFilter<Value>({ options, value, onChange }: FilterProps<Value>) {
  return (
    <PillRow>
      {options.map((option) => (
        <Pill
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </PillRow>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: space.sm, paddingHorizontal: space.lg },
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
});
