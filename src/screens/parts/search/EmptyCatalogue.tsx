import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../components/common';
import { useAppSelector } from '../../../store/hooks';
import { selectRole } from '../../../store/session';

export function EmptyCatalogue() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStaff = useAppSelector(selectRole) !== 'guest';
  return (
    <EmptyState
      pose="writing"
      title={t('discover.search.empty.title')}
      hint={t(isStaff ? 'discover.search.empty.staffHint' : 'discover.search.empty.hint')}
    >
      {isStaff && (
        <Button label={t('discover.search.empty.add')} onPress={() => navigation.navigate('SakeEditor')} />
      )}
    </EmptyState>
  );
}
