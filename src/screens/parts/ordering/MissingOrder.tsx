import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Loadable, Screen, Spinner, TopBar } from '../../../components/common';
import { selectLink } from '../../../store/feeds/selectors';
import { useAppSelector, useFeedLoading } from '../../../store/hooks';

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
          <EmptyState pose="sorry" title={t('ordering.status.missing')}>
            <Button label={t('ordering.orders.title')} onPress={() => navigation.navigate('Orders')} />
          </EmptyState>
        )}
      </Loadable>
    </Screen>
  );
}
