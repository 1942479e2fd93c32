import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from '../../i18n';
import { useAppDispatch, useLookupLoading } from '../../store/hooks';
import { keepOrders, useOwnOrderQuery } from '../../store/orders/past';
import { Button, EmptyState, Loadable, Screen, TopBar } from '../common';

/** The page for an order that the phone does not hold, until it has been fetched or proves not to be this guest's. */
export function MissingOrder({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const lookup = useOwnOrderQuery(orderId);
  const order = lookup.currentData;
  useEffect(() => {
    if (order) dispatch(keepOrders([order]));
  }, [dispatch, order]);
  return (
    <Screen scroll header={<TopBar />}>
      <Loadable {...useLookupLoading(lookup)}>
        {order === null && (
          <EmptyState pose="sorry" title={t('orders.status.missing')}>
            <Button label={t('orders.list.title')} onPress={() => navigation.navigate('Orders')} />
          </EmptyState>
        )}
      </Loadable>
    </Screen>
  );
}
