import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { FigureOf } from '../../../../domain/learn/lessons/lesson';
import { Picture } from '../../../assets/art/Picture';
import { useLocale } from '../../../i18n';
import { colors, radius, space } from '../../../theme';
import { Row, Tappable, Text } from '../../common';
import { FigureCard } from './FigureCard';

interface Props extends Pick<FigureOf<'gallery'>, 'exhibits'> {
  numbered: boolean;
}

const MOST_IN_ONE_ROW = 4;

export function Gallery({ exhibits, numbered }: Props) {
  const locale = useLocale();
  const [shown, setShown] = useState(exhibits[0]);
  return (
    <FigureCard exhibit={shown}>
      <Row wrap gap="xs" align="stretch">
        {exhibits.map((exhibit, index) => (
          <Tappable
            key={exhibit.picture}
            role="radio"
            aria-checked={exhibit === shown}
            onPress={() => setShown(exhibit)}
            style={[
              styles.tile,
              exhibits.length > MOST_IN_ONE_ROW && styles.third,
              exhibit === shown && styles.shown,
            ]}
          >
            <Picture name={exhibit.picture} size={exhibits.length === MOST_IN_ONE_ROW ? 54 : 70} />
            <Text variant="caption" color={exhibit === shown ? 'heading' : 'body'} align="center">
              {numbered && `${index + 1}. `}
              {exhibit.name[locale]}
            </Text>
          </Tappable>
        ))}
      </Row>
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderWidth: 1.5,
    borderColor: colors.rule,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  third: { flexBasis: '30%' },
  shown: { borderColor: colors.accentText, backgroundColor: colors.plum },
});
