import type { Instant } from '../../domain/time';
import { selectClockOffset } from './device';
import type { RootState } from './reducer';

/** The server's time as this phone best knows it. Not a selector: it differs on every call. */
export const serverNow = (state: RootState): Instant => Date.now() + selectClockOffset(state);
