import { useTranslation } from 'react-i18next';
import { AccountGroup } from '../components/account/AccountGroup';
import { ContactRow } from '../components/account/ContactRow';
import { LanguageRow } from '../components/account/LanguageRow';
import { SignOutRow } from '../components/account/SignOut';
import { Screen, SettingsGroup, SettingsRow, TopBar } from '../components/common';
import { NotificationSettings } from '../components/notices/NotificationSettings';
import type { ScreenProps } from '../types/routes';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <Screen scroll header={<TopBar title={t('account.settings.title')} />}>
      <SettingsGroup>
        <LanguageRow />
      </SettingsGroup>
      <AccountGroup />
      <NotificationSettings />
      <SettingsGroup title={t('account.settings.helpGroup')}>
        <ContactRow />
        <SettingsRow label={t('account.settings.about')} onPress={() => navigation.navigate('About')} />
      </SettingsGroup>
      <SettingsGroup>
        <SignOutRow />
        <SettingsRow
          destructive
          label={t('account.deletion.action')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
    </Screen>
  );
}
