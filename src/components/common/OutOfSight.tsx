import { useDeferredValue, type ReactNode } from 'react';

/** What a phone does not show at first. It is drawn after the rest, in the background, where it holds up no touch. */
export function OutOfSight({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
