import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { watchNotificationTaps } from '../device/notifications';

export function useNotificationTaps(): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      watchNotificationTaps(({ kind, id }) =>
        kind === 'order'
          ? navigation.navigate('OrderStatus', { orderId: id })
          : navigation.navigate('Notice', { noticeId: id }),
      ),
    [navigation],
  );
}
