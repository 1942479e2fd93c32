import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import { selectLink } from '../../store/sync/records';
import { Button, EmptyState, Loadable, Screen, Spinner, TopBar } from '../common';

/** The page for an order that the phone does not hold: still on its way, or not this guest's. */
export function MissingOrder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A notification can open an order that is newer than the stored ones.
  const catchingUp = useAppSelector((state) => selectLink(state, 'orders')) === 'waiting';
  return (
    <Screen scroll header={<TopBar />}>
      <Loadable {...useFeedLoading('orders')}>
        {catchingUp ? (
          <Spinner />
        ) : (
          <EmptyState pose="sorry" title={t('orders.status.missing')}>
            <Button label={t('orders.list.title')} onPress={() => navigation.navigate('Orders')} />
          </EmptyState>
        )}
      </Loadable>
    </Screen>
  );
}
