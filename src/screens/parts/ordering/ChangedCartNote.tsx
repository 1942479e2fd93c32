import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Stack, Text } from '../../../components/common';
import { selectGlassCount, selectPlaced } from '../../../store/cart';
import { useAppSelector } from '../../../store/hooks';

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
      <Callout tone="warning" text={t('ordering.cart.changed', { number })} />
      <Button
        kind="plain"
        size="small"
        label={t('ordering.viewOrder', { number })}
        onPress={() => navigation.navigate('OrderStatus', { orderId })}
      />
      {anyKept && <Text variant="label">{t('ordering.cart.keptRest')}</Text>}
    </Stack>
  );
}
