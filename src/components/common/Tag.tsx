import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Color } from '../../theme';
import { Text } from './Text';

interface Props {
  label: string;
  color: Color;
  textColor?: Color;
}

export function Tag({ label, color, textColor = 'ink' }: Props) {
  return (
    <View style={[styles.tag, { backgroundColor: colors[color] }]}>
      <Text variant="tag" color={textColor} numberOfLines={1}>
        {label}
      </Text>
    </View>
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
