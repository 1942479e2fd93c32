import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { ToggleTrack } from './Toggle';

export function SettingsGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Stack style={styles.group}>
      {title ? (
        <Text role="heading" color="dim" style={styles.caption}>
          {title}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

interface LabelProps {
  label: string;
  hint?: string;
  icon?: IconName;
  destructive?: boolean;
}

function RowLabel({ label, hint, icon, destructive }: LabelProps) {
  return (
    <>
      {icon && <Icon name={icon} color={destructive ? 'dangerText' : 'accentText'} />}
      <Stack style={styles.label}>
        <Text variant="lead" color={destructive ? 'dangerText' : 'heading'}>
          {label}
        </Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Stack>
    </>
  );
}

interface RowProps extends LabelProps {
  value?: string;
  /** Takes the chevron's place. */
  right?: ReactNode;
  disabled?: boolean;
  onPress?: () => void;
}

export function SettingsRow({ value, right, disabled, onPress, ...label }: RowProps) {
  const content = (
    <>
      <RowLabel {...label} />
      {value ? (
        <Text color="dim" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {right ?? (onPress && <Icon name="chevron-forward" size={18} color="dim" />)}
    </>
  );
  return onPress ? (
    <Tappable disabled={disabled} onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <Stack style={styles.row}>{content}</Stack>
  );
}

interface SwitchProps extends LabelProps {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SettingsSwitch({ value, disabled, onChange, ...label }: SwitchProps) {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowLabel {...label} />
      <ToggleTrack on={value} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: space.sm, borderBottomWidth: 1, borderBottomColor: colors.rule },
  caption: { paddingHorizontal: space.xxl, paddingTop: space.lg, paddingBottom: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.xxl,
    paddingVertical: space.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '55%' },
});
