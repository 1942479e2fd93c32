import { delMany, get, keys, set } from 'idb-keyval';
import type * as native from './roomyStorage';

// AsyncStorage is localStorage here, which is full at about 3,000 sakes.
export const roomyStorage: typeof native.roomyStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: async (key, value) => set(key, value),
  getAllKeys: async () => keys<string>(),
  multiRemove: (unwanted) => delMany([...unwanted]),
};
