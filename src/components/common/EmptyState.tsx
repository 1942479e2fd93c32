import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Host, type HostPose } from '../../assets/art/Host';
import { endPreview } from '../../device/preview';
import { space } from '../../theme';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  hint?: string;
  pose?: HostPose;
  /** The buttons that lead onward. */
  children?: ReactNode;
}

export function EmptyState({ title, hint, pose = 'waiting', children }: Props) {
  // Whatever goes wrong on the way to a sake's page says so here, and must not stay covered.
  useEffect(endPreview, []);
  return (
    <Stack align="center" justify="center" gap="sm" padding="xxl" style={styles.page}>
      <Host pose={pose} size={160} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {hint ? (
        <Text color="dim" align="center">
          {hint}
        </Text>
      ) : null}
      {children ? (
        <Stack gap="md" style={styles.actions}>
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, maxWidth: '100%' },
  actions: { width: '100%', maxWidth: 280, marginTop: space.lg },
});
