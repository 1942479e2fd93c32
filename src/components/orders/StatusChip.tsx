import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { OrderStatus } from '../../../domain/orders/records';
import { MovingView } from '../../device/motion';
import { useTranslation } from '../../i18n';
import { colors, radius, space, type Color } from '../../theme';
import { Text, useGlide } from '../common';

const SWELL_MS = 200;

const FILLS: Record<OrderStatus, Color> = {
  in_preparation: 'warning',
  ready: 'success',
  served: 'info',
  cancelled: 'slate',
};

/** An order's state. A change fades to the new colour and swells once, unless the phone asks for less motion. */
export function StatusChip({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  const glide = useGlide(SWELL_MS);
  const [settledOn, settle] = useState(status);
  const changed = status !== settledOn;

  useEffect(() => {
    if (!changed) return;
    const timer = setTimeout(() => settle(status), SWELL_MS);
    return () => clearTimeout(timer);
  }, [changed, status]);

  const look = { backgroundColor: colors[FILLS[status]], transform: [{ scale: glide && changed ? 1.2 : 1 }] };
  return (
    <MovingView style={[styles.chip, glide, look]}>
      <Text variant="tag" color="ink" numberOfLines={1} aria-live="polite">
        {t(`common.orderStatus.${status}`)}
      </Text>
    </MovingView>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: space.sm, paddingVertical: space.xxs, borderRadius: radius.round },
});
