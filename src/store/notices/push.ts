import type { PushMessage } from '../../../domain/notices/push';
import { isTemporary } from '../../../domain/refusal';
import { SECOND } from '../../../domain/time';
import { clearNotifications } from '../../device/notifications';
import { devicePlatform } from '../../device/platform';
import { selectMemberId, selectRestored } from '../account/session';
import { preferencesChanged, selectOnline } from '../sync/device';
import { askServer } from '../sync/requests';
import { watch } from '../sync/watch';
import type { AppThunk, StoreAccess } from '../types';

const RETRY_DELAY = 15 * SECOND;

/** Resolves to false if it has to be tried again. */
type Errand = AppThunk<Promise<boolean>>;

const withdrawEarlierToken = (): Errand => async (dispatch, getState) => {
  const { deviceId, pushUserId: userId } = getState().device.preferences;
  if (!userId || userId === selectMemberId(getState())) return true;
  const { ok } = await dispatch(askServer('withdrawDevice', { userId, deviceId }));
  if (ok) dispatch(preferencesChanged({ pushUserId: null }));
  return ok;
};

const registerToken =
  (): Errand =>
  async (dispatch, getState, { pushChannel }) => {
    if (!pushChannel || !selectMemberId(getState())) return true;
    const channelId = await pushChannel.register().catch(() => undefined);
    const pushUserId = selectMemberId(getState());
    if (!channelId || !pushUserId) return false;
    // Noted first, since the server may act on a request whose reply is lost.
    dispatch(preferencesChanged({ pushUserId }));
    const { deviceId } = getState().device.preferences;
    const outcome = await dispatch(
      askServer('registerDevice', { deviceId, channelId, platform: devicePlatform }),
    );
    return outcome.ok || !isTemporary(outcome.refusal);
  };

const fallSilent =
  (): AppThunk =>
  (_, __, { pushChannel }) =>
    void Promise.allSettled([pushChannel?.unregister(), clearNotifications()]);

/**
 * Keeps this phone reachable for whoever is signed in, and for nobody else. It follows the session rather than the
 * Sign out button, because a session also ends offline, or from another phone.
 */
export function followPushToken(store: StoreAccess): void {
  const { dispatch, getState } = store;
  let settled = Promise.resolve(false);
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function align(): Promise<boolean> {
    clearTimeout(retry);
    if (!selectRestored(getState()) || !selectOnline(getState())) return false;
    const done = (await dispatch(withdrawEarlierToken())) && (await dispatch(registerToken()));
    if (!done) retry = setTimeout(carryOn, RETRY_DELAY);
    return done;
  }
  const carryOn = () => void (settled = settled.then((done) => done || align()));

  watch(store, selectOnline, carryOn);
  watch(
    store,
    (state) => selectRestored(state) && selectMemberId(state),
    (_, earlierMemberId) => {
      if (earlierMemberId) dispatch(fallSilent());
      settled = settled.then(align);
    },
  );
}

export const listenToPush =
  (listener: (message: PushMessage) => void): AppThunk<(() => void) | undefined> =>
  (_, getState, { pushChannel }) =>
    pushChannel?.onMessage((message) => {
      if (!message.userId || message.userId === selectMemberId(getState())) listener(message);
    });
