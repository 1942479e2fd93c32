import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 375;

/** Whether a line holds few words, because the phone is narrow or its text is large. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
