import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { askToNotify, needsTapToAsk, notificationsAllowed } from '../../device/notifications';

/** Whether this phone may show notifications. */
export function usePermission() {
  const [allowed, setAllowed] = useState<boolean>();
  const [unasked, setUnasked] = useState(needsTapToAsk);
  useEffect(() => {
    const check = () => void notificationsAllowed().then(setAllowed);
    check();
    // It may be changed in the system's settings while the app waits behind them.
    const returning = AppState.addEventListener('change', check);
    return () => returning.remove();
  }, []);

  async function ask(): Promise<boolean> {
    const granted = await askToNotify();
    setAllowed(granted);
    setUnasked(needsTapToAsk());
    return granted;
  }
  return { allowed, unasked, ask };
}
