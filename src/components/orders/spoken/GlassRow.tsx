import { StyleSheet } from 'react-native';
import { namesOf } from '../../../../domain/catalogue/names';
import type { Sake } from '../../../../domain/catalogue/records';
import { isInStock } from '../../../../domain/menu/servings';
import { sumOf } from '../../../../domain/numbers';
import { useLocale, useTranslation } from '../../../i18n';
import { selectSakeAsServed } from '../../../store/catalogue';
import { useAppSelector } from '../../../store/hooks';
import { selectMenuOffer, useShownPrice } from '../../../store/menu/offers';
import type { CartLine } from '../../../store/orders/cart';
import { colors, radius, space } from '../../../theme';
import { formatYen } from '../../../utils/format';
import { Row, Tappable, Text } from '../../common';

interface Props {
  sake: Sake;
  /** Already on the slip. */
  lines: readonly CartLine[];
  onAdd: (sakeId: string, menuItemId: string) => void;
  /** The name opens the full choice, temperature included. */
  onOpen: (sakeId: string) => void;
}

/** A sake with a key for each size, as on a till. */
export function GlassRow({ sake, lines, onAdd, onOpen }: Props) {
  const { t } = useTranslation();
  const shown = useShownPrice();
  const { primary, secondary } = namesOf(sake, useLocale());
  const { temperatures } = useAppSelector((state) => selectSakeAsServed(state, sake.id)) ?? sake;
  const offer = useAppSelector((state) => selectMenuOffer(state, sake.id));
  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <Tappable
        aria-label={t('menu.list.add', { name: primary })}
        onPress={() => onOpen(sake.id)}
        style={styles.name}
      >
        <Text variant="strong">{primary}</Text>
        <Text variant="caption" numberOfLines={1} color={temperatures.length > 1 ? 'accentText' : 'dim'}>
          {temperatures.length > 1 ? t('orders.spoken.temperature') : secondary}
        </Text>
      </Tappable>
      <Row wrap gap="xs" style={styles.keys}>
        {offer?.items.map((item) => {
          const size = t('common.ml', { ml: item.servingMl });
          const qty = sumOf(lines, (line) =>
            line.menuItemId === item.id && line.sakeIds.includes(sake.id) ? line.qty : 0,
          );
          const price = isInStock(item) ? formatYen(shown(item.priceJpy)) : t('common.soldOut');
          return (
            <Tappable
              key={item.id}
              repeatable
              aria-label={`${primary} ${size}`}
              disabled={!isInStock(item)}
              onPress={() => onAdd(sake.id, item.id)}
              style={[styles.key, qty > 0 && styles.chosen]}
            >
              <Text variant="label">{size}</Text>
              <Text variant="caption" color={qty > 0 ? 'heading' : 'dim'}>
                {qty > 0 ? `× ${qty}` : price}
              </Text>
            </Tappable>
          );
        })}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: space.sm,
    marginHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  name: { flexGrow: 1, flexBasis: 120, justifyContent: 'center' },
  keys: { maxWidth: '100%' },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 62,
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.accent },
});
