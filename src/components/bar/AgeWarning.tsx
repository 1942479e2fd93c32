import { useTranslation } from '../../i18n';
import { Card, Icon, Row, Text } from '../common';

export function AgeWarning() {
  const { t } = useTranslation();
  return (
    <Card accessible gap="sm">
      <Row gap="md">
        <Icon name="hand-left" size={24} color="warning" />
        <Text variant="label" fill>
          {t('bar.legal.ageWarning.title')}
        </Text>
      </Row>
      <Text>{t('bar.legal.ageWarning.advice')}</Text>
    </Card>
  );
}
