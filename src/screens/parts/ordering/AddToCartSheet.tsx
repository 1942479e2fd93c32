import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ButtonPair } from '../../../components/common';
import { useDialogs } from '../../../context/dialogs';
import { hapticTap } from '../../../device/haptics';
import { selectMenu } from '../../../store/bar';
import { lineAdded, selectCartLines, type CartLine } from '../../../store/cart';
import { cartTotals } from '../../../store/checkout';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useActiveVisit } from '../../../store/visit';
import { formatYen, joinFacts } from '../../../utils/format';
import { ServingSheet } from './ServingSheet';

export function AddToCartSheet({ sakeId, onClose }: { sakeId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { toast } = useDialogs();
  const visit = useActiveVisit();
  const lines = useAppSelector(selectCartLines);
  const menu = useAppSelector(selectMenu);

  function addThen(line: CartLine, next: () => void) {
    dispatch(lineAdded(line));
    hapticTap();
    onClose();
    next();
  }

  const renderButtons = (line: CartLine, disabled: boolean) => (
    <ButtonPair
      minor={{
        label: t('ordering.serving.addToCart'),
        disabled,
        onPress: () => addThen(line, () => toast(t('ordering.serving.added'))),
      }}
      main={{
        // The whole cart's total, since that is what the next screen offers to order.
        label: joinFacts(
          t('ordering.serving.orderNow'),
          formatYen(cartTotals([...lines, line], menu).totalJpy),
        ),
        disabled,
        onPress: () => addThen(line, () => navigation.navigate(visit ? 'Cart' : 'CheckIn')),
      }}
    />
  );
  return <ServingSheet sakeId={sakeId} lines={lines} onClose={onClose} renderButtons={renderButtons} />;
}
