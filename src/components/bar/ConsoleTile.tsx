import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon, Row, Stack, Tappable, Text, type IconName } from '../common';

interface Props {
  icon: IconName;
  title: string;
  /** How things stand behind the tile. */
  facts: string[];
  color: 'accent' | 'card';
  onPress: () => void;
}

export function ConsoleTile({ icon, title, facts, color, onPress }: Props) {
  return (
    <Tappable onPress={onPress} style={[styles.tile, { backgroundColor: colors[color] }]}>
      <Row justify="space-between">
        <Icon name={icon} size={26} />
        <Icon name="chevron-forward" size={18} />
      </Row>
      <Stack>
        <Text variant="heading">{title}</Text>
        {facts.map((fact) => (
          <Text key={fact} variant="small" color="heading">
            {fact}
          </Text>
        ))}
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: space.lg, minHeight: 140, padding: space.lg, borderRadius: radius.hero },
});
