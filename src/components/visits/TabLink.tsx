import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectTab } from '../../store/orders/ownOrders';
import { useActiveVisit } from '../../store/visits/ownVisit';
import { formatYen } from '../../utils/format';
import { LinkCard, Text } from '../common';

/** The way to tonight's tab. A debt keeps it here after the visit has ended. */
export function TabLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visit = useActiveVisit();
  const { dueJpy } = useAppSelector(selectTab);
  if (!visit && dueJpy === 0) return null;
  return (
    <LinkCard
      icon="receipt-outline"
      title={t('visits.tonight.title')}
      line={t(visit ? 'visits.tabHint' : 'visits.tabLeftOpen')}
      onPress={() => navigation.navigate('Tonight')}
    >
      {dueJpy > 0 && (
        <Text variant="label" color={visit ? 'accentText' : 'warning'}>
          {t('visits.tabDue', { amount: formatYen(dueJpy) })}
        </Text>
      )}
    </LinkCard>
  );
}
