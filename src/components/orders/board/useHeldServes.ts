import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { Order } from '../../../../domain/orders/records';
import { useAppDispatch } from '../../../store/hooks';
import { serveOrder } from '../../../store/orders/board';
import { UNDO_WINDOW } from './UndoButton';

interface Serve {
  /** As it was when tapped. */
  order: Order;
  sent: boolean;
}

/** A ticket keeps its place until the last of its run is sent, so that nothing slides under the next tap. */
const whileAnyHeld = (run: Serve[]): Serve[] => (run.every(({ sent }) => sent) ? [] : run);

/**
 * Served is final on the server, so it is held here for a moment in which it can be undone.
 * Leaving the board or the app sends whatever is held.
 */
export function useHeldServes() {
  const dispatch = useAppDispatch();
  const timers = useRef(new Map<string, ReturnType<typeof setTimeout>>()).current;
  const [run, setRun] = useState<Serve[]>([]);

  const release = useCallback(
    (orderId: string): boolean => {
      clearTimeout(timers.get(orderId));
      return timers.delete(orderId);
    },
    [timers],
  );

  const send = useCallback(
    (orderId: string) => {
      release(orderId);
      dispatch(serveOrder(orderId));
      setRun((all) =>
        whileAnyHeld(all.map(({ order, sent }) => ({ order, sent: sent || order.id === orderId }))),
      );
    },
    [dispatch, release],
  );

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

  return {
    find: ({ id }: Order) => run.find(({ order }) => order.id === id),
    hold(order: Order) {
      if (timers.has(order.id)) return;
      const timer = setTimeout(() => send(order.id), UNDO_WINDOW);
      timers.set(order.id, timer);
      setRun((all) => [...all, { order, sent: false }]);
    },
    undo({ id }: Order) {
      if (release(id)) setRun((all) => whileAnyHeld(all.filter(({ order }) => order.id !== id)));
    },
  };
}
