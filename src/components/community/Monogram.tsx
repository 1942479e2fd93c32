import { StyleSheet } from 'react-native';
import { colors, radius } from '../../theme';
import { Icon, Stack, Text } from '../common';

const SIZES = {
  small: { diameter: 36, variant: 'label' },
  large: { diameter: 72, variant: 'display' },
} as const;

/** Guests have no photos, so that nobody is recognised at the counter from a review. */
export function Monogram({ name, size = 'small' }: { name?: string | null; size?: keyof typeof SIZES }) {
  const { diameter, variant } = SIZES[size];
  return (
    <Stack aria-hidden style={[styles.disc, { width: diameter, height: diameter }]}>
      {name ? (
        <Text variant={variant} color="lavender" allowFontScaling={false}>
          {Array.from(name)[0]?.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={diameter / 2} color="lavender" />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.plum,
  },
});
