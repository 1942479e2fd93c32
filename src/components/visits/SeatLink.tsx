import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../i18n';
import { selectSettings } from '../../store/bar';
import { useAppSelector } from '../../store/hooks';
import { useActiveVisit } from '../../store/visits/ownVisit';
import { LinkCard } from '../common';

/** Where orders will be brought. Nothing in a bar without seats. */
export function SeatLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visit = useActiveVisit();
  const { seats } = useAppSelector(selectSettings);
  if (!visit || seats.length === 0) return null;
  return (
    <LinkCard
      icon="location-outline"
      title={visit.seat ?? t('visits.seat.choose')}
      line={visit.seat ? t('visits.seat.change') : undefined}
      onPress={() => navigation.navigate('ChooseSeat')}
    />
  );
}
