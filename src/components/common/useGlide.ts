import { useReducedMotion } from '../../device/motion';

/** Makes a `MovingView` ease into each change of its style, unless the phone asks for less motion. */
export const useGlide = (ms = 300) =>
  !useReducedMotion() && ({ transitionProperty: 'all', transitionDuration: `${ms}ms` } as const);
