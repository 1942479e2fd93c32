import { useState } from 'react';
import { Linking } from 'react-native';
import { LOCALES } from '../../domain/language';
import { AccountGroup } from '../components/account/AccountGroup';
import { LANGUAGE_NAMES } from '../components/account/languages';
import { SignOutRow } from '../components/account/SignOut';
import { OptionSheet, Screen, SettingsGroup, SettingsRow, TopBar } from '../components/common';
import { NotificationSettings } from '../components/notices/NotificationSettings';
import { useDialogs } from '../context/dialogs';
import { useLocale, useTranslation } from '../i18n';
import { chooseLanguage } from '../store/account/profile';
import { selectSettings } from '../store/bar';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { ScreenProps } from '../types/routes';
import { contactLink } from '../utils/contactLink';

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

const OPTIONS = LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const [choosing, setChoosing] = useState(false);
  const title = t('account.settings.language');
  return (
    <>
      <SettingsRow
        icon="globe-outline"
        label={title}
        value={LANGUAGE_NAMES[locale]}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <OptionSheet
          title={title}
          options={OPTIONS}
          value={locale}
          onChoose={(chosen) => dispatch(chooseLanguage(chosen))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

function ContactRow() {
  const { t } = useTranslation();
  const { inform } = useDialogs();
  const { name, address, contact } = useAppSelector(selectSettings);
  if (!contact && !address) return null;

  const title = t('account.settings.contact');
  const details = [name, address, contact].filter(Boolean).join('\n');
  const link = contactLink(contact);
  // A tablet may have nothing that can ring or mail.
  const follow = (url: string) => Linking.openURL(url).catch(() => inform({ title, message: details }));
  return <SettingsRow label={title} hint={details} onPress={link ? () => follow(link) : undefined} />;
}
