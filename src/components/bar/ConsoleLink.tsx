import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasRole } from '../../../domain/account/records';
import { selectRole } from '../../store/account/session';
import { useAppSelector } from '../../store/hooks';
import { LinkCard } from '../common';

export function ConsoleLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useAppSelector(selectRole);
  if (!role || !hasRole(role, 'staff')) return null;
  return (
    <LinkCard
      icon="storefront-outline"
      title={t('bar.routes.Console')}
      line={t('bar.consoleHint')}
      onPress={() => navigation.navigate('Console')}
    />
  );
}
