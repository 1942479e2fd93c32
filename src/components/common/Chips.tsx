import { StyleSheet } from 'react-native';
import { without } from '../../../domain/lists';
import { colors, radius, space } from '../../theme';
import type { Option } from './option';
import { Row } from './Stack';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { useCramped } from './useCramped';

interface ChipProps extends Omit<TappableProps, 'children'> {
  label: string;
  detail?: string;
  selected: boolean;
}

export function Chip({ label, detail, selected, role = 'radio', style, ...rest }: ChipProps) {
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...rest}
    >
      <Text variant={selected ? 'label' : 'body'} color={selected ? 'lavender' : 'body'} align="center">
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" color={selected ? 'lavender' : 'dim'} align="center">
          {detail}
        </Text>
      ) : null}
    </Tappable>
  );
}

interface GroupProps<Value, Held> {
  options: readonly (Option<Value> & { detail?: string })[];
  value: Held;
}

type ChoiceProps<Value> = GroupProps<Value, Value | null> & { onChange: (value: Value) => void };

export function ChipChoice<Value>({ options, value: chosen, onChange }: ChoiceProps<Value>) {
  return (
    <Row wrap gap="sm" align="stretch">
      {options.map(({ value, ...text }) => (
        <Chip key={text.label} {...text} selected={value === chosen} onPress={() => onChange(value)} />
      ))}
    </Row>
  );
}

/** A choice among things of one kind, such as seats, in even columns. */
export function ChipGrid<Value>({
  label,
  options,
  value: chosen,
  onChange,
}: ChoiceProps<Value> & { label: string }) {
  const width = useCramped() ? '50%' : '33.33%';
  return (
    <Row role="radiogroup" aria-label={label} wrap align="stretch" style={styles.grid}>
      {options.map(({ value, ...text }) => (
        <Row key={String(value)} align="stretch" padding="xs" style={{ width }}>
          <Chip {...text} selected={value === chosen} onPress={() => onChange(value)} style={styles.cell} />
        </Row>
      ))}
    </Row>
  );
}

export function ChipChecklist<Value>({
  options,
  value: chosen,
  onChange,
}: GroupProps<Value, readonly Value[]> & { onChange: (value: Value[]) => void }) {
  const toggle = (value: Value) => (chosen.includes(value) ? without(chosen, value) : [...chosen, value]);
  return (
    <Row wrap gap="sm" align="stretch">
      {options.map(({ value, ...text }) => (
        <Chip
          key={text.label}
          role="checkbox"
          {...text}
          selected={chosen.includes(value)}
          onPress={() => onChange(toggle(value))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderWidth: 1.5,
    borderColor: colors.strongRule,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  grid: { margin: -space.xs },
  cell: { flex: 1, minHeight: 56, paddingHorizontal: space.xs },
  selected: { borderColor: colors.accentText, backgroundColor: colors.plum },
});
