import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { namesOf } from '../../../domain/catalogue/names';
import type { Sake } from '../../../domain/catalogue/records';
import type { Offer } from '../../../domain/menu/records';
import { isInStock } from '../../../domain/menu/servings';
import { isRunningLow } from '../../../domain/menu/stockList';
import { useOnline } from '../../context/online';
import { newId } from '../../device/ids';
import { useLocale, useTranslation } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectAllOffers } from '../../store/menu/offers';
import { colors, space } from '../../theme';
import { SakeFacts } from '../catalogue/SakeFacts';
import { SakeThumbnail } from '../catalogue/SakePicture';
import { Button, IconButton, Row, Stack, Tag, Text, Toggle } from '../common';
import { useQuickOperation } from '../orders/board/useQuickOperation';
import { StockCounter } from './StockCounter';
import { StockMarks } from './StockMarks';

interface Props {
  sake: Sake;
  /** Called before any change to this row. */
  onTouch: () => void;
  onCount: (sake: Sake) => void;
}

/** Each row watches its own offer, so that a sale redraws this row and no other. */
export const StockRow = memo(function StockRow({ sake, onTouch, onCount }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const { primary: name, secondary } = namesOf(sake, useLocale());
  const adjust = useQuickOperation('adjustStock');
  const toggle = useQuickOperation('setOnMenu');
  const sakeId = sake.id;
  const offer = useAppSelector((state) => selectAllOffers(state)[sakeId]);
  const priced = offer !== undefined && offer.items.length > 0;

  return (
    <Stack role="group" aria-label={name} gap="sm" style={styles.row}>
      <Row gap="sm">
        <SakeThumbnail sake={sake} size={48} />
        <Stack fill gap="xxs" style={styles.names}>
          <Text variant="strong" numberOfLines={3}>
            {name}
          </Text>
          <Row gap="sm">
            {priced && <Shortage offer={offer} />}
            <Text variant="small" numberOfLines={1}>
              {secondary}
            </Text>
          </Row>
          <SakeFacts sake={sake} />
        </Stack>
        {priced ? (
          <>
            <IconButton
              icon="create-outline"
              size={22}
              color="accentText"
              label={t('menu.stock.countOf', { name })}
              onPress={() => {
                onTouch();
                onCount(sake);
              }}
            />
            <Toggle
              label={t('menu.stock.onMenu', { name })}
              value={offer.onMenu}
              disabled={!online}
              onChange={(onMenu) => {
                onTouch();
                void toggle.run({ sakeId, onMenu });
              }}
            />
          </>
        ) : (
          <Button
            kind="secondary"
            size="small"
            label={t('menu.stock.setPrices')}
            onPress={() => navigation.navigate('SakeEditor', { sakeId })}
          />
        )}
      </Row>
      {priced && (
        <StockCounter
          name={name}
          offer={offer}
          disabled={!online}
          onAdjust={(menuItemId, delta) => {
            onTouch();
            void adjust.run({ editId: newId(), sakeId, menuItemId, delta, expected: null });
          }}
        />
      )}
      {priced && offer.onMenu && <StockMarks name={name} offer={offer} />}
    </Stack>
  );
});

function Shortage({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  if (!isRunningLow(offer)) return null;
  return offer.items.some(isInStock) ? (
    <Tag label={t('menu.stock.low')} color="warning" />
  ) : (
    <Tag label={t('common.soldOut')} color="dangerText" />
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  names: { paddingLeft: space.xs },
});
