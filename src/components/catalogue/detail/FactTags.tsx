import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../../theme';
import type { SakeFact } from '../../../utils/sakeText';
import { Row, Stack, Text } from '../../common';
import { TermButton } from '../../learn/TermButton';

export function FactTags({ facts }: { facts: readonly SakeFact[] }) {
  return (
    <Row wrap style={styles.tags}>
      {facts.map(({ label, term }, index) => {
        const words = (
          <Text variant="small" color="body">
            {label}
          </Text>
        );
        return term ? (
          <TermButton key={index} term={term} label={label} style={styles.tag}>
            {words}
          </TermButton>
        ) : (
          <Stack key={index} style={styles.tag}>
            {words}
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { columnGap: space.sm, marginVertical: -6 },
  tag: {
    maxWidth: '100%',
    // The space between rows belongs to the tags, which makes each tall enough to tap.
    marginVertical: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
});
