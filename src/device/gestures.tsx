import type { ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { space } from '../theme';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

interface Props {
  /** With the distance from the child's left edge. */
  onSlide: (x: number) => void;
  children: ReactElement;
}

/** Follows a tap or a sideways drag. Any other drag scrolls the page. */
export function SlideArea({ onSlide, children }: Props) {
  const follow = ({ x }: { x: number }) => onSlide(x);
  const drag = Gesture.Pan().runOnJS(true).activeOffsetX([-space.xs, space.xs]).onUpdate(follow);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(space.sm).onEnd(follow);
  return <GestureDetector gesture={Gesture.Race(drag, tap)}>{children}</GestureDetector>;
}
