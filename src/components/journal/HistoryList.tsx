import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { withDayHeadings } from '../../../domain/journal/history';
import type { HistoryEntry } from '../../../domain/journal/records';
import { useLocale } from '../../i18n';
import { selectSake } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { selectNote } from '../../store/journal/history';
import { selectRating, selectRatingIsWaiting } from '../../store/journal/ratings';
import { colors, space } from '../../theme';
import { formatDateWithWeekday } from '../../utils/format';
import { Text } from '../common';
import { HistoryRow } from './HistoryRow';

interface Actions {
  onRate: (entry: HistoryEntry) => void;
  onNote: (entry: HistoryEntry) => void;
}

export function HistoryList({ entries, ...actions }: Actions & { entries: readonly HistoryEntry[] }) {
  const locale = useLocale();
  const rows = useMemo(() => withDayHeadings(entries), [entries]);
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      // A glass that has just been served should push into view, not arrive above it.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <Text role="heading" variant="label" color="body" style={styles.day}>
            {formatDateWithWeekday(row, locale)}
          </Text>
        ) : (
          <Entry entry={row} {...actions} />
        )
      }
    />
  );
}

function Entry({ entry, onRate, onNote }: Actions & { entry: HistoryEntry }) {
  const { id, sakeId } = entry;
  const navigation = useNavigation();
  const sake = useAppSelector((state) => selectSake(state, sakeId));
  const rating = useAppSelector((state) => selectRating(state, sakeId));
  const waiting = useAppSelector((state) => selectRatingIsWaiting(state, sakeId));
  const note = useAppSelector((state) => selectNote(state, id));
  if (!sake) return null;
  return (
    <HistoryRow
      entry={entry}
      sake={sake}
      rating={rating}
      waiting={waiting}
      note={note}
      onOpen={() => navigation.navigate('SakeDetail', { sakeId })}
      onRate={() => onRate(entry)}
      onNote={() => onNote(entry)}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.band },
});
