import { getRandomValues } from 'expo-crypto';

export const randomDigits = (count: number): string =>
  Array.from(getRandomValues(new Uint32Array(count)), (value) => value % 10).join('');
