import { useState } from 'react';
import { BADGE_RULES, type BadgeDef } from '../../../domain/journal/records';
import {
  Button,
  Card,
  Icon,
  Loadable,
  Row,
  Screen,
  Section,
  Stack,
  Tag,
  Tappable,
  Text,
  TopBar,
} from '../../components/common';
import { BadgeFormSheet } from '../../components/journal/BadgeFormSheet';
import { BadgeMedal } from '../../components/journal/BadgeMedal';
import { useBadgeWords } from '../../components/journal/useBadgeWords';
import { useTranslation } from '../../i18n';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import { selectBadges } from '../../store/journal/badges';

export default function BadgeEditorScreen() {
  const { t } = useTranslation();
  const loading = useFeedLoading('badgeDefs');
  const badges = useAppSelector(selectBadges);
  const [form, setForm] = useState<{ badge?: BadgeDef }>();
  const usedRules = BADGE_RULES.filter((rule) => badges.some((badge) => badge.rule === rule));
  return (
    <Screen
      scroll
      padding="lg"
      gap="xxl"
      header={<TopBar title={t('journal.editor.title')} />}
      footer={<Button icon="add" label={t('journal.editor.add')} onPress={() => setForm({})} />}
    >
      <Loadable {...loading}>
        <Text variant="small">{t('journal.editor.lead')}</Text>
        {usedRules.map((rule) => (
          <Section key={rule} title={t(`journal.badges.rules.${rule}`)}>
            <Stack gap="sm">
              {badges
                .filter((badge) => badge.rule === rule)
                .map((badge) => (
                  <BadgeRow key={badge.id} badge={badge} onPress={() => setForm({ badge })} />
                ))}
            </Stack>
          </Section>
        ))}
      </Loadable>
      {form && <BadgeFormSheet badge={form.badge} onClose={() => setForm(undefined)} />}
    </Screen>
  );
}

function BadgeRow({ badge, onPress }: { badge: BadgeDef; onPress: () => void }) {
  const { t } = useTranslation();
  const { titleOf, goalOf } = useBadgeWords();
  return (
    <Tappable onPress={onPress}>
      <Card color="tile" padding="md">
        <Row gap="md">
          <BadgeMedal badge={badge} size={48} earned={!badge.retired} />
          <Stack fill>
            <Text variant="strong">{titleOf(badge)}</Text>
            <Text variant="small">{goalOf(badge)}</Text>
          </Stack>
          {badge.retired && <Tag color="slate" label={t('journal.editor.retired')} />}
          <Icon name="chevron-forward" size={18} color="dim" />
        </Row>
      </Card>
    </Tappable>
  );
}
