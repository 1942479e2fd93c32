import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { selectRole } from '../../store/account/session';
import { useAppSelector } from '../../store/hooks';
import { Button, EmptyState } from '../common';

export function EmptyCatalogue() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStaff = useAppSelector(selectRole) !== 'guest';
  return (
    <EmptyState
      pose="writing"
      title={t('search.empty.title')}
      hint={t(isStaff ? 'search.empty.staffHint' : 'search.empty.hint')}
    >
      {isStaff && <Button label={t('search.empty.add')} onPress={() => navigation.navigate('SakeEditor')} />}
    </EmptyState>
  );
}
