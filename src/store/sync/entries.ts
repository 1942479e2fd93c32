import AsyncStorage from '@react-native-async-storage/async-storage';
import { FORMAT } from '../../../domain/format';
import { roomyStorage, type Storage } from '../../device/roomyStorage';

/** Every key begins with the format of its entry. */
export const formatPrefix = (format: number): string => `mokkiri/v${format}/`;

export const SHARED_SCOPE = `${formatPrefix(FORMAT)}shared/`;
export const VISITOR_SCOPE = `${formatPrefix(FORMAT)}visitor/`;
const ACCOUNTS = `${formatPrefix(FORMAT)}account/`;
export const accountScope = (userId: string): string => `${ACCOUNTS}${userId}/`;

const CATALOGUE_PACK = /\/shared\/feed\/catalogue\/\d/;
const storageOf = (key: string): Storage => (CATALOGUE_PACK.test(key) ? roomyStorage : AsyncStorage);

/** An entry that is missing or damaged reads as undefined, and takes no other entry with it. */
export async function readEntry(key: string): Promise<object | undefined> {
  try {
    const value: unknown = JSON.parse((await storageOf(key).getItem(key)) ?? 'null');
    return typeof value === 'object' && value !== null ? value : undefined;
  } catch {
    return undefined;
  }
}

/** False when the phone's storage is full. */
export const writeEntry = (key: string, value: object | null): Promise<boolean> =>
  storageOf(key)
    .setItem(key, JSON.stringify(value))
    .then(
      () => true,
      () => false,
    );

export const keysUnder = async (prefix: string, storage: Storage = AsyncStorage): Promise<string[]> =>
  (await storage.getAllKeys().catch(() => [])).filter((key) => key.startsWith(prefix));

/** Never fails: a bad disk must not keep one account on the screen for the next person. */
export async function removeEntries(prefix: string): Promise<void> {
  for (const storage of prefix.includes('/shared/') ? [AsyncStorage, roomyStorage] : [AsyncStorage]) {
    const keys = await keysUnder(prefix, storage);
    if (keys.length > 0) await storage.multiRemove(keys).catch(() => undefined);
  }
}

export async function storedAccountIds(): Promise<string[]> {
  const keys = await keysUnder(ACCOUNTS);
  return [...new Set(keys.map((key) => key.slice(ACCOUNTS.length, key.indexOf('/', ACCOUNTS.length))))];
}
