import { StyleSheet } from 'react-native';
import { SECOND } from '../../../../domain/time';
import { animation, MovingView, useReducedMotion } from '../../../device/motion';
import { useTranslation } from '../../../i18n';
import { colors, radius, space } from '../../../theme';
import { Button, Icon, Row, Text } from '../../common';

/** Short enough that the guest still sees Served within three seconds of the tap. */
export const UNDO_WINDOW = 1.8 * SECOND;

const DRAIN = animation({
  animationName: { from: { width: '100%' }, to: { width: '0%' } },
  animationDuration: UNDO_WINDOW,
  animationTimingFunction: 'linear',
  animationFillMode: 'forwards',
});

/** Its colour drains away with the time left. */
export function UndoButton({ disabled, onPress }: { disabled: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const still = useReducedMotion();
  return (
    <Row fill style={styles.track}>
      <MovingView style={[styles.timeLeft, !still && DRAIN]} />
      <Row fill gap="xs" style={styles.state}>
        <Icon name="checkmark-circle" color="success" />
        <Text variant="label" numberOfLines={1}>
          {t('common.orderStatus.served')}
        </Text>
      </Row>
      <Button
        kind="plain"
        size="small"
        label={t('orders.board.undo')}
        disabled={disabled}
        onPress={onPress}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.rule },
  timeLeft: { position: 'absolute', width: '100%', height: '100%', backgroundColor: colors.plum },
  state: { paddingLeft: space.md },
});
