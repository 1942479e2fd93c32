import { useNavigation } from '@react-navigation/native';
import { isCoverAlone } from '../../../../domain/orders/lines';
import type { Party } from '../../../../domain/visits/parties';
import { useTranslation } from '../../../i18n';

/** The two buttons that add to a party's tab. `again` needs an order to repeat. */
export function useOrderingFor({ holderId, orders }: Party, onLeave?: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latest = orders.filter((order) => !isCoverAlone(order)).at(-1);
  const opening = (repeat?: string) => () => {
    onLeave?.();
    navigation.navigate('SpokenOrder', { holderId, ...(repeat && { repeat }) });
  };
  return {
    again:
      latest && ({ icon: 'repeat', label: t('orders.spoken.again'), onPress: opening(latest.id) } as const),
    another: { icon: 'add', label: t('visits.seats.addOrder'), onPress: opening() } as const,
  };
}
