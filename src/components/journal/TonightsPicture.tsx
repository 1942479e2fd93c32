import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../i18n';
import { useBusinessDay } from '../../store/bar';
import { useAppSelector } from '../../store/hooks';
import { selectHistory } from '../../store/journal/history';
import { Button } from '../common';

/** Nothing until the guest has tasted something tonight. */
export function TonightsPicture() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const businessDay = useBusinessDay();
  const rows = useAppSelector((state) => selectHistory(state, 'all'));
  if (!rows.some((row) => row.businessDay === businessDay)) return null;
  return (
    <Button
      kind="secondary"
      icon="image-outline"
      label={t('journal.picture.tonight')}
      onPress={() => navigation.navigate('TastingPicture', { businessDay })}
    />
  );
}
