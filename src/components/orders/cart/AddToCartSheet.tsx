import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../../context/dialogs';
import { hapticTap } from '../../../device/haptics';
import { useTranslation } from '../../../i18n';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectMenu } from '../../../store/menu/offers';
import { lineAdded, selectCartLines, type CartLine } from '../../../store/orders/cart';
import { cartTotals, selectCovers } from '../../../store/orders/checkout';
import { useActiveVisit } from '../../../store/visits/ownVisit';
import { formatYen, joinFacts } from '../../../utils/format';
import { ButtonPair } from '../../common';
import { ServingSheet, type Choosable } from './ServingSheet';

export function AddToCartSheet({ onClose, ...wanted }: Choosable & { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { toast } = useDialogs();
  const visit = useActiveVisit();
  const lines = useAppSelector(selectCartLines);
  const menu = useAppSelector(selectMenu);
  const covers = useAppSelector(selectCovers);

  function addThen(line: CartLine, next: () => void) {
    dispatch(lineAdded(line));
    hapticTap();
    onClose();
    next();
  }

  const renderButtons = (line: CartLine, disabled: boolean) => (
    <ButtonPair
      minor={{
        label: t('orders.serving.addToCart'),
        disabled,
        onPress: () => addThen(line, () => toast(t('orders.serving.added'))),
      }}
      main={{
        // The whole cart's total, since that is what the next screen offers to order.
        label: joinFacts(
          t('orders.serving.orderNow'),
          formatYen(cartTotals([...lines, line], menu, covers).totalJpy),
        ),
        disabled,
        onPress: () => addThen(line, () => navigation.navigate(visit ? 'Cart' : 'CheckIn')),
      }}
    />
  );
  return <ServingSheet {...wanted} lines={lines} onClose={onClose} renderButtons={renderButtons} />;
}
