import { StyleSheet } from 'react-native';
import { flavourOf, flavourWordOf } from '../../../domain/catalogue/flavour';
import type { Sake } from '../../../domain/catalogue/records';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectScore } from '../../store/journal/ratings';
import { selectIsNew } from '../../store/menu/offers';
import { space } from '../../theme';
import { AverageScore, Row, Text } from '../common';

/** What helps a guest choose without opening the sake. */
export function MenuMarks({ sake, housePick }: { sake: Sake; housePick: boolean }) {
  const { t } = useTranslation();
  const isNew = useAppSelector((state) => selectIsNew(state, sake.id));
  const score = useAppSelector((state) => selectScore(state, sake.id));
  const taste = flavourWordOf(flavourOf(sake));
  const flavour = taste && t(`menu.marks.flavours.${taste.word}`);
  if (!housePick && !isNew && !taste && !score?.ratingCount) return null;
  return (
    <Row wrap style={styles.marks}>
      {housePick && (
        <Text variant="tag" color="gold">
          {t('menu.marks.housePick')}
        </Text>
      )}
      {isNew && (
        <Text variant="tag" color="success">
          {t('menu.marks.new')}
        </Text>
      )}
      {taste && (
        <Text variant="caption" color="body">
          {taste.estimated ? t('menu.marks.estimated', { flavour }) : flavour}
        </Text>
      )}
      <AverageScore score={score} />
    </Row>
  );
}

const styles = StyleSheet.create({
  marks: { maxWidth: '100%', columnGap: space.sm },
});
