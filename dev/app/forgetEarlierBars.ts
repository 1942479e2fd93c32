import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'sampleBarId';

/** When `npm start` opens a new bar, what this phone stored of the last one must go. */
export async function forgetEarlierBars(barId: string): Promise<void> {
  if ((await AsyncStorage.getItem(KEY)) === barId) return;
  await AsyncStorage.clear();
  await AsyncStorage.setItem(KEY, barId);
}
