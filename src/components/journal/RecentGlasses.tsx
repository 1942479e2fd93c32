import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { namesOf } from '../../../domain/catalogue/names';
import { useLocale } from '../../i18n';
import { selectSake } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { selectServedSakeIds } from '../../store/journal/history';
import { selectRating } from '../../store/journal/ratings';
import { space } from '../../theme';
import { SakeThumbnail } from '../catalogue/SakePicture';
import { Stack, Stars, Tappable, Text } from '../common';

const SHOWN = 10;
const SIZE = 96;

export function RecentGlasses() {
  const { t } = useTranslation();
  const sakeIds = useAppSelector(selectServedSakeIds).slice(0, SHOWN);
  if (sakeIds.length === 0) return null;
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
        {sakeIds.map((sakeId) => (
          <Glass key={sakeId} sakeId={sakeId} />
        ))}
      </ScrollView>
    </Stack>
  );
}

function Glass({ sakeId }: { sakeId: string }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const rating = useAppSelector((state) => selectRating(state, sakeId));
  const sake = useAppSelector((state) => selectSake(state, sakeId));
  if (!sake) return null;
  return (
    <Tappable onPress={() => navigation.navigate('SakeDetail', { sakeId })} style={styles.glass}>
      <SakeThumbnail sake={sake} size={SIZE} />
      <Text variant="caption" color="heading" numberOfLines={2} style={styles.name}>
        {namesOf(sake, locale).primary}
      </Text>
      {rating ? (
        <Stars stars={rating.stars} size={13} />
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
