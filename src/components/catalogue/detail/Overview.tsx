import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import { namesOf } from '../../../../domain/catalogue/names';
import type { Sake } from '../../../../domain/catalogue/records';
import type { MenuItem } from '../../../../domain/menu/records';
import { Defs, RadialGradient, Rect, Stop, Svg } from '../../../device/svg';
import { useTranslation } from '../../../i18n';
import { selectBreweryOf } from '../../../store/catalogue';
import { useAppSelector } from '../../../store/hooks';
import { selectScore } from '../../../store/journal/ratings';
import { selectMenuOffer, useShownPrice } from '../../../store/menu/offers';
import { colors, radius, space } from '../../../theme';
import { formatYen } from '../../../utils/format';
import { factsOf, otherNamesOf } from '../../../utils/sakeText';
import { AverageScore, Band, Row, Stack, Text } from '../../common';
import { OwnTastings } from '../../journal/OwnTastings';
import { SakePicture } from '../SakePicture';
import { FactTags } from './FactTags';

const PHOTO_SIZE = 200;
/** A drawn bottle says little, so it leaves the room to the flavour. */
const DRAWING_SIZE = 72;

export const Overview = memo(function Overview({ sake }: { sake: Sake }) {
  const { t, locale } = useTranslation();
  const brewery = useAppSelector((state) => selectBreweryOf(state, sake.id));
  const score = useAppSelector((state) => selectScore(state, sake.id));
  const offer = useAppSelector((state) => selectMenuOffer(state, sake.id));
  const otherNames = otherNamesOf(sake, locale);
  return (
    <>
      {sake.photoId && <LitPicture sake={sake} />}
      <Stack gap="md" padding="xl">
        <Stack gap="xs">
          <Row gap="md">
            <Stack fill gap="xs">
              <Text role="heading" variant="hero">
                {namesOf(sake, locale).primary}
              </Text>
              {otherNames ? <Text color="dim">{otherNames}</Text> : null}
            </Stack>
            {!sake.photoId && <SakePicture sake={sake} size={DRAWING_SIZE} />}
          </Row>
          <Row wrap gap="sm" justify="space-between">
            {brewery && <Text variant="prose">{namesOf(brewery, locale).primary}</Text>}
            {score?.ratingCount ? (
              <AverageScore score={score} />
            ) : (
              <Text variant="small">{t('catalogue.detail.unrated')}</Text>
            )}
          </Row>
        </Stack>
        <FactTags facts={factsOf(sake, brewery, t, locale)} />
        {offer && <Servings items={offer.items} />}
        <OwnTastings sake={sake} />
      </Stack>
      <Band />
    </>
  );
});

/** The photo, in a soft pool of light. */
function LitPicture({ sake }: { sake: Sake }) {
  const light = useId();
  return (
    <Stack aria-hidden style={styles.stage}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={light}>
            <Stop offset="0" stopColor={colors.strongRule} />
            <Stop offset="1" stopColor={colors.stage} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${light})`} />
      </Svg>
      <Stack style={styles.picture}>
        <SakePicture sake={sake} size={PHOTO_SIZE} />
      </Stack>
    </Stack>
  );
}

/** Tonight's price for each size, with its live stock. */
function Servings({ items }: { items: readonly MenuItem[] }) {
  const { t } = useTranslation();
  const shown = useShownPrice();
  return (
    <Row wrap gap="sm" padding="sm" style={styles.servings}>
      <Stack accessible align="center" style={styles.column}>
        <Text variant="label" color="accentText">
          {t('catalogue.detail.tonight')}
        </Text>
        <Text variant="caption">{t('common.taxIncluded')}</Text>
      </Stack>
      {items.map(({ id, servingMl, priceJpy, stockServings: count }) => (
        <Stack key={id} accessible align="center" style={styles.column}>
          <Text variant="caption">{t('common.ml', { ml: servingMl })}</Text>
          <Text variant="strong" color={count > 0 ? 'heading' : 'dim'}>
            {formatYen(shown(priceJpy))}
          </Text>
          <Text variant="caption">{count > 0 ? t('menu.list.left', { count }) : t('common.soldOut')}</Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', backgroundColor: colors.stage },
  picture: { marginVertical: space.lg },
  servings: { borderRadius: radius.card, backgroundColor: colors.tile },
  column: { flexGrow: 1 },
});
