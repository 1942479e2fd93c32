import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TABLET_WIDTH } from '../../theme';

/** The room inside a `<Screen wide>`. */
export function useWideScreen(): { width: number; tablet: boolean } {
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  return { width, tablet: width >= TABLET_WIDTH };
}
