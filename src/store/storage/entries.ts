import AsyncStorage from '@react-native-async-storage/async-storage';

/** Raise this only together with a migration: what a release stored must open in every later one. */
const FORMAT_VERSION = 1;

export const SHARED_SCOPE = `mokkiri/v${FORMAT_VERSION}/shared/`;
export const accountScope = (userId: string): string => `mokkiri/v${FORMAT_VERSION}/account/${userId}/`;

/** An entry that is missing or damaged reads as undefined, and takes no other entry with it. */
export async function readEntry(key: string): Promise<object | undefined> {
  try {
    const value: unknown = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
    return typeof value === 'object' && value !== null ? value : undefined;
  } catch {
    return undefined;
  }
}

/** False when the phone's storage is full. */
export const writeEntry = (key: string, value: object | null): Promise<boolean> =>
  AsyncStorage.setItem(key, JSON.stringify(value)).then(
    () => true,
    () => false,
  );

export async function removeEntries(prefix: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
