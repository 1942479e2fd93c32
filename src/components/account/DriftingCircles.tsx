import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { colors, radius } from '../../theme';

const drift = (x: number, y: number, animationDuration: number) =>
  ({
    animationName: { to: { transform: [{ translateX: x }, { translateY: y }] } },
    animationDuration,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  }) satisfies CSSAnimationProperties;

const CIRCLES = [
  { place: { width: 300, top: -110, left: -90, opacity: 0.15 }, motion: drift(16, 20, 4200) },
  { place: { width: 250, bottom: -70, right: -90, opacity: 0.15 }, motion: drift(-14, -18, 5000) },
  { place: { width: 150, top: '36%', right: -80, opacity: 0.1 }, motion: drift(-10, 14, 3600) },
] as const;

export function DriftingCircles() {
  const still = useReducedMotion();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      {CIRCLES.map(({ place, motion }) => (
        <Animated.View key={place.width} style={[styles.circle, place, !still && motion]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', backgroundColor: colors.page },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: radius.round, backgroundColor: colors.brand },
});
