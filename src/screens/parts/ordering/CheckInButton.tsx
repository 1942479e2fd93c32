import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import { useOnline } from '../../../context/online';

export function CheckInButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  return (
    <Button
      label={t('ordering.checkInToOrder')}
      disabled={!online}
      onPress={() => navigation.navigate('CheckIn')}
    />
  );
}
