import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { namesOf } from '../../../domain/catalogue/names';
import { withDayHeadings } from '../../../domain/journal/history';
import type { HistoryEntry } from '../../../domain/journal/records';
import { japanTime } from '../../../domain/time';
import { useLocale } from '../../i18n';
import { selectSake } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { selectNote } from '../../store/journal/history';
import { selectRating, selectRatingIsWaiting } from '../../store/journal/ratings';
import { colors, radius, space } from '../../theme';
import { formatDateWithWeekday, joinFacts } from '../../utils/format';
import { SakeRow } from '../catalogue/SakeRow';
import { Icon, Row, Stack, Tappable, Text } from '../common';
import { WaitingMark } from './RatingStatus';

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
          <HistoryRow entry={row} {...actions} />
        )
      }
    />
  );
}

function HistoryRow({ entry, onRate, onNote }: Actions & { entry: HistoryEntry }) {
  const { id, sakeId, serving, at } = entry;
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const sake = useAppSelector((state) => selectSake(state, sakeId));
  const rating = useAppSelector((state) => selectRating(state, sakeId));
  const waiting = useAppSelector((state) => selectRatingIsWaiting(state, sakeId));
  const note = useAppSelector((state) => selectNote(state, id));
  if (!sake) return null;

  const what = serving
    ? `${t('common.ml', { ml: serving.servingMl })}${serving.qty > 1 ? ` × ${serving.qty}` : ''}`
    : t('journal.history.views.scanned');
  const facts = (
    <>
      <Text variant="small" color="body">
        {joinFacts(what, japanTime(at))}
      </Text>
      {waiting && <WaitingMark />}
      {rating?.hidden || rating?.blockedWord ? (
        <Text variant="caption" color="warning">
          {t('journal.history.unpublished')}
        </Text>
      ) : null}
      {note ? (
        <Text variant="small" color="lavender" numberOfLines={2} style={styles.note}>
          {note}
        </Text>
      ) : null}
    </>
  );

  const name = namesOf(sake, locale).primary;
  const noteColor = note ? 'lavender' : 'dim';
  const buttons = (
    <Stack>
      <Tappable
        aria-label={
          rating
            ? t('journal.history.changeRating', { name, stars: rating.stars })
            : t('journal.history.rateSake', { name })
        }
        onPress={() => onRate(entry)}
        style={styles.rate}
      >
        <Row gap="xs" justify="center" style={[styles.pill, !rating && styles.unrated]}>
          {rating && <Icon name="star" size={14} color="star" />}
          <Text variant="label">{rating?.stars ?? t('journal.history.rate')}</Text>
        </Row>
      </Tappable>
      <Tappable
        aria-label={t('journal.note.about', { name })}
        onPress={() => onNote(entry)}
        style={styles.addNote}
      >
        <Icon name="create-outline" size={14} color={noteColor} />
        <Text variant="caption" color={noteColor}>
          {t('journal.note.short')}
        </Text>
      </Tappable>
    </Stack>
  );

  const open = () => navigation.navigate('SakeDetail', { sakeId });
  return <SakeRow sake={sake} detail={facts} action={buttons} onPress={open} />;
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.band },
  note: { marginTop: space.xs, paddingLeft: space.sm, borderLeftWidth: 2, borderLeftColor: colors.accent },
  rate: { justifyContent: 'flex-end' },
  pill: {
    minWidth: 60,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  unrated: { backgroundColor: colors.accent },
  addNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xxs },
});
