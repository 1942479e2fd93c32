import { useState } from 'react';
import { licences } from '../assets/about.json';
import { Rule, Screen, SettingsGroup, SettingsRow, Sheet, Stack, Text, TopBar } from '../components/common';
import { useTranslation } from '../i18n';

const WORKS = licences.flatMap(({ works, ...licence }) => works.map((work) => ({ ...work, licence })));

export default function LicencesScreen() {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<(typeof WORKS)[number] | null>(null);
  return (
    <Screen scroll header={<TopBar title={t('bar.legal.titles.Licences')} />}>
      <Stack padding="xxl">
        <Text variant="prose">{t('bar.legal.licencesLead')}</Text>
      </Stack>
      <Rule />
      <SettingsGroup>
        {WORKS.map((work) => (
          <SettingsRow
            key={work.name}
            label={work.name}
            hint={work.licence.id}
            onPress={() => setOpened(work)}
          />
        ))}
      </SettingsGroup>
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(null)}>
          <Text variant="label">{opened.copyright}</Text>
          <Text>{opened.licence.text}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
