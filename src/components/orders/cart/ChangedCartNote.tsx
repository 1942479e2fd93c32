import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../store/hooks';
import { selectGlassCount, selectPlaced } from '../../../store/orders/cart';
import { Button, Callout, Stack, Text } from '../../common';

/** Shown when an order whose reply was lost turns out to have arrived, and the cart has been edited since. */
export function ChangedCartNote() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const placed = useAppSelector(selectPlaced);
  const anyKept = useAppSelector(selectGlassCount) > 0;
  if (!placed?.changedSince) return null;
  const { number, orderId } = placed;
  return (
    <Stack gap="xs">
      <Callout tone="warning" text={t('orders.cart.changed', { number })} />
      <Button
        kind="plain"
        size="small"
        label={t('orders.viewOrder', { number })}
        onPress={() => navigation.navigate('OrderStatus', { orderId })}
      />
      {anyKept && <Text variant="label">{t('orders.cart.keptRest')}</Text>}
    </Stack>
  );
}
