import { StyleSheet } from 'react-native';
import { currentIdsOf } from '../../../domain/catalogue/merge';
import { namesOf } from '../../../domain/catalogue/names';
import { useTranslation } from '../../i18n';
import { selectSakes } from '../../store/catalogue';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  searchForgotten,
  selectRecentSearches,
  selectViewedSakeIds,
  viewedSakesForgotten,
} from '../../store/search';
import { colors, radius, space, TOUCH_TARGET } from '../../theme';
import { SakeThumbnail } from '../catalogue/SakePicture';
import { Button, IconButton, PillRow, Row, Stack, Tappable, Text } from '../common';

const TILE_SIZE = 92;

interface Props {
  onSearch: (text: string) => void;
  onOpen: (sakeId: string) => void;
}

export function Recents({ onSearch, onOpen }: Props) {
  const { t, locale } = useTranslation();
  const dispatch = useAppDispatch();
  const sakes = useAppSelector(selectSakes);
  const searches = useAppSelector(selectRecentSearches);
  const viewed = currentIdsOf(sakes, useAppSelector(selectViewedSakeIds)).flatMap((id) => sakes[id] ?? []);
  return (
    <>
      {searches.length > 0 && (
        <Stack>
          <Row style={styles.heading}>
            <Text role="heading" variant="strong">
              {t('search.recentSearches')}
            </Text>
          </Row>
          <PillRow>
            {searches.map((text) => (
              <Row key={text} style={styles.term}>
                <Tappable onPress={() => onSearch(text)} style={styles.words}>
                  <Text numberOfLines={1}>{text}</Text>
                </Tappable>
                <IconButton
                  icon="close"
                  size={16}
                  color="dim"
                  label={t('search.forget', { text })}
                  onPress={() => dispatch(searchForgotten(text))}
                />
              </Row>
            ))}
          </PillRow>
        </Stack>
      )}
      {viewed.length > 0 && (
        <Stack style={styles.viewed}>
          <Row style={styles.heading}>
            <Text role="heading" variant="strong" fill>
              {t('search.recentlyViewed')}
            </Text>
            <Button
              kind="plain"
              size="small"
              label={t('common.clear')}
              aria-label={t('search.forgetViewed')}
              onPress={() => dispatch(viewedSakesForgotten())}
            />
          </Row>
          <PillRow>
            {viewed.map((sake) => (
              <Tappable key={sake.id} onPress={() => onOpen(sake.id)} style={styles.tile}>
                <SakeThumbnail sake={sake} size={TILE_SIZE} />
                <Text variant="caption" color="body" numberOfLines={2}>
                  {namesOf(sake, locale).primary}
                </Text>
              </Tappable>
            ))}
          </PillRow>
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET, paddingLeft: space.lg },
  term: { borderWidth: 1, borderColor: colors.strongRule, borderRadius: radius.round },
  words: { justifyContent: 'center', maxWidth: 200, paddingLeft: space.lg },
  viewed: { paddingVertical: space.sm },
  tile: { width: TILE_SIZE, gap: space.xs },
});
