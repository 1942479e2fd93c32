import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, type Color } from '../../theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** A part of a form or a report, its heading behind an accent bar. */
export function Section({
  title,
  right,
  children,
}: {
  title: string;
  right?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Stack gap="lg">
      <Row gap="sm">
        <Stack style={styles.bar} />
        <Text role="heading" variant="heading" fill>
          {title}
        </Text>
        {right}
      </Row>
      {children}
    </Stack>
  );
}

interface FactProps {
  label: string;
  value: string;
  /** For a total. */
  strong?: boolean;
  color?: Color;
}

/** One line of a ruled card: a label, and its value at the right. */
export function FactRow({ label, value, strong, color }: FactProps) {
  return (
    <Row accessible gap="lg" justify="space-between">
      <Text variant={strong ? 'heading' : 'body'}>{label}</Text>
      <Text
        variant={strong ? 'heading' : 'body'}
        color={color ?? 'heading'}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: 3, height: 18, backgroundColor: colors.accentText },
  value: { flexShrink: 0, maxWidth: '65%' },
});
