import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that sees the latest state and yet never changes, so that the rows which hold it need not render again. */
export function useSteadyCallback<Args extends unknown[]>(handler: (...args: Args) => void) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
