import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common';

/** The way forward whenever a bottle cannot be scanned or found. */
export function SearchButton({ kind }: Pick<ComponentProps<typeof Button>, 'kind'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
