import { useWindowDimensions } from 'react-native';

/** Whether a line holds few words, because the phone is narrow or its text is large. */
export function useCramped(neededWidth = 375): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < neededWidth;
}
