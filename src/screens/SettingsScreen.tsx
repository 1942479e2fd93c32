import { useTranslation } from 'react-i18next';
import { Screen, SettingsGroup, SettingsRow, TopBar } from '../components/common';
import type { ScreenProps } from '../types/routes';
import { AccountGroup } from './parts/account/AccountGroup';
import { ContactRow } from './parts/account/ContactRow';
import { LanguageRow } from './parts/account/LanguageRow';
import { SignOutRow } from './parts/account/SignOut';
import { NotificationSettings } from './parts/notices/NotificationSettings';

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
