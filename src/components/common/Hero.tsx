import { StyleSheet } from 'react-native';
import { Host, type HostPose } from '../../assets/art/Host';
import { colors, radius, space } from '../../theme';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useCramped } from './useCramped';

interface Props {
  /** A small line above the title. */
  eyebrow?: string;
  title: string;
  line: string;
  action: string;
  pose: HostPose;
  onPress: () => void;
}

/** The card that opens a tab. The host has a column to himself, so that no words run into him. */
export function Hero({ eyebrow, title, line, action, pose, onPress }: Props) {
  const cramped = useCramped();
  return (
    <Stack padding="xl" gap="sm" style={styles.card}>
      {eyebrow ? (
        <Text variant="label" numberOfLines={1}>
          {eyebrow}
        </Text>
      ) : null}
      <Text role="heading" variant="hero">
        {title}
      </Text>
      <Row align="stretch" gap="xs">
        <Stack fill gap="lg" align="flex-start" justify="space-between">
          <Text color="heading">{line}</Text>
          <Tappable onPress={onPress} style={styles.pill}>
            <Text variant="label" color="accent">
              {action}
            </Text>
            <Icon name="arrow-forward" size={16} color="accent" />
          </Tappable>
        </Stack>
        <Stack justify="flex-end" style={styles.host}>
          <Host pose={pose} size={cramped ? 102 : 164} />
        </Stack>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.hero, backgroundColor: colors.accent },
  host: { marginTop: -space.lg, marginRight: -space.xxl, marginBottom: -space.section },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.paper,
  },
});
