import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from '../../i18n';
import { selectRole } from '../../store/account/session';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../common';
import { useOpenMenu } from '../menu/useOpenMenu';

/** The way forward whenever a bottle cannot be scanned or found. A visitor cannot search, and is shown the menu. */
export function SearchButton({ kind }: Pick<ComponentProps<typeof Button>, 'kind'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMenu = useOpenMenu();
  if (!useAppSelector(selectRole)) return <Button kind={kind} label={t('menu.open')} onPress={openMenu} />;
  return (
    <Button
      kind={kind}
      icon="search"
      label={t('catalogue.scan.searchInstead')}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Search', params: { focus: true } }, { pop: true })
      }
    />
  );
}
