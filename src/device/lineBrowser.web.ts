import { outsideLine } from '../../domain/visits/links';
import type * as native from './lineBrowser';

export const leaveLineBrowser: typeof native.leaveLineBrowser = /\bLine\//.test(navigator.userAgent)
  ? () => location.assign(outsideLine(location.pathname + location.search))
  : null;
