import { Platform } from 'react-native';
import type { PushMessage } from '../../../domain/notices/push';
import type { DeviceToken } from '../../../domain/notices/records';
import { SECOND } from '../../../domain/time';
import { deleteOwnDocument, writeOwnDocument } from '../../api/ownDocuments';
import { selectUserId } from '../account/session';
import type { RootState } from '../reducer';
import { serverNow } from '../sync/device';
import type { AppThunk } from '../types';

/** Signing out must work offline too, where the token's removal can never be confirmed. */
const SIGN_OUT_PATIENCE = 2 * SECOND;

const selectTokenId = (state: RootState): string =>
  `${selectUserId(state)}_${state.device.preferences.deviceId}`;

/** Tells the server where this phone can be reached. Resolves to false if the channel could not register. */
export const registerPush =
  (): AppThunk<Promise<boolean>> =>
  async (_, getState, { pushChannel }) => {
    const state = getState();
    const userId = selectUserId(state);
    const channelId = await pushChannel?.register().catch(() => undefined);
    if (!userId || !channelId) return false;
    const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
    const token: DeviceToken = {
      id: selectTokenId(state),
      userId,
      channelId,
      platform,
      updatedAt: serverNow(state),
    };
    void writeOwnDocument('deviceTokens', token.id, token);
    return true;
  };

export const listenToPush =
  (listener: (message: PushMessage) => void): AppThunk<(() => void) | undefined> =>
  (_, __, { pushChannel }) =>
    pushChannel?.onMessage(listener);

/** Await this before signing out, while the token is still the account's to remove. */
export const stopPush =
  (): AppThunk<Promise<void>> =>
  async (_, getState, { pushChannel }) => {
    if (!pushChannel) return;
    pushChannel.unregister().catch(() => undefined);
    await deleteOwnDocument('deviceTokens', selectTokenId(getState()), SIGN_OUT_PATIENCE);
  };
