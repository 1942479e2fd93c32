import { useTranslation } from 'react-i18next';
import { Card, Section, Stack, Text } from '../../../components/common';
import { selectSettings } from '../../../store/bar';
import { useAppSelector } from '../../../store/hooks';

/** Who runs the bar, as far as this phone knows: the settings arrive only after signing in. */
export function BarContact() {
  const { t } = useTranslation();
  const settings = useAppSelector(selectSettings);
  const known = (['name', 'address', 'contact'] as const).filter((fact) => settings[fact]);
  return (
    <Section title={t('legal.bar.title')}>
      <Text variant="prose">{t('legal.bar.askStaff')}</Text>
      {known.length > 0 && (
        <Card gap="md">
          {known.map((fact) => (
            <Stack key={fact}>
              <Text variant="caption">{t(`legal.bar.${fact}`)}</Text>
              <Text variant="lead" selectable>
                {settings[fact]}
              </Text>
            </Stack>
          ))}
        </Card>
      )}
    </Section>
  );
}
