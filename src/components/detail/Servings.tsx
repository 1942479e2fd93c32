import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MenuItem } from '../../../domain/menu/records';
import { withTax } from '../../../domain/orders/totals';
import { colors, radius } from '../../theme';
import { formatYen, joinFacts } from '../../utils/format';
import { Row, Stack, Text } from '../common';

/** Tonight's price for each size, with its live stock. */
export function Servings({ items }: { items: readonly MenuItem[] }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm" padding="sm" align="flex-start" style={styles.card}>
      {items.map(({ id, servingMl, priceJpy, stockServings: count }) => (
        <Stack key={id} accessible align="center" style={styles.size}>
          <Text variant="caption">
            {joinFacts(t('common.ml', { ml: servingMl }), t('common.taxIncluded'))}
          </Text>
          <Text variant="strong" color={count > 0 ? 'heading' : 'dim'}>
            {formatYen(withTax(priceJpy))}
          </Text>
          <Text variant="caption">
            {count > 0 ? t('ordering.menu.left', { count }) : t('common.soldOut')}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.tile },
  size: { flexGrow: 1 },
});
