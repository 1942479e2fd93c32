import type { ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

export interface Frame extends Pick<ViewStyle, 'width'> {
  opacity?: number;
  transform?: ({ translateX: number } | { translateY: number } | { scale: number } | { rotate: string })[];
}

interface Animation {
  animationName: Record<string, Frame>;
  animationDuration: number;
  animationDelay?: number;
  animationTimingFunction: 'linear' | 'ease-out' | 'ease-in-out';
  animationDirection?: 'alternate';
  animationIterationCount?: 'infinite';
  animationFillMode?: 'forwards';
}

export { useReducedMotion } from 'react-native-reanimated';

/** A view whose style may hold CSS animations and transitions. */
export const MovingView = Animated.View;

export const animation = (style: Animation): object => style;
