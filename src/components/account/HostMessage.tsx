import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Host, type HostPose } from '../../assets/art/Host';
import { Stack, Text } from '../common';

interface Props {
  pose: HostPose;
  title: string;
  line: string;
  children?: ReactNode;
}

/** A page on which the host says one thing. He steps back when there is more to read beneath. */
export function HostMessage({ pose, title, line, children }: Props) {
  return (
    <Stack justify="center" gap="xl" style={styles.page}>
      <Stack align="center" gap="md">
        <Host pose={pose} size={children ? 132 : 220} />
        <Text role="heading" variant="question" align="center">
          {title}
        </Text>
        <Text variant="prose" align="center">
          {line}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
});
