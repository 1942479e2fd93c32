import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useDialogs } from '../../context/dialogs';
import { selectSettings } from '../../store/bar';
import { useAppSelector } from '../../store/hooks';
import { contactLink } from '../../utils/contactLink';
import { SettingsRow } from '../common';

export function ContactRow() {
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
