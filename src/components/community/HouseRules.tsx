import { useTranslation } from 'react-i18next';
import { Icon, Row, Stack, Text } from '../common';

const RULES = [
  { rule: 'public', icon: 'eye-outline' },
  { rule: 'kind', icon: 'heart-outline' },
  { rule: 'private', icon: 'lock-closed-outline' },
  { rule: 'moderated', icon: 'shield-checkmark-outline' },
] as const;

export function HouseRules() {
  const { t } = useTranslation();
  return (
    <Stack gap="md">
      {RULES.map(({ rule, icon }) => (
        <Row key={rule} gap="md" align="flex-start">
          <Icon name={icon} size={22} color="accentText" />
          <Text variant="prose" fill>
            {t(`community.rules.${rule}`)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
