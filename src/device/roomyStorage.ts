import AsyncStorage from '@react-native-async-storage/async-storage';

export type Storage = Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'getAllKeys' | 'multiRemove'>;

/** Has room for a catalogue of any size. */
export const roomyStorage: Storage = AsyncStorage;
