import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { SECOND } from '../../../domain/time';
import { colors, radius } from '../../theme';
import { Button } from '../common';

export const UNDO_WINDOW = 4 * SECOND;

const DRAIN = {
  animationName: { from: { width: '100%' }, to: { width: '0%' } },
  animationDuration: UNDO_WINDOW,
  animationTimingFunction: 'linear',
  animationFillMode: 'forwards',
} satisfies CSSAnimationProperties;

/** Its colour drains away as the time to undo runs out. */
export function UndoButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const still = useReducedMotion();
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.timeLeft, !still && DRAIN]} />
      <Button icon="arrow-undo" label={t('floor.board.undo')} onPress={onPress} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.rule },
  timeLeft: { position: 'absolute', width: '100%', height: '100%', backgroundColor: colors.plum },
  button: { backgroundColor: colors.clear },
});
