import { useRef, type PointerEvent } from 'react';
import { space } from '../theme';
import type * as native from './gestures';

// Pointer events do the same here, and Gesture Handler would bring Reanimated with it.

export { Fragment as GestureRoot } from 'react';

export const SlideArea: typeof native.SlideArea = ({ onSlide, children }) => {
  const startX = useRef(0);
  function follow({ currentTarget, pointerId, clientX }: PointerEvent) {
    if (currentTarget.hasPointerCapture(pointerId))
      onSlide(clientX - currentTarget.getBoundingClientRect().left);
  }
  return (
    <div
      style={{ display: 'flex', flex: 1, touchAction: 'pan-y', userSelect: 'none' }}
      onPointerDown={({ currentTarget, pointerId, clientX }) => {
        startX.current = clientX;
        currentTarget.setPointerCapture(pointerId);
      }}
      onPointerMove={(event) => Math.abs(event.clientX - startX.current) > space.xs && follow(event)}
      onPointerUp={follow}
    >
      {children}
    </div>
  );
};
