import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { firebaseStarted } from '../../api/connection';
import type { Identity, ReportedIdentity } from '../../api/identity';
import { reportCrash } from '../../device/crashReports';
import { watchNetwork } from '../../device/network';
import { speak } from '../../i18n';
import { forgetDeletedAccounts } from '../account/forget';
import { selectLocale } from '../account/profile';
import { accountChanged, identityRenewed, selectIdentity, selectRestored } from '../account/session';
import { adoptVisitor } from '../account/visitor';
import { followPushToken } from '../notices/push';
import type { StoreAccess } from '../types';
import { AccountStorage } from './AccountStorage';
import { keepBrowsing } from './browse';
import { networkChanged, preferencesChanged, selectOnline } from './device';
import { keysUnder, readEntry, SHARED_SCOPE, writeEntry } from './entries';
import { keepTakingPulse } from './pulse';
import { keepMemberCurrent, watchSession } from './signedIn';
import { upgradeStorage } from './upgradeStorage';
import { watch } from './watch';

const PREFERENCES_KEY = `${SHARED_SCOPE}preferences`;
const IDENTITY_KEY = `${SHARED_SCOPE}identity`;

/** Connects the store to the phone and to Firebase, for the life of the app. */
export async function startStore(store: StoreAccess): Promise<void> {
  followNetwork(store);
  // An entry that defeats its migration stays where it is, for a mended build, and the app opens without it.
  await upgradeStorage().catch(reportCrash);
  await followPreferences(store);
  followPushToken(store);
  await followAccount(store);
}

function followNetwork(store: StoreAccess): void {
  watchNetwork((online) => store.dispatch(networkChanged(online)));
  keepTakingPulse(store);
  setupListeners(store.dispatch, (dispatch, { onOnline, onOffline }) =>
    watch(store, selectOnline, (online) => dispatch(online ? onOnline() : onOffline())),
  );
}

async function followPreferences(store: StoreAccess): Promise<void> {
  watch(store, selectLocale, (locale) => {
    void speak(locale);
    store.dispatch(preferencesChanged({ locale }));
  });
  store.dispatch(preferencesChanged((await readEntry(PREFERENCES_KEY)) ?? {}));
  const save = () => void writeEntry(PREFERENCES_KEY, store.getState().device.preferences);
  watch(store, ({ device }) => device.preferences, save);
  save();
  await speak(selectLocale(store.getState()));
}

async function followAccount(store: StoreAccess): Promise<void> {
  let storage: AccountStorage | undefined;
  let running: { role: Identity['role']; stops: (() => void)[] } | undefined;

  function stopRunning(): void {
    running?.stops.forEach((stop) => stop());
    running = undefined;
  }

  async function switchTo(identity: Identity | null): Promise<void> {
    stopRunning();
    await storage?.close();
    storage = new AccountStorage(identity?.userId ?? null);
    store.dispatch(accountChanged({ identity, ...(await storage.read()) }));
    storage.follow(store);
  }

  async function confirm(reported: ReportedIdentity | null): Promise<void> {
    const known = selectIdentity(store.getState());
    const sameAccount = known?.userId === reported?.userId;
    const identity = reported && { role: sameAccount ? (known?.role ?? null) : null, ...reported };
    await writeEntry(IDENTITY_KEY, identity);
    // A visitor's feeds are excerpts, so becoming a member starts afresh too.
    const sameFeeds = sameAccount && !known?.role === !identity?.role;
    if (!sameFeeds || !selectRestored(store.getState())) await switchTo(identity);
    else if (identity) store.dispatch(identityRenewed(identity));
    void store.dispatch(forgetDeletedAccounts());

    if (running?.role === (identity?.role ?? null)) return;
    stopRunning();
    if (!identity?.role) {
      running = { role: null, stops: [keepBrowsing(store)] };
      return;
    }
    const { userId, role } = identity;
    await store.dispatch(adoptVisitor());
    running = { role, stops: keepMemberCurrent(store, userId, role) };
  }

  let turn = Promise.resolve();
  const inTurn = (step: () => Promise<void>) => void (turn = turn.then(step, step));
  const report = (reported: ReportedIdentity | null) => inTurn(() => confirm(reported));

  const [lastKnown, hasSession] = await Promise.all([readEntry(IDENTITY_KEY), sessionIsStored()]);
  // Firebase Auth asks its server before it names the user. The last known identity opens Home without that wait.
  if (lastKnown) inTurn(() => switchTo(lastKnown as Identity));
  if (lastKnown || hasSession) return watchSession(store, report);
  report(null);
  void Promise.race([firebaseStarted, signInInAnotherTab()]).then(() => watchSession(store, report));
}

const sessionIsStored = async (): Promise<boolean> => (await keysUnder('firebase:authUser')).length > 0;

const signInInAnotherTab = () =>
  new Promise<void>((resolve) =>
    AppState.addEventListener('change', () => void sessionIsStored().then((stored) => stored && resolve())),
  );
