import icons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { Asset } from 'expo-asset';
import boldEveryday from '../assets/fonts/NotoSansJP-Bold-everyday.woff2';
import bold from '../assets/fonts/NotoSansJP-Bold.ttf';
import regularEveryday from '../assets/fonts/NotoSansJP-Regular-everyday.woff2';
import regular from '../assets/fonts/NotoSansJP-Regular.ttf';
import type * as native from './fonts';

// Declared in a style sheet, since a snapshot is drawn from a copy of the page, which would lack `document.fonts`.
const fontFaces = document.head.appendChild(document.createElement('style'));

/** The browser fetches a declared font only when it first needs a character from it. */
function declare(family: string, asset: number, display: FontDisplay = 'swap'): string {
  const { uri } = Asset.fromModule(asset);
  fontFaces.append(`@font-face { font-family: "${family}"; src: url("${uri}"); font-display: ${display} }`);
  return family;
}

declare('Ionicons', icons, 'block');

const stack = (name: string, everyday: number, whole: number): string =>
  `${declare(`${name}-everyday`, everyday)}, ${declare(name, whole)}, sans-serif`;

export const FONTS: typeof native.FONTS = {
  regular: stack('NotoSansJP-Regular', regularEveryday, regular),
  bold: stack('NotoSansJP-Bold', boldEveryday, bold),
};
