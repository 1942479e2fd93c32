import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BADGE_RULES } from '../../domain/journal/records';
import type { Standing } from '../../domain/journal/standings';
import {
  EmptyState,
  Loadable,
  ProgressBar,
  Row,
  Screen,
  Section,
  Sheet,
  Stack,
  Tappable,
  Text,
  TopBar,
  useCramped,
} from '../components/common';
import { StandingMedal } from '../components/journal/BadgeMedal';
import { useBadgeWords } from '../components/journal/useBadgeWords';
import { useTranslation } from '../i18n';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectEarned, selectStandings } from '../store/journal/badges';
import { colors, radius, space } from '../theme';

/** Any narrower, at the usual text size, and a Japanese date no longer fits a third of the screen. */
const THREE_COLUMN_WIDTH = 360;

export default function BadgesScreen() {
  const { t } = useTranslation();
  const loading = useFeedLoading('journal', 'badgeDefs');
  const standings = useAppSelector(selectStandings);
  const earned = useAppSelector(selectEarned).length;
  const [openId, setOpenId] = useState<string>();
  const open = standings.find(({ badge }) => badge.id === openId);
  return (
    <Screen scroll padding="lg" gap="xxl" header={<TopBar title={t('journal.badges.title')} />}>
      <Loadable {...loading}>
        {standings.length === 0 ? (
          <EmptyState title={t('journal.badges.none')} />
        ) : (
          <Tally earned={earned} total={standings.length} />
        )}
        {BADGE_RULES.map((rule) => {
          const ofRule = standings.filter(({ badge }) => badge.rule === rule);
          return (
            ofRule.length > 0 && (
              <Section key={rule} title={t(`journal.badges.rules.${rule}`)}>
                <BadgeGrid standings={ofRule} onOpen={setOpenId} />
              </Section>
            )
          );
        })}
      </Loadable>
      {open && <BadgeSheet standing={open} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}

function Tally({ earned, total }: { earned: number; total: number }) {
  const { t } = useTranslation();
  const tally = t('journal.badges.tally', { earned, total });
  return (
    <Stack gap="sm">
      <Text variant="hero">{tally}</Text>
      <ProgressBar label={tally} done={earned} total={total} />
      <Text variant="small">{t('journal.badges.spirit')}</Text>
    </Stack>
  );
}

interface GridProps {
  standings: readonly Standing[];
  onOpen: (badgeId: string) => void;
}

function BadgeGrid({ standings, onOpen }: GridProps) {
  const cramped = useCramped(THREE_COLUMN_WIDTH);
  return (
    <Row wrap align="stretch" style={styles.grid}>
      {standings.map((standing) => (
        <Stack key={standing.badge.id} style={[styles.cell, cramped && styles.half]}>
          <BadgeTile standing={standing} onPress={() => onOpen(standing.badge.id)} />
        </Stack>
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

function BadgeSheet({ standing, onClose }: { standing: Standing; onClose: () => void }) {
  const { t } = useTranslation();
  const { titleOf, goalOf, statusOf } = useBadgeWords();
  const { badge, earnedAt } = standing;
  const status = statusOf(standing);
  return (
    <Sheet title={titleOf(badge)} onClose={onClose}>
      <Stack align="center" gap="sm" padding="md">
        <StandingMedal standing={standing} size={144} />
        <Text variant="heading" align="center">
          {goalOf(badge)}
        </Text>
        <Text variant="strong" color="lavender" align="center">
          {earnedAt === null ? status : t('journal.badges.earnedOn', { date: status })}
        </Text>
        <Text variant="small" align="center">
          {t(`journal.badges.counting.${badge.rule}`)}
        </Text>
      </Stack>
    </Sheet>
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
