import { StyleSheet } from 'react-native';
import { TERMS, type TermId } from '../../../domain/learn/glossary';
import { useLocale } from '../../i18n';
import { colors, space } from '../../theme';
import { joinFacts } from '../../utils/format';
import { Row, Tappable, Text } from '../common';

export function TermRow({ term, onPress }: { term: TermId; onPress: () => void }) {
  const locale = useLocale();
  const { nameJa, nameEn, reading, gloss, meaning } = TERMS[term];
  const english = locale === 'en';
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Row wrap align="baseline" style={styles.names}>
        <Text variant="strong">{english ? nameEn : nameJa}</Text>
        <Text variant="small" color="accentText">
          {joinFacts(english && nameJa, reading !== nameJa && reading)}
        </Text>
      </Row>
      <Text color="dim" numberOfLines={2}>
        {english && <Text color="heading">{gloss}. </Text>}
        {meaning[locale]}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  names: { columnGap: space.sm },
});
