import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { namesOf } from '../../../domain/catalogue/names';
import type { Sake } from '../../../domain/catalogue/records';
import type { HistoryEntry, Rating } from '../../../domain/journal/records';
import { japanTime } from '../../../domain/time';
import { useLocale } from '../../i18n';
import { colors, radius, space } from '../../theme';
import { joinFacts } from '../../utils/format';
import { SakeRow } from '../catalogue/SakeRow';
import { Icon, Row, Stack, Tappable, Text } from '../common';
import { WaitingMark } from './RatingStatus';

interface Props {
  entry: HistoryEntry;
  sake: Sake;
  rating: Rating | undefined;
  waiting: boolean;
  note: string;
  onOpen: () => void;
  onRate: () => void;
  onNote: () => void;
}

export function HistoryRow(props: Props) {
  return (
    <SakeRow
      sake={props.sake}
      detail={<Facts {...props} />}
      action={<Actions {...props} />}
      onPress={props.onOpen}
    />
  );
}

function Facts({ entry: { serving, at }, rating, waiting, note }: Props) {
  const { t } = useTranslation();
  const what = serving
    ? `${t('common.ml', { ml: serving.servingMl })}${serving.qty > 1 ? ` × ${serving.qty}` : ''}`
    : t('journal.history.views.scanned');
  return (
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
}

function Actions({ sake, rating, note, onRate, onNote }: Props) {
  const { t } = useTranslation();
  const name = namesOf(sake, useLocale()).primary;
  const noteColor = note ? 'lavender' : 'dim';
  return (
    <Stack>
      <Tappable
        aria-label={
          rating
            ? t('journal.history.changeRating', { name, stars: rating.stars })
            : t('journal.history.rateSake', { name })
        }
        onPress={onRate}
        style={styles.rate}
      >
        <Row gap="xs" justify="center" style={[styles.pill, !rating && styles.unrated]}>
          {rating && <Icon name="star" size={14} color="star" />}
          <Text variant="label">{rating?.stars ?? t('journal.history.rate')}</Text>
        </Row>
      </Tappable>
      <Tappable aria-label={t('journal.note.about', { name })} onPress={onNote} style={styles.addNote}>
        <Icon name="create-outline" size={14} color={noteColor} />
        <Text variant="caption" color={noteColor}>
          {t('journal.note.short')}
        </Text>
      </Tappable>
    </Stack>
  );
}

const styles = StyleSheet.create({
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
