import { AppState } from 'react-native';
import { SECOND } from '../../../domain/time';
import { serverAnswers } from '../../api/operations';
import type { StoreAccess } from '../types';
import { beatPassed, serverHeard } from './device';

const BEAT = 4.5 * SECOND;
/** The server is asked after 9 seconds' silence, and again before the phone gives it up at 18. */
const SILENT_BEATS_BEFORE_ASKING = 2;

/**
 * Wi-Fi that leads nowhere still counts as connected, and listeners on it stay silent. So while the app is in front,
 * it asks after a server that it has not heard from.
 */
export function keepTakingPulse({ dispatch, getState }: StoreAccess): () => void {
  const beating = setInterval(() => {
    if (AppState.currentState === 'background' || !getState().device.connected) return;
    dispatch(beatPassed());
    if (getState().device.silentBeats >= SILENT_BEATS_BEFORE_ASKING)
      void serverAnswers(2 * BEAT).then((answers) => answers && dispatch(serverHeard()));
  }, BEAT);
  return () => clearInterval(beating);
}
