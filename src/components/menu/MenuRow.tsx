import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { selectBreweryOf, selectSake } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { selectMenuOffer } from '../../store/menu/offers';
import { OfferRow } from './OfferRow';

interface Props {
  sakeId: string;
  onAdd: (sakeId: string) => void;
}

/** Each row watches its own offer, so that a sale redraws this row and nothing else. */
export const MenuRow = memo(function MenuRow({ sakeId, onAdd }: Props) {
  const navigation = useNavigation();
  const sake = useAppSelector((state) => selectSake(state, sakeId));
  const brewery = useAppSelector((state) => selectBreweryOf(state, sakeId));
  const offer = useAppSelector((state) => selectMenuOffer(state, sakeId));
  if (!sake || !offer) return null;
  return (
    <OfferRow
      sake={sake}
      brewery={brewery}
      offer={offer}
      onPress={() => navigation.navigate('SakeDetail', { sakeId })}
      onAdd={() => onAdd(sakeId)}
    />
  );
});
