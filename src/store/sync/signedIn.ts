import { AppState } from 'react-native';
import type { Role } from '../../../domain/account/records';
import { firebase, loadFirebase } from '../../api/firebase';
import type { ReportedIdentity } from '../../api/identity';
import { selectProfile } from '../account/profile';
import { selectRole } from '../account/session';
import { keepNotifying } from '../notices/notifications';
import type { StoreAccess } from '../types';
import { keepFeedsLive } from './live';
import { keepSendingEdits } from './sendEdits';
import { watch } from './watch';

// All that the store's start needs of Firebase.

export async function watchSession(
  store: StoreAccess,
  onReport: (identity: ReportedIdentity | null) => void,
): Promise<void> {
  await loadFirebase();
  firebase().watchIdentity(onReport);
  // A promotion, demotion or deletion reaches the profile at once, and the token only when it is renewed.
  const renewIfStale = () => {
    const state = store.getState();
    if (state.feeds.profile.loaded && selectProfile(state)?.role !== selectRole(state))
      void firebase().renewIdentity();
  };
  watch(store, ({ feeds }) => feeds.profile, renewIfStale);
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void firebase().checkSession();
  });
}

/** Returns the functions that stop it. */
export const keepMemberCurrent = (store: StoreAccess, userId: string, role: Role) => [
  keepFeedsLive(store, userId, role),
  keepSendingEdits(store, userId),
  keepNotifying(store),
];
