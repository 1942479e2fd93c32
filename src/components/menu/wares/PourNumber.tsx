import { StyleSheet } from 'react-native';
import { colors, radius } from '../../../theme';
import { Stack, Text } from '../../common';

/** A glass's place in its flight. */
export function PourNumber({ index }: { index: number }) {
  return (
    <Stack align="center" justify="center" style={styles.disc}>
      <Text variant="label">{index + 1}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  disc: { minWidth: 26, minHeight: 26, borderRadius: radius.round, backgroundColor: colors.accent },
});
