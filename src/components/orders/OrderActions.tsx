import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { isCoverAlone, sakeIdsOf } from '../../../domain/orders/lines';
import type { Order } from '../../../domain/orders/records';
import { isPayable } from '../../../domain/orders/tab';
import { useOnline } from '../../context/online';
import { hapticSuccess } from '../../device/haptics';
import { useTranslation } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { refillCart } from '../../store/orders/checkout';
import { usePaymentOptionsQuery } from '../../store/till/payments';
import { formatYen, joinFacts } from '../../utils/format';
import { ButtonPair } from '../common';
import { useOpenMenu } from '../menu/useOpenMenu';
import { PaymentSheet } from '../till/PaymentSheet';

interface Props {
  order: Order;
  /** Absent once the visit has ended. */
  onCallStaff?: () => void;
}

/** The footer of Order Status: read while waiting, then pay, then keep the receipt. */
export function OrderActions({ order, onCallStaff }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const openMenu = useOpenMenu();
  const [paying, setPaying] = useState(false);
  const payable = isPayable(order);
  // Asked ahead of the sheet, so that its buttons do not move once it is open.
  const { data: options } = usePaymentOptionsQuery(undefined, { skip: !payable });

  const justPaid = paying && order.receipt !== null;
  useEffect(() => {
    if (!justPaid) return;
    setPaying(false);
    hapticSuccess();
    navigation.navigate('Receipt', { orderId: order.id });
  }, [justPaid, navigation, order.id]);

  const repeat = {
    label: t('orders.status.again'),
    icon: 'repeat',
    onPress() {
      dispatch(refillCart(order));
      navigation.navigate('Cart');
    },
  } as const;
  const again = isCoverAlone(order) ? undefined : repeat;

  if (order.receipt) {
    const openReceipt = () => navigation.navigate('Receipt', { orderId: order.id });
    return <ButtonPair minor={again} main={{ label: t('till.receipt.view'), onPress: openReceipt }} />;
  }
  if (payable) {
    const label = joinFacts(t('till.payment.pay'), formatYen(order.totalJpy));
    return (
      <>
        <ButtonPair minor={again} main={{ label, disabled: !online, onPress: () => setPaying(true) }} />
        {paying && (
          <PaymentSheet order={order} inAppOffered={options?.inApp} onClose={() => setPaying(false)} />
        )}
      </>
    );
  }
  const menu = { label: t('menu.open'), onPress: openMenu };
  if (!order.open) return <ButtonPair minor={again} main={menu} />;
  const [sakeId] = sakeIdsOf(order.lines);
  const story = sakeId && {
    label: t('orders.status.story'),
    onPress: () => navigation.navigate('SakeDetail', { sakeId }),
  };
  return (
    <ButtonPair
      minor={
        onCallStaff && { label: t('visits.calls.title'), icon: 'hand-left-outline', onPress: onCallStaff }
      }
      main={story || menu}
    />
  );
}
