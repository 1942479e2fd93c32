import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { FigureOf, LabelPart } from '../../../../domain/learn/lessons/lesson';
import { INK, PAPER, VERMILION } from '../../../assets/art/shading';
import { useTranslation } from '../../../i18n';
import { colors, radius, space } from '../../../theme';
import { joinFacts } from '../../../utils/format';
import { Row, Stack, Tappable, Text } from '../../common';
import { FigureCard } from './FigureCard';

const UPRIGHT = ['method', 'brand', 'designation'] as const;
const SMALL_PRINT = ['polishing', 'smv', 'abv', 'maker'] as const;

export function LabelFigure({ parts }: FigureOf<'label'>) {
  const { t, locale } = useTranslation();
  const [shown, setShown] = useState<LabelPart>('designation');
  const controlOf = (part: LabelPart) => ({
    role: 'radio' as const,
    'aria-checked': part === shown,
    'aria-label': joinFacts(parts[part].printed, parts[part].name[locale]),
    onPress: () => setShown(part),
    style: [styles.part, part === shown && styles.shown],
  });
  return (
    <FigureCard exhibit={parts[shown]}>
      <Stack gap="md" padding="sm" style={styles.paper}>
        <Row align="flex-start" justify="space-between" padding="sm">
          {UPRIGHT.map((part) => (
            <Tappable key={part} {...controlOf(part)}>
              <Text variant="title" allowFontScaling={false} style={lettering[part]}>
                {[...parts[part].printed].join('\n')}
              </Text>
            </Tappable>
          ))}
        </Row>
        <Row wrap gap="xs">
          {SMALL_PRINT.map((part) => (
            <Stack key={part} style={styles.half}>
              <Tappable {...controlOf(part)}>
                <Text variant="caption" color="ink" align="center">
                  {parts[part].printed}
                </Text>
              </Tappable>
            </Stack>
          ))}
        </Row>
      </Stack>
      <Text variant="caption" align="center">
        {t('learn.figures.labelHint')}
      </Text>
    </FigureCard>
  );
}

const lettering = StyleSheet.create({
  brand: { color: INK, fontSize: 56, lineHeight: 64, paddingHorizontal: space.sm },
  designation: { color: INK },
  method: { padding: space.xs, backgroundColor: VERMILION },
});

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    borderRadius: radius.tag,
    backgroundColor: PAPER[1],
  },
  half: { flexGrow: 1, flexBasis: '45%' },
  part: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderWidth: 2,
    borderColor: PAPER[2],
    borderRadius: radius.field,
  },
  shown: { borderColor: colors.accent, backgroundColor: colors.paper },
});
