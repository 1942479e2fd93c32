import { StyleSheet, useWindowDimensions } from 'react-native';
import { Host, type HostPose } from '../../assets/art/Host';
import { radius, space } from '../../theme';
import { Button, Card, Row, Stack, Text } from '../common';

interface Props {
  title: string;
  line: string;
  action: string;
  pose: HostPose;
  onPress: () => void;
}

/** The host has a column to himself here, since his scroll would cover a lesson's longer words. */
export function CourseCard({ title, line, action, pose, onPress }: Props) {
  const hostSize = Math.min(170, 0.4 * useWindowDimensions().width);
  return (
    <Card color="accent" padding="xl" gap="xs" style={styles.card}>
      <Text role="heading" variant="question">
        {title}
      </Text>
      <Row align="stretch" gap="sm">
        <Stack fill gap="md" align="flex-start" justify="space-between">
          <Text color="heading">{line}</Text>
          <Button kind="light" size="small" label={action} onPress={onPress} style={styles.pill} />
        </Stack>
        <Stack justify="flex-end" style={styles.host}>
          <Host pose={pose} size={hostSize} />
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.hero },
  pill: { borderRadius: radius.round },
  host: { marginRight: -space.lg, marginBottom: -space.section },
});
