import { ScrollView, StyleSheet } from 'react-native';
import { namesOf } from '../../../domain/catalogue/names';
import type { JournalRow } from '../../../domain/journal/rows';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectTasted } from '../../store/journal/history';
import { space } from '../../theme';
import { SakeThumbnail } from '../catalogue/SakePicture';
import { Stack, Stars, Tappable, Text } from '../common';
import { useOpenRow } from './useOpenRow';

const SHOWN = 10;
const SIZE = 96;

export function RecentGlasses() {
  const { t } = useTranslation();
  const rows = useAppSelector(selectTasted).slice(0, SHOWN);
  if (rows.length === 0) return null;
  return (
    <Stack gap="md">
      <Text role="heading" variant="heading" style={styles.margins}>
        {t('journal.mySake.recent')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.margins, styles.row]}
      >
        {rows.map((row) => (
          <Glass key={row.id} row={row} />
        ))}
      </ScrollView>
    </Stack>
  );
}

function Glass({ row }: { row: JournalRow }) {
  const { t, locale } = useTranslation();
  const open = useOpenRow();
  const { sake, stars } = row;
  return (
    <Tappable onPress={() => open(row)} style={styles.glass}>
      <SakeThumbnail sake={sake} size={SIZE} />
      <Text variant="caption" color="heading" numberOfLines={2} style={styles.name}>
        {namesOf(sake, locale).primary}
      </Text>
      {stars ? (
        <Stars stars={stars} size={13} />
      ) : (
        <Text variant="caption">{t('journal.mySake.unrated')}</Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.xl },
  row: { gap: space.md, paddingBottom: space.md },
  glass: { width: SIZE, gap: space.xs },
  name: { flexGrow: 1 },
});
