import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../../../store/hooks';
import { serveOrder } from '../../../store/orders/board';
import { UNDO_WINDOW } from './UndoButton';

/**
 * Served is final on the server, so it is held here for a moment in which it can be undone.
 * Leaving the board or the app sends whatever is held.
 */
export function useHeldServes() {
  const dispatch = useAppDispatch();
  const timers = useRef(new Map<string, ReturnType<typeof setTimeout>>()).current;
  const [heldIds, setHeldIds] = useState<string[]>([]);

  const undo = useCallback(
    (orderId: string) => {
      clearTimeout(timers.get(orderId));
      timers.delete(orderId);
      setHeldIds([...timers.keys()]);
    },
    [timers],
  );

  const send = useCallback(
    (orderId: string) => {
      dispatch(serveOrder(orderId));
      undo(orderId);
    },
    [dispatch, undo],
  );

  function hold(orderId: string): void {
    if (timers.has(orderId)) return;
    timers.set(
      orderId,
      setTimeout(() => send(orderId), UNDO_WINDOW),
    );
    setHeldIds([...timers.keys()]);
  }

  useEffect(() => {
    const sendAll = () => [...timers.keys()].forEach(send);
    const leaving = AppState.addEventListener('change', (state) => {
      if (state !== 'active') sendAll();
    });
    return () => {
      leaving.remove();
      sendAll();
    };
  }, [send, timers]);

  return { heldIds, hold, undo };
}
