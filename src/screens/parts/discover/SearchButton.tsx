import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';

/** The way forward whenever a bottle cannot be scanned or found. */
export function SearchButton({ kind }: { kind?: 'primary' | 'secondary' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind={kind}
      icon="search"
      label={t('discover.scan.searchInstead')}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Search', params: { focus: true } }, { pop: true })
      }
    />
  );
}
