import { MINUTE } from '../../domain/time';
import type * as native from './update';

const RELOADED_AT = 'mokkiri/reloadedAt';

export const openUpdate: typeof native.openUpdate = () => Promise.resolve(location.reload());

/** At most once a minute: midway through a deploy, the site may still be serving this same build. */
export const updateUnasked: typeof native.updateUnasked = () => {
  try {
    if (Date.now() - Number(sessionStorage.getItem(RELOADED_AT)) < MINUTE) return;
    sessionStorage.setItem(RELOADED_AT, String(Date.now()));
    location.reload();
  } catch {
    // With storage blocked nothing could stop a loop of reloads, so the screen's button is left to do it.
  }
};
