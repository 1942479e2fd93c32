import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { namesOf } from '../../../domain/catalogue/names';
import { UNDATED, withDayHeadings } from '../../../domain/journal/history';
import type { JournalRow } from '../../../domain/journal/rows';
import { useLocale, useTranslation } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectEntryIsWaiting } from '../../store/journal/notebook';
import { selectRating, selectRatingIsWaiting } from '../../store/journal/ratings';
import { colors, radius, space, TOUCH_TARGET } from '../../theme';
import { formatDateWithWeekday } from '../../utils/format';
import { SakeRow } from '../catalogue/SakeRow';
import { Icon, IconButton, List, Row, Stack, Tappable, Text } from '../common';
import { WaitingMark } from './RatingStatus';
import { describeRow } from './rowText';
import { useOpenRow } from './useOpenRow';

interface Actions {
  onRate: (row: JournalRow) => void;
  onNote: (row: JournalRow) => void;
}

interface Props extends Actions {
  rows: readonly JournalRow[];
  /** The list goes back to its top when this changes. */
  query: string;
}

export function HistoryList({ rows, query, ...actions }: Props) {
  const items = useMemo(() => withDayHeadings(rows), [rows]);
  const drunk = rows[0]?.type !== 'scanned';
  return (
    <List
      query={query}
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <DayHeading day={item} drunk={drunk} />
        ) : (
          <HistoryRow row={item} {...actions} />
        )
      }
    />
  );
}

function DayHeading({ day, drunk }: { day: string; drunk: boolean }) {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const date = day === UNDATED ? null : formatDateWithWeekday(day, locale);
  return (
    <Row style={styles.day}>
      <Text role="heading" variant="label" color="body" fill>
        {date ?? t('journal.history.undated')}
      </Text>
      {date && drunk && (
        <IconButton
          icon="image-outline"
          size={18}
          color="accentText"
          label={t('journal.picture.of', { date })}
          onPress={() => navigation.navigate('TastingPicture', { businessDay: day })}
        />
      )}
    </Row>
  );
}

const HistoryRow = memo(function HistoryRow({ row, onRate, onNote }: Actions & { row: JournalRow }) {
  const { id, type, sake, listed, own, stars, note } = row;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = namesOf(sake, useLocale()).primary;
  const open = useOpenRow();
  const edit = () => navigation.navigate('OwnEntry', { entryId: id });
  const noteColor = note ? 'lavender' : 'dim';
  const buttons = (
    <Stack>
      <Tappable
        aria-label={
          stars ? t('journal.history.changeRating', { name, stars }) : t('journal.history.rateSake', { name })
        }
        onPress={listed ? () => onRate(row) : edit}
        style={type === 'rated' ? styles.onlyButton : styles.rate}
      >
        <Row gap="xs" justify="center" style={[styles.pill, !stars && styles.unrated]}>
          {stars && <Icon name="star" size={14} color="star" />}
          <Text variant="label">{stars ?? t('journal.history.rate')}</Text>
        </Row>
      </Tappable>
      {type !== 'rated' && (
        <Tappable
          aria-label={t(own ? 'journal.entry.editOf' : 'journal.note.about', { name })}
          onPress={own ? edit : () => onNote(row)}
          style={styles.addNote}
        >
          <Icon name="create-outline" size={14} color={noteColor} />
          <Text variant="caption" color={noteColor}>
            {t(own ? 'journal.entry.short' : 'journal.note.short')}
          </Text>
        </Tappable>
      )}
    </Stack>
  );
  return <SakeRow sake={sake} detail={<RowFacts row={row} />} action={buttons} onPress={() => open(row)} />;
});

function RowFacts({ row }: { row: JournalRow }) {
  const { id, sake, own, note } = row;
  const { t } = useTranslation();
  const rating = useAppSelector((state) => selectRating(state, sake.id));
  const waiting = useAppSelector(
    (state) => selectRatingIsWaiting(state, sake.id) || (own !== null && selectEntryIsWaiting(state, id)),
  );
  return (
    <>
      <Text variant="small" color="body" numberOfLines={2}>
        {describeRow(row, t)}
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
}

const styles = StyleSheet.create({
  day: {
    minHeight: TOUCH_TARGET,
    paddingLeft: space.lg,
    paddingRight: space.xxl,
    backgroundColor: colors.band,
  },
  note: { marginTop: space.xs, paddingLeft: space.sm, borderLeftWidth: 2, borderLeftColor: colors.accent },
  rate: { justifyContent: 'flex-end' },
  onlyButton: { justifyContent: 'center' },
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
