import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Host, type HostPose } from '../../assets/art/Host';
import { colors, radius, space } from '../../theme';
import { Icon, Stack, Tappable, Text } from '../common';

interface Props {
  title: string;
  line: string;
  action: string;
  pose: HostPose;
  onPress: () => void;
}

const LARGEST_HOST = 190;
/** What the words and the button need; on a narrow phone the host shrinks to leave it. */
const WORDS_WIDTH = 200;

export function Hero({ title, line, action, pose, onPress }: Props) {
  const { width } = useWindowDimensions();
  return (
    <Stack padding="xxl" gap="lg" align="flex-start" justify="space-between" style={styles.card}>
      <View style={styles.host}>
        <Host pose={pose} size={Math.min(LARGEST_HOST, width - WORDS_WIDTH)} />
      </View>
      <Stack gap="sm" style={styles.words}>
        <Text role="heading" variant="hero">
          {title}
        </Text>
        <Text color="heading" style={styles.line}>
          {line}
        </Text>
      </Stack>
      <Tappable onPress={onPress} style={styles.pill}>
        <Text variant="label" color="accent">
          {action}
        </Text>
        <Icon name="arrow-forward" size={16} color="accent" />
      </Tappable>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 210, overflow: 'hidden', borderRadius: radius.hero, backgroundColor: colors.accent },
  host: { position: 'absolute', right: -space.lg, bottom: -space.xl },
  words: { alignSelf: 'stretch' },
  line: { maxWidth: WORDS_WIDTH - space.xxl },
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
