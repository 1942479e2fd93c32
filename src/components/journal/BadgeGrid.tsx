import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Standing } from '../../../domain/journal/standings';
import { colors, radius, space } from '../../theme';
import { Row, Stack, Tappable, Text, useCramped } from '../common';
import { StandingMedal } from './BadgeMedal';
import { useBadgeWords } from './useBadgeWords';

/** Any narrower, at the usual text size, and a Japanese date no longer fits a third of the screen. */
const THREE_COLUMN_WIDTH = 360;

interface Props {
  standings: readonly Standing[];
  onOpen: (badgeId: string) => void;
}

export function BadgeGrid({ standings, onOpen }: Props) {
  const cramped = useCramped(THREE_COLUMN_WIDTH);
  return (
    <Row wrap align="stretch" style={styles.grid}>
      {standings.map((standing) => (
        <View key={standing.badge.id} style={[styles.cell, cramped && styles.half]}>
          <BadgeTile standing={standing} onPress={() => onOpen(standing.badge.id)} />
        </View>
      ))}
    </Row>
  );
}

function BadgeTile({ standing, onPress }: { standing: Standing; onPress: () => void }) {
  const { t } = useTranslation();
  const { titleOf, statusOf } = useBadgeWords();
  const earned = standing.earnedAt !== null;
  const words = { title: titleOf(standing.badge), status: statusOf(standing) };
  return (
    <Tappable
      aria-label={t(earned ? 'journal.badges.earnedLabel' : 'journal.badges.lockedLabel', words)}
      onPress={onPress}
      style={[styles.tile, earned && styles.earned]}
    >
      <StandingMedal standing={standing} size={68} />
      <Stack gap="xxs" style={styles.words}>
        <Text variant="label" color={earned ? 'heading' : 'body'} align="center" numberOfLines={3}>
          {words.title}
        </Text>
        <Text variant="caption" color={earned ? 'lavender' : 'dim'} align="center">
          {words.status}
        </Text>
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
  half: { width: '50%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.panel,
  },
  earned: { borderColor: colors.plum, backgroundColor: colors.selected },
  words: { alignSelf: 'stretch' },
});
