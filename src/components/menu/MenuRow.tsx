import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { namesOf } from '../../../domain/catalogue/names';
import { without } from '../../../domain/lists';
import type { MenuItem, Offer } from '../../../domain/menu/records';
import { isInStock, leadItem } from '../../../domain/menu/servings';
import { useTranslation } from '../../i18n';
import { selectBreweryOf, selectSake } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { selectMenuOffer, useShownPrice } from '../../store/menu/offers';
import { space } from '../../theme';
import { formatYen } from '../../utils/format';
import { SakeOrigin } from '../catalogue/SakeOrigin';
import { SakeRow, type SakeRowProps } from '../catalogue/SakeRow';
import { IconButton, Row, Stack, Text, useCramped } from '../common';
import { FollowedStars } from '../community/FollowedStars';
import { MenuMarks } from './MenuMarks';

const FEW_LEFT = 3;

interface Props {
  sakeId: string;
  onAdd: (sakeId: string) => void;
}

/** A sake on the menu. Each row watches its own offer, so that a sale redraws this row and nothing else. */
export const MenuRow = memo(function MenuRow({ sakeId, onAdd }: Props) {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const sake = useAppSelector((state) => selectSake(state, sakeId));
  const brewery = useAppSelector((state) => selectBreweryOf(state, sakeId));
  const offer = useAppSelector((state) => selectMenuOffer(state, sakeId));
  if (!sake || !offer) return null;

  const soldOut = !offer.items.some(isInStock);
  return (
    <OfferRow
      sake={sake}
      brewery={brewery}
      offer={offer}
      marks={
        <>
          <MenuMarks sake={sake} housePick={offer.housePick} />
          <FollowedStars sakeId={sakeId} />
        </>
      }
      onPress={() => navigation.navigate('SakeDetail', { sakeId })}
      action={
        <IconButton
          icon="add"
          label={t('menu.list.add', { name: namesOf(sake, locale).primary })}
          disc={soldOut ? 'rule' : 'accent'}
          disabled={soldOut}
          onPress={() => onAdd(sakeId)}
        />
      }
    />
  );
});

/** The usual glass at the right if there is room, and the other sizes beneath the name. */
export function OfferRow({
  offer,
  marks,
  ...row
}: Pick<SakeRowProps, 'sake' | 'brewery' | 'action' | 'onPress'> & { offer: Offer; marks?: ReactNode }) {
  const cramped = useCramped();
  const lead = leadItem(offer);
  const soldOut = !offer.items.some(isInStock);
  return (
    <SakeRow
      {...row}
      muted={soldOut}
      detail={
        <Stack gap="xs">
          <Row wrap style={styles.facts}>
            <SakeOrigin sake={row.sake} brewery={row.brewery} />
            {marks}
          </Row>
          {lead && cramped && (
            <Row wrap align="baseline" style={styles.sizes}>
              <LeadPrice item={lead} />
            </Row>
          )}
          {!soldOut && <OtherSizes items={without(offer.items, lead)} />}
        </Stack>
      }
      aside={
        lead &&
        !cramped && (
          <Stack align="flex-end">
            <LeadPrice item={lead} />
          </Stack>
        )
      }
    />
  );
}

function LeadPrice({ item }: { item: MenuItem }) {
  const { t } = useTranslation();
  const shown = useShownPrice();
  const inStock = isInStock(item);
  return (
    <>
      <Text variant="caption">{t('common.ml', { ml: item.servingMl })}</Text>
      <Text variant="strong" color={inStock ? 'heading' : 'dim'}>
        {formatYen(shown(item.priceJpy))}
      </Text>
      <Text variant="caption" color={inStock && item.stockServings <= FEW_LEFT ? 'warning' : 'dim'}>
        {inStock ? t('menu.list.left', { count: item.stockServings }) : t('common.soldOut')}
      </Text>
    </>
  );
}

function OtherSizes({ items }: { items: MenuItem[] }) {
  const { t } = useTranslation();
  const shown = useShownPrice();
  if (items.length === 0) return null;
  return (
    <Row wrap style={styles.sizes}>
      {items.map((item) => (
        <Text key={item.id} variant="caption">
          {t('common.ml', { ml: item.servingMl })}{' '}
          <Text variant="caption" color={isInStock(item) ? 'body' : 'dim'}>
            {isInStock(item) ? formatYen(shown(item.priceJpy)) : t('common.soldOut')}
          </Text>
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { columnGap: space.sm, rowGap: space.xs },
  sizes: { columnGap: space.sm },
});
