import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon, Row, Tappable, Text } from '../common';

interface Props {
  caption: string;
  value: string;
  picture: ReactNode;
  onPress: () => void;
}

export function JournalTile({ caption, value, picture, onPress }: Props) {
  return (
    <Tappable onPress={onPress} style={styles.tile}>
      <Row gap="xs">
        <Text variant="small" fill>
          {caption}
        </Text>
        <Icon name="chevron-forward" size={14} color="dim" />
      </Row>
      <Text variant="heading" numberOfLines={2}>
        {value}
      </Text>
      <View style={styles.picture}>{picture}</View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: space.xxs,
    padding: space.lg,
    borderRadius: radius.hero,
    backgroundColor: colors.tile,
  },
  picture: { flexGrow: 1, minHeight: 60, alignItems: 'flex-end', justifyContent: 'flex-end' },
});
