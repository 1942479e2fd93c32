import { useNavigation } from '@react-navigation/native';
import { glassOf } from '../../../../domain/menu/portions';
import { useTranslation } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectCartLines, selectCartSize } from '../../../store/orders/cart';
import { selectCartTotals } from '../../../store/orders/checkout';
import { formatYen } from '../../../utils/format';
import { Button } from '../../common';

/** Nothing while the cart is empty. */
export function CartButton({ kind }: { kind?: 'primary' | 'secondary' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(selectCartSize);
  const totalJpy = useAppSelector((state) => selectCartTotals(state).totalJpy);
  const allGlasses = useAppSelector((state) => selectCartLines(state).every(glassOf));
  if (count === 0) return null;
  return (
    <Button
      kind={kind}
      label={t(allGlasses ? 'menu.list.viewCart' : 'menu.wares.viewCart', { count })}
      detail={formatYen(totalJpy)}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}
