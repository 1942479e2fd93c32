import { StyleSheet } from 'react-native';
import type { Sake } from '../../../domain/catalogue/records';
import { Bottle } from '../../assets/art/Bottle';
import { colors, radius, space } from '../../theme';
import { Icon, Row, Stack, Tappable, Text } from '../common';

interface Props {
  title: string;
  line: string;
  sakes: readonly Sake[];
  onPress: () => void;
}

/** A few bottles standing in a row, as behind the counter. */
export function Shelf({ title, line, sakes, onPress }: Props) {
  return (
    <Tappable onPress={onPress} style={styles.card}>
      <Row gap="sm">
        <Stack fill gap="xxs">
          <Text variant="heading">{title}</Text>
          <Text variant="small">{line}</Text>
        </Stack>
        <Icon name="chevron-forward" size={18} color="dim" />
      </Row>
      <Row aria-hidden align="flex-end" justify="space-evenly" style={styles.plank}>
        {sakes.map((sake) => (
          <Bottle key={sake.id} sake={sake} height={104} />
        ))}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.xl, borderRadius: radius.hero, backgroundColor: colors.tile },
  plank: { borderBottomWidth: space.xs, borderBottomColor: colors.strongRule },
});
