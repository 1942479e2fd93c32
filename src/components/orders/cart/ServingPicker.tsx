import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Sake } from '../../../../domain/catalogue/records';
import type { Offer } from '../../../../domain/menu/records';
import { isInStock, type ServingChoice } from '../../../../domain/menu/servings';
import { withTax } from '../../../../domain/orders/totals';
import { formatYen, joinFacts } from '../../../utils/format';
import { Callout, Chip, NumberCircles, Row, Stack, Text } from '../../common';
import { TemperaturePicker } from './TemperaturePicker';

interface Props {
  sake: Sake;
  offer: Offer;
  value: ServingChoice;
  onChange: (value: ServingChoice) => void;
}

/** Size, quantity and temperature. Low stock warns but never caps the quantity: the server decides. */
export function ServingPicker({ sake, offer, value, onChange }: Props) {
  const { t } = useTranslation();
  const left = offer.items.find((item) => item.id === value.menuItemId)?.stockServings ?? 0;
  return (
    <Stack gap="xl">
      <Choice label={joinFacts(t('orders.serving.size'), t('common.taxIncluded'))}>
        <Row wrap gap="sm" align="stretch">
          {offer.items.map((item) => (
            <Chip
              key={item.id}
              label={`${t('common.ml', { ml: item.servingMl })}\n${formatYen(withTax(item.priceJpy))}`}
              detail={
                isInStock(item) ? t('menu.list.left', { count: item.stockServings }) : t('common.soldOut')
              }
              selected={item.id === value.menuItemId}
              disabled={!isInStock(item)}
              onPress={() => onChange({ ...value, menuItemId: item.id })}
              style={styles.size}
            />
          ))}
        </Row>
      </Choice>
      <Choice label={t('orders.serving.quantity')}>
        <NumberCircles
          label={t('orders.serving.quantity')}
          value={value.qty}
          onChange={(qty) => onChange({ ...value, qty })}
        />
        {left > 0 && value.qty > left && (
          <Callout tone="warning" text={t('orders.serving.fewLeft', { count: left })} />
        )}
      </Choice>
      {sake.temperatures.length > 0 && (
        <Choice label={t('orders.serving.temperature')}>
          <TemperaturePicker
            offered={sake.temperatures}
            value={value.temperature}
            onChange={(temperature) => onChange({ ...value, temperature })}
          />
        </Choice>
      )}
    </Stack>
  );
}

function Choice({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Stack gap="sm">
      <Text>{label}</Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  size: { flexGrow: 1, minWidth: '30%' },
});
