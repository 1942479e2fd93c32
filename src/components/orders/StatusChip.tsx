import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { OrderStatus } from '../../../domain/orders/records';
import { colors, radius, space, type Color } from '../../theme';
import { Text } from '../common';

const FILLS: Record<OrderStatus, Color> = {
  in_preparation: 'warning',
  ready: 'success',
  served: 'info',
  cancelled: 'slate',
};

/** An order's state. A change fades to the new colour and swells once, unless the phone asks for less motion. */
export function StatusChip({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  const shown = useRef(status);
  const fill = useSharedValue<string>(colors[FILLS[status]]);
  const scale = useSharedValue(1);

  useEffect(() => {
    if (shown.current === status) return;
    shown.current = status;
    fill.set(withTiming(colors[FILLS[status]]));
    scale.set(withSequence(withTiming(1.2, { duration: 150 }), withTiming(1)));
  }, [status, fill, scale]);

  const look = useAnimatedStyle(() => ({ backgroundColor: fill.get(), transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={[styles.chip, look]}>
      <Text variant="tag" color="ink" numberOfLines={1} aria-live="polite">
        {t(`common.orderStatus.${status}`)}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: space.sm, paddingVertical: space.xxs, borderRadius: radius.round },
});
