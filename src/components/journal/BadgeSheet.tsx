import { useTranslation } from 'react-i18next';
import type { Standing } from '../../../domain/journal/standings';
import { Sheet, Stack, Text } from '../common';
import { StandingMedal } from './BadgeMedal';
import { useBadgeWords } from './useBadgeWords';

export function BadgeSheet({ standing, onClose }: { standing: Standing; onClose: () => void }) {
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
