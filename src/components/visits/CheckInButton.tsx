import { useNavigation } from '@react-navigation/native';
import { useOnline } from '../../context/online';
import { useTranslation } from '../../i18n';
import { Button } from '../common';

export function CheckInButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  return (
    <Button
      label={t('visits.checkInToOrder')}
      disabled={!online}
      onPress={() => navigation.navigate('CheckIn')}
    />
  );
}
