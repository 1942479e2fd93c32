import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MenuItem } from '../../../../domain/menu/records';
import { withTax } from '../../../../domain/orders/totals';
import { colors, radius } from '../../../theme';
import { formatYen } from '../../../utils/format';
import { Row, Stack, Text } from '../../common';

/** Tonight's price for each size, with its live stock. */
export function Servings({ items }: { items: readonly MenuItem[] }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm" padding="sm" style={styles.card}>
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
            {formatYen(withTax(priceJpy))}
          </Text>
          <Text variant="caption">{count > 0 ? t('menu.list.left', { count }) : t('common.soldOut')}</Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.tile },
  column: { flexGrow: 1 },
});
