import { useTranslation } from '../../i18n';
import { selectSettings } from '../../store/bar';
import { useAppSelector } from '../../store/hooks';
import { Card, Section, Stack, Text } from '../common';

export function BarContact() {
  const { t } = useTranslation();
  const bar = useAppSelector(selectSettings);
  const known = (['name', 'address', 'contact'] as const).filter((fact) => bar[fact]);
  return (
    <Section title={t('bar.legal.bar.title')}>
      <Text variant="prose">{t('bar.legal.bar.askStaff')}</Text>
      {known.length > 0 && (
        <Card gap="md">
          {known.map((fact) => (
            <Stack key={fact}>
              <Text variant="caption">{t(`bar.legal.bar.${fact}`)}</Text>
              <Text variant="lead" selectable>
                {bar[fact]}
              </Text>
            </Stack>
          ))}
        </Card>
      )}
    </Section>
  );
}
