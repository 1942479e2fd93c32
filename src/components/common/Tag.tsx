import { StyleSheet } from 'react-native';
import { colors, radius, space, type Color } from '../../theme';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  color: Color;
  textColor?: Color;
}

export function Tag({ label, color, textColor = 'ink' }: Props) {
  return (
    <Stack style={[styles.tag, { backgroundColor: colors[color] }]}>
      <Text variant="tag" color={textColor} numberOfLines={1}>
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.card,
  },
});
