import icons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { FontDisplay, loadAsync } from 'expo-font';
import bold from '../assets/fonts/NotoSansJP-Bold.ttf';
import regular from '../assets/fonts/NotoSansJP-Regular.ttf';
import type * as native from './fonts';

// The system's sans stands in while these large files arrive, or if they never do.
loadAsync({
  Ionicons: icons,
  'NotoSansJP-Regular': { uri: regular, display: FontDisplay.SWAP },
  'NotoSansJP-Bold': { uri: bold, display: FontDisplay.SWAP },
}).catch(() => undefined);

export const FONTS: typeof native.FONTS = {
  regular: 'NotoSansJP-Regular, sans-serif',
  bold: 'NotoSansJP-Bold, sans-serif',
};
