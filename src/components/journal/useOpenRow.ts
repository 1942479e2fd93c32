import { useNavigation } from '@react-navigation/native';
import type { JournalRow } from '../../../domain/journal/rows';

/** A row leads to its sake's page, or if the bar has none, to the entry itself. */
export function useOpenRow(): (row: JournalRow) => void {
  const navigation = useNavigation();
  return ({ id, sake, listed }) =>
    listed
      ? navigation.navigate('SakeDetail', { sakeId: sake.id })
      : navigation.navigate('OwnEntry', { entryId: id });
}
