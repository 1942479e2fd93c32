import { StyleSheet } from 'react-native';
import { colors, radius, space, type Color } from '../../theme';
import { Stack, type StackProps } from './Stack';

export function Card({ color = 'card', padding = 'lg', style, ...rest }: StackProps & { color?: Color }) {
  return (
    <Stack padding={padding} style={[styles.card, { backgroundColor: colors[color] }, style]} {...rest} />
  );
}

export function Rule({ color = 'rule' }: { color?: Color }) {
  return <Stack style={{ height: 1, backgroundColor: colors[color] }} />;
}

/** The dark strip between the sections of a long page. */
export function Band() {
  return <Stack style={styles.band} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.panel },
  band: { height: space.sm, backgroundColor: colors.band },
});
