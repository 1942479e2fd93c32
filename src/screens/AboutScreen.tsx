import { version } from '../assets/about.json';
import { Logo } from '../assets/art/Logo';
import { AgeWarning } from '../components/bar/AgeWarning';
import { BarContact } from '../components/bar/BarContact';
import { Rule, Screen, SettingsGroup, SettingsRow, Stack, Text, TopBar } from '../components/common';
import { useTranslation } from '../i18n';
import type { ScreenProps } from '../types/routes';

const PAGES = [
  { route: 'Terms', icon: 'document-text-outline' },
  { route: 'Privacy', icon: 'shield-checkmark-outline' },
  { route: 'Licences', icon: 'code-slash-outline' },
] as const;

export default function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  return (
    <Screen scroll header={<TopBar title={t('bar.legal.titles.About')} />}>
      <Stack gap="xl" padding="xxl">
        <Stack align="center" gap="sm">
          <Logo size={96} />
          <Text variant="hero">{t('common.appName')}</Text>
          <Text variant="small">{t('bar.legal.version', { version })}</Text>
        </Stack>
        <Text variant="prose">{t('bar.legal.meaning')}</Text>
        <AgeWarning />
      </Stack>
      <Rule />
      <SettingsGroup>
        {PAGES.map(({ route, icon }) => (
          <SettingsRow
            key={route}
            icon={icon}
            label={t(`bar.legal.titles.${route}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </SettingsGroup>
      <Stack padding="xxl">
        <BarContact />
      </Stack>
    </Screen>
  );
}
