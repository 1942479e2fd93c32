import { useId } from 'react';

/** Half a second between two taps plus the time that the finger rests, and half a control's width. */
export const DOUBLE_TAP = { ms: 600, radius: 22 };

/** The finger's own time, however busy the app was, is `timestamp` on a phone and `timeStamp` in a browser. */
interface TapEvent {
  timeStamp: number;
  nativeEvent: { pageX?: number; pageY?: number; timestamp?: number };
}

/** One for the whole app: the second tap of a pair often lands on another control, in another screen. */
let lastTap = { control: '', x: 0, y: 0, at: -Infinity };

/** Makes a double tap act once, whatever has slid beneath the finger. A `repeatable` control counts its own taps. */
export function useSingleTap<Event extends TapEvent | undefined>(
  onPress: ((event: Event) => void) | null | undefined,
  repeatable = false,
): (event: Event) => void {
  const control = useId();
  return (event) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A keyboard or a screen reader presses a control, not a spot.
    if (event && x && y) {
      const at = event.nativeEvent.timestamp ?? event.timeStamp;
      const doubled =
        at - lastTap.at <= DOUBLE_TAP.ms && Math.hypot(x - lastTap.x, y - lastTap.y) <= DOUBLE_TAP.radius;
      if (doubled && !(repeatable && control === lastTap.control)) return;
      lastTap = { control, x, y, at };
    }
    onPress?.(event);
  };
}
