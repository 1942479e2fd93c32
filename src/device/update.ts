import { Linking, Platform } from 'react-native';
import { buildSettings } from './config';

const storeUrl = Platform.OS === 'ios' ? buildSettings.APP_STORE_URL : buildSettings.PLAY_STORE_URL;

/** Leads to the newest build. Null if this one does not know its page in the store. */
export const openUpdate: (() => Promise<void>) | null = storeUrl ? () => Linking.openURL(storeUrl) : null;

/** Fetches the newest build unasked. Null where only a store can do that. */
export const updateUnasked: (() => void) | null = null;
