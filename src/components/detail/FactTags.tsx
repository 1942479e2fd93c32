import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Row, Text } from '../common';

export function FactTags({ facts }: { facts: readonly { label: string }[] }) {
  return (
    <Row wrap gap="sm">
      {facts.map(({ label }, index) => (
        <View key={index} style={styles.tag}>
          <Text variant="small" color="body">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
});
