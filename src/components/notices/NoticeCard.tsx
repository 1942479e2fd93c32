import { StyleSheet } from 'react-native';
import { localised } from '../../../domain/language';
import type { Notice } from '../../../domain/notices/records';
import { DAY, japanDate, type Instant } from '../../../domain/time';
import { Masu } from '../../assets/art/Masu';
import { Ochoko } from '../../assets/art/Ochoko';
import { Tokkuri } from '../../assets/art/Tokkuri';
import { useTranslation } from '../../i18n';
import { colors, radius, space } from '../../theme';
import { formatDate, formatDateWithWeekday } from '../../utils/format';
import { Stack, Tag, Tappable, Text, useCramped } from '../common';

const NEW_FOR = 7 * DAY;

const LOOKS = [
  { backgroundColor: colors.banner, Art: Masu },
  { backgroundColor: colors.plum, Art: Tokkuri },
  { backgroundColor: colors.tile, Art: Ochoko },
] as const;

/** Neighbouring notices take turns at the looks. */
export const noticeLook = (position: number) => LOOKS[position % LOOKS.length] ?? LOOKS[0];

interface Props {
  notice: Notice;
  position: number;
  now: Instant;
  width: number;
  onPress: () => void;
}

export function NoticeCard({ notice, position, now, width, onPress }: Props) {
  const { t, locale } = useTranslation();
  const cramped = useCramped();
  const { backgroundColor, Art } = noticeLook(position);
  const when =
    now - notice.publishedAt < NEW_FOR ? t('notices.new') : formatDate(japanDate(notice.publishedAt), locale);
  return (
    <Tappable onPress={onPress} style={[styles.card, { width, backgroundColor }]}>
      <Stack fill gap="xs" align="flex-start">
        {notice.event ? (
          <Tag label={formatDateWithWeekday(notice.event.date, locale)} color="gold" />
        ) : (
          <Tag label={when} color="veil" textColor="heading" />
        )}
        <Text variant="heading" numberOfLines={3}>
          {localised(notice, 'title', locale)}
        </Text>
        <Text variant="caption" color="body" numberOfLines={2}>
          {localised(notice, 'body', locale)}
        </Text>
      </Stack>
      <Stack style={styles.art}>
        <Art size={cramped ? 56 : 116} />
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 150,
    padding: space.xl,
    borderRadius: radius.banner,
  },
  art: { marginRight: -space.sm, marginVertical: -space.sm },
});
