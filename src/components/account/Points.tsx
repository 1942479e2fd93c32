import { useTranslation } from '../../i18n';
import { Card, Icon, Row, Stack, Text, type IconName } from '../common';

const ICONS = {
  unlock: 'finger-print',
  private: 'shield-checkmark-outline',
  synced: 'sync-outline',
  erased: 'trash-outline',
  kept: 'receipt-outline',
} satisfies Record<string, IconName>;

/** A few things to know before deciding. */
function Points({ topics }: { topics: (keyof typeof ICONS)[] }) {
  const { t } = useTranslation();
  return (
    <Card color="stage" gap="lg">
      {topics.map((topic) => (
        <Row key={topic} accessible gap="md" align="flex-start">
          <Icon name={ICONS[topic]} size={24} color="accentText" />
          <Stack fill gap="xxs">
            <Text variant="strong">{t(`account.points.${topic}.title`)}</Text>
            <Text>{t(`account.points.${topic}.line`)}</Text>
          </Stack>
        </Row>
      ))}
    </Card>
  );
}

export const PasskeyPoints = () => <Points topics={['unlock', 'private', 'synced']} />;

export const DeletionPoints = () => <Points topics={['erased', 'kept']} />;
