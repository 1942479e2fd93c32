import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasRole } from '../../../../domain/account/records';
import { LinkCard } from '../../../components/common';
import { useAppSelector } from '../../../store/hooks';
import { selectRole } from '../../../store/session';

export function ConsoleLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useAppSelector(selectRole);
  if (!role || !hasRole(role, 'staff')) return null;
  return (
    <LinkCard
      icon="storefront-outline"
      title={t('home.console')}
      line={t('home.consoleHint')}
      onPress={() => navigation.navigate('Console')}
    />
  );
}
