import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { Sake } from '../../../domain/catalogue/records';
import { selectBreweryOf } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { selectRating } from '../../store/journal/ratings';
import { SakeRow } from '../catalogue/SakeRow';
import { Sheet, Stars } from '../common';

export interface Tried {
  title: string;
  sakes: readonly Sake[];
}

function TriedRow({ sake, onPress }: { sake: Sake; onPress: () => void }) {
  const brewery = useAppSelector((state) => selectBreweryOf(state, sake.id));
  const rating = useAppSelector((state) => selectRating(state, sake.id));
  return (
    <SakeRow
      sake={sake}
      brewery={brewery}
      aside={rating && <Stars stars={rating.stars} />}
      onPress={onPress}
    />
  );
}

/** The sakes behind one mark on a map. */
export function TriedSheet({ title, sakes, onClose }: Tried & { onClose: () => void }) {
  const navigation = useNavigation();

  function open(sakeId: string) {
    onClose();
    navigation.navigate('SakeDetail', { sakeId });
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      <FlashList
        data={sakes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TriedRow sake={item} onPress={() => open(item.id)} />}
      />
    </Sheet>
  );
}
