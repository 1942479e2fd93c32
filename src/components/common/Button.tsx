import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space, type Color } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const KINDS = {
  primary: { fill: 'accent', text: 'heading' },
  secondary: { fill: 'rule', text: 'heading' },
  light: { fill: 'paper', text: 'ink' },
  danger: { fill: 'danger', text: 'heading' },
  plain: { fill: 'clear', text: 'accentText' },
  plainDanger: { fill: 'clear', text: 'dangerText' },
} satisfies Record<string, { fill: Color; text: Color }>;

const SIZES = {
  small: { minHeight: 44, variant: 'label' },
  medium: { minHeight: 50, variant: 'strong' },
  large: { minHeight: 56, variant: 'heading' },
} as const;

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  /** Shown at the right end, such as a total. */
  detail?: string;
  icon?: IconName;
  kind?: keyof typeof KINDS;
  size?: keyof typeof SIZES;
  busy?: boolean;
  /** Takes the room left in a row. */
  fill?: boolean;
}

export function Button({
  label,
  detail,
  icon,
  kind = 'primary',
  size = 'medium',
  busy = false,
  fill,
  disabled,
  style,
  ...rest
}: Props) {
  const { text, fill: background } = KINDS[kind];
  const { minHeight, variant } = SIZES[size];
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        { minHeight, backgroundColor: colors[background] },
        fill && styles.fill,
        busy && styles.busy,
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={colors[text]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <Text variant={variant} color={text} align={detail ? 'left' : 'center'} fill={Boolean(detail)}>
        {label}
      </Text>
      {detail ? (
        <Text variant={variant} color={text} style={styles.detail}>
          {detail}
        </Text>
      ) : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  fill: { flex: 1 },
  detail: { flexShrink: 0 },
  busy: { opacity: 0.8 },
});
