import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { watchNotificationTaps } from '../device/notificationTaps';

export function useNotificationTaps(): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      watchNotificationTaps(({ kind, id }) => {
        if (kind === 'order') navigation.navigate('OrderStatus', { orderId: id });
        else if (kind === 'notice') navigation.navigate('Notice', { noticeId: id });
        else if (kind === 'menu') navigation.navigate('Tabs', { screen: 'Menu' }, { pop: true });
        else if (kind === 'event') navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
        else navigation.navigate('OrderBoard', undefined, { pop: true });
      }),
    [navigation],
  );
}
