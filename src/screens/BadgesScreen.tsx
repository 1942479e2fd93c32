import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BADGE_RULES } from '../../domain/journal/records';
import {
  EmptyState,
  Loadable,
  ProgressBar,
  Screen,
  Section,
  Stack,
  Text,
  TopBar,
} from '../components/common';
import { BadgeGrid } from '../components/journal/BadgeGrid';
import { BadgeSheet } from '../components/journal/BadgeSheet';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectEarned, selectStandings } from '../store/journal/badges';

export default function BadgesScreen() {
  const { t } = useTranslation();
  const loading = useFeedLoading('progress', 'badgeDefs');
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
