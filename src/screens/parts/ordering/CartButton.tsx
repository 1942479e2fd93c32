import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common';
import { selectGlassCount } from '../../../store/cart';
import { selectCartTotals } from '../../../store/checkout';
import { useAppSelector } from '../../../store/hooks';
import { formatYen } from '../../../utils/format';

/** Nothing while the cart is empty. */
export function CartButton({ kind }: { kind?: 'primary' | 'secondary' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(selectGlassCount);
  const totalJpy = useAppSelector((state) => selectCartTotals(state).totalJpy);
  if (count === 0) return null;
  return (
    <Button
      kind={kind}
      label={t('ordering.menu.viewCart', { count })}
      detail={formatYen(totalJpy)}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}
